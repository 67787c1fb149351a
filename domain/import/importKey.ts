import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

// An `importKey` is `<hash of the row>-<occurrence>:<number in the file>`. The hash tells apart two
// ledgers that both have a box 1. The number finds the record again after the row was edited.
// Stored keys depend on this format: a change makes earlier imports unrecognisable.

const SEPARATOR = '\u001F';
const HASH_BYTE_COUNT = 10;
/** Keeps the key within the length of a text field. */
const MAX_NUMBER_LENGTH = 100;

/** Ignores width, letter case and spacing, which change when a ledger is retyped or saved again. */
export function normalizeKeyText(text: string): string {
  return text && normalizeSearchText(text).replace(/\s/g, '');
}

/** The order and repetition of `unorderedTexts` do not change the hash. */
export function hashRow(
  orderedTexts: readonly string[],
  unorderedTexts: readonly string[],
): string {
  // The separator survives normalisation, so one call serves the whole row.
  const texts = normalizeKeyText([...orderedTexts, ...unorderedTexts].join(SEPARATOR)).split(
    SEPARATOR,
  );
  const distinctTexts = new Set(texts.splice(orderedTexts.length).filter(Boolean));
  const digest = sha256([...texts, ...Array.from(distinctTexts).sort()].join(SEPARATOR));
  return bytesToHex(digest.subarray(0, HASH_BYTE_COUNT));
}

/** `occurrence` counts identical rows, which stand for as many containers. */
export function formatImportKey(rowHash: string, occurrence: number, number: string): string {
  const numberKey = Array.from(normalizeKeyText(number)).slice(0, MAX_NUMBER_LENGTH).join('');
  return `${rowHash}-${occurrence}:${numberKey}`;
}

/** The normalised number of the row that `importKey` was made from, or empty. */
export function getNumberKey(importKey: string): string {
  return importKey.slice(importKey.indexOf(':') + 1);
}
