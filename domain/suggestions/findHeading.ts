import { getHeadingStem, hasHeadingEnding, hasKnownType } from './classifyDocument';
import { cleanHeading } from './cleanHeading';
import { isWholeName } from './nameBoundaries';
import { hasBuildingWord } from './nameWording';
import type { PageLine } from './splitPageLines';
import { HEADING_SUBJECTS, NON_HEADINGS } from './vocabulary/documentTypes';
import { buildAlternation } from './vocabulary/wordList';

interface HeadingCandidate {
  heading: string;
  score: number;
}

const MAX_LINE_COUNT = 60;
const MAX_HEADING_LENGTH = 48;
/** Letterheads vary in length, so only lines past this index can follow the body. */
const LAST_LETTERHEAD_INDEX = 2;
const MAX_PENALIZED_LINE_COUNT = 12;
const SCORES = {
  knownType: 10,
  headingEnding: 6,
  letterSpaced: 3,
  sharesLine: -4,
  subjectField: -2,
  afterBodyText: -4,
  perLine: -0.4,
  minimum: 2.5,
};

const SUBJECT_LABEL =
  /^(?:件名|表題|標題|題名|図面名称?|図名|書類名|文書名|Subject|Re)(?: ?: ?| )/i;
const SENTENCE =
  /。|(?:ます|です|ました|ません|ください|下さい|する|した|こと|とおり|通り)[.,、]?$|[はがも]、|以下「|(?:さん|様)[へに]/;
const LIST_ITEM =
  /^(?:第.{1,4}(?:条|章|節|号議案)|※|注[\d):]|\(?\d{1,2}[.)]|[1-9]\d? (?![\d年月階])|[一二三四五六七八九十]、|\([^()]+\)$)/;
const FIELD_VALUE =
  /^[^\d]*[^\d]:|^(?:添付|必要書類|提出書類|持参|同封|送付書類|備考|摘要|但し?|件名|品名|工事名|内容(?!証明)|別紙の|別添の|上記|下記)|\d,\d{3}/;
/** Contract No. 12 is a field, unlike INVOICE No. 12. */
const ENGLISH_FIELD = /^[A-Z][a-z]+ (?:No|Number|Date|Term|Period)\b/;
const BODY_TEXT = /。|^第.{1,3}条|^記$|^(?:拝啓|謹啓|前略)/;

const CONJUNCTION = '(?:[の兼・]|に?(?:関する|係る|伴う|基づく|ついて)|及び|および)';
const WRAPPED_START = new RegExp(
  `^[^\\d]*(?:${CONJUNCTION}|${buildAlternation(HEADING_SUBJECTS)})(?<!について)$`,
);
const WRAPPED_END = new RegExp(`^${CONJUNCTION}`);
const RUN_IN_HEADING =
  /^(?![本同当])[一-龠ァ-ヶー]{1,20}?(?:書|(?<!保)[証證票]|(?<![原現])状)(?![ぁ-ん、書明類面])/;
const NON_HEADING_SET = new Set(NON_HEADINGS);

function isBodyOrField(text: string): boolean {
  return [SENTENCE, LIST_ITEM, FIELD_VALUE, ENGLISH_FIELD].some((pattern) => pattern.test(text));
}

/** メゾン青葉の件 opens a note, whereas 外壁補修の件 heads a letter. */
function isNoteAboutName(stem: string): boolean {
  return stem.endsWith('の件') && isWholeName(stem.replace(/の件$/, ''));
}

/** Returns null when `heading` cannot be a heading. */
function scoreWording(heading: string): number | null {
  if (heading.length < 2 || heading.length > MAX_HEADING_LENGTH || isBodyOrField(heading)) {
    return null;
  }
  const stem = getHeadingStem(heading);
  if (NON_HEADING_SET.has(heading) || NON_HEADING_SET.has(stem)) return null;
  if (isNoteAboutName(stem)) return null;
  if (hasKnownType(stem)) return SCORES.knownType;
  return hasHeadingEnding(stem) ? SCORES.headingEnding : null;
}

/** Reads the whole line or, failing that, its first fields, as in 請求書 株式会社山田. */
function readCandidate({ text, isLetterSpaced }: PageLine): HeadingCandidate | null {
  const subject = text.replace(SUBJECT_LABEL, '');
  const [textBeforeValue = ''] = subject.split(/ [^ ]+ ?:/);
  if (isBodyOrField(textBeforeValue)) return null;

  const heading = cleanHeading(subject);
  const score = scoreWording(heading);
  if (score !== null) {
    const subjectScore = subject === text ? 0 : SCORES.subjectField;
    return { heading, score: score + subjectScore + (isLetterSpaced ? SCORES.letterSpaced : 0) };
  }

  const fields = text.split(' ');
  const leadingHeading = [1, 2, 3]
    .filter((fieldCount) => fieldCount < fields.length)
    .map((fieldCount) => cleanHeading(fields.slice(0, fieldCount).join(' ')))
    .find((candidate) => scoreWording(candidate) === SCORES.knownType);
  return leadingHeading && /[^ -~]/.test(leadingHeading)
    ? { heading: leadingHeading, score: SCORES.knownType + SCORES.sharesLine }
    : null;
}

/** A heading that wraps: 建物賃貸借 / 契約書, 納税通知書兼 / 領収証書. */
function joinWrappedHeading(heading: string, line: PageLine, previousLine?: PageLine): string {
  const previousText = previousLine?.compactText ?? '';
  const isSetAlike =
    line.isLetterSpaced &&
    previousLine?.isLetterSpaced &&
    /^[一-龠]{3,}$/.test(previousText) &&
    !hasKnownType(previousText) &&
    !NON_HEADING_SET.has(previousText);
  const isWrapped = isSetAlike || WRAPPED_START.test(previousText) || WRAPPED_END.test(heading);
  const joinedHeading = previousText + heading;
  // A cover may print the property or the name of the job above the heading.
  const isCaption = hasBuildingWord(previousText) || previousText.includes(heading.slice(0, 2));
  return isWrapped && !isCaption && scoreWording(joinedHeading) !== null ? joinedHeading : heading;
}

/** A vertical page read one character a line arrives as one line, which the heading starts. */
function findRunInHeading(firstLine: string): string {
  const heading = firstLine.length > MAX_HEADING_LENGTH ? RUN_IN_HEADING.exec(firstLine)?.[0] : '';
  return heading && scoreWording(heading) === SCORES.knownType ? heading : '';
}

/** NFKC narrows parentheses, which Japanese headings set at full width. */
function restoreParentheses(heading: string): string {
  return /[^ -~]/.test(heading) ? heading.replace(/\(/g, '（').replace(/\)/g, '）') : heading;
}

/** Returns the page's heading, or '' when no line reads like one. */
export function findHeading(lines: readonly PageLine[]): string {
  let best: HeadingCandidate = { heading: '', score: SCORES.minimum };
  let hasBodyStarted = false;
  lines.slice(0, MAX_LINE_COUNT).forEach((line, index) => {
    const positionScore =
      Math.min(index, MAX_PENALIZED_LINE_COUNT) * SCORES.perLine +
      (hasBodyStarted && index > LAST_LETTERHEAD_INDEX ? SCORES.afterBodyText : 0);
    const maxScore = SCORES.knownType + (line.isLetterSpaced ? SCORES.letterSpaced : 0);
    const candidate = maxScore + positionScore > best.score ? readCandidate(line) : null;
    if (candidate && candidate.score + positionScore > best.score) {
      best = {
        heading: joinWrappedHeading(candidate.heading, line, lines[index - 1]),
        score: candidate.score + positionScore,
      };
    }
    hasBodyStarted ||= BODY_TEXT.test(line.compactText);
  });
  return restoreParentheses(best.heading || findRunInHeading(lines[0]?.compactText ?? ''));
}
