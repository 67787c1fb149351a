import { isSameInventoryLine } from './isSameInventoryLine';

it.each([
  ['契約書 メゾン青葉 302号室', '契約書　ﾒｿﾞﾝ青葉３０２号室'],
  ['土地売渡証書', '土地売濃証書'],
  ['請求書 グリーンハイツ桜台', '請求書 グリ一ンハイツ桜合'],
])('takes %s and %s for one document', (left, right) => {
  expect(isSameInventoryLine(left, right)).toBe(true);
});

it.each([
  ['契約書 メゾン青葉 302号室', '契約書 メゾン青葉 303号室'],
  ['契約書 メゾン青葉 A棟', '契約書 メゾン青葉 B棟'],
  ['契約書 メゾン青葉', '契約書 メゾン若葉'],
  ['契約書 メゾン青葉', '契約書 メゾン青葉台'],
  ['給与明細書', '賞与明細書'],
  ['電気料金請求書', '電話料金請求書'],
])('keeps %s and %s apart', (left, right) => {
  expect(isSameInventoryLine(left, right)).toBe(false);
});
