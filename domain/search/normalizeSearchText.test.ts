import { normalizeSearchText } from './normalizeSearchText';

it.each([
  ['３０２号室', '302号室'],
  ['ＡＢＣ', 'abc'],
  ['ｶﾞｰﾃﾞﾝ', 'ガーデン'],
  ['カ゛ーテ゛ン', 'ガーデン'],
  ['ハ゜ーク', 'ﾊﾟｰｸ'],
  ['う゛ぃら', 'ヴィラ'],
  ['Tenant’s', "Tenant's"],
  ['“A”', '"A"'],
  ['さくら', 'サクラ'],
  ['1−2', '1-2'],
  ['1ー2', '1-2'],
  ['4〜5', '4～5'],
  ['髙橋', '高橋'],
  ['山﨑', '山崎'],
  ['渡邊', '渡邉'],
  ['𠮷田', '吉田'],
  ['緑ヶ丘', '緑ケ丘'],
  ['葛\u{E0100}飾', '葛飾'],
])('treats %s and %s as equal', (left, right) => {
  expect(normalizeSearchText(left)).toBe(normalizeSearchText(right));
});

it('keeps voicing marks distinct', () => {
  expect(normalizeSearchText('ハイツ')).not.toBe(normalizeSearchText('バイツ'));
});

it('folds Σ the same way at the end of a word as alone', () => {
  expect(normalizeSearchText('ABCΣ')).toContain(normalizeSearchText('Σ'));
});
