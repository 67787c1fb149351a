const DITTO_PATTERN =
  /^[(（]?(?:〃+|同\s*上|(?:上[にと])?同じ|同|仝|々|″|["＂”“゛]|↑|ditto)[)）]?。?$/i;
const PLACEHOLDER_PATTERN = /^(?:[-‐‑–—―−─ー－/／?？]+|なし|無し|無|不明|未定|n\/a|none)$/i;
const TOTAL_PATTERN =
  /^(?:(?:総?合\s*|小\s*|総\s*|累\s*)?計|以\s*上|以下余白|(?:sub|grand )?total)(?:$|[\s:：(（\d０-９])/i;
const QUANTITY_PATTERN = /^[\d０-９,.]*\s*[箱件冊個点]?$/;
const FOOTNOTE_PATTERN = /^(?:※|[(（]?注[)）:：\d]|#)/;

/** 〃, 同上 and their variants. */
export function isDitto(cell: string): boolean {
  return DITTO_PATTERN.test(cell);
}

/** Returns '' for a mark such as `-` or 不明, which stands for no value. */
export function removePlaceholder(cell: string): string {
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

/** A row such as `合計, 12箱`, or a footnote that is alone in its row. */
export function isSummaryRow(cells: readonly string[]): boolean {
  const values = cells.filter(Boolean);
  const [word, ...otherWords] = values.filter((cell) => !QUANTITY_PATTERN.test(cell));
  if (word === undefined || otherWords.length > 0) return false;
  return TOTAL_PATTERN.test(word) || (values.length === 1 && FOOTNOTE_PATTERN.test(word));
}
