import { formatLocalDateTime } from './formatTimestamp';

it.each([
  ['Asia/Tokyo', '2026-05-20 00:05'],
  ['America/Los_Angeles', '2026-05-19 08:05'],
])('formats a timestamp in %s', (timeZone, expectedText) => {
  expect(formatLocalDateTime('2026-05-19T15:05:00.000Z', timeZone)).toBe(expectedText);
});
