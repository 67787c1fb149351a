import { selectMatchingTexts } from './selectMatchingTexts';

const TEXTS = ['契約書 101号室', '請求書 302号室', '契約書 205号室'];

it.each([
  [['契約', '205'], ['契約書 205号室']],
  [
    ['契約', '302'],
    ['契約書 101号室', '請求書 302号室'],
  ],
  [['領収'], []],
  [[], []],
])('selects the texts that show the terms %j', (terms, expectedTexts) => {
  expect(selectMatchingTexts(TEXTS, terms)).toEqual(expectedTexts);
});
