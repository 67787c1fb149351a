import { normalizeSearchText } from './normalizeSearchText';

/** The first of `texts` that holds the most `terms`, or `null` when none holds any. */
export function findBestMatch(texts: readonly string[], terms: readonly string[]): string | null {
  let bestText: string | null = null;
  let bestTermCount = 0;
  for (const text of texts) {
    if (bestTermCount === terms.length) break;
    const normalizedText = normalizeSearchText(text);
    const termCount = terms.filter((term) => normalizedText.includes(term)).length;
    if (termCount > bestTermCount) {
      bestText = text;
      bestTermCount = termCount;
    }
  }
  return bestText;
}
