/** Caches the results of the pure function `compute`. The cache is emptied at `maxSize`. */
export function memoizeByText<Result>(
  compute: (text: string) => Result,
  maxSize: number,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (resultsByText.size >= maxSize) resultsByText.clear();
    const result = compute(text);
    resultsByText.set(text, result);
    return result;
  };
}
