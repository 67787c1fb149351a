// Where a name starts and ends within a line of Japanese, which has no spaces to tell.
import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { isCompanyName } from './companyNames';
import { findAllMatches } from './findAllMatches';
import { BUILDING_SUFFIX, endsWithCommonNoun, isSpecificName } from './nameWording';
import { KANJI, KANJI_NUMERAL, KATAKANA, RESIDENTS, UNIT } from './patternParts';
import { BUILDING_WORDS, HIRAGANA_NAME_WORDS } from './vocabulary/buildingWords';
import { FUNCTION_WORDS, LEADING_WORDS, NAME_TERMINATORS } from './vocabulary/commonWords';
import { DOCUMENT_TYPES } from './vocabulary/documentTypes';
import { LOCATION_LABELS, NAME_LABELS, PROPERTY_LABELS } from './vocabulary/propertyLabels';
import { buildAlternation } from './vocabulary/wordList';

export interface NameMatch {
  name: string;
  /** The text before and after the name on its line. */
  before: string;
  after: string;
}

const MAX_CONTINUATION_LENGTH = 8;

/** 302号室, 一〇二号, 3階, 第24期, 4月分. */
const COUNTED_NUMBER = `第?(?:\\d+|${KANJI_NUMERAL}+) ?(?:号(?!館)|階|期|回|年|月(?!極)|室|区画|号?棟|F\\b)`;
/** A棟, A-203, #502, 東棟. */
const LETTERED_UNIT = '(?<![A-Za-z])[A-Z](?:棟|号|-?\\d{2,4})|#\\d|[東西南北]棟';
/** A room, an amount or an address. A shorter number may belong to the name: アネックス21. */
const LONG_NUMBER = '\\d{3,}|\\d+[-/.,]\\d';
/** 青葉ハイツ内 and メゾン青葉分, but not 庄内 or 国分. */
const TRAILING_SUFFIX = `(?:(?<=${KATAKANA}|荘|団地)内|(?<![国追大])分)$`;
const TERMINATOR = buildAlternation([
  ...NAME_TERMINATORS,
  ...DOCUMENT_TYPES.filter((type) => type.length > 2),
]);
const NAME_END = new RegExp(
  `${COUNTED_NUMBER}|${LETTERED_UNIT}|${LONG_NUMBER}|${TERMINATOR}(?!邸)|${TRAILING_SUFFIX}`,
);

const FUNCTION_WORD = buildAlternation(FUNCTION_WORDS);
/** の and が join the parts of a place name: 桜の杜, 自由が丘. */
const PLACE_PARTICLE = `(?<=${KANJI}|[ぁ-ん])(?:が(?=[丘岡崎谷浜原])|の(?=[杜森丘里郷内宮台水葉池浜山花木原島川沢風街館頭門口塚橋坂浦]|家(?![賃主屋具族財])))`;
/** Hiragana that starts a field, unless it ends like a particle or a verb: ひなた荘. */
const LEADING_HIRAGANA = `(?<![^ :「(【、。])(?!${FUNCTION_WORD})[ぁ-ん]{2,5}(?<![のはをにでとがる])(?=${KATAKANA}|${KANJI})`;
/** Hiragana after a loanword, unless it starts like grammar: リブリ・つきみ野, コーポやまびこ. */
const TRAILING_HIRAGANA = `(?<=${KATAKANA}|・)(?!${FUNCTION_WORD})(?:(?![のはをにでとがへもやおご])[ぁ-ん]{2,5}?(?=[のはをにで]|[^ぁ-ん]|$)|[ぁ-ん]{3,5}(?![^ \\d(」)]))`;
/** Hiragana between a kanji and a building suffix: 市営あかしや団地. */
const INNER_HIRAGANA = `(?<=${KANJI})(?![のはをにでとがへも]|${FUNCTION_WORD})[ぁ-ん]{3,5}(?<![のはをにでとがるたてい])(?=${BUILDING_SUFFIX})`;
const LATIN_JOINER = '(?<=[A-Za-z])(?:-(?=[A-Za-z]{2})| (?=[A-Z][A-Za-z]|(?:de|du|la|le) ))';
const NAME_PART = [
  `${KATAKANA}|${KANJI}|[A-Za-z0-9&'・]`,
  `(?=[ぁ-ん])(?:${buildAlternation(HIRAGANA_NAME_WORDS)}|${PLACE_PARTICLE}|${LEADING_HIRAGANA}|${TRAILING_HIRAGANA}|${INNER_HIRAGANA}|(?<=通)り)`,
  LATIN_JOINER,
].join('|');
const NAME_RUN = new RegExp(`(?:${NAME_PART}){2,}`, 'gu');

const LEADING_LABEL = buildAlternation(
  [...LEADING_WORDS, ...PROPERTY_LABELS, ...NAME_LABELS, ...LOCATION_LABELS].filter(
    (label) => label.length > 1,
  ),
);
const LEADING_ADDRESS_OR_PERIOD =
  '[^ァ-ヺ荘寮]{0,24}(?:丁目|番地|\\d番(?!館)|年度|月分|[場件物]名)[\\d番号]*';
const LEADING_NUMBER = '\\d+(?:号|F ?)?(?!番館|号館)';
/** What runs into a name when OCR drops spaces: a label, a lot number, a fiscal year. */
const LEADING_NOISE = new RegExp(
  `^(?:${LEADING_LABEL}|${LEADING_ADDRESS_OR_PERIOD}|${LEADING_NUMBER})+`,
);
const CONTINUATION = new RegExp(
  `^(?:[IVX]{1,4}|第?(?:\\d|${KANJI_NUMERAL})(?:番館|号館)|[東西南北本新別]館|アネックス|${BUILDING_SUFFIX})$`,
);
const LOANWORD_ONLY = new RegExp(`^(?:${KATAKANA}|[・A-Za-z -])+$`);
const NEXT_FIELD = /^ ([^ ()、。:]+)/;
const STARTS_WITH_UNIT_OR_RESIDENTS = new RegExp(`^(?:${UNIT}|${RESIDENTS})`);

/** Cuts `text` where a room number or a word that follows names begins. */
export function cutAtNameEnd(text: string): string {
  return text.slice(0, NAME_END.exec(text)?.index).trim();
}

/** Whether `field`, after a space, can still be part of `name`: メゾン 青葉, 桜台ハイツ II. */
export function canContinueName(name: string, field: string): boolean {
  if (CONTINUATION.test(field)) return true;
  return LOANWORD_ONLY.test(name) && /^\D/.test(field) && field.length <= MAX_CONTINUATION_LENGTH;
}

/** Without a label, the next field is joined only where the name would be incomplete without it. */
function needsNextField(name: string, field: string, textAfterField: string): boolean {
  if (!canContinueName(name, field)) return false;
  if (CONTINUATION.test(field) || (BUILDING_WORDS.includes(name) && isSpecificName(name))) {
    return true;
  }
  return STARTS_WITH_UNIT_OR_RESIDENTS.test(textAfterField) && !endsWithCommonNoun(name);
}

function readNameAt(line: string, runIndex: number, run: string): NameMatch {
  const noiseLength = LEADING_NOISE.exec(run)?.[0].length ?? 0;
  const startIndex = runIndex + noiseLength;
  const firstField = cutAtNameEnd(run.slice(noiseLength));
  const firstEndIndex = startIndex + firstField.length;
  const nextField = cutAtNameEnd(NEXT_FIELD.exec(line.slice(firstEndIndex))?.[1] ?? '');
  const nextEndIndex = firstEndIndex + 1 + nextField.length;
  const endIndex = needsNextField(firstField, nextField, line.slice(nextEndIndex))
    ? nextEndIndex
    : firstEndIndex;
  return {
    name: removeJapaneseSpaces(line.slice(startIndex, endIndex)).replace(/^・|・$/g, ''),
    before: line.slice(0, startIndex),
    after: line.slice(endIndex),
  };
}

/** Returns every run of `line` that has the characters of a name and is not a company's. */
export function findNameRuns(line: string): NameMatch[] {
  return findAllMatches(line, NAME_RUN)
    .map((match) => readNameAt(line, match.index, match[0]))
    .filter((match) => isSpecificName(match.name) && !isCompanyName(match));
}
