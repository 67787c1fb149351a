import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { isCompanyName } from './companyNames';
import { cutAtNameEnd } from './cutAtNameEnd';
import { findAllMatches } from './findAllMatches';
import { canContinueName, findNameRuns, type NameMatch } from './nameBoundaries';
import { ADDRESS, getLineContext, isTradeName, type LineContext } from './nameContext';
import { endsWithCommonNoun, hasBuildingWord, isNameLike, isSpecificName } from './nameWording';
import { STARTS_WITH_UNIT } from './patternParts';
import type { PageLine } from './splitPageLines';
import { NAME_LABELS, PROPERTY_LABEL_PREFIXES, PROPERTY_LABELS } from './vocabulary/propertyLabels';
import { buildAlternation } from './vocabulary/wordList';

export interface LabelledName extends NameMatch {
  lineIndex: number;
  /** False for a label such as 名称, which may also name something else. */
  hasPropertyLabel: boolean;
}

const LABEL_START = '(?:^|[ (【[|・.)、■●○])';
const LABEL_PREFIX = `${buildAlternation(PROPERTY_LABEL_PREFIXES)}{0,2}`;
/** 物件名等, 物件名・号室 and 物件名(フリガナ). */
const LABEL_SUFFIX = '(?:等|(?:[・/]|及び)[^ :]{2,5}(?![^ :]))?(?:\\([^()]{1,10}\\))?[】\\])]?';
const ENGLISH_LABEL = '(?:Property|Building|Premises)(?: Name)?(?= ?:)';
const PROPERTY_LABEL = `(?<propertyLabel>${buildAlternation(PROPERTY_LABELS)}|${ENGLISH_LABEL})`;
const NAME_LABEL = `${buildAlternation(NAME_LABELS)}(?![一-龠ぁ-ん])`;
const LABEL = new RegExp(
  `${LABEL_START}${LABEL_PREFIX}(?:${PROPERTY_LABEL}|${NAME_LABEL})${LABEL_SUFFIX}`,
  'gi',
);

const PRONUNCIATION_LABEL = /フリガナ|ふりがな|カナ/;
const VALUE_OPENING = /^[ :;|・]*(?:\(仮称\)|[「『])? ?/;
const VALUE_CLOSING = /[(【[「」』、。,:|/]|・$/;
const NON_NAME = /^(?:なし|無し|余白|同上|未定|不明|空欄|[はをがのに]|別紙|上記|下記|[-ー_]+$)/;
/** The label of the next field, where a value was left blank or stands on another line. */
const NEXT_LABEL = /(?:[者名日額料費号主人地所別数容考態況分]|[機室枠]番|期間|面積|間取り?)$/;
/** A line with these after the label has its own value, so the next line is another field. */
const OWN_VALUE = /\d|余白|なし|。/;
/** How far past a value the numbers of an address may begin. */
const ADDRESS_LOOKAHEAD = 6;

function belongsToName(name: string, field: string): boolean {
  const isComplete = hasBuildingWord(name);
  if (!isComplete && hasBuildingWord(name + field)) return true;
  if (isComplete && NEXT_LABEL.test(field) && !hasBuildingWord(field)) return false;
  const isLatinName = /^[A-Za-z][ -~]*$/.test(name) && !/^\d/.test(field);
  const isStrayCharacter = /^[^!-~]$/.test(field);
  return isLatinName || isStrayCharacter || canContinueName(name, field);
}

/** Joins the space-separated fields of `text` for as long as they belong to one name. */
function joinNameFields(text: string): string {
  const [firstField = '', ...otherFields] = text.trim().split(' ');
  let name = firstField;
  for (const field of otherFields) {
    if (!belongsToName(name, field)) break;
    name += ` ${field}`;
  }
  return name;
}

function readValue(value: string): NameMatch | null {
  const text = value.replace(VALUE_OPENING, '');
  const spacedName = joinNameFields(cutAtNameEnd(text).split(VALUE_CLOSING)[0] ?? '');
  const name = removeJapaneseSpaces(spacedName);
  const match = { name, before: '', after: text.slice(spacedName.length) };
  if (!isSpecificName(name) || isCompanyName(match)) return null;
  if (ADDRESS.test(text.slice(0, spacedName.length + ADDRESS_LOOKAHEAD))) return null;
  return isNameLike(name) || !(NON_NAME.test(name) || NEXT_LABEL.test(name)) ? match : null;
}

/** Reads the cell below a column header. Blank cells shift columns, so wording comes first. */
function readCell(rowText: string, column: number): NameMatch | null {
  const cellMatch = readValue(rowText.split(' ').slice(column).join(' '));
  if (cellMatch && isNameLike(cellMatch.name)) return cellMatch;
  return findNameRuns(rowText).find(({ name }) => isNameLike(name)) ?? cellMatch;
}

/** After a label such as 名称, the value itself has to look like a building and not a business. */
function isBuildingValue(match: NameMatch, context: LineContext): boolean {
  if (isTradeName(match, context)) return false;
  const { name, after } = match;
  return STARTS_WITH_UNIT.test(after) || (isNameLike(name) && !endsWithCommonNoun(name));
}

/** Reads the value of a label such as 物件名 in line `lineIndex`: beside the label, or below it. */
export function findLabelledName(
  lines: readonly PageLine[],
  lineIndex: number,
): LabelledName | null {
  const text = lines[lineIndex]?.text ?? '';
  const labels = findAllMatches(text, LABEL);
  const label = labels.find(({ groups }) => groups?.propertyLabel) ?? labels.pop();
  if (!label || PRONUNCIATION_LABEL.test(label[0])) return null;

  const hasPropertyLabel = label.groups?.propertyLabel !== undefined;
  const before = text.slice(0, label.index + label[0].length);
  const value = text.slice(before.length);
  const match = readValue(value);
  if (match) {
    const isProperty =
      hasPropertyLabel || isBuildingValue({ ...match, before }, getLineContext(lines, lineIndex));
    return isProperty ? { ...match, lineIndex, hasPropertyLabel } : null;
  }
  if (!hasPropertyLabel || OWN_VALUE.test(value)) return null;

  const column = text.slice(0, label.index + 1).split(' ').length - 1;
  const cellMatch = readCell(lines[lineIndex + 1]?.text ?? '', column);
  return cellMatch && { ...cellMatch, lineIndex: lineIndex + 1, hasPropertyLabel };
}
