// Whether a word reads like the name of a building, regardless of where it stands.
import { KANJI, KATAKANA } from './patternParts';
import {
  BUILDING_KINDS,
  BUILDING_SUFFIXES,
  BUILDING_WORDS,
  ENGLISH_BUILDING_WORDS,
  FACILITY_SUFFIXES,
  FALSE_BUILDING_WORDS,
  NAME_ARTICLES,
  PUBLIC_FACILITIES,
} from './vocabulary/buildingWords';
import { COMMON_LOANWORDS, GENERIC_MODIFIERS, NOUN_ENDINGS } from './vocabulary/commonWords';
import { buildAlternation } from './vocabulary/wordList';

/** From the strongest evidence to none: 桜ハイツ, レオーネ西船橋, 清風館, フェリーチェ, 青葉. */
export type Wording = 'buildingWord' | 'loanwordAndPlace' | 'facility' | 'loanword' | 'other';

export const MAX_NAME_LENGTH = 40;
const MIN_LOANWORD_NAME_LENGTH = 4;
/** A shorter loanword counts only in a run of nothing else: プラン is also in プランドール. */
const MIN_EMBEDDED_LOANWORD_LENGTH = 5;

export const BUILDING_WORD = buildAlternation(BUILDING_WORDS);
export const BUILDING_SUFFIX = buildAlternation(BUILDING_SUFFIXES);
const FACILITY_SUFFIX = buildAlternation(FACILITY_SUFFIXES);
const ENGLISH_BUILDING_WORD = new RegExp(`\\b${buildAlternation(ENGLISH_BUILDING_WORDS)}\\b`, 'i');
const HAS_BUILDING_WORD = new RegExp(
  `${BUILDING_WORD}|.${BUILDING_SUFFIX}$|^${buildAlternation(NAME_ARTICLES)}`,
);
const HAS_FACILITY_SUFFIX = new RegExp(
  `..${FACILITY_SUFFIX}$(?<!${buildAlternation(PUBLIC_FACILITIES)})`,
);
const FALSE_BUILDING_WORD = new RegExp(buildAlternation(FALSE_BUILDING_WORDS));
const GENERIC_WORD = buildAlternation([
  ...GENERIC_MODIFIERS,
  ...BUILDING_KINDS,
  ...BUILDING_SUFFIXES,
  ...FACILITY_SUFFIXES,
  '・',
]);
/** How deeds describe a building: 木造瓦葺二階建長屋. */
const STRUCTURE = '(?:木造|鉄骨|鉄筋|軽量鉄骨).*[造葺建].*';
const GENERIC_NAME = new RegExp(`^(?:${GENERIC_WORD}{1,5}|${STRUCTURE}|[\\d・ー]+)$`);

/** Every wording but 'other' has one of these, so that other lines need no closer look. */
export const WORDING_HINT = new RegExp(`[ァ-ヺ]|[A-Za-z]{3}|${BUILDING_SUFFIX}|${FACILITY_SUFFIX}`);

const LOANWORD = `(?:${KATAKANA}|・){2,}|[A-Z][A-Za-z -]{3,}`;
/** ヶ, ケ, ノ and ツ join the kanji of a place name: 新百合ヶ丘, 虎ノ門. */
const PLACE = '(?:[^ァ-ヺ]|[ヶケノツ](?=[一-龠])){1,8}';
const LOANWORD_NAME = new RegExp(
  `^(?:${KANJI}|[ぁ-んヶケノ]){0,5}(?:${LOANWORD})(?:${PLACE}(?:${KATAKANA}{3,})?)?$`,
  'u',
);
const LOANWORD_THEN_PLACE = /^(?=.{5})[ァ-ヺー・A-Za-z -]{2,}[一-龠ぁ-ん][一-龠ぁ-ん々ヶケノツ]/;
const LONG_LOANWORD = buildAlternation(
  COMMON_LOANWORDS.filter((word) => word.length >= MIN_EMBEDDED_LOANWORD_LENGTH),
);
export const LOANWORD_RUN = `(?<!${KATAKANA}・?)(?:${buildAlternation(COMMON_LOANWORDS)}ー?・?){1,4}(?!・?${KATAKANA})`;
const COMMON_LOANWORD = new RegExp(`${LONG_LOANWORD}|${LOANWORD_RUN}`);
const COMMON_NOUN_ENDING = new RegExp(
  `(?:${LONG_LOANWORD}ー?|${LOANWORD_RUN}|[${NOUN_ENDINGS}])(?<![千能田]代)$`,
);

export function hasBuildingWord(name: string): boolean {
  const hasWord = HAS_BUILDING_WORD.test(name) || ENGLISH_BUILDING_WORD.test(name);
  return hasWord && !FALSE_BUILDING_WORD.test(name);
}

/** Whether `name` ends like a thing or a task: アパート経営セミナー, マンション共益費. */
export function endsWithCommonNoun(name: string): boolean {
  return COMMON_NOUN_ENDING.test(name);
}

/** Whether `name` is a loanword with at most a place name around it, rather than a common noun. */
function isLoanwordName(name: string): boolean {
  // Any capitalised English word has the shape of a loanword.
  const isEnglish = /^[ -~]+$/.test(name);
  if (isEnglish || name.length < MIN_LOANWORD_NAME_LENGTH || !LOANWORD_NAME.test(name))
    return false;
  return !COMMON_LOANWORD.test(name) && !endsWithCommonNoun(name);
}

export function classifyWording(name: string): Wording {
  if (hasBuildingWord(name)) return 'buildingWord';
  if (isLoanwordName(name)) return LOANWORD_THEN_PLACE.test(name) ? 'loanwordAndPlace' : 'loanword';
  return HAS_FACILITY_SUFFIX.test(name) ? 'facility' : 'other';
}

export function isNameLike(name: string): boolean {
  return classifyWording(name) !== 'other';
}

/** Whether `name` could identify one building: 分譲マンション and 月極駐車場 cannot. */
export function isSpecificName(name: string): boolean {
  return name.length >= 2 && name.length <= MAX_NAME_LENGTH && !GENERIC_NAME.test(name);
}
