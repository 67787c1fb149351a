import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv, formatCsvRows } from './formatCsv';
import { removeFormulaGuard } from './formulaGuard';

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    formatCsv([
      ['a', 'b'],
      ['契約', ''],
    ]),
  ).toBe('\uFEFFa,b\r\n契約,\r\n');
});

it('appends nothing for no rows', () => {
  expect(formatCsvRows([])).toBe('');
});

it.each([
  ['a,b', '"a,b"'],
  ['say "hi"', '"say ""hi"""'],
  ['4月\n5月', '"4月\n5月"'],
])('quotes %j', (cell, expectedText) => {
  expect(formatCsvRows([[cell]])).toBe(`${expectedText}\r\n`);
});

it.each(['=1+1', '+81', '-B1', '@SUM(A1)', '＝1＋1', '＋1', '－1', '＠a', '\t=1', '=1+1\n2'])(
  'guards %j against evaluation',
  (cell) => {
    expect(formatCsvRows([[cell]])).toBe(`"'${cell}"\r\n`);
  },
);

it('restores every cell when the guard is removed', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...'\'=-＠a," \n😀') });
  fc.assert(
    fc.property(cellArbitrary, (cell) => {
      const text = formatCsvRows([['first', cell]]);
      const { data } = Papa.parse<string[]>(text, { delimiter: ',', newline: '\r\n' });
      expect(removeFormulaGuard(data[0]![1]!)).toBe(cell);
    }),
    { seed: 1, numRuns: 500 },
  );
});
