import { combineSuggestions } from '@/domain/suggestions/combineSuggestions';
import { isSameInventoryLine } from '@/domain/suggestions/isSameInventoryLine';
import { requiredTextSchema } from '@/domain/validation/fieldSchemas';

import type { DetailTextField, DetailValues } from './detailFields';

export interface PhotoSuggestions {
  /** The best value of each field; empty when the photos give none. */
  values: DetailValues;
  /** Every value that the photos give for a field, best first. */
  candidates: Record<DetailTextField, string[]>;
  lineTexts: string[];
}

/** An invalid suggestion would make Save fail on a value that the user did not enter. */
function keepValidTexts(texts: readonly string[]): string[] {
  return texts.flatMap((text) => requiredTextSchema.safeParse(text).data ?? []);
}

export function collectSuggestions(
  pageTexts: readonly string[],
  knownPropertyNames: readonly string[] = [],
): PhotoSuggestions {
  const combined = combineSuggestions(pageTexts, knownPropertyNames);
  const candidates = {
    title: keepValidTexts(combined.titles),
    docType: keepValidTexts(combined.docTypes),
    propertyName: keepValidTexts(combined.propertyNames),
  };
  return {
    values: {
      title: candidates.title[0] ?? '',
      docType: candidates.docType[0] ?? '',
      propertyName: candidates.propertyName[0] ?? '',
      yearFrom: combined.yearFrom,
      yearTo: combined.yearTo,
    },
    candidates,
    lineTexts: keepValidTexts(combined.inventoryLines),
  };
}

/** The `suggestedTexts` that name a document which none of `knownTexts` names. */
export function selectNewLineTexts(
  suggestedTexts: readonly string[],
  knownTexts: readonly string[],
): string[] {
  return suggestedTexts.filter(
    (text) => !knownTexts.some((knownText) => isSameInventoryLine(knownText, text)),
  );
}
