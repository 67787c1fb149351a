import { mergeDateSpans, type DateSpan } from './dateParts';
import { findDateMentions, type DateMention } from './findDateMentions';
import { normalizePageText, removeJapaneseSpaces } from './normalizePageText';
import { ERA_NAME, ERA_YEAR, SMALL_NUMBER, TIME_OF_DAY, WEEKDAY } from './patternParts';

const ITEM_START = '(?<=^|[~、,・\\n]|から|より|to |(?:^|\\D)\\d{4} ?-|\\d{8} ?-|[RHS]\\d\\d?-) ?';
const ITEM_END = `(?= ?(?:$|[~、\\n]|から|より|まで|頃|to |[-,・] ?(?:\\d{4}|${ERA_NAME})))`;
const COMPACT_DATE = new RegExp(`${ITEM_START}([12]\\d{3})(\\d\\d)(\\d\\d)${ITEM_END}`, 'g');
const BARE_YEAR = new RegExp(`${ITEM_START}(?:[12]\\d{3}|${ERA_NAME}${ERA_YEAR})${ITEM_END}`, 'g');
const BARE_END_YEAR = /(年度? ?~ ?\d\d?)$/;

const ISO_TIME = 'T\\d\\d:\\d\\d(?::\\d\\d(?:\\.\\d{1,9})?)?(?:Z|[+-]\\d\\d:?\\d\\d)?';
const DURATION = `\\(${SMALL_NUMBER}(?:年|[ヶケかカ]月|日)間?\\)`;
const ANNOTATION = new RegExp(`${ISO_TIME}|${TIME_OF_DAY}|${WEEKDAY}|${DURATION}`, 'g');
const DATE_FRAGMENT =
  /[\d?〇○]|[一二三四五六七八九十元同翌][年月日]|年末|月末|令和|平成|昭和|大正|明治|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;

/** A date field holds nothing but dates, so forms that are too ambiguous on a page are safe. */
function expandShorthand(text: string): string {
  // In 2018~2019年度, the one unit applies to both years.
  const yearUnit = text.includes('年度') ? '年度' : '年';
  return text
    .replace(BARE_YEAR, `$&${yearUnit}`)
    .replace(BARE_END_YEAR, `$1${yearUnit}`)
    .replace(COMPACT_DATE, '$1/$2/$3');
}

function hasUnreadFragment(text: string, mentions: readonly DateMention[]): boolean {
  const gaps = mentions.map(({ endIndex }, index) =>
    text.slice(endIndex, mentions[index + 1]?.startIndex),
  );
  const unreadText = [text.slice(0, mentions[0]?.startIndex), ...gaps].join(' ');
  return DATE_FRAGMENT.test(unreadText.replace(ANNOTATION, ''));
}

/**
 * Parses a typed date field or a ledger cell: one date, a range or a list. Returns null when
 * `text` holds no date, or holds a date-like part that is ambiguous or unreadable.
 */
export function parseDateSpan(text: string): DateSpan | null {
  const expandedText = expandShorthand(removeJapaneseSpaces(normalizePageText(text)));
  const mentions = findDateMentions(expandedText);
  if (hasUnreadFragment(expandedText, mentions)) return null;
  return mergeDateSpans(mentions.map(({ date }) => date));
}
