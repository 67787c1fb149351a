const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * The locale is fixed, so that a device on the Japanese calendar gets 2026, not 8. It names no
 * calendar: Hermes on iOS would pass `gregory` to NSCalendar, which knows only `gregorian`.
 */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** An ISO 8601 timestamp as `YYYY-MM-DD HH:mm` in `timeZone`. */
export function formatLocalDateTime(timestamp: string, timeZone: string): string {
  const parts = getFormatter(timeZone).formatToParts(new Date(timestamp));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // Hermes on Android formats `h23` with ICU's `kk` pattern, whose first hour is 24.
  return `${year}-${month}-${day} ${hour === '24' ? '00' : hour}:${minute}`;
}

/** An ISO 8601 timestamp as `YYYY-MM-DD` in `timeZone`. */
export function formatLocalDate(timestamp: string, timeZone: string): string {
  return formatLocalDateTime(timestamp, timeZone).slice(0, 'YYYY-MM-DD'.length);
}
