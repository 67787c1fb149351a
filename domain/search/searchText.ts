import type { ContainerValues } from '@/domain/containers/container';

import { normalizeSearchText } from './normalizeSearchText';

export type SearchableFields = Pick<
  ContainerValues,
  'labelNo' | 'title' | 'propertyName' | 'site' | 'shelf' | 'position'
>;

/** A term holds no white space, so it cannot match across the newline between two fields. */
export function buildSearchText(fields: SearchableFields, inventoryText: string): string {
  const { labelNo, title, propertyName, site, shelf, position } = fields;
  return normalizeSearchText(
    [labelNo, title, propertyName, site, shelf, position, inventoryText].join('\n'),
  );
}

/** Distinct normalised terms. The longest comes first, because it rejects the most rows. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return [...new Set(terms)].sort((left, right) => right.length - left.length);
}
