import { mergeDateSpans } from '@/domain/dates/dateParts';

import { analyzePage, type PageFacts } from './analyzePage';
import { buildInventoryLines } from './buildInventoryLines';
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

interface Spelling {
  text: string;
  key: string;
}

function createSpelling(text: string): Spelling {
  return { text, key: createComparisonKey(text) };
}

/** Orders by count, then by first appearance. */
function sortByCount<Item>(groups: readonly Item[][]): Item[][] {
  return [...groups].sort((left, right) => right.length - left.length);
}

function groupSpellings(
  spellings: readonly Spelling[],
  isSame: (leftKey: string, rightKey: string) => boolean,
): Spelling[][] {
  const groups: Spelling[][] = [];
  for (const spelling of spellings) {
    const group = groups.find(([first]) => first && isSame(first.key, spelling.key));
    if (group) group.push(spelling);
    else groups.push([spelling]);
  }
  return sortByCount(groups);
}

function areEqual(leftKey: string, rightKey: string): boolean {
  return leftKey === rightKey;
}

/** Ranks `values` by how many pages give them. Near misses support their commonest spelling. */
function rankBySupport(values: readonly string[], isSame: typeof areEqual): string[] {
  const spellings = values.filter((value) => value !== '').map(createSpelling);
  return groupSpellings(spellings, isSame).flatMap(
    (group) => groupSpellings(group, areEqual)[0]?.[0]?.text ?? [],
  );
}

/** Returns the registered spelling of `name`, unless several registered names are equally near. */
function resolveKnownName(name: string, knownNames: readonly Spelling[]): string {
  const key = createComparisonKey(name);
  const exactMatch = knownNames.find((known) => known.key === key);
  if (exactMatch) return exactMatch.text;
  const [nearMiss, ...otherNearMisses] = knownNames.filter((known) => isNearMiss(known.key, key));
  return nearMiss && otherNearMisses.every((other) => other.key === nearMiss.key)
    ? nearMiss.text
    : name;
}

function applyKnownNames(pages: readonly PageFacts[], knownNames: readonly string[]): PageFacts[] {
  const readNames = new Set(pages.map((page) => page.propertyName).filter((name) => name !== ''));
  const knownSpellings = readNames.size > 0 ? knownNames.map(createSpelling) : [];
  const resolvedNames = new Map(
    Array.from(readNames, (name) => [name, resolveKnownName(name, knownSpellings)]),
  );
  return pages.map((page) => ({
    ...page,
    propertyName: resolvedNames.get(page.propertyName) ?? '',
  }));
}

/** Proposes a record's fields from the recognised text of all its photos, in the order taken. */
export function combineSuggestions(
  pageTexts: readonly string[],
  knownPropertyNames: readonly string[],
): CombinedSuggestions {
  const readPages = pageTexts.map(analyzePage);
  const pages = applyKnownNames(readPages, knownPropertyNames);
  const span = mergeDateSpans(pages.flatMap((page) => page.span ?? []));
  const rankedNames = rankBySupport(
    pages.map((page) => page.propertyName),
    areEqual,
  );
  // A corrected name may really be a new property, so the spelling as read stays a choice.
  const readNames = readPages.map((page) => page.propertyName);
  return {
    titles: rankBySupport(
      pages.map((page) => page.title),
      isNearMiss,
    ),
    docTypes: rankBySupport(
      pages.map((page) => page.docType),
      areEqual,
    ),
    propertyNames: appendMissing(rankedNames, rankBySupport(readNames, areEqual)),
    yearFrom: span?.startDate ?? null,
    yearTo: span?.endDate ?? null,
    inventoryLines: buildInventoryLines(pages),
  };
}

function appendMissing(values: readonly string[], otherValues: readonly string[]): string[] {
  const keys = new Set(values.map(createComparisonKey));
  return [...values, ...otherValues.filter((value) => !keys.has(createComparisonKey(value)))];
}
