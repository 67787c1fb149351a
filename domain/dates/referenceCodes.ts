// Tells a numeric date from the phone numbers, versions and addresses that share its shape.
import type { MatchContext } from './notation';

const JAPANESE_CODE_LABEL =
  '番号|コード|型式|型番|品番|品名|規格|地番|口座|電話|バージョン|[〒¥$#第]';
const ENGLISH_CODE_LABEL = '\\b(?:No|ID|TEL|FAX|Ver|Version|Rev|v)\\b\\.?';
const CODE_LABEL = new RegExp(`(?:${JAPANESE_CODE_LABEL}|${ENGLISH_CODE_LABEL}) ?:? ?$`, 'i');
const ADDRESS_PREFIX = /(?:[市区町村郡字]|丁目|(?:住所|所在地?|地番)[^\n日期]{0,24})$/;

const CODE_SEGMENT_BEFORE = /[\dA-Za-z][-ー]$|\d[./]$/;
const RANGE_START_BEFORE = /\d([/.-])\d\d?\1\d{1,4}(?:[-ー]|(?<=-\d\d)\/)$|\d{4}[/.]\d\d?[-ー]$/;
const CODE_SEGMENT_AFTER = /^.[\dA-Z]/;
const RANGE_END_OR_TIME_AFTER = /^.(?:[12]\d{3}[/.-]|\d\d?-\d\d?-[12]\d{3}|\d\d?:\d\d)/;
const CODE_SUFFIX = /^(?:号|番地|型)/;

export function hasCodeLabel({ before }: MatchContext): boolean {
  return CODE_LABEL.test(before);
}

export function followsAddress({ before }: MatchContext): boolean {
  return ADDRESS_PREFIX.test(before);
}

/** Whether numbers joined by `separator` are, or are a slice of, a code rather than a date. */
export function isPartOfCode(separator: string, context: MatchContext): boolean {
  const { before, after } = context;
  if (CODE_SEGMENT_BEFORE.test(before) && !RANGE_START_BEFORE.test(before)) return true;
  const isContinued = after.startsWith(separator) && CODE_SEGMENT_AFTER.test(after);
  if (isContinued && !RANGE_END_OR_TIME_AFTER.test(after)) return true;
  // Codes are not written with slashes, so FAX 2017/09/12 is the header of a fax.
  return separator !== '/' && (hasCodeLabel(context) || CODE_SUFFIX.test(after));
}
