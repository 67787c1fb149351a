import { mergeDateSpans, type DateSpan } from '@/domain/dates/dateParts';
import { findDateMentions, type DateMention } from '@/domain/dates/findDateMentions';

import { findAllMatches } from './findAllMatches';
import { findWeekdayDates } from './findWeekdayDates';

/** A date with the text between it and its neighbours. */
interface DateContext {
  mention: DateMention;
  /** The text on the date's own line, back to the previous date. */
  prefix: string;
  suffix: string;
  /** The lines between the previous date's line and this one's, the nearest last. */
  precedingLines: string[];
  isFirstOnLine: boolean;
}

const CONTEXT_LENGTH = 200;
const MAX_HEADER_DISTANCE = 4;

const BIRTH_LABEL = /(?<!発)生年月日?|誕生日|出生|birth|\bD\.?O\.?B\b/i;
const BIRTH_SUFFIX = /^\)?(?:生(?![活命産徒協]|[じずす])|出生| ?\(?満?\d{1,3}[歳才])/;
const DATE_LABEL = new RegExp(
  `(?:date of )?(?:${BIRTH_LABEL.source})(?: ?date|年月日|日)?|年月日|[一-龠]日|日付|期間|期限|現在|\\bdate\\b`,
  'gi',
);
const BLANK_DATE = /(?<!生)年月日|不詳|不明/;

const LAW_KIND = '(?:法律|政令|省令|府令|勅令|告示|条例|規則|訓令|通達|布告)';
const STATUTE_NUMBER = new RegExp(
  `^付?[^\\n。、()]{0,12}${LAW_KIND}第?[\\d一二三四五六七八九十百千]`,
);
const LAW_NAME_PREFIX = /(?:[^方工寸]法|法律|[政省行]令|条例|施行規則|告示|ガイドライン)」?\($/;
const ENACTMENT_SUFFIX = /^(?:に|から|より)?(?:一部)?(?:施行|公布|改正|制定)/;
const LAW_NAME = /民法|[^方工寸]法(?![人務])|[政省]令|条例/;
const COURT_PREFIX = /(?:最判|最高裁|[高地]判|[高地]裁)(?:判決)?$/;
/** Forms quote the day on which a building standard changed: 昭和56年5月31日以前に着工. */
const STANDARD_CUTOFF_SUFFIX = /^以[前降後].{0,8}(?:着工|着手|新築|建築|竣工|確認を受け)/;

function buildContexts(text: string, mentions: readonly DateMention[]): DateContext[] {
  return mentions.map((mention, index) => {
    const previousEndIndex = mentions[index - 1]?.endIndex ?? 0;
    const fromIndex = Math.max(previousEndIndex, mention.startIndex - CONTEXT_LENGTH);
    const lines = text.slice(fromIndex, mention.startIndex).split('\n');
    const [suffix = ''] = text.slice(mention.endIndex, mention.endIndex + 40).split('\n');
    return {
      mention,
      prefix: lines[lines.length - 1] ?? '',
      suffix,
      precedingLines: lines.slice(index === 0 ? 0 : 1, -1),
      isFirstOnLine: index === 0 || lines.length > 1,
    };
  });
}

function listDateLabels(text: string): ('birth' | 'other')[] {
  return findAllMatches(text, DATE_LABEL).map(([label]) =>
    BIRTH_LABEL.test(label) ? 'birth' : 'other',
  );
}

/** Returns which of a row's dates is the birth date, or -1 when no header says so. */
function findBirthColumn(precedingLines: readonly string[]): number {
  const headerLines = precedingLines.slice(-MAX_HEADER_DISTANCE);
  const header = headerLines.find((line) => BIRTH_LABEL.test(line));
  if (header === undefined || BLANK_DATE.test(header.split(BIRTH_LABEL)[1] ?? '')) return -1;
  return listDateLabels(header).indexOf('birth');
}

/** Finds birth dates by their own label or suffix, or by the header of their table column. */
function findBirthDates(contexts: readonly DateContext[]): Set<DateMention> {
  const birthDates = new Set<DateMention>();
  let birthColumn = -1;
  let column = 0;
  for (const { mention, prefix, suffix, precedingLines, isFirstOnLine } of contexts) {
    const ownLabel = listDateLabels(prefix).pop();
    column = isFirstOnLine ? 0 : column + 1;
    if (isFirstOnLine) {
      const isNextRow = precedingLines.length === 0 && prefix !== '';
      if (!isNextRow) birthColumn = findBirthColumn(precedingLines);
      if (ownLabel) birthColumn = -1;
    }
    if (ownLabel === 'birth' || BIRTH_SUFFIX.test(suffix) || column === birthColumn) {
      birthDates.add(mention);
    }
  }
  return birthDates;
}

function isStatuteCitation({ prefix, suffix }: DateContext): boolean {
  if (STATUTE_NUMBER.test(suffix) || LAW_NAME_PREFIX.test(prefix)) return true;
  if (COURT_PREFIX.test(prefix)) return true;
  if (ENACTMENT_SUFFIX.test(suffix) && LAW_NAME.test(prefix.slice(-24) + suffix)) return true;
  return STANDARD_CUTOFF_SUFFIX.test(suffix);
}

/**
 * Returns the span of the document's own dates. Months and years count only on a page with no
 * full date. `compactText` has passed through `normalizePageText` and `removeJapaneseSpaces`.
 */
export function findDocumentSpan(compactText: string): DateSpan | null {
  const contexts = buildContexts(compactText, findDateMentions(compactText));
  const birthDates = findBirthDates(contexts);
  const ownDates = contexts
    .filter((context) => !birthDates.has(context.mention) && !isStatuteCitation(context))
    .map(({ mention }) => mention.date);
  const fullDates = ownDates.filter(({ precision }) => precision === 'day');
  if (!fullDates[0]) return mergeDateSpans(ownDates);
  const pageYear = Number.parseInt(fullDates[0].startDate, 10);
  return mergeDateSpans([...fullDates, ...findWeekdayDates(compactText, pageYear)]);
}
