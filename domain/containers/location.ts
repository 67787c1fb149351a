import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

import type { ContainerLocation } from './container';

const LOCATION_SEPARATOR = ' › ';
const DIGIT_RUN_WIDTH = 12;

export function formatLocation({ site, shelf, position }: Partial<ContainerLocation>): string {
  return [site, shelf, position].filter(Boolean).join(LOCATION_SEPARATOR);
}

/** Pads digit runs, because `Intl.Collator`'s `numeric` option depends on the OS under Hermes. */
function createNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, (digits) =>
    digits.padStart(DIGIT_RUN_WIDTH, '0'),
  );
}

/** Returns a copy of `items` in natural order of their names: 棚1, 棚2, 棚10. */
export function sortNaturally<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: createNaturalSortKey(getName(item)) }))
    .sort(
      (left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey),
    )
    .map(({ item }) => item);
}
