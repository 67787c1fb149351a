import { formatDateSpan, parseDateTexts, parseDetailEdits } from './detailFields';

describe('parseDateTexts', () => {
  it.each([
    ['', '', null, null],
    ['R8.5.20', '', '2026-05-20', null],
    ['', '令和５年３月３１日', null, '2023-03-31'],
    ['平成30年', '令和2年2月', '2018-01-01', '2020-02-29'],
    ['平成30年4月1日〜令和5年3月31日', '', '2018-04-01', '2023-03-31'],
    ['1850-01-01', ' 2026-05-20 ', '1850-01-01', '2026-05-20'],
  ])('reads %j to %j', (yearFrom, yearTo, expectedFrom, expectedTo) => {
    expect(parseDateTexts({ yearFrom, yearTo })).toEqual({
      values: { yearFrom: expectedFrom, yearTo: expectedTo },
      errors: {},
    });
  });

  it.each([
    ['2026-02-30', '', { yearFrom: 'invalidDate' }],
    ['', 'last spring', { yearTo: 'invalidDate' }],
    ['2026-05-20', '2026-05-19', { yearTo: 'reversedDateSpan' }],
    ['2026-05-20 '.repeat(100), '', { yearFrom: 'invalidDate' }],
  ])('refuses case %#', (yearFrom, yearTo, expectedErrors) => {
    expect(parseDateTexts({ yearFrom, yearTo }).errors).toEqual(expectedErrors);
  });
});

describe('parseDetailEdits', () => {
  it('returns only the edited fields, trimmed', () => {
    expect(parseDetailEdits({ title: ' 青葉 ' }).values).toStrictEqual({ title: '青葉' });
  });

  it('reports a text past the length limit', () => {
    expect(parseDetailEdits({ docType: 'あ'.repeat(201) }).errors).toEqual({ docType: 'tooLong' });
  });
});

it.each([
  [null, null, ''],
  ['2026-05-20', '2026-05-20', '2026-05-20'],
  ['2018-04-01', '2023-03-31', '2018-04-01 – 2023-03-31'],
  ['2018-04-01', null, '2018-04-01 –'],
  [null, '2023-03-31', '– 2023-03-31'],
])('formats the span %s to %s', (yearFrom, yearTo, expectedText) => {
  expect(formatDateSpan({ yearFrom, yearTo })).toBe(expectedText);
});
