const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const HIRAGANA_RANGE = 'ぁ-ゖゝゞ';

/** Each key replaces every character of its value. */
const CHARACTER_VARIANTS: Record<string, string> = {
  // A Japanese keyboard types the long vowel mark ー where a hyphen is meant.
  '-': '‐‑‒–—―−─ー',
  '~': '〜',
  // iOS and Japanese keyboards type curly quotes, which NFKC leaves unchanged.
  "'": '‘’',
  '"': '“”',
  // `toLowerCase` gives ς only at the end of a word, so a term could differ from the stored text.
  σ: 'ς',
  ケ: 'ヶゖ',
  カ: 'ヵゕ',
  高: '髙',
  崎: '﨑嵜',
  辺: '邊邉',
  吉: '𠮷',
  沢: '澤',
  浜: '濱濵',
  斎: '齋',
  斉: '齊',
  島: '嶋嶌',
  広: '廣',
  国: '國',
  桜: '櫻',
  徳: '德',
};

const STANDARD_CHARACTER_BY_VARIANT = new Map(
  Object.entries(CHARACTER_VARIANTS).flatMap(([standardCharacter, variants]) =>
    Array.from(variants, (variant) => [variant, standardCharacter] as const),
  ),
);

const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[${HIRAGANA_RANGE}${Object.values(CHARACTER_VARIANTS).join('')}]`,
  'gu',
);

// Variation selectors and zero-width characters are invisible, so a searcher cannot type them.
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

// NFKC puts a space before the full-width marks ゛ and ゜, but composes these with their kana.
const COMBINING_VOICED_MARK = '\u3099';
const COMBINING_SEMI_VOICED_MARK = '\u309A';

function foldCharacter(character: string): string {
  return (
    STANDARD_CHARACTER_BY_VARIANT.get(character) ??
    String.fromCharCode(character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET)
  );
}

/**
 * Folds width, case, kana, dashes, quotes and name variants. Voicing marks stay distinct.
 * Stored search text and `importKey` depend on this function: a change needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/゛/g, COMBINING_VOICED_MARK)
    .replace(/゜/g, COMBINING_SEMI_VOICED_MARK)
    .normalize('NFKC')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, foldCharacter);
}
