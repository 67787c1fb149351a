import type { NameMatch } from './nameBoundaries';
import { BUILDING_WORD } from './nameWording';
import { COMPANY_FORMS, COMPANY_SUFFIXES, COMPANY_WORDS, TRADES } from './vocabulary/parties';
import { buildAlternation } from './vocabulary/wordList';

export const COMPANY_FORM = buildAlternation(COMPANY_FORMS);
const COMPANY_SUFFIX = buildAlternation(COMPANY_SUFFIXES);
const TRADE = buildAlternation(TRADES);
const ENGLISH_COMPANY_FORM = ',? ?(?:Co|Inc|Ltd|LLC|Corp|K\\.K)\\b';

const COMPANY_BEFORE = new RegExp(`(?:${COMPANY_FORM}|銀行|信用金庫) ?$`);
const COMPANY_WITHIN = new RegExp(
  `${COMPANY_FORM}|${buildAlternation(COMPANY_WORDS)}|${BUILDING_WORD}.*${COMPANY_SUFFIX}|店$`,
);
const COMPANY_AFTER = new RegExp(
  `^(?:[^ の、]{0,8}${COMPANY_FORM}| ${COMPANY_FORM}(?: |$)|${TRADE}?${COMPANY_SUFFIX}|${TRADE}(?: |$)|${ENGLISH_COMPANY_FORM})`,
);

export function isCompanyName({ name, before, after }: NameMatch): boolean {
  return COMPANY_BEFORE.test(before) || COMPANY_WITHIN.test(name) || COMPANY_AFTER.test(after);
}
