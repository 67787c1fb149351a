import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import {
  continuesName,
  cutAtNameEnd,
  findNameRuns,
  hasBuildingWord,
  isCompanyName,
  isSpecificName,
  type NameMatch,
} from './buildingNames';
import type { PageLine } from './splitPageLines';
import {
  COMPANY_FORMS,
  LOCATION_LABELS,
  PARTY_ADDRESS_LABELS,
  PROPERTY_LABELS,
} from './vocabulary/properties';
import { buildAlternation } from './vocabulary/wordList';

export interface PropertyMatch extends NameMatch {
  lineIndex: number;
  score: number;
}

const MAX_LINE_COUNT = 200;
const SCORES = {
  propertyLabel: 12,
  ownersAssociation: 6,
  locationLabel: 4,
  buildingWord: 3,
  roomNumber: 2,
  katakanaName: 1,
  besideAddress: -2,
  minimum: 3,
};

const LABEL_START = '(?:^|[ (【[|・.)、■●○])';
const LABEL_END = '(?:\\([^()]{1,10}\\))?[】\\]]?';
const PROPERTY_LABEL = new RegExp(
  `${LABEL_START}(?:(?:対象|賃貸|管理|契約|入居|申込|[ご御]契約)?${buildAlternation(PROPERTY_LABELS)}(?:等|[・/][^ :]{2,5}(?![^ :]))?${LABEL_END}|(?:Property|Building|Premises)(?: Name)?(?= ?:))[ :|]*`,
  'i',
);
const LOCATION_LABEL = new RegExp(
  `${LABEL_START}${buildAlternation(LOCATION_LABELS)}${LABEL_END}[ :|「]*$`,
);
const STARTS_WITH_LOCATION_LABEL = new RegExp(
  `^[(【\\d.) ]{0,4}${buildAlternation(LOCATION_LABELS)}`,
);
const PARTY_ADDRESS_LABEL = new RegExp(
  `(?<!物件|建物|現場)${buildAlternation(PARTY_ADDRESS_LABELS)}`,
);
const COMPANY_FORM = new RegExp(buildAlternation(COMPANY_FORMS));
const ADDRESS = /〒|[都道府県市区町村].{0,12}(?:\d+-\d|丁目|番地|\d番\d)/;
const PARTY_LABEL =
  /^\(?(?:甲|乙|丙|貸主|借主|賃貸人|賃借人|売主|買主|(?:連帯)?保証人|差出人|通知人)/;
const FLOOR = /^ ?(?:\d{1,2}(?:階|F)|内)/;
const ROOM =
  /^[ (]?(?:[A-Z東西南北\d]号?棟 ?)?(?:[A-Z]?-?\d{3,4}(?![\d,.円年/-])|[\d〇一二三四五六七八九十]+ ?号室)/;
const OWNERS_ASSOCIATION = /^ ?(?:団地)?(?:管理組合|自治会|(?:に?ご?入居者|居住者|にお住まい))/;
const EMPTY_VALUE =
  /^(?:なし|無し|余白|同上|未定|不明|[(]?空欄|[はをがのに]|別紙|上記|下記|[-ー]+$)/;

/** Reads the value of a property label, which may be any wording and hold spaces. */
function readLabelledValue(value: string, before: string): NameMatch | null {
  const unquotedValue = value.replace(/^(?:\(仮称\)|[「『|]) ?/, '');
  const [nameText = ''] = cutAtNameEnd(unquotedValue).split(/[(「」』、。,:|/]/);
  const [firstField = '', ...otherFields] = nameText.trim().split(' ');
  let name = firstField;
  for (const field of otherFields) {
    const isLatinWord = /^[A-Za-z]/.test(name) && !/^\d/.test(field);
    const isSplitWord =
      /^[^!-~]$/.test(field) || hasBuildingWord(`${name}${field}`) !== hasBuildingWord(name);
    if (!continuesName(name, field) && !isLatinWord && !isSplitWord) break;
    name += ` ${field}`;
  }
  const match = {
    name: removeJapaneseSpaces(name),
    before,
    after: unquotedValue.slice(name.length),
  };
  const isName =
    isSpecificName(match.name) &&
    !EMPTY_VALUE.test(name) &&
    !ADDRESS.test(value.slice(0, name.length + 6));
  return isName && !isCompanyName(match) ? match : null;
}

/** The value follows its label on the line, or stands below it as in a table. */
function findLabelledName(lines: readonly PageLine[], lineIndex: number): PropertyMatch | null {
  const text = lines[lineIndex]?.text ?? '';
  const label = PROPERTY_LABEL.exec(text);
  if (!label) return null;
  const value = text.slice(label.index + label[0].length);
  const sameLineMatch = readLabelledValue(value, text.slice(0, label.index));
  const nextText = lines[lineIndex + 1]?.text ?? '';
  const isTableHeader =
    !/\d/.test(text) && findNameRuns(nextText).some(({ name }) => hasBuildingWord(name));
  if (sameLineMatch && (hasBuildingWord(sameLineMatch.name) || !isTableHeader)) {
    return { ...sameLineMatch, lineIndex, score: SCORES.propertyLabel };
  }
  if (value !== '' && !isTableHeader && cutAtNameEnd(value) !== '') return null;

  const column = text.slice(0, label.index + 1).split(' ').length - 1;
  const cell = nextText.split(' ').slice(column).join(' ');
  const match =
    findNameRuns(nextText).find(({ name }) => hasBuildingWord(name) && !cell.startsWith(name)) ??
    readLabelledValue(cell, '');
  const score = hasBuildingWord(match?.name ?? '') ? SCORES.propertyLabel : SCORES.locationLabel;
  return match && { ...match, lineIndex: lineIndex + 1, score };
}

/** Whether the name completes the address of a tenant, a company or another party. */
export function isPartyAddress(match: NameMatch, previousText: string): boolean {
  if (PARTY_ADDRESS_LABEL.test(match.before)) return true;
  if (ADDRESS.test(match.before)) {
    return PARTY_LABEL.test(match.before) || COMPANY_FORM.test(match.before + match.after);
  }
  const continuesAddress = match.before === '' && ADDRESS.test(previousText);
  return continuesAddress && PARTY_ADDRESS_LABEL.test(previousText);
}

function scoreUnlabelledName(match: NameMatch, previousText: string): number {
  const { name, before, after } = match;
  if (OWNERS_ASSOCIATION.test(after) && !/^(?:当|本|貴|各)|会$/.test(name)) {
    const isBuilding = hasBuildingWord(name) || /[ァ-ヺ]{3}/.test(name);
    if (isBuilding || before === '')
      return SCORES.ownersAssociation + (isBuilding ? SCORES.buildingWord : 0);
  }
  if (isPartyAddress(match, previousText)) return 0;

  const isLabelled =
    LOCATION_LABEL.test(before) ||
    STARTS_WITH_LOCATION_LABEL.test(before) ||
    (before === '' && LOCATION_LABEL.test(previousText));
  const hasRoom = ROOM.test(after);
  const isBesideAddress = ADDRESS.test(before) || (before === '' && ADDRESS.test(previousText));
  if (!hasBuildingWord(name)) {
    // Without a building word, only a katakana name with a room or under a name label counts.
    const isNamed =
      /(?:名称|物件|現場名?|建物)[ :]*$/.test(before) ||
      (hasRoom && (isLabelled || /号/.test(after.slice(0, 8))));
    return isNamed && /[ァ-ヺー]{3}|[A-Za-z]{4}|館$/.test(name)
      ? SCORES.minimum + (isLabelled ? SCORES.katakanaName : 0)
      : 0;
  }
  if (isBesideAddress && FLOOR.test(after) && !isLabelled) return 0;
  return (
    SCORES.buildingWord +
    (isLabelled ? SCORES.locationLabel : 0) +
    (hasRoom ? SCORES.roomNumber : 0) +
    (isBesideAddress && !isLabelled ? SCORES.besideAddress : 0)
  );
}

/** Returns the best-supported mention of the property that the page is about, or null. */
export function findProperty(lines: readonly PageLine[]): PropertyMatch | null {
  const matches = lines.slice(0, MAX_LINE_COUNT).flatMap(({ text }, lineIndex) => {
    const previousText = lines[lineIndex - 1]?.text ?? '';
    const unlabelledMatches = findNameRuns(text).map((match) => ({
      ...match,
      lineIndex,
      score: scoreUnlabelledName(match, previousText),
    }));
    const labelledMatch = findLabelledName(lines, lineIndex);
    return labelledMatch ? [labelledMatch, ...unlabelledMatches] : unlabelledMatches;
  });
  return matches
    .filter(({ score }) => score >= SCORES.minimum)
    .reduce<PropertyMatch | null>(
      (best, match) => (best && best.score >= match.score ? best : match),
      null,
    );
}
