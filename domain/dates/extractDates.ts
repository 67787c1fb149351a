import type { ExtractedDate } from './dateParts';
import { findDateMentions } from './findDateMentions';
import { normalizePageText, removeJapaneseSpaces } from './normalizePageText';

/** Returns one item per date that `text` mentions, in reading order. A range gives two. */
export function extractDates(text: string): ExtractedDate[] {
  const compactText = removeJapaneseSpaces(normalizePageText(text));
  return findDateMentions(compactText).map(({ date }) => date);
}
