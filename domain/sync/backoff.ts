import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** An op becomes `failed` when this many requests with it have failed. */
export const MAX_ATTEMPT_COUNT = 10;

const MIN_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;

/** The delay after `failureCount` consecutive failed runs, where `failureCount` is at least 1. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
