import fc from 'fast-check';

import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';

import { combineSuggestions } from './combineSuggestions';

function buildLease(property: string) {
  return `建物賃貸借契約書\n物件名 ${property}`;
}

it('suggests nothing without photos', () => {
  expect(combineSuggestions([], ['メゾン青葉'])).toEqual({
    titles: [],
    docTypes: [],
    propertyNames: [],
    yearFrom: null,
    yearTo: null,
    inventoryLines: [],
  });
});

it('ranks candidates by the number of photos that give them', () => {
  expect(combineSuggestions(['請求書', '領収書', '領収書'], []).titles).toEqual([
    '領収書',
    '請求書',
  ]);
});

it('breaks a tie in favour of the earlier photo', () => {
  expect(combineSuggestions(['請求書', '領収書'], []).docTypes).toEqual(['請求書', '領収書']);
});

it('widens the span over all photos', () => {
  expect(combineSuggestions(['令和8年5月20日', '', 'H30.4.1'], [])).toMatchObject({
    yearFrom: '2018-04-01',
    yearTo: '2026-05-20',
  });
});

describe('inventory lines', () => {
  const fullPage = buildLease('メゾン青葉 302号室');

  it.each([
    ['a second photo', fullPage],
    ['a misread photo', buildLease('メゾン青菜 3 0 2号室')],
    ['a cropped photo', '建物賃貸借契約書'],
    ['a later page', '第9条 乙は本契約を解約できる。'],
  ])('gives one line for a document and %s of it', (_kind, otherPage) => {
    expect(combineSuggestions([otherPage, fullPage, fullPage], []).inventoryLines).toEqual([
      '建物賃貸借契約書 メゾン青葉 302号室',
    ]);
  });

  it('gives two lines for the same form in two rooms', () => {
    const pages = [fullPage, buildLease('メゾン青葉 303号室')];

    expect(combineSuggestions(pages, []).inventoryLines).toEqual([
      '建物賃貸借契約書 メゾン青葉 302号室',
      '建物賃貸借契約書 メゾン青葉 303号室',
    ]);
  });

  it('uses the registered spelling of the property', () => {
    const { inventoryLines } = combineSuggestions([buildLease('メゾン青菜')], ['メゾン青葉']);

    expect(inventoryLines).toEqual(['建物賃貸借契約書 メゾン青葉']);
  });
});

describe('registered properties', () => {
  it('puts the registered name first and keeps the near miss as a choice', () => {
    const { propertyNames } = combineSuggestions([buildLease('メゾン青菜')], ['メゾン青葉']);

    expect(propertyNames).toEqual(['メゾン青葉', 'メゾン青菜']);
  });

  it('offers only the registered spelling when the width alone differs', () => {
    const { propertyNames } = combineSuggestions([buildLease('サンハイツ桜台')], ['ｻﾝﾊｲﾂ桜台']);

    expect(propertyNames).toEqual(['ｻﾝﾊｲﾂ桜台']);
  });

  it.each([
    ['第一パークビル', '第二パークビル'],
    ['レジデンスA', 'レジデンスB'],
    ['メゾン青葉東館', 'メゾン青葉西館'],
    ['メゾン青葉台', 'メゾン青葉'],
  ])('does not replace %s with %s', (readName, knownName) => {
    expect(combineSuggestions([buildLease(readName)], [knownName]).propertyNames).toEqual([
      readName,
    ]);
  });

  it('keeps the name as read when two registered names are equally near', () => {
    const knownNames = ['メゾン青葉', 'メゾン青山'];

    expect(combineSuggestions([buildLease('メゾン青菜')], knownNames).propertyNames).toEqual([
      'メゾン青菜',
    ]);
  });

  it('finds a registered name that no pattern would take for a building', () => {
    const { propertyNames } = combineSuggestions(['請求書\n青雲閣別館 清掃'], ['青雲閣別館']);

    expect(propertyNames).toEqual(['青雲閣別館']);
  });
});

it('returns only values that a record can store', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '契約書',
      '\n',
      '物件名 ',
      'ハイツ',
      '302号室',
      '\t',
      '\0',
      '\ud800',
      '𠮷',
      ' ',
    ),
    fc.constant('ア'.repeat(39)),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const page = fc.array(fragment, { maxLength: 20 }).map((fragments) => fragments.join(''));
  fc.assert(
    fc.property(fc.array(page, { maxLength: 3 }), (pages) => {
      const { titles, docTypes, propertyNames, inventoryLines } = combineSuggestions(pages, []);

      return [...titles, ...docTypes, ...propertyNames, ...inventoryLines].every(
        (value) =>
          value !== '' && value.length <= MAX_TEXT_LENGTH && !/[\p{Cc}\p{Cs}]/u.test(value),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
