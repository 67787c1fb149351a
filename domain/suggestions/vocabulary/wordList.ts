/** Vocabulary tables are whitespace-separated, which keeps a group of related words on one line. */
export function splitWords(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

/** Returns a regular expression source that matches any of `words`, the longest first. */
export function buildAlternation(words: readonly string[]): string {
  const sortedWords = [...words].sort((left, right) => right.length - left.length);
  return `(?:${sortedWords.map((word) => word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')).join('|')})`;
}
