import {
  resolveDateParts,
  type DateNotation,
  type DateParts,
  type ExtractedDate,
} from './dateParts';
import {
  DAY_FIRST_NOTATION,
  MONTH_FIRST_NOTATION,
  RANGE_START_NOTATION,
  YEAR_FIRST_NOTATION,
} from './englishNotations';
import { JAPANESE_NOTATION, YEAR_RANGE_START_NOTATION } from './japaneseNotation';
import {
  COMPACT_NOTATION,
  SEPARATED_NOTATION,
  SPACED_NOTATION,
  YEAR_LAST_NOTATION,
} from './numericNotations';
import { readRelativeDate } from './readRelativeDate';
import { createShortYearNotation } from './shortYearNotation';

export interface DateMention {
  date: ExtractedDate;
  startIndex: number;
  endIndex: number;
}

interface NotationMatch {
  /** Null for a refused match, which still hides the shorter matches inside it. */
  parts: DateParts | null;
  startIndex: number;
  endIndex: number;
}

const NOTATIONS = [
  JAPANESE_NOTATION,
  YEAR_RANGE_START_NOTATION,
  SEPARATED_NOTATION,
  YEAR_LAST_NOTATION,
  COMPACT_NOTATION,
  SPACED_NOTATION,
  MONTH_FIRST_NOTATION,
  DAY_FIRST_NOTATION,
  YEAR_FIRST_NOTATION,
  RANGE_START_NOTATION,
];
/** The furthest that the end of a hint lies from the start of its match. */
const MAX_HINT_DISTANCE = 16;
const CONTEXT_LENGTH = 32;
const MAX_RELATIVE_DATE_DISTANCE = 160;

/** Returns the first match of `notation` at or after `fromIndex`. */
function findNextMatch(
  text: string,
  notation: DateNotation,
  fromIndex: number,
): RegExpExecArray | null {
  const { hint, pattern } = notation;
  hint.lastIndex = fromIndex;
  if (!hint.test(text)) return null;
  pattern.lastIndex = Math.max(fromIndex, hint.lastIndex - MAX_HINT_DISTANCE);
  return pattern.exec(text);
}

function matchNotations(text: string, notations: readonly DateNotation[]): NotationMatch[] {
  const matches: NotationMatch[] = [];
  for (const notation of notations) {
    let match = findNextMatch(text, notation, 0);
    while (match) {
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const parts = notation.readParts(match.groups ?? {}, {
        before: text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex),
        after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
      });
      matches.push({ parts, startIndex, endIndex });
      match = findNextMatch(text, notation, endIndex);
    }
  }
  return matches;
}

/** Of overlapping matches, the first and then the longest stays. */
function removeOverlaps(matches: readonly NotationMatch[]): NotationMatch[] {
  let endIndex = 0;
  return [...matches]
    .sort((left, right) => left.startIndex - right.startIndex || right.endIndex - left.endIndex)
    .filter((match) => {
      if (match.startIndex < endIndex) return false;
      endIndex = match.endIndex;
      return true;
    });
}

function matchAllNotations(text: string): NotationMatch[] {
  const fullYearMatches = removeOverlaps(matchNotations(text, NOTATIONS));
  const pageYears = new Set(fullYearMatches.map(({ parts }) => parts?.year ?? NaN));
  pageYears.delete(NaN);
  // An unresolved short year may still be the end of a range, so it hides nothing.
  const shortYearMatches = matchNotations(text, [createShortYearNotation(pageYears)]).filter(
    ({ parts }) => parts !== null,
  );
  return shortYearMatches.length > 0
    ? removeOverlaps([...fullYearMatches, ...shortYearMatches])
    : fullYearMatches;
}

/** Returns the date of `match` and the dates before `limitIndex` that are written relative to it. */
function readDateChain(text: string, match: NotationMatch, limitIndex: number): DateMention[] {
  const mentions: DateMention[] = [];
  let { parts, startIndex, endIndex } = match;
  while (parts) {
    const date = resolveDateParts(parts);
    if (!date) break;
    mentions.push({ date, startIndex, endIndex });

    const textAfter = text.slice(
      endIndex,
      Math.min(limitIndex + 1, endIndex + MAX_RELATIVE_DATE_DISTANCE),
    );
    const relativeDate = readRelativeDate(parts, textAfter);
    if (!relativeDate || endIndex + relativeDate.endOffset > limitIndex) break;
    parts = relativeDate.parts;
    startIndex = endIndex + relativeDate.startOffset;
    endIndex += relativeDate.endOffset;
  }
  return mentions;
}

/** `compactText` has passed through `normalizePageText` and `removeJapaneseSpaces`. */
export function findDateMentions(compactText: string): DateMention[] {
  const matches = matchAllNotations(compactText);
  const mentions: DateMention[] = [];
  matches.forEach((match, index) => {
    const limitIndex = matches[index + 1]?.startIndex ?? compactText.length;
    for (const mention of readDateChain(compactText, match, limitIndex)) mentions.push(mention);
  });
  return mentions;
}
