import { findLabelledName } from './findLabelledName';
import { findNameRuns, type NameMatch } from './nameBoundaries';
import {
  ADDRESS,
  followsAddress,
  getLineContext,
  isLocationField,
  isPartyAddress,
  isTradeName,
  type LineContext,
} from './nameContext';
import {
  classifyWording,
  endsWithCommonNoun,
  isNameLike,
  WORDING_HINT,
  type Wording,
} from './nameWording';
import { STARTS_WITH_RESIDENTS, STARTS_WITH_UNIT } from './patternParts';
import type { PageLine } from './splitPageLines';
import { PLACE_ENDINGS } from './vocabulary/buildingWords';
import { BUILDING_TOPICS, TENANCY_WORDS } from './vocabulary/propertyLabels';
import { buildAlternation } from './vocabulary/wordList';

export interface PropertyMatch extends NameMatch {
  lineIndex: number;
}

interface ScoredMatch extends PropertyMatch {
  score: number;
}

interface PageContext {
  compactText: string;
  isAboutTenancy: boolean;
}

const MAX_LINE_COUNT = 200;
const MIN_ASSOCIATION_NAME_LENGTH = 4;
const WORDING_SCORES: Record<Wording, number> = {
  buildingWord: 3,
  loanwordAndPlace: 2,
  facility: 1,
  loanword: 1,
  other: 1,
};
const SCORES = {
  nameLabel: 7,
  residents: 6,
  locationLabel: 4,
  unit: 2,
  standsAlone: 1,
  repeated: 1,
  minimum: 3,
};

const STARTS_WITH_TOPIC = new RegExp(
  `^[ )】」]*(?:第?\\d+[期回]|の?.{0,8}${buildAlternation(BUILDING_TOPICS)}|御中|様|にて|において|に(?:つき|ついて))`,
);
/** What follows an item in a price list: a number, a code or a short word such as 交換. */
const ITEM_DETAIL = /^ ?[\d¥]|^ (?:[A-Z]|[^ ]{1,2}(?: |$))/;
const TENANCY_WORD = new RegExp(buildAlternation(TENANCY_WORDS));
const OWNERS_ASSOCIATION = /^ ?管理組合/;

/** Any wording is a name in front of 管理組合, and a common noun is one in front of a room. */
function canBeName({ name, after }: NameMatch, wording: Wording): boolean {
  if (wording === 'other') {
    return OWNERS_ASSOCIATION.test(after) && name.length >= MIN_ASSOCIATION_NAME_LENGTH;
  }
  return !endsWithCommonNoun(name) || STARTS_WITH_UNIT.test(after);
}

/** After 場所, a weak name is more often a part of a building, a shop or a venue. */
function isVaguePlace({ before }: NameMatch, wording: Wording): boolean {
  if (ADDRESS.test(before)) return false;
  if (wording === 'loanword') return /場所|箇所/.test(before);
  return wording === 'facility' && /(?<![一-龠])場所/.test(before);
}

/** Whether the text goes on to say something about the name. */
function isSubject({ name, before, after }: NameMatch): boolean {
  if (STARTS_WITH_TOPIC.test(after)) return true;
  const isFirstField = before === '' && after.startsWith(' ');
  return (isFirstField || PLACE_ENDINGS.includes(name.slice(-1))) && !ITEM_DETAIL.test(after);
}

function scoreUnlabelledName(match: NameMatch, context: LineContext, page: PageContext): number {
  const { name, before, after } = match;
  const wording = classifyWording(name);
  if (!canBeName(match, wording)) return 0;
  if (STARTS_WITH_RESIDENTS.test(after)) return WORDING_SCORES[wording] + SCORES.residents;
  if (isPartyAddress(match, context, page.isAboutTenancy) || isTradeName(match, context)) return 0;

  const isLocation = isLocationField(match, context) && !isVaguePlace(match, wording);
  // An addressee may have moved out, so any other name on the page comes first.
  if (!isLocation && followsAddress(match, context)) return SCORES.minimum;

  const isSetApart = /(?:^|[(【「])$/.test(before) && /^(?:$|[)】」])/.test(after);
  const isRepeated = page.compactText.indexOf(name) !== page.compactText.lastIndexOf(name);
  return (
    WORDING_SCORES[wording] +
    (isLocation ? SCORES.locationLabel : 0) +
    (STARTS_WITH_UNIT.test(after) ? SCORES.unit : 0) +
    (isSetApart || isSubject(match) ? SCORES.standsAlone : 0) +
    (isRepeated ? SCORES.repeated : 0)
  );
}

function listUnlabelledNames(lines: readonly PageLine[]): ScoredMatch[] {
  const compactText = lines.map((line) => line.compactText).join('\n');
  const page = { compactText, isAboutTenancy: TENANCY_WORD.test(compactText) };
  return lines.flatMap(({ text }, lineIndex) => {
    if (!WORDING_HINT.test(text) && !text.includes('管理組合')) return [];
    const context = getLineContext(lines, lineIndex);
    return findNameRuns(text).map((match) => ({
      ...match,
      lineIndex,
      score: scoreUnlabelledName(match, context, page),
    }));
  });
}

/** Returns the best-supported mention of the property that the page is about, or null. */
export function findProperty(allLines: readonly PageLine[]): PropertyMatch | null {
  const lines = allLines.slice(0, MAX_LINE_COUNT);
  const labelledMatches: ScoredMatch[] = [];
  for (const lineIndex of lines.keys()) {
    const match = findLabelledName(lines, lineIndex);
    if (!match) continue;
    const isName = isNameLike(match.name);
    if (isName && match.hasPropertyLabel) return match;
    labelledMatches.push({ ...match, score: isName ? SCORES.nameLabel : SCORES.locationLabel });
  }
  const [bestMatch] = [...labelledMatches, ...listUnlabelledNames(lines)]
    .filter(({ score }) => score >= SCORES.minimum)
    .sort((left, right) => right.score - left.score || left.lineIndex - right.lineIndex);
  return bestMatch ?? null;
}

/** Returns every word that could be a name by its characters and is not in a party's address. */
export function listNameCandidates(allLines: readonly PageLine[]): string[] {
  const lines = allLines.slice(0, MAX_LINE_COUNT);
  return lines.flatMap(({ text }, lineIndex) => {
    const context = getLineContext(lines, lineIndex);
    return findNameRuns(text)
      .filter((match) => !isPartyAddress(match, context, false))
      .map(({ name }) => name);
  });
}
