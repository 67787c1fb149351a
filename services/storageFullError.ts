export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The device has no free storage', options);
    this.name = 'StorageFullError';
  }
}
