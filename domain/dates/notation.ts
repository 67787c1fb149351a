import type { DateParts } from './dateParts';

export type MatchGroups = Partial<Record<string, string>>;

/** The text around a match, of bounded length so that scanning a page stays linear. */
export interface MatchContext {
  before: string;
  after: string;
}

/** One way of writing a date. */
export interface DateNotation {
  /** Sticky, and tried only just before a hint, because scanning a page with it is slow. */
  pattern: RegExp;
  /** Returns null for a match that must be refused. */
  readParts: (groups: MatchGroups, context: MatchContext) => DateParts | null;
}

/** Notations whose every match has `hint`, a cheap global pattern, near its start. */
export interface NotationFamily {
  /** If a match can start before the hint, group 1, in a lookbehind, captures back to there. */
  hint: RegExp;
  notations: readonly DateNotation[];
}

export interface NotationMatch {
  /** Null for a refused match, which still hides the shorter matches inside it. */
  parts: DateParts | null;
  startIndex: number;
  endIndex: number;
}

const CONTEXT_LENGTH = 32;

/** Returns the match of the first of `notations` that starts exactly at `startIndex`. */
function matchAtIndex(
  text: string,
  notations: readonly DateNotation[],
  startIndex: number,
): NotationMatch | null {
  for (const { pattern, readParts } of notations) {
    pattern.lastIndex = startIndex;
    const match = pattern.exec(text);
    if (!match) continue;
    const endIndex = pattern.lastIndex;
    const parts = readParts(match.groups ?? {}, {
      before: text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex),
      after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
    });
    return { parts, startIndex, endIndex };
  }
  return null;
}

/** Tries each index of `text` at most once, so that the time is linear. */
function matchFamily(text: string, family: NotationFamily): NotationMatch[] {
  const { hint, notations } = family;
  const matches: NotationMatch[] = [];
  let index = 0;
  hint.lastIndex = 0;
  for (let hintMatch = hint.exec(text); hintMatch; hintMatch = hint.exec(text)) {
    index = Math.max(index, hintMatch.index - (hintMatch[1]?.length ?? 0));
    while (index <= hintMatch.index) {
      const match = matchAtIndex(text, notations, index);
      if (match) matches.push(match);
      index = match?.endIndex ?? index + 1;
    }
    hint.lastIndex = index;
  }
  return matches;
}

/** Matches of different families may overlap. */
export function matchNotationFamilies(
  text: string,
  families: readonly NotationFamily[],
): NotationMatch[] {
  return ([] as NotationMatch[]).concat(...families.map((family) => matchFamily(text, family)));
}
