import type { KeyValueStorage } from '@/services/appServices';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, `setItem` and `removeItem` reject with it. */
  writeError: Error | null = null;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }
}
