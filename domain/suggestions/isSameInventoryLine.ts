import { createComparisonKey, isNearMiss } from './textSimilarity';

/** Whether two inventory lines name one document, allowing for spacing, width and an OCR error. */
export function isSameInventoryLine(left: string, right: string): boolean {
  return isNearMiss(createComparisonKey(left), createComparisonKey(right));
}
