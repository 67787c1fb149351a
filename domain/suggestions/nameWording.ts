// Whether a word reads like the name of a building, regardless of where it stands.
import {
  BUILDING_KINDS,
  BUILDING_SUFFIXES,
  BUILDING_WORDS,
  COMMON_LOANWORDS,
  ENGLISH_BUILDING_WORDS,
  FALSE_BUILDING_WORDS,
  GENERIC_MODIFIERS,
  NOUN_ENDINGS,
} from './vocabulary/properties';
import { buildAlternation } from './vocabulary/wordList';

export const MAX_NAME_LENGTH = 40;
const MIN_UNMARKED_NAME_LENGTH = 4;

export const KATAKANA = '[ァ-ヺー]';
/** Needs the `u` flag. */
export const KANJI = '[\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{2ffff}々〇]';
export const BUILDING_WORD = buildAlternation(BUILDING_WORDS);
export const BUILDING_SUFFIX = buildAlternation(BUILDING_SUFFIXES);
const ENGLISH_BUILDING_WORD = `\\b${buildAlternation(ENGLISH_BUILDING_WORDS)}\\b`;
const HAS_BUILDING_WORD = new RegExp(
  `${BUILDING_WORD}|.${BUILDING_SUFFIX}$|${ENGLISH_BUILDING_WORD}`,
  'i',
);
const FALSE_BUILDING_WORD = new RegExp(buildAlternation(FALSE_BUILDING_WORDS));
const GENERIC_WORDS = [...GENERIC_MODIFIERS, ...BUILDING_KINDS, ...BUILDING_SUFFIXES, '・'];
const GENERIC_NAME = new RegExp(`^${buildAlternation(GENERIC_WORDS)}{1,5}$`);

const LOANWORD = `(?:${KATAKANA}|・){2,}|[A-Z][A-Za-z]{3,}(?: [A-Z][A-Za-z]+)*`;
/** ヶ, ケ, ノ and ツ join the kanji of a place name: 新百合ヶ丘, 虎ノ門. */
const PLACE = '(?:[^ァ-ヺ]|[ヶケノツ](?=[一-龠])){1,8}';
const NAME_SHAPE = new RegExp(
  `^${KANJI}{0,5}(?:${LOANWORD})(?:${PLACE}(?:${KATAKANA}{3,})?)?$`,
  'u',
);
const TYPICAL_NAME_START = /^[ァ-ヺー・A-Za-z]{3,}[一-龠ぁ-ん][一-龠ぁ-ん々ヶケノツ]/;
const LONG_LOANWORD = buildAlternation(COMMON_LOANWORDS.filter((word) => word.length >= 5));
/** A short loanword counts only in a run of nothing else: プラン is also in プランドール. */
const LOANWORD_RUN = `(?<!${KATAKANA})${buildAlternation(COMMON_LOANWORDS)}{1,4}ー?(?!${KATAKANA})`;
const COMMON_LOANWORD = new RegExp(`${LONG_LOANWORD}|${LOANWORD_RUN}`);
const COMMON_NOUN_ENDING = new RegExp(
  `(?:${LONG_LOANWORD}ー?|${LOANWORD_RUN}|[${NOUN_ENDINGS}])(?<![千能田]代)$`,
);

export function hasBuildingWord(name: string): boolean {
  return HAS_BUILDING_WORD.test(name) && !FALSE_BUILDING_WORD.test(name);
}

/** Whether `name` ends like a thing or a task: アパート経営セミナー, マンション共益費. */
export function endsWithCommonNoun(name: string): boolean {
  return COMMON_NOUN_ENDING.test(name);
}

/** Whether `name` is a loanword with at most a place name around it, rather than a common noun. */
export function hasNameShape(name: string): boolean {
  // Any capitalised English word has the shape of a loanword.
  const isEnglish = /^[ -~]+$/.test(name);
  if (isEnglish || name.length < MIN_UNMARKED_NAME_LENGTH || !NAME_SHAPE.test(name)) return false;
  return !COMMON_LOANWORD.test(name) && !endsWithCommonNoun(name);
}

/** Most names without a building word are a loanword and then a place: レオーネ西船橋. */
export function hasTypicalNameShape(name: string): boolean {
  return TYPICAL_NAME_START.test(name) && hasNameShape(name);
}

export function isNameLike(name: string): boolean {
  return hasBuildingWord(name) || hasNameShape(name);
}

/** Whether `name` could identify one building: 分譲マンション and 月極駐車場 cannot. */
export function isSpecificName(name: string): boolean {
  const hasValidLength = name.length >= 2 && name.length <= MAX_NAME_LENGTH;
  return hasValidLength && !GENERIC_NAME.test(name) && !/^[\d・ー]+$/.test(name);
}
