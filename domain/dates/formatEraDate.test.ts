import { number2kanji } from '@geolonia/japanese-numeral';
import fc from 'fast-check';

import { extractDates } from './extractDates';
import { formatEraDate } from './formatEraDate';

it.each([
  ['2026-05-20', '令和8年5月20日'],
  ['2019-05-01', '令和元年5月1日'],
  ['2019-04-30', '平成31年4月30日'],
  ['1989-01-08', '平成元年1月8日'],
  ['1989-01-07', '昭和64年1月7日'],
  ['1926-12-25', '昭和元年12月25日'],
  ['1926-12-24', '大正15年12月24日'],
  ['1912-07-30', '大正元年7月30日'],
  ['1912-07-29', '明治45年7月29日'],
])('formats %s in the era of that day', (date, expectedText) => {
  expect(formatEraDate(date, 'ja')).toBe(expectedText);
});

it('gives the era year in English', () => {
  expect(formatEraDate('2026-05-20', 'en')).toBe('Reiwa 8');
});

it.each(['1867-12-31', '2026-02-30', ''])('returns null for %j', (date) => {
  expect(formatEraDate(date, 'ja')).toBeNull();
});

const calendarDateArbitrary = fc
  .date({ min: new Date('1868-10-23'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

const NUMERAL_STYLES: Record<string, (digits: string) => string> = {
  Arabic: (digits) => digits,
  'full-width': (digits) =>
    digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!),
  kanji: (digits) => number2kanji(Number(digits)),
  'positional kanji': (digits) =>
    digits.replace(/\d/g, (digit) => '〇一二三四五六七八九'[Number(digit)]!),
  'letter-spaced': (digits) => ` ${[...digits].join(' ')} `,
};

it.each(Object.entries(NUMERAL_STYLES))(
  'round-trips an era date in %s numerals',
  (_name, write) => {
    fc.assert(
      fc.property(calendarDateArbitrary, (date) => {
        const text = formatEraDate(date, 'ja')!.replace(/\d+/g, write);

        expect(extractDates(text)).toEqual([{ startDate: date, endDate: date, precision: 'day' }]);
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
