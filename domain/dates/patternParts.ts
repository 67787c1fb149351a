// Regular expression sources shared by the notations. Every quantifier is bounded.
import { ERAS } from './eras';
import { KANJI_DIGITS, KANJI_TENS, KANJI_ZEROS } from './numerals';

/** A stray OCR space or a line wrap inside a date. */
export const GAP = '[ \\n]?';

/** O, o, I and l are OCR's readings of 0 and 1. */
const DIGIT = '[0-9OoIl]';
const KANJI_DIGIT = `[${KANJI_DIGITS}]`;
const POSITIONAL_DIGIT = `[${KANJI_DIGITS}${KANJI_ZEROS}]`;
const KANJI_TENS_NUMBER = `(?:${KANJI_DIGIT}?[十拾]|[${KANJI_TENS}])\\n?${KANJI_DIGIT}?`;

/** 0 to 99 in any numerals. */
export const SMALL_NUMBER = `(?:${DIGIT}(?:${GAP}${DIGIT})?|${KANJI_TENS_NUMBER}|${POSITIONAL_DIGIT}{1,2})`;

export const ERA_YEAR = `(?:元|1\\d\\d|百(?:${KANJI_TENS_NUMBER}|${KANJI_DIGIT})?|${SMALL_NUMBER})`;

const ARABIC_YEAR = `(?<!\\d)[12](?:${GAP}${DIGIT}){3}`;
const POSITIONAL_YEAR = `[一二壱弐ニー]${POSITIONAL_DIGIT}{3}`;
const THOUSANDS_YEAR = `[一二壱弐]?[千阡](?:${KANJI_DIGIT}百)?(?:${KANJI_TENS_NUMBER}|${KANJI_DIGIT})?`;
export const WESTERN_YEAR = `(?:${ARABIC_YEAR}|(?<![二三四五六七八九十〇])(?:${POSITIONAL_YEAR}|${THOUSANDS_YEAR}))`;

const ERA_SPELLINGS = ERAS.flatMap((era) => [era.japaneseName, ...era.aliases]);
const JAPANESE_ERA_NAMES = ERA_SPELLINGS.map((name) => Array.from(name).join('\\n?')).join('|');
/** These abbreviations end common words that precede a number: 最大, 説明. */
const NOT_WITHIN_WORD = '(?!(?<=[一-龠])(?<!日)[大明](?![正治\\n]))';
const ENGLISH_ERA_NAMES = ERAS.flatMap(({ englishName: name }) => [
  name,
  name.toUpperCase(),
  name.toLowerCase(),
]).join('|');
const ERA_INITIALS = ERAS.map((era) => era.initial + era.initial.toLowerCase()).join('');
const ERA_FIRST_KANJI = ERA_SPELLINGS.map((name) => name.charAt(0)).join('');
/** Two character classes, because V8 scans for one of more than 16 ranges several times slower. */
export const ERA_START = `(?:[${ERA_FIRST_KANJI}]|[${ERA_INITIALS}])`;
export const ERA_NAME = `(?:${NOT_WITHIN_WORD}(?:${JAPANESE_ERA_NAMES})|(?<![A-Za-z])(?:${ENGLISH_ERA_NAMES}|[${ERA_INITIALS}]))`;

/** 日 and the glyphs that OCR returns for it. */
export const DAY_MARK = '[日目曰晶白旦]';
export const LAST_DAY = '(?:末日?|大?晦日?|大?みそか|最終日)';
export const FIRST_DAY = '(?:朔日?|ついたち|元日|元旦|初日)';

export const WEEKDAY =
  '(?: ?\\([月火水木金土日祝・曜]{1,5}\\)|[月火水木金土日]曜日?| ?(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)\\b)';
/** Needs the `i` flag. */
export const DATE_LABEL = '(?:日[付時]?|期限|期間|受付|date) ?:? ?';

const PART_OF_DAY = '(?:午前|午後|正午|早?朝|昼|夕方|深?夜|晩|未明)';
/** 10:20, 10:20:30, 午後4時, 十二時三十四分 or 正午. */
export const TIME_OF_DAY = `(?:${PART_OF_DAY}?(?:\\d{1,2}(?::\\d\\d){0,2} ?[AaPp][Mm]|\\d{1,2}(?::\\d\\d){1,2}|${SMALL_NUMBER}時(?:${SMALL_NUMBER}分|半)?(?:${SMALL_NUMBER}秒)?)|${PART_OF_DAY})`;

/** What makes the number before it a quantity, a room or a lot rather than part of a date. */
export const COUNTER =
  '(?:[円圓万千件名人個台戸本枚通回号階室番条項期歳才坪棟点部冊時分%]|丁目|[ヶケかカヵ箇]月| ?(?:m|cm|km|kg|kW|F)(?![A-Za-z]))';
