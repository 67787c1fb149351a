import { isCalendarDate } from './calendarDate';

it.each(['2026-05-20', '2024-02-29', '2000-02-29', '0001-01-01'])('accepts %s', (text) => {
  expect(isCalendarDate(text)).toBe(true);
});

it.each(['2023-02-29', '1900-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '0000-01-01'])(
  'rejects %s, which does not exist',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

it.each(['', '2026-5-20', '2026/05/20', '2026-05-20\n', '2026-05-20T00:00'])(
  'rejects the format of %j',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
