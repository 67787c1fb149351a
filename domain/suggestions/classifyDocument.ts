import {
  BODY_TYPE_CUES,
  DOCUMENT_TYPES,
  HEADING_ENDINGS,
  TYPE_BY_ENGLISH_WORD,
  TYPE_BY_HEADING_ENDING,
} from './vocabulary/documentTypes';
import { OLD_GLYPH_PAIRS } from './vocabulary/glyphs';
import { buildAlternation } from './vocabulary/wordList';

const MODERN_GLYPHS = new Map(OLD_GLYPH_PAIRS.map((pair) => [pair.charAt(0), pair.charAt(1)]));
const OLD_GLYPH = new RegExp(`[${[...MODERN_GLYPHS.keys()].join('')}]`, 'g');

const KNOWN_TYPE = buildAlternation(DOCUMENT_TYPES);
const KNOWN_TYPE_AT_END = new RegExp(`${KNOWN_TYPE}$`);
/** A form that serves as two documents has both types: 申込書兼同意書. */
const FIRST_OF_TWO_TYPES = new RegExp(`${KNOWN_TYPE}兼`);
const KNOWN_TYPE_ANYWHERE = new RegExp(KNOWN_TYPE, 'g');
const MAPPED_ENDING = new RegExp(`${buildAlternation(Object.keys(TYPE_BY_HEADING_ENDING))}$`);
const HEADING_ENDING = new RegExp(`.${buildAlternation(HEADING_ENDINGS)}$`);
const UNLISTED_TYPE = /[一-龠]{1,2}[書証票状簿表帳録図券]$/;
const ENGLISH_TYPE = new RegExp(
  `\\b${buildAlternation(Object.keys(TYPE_BY_ENGLISH_WORD))}\\b`,
  'gi',
);
const ENGLISH_HEADING = /^[A-Z][A-Za-z'-]*(?: (?:[A-Z][A-Za-z'-]*|of|for|to|and|&)){0,6}$/;
/** What may follow the type in a heading: 証明書(建物), 報告書(案), 契約書控, 規約 第3版. */
const QUALIFIER =
  /(?:\([^()]*\)|[【〔[<][^【〔[<]*[】〕\]>]|控え?|写し?|綴り?|案|(?<!募)集|正本|副本|原本|その\d|第?\d+版|改[訂定正]版)$/;

/** Returns `heading` in modern glyphs and without trailing qualifiers. */
export function getHeadingStem(heading: string): string {
  const modernHeading = heading.replace(OLD_GLYPH, (glyph) => MODERN_GLYPHS.get(glyph) ?? glyph);
  return modernHeading.replace(QUALIFIER, '').trim().replace(QUALIFIER, '').trim();
}

/** An English heading is a few words in capitals or title case, without a number. */
function findEnglishType(stem: string): string {
  const word = ENGLISH_HEADING.test(stem) ? stem.match(ENGLISH_TYPE)?.pop() : undefined;
  return TYPE_BY_ENGLISH_WORD[word?.toLowerCase() ?? ''] ?? '';
}

export function hasKnownType(stem: string): boolean {
  return KNOWN_TYPE_AT_END.test(stem) || findEnglishType(stem) !== '';
}

export function hasHeadingEnding(stem: string): boolean {
  return HEADING_ENDING.test(stem) || MAPPED_ENDING.test(stem);
}

/** Returns the document type that `heading` names, or '' when it names none. */
export function classifyHeading(heading: string): string {
  const stem = getHeadingStem(heading);
  const firstType = FIRST_OF_TWO_TYPES.exec(stem)?.[0] ?? '';
  const lastType = KNOWN_TYPE_AT_END.exec(stem)?.[0];
  if (lastType) return firstType + lastType;
  return (
    KNOWN_TYPE_AT_END.exec(heading.replace(/\)$/, ''))?.[0] ??
    TYPE_BY_HEADING_ENDING[MAPPED_ENDING.exec(stem)?.[0] ?? ''] ??
    UNLISTED_TYPE.exec(stem)?.[0] ??
    heading.match(KNOWN_TYPE_ANYWHERE)?.pop() ??
    findEnglishType(stem)
  );
}

/** Infers the type of a page without a heading from its wording, or returns ''. */
export function classifyBody(compactText: string): string {
  const cue = BODY_TYPE_CUES.find(({ patterns }) =>
    patterns.every((pattern) => pattern.test(compactText)),
  );
  return cue?.docType ?? '';
}
