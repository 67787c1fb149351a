import { memoizeByText } from '@/domain/memoizeByText';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

import { DISTINGUISHING_CHARACTERS, LOOKALIKE_GROUPS } from './vocabulary/glyphs';

const MIN_NEAR_MISS_LENGTH = 5;
/** Holds the property names of a large register, which every call to combine pages compares. */
const MAX_CACHED_KEY_COUNT = 20_000;
const ORDINAL_CHARACTER = /[0-9a-z一二三四五六七八九十壱弐参]/;
const LOOKALIKE_PAIRS = new Set(
  LOOKALIKE_GROUPS.flatMap((group) =>
    [...group].flatMap((left) => [...group].map((right) => left + right)),
  ),
);
const DISTINGUISHING_SET = new Set(DISTINGUISHING_CHARACTERS);

/** Returns what two spellings share when they differ only in width, case, kana and spacing. */
export const createComparisonKey = memoizeByText(
  (text) => normalizeSearchText(text).replace(/[\s・]/g, ''),
  MAX_CACHED_KEY_COUNT,
);

function areLookalikes(left: string, right: string): boolean {
  return LOOKALIKE_PAIRS.has(left + right);
}

/** `right` is empty when `left` was inserted or dropped. */
function isLikelyMisreading(left: string, right: string): boolean {
  if (ORDINAL_CHARACTER.test(left + right)) return false;
  return !DISTINGUISHING_SET.has(left) || (right !== '' && !DISTINGUISHING_SET.has(right));
}

function differsBySubstitution(leftKey: string, rightKey: string): boolean {
  let remainingEditCount = leftKey.length >= MIN_NEAR_MISS_LENGTH ? 1 : 0;
  for (let index = 0; index < leftKey.length; index += 1) {
    const left = leftKey.charAt(index);
    const right = rightKey.charAt(index);
    if (left === right || areLookalikes(left, right)) continue;
    if (remainingEditCount === 0 || !isLikelyMisreading(left, right)) return false;
    remainingEditCount -= 1;
  }
  return true;
}

function differsByInsertion(longerKey: string, shorterKey: string): boolean {
  if (shorterKey.length < MIN_NEAR_MISS_LENGTH) return false;
  let index = 0;
  while (index < shorterKey.length && longerKey[index] === shorterKey[index]) index += 1;
  return (
    longerKey.slice(index + 1) === shorterKey.slice(index) &&
    isLikelyMisreading(longerKey.charAt(index), '')
  );
}

/**
 * Whether two comparison keys are equal apart from lookalike glyphs and one OCR error.
 * A difference in a number, a letter or a common name character is real: A棟 is not B棟.
 */
export function isNearMiss(leftKey: string, rightKey: string): boolean {
  switch (leftKey.length - rightKey.length) {
    case 0:
      return differsBySubstitution(leftKey, rightKey);
    case 1:
      return differsByInsertion(leftKey, rightKey);
    case -1:
      return differsByInsertion(rightKey, leftKey);
    default:
      return false;
  }
}
