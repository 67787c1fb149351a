import { groupItemsBy } from '@/domain/collections';
import { mergeDateSpans } from '@/domain/dates/dateParts';
import { memoizeByText } from '@/domain/memoizeByText';

import { analyzePage } from './analyzePage';
import { buildInventoryLines } from './buildInventoryLines';
import { createKnownNameFinder } from './knownNames';
import { createComparisonKey, isNearMiss } from './textSimilarity';

/** Each list of candidates is ranked best first: index 0 fills the field, the rest are choices. */
export interface CombinedSuggestions {
  titles: string[];
  docTypes: string[];
  propertyNames: string[];
  yearFrom: string | null;
  yearTo: string | null;
  inventoryLines: string[];
}

const MAX_CACHED_PAGE_COUNT = 500;
/** Each new photo combines all the earlier ones again. */
const analyzeCachedPage = memoizeByText(analyzePage, MAX_CACHED_PAGE_COUNT);

/** Returns the distinct non-empty `values` by count, then by first appearance. */
function rankBySupport(values: readonly string[]): string[] {
  const presentValues = values.filter((value) => value !== '');
  return Array.from(groupItemsBy(presentValues, createComparisonKey).values())
    .sort((left, right) => right.length - left.length)
    .flatMap((group) => group.slice(0, 1));
}

/** Replaces each of `values` with the commonest spelling among its near misses. */
function unifySpellings(values: readonly string[]): string[] {
  const spellings = rankBySupport(values).map((text) => ({ text, key: createComparisonKey(text) }));
  return values.map((value) => {
    const key = createComparisonKey(value);
    return spellings.find((spelling) => isNearMiss(spelling.key, key))?.text ?? value;
  });
}

function appendAlternatives(values: readonly string[], alternatives: readonly string[]): string[] {
  const keys = new Set(values.map(createComparisonKey));
  return [...values, ...alternatives.filter((value) => !keys.has(createComparisonKey(value)))];
}

/** Proposes a record's fields from the recognised text of all its photos, in the order taken. */
export function combineSuggestions(
  pageTexts: readonly string[],
  knownPropertyNames: readonly string[],
): CombinedSuggestions {
  const pages = pageTexts.map((text) => analyzeCachedPage(text));
  const span = mergeDateSpans(pages.flatMap((page) => page.span ?? []));
  const titles = unifySpellings(pages.map((page) => page.title));

  const findKnownName = createKnownNameFinder(knownPropertyNames);
  const readNames = pages.map((page) => page.propertyName);
  const unifiedNames = unifySpellings(readNames);
  const propertyNames = pages.map(
    (page, index) => findKnownName(page) ?? unifiedNames[index] ?? '',
  );

  return {
    titles: rankBySupport(titles),
    docTypes: rankBySupport(pages.map((page) => page.docType)),
    // A corrected name may really be a new property, so the spelling as read stays a choice.
    propertyNames: appendAlternatives(rankBySupport(propertyNames), rankBySupport(readNames)),
    yearFrom: span?.startDate ?? null,
    yearTo: span?.endDate ?? null,
    inventoryLines: buildInventoryLines(
      pages.map((page, index) => ({
        ...page,
        title: titles[index] ?? '',
        propertyName: propertyNames[index] ?? '',
      })),
    ),
  };
}
