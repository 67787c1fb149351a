import { isCalendarDate } from '@/domain/dates/calendarDate';
import type { DateSpan } from '@/domain/dates/dateParts';
import { parseDateSpan } from '@/domain/dates/parseDateSpan';
import { ERA_NAME, ERA_YEAR } from '@/domain/dates/patternParts';

import { removePlaceholder } from './cellMarks';
import type { LedgerRow, LedgerValues, RowError, SheetLayout } from './ledgerTypes';

const FISCAL_HEADER_PATTERN = /年\s*度|fiscal/i;
/** `-`, `/` and `・` also separate a year from its month, so they count only before a full year. */
const YEAR_SEPARATOR_PATTERN = /\s*(?:[~〜、,]|から|[-/・](?=\d{4}|\D))\s*/;
const FULL_YEAR = `\\d{4}|${ERA_NAME} ?${ERA_YEAR}`;
const YEAR_UNIT = '(?:年度?)?';
/** A later year can omit its era. */
const YEAR_LIST_PATTERN = new RegExp(
  `^(?:${FULL_YEAR})${YEAR_UNIT}(?:~(?:${FULL_YEAR}|\\d\\d?)${YEAR_UNIT})*$`,
  'i',
);
/** What an office writes in place of a date that does not exist yet. */
const OPEN_ENDED_PATTERN = /^(?:継続中?|契約中|現在|随時|自動更新)$/;

/** Under a 年度 header, `2018` and `H25～27` are fiscal years, which start in April. */
function markFiscalYears(text: string): string {
  const years = text.normalize('NFKC').split(YEAR_SEPARATOR_PATTERN).filter(Boolean);
  if (!YEAR_LIST_PATTERN.test(years.join('~'))) return text;
  return years.map((year) => year.replace(/(?:年度?)?$/, '年度')).join('~');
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
        if (text === '' || OPEN_ENDED_PATTERN.test(text)) continue;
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
