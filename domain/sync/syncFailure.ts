/** A request that failed as a whole. It uses one attempt of each op in it, and is retried. */
const TRANSPORT_FAILURES = [
  'timeout',
  'unreachable',
  'htmlReply',
  'invalidReply',
  'appOutdated',
  'redirect',
  'notFound',
  'requestTooLarge',
  'requestRefused',
  'serverUnavailable',
  'serverError',
] as const;

/** Sync stays stopped until the user acts. */
const BLOCKING_FAILURES = ['keyRefused', 'keyMissing', 'databaseChanged'] as const;

export type TransportFailure = (typeof TRANSPORT_FAILURES)[number];

export type BlockingFailure = (typeof BLOCKING_FAILURES)[number];

export type SyncFailure =
  TransportFailure | BlockingFailure | 'offline' | 'unsupportedProtocol' | 'localStorage';

export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    options?: ErrorOptions,
  ) {
    super(`Sync failed: ${failure}`, options);
    this.name = 'SyncError';
  }
}

/** A failed request throws `SyncError`, so any other failure is of the device's own storage. */
export function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.failure : 'localStorage';
}

export function isTransportFailure(failure: string | null): failure is TransportFailure {
  return TRANSPORT_FAILURES.some((candidate) => candidate === failure);
}

export function isBlockingFailure(failure: string | null): failure is BlockingFailure {
  return BLOCKING_FAILURES.some((candidate) => candidate === failure);
}

export function isKeyFailure(failure: SyncFailure | null): boolean {
  return failure === 'keyRefused' || failure === 'keyMissing';
}
