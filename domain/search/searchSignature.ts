export const SIGNATURE_WORD_COUNT = 16;

/** One bit less than JavaScript's bitwise width, so that a word is never negative. */
const BITS_PER_WORD = 31;
const HASH_MULTIPLIER = 0x9e3779b1;

function setHashBit(words: number[], value: number): void {
  const hash = Math.imul(value, HASH_MULTIPLIER) >>> 8;
  const bitIndex = hash % (SIGNATURE_WORD_COUNT * BITS_PER_WORD);
  words[Math.floor(bitIndex / BITS_PER_WORD)]! |= 1 << (bitIndex % BITS_PER_WORD);
}

/**
 * A Bloom filter of the characters and adjacent pairs of `texts`. A text contains a term only if
 * its signature has every bit of the term's, so a search skips most rows without reading them.
 * Stored signatures depend on this function: a change needs a migration that rebuilds them.
 */
export function calculateSignature(texts: readonly string[]): number[] {
  const words = Array<number>(SIGNATURE_WORD_COUNT).fill(0);
  for (const text of texts) {
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      // A one-character term has no pair, so a character sets two bits.
      setHashBit(words, code);
      setHashBit(words, ~code);
      if (index > 0) setHashBit(words, (text.charCodeAt(index - 1) << 16) | code);
    }
  }
  return words;
}
