import type { PageFacts } from './analyzePage';
import { MAX_NAME_LENGTH } from './nameWording';
import { createComparisonKey, isNearMiss } from './textSimilarity';

/** The register's property names by comparison key. */
export type KnownNameIndex = ReadonlyMap<string, string>;

/** Leaves room for spacing, and keeps an inventory line that holds the name within its limit. */
const MAX_KNOWN_NAME_LENGTH = MAX_NAME_LENGTH * 2;
/** A shorter registered name, such as 本社, also occurs on pages as an ordinary word. */
const MIN_UNLABELLED_NAME_LENGTH = 4;

export function indexKnownNames(knownNames: readonly string[]): KnownNameIndex {
  const namesByKey = new Map<string, string>();
  for (const name of knownNames) {
    const key = createComparisonKey(name);
    const isUsable = key !== '' && name.length <= MAX_KNOWN_NAME_LENGTH && !/\p{Cc}/u.test(name);
    if (isUsable && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return namesByKey;
}

function findOnlyNearMiss(key: string, index: KnownNameIndex): string | undefined {
  const [nearKey, ...otherKeys] = [...index.keys()].filter((knownKey) => isNearMiss(knownKey, key));
  return nearKey !== undefined && otherKeys.length === 0 ? index.get(nearKey) : undefined;
}

/** Returns the registered spelling of the page's property, unless none or several are near it. */
export function findKnownName(page: PageFacts, index: KnownNameIndex): string | undefined {
  if (page.propertyName !== '') {
    const key = createComparisonKey(page.propertyName);
    return index.get(key) ?? findOnlyNearMiss(key, index);
  }
  return page.nameCandidates
    .filter((candidate) => candidate.length >= MIN_UNLABELLED_NAME_LENGTH)
    .map((candidate) => index.get(createComparisonKey(candidate)))
    .find((knownName) => knownName !== undefined);
}
