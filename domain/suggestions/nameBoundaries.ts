// Where a name starts and ends within a line of Japanese, which has no spaces to tell.
import { removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { isCompanyName } from './companyNames';
import { cutAtNameEnd } from './cutAtNameEnd';
import { findAllMatches } from './findAllMatches';
import { NAME_RUN } from './nameRunPattern';
import { BUILDING_SUFFIX, endsWithCommonNoun, isNameLike, isSpecificName } from './nameWording';
import { KANJI_NUMERAL, KATAKANA, STARTS_WITH_RESIDENTS, STARTS_WITH_UNIT } from './patternParts';
import { BUILDING_WORDS } from './vocabulary/buildingWords';
import { LEADING_WORDS } from './vocabulary/commonWords';
import { LOCATION_LABELS, NAME_LABELS, PROPERTY_LABELS } from './vocabulary/propertyLabels';
import { buildAlternation } from './vocabulary/wordList';

export interface NameMatch {
  name: string;
  /** The text before and after the name on its line. */
  before: string;
  after: string;
}

const MAX_CONTINUATION_LENGTH = 8;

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

/** Whether `text` is the name of a building and nothing more. */
export function isWholeName(text: string): boolean {
  return isNameLike(text) && isSpecificName(text) && cutAtNameEnd(text) === text;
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
  const endsName =
    STARTS_WITH_UNIT.test(textAfterField) || STARTS_WITH_RESIDENTS.test(textAfterField);
  return endsName && !endsWithCommonNoun(name);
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
