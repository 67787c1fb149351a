import { parseSearchTerms } from './searchText';
import { splitByMatches } from './splitByMatches';

it.each([
  ['メゾン青葉 ３０２号室', '302', 'メゾン青葉 [３０２]号室'],
  ['ｶﾞｰﾃﾞﾝ桜台', 'がーでん', '[ｶﾞｰﾃﾞﾝ]桜台'],
  ['カ゛ーテ゛ン桜台', 'ガーデン', '[カ゛ーテ゛ン]桜台'],
  ['㈱髙橋商事', '高橋', '㈱[髙橋]商事'],
  ['駐車場使用契約書', '契約 駐車場', '[駐車場]使用[契約]書'],
  ['請求書', '契約', '請求書'],
])('marks the match in %s for the query %s', (text, query, expectedText) => {
  const segments = splitByMatches(text, parseSearchTerms(query));

  const markedText = segments.map((segment) =>
    segment.isMatch ? `[${segment.text}]` : segment.text,
  );
  expect(markedText.join('')).toBe(expectedText);
});
