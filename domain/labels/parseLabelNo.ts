import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

import { formatLabelNo } from './labelNo';

const TYPED_LABEL_NO_PATTERN = /^(?:d\s*(?:-\s*)?)?(\d{1,6})$/;

/** Reads a typed number: `123`, `d123` and `Ｄ－０００１２３` all give `D-000123`. */
export function parseLabelNo(text: string): string | null {
  const match = TYPED_LABEL_NO_PATTERN.exec(normalizeSearchText(text).trim());
  return match ? formatLabelNo(Number(match[1])) : null;
}
