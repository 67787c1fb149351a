import { findNameRuns, type NameMatch } from './nameBoundaries';
import {
  endsWithCommonNoun,
  hasBuildingWord,
  hasNameShape,
  hasTypicalNameShape,
  isNameLike,
} from './nameWording';
import { findLabelledName } from './findLabelledName';
import { ADDRESS, isLocationField, isPartyAddress, type LineContext } from './nameContext';
import type { PageLine } from './splitPageLines';

export interface PropertyMatch extends NameMatch {
  lineIndex: number;
}

interface ScoredMatch extends PropertyMatch {
  score: number;
}

const MAX_LINE_COUNT = 200;
const MAX_LABEL_LENGTH = 12;
const SCORES = {
  propertyLabel: 14,
  ownersAssociation: 6,
  locationLabel: 4,
  buildingWord: 3,
  typicalNameShape: 2,
  nameShape: 1,
  roomNumber: 2,
  standsAlone: 1,
  repeated: 1,
  minimum: 3,
};

const WING = '[A-Z東西南北\\d]号?棟';
/** Three or four digits that are not a year and are not followed by an amount. */
const BARE_ROOM = '[A-Z]?-?(?!19\\d\\d|20\\d\\d)\\d{3,4}(?= ?(?:号|\\)|$)|の| [^\\d])';
const MARKED_ROOM = '[A-Z\\d〇一二三四五六七八九十]{1,4} ?号室';
const ROOM = new RegExp(`^[ (」・]?(?:${WING}|(?:\\d{1,2}階 ?)?(?:${BARE_ROOM}|${MARKED_ROOM}))`);
const RESIDENTS = /^ ?(?:(?:団地)?管理組合|自治会|ご?入居者|居住者|にお住まい|にご入居)/;
/** What follows a building as an addressee, a site or the subject of a document. */
const BUILDING_CONTEXT =
  /^[ )】」]*(?:御中|様|共用|管理[員人]?室|第?\d+[期回]|管理規約|使用細則|.{0,8}(?:工事|新築|清掃|点検|保守|巡回)|にて|において)/;
const BARE_ADDRESS = /^[^ ]+[市区町村][^ ]*\d[^ ]*$/;
const NAME_LABEL = /(?:名称|物件|現場名?|建物)[ :]*$/;

function scoreWording({ name, before, after }: NameMatch): number {
  if (endsWithCommonNoun(name) && !ROOM.test(after)) return 0;
  if (hasBuildingWord(name)) return SCORES.buildingWord;
  if (hasTypicalNameShape(name)) return SCORES.typicalNameShape;
  if (hasNameShape(name)) return SCORES.nameShape;
  // Any wording can be a name in front of 管理組合, or between a name label and a room.
  const isNamedByContext =
    /^ ?管理組合/.test(after) || (NAME_LABEL.test(before) && ROOM.test(after));
  return isNamedByContext && name.length >= 4 ? SCORES.nameShape : 0;
}

/** An issuer signs with its trade name above its address or phone number. */
function isTradeName({ name, before, after }: NameMatch, { nextText }: LineContext): boolean {
  const isAboveContact =
    BARE_ADDRESS.test(nextText.split(' ')[0] ?? '') || /^(?:〒|TEL)/.test(nextText);
  return before === '' && after === '' && isAboveContact && !hasBuildingWord(name);
}

function scoreUnlabelledName(match: NameMatch, context: LineContext, pageText: string): number {
  const { name, before, after } = match;
  const wordingScore = scoreWording(match);
  if (wordingScore === 0) return 0;
  if (RESIDENTS.test(after)) return wordingScore + SCORES.ownersAssociation;
  if (isPartyAddress(match, context, pageText) || isTradeName(match, context)) return 0;

  // After 場所, a bare loanword is more often a part of a building or a shop than a name.
  const isVaguePlace =
    wordingScore === SCORES.nameShape && /場所|箇所/.test(before) && !ADDRESS.test(before);
  const isOwnLine = /^[(【「]?$/.test(before) && /^[)】」]?$/.test(after);
  const isRepeated = pageText.indexOf(name) !== pageText.lastIndexOf(name);
  return (
    wordingScore +
    (isLocationField(match, context) && !isVaguePlace ? SCORES.locationLabel : 0) +
    (ROOM.test(after) ? SCORES.roomNumber : 0) +
    (isOwnLine || BUILDING_CONTEXT.test(after) ? SCORES.standsAlone : 0) +
    (isRepeated ? SCORES.repeated : 0)
  );
}

/** An address on its own line is joined to the label above it. */
function getLineContext(lines: readonly PageLine[], lineIndex: number): LineContext {
  const labelText = lines[lineIndex - 2]?.text ?? '';
  const previousText = lines[lineIndex - 1]?.text ?? '';
  const nextText = lines[lineIndex + 1]?.text ?? '';
  const isLabelledAddress = labelText.length <= MAX_LABEL_LENGTH && BARE_ADDRESS.test(previousText);
  return {
    previousText: isLabelledAddress ? `${labelText} ${previousText}`.trim() : previousText,
    nextText,
  };
}

function scoreLine(lines: readonly PageLine[], lineIndex: number, pageText: string): ScoredMatch[] {
  const context = getLineContext(lines, lineIndex);
  const matches = findNameRuns(lines[lineIndex]?.text ?? '').map((match) => ({
    ...match,
    lineIndex,
    score: scoreUnlabelledName(match, context, pageText),
  }));
  const labelledMatch = findLabelledName(lines, lineIndex);
  if (!labelledMatch) return matches;
  const score = isNameLike(labelledMatch.name) ? SCORES.propertyLabel : SCORES.locationLabel;
  return [{ ...labelledMatch, score }, ...matches];
}

/** Returns the best-supported mention of the property that the page is about, or null. */
export function findProperty(allLines: readonly PageLine[]): PropertyMatch | null {
  const lines = allLines.slice(0, MAX_LINE_COUNT);
  const pageText = lines.map(({ compactText }) => compactText).join('\n');
  const [bestMatch] = lines
    .flatMap((_line, lineIndex) => scoreLine(lines, lineIndex, pageText))
    .filter(({ score }) => score >= SCORES.minimum)
    .sort((left, right) => right.score - left.score || left.lineIndex - right.lineIndex);
  return bestMatch ?? null;
}

/** Returns every word that could be a name by its characters and is not in a party's address. */
export function listNameCandidates(allLines: readonly PageLine[]): string[] {
  const lines = allLines.slice(0, MAX_LINE_COUNT);
  return lines.flatMap(({ text }, lineIndex) =>
    findNameRuns(text)
      .filter((match) => !isPartyAddress(match, getLineContext(lines, lineIndex), ''))
      .map(({ name }) => name),
  );
}
