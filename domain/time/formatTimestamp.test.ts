import { formatLocalDateTime } from './formatTimestamp';

it.each([
  ['Asia/Tokyo', '2026-05-20 00:05'],
  ['America/Los_Angeles', '2026-05-19 08:05'],
])('formats a timestamp in %s', (timeZone, expectedText) => {
  expect(formatLocalDateTime('2026-05-19T15:05:00.000Z', timeZone)).toBe(expectedText);
});

it('shows the first hour as 00 when Intl reports it as 24', () => {
  const h24Format = new Intl.DateTimeFormat('en-US', {
    timeZone: 'UTC',
    dateStyle: 'short',
    timeStyle: 'short',
    hourCycle: 'h24',
  });
  const parts = h24Format.formatToParts(new Date('2026-05-20T00:05:00.000Z'));
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValueOnce(parts);

  expect(formatLocalDateTime('2026-05-20T00:05:00.000Z', 'UTC')).toMatch(/ 00:05$/);
});
