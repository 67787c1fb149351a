import { findDateMentions } from '@/domain/dates/findDateMentions';
import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { cutAtNameEnd, isNameLike, isSpecificName } from './buildingNames';
import { getHeadingStem, hasHeadingEnding, hasKnownType } from './classifyDocument';
import type { PageLine } from './splitPageLines';
import { HEADING_SUBJECTS, NON_HEADINGS } from './vocabulary/documentTypes';
import { MISREAD_HEADING_ENDING } from './vocabulary/glyphs';
import { buildAlternation } from './vocabulary/wordList';

const MAX_LINE_COUNT = 60;
const MAX_HEADING_LENGTH = 48;
const SCORES = {
  knownType: 10,
  headingEnding: 6,
  letterSpaced: 3,
  sharesLine: -3,
  afterBodyText: -4,
  perLine: -0.4,
  minimum: 2.5,
};

const DECORATION = /^[\s■□◆◇●○◎★☆*=~_|\-・]+|[\s■□◆◇●○◎★☆*=~_|\-・]+$/g;
const ENCLOSED = /^[【〔[<《〈「『≪]([^【〔[<《〈「『≪]+)[】〕\]>》〉」』≫]$/;
const LEADING_STAMP =
  /^[【〔[(<](?:重要|至急|回覧|親展|秘|再送|写|控|別紙\d?|様式[^)】]*)[】〕\])>] ?/;
const SUBJECT_LABEL =
  /^(?:件名|表題|標題|題名|図面名称?|図名|書類名|文書名|Subject|Re)(?: ?: ?| )/i;
const FORM_NUMBER =
  /^\(?(?:別記)?(?:様式第?[\d一二三四五六七八九十]+号?|第[\d一二三四五六七八九十]+号様式)(?:の\d+)?(?: ?\([^()]*\))?\)? ?/;
const TRAILING_REFERENCE =
  / ?(?:\bNo\b|第 ?[\dA-Z-]+ ?号$|(?:発行|作成|請求)日|[^ ]{0,4}番号|\(?\d+ ?\/ ?\d+\)?(?:頁|ページ)?$).*$/i;
const PARTY_FIELD = /(?:管理組合|御中|様|殿|各位|号室?)$|株式会社|有限会社/;
const ENGLISH_GLOSS = /(?<=[^ -~]) ?\/? ?[A-Za-z][A-Za-z ]{5,}$/;

const SENTENCE =
  /。|(?:ます|です|ました|ません|ください|下さい|する|した|こと|とおり|通り)[.,、]?$|[はがも]、|以下「/;
const LIST_ITEM =
  /^(?:第.{1,4}(?:条|章|節|号議案)|※|注[\d):]|\(?\d{1,2}[.) ]|[一二三四五六七八九十]、|\([^()]+\)$)/;
/** Contract No. 12 is a field, unlike INVOICE No. 12. */
const ENGLISH_NUMBER_FIELD = /^[A-Z][a-z]+ (?:No|Number|Date|Term|Period)\b/;
const FIELD_VALUE =
  /:|^(?:添付|必要書類|提出書類|持参|同封|送付書類|備考|摘要|但し?|件名|品名|工事名|内容|別紙の|別添の|上記|下記)|\d,\d{3}/;
const BODY_TEXT = /。|^第.{1,3}条|^記$/;

const NON_HEADING_SET = new Set(NON_HEADINGS);
const WRAPPED_START = new RegExp(
  `^[^\\d]*(?:[の兼・]|に(?:関する|係る|伴う|基づく)|及び|および|${buildAlternation(HEADING_SUBJECTS)})$`,
);
const WRAPPED_END = /^(?:兼|及び|の|に(?:関する|ついて|係る))/;

function removeFullDates(text: string): string {
  const fullDates = findDateMentions(text).filter(({ date }) => date.precision === 'day');
  const [firstDate] = fullDates;
  if (!firstDate) return text;
  const isLeading = firstDate.startIndex === 0;
  return isLeading
    ? text.slice(firstDate.endIndex)
    : text.slice(0, firstDate.startIndex).replace(/ ?\($/, '');
}

/** Removes what shares a heading's line: rules, stamps, a form number, a serial number, a date. */
function cleanHeading(text: string): string {
  const heading = removeFullDates(
    removeJapaneseSpaces(
      text
        .replace(DECORATION, '')
        .replace(ENCLOSED, '$1')
        .replace(LEADING_STAMP, '')
        .replace(FORM_NUMBER, '')
        .replace(TRAILING_REFERENCE, '')
        .replace(ENGLISH_GLOSS, ''),
    ),
  );
  return heading.trim().replace(MISREAD_HEADING_ENDING, '書');
}

/** A property, a company or an addressee in a field of its own is not part of the heading. */
function removeLeadingName(text: string): string {
  if (/^[ -~]+$/.test(text) || FIELD_VALUE.test(text) || LIST_ITEM.test(text)) return text;
  const fields = text.split(' ');
  const nameFieldCount = fields.slice(0, -1).map(isNameField).lastIndexOf(true) + 1;
  return fields.slice(nameFieldCount).join(' ');
}

function isNameField(field: string): boolean {
  return (
    PARTY_FIELD.test(field) ||
    (isNameLike(field) && isSpecificName(field) && cutAtNameEnd(field) === field)
  );
}

/** Returns null when `heading` cannot be a heading. */
function scoreWording(heading: string): number | null {
  if (heading.length < 2 || heading.length > MAX_HEADING_LENGTH) return null;
  if (SENTENCE.test(heading) || LIST_ITEM.test(heading) || FIELD_VALUE.test(heading)) return null;
  const stem = getHeadingStem(heading);
  if (NON_HEADING_SET.has(heading) || NON_HEADING_SET.has(stem)) return null;
  if (hasKnownType(stem)) return SCORES.knownType;
  return hasHeadingEnding(stem) ? SCORES.headingEnding : null;
}

interface HeadingCandidate {
  heading: string;
  score: number;
}

/** The whole line, or failing that its first field, as in 請求書 株式会社山田. */
function readCandidate({ text, isLetterSpaced }: PageLine): HeadingCandidate | null {
  if (ENGLISH_NUMBER_FIELD.test(text)) return null;
  const subject = text.replace(SUBJECT_LABEL, '');
  const heading = cleanHeading(removeLeadingName(subject));
  const score = scoreWording(heading);
  if (score !== null) {
    const subjectScore = subject === text ? 0 : SCORES.sharesLine;
    return { heading, score: score + subjectScore + (isLetterSpaced ? SCORES.letterSpaced : 0) };
  }

  const firstField = cleanHeading(text.split(' ')[0] ?? '');
  const isHeadingField = !SENTENCE.test(text) && scoreWording(firstField) === SCORES.knownType;
  return isHeadingField
    ? { heading: firstField, score: SCORES.knownType + SCORES.sharesLine }
    : null;
}

/** A heading that wraps: 建物賃貸借 / 契約書, 納税通知書兼 / 領収証書. */
function joinWrappedHeading(heading: string, previousText: string): string {
  const isWrapped = WRAPPED_START.test(previousText) || WRAPPED_END.test(heading);
  const joinedHeading = previousText + heading;
  return isWrapped && scoreWording(joinedHeading) !== null ? joinedHeading : heading;
}

/** NFKC narrows parentheses, which Japanese headings set at full width. */
function restoreParentheses(heading: string): string {
  return /[^ -~]/.test(heading) ? heading.replace(/\(/g, '（').replace(/\)/g, '）') : heading;
}

/** Returns the page's heading, or '' when no line reads like one. */
export function findHeading(lines: readonly PageLine[]): string {
  let best: HeadingCandidate = { heading: '', score: SCORES.minimum };
  let isAfterBodyText = false;
  lines.slice(0, MAX_LINE_COUNT).forEach((line, index) => {
    const candidate = readCandidate(line);
    const positionScore = Math.min(index, 12) * SCORES.perLine;
    const bodyScore = isAfterBodyText && index > 2 ? SCORES.afterBodyText : 0;
    if (candidate && candidate.score + positionScore + bodyScore > best.score) {
      best = {
        heading: joinWrappedHeading(candidate.heading, lines[index - 1]?.compactText ?? ''),
        score: candidate.score + positionScore + bodyScore,
      };
    }
    isAfterBodyText ||= BODY_TEXT.test(line.compactText);
  });
  return restoreParentheses(best.heading);
}
