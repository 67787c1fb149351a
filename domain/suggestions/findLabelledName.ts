import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import {
  continuesName,
  cutAtNameEnd,
  findNameRuns,
  isCompanyName,
  type NameMatch,
} from './nameBoundaries';
import { hasBuildingWord, isNameLike, isSpecificName } from './nameWording';
import { ADDRESS } from './nameContext';
import type { PageLine } from './splitPageLines';
import { PROPERTY_LABELS } from './vocabulary/properties';
import { buildAlternation } from './vocabulary/wordList';

const LABEL_START = '(?:^|[ (【[|・.)、■●○])';
const LABEL_PREFIX = '(?:対象|賃貸|管理|入居|申込|[ご御]?契約)?';
/** 物件名等, 物件名・号室 and 物件名(フリガナ). */
const LABEL_SUFFIX = '(?:等|[・/][^ :]{2,5}(?![^ :]))?(?:\\([^()]{1,10}\\))?[】\\]]?';
const JAPANESE_LABEL = `${LABEL_PREFIX}${buildAlternation(PROPERTY_LABELS)}${LABEL_SUFFIX}`;
const ENGLISH_LABEL = '(?:Property|Building|Premises)(?: Name)?(?= ?:)';
const PROPERTY_LABEL = new RegExp(
  `${LABEL_START}(?:${JAPANESE_LABEL}|${ENGLISH_LABEL})[ :;|・]*`,
  'i',
);

const PRONUNCIATION_LABEL = /フリガナ|ふりがな|カナ/;
const VALUE_OPENING = /^(?:\(仮称\)|[「『|]) ?/;
const VALUE_CLOSING = /[(「」』、。,:|/]/;
const NON_NAME = /^(?:なし|無し|余白|同上|未定|不明|空欄|[はをがのに]|別紙|上記|下記|[-ー_]+$)/;
/** The label of the next field, where a value was left blank or stands on another line. */
const NEXT_LABEL = /(?:[者名日額料費号主人地所別数容考態況分]|期間|面積|間取り?)$/;

/** Joins the space-separated fields of `text` for as long as they belong to one name. */
function joinNameFields(text: string): string {
  const [firstField = '', ...otherFields] = text.trim().split(' ');
  let name = firstField;
  for (const field of otherFields) {
    const isLatinName = /^[A-Za-z][ -~]*$/.test(name) && !/^\d/.test(field);
    const isStrayCharacter = /^[^!-~]$/.test(field);
    const completesName = !hasBuildingWord(name) && hasBuildingWord(name + field);
    if (!continuesName(name, field) && !isLatinName && !isStrayCharacter && !completesName) break;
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
  if (ADDRESS.test(text.slice(0, spacedName.length + 6))) return null;
  return isNameLike(name) || !(NON_NAME.test(name) || NEXT_LABEL.test(name)) ? match : null;
}

/** Reads the cell below a column header. Blank cells shift columns, so wording comes first. */
function readCell(rowText: string, column: number): NameMatch | null {
  const cellMatch = readValue(rowText.split(' ').slice(column).join(' '));
  if (cellMatch && isNameLike(cellMatch.name)) return cellMatch;
  return findNameRuns(rowText).find(({ name }) => isNameLike(name)) ?? cellMatch;
}

/** Reads the value of a label such as 物件名 in line `lineIndex`: beside the label, or below it. */
export function findLabelledName(
  lines: readonly PageLine[],
  lineIndex: number,
): (NameMatch & { lineIndex: number }) | null {
  const text = lines[lineIndex]?.text ?? '';
  const label = PROPERTY_LABEL.exec(text);
  if (!label || PRONUNCIATION_LABEL.test(label[0])) return null;

  const value = text.slice(label.index + label[0].length);
  const sameLineMatch = readValue(value);
  if (sameLineMatch) return { ...sameLineMatch, lineIndex };
  if (/\d|余白|なし|。/.test(value)) return null;

  const column = text.slice(0, label.index + 1).split(' ').length - 1;
  const cellMatch = readCell(lines[lineIndex + 1]?.text ?? '', column);
  return cellMatch && { ...cellMatch, lineIndex: lineIndex + 1 };
}
