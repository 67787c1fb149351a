import { parseDateSpan } from './parseDateSpan';

it.each([
  ['2026-05-20', '2026-05-20', '2026-05-20'],
  ['20180401', '2018-04-01', '2018-04-01'],
  ['令和8年5月20日（水） 10:00', '2026-05-20', '2026-05-20'],
  ['2018-04-01T00:00:00Z', '2018-04-01', '2018-04-01'],
  ['2018-04', '2018-04-01', '2018-04-30'],
  ['２０１８', '2018-01-01', '2018-12-31'],
  ['H30', '2018-01-01', '2018-12-31'],
  ['平成30年度', '2018-04-01', '2019-03-31'],
])('bounds the single date %s', (text, startDate, endDate) => {
  expect(parseDateSpan(text)).toEqual({ startDate, endDate });
});

it.each([
  ['H30.4.1～R2.3.31', '2018-04-01', '2020-03-31'],
  ['20180401-20190331', '2018-04-01', '2019-03-31'],
  ['2018/4～6', '2018-04-01', '2018-06-30'],
  ['2018-2020', '2018-01-01', '2020-12-31'],
  ['H28～30', '2016-01-01', '2018-12-31'],
  ['2019/5/1, 2018/4/1', '2018-04-01', '2019-05-01'],
  ['2018/4/1～2020/3/31（2年間）', '2018-04-01', '2020-03-31'],
])('spans the range or list %s', (text, startDate, endDate) => {
  expect(parseDateSpan(text)).toEqual({ startDate, endDate });
});

it.each(['', '不明', '201', '2018-0', '2018/4/'])(
  'returns null for %j, which is no date',
  (text) => {
    expect(parseDateSpan(text)).toBeNull();
  },
);

it.each(['29/9/1', '01/02/2024', '21/01/14'])('returns null for the ambiguous %s', (text) => {
  expect(parseDateSpan(text)).toBeNull();
});

it.each(['H30.4.1～H32.2.30', '4月1日～2019年3月31日', '2018/4/1～令和', '2018/4/1～?'])(
  'returns null rather than half of %s',
  (text) => {
    expect(parseDateSpan(text)).toBeNull();
  },
);

it.each(['平成25～27年度', 'H25～H27年度', '2013-2015年度', 'H25年度～H27', '平成25年度～27'])(
  'reads both ends of %s as fiscal years',
  (text) => {
    expect(parseDateSpan(text)).toEqual({ startDate: '2013-04-01', endDate: '2016-03-31' });
  },
);
