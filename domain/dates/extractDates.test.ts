import fc from 'fast-check';

import { isCalendarDate } from './calendarDate';
import { extractDates } from './extractDates';

function listStartDates(text: string) {
  return extractDates(text).map(({ startDate }) => startDate);
}

it.each([
  ['令和8年5月20日', '2026-05-20'],
  ['令和元年５月７日', '2019-05-07'],
  ['㍼64年1月5日', '1989-01-05'],
  ['㋿2年3月4日', '2020-03-04'],
  ['H30.4.1', '2018-04-01'],
  ['R5/4/1', '2023-04-01'],
  ['H 30. 4. 1', '2018-04-01'],
  ['平30.4.1', '2018-04-01'],
  ['R元.5.1', '2019-05-01'],
  ['昭和参拾五年拾弐月廿日', '1960-12-20'],
  ['大正拾貳年參月卅壹日', '1923-03-31'],
  ['明治四十五年七月一日', '1912-07-01'],
  ['平成二○年一〇月一五日', '2008-10-15'],
  ['昭和八拾四年七月参拾壱日', '2009-07-31'],
  ['平成32年(2020年)3月31日', '2020-03-31'],
  ['令和6（2024）年7月6日', '2024-07-06'],
  ['令和6年2月末日', '2024-02-29'],
  ['明45.7.30', '1912-07-30'],
  ['平成三一・四・一五', '2019-04-15'],
  ['昭和五年庚午三月朔日', '1930-03-01'],
  ['令和二年師走晦日', '2020-12-31'],
  ['H31(2019)/4/15', '2019-04-15'],
  ['H310415', '2019-04-15'],
])('converts the era date %s', (text, expectedDate) => {
  expect(listStartDates(text)).toEqual([expectedDate]);
});

it.each([
  '2019年4月15日',
  '2019年の4月15日',
  '二〇一九年四月一五日',
  '二千十九年四月十五日',
  '2019/04/15 10:30',
  '2019.4.15',
  '2019-04-15T09:00',
  '04/15/2019',
  '15.4.2019',
  'April 15, 2019',
  '15th of April 2019',
  '15-Apr-2019',
  '2019 Apr 15',
  '発行日 20190415',
  '20190415T090000Z',
  '20190415に提出',
  '2019年4月15(月)',
  '4月15日(2019年)',
  '2019_04_15',
  '2019-04-15-09:00',
  'FAX 2019/04/15 10:11',
  'the fifteenth day of April, 2019',
  'Mon Apr 15 09:00:00 JST 2019',
  "15 Apr '19",
])('reads the Western date %s', (text) => {
  expect(listStartDates(text)).toEqual(['2019-04-15']);
});

it.each([
  ['2024年2月分', '2024-02-01', '2024-02-29', 'month'],
  ['令和3年7月吉日', '2021-07-01', '2021-07-31', 'month'],
  ['2019年5月に日光へ', '2019-05-01', '2019-05-31', 'month'],
  ['2019年5月九州へ', '2019-05-01', '2019-05-31', 'month'],
  ['H30.4', '2018-04-01', '2018-04-30', 'month'],
  ['平成30年', '2018-01-01', '2018-12-31', 'year'],
  ['平成30年度', '2018-04-01', '2019-03-31', 'year'],
  ['平成30年度3月分', '2019-03-01', '2019-03-31', 'month'],
])('bounds %s by its precision', (text, startDate, endDate, precision) => {
  expect(extractDates(text)).toEqual([{ startDate, endDate, precision }]);
});

it.each([
  ['平成30年4月1日〜令和5年3月31日', '2018-04-01', '2023-03-31'],
  ['自 平成30年4月1日\n至 31年3月31日', '2018-04-01', '2019-03-31'],
  ['平成30年4月1日から\n翌年3月31日まで', '2018-04-01', '2019-03-31'],
  ['平成30年4月1日より同年同月末日', '2018-04-01', '2018-04-30'],
  ['平成30年4月1日に契約し、同年5月1日に入居', '2018-04-01', '2018-05-01'],
  ['2018年12月28日から1月4日まで', '2018-12-28', '2019-01-04'],
  ['2018年10月16日（火）～17日（水）', '2018-10-16', '2018-10-17'],
  ['2018年4月1日 午後4時から4月3日', '2018-04-01', '2018-04-03'],
  ['2018年4月1日の日曜日の夕方から3日', '2018-04-01', '2018-04-03'],
  ['2018年4～6月', '2018-04-01', '2018-06-01'],
  ['平成28～30年度', '2016-04-01', '2018-04-01'],
  ['H30.4.1～32.3.31', '2018-04-01', '2020-03-31'],
  ['2018/4/1-4/30', '2018-04-01', '2018-04-30'],
  ['2019-04-01/2019-04-15', '2019-04-01', '2019-04-15'],
  ['20190401-20190415', '2019-04-01', '2019-04-15'],
  ['2019年4月1から15日まで', '2019-04-01', '2019-04-15'],
  ['2018年12月28日から翌1月4日', '2018-12-28', '2019-01-04'],
  ['28 Dec - 4 Jan 2019', '2018-12-28', '2019-01-04'],
  ['1-15 April 2019', '2019-04-01', '2019-04-15'],
  ['April 1-30, 2019', '2019-04-01', '2019-04-30'],
])('gives both ends of %j', (text, firstDate, lastDate) => {
  expect(listStartDates(text)).toEqual([firstDate, lastDate]);
});

it.each([
  '2018年4月1日から2年間',
  '2018年4月1日から30日以内',
  '2018年4月1日から6月間',
  '2018/4/1 9:00~17:00',
  '2018/4/1 - 10 am',
  '2018年4月1日から10の都市',
  '2018年4月1日から20日おきに',
  '2018年4月1日契約。毎年4月1日から翌年3月31日まで',
])('does not take what follows the date in %s for the end of a range', (text) => {
  expect(listStartDates(text)).toEqual(['2018-04-01']);
});

it.each([
  'TEL 03-2018-0401',
  '090-2018-4-1',
  '〒192-0012',
  '町田市本町2007-11-2',
  '熊本市平成1-2-3',
  '小平3-4-1',
  '2,018円',
  '1998.12㎡',
  'Ver.2018.4.1',
  '192.168.1.1',
  'No.2018-04-01',
  '口座 20180401',
  'H1.8m',
  '最大3.4.5',
  'M10-1-2型',
  'You may 2000',
  '築15年3月',
  '1900年代',
  '令和　年　月　日',
  '令和ー年ー月ー日',
  '平成○○年○月○日',
  '2019年2月30日',
  '2019年13月',
])('finds no date in %s', (text) => {
  expect(extractDates(text)).toEqual([]);
});

it.each([
  '平 成 3 0 年 1 0 月 2 0 日',
  '平成3O年1O月2O日',
  '平成30年10月20目',
  '平成三十年十月ニ十日',
  '平成30年10月\n20日',
  '平\n成\n30\n年\n十\n月\n二\n十\n日',
])('reads through the OCR noise in %j', (text) => {
  expect(listStartDates(text)).toEqual(['2018-10-20']);
});

it.each([
  '平成30年4月1日一平成31年3月31日',
  '平成30年4月1日ー3月31日',
  'H30.4.1H31.3.31',
  '2018/04/012019/03/31',
])('reads the range %s, whose tilde was misread or dropped', (text) => {
  expect(listStartDates(text)).toEqual(['2018-04-01', '2019-03-31']);
});

it.each([
  '令和元年5月2.0日',
  '令和元年5月?日',
  '令和元年5月 日',
  '昭和五拾九年七月才晶',
  '平成二〇年一O〇月一五日',
  '平成30年(2020年)4月1日',
  'R8.4.3 0',
  '2026/05/',
])('refuses the damaged date %s', (text) => {
  expect(extractDates(text)).toEqual([]);
});

describe('a two-digit year', () => {
  it('takes the calendar of a full date on the page', () => {
    expect(listStartDates('平成21年1月5日\n納品日 21/01/14')).toEqual(['2009-01-05', '2009-01-14']);
  });

  it('is Western when a slip number prints that year in full', () => {
    expect(listStartDates('No. 2021-114\n納品日 21/01/14')).toEqual(['2021-01-14']);
  });

  it('is Western on a till slip without another date', () => {
    expect(extractDates('20/12/18 14:32 レジ03')[0].startDate).toBe('2020-12-18');
  });

  it.each(['納品日 21/1/14', '納品日 30/04/01', '18年4月1日'])('is refused in %s', (text) => {
    expect(extractDates(text)).toEqual([]);
  });
});

it('returns only valid, ordered bounds for any mix of date fragments', () => {
  const fragment = fc.constantFrom(
    ...'平成 令和 H 元 2018 0 1 12 31 十 〇 二 年 度 月 日 末 / . - ~ から 翌 同 ( ) May'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 16, size: 'max' }), (fragments) =>
      extractDates(`2018年${fragments.join('')}`).every(
        ({ startDate, endDate }) =>
          isCalendarDate(startDate) && isCalendarDate(endDate) && startDate <= endDate,
      ),
    ),
    { seed: 1, numRuns: 3000 },
  );
});

it('finds a date after 100,000 digits', () => {
  expect(listStartDates(`${'1'.repeat(100_000)}\n令和8年5月20日`)).toEqual(['2026-05-20']);
});
