import { normalizeSearchText } from './normalizeSearchText';

/** The fewest `texts` that show why a record matched: each holds the most terms not shown yet. */
export function selectMatchingTexts(texts: readonly string[], terms: readonly string[]): string[] {
  let bestText: string | null = null;
  let remainingTerms = terms;
  for (const text of texts) {
    if (remainingTerms.length === 0) break;
    const normalizedText = normalizeSearchText(text);
    const unmatchedTerms = terms.filter((term) => !normalizedText.includes(term));
    if (unmatchedTerms.length < remainingTerms.length) {
      bestText = text;
      remainingTerms = unmatchedTerms;
    }
  }
  return bestText === null ? [] : [bestText, ...selectMatchingTexts(texts, remainingTerms)];
}
