import { calculateBackoffMs } from './backoff';

it.each([
  [1, 30_000],
  [2, 60_000],
  [6, 960_000],
  [7, 1_800_000],
  [5000, 1_800_000],
])('waits, after %i failures, %i ms', (failureCount, expectedMs) => {
  expect(calculateBackoffMs(failureCount)).toBe(expectedMs);
});
