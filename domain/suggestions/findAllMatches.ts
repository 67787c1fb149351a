/**
 * `matchAll` without its copy of `pattern`, which costs more than scanning a line when the
 * pattern is long. `pattern` must have the `g` flag and must not match an empty string.
 */
export function findAllMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
