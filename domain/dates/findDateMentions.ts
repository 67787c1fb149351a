import { resolveDateParts, type ExtractedDate } from './dateParts';
import { ENGLISH_NOTATIONS } from './englishNotations';
import { JAPANESE_NOTATIONS, TRAILING_YEAR_NOTATIONS } from './japaneseNotations';
import { matchNotationFamilies, type NotationMatch } from './notation';
import {
  KANJI_SEPARATED_NOTATIONS,
  YEAR_FIRST_NOTATIONS,
  YEAR_LAST_NOTATIONS,
} from './numericNotations';
import { readRelativeDate } from './readRelativeDate';
import { matchShortYearDates } from './shortYearNotation';

export interface DateMention {
  date: ExtractedDate;
  startIndex: number;
  endIndex: number;
}

const FULL_YEAR_FAMILIES = [
  JAPANESE_NOTATIONS,
  TRAILING_YEAR_NOTATIONS,
  YEAR_FIRST_NOTATIONS,
  YEAR_LAST_NOTATIONS,
  KANJI_SEPARATED_NOTATIONS,
  ENGLISH_NOTATIONS,
];
const MAX_RELATIVE_DATE_DISTANCE = 160;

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
  const fullYearMatches = removeOverlaps(matchNotationFamilies(text, FULL_YEAR_FAMILIES));
  const shortYearMatches = matchShortYearDates(text, fullYearMatches);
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
