import { findDateMentions } from '@/domain/dates/findDateMentions';
import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { isWholeName } from './nameBoundaries';
import { MISREAD_HEADING_ENDING } from './vocabulary/glyphs';

const RULE_CHARACTER = '[\\s■□◆◇●○◎★☆*=~_|\\-・]';
const DECORATION = new RegExp(`^${RULE_CHARACTER}+|${RULE_CHARACTER}{1,40}$`, 'g');
const ENCLOSED = /^[【〔[<《〈「『≪]([^【〔[<《〈「『≪]+)[】〕\]>》〉」』≫]$/;
const LEADING_STAMP =
  /^[【〔[(<](?:重要|至急|回覧|親展|秘|再送|写|控|別紙\d?|様式[^)】]*)[】〕\])>] ?/;

const NUMBER = '[\\d一二三四五六七八九十]+';
const FORM_NUMBER = `\\(?(?:別記)?(?:様式第?${NUMBER}号?|第${NUMBER}号様式)(?:の\\d+)?(?: ?\\([^()]*\\))?\\)?`;
const SERIAL_NUMBER = '\\bNo\\b[.: ]{0,3}[A-Z\\d-]*';
const LEADING_REFERENCE = new RegExp(`^(?:${FORM_NUMBER}|${SERIAL_NUMBER}) ?`, 'i');

const PAGE_NUMBER = '\\(?\\d+ ?/ ?\\d+\\)?(?:頁|ページ)?$';
const REFERENCE_LABEL = '(?:発行|作成|請求)日| [^ ]{0,4}番号';
const TRAILING_REFERENCE = new RegExp(
  ` ?(?:${SERIAL_NUMBER}|第 ?[\\dA-Z-]+ ?号$|${REFERENCE_LABEL}|${PAGE_NUMBER}).*$`,
  'i',
);
const ENGLISH_GLOSS = /(?<=[^ -~]) ?\/? ?[A-Za-z][A-Za-z ]{5,}$/;

const PARTY_FIELD = /(?:管理組合|御中|様|殿|各位|号室?)$|株式会社|有限会社/;
const CODE_FIELD = /^[A-Z]{0,4}[\d,、.-]{2,}$/;
const STAMP_FIELD = /^(?:収入印紙|印紙|至急|親展|回覧|社外秘|写|控)$/;

/** Whether `field` is a property, a party, a code or a stamp that shares the heading's line. */
function isForeignField(field: string): boolean {
  if (PARTY_FIELD.test(field) || CODE_FIELD.test(field) || STAMP_FIELD.test(field)) return true;
  return isWholeName(field);
}

function removeLeadingFields(text: string): string {
  if (/^[ -~]+$/.test(text)) return text;
  const fields = text.split(' ');
  return fields.slice(fields.slice(0, -1).map(isForeignField).lastIndexOf(true) + 1).join(' ');
}

function removeFullDate(text: string): string {
  const mention = findDateMentions(text).find(({ date }) => date.precision === 'day');
  if (!mention) return text;
  return mention.startIndex === 0
    ? text.slice(mention.endIndex)
    : text.slice(0, mention.startIndex).replace(/ ?\($/, '');
}

/** Removes what shares a heading's line: rules, stamps, numbers, names and a date. */
export function cleanHeading(lineText: string): string {
  const text = lineText
    .replace(DECORATION, '')
    .replace(ENCLOSED, '$1')
    .replace(LEADING_STAMP, '')
    .replace(LEADING_REFERENCE, '')
    .replace(TRAILING_REFERENCE, '')
    .replace(ENGLISH_GLOSS, '');
  const heading = removeFullDate(removeJapaneseSpaces(removeLeadingFields(text)));
  return heading.trim().replace(MISREAD_HEADING_ENDING, '書');
}
