import { resolveDateParts, type DateParts, type ExtractedDate } from './dateParts';
import { DAY_FIRST_NOTATION, MONTH_FIRST_NOTATION } from './englishNotations';
import { JAPANESE_NOTATION, YEAR_RANGE_START_NOTATION } from './japaneseNotation';
import {
  COMPACT_NOTATION,
  SEPARATED_NOTATION,
  SPACED_NOTATION,
  YEAR_LAST_NOTATION,
} from './numericNotations';
import { readRelativeDate } from './readRelativeDate';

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
];
const CONTEXT_LENGTH = 32;
const MAX_RELATIVE_DATE_DISTANCE = 160;

/** Returns the matches of all notations by position, the longest first. */
function matchNotations(text: string): NotationMatch[] {
  const matches: NotationMatch[] = [];
  for (const { pattern, readParts } of NOTATIONS) {
    for (const match of text.matchAll(pattern)) {
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const parts = readParts(match.groups ?? {}, {
        before: text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex),
        after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
      });
      matches.push({ parts, startIndex, endIndex });
    }
  }
  return matches.sort(
    (left, right) => left.startIndex - right.startIndex || right.endIndex - left.endIndex,
  );
}

function removeOverlaps(matches: readonly NotationMatch[]): NotationMatch[] {
  let endIndex = 0;
  return matches.filter((match) => {
    if (match.startIndex < endIndex) return false;
    endIndex = match.endIndex;
    return true;
  });
}

/** Returns the date of `match` and the dates before `limitIndex` that are written relative to it. */
function readDateChain(text: string, match: NotationMatch, limitIndex: number): DateMention[] {
  const mentions: DateMention[] = [];
  let { parts, startIndex, endIndex } = match;
  while (parts) {
    const date = resolveDateParts(parts);
    if (!date) break;
    mentions.push({ date, startIndex, endIndex });

    const textAfter = text.slice(endIndex, endIndex + MAX_RELATIVE_DATE_DISTANCE);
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
  const matches = removeOverlaps(matchNotations(compactText));
  return matches.flatMap((match, index) =>
    readDateChain(compactText, match, matches[index + 1]?.startIndex ?? compactText.length),
  );
}
