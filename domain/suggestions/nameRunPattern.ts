// Hiragana is mostly grammar, which ends a name. These are the places where it is part of one.
import { BUILDING_SUFFIX } from './nameWording';
import { KANJI, KATAKANA } from './patternParts';
import { HIRAGANA_NAME_WORDS } from './vocabulary/buildingWords';
import { FUNCTION_WORDS } from './vocabulary/commonWords';
import { buildAlternation } from './vocabulary/wordList';

const FUNCTION_WORD = buildAlternation(FUNCTION_WORDS);
const NOT_GRAMMAR = `(?![のはをにでとがへも]|${FUNCTION_WORD})`;
/** の and が join the parts of a place name: 桜の杜, 自由が丘. */
const PLACE_PARTICLE = `(?<=${KANJI}|[ぁ-ん])(?:が(?=[丘岡崎谷浜原])|の(?=[杜森丘里郷内宮台水葉池浜山花木原島川沢風街館頭門口塚橋坂浦]|家(?![賃主屋具族財])))`;
/** Hiragana that starts a field, unless it ends like a particle or a verb: ひなた荘. */
const LEADING_HIRAGANA = `(?<![^ :「(【、。])(?!${FUNCTION_WORD})[ぁ-ん]{2,5}(?<![のはをにでとがる])(?=${KATAKANA}|${KANJI})`;
/** Hiragana after a loanword, unless it starts like grammar: リブリ・つきみ野, コーポやまびこ. */
const TRAILING_HIRAGANA = `(?<=${KATAKANA}|・)(?!${FUNCTION_WORD})(?:(?![のはをにでとがへもやおご])[ぁ-ん]{2,5}?(?=[のはをにで]|[^ぁ-ん]|$)|[ぁ-ん]{3,5}(?![^ \\d(」)]))`;
/** Hiragana between a kanji and a building suffix: 市営あかしや団地. */
const INNER_HIRAGANA = `(?<=${KANJI})${NOT_GRAMMAR}[ぁ-ん]{3,5}(?<![のはをにでとがるたてい])(?=${BUILDING_SUFFIX})`;
/** Hiragana that ends the place name after a loanword, and the field: グラシア勝どき. */
const PLACE_HIRAGANA = `(?<=${KATAKANA}${KANJI}{1,3})${NOT_GRAMMAR}[ぁ-ん]{2,3}(?![^ \\d])`;
const STREET_ENDING = '(?<=通)り';
/** D-room, Maison de Lune. */
const LATIN_JOINER = '(?<=[A-Za-z])(?:-(?=[A-Za-z]{2})| (?=[A-Z][A-Za-z]|(?:de|du|la|le) ))';
const HIRAGANA_PART = [
  buildAlternation(HIRAGANA_NAME_WORDS),
  PLACE_PARTICLE,
  LEADING_HIRAGANA,
  TRAILING_HIRAGANA,
  INNER_HIRAGANA,
  PLACE_HIRAGANA,
  STREET_ENDING,
].join('|');
const NAME_PART = `${KATAKANA}|${KANJI}|[A-Za-z0-9&'・]|(?=[ぁ-ん])(?:${HIRAGANA_PART})|${LATIN_JOINER}`;

/** A run of the characters that names are written in. */
export const NAME_RUN = new RegExp(`(?:${NAME_PART}){2,}`, 'gu');
