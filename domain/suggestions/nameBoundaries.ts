// Where a name starts and ends within a line of Japanese, which has no spaces to tell.
import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { findAllMatches } from './findAllMatches';
import { BUILDING_SUFFIX, BUILDING_WORD, isSpecificName, KANJI, KATAKANA } from './nameWording';
import { DOCUMENT_TYPES } from './vocabulary/documentTypes';
import {
  BUILDING_WORDS,
  COMPANY_FORMS,
  COMPANY_SUFFIXES,
  HIRAGANA_NAME_WORDS,
  LOCATION_LABELS,
  NAME_TERMINATORS,
  PROPERTY_LABELS,
} from './vocabulary/properties';
import { buildAlternation } from './vocabulary/wordList';

export interface NameMatch {
  name: string;
  /** The text before and after the name on its line. */
  before: string;
  after: string;
}

const KANJI_NUMERAL = '[〇一二三四五六七八九十百壱弐参]';

/** 302号室, 一〇二号, 3階, 第24期, 4月分. */
const COUNTED_NUMBER = `第?(?:\\d+|${KANJI_NUMERAL}+) ?(?:号(?!館)|階|期|回|年|月(?!極)|室|区画|号?棟|F\\b)`;
/** A棟, A-203, 東棟. */
const WING = '(?<![A-Za-z])[A-Z](?:棟|号|-?\\d{2,4})|[東西南北]棟';
/** A room, an amount or an address. A shorter number may belong to the name: アネックス21. */
const LONG_NUMBER = '\\d{3,}|\\d+[-/.,]\\d';
const TERMINATOR = buildAlternation([
  ...NAME_TERMINATORS,
  ...DOCUMENT_TYPES.filter((type) => type.length > 2),
]);
const NAME_END = new RegExp(`${COUNTED_NUMBER}|${WING}|${LONG_NUMBER}|${TERMINATOR}`);

const HIRAGANA_NAME_WORD = buildAlternation(HIRAGANA_NAME_WORDS);
/** の and が join the parts of a place name: 桜の杜, 自由が丘. */
const PLACE_PARTICLE = `(?<=${KANJI}|り)(?:が(?=[丘岡崎谷浜原])|の(?=[杜森丘里郷内宮台水葉池浜山花木原島川沢]))`;
const NAME_CHARACTER = `(?:${KATAKANA}|${KANJI}|[A-Za-z0-9&'・]|${HIRAGANA_NAME_WORD}|${PLACE_PARTICLE})`;
/** Hiragana also belongs to a name when a whole field is hiragana plus a building word. */
const HIRAGANA_PREFIX = `(?<![^ :「(、。])[ぁ-ん]{2,5}(?<![のはをにでとが])(?=${BUILDING_WORD}|${BUILDING_SUFFIX})`;
const HIRAGANA_SUFFIX = `(?<=${BUILDING_WORD})(?![のはをにでとがへもや]|から|より|まで)[ぁ-ん]{2,5}(?![^ \\d(」)])`;
const NAME_RUN = new RegExp(
  `(?:${HIRAGANA_PREFIX})?(?:${NAME_CHARACTER}|(?<=[A-Za-z]) (?=[A-Z][A-Za-z])|${HIRAGANA_SUFFIX})+`,
  'gu',
);

const COMPANY_FORM = buildAlternation(COMPANY_FORMS);
const COMPANY_BEFORE = new RegExp(`${COMPANY_FORM} ?$`);
const COMPANY_WITHIN = new RegExp(
  `${COMPANY_FORM}|${BUILDING_WORD}.*${buildAlternation(COMPANY_SUFFIXES)}|店$`,
);
const COMPANY_AFTER = new RegExp(
  `^(?:[^ の、]{0,8}${COMPANY_FORM}| ${COMPANY_FORM}(?: |$)|${buildAlternation(COMPANY_SUFFIXES)}|管理(?: |$)|,? ?(?:Co\\b|Inc\\b|Ltd\\b|K\\.K))`,
);

const LEADING_LABEL = buildAlternation(
  [...PROPERTY_LABELS, ...LOCATION_LABELS].filter((label) => label.length > 1),
);
/** What runs into a name when OCR drops spaces: a label, a lot number, a fiscal year. */
const LEADING_NOISE = new RegExp(
  `^(?:${LEADING_LABEL}|[^ァ-ヺ荘寮]{0,24}(?:丁目|番地|\\d番(?!館)|年度|月分|[場件物]名)(?:[\\d番号]*)|\\d+(?:号|F ?)?(?!番館|号館)|仮称)+`,
);
const CONTINUATION = new RegExp(
  `^(?:[IVX]{1,4}|第?(?:\\d|${KANJI_NUMERAL})(?:番館|号館)|[東西南北本新別]館|アネックス|${BUILDING_SUFFIX})$`,
);
const KATAKANA_ONLY = new RegExp(`^(?:${KATAKANA}|・)+$`);

export function isCompanyName({ name, before, after }: NameMatch): boolean {
  return COMPANY_BEFORE.test(before) || COMPANY_WITHIN.test(name) || COMPANY_AFTER.test(after);
}

/** Cuts `text` where a room number or a word that follows names begins. */
export function cutAtNameEnd(text: string): string {
  return text.slice(0, NAME_END.exec(text)?.index).trim();
}

/** Whether `field`, after a space, is still part of `name`: メゾン 青葉, 桜台ハイツ II. */
export function continuesName(name: string, field: string): boolean {
  if (field === '') return false;
  if (CONTINUATION.test(field)) return true;
  return KATAKANA_ONLY.test(name) && !/^\d/.test(field) && field.length <= 8;
}

function readNameAt(line: string, runIndex: number, run: string): NameMatch {
  const noiseLength = LEADING_NOISE.exec(run)?.[0].length ?? 0;
  const startIndex = runIndex + noiseLength;
  let endIndex = startIndex + cutAtNameEnd(run.slice(noiseLength)).length;

  const nextField = cutAtNameEnd(/^ ([^ ()、。:]+)/.exec(line.slice(endIndex))?.[1] ?? '');
  const name = line.slice(startIndex, endIndex);
  // Without a label, only a lone building word is sure to need the next field.
  const isLoneWord = BUILDING_WORDS.includes(name) && isSpecificName(name);
  if ((isLoneWord && continuesName(name, nextField)) || CONTINUATION.test(nextField)) {
    endIndex += 1 + nextField.length;
  }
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
