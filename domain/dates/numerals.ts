import { kanji2number } from '@geolonia/japanese-numeral';

import { memoizeByText } from '@/domain/memoizeByText';

/** Character class contents. ニ and ー are OCR's readings of 二 and 一. */
export const KANJI_DIGITS = '一二三四五六七八九壱壹弌弐弍貳貮参參肆伍陸漆捌玖ニー';
export const KANJI_ZEROS = '〇○◯零Oo0';
export const KANJI_TENS = '十拾廿卅丗卌';

/** Numerals that `kanji2number` does not know. */
const STANDARD_KANJI: Readonly<Record<string, string>> = {
  元: '一',
  正: '一',
  弌: '一',
  ー: '一',
  ニ: '二',
  卅: '三十',
  丗: '三十',
  卌: '四十',
  '○': '〇',
  '◯': '〇',
  O: '〇',
  o: '〇',
  '0': '〇',
};

const MAX_CACHE_SIZE = 1000;

function parseKanjiNumeral(numeral: string): number {
  const kanji = Array.from(numeral, (character) => STANDARD_KANJI[character] ?? character);
  try {
    return kanji2number(kanji.join(''));
  } catch {
    // kanji2number throws for malformed input, which callers refuse like any invalid number.
    return NaN;
  }
}

/** `kanji2number` compiles dozens of patterns a call, and dates reuse few numerals. */
const parseCachedKanjiNumeral = memoizeByText(parseKanjiNumeral, MAX_CACHE_SIZE);

/** Parses Arabic or kanji numerals, ignoring whitespace. Returns NaN for a malformed `numeral`. */
export function parseNumeral(numeral: string): number {
  if (/^\d+$/.test(numeral)) return Number(numeral);
  const compactNumeral = numeral.replace(/\s/g, '');
  if (/^[\dOoIl]+$/.test(compactNumeral)) {
    return Number(compactNumeral.replace(/[Oo]/g, '0').replace(/[Il]/g, '1'));
  }

  return parseCachedKanjiNumeral(compactNumeral);
}
