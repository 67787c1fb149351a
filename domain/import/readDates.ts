import { isCalendarDate } from '@/domain/dates/calendarDate';
import type { DateSpan } from '@/domain/dates/dateParts';
import { parseDateSpan } from '@/domain/dates/parseDateSpan';
import { ERA_NAME, ERA_YEAR } from '@/domain/dates/patternParts';

import { removePlaceholder } from './cellMarks';
import type { LedgerRow, LedgerValues, RowError, SheetLayout } from './ledgerTypes';

const FISCAL_HEADER_PATTERN = /年\s*度|fiscal/i;
const RANGE_SEPARATOR_PATTERN = /\s*(?:[~〜、,]|から|-(?=\d{4}|\D))\s*/;
const BARE_YEAR_PATTERN = new RegExp(`^(\\d{4}|${ERA_NAME} ?${ERA_YEAR})年?$`, 'i');

/** Under a 年度 header, `2018` and `H30～R2` are fiscal years, which start in April. */
function markFiscalYears(text: string): string {
  const parts = text.normalize('NFKC').split(RANGE_SEPARATOR_PATTERN).filter(Boolean);
  if (!parts.every((part) => BARE_YEAR_PATTERN.test(part))) return text;
  return parts.map((part) => part.replace(BARE_YEAR_PATTERN, '$1年度')).join('~');
}

function parseDateCell(text: string, header: string): DateSpan | null {
  if (isCalendarDate(text)) return { startDate: text, endDate: text };
  return parseDateSpan(FISCAL_HEADER_PATTERN.test(header) ? markFiscalYears(text) : text);
}

export interface DateReading extends Pick<LedgerValues, 'yearFrom' | 'yearTo'> {
  errors: RowError[];
}

/** Returns a function that reads the span that covers every date cell of a container's rows. */
export function createDateReader(layout: SheetLayout): (rows: readonly LedgerRow[]) => DateReading {
  // A ledger repeats a few periods thousands of times, and parsing one is the costliest step.
  const dateColumns = layout.columns
    .map((column, index) => ({ ...column, index, spanByText: new Map<string, DateSpan | null>() }))
    .filter(({ target }) => target === 'dateSpan' || target === 'yearFrom' || target === 'yearTo');

  return (rows) => {
    const startDates: string[] = [];
    const endDates: string[] = [];
    const errors: RowError[] = [];
    for (const { rowNumber, cells } of rows) {
      for (const { header, target, index, spanByText } of dateColumns) {
        const text = removePlaceholder(cells[index] ?? '');
        if (text === '') continue;
        if (!spanByText.has(text)) spanByText.set(text, parseDateCell(text, header));
        const span = spanByText.get(text);
        if (!span) errors.push({ rowNumber, cause: 'invalidDate', value: text });
        if (span && target !== 'yearTo') startDates.push(span.startDate);
        if (span && target !== 'yearFrom') endDates.push(span.endDate);
      }
    }
    return {
      yearFrom: startDates.sort()[0] ?? null,
      yearTo: endDates.sort().at(-1) ?? null,
      errors,
    };
  };
}
