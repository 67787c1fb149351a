import { memoizeByText } from '@/domain/memoizeByText';

import type { PageFacts } from './analyzePage';
import { MAX_NAME_LENGTH } from './nameWording';
import { createComparisonKey, isNearMiss } from './textSimilarity';

/** Leaves room for spacing, and keeps an inventory line that holds the name within its limit. */
const MAX_KNOWN_NAME_LENGTH = MAX_NAME_LENGTH * 2;
/** A shorter registered name, such as 本社, also occurs on pages as an ordinary word. */
const MIN_UNLABELLED_NAME_LENGTH = 4;

/** Returns the usable `knownNames` by comparison key. */
function indexKnownNames(knownNames: readonly string[]): Map<string, string> {
  const namesByKey = new Map<string, string>();
  for (const name of knownNames) {
    const key = createComparisonKey(name);
    const isUsable = key !== '' && name.length <= MAX_KNOWN_NAME_LENGTH && !/\p{Cc}/u.test(name);
    if (isUsable && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return namesByKey;
}

/**
 * Returns a function that gives the registered spelling of a page's property, or undefined when
 * none or several of `knownNames` are near it.
 */
export function createKnownNameFinder(
  knownNames: readonly string[],
): (page: PageFacts) => string | undefined {
  const namesByKey = indexKnownNames(knownNames);
  const knownKeys = [...namesByKey.keys()];
  // The photos of one container repeat a few names, and each search reads the whole register.
  const listNearKeys = memoizeByText(
    (key) => knownKeys.filter((knownKey) => isNearMiss(knownKey, key)),
    Infinity,
  );

  return ({ propertyName, nameCandidates }) => {
    if (propertyName === '') {
      return nameCandidates
        .filter((candidate) => candidate.length >= MIN_UNLABELLED_NAME_LENGTH)
        .map((candidate) => namesByKey.get(createComparisonKey(candidate)))
        .find((knownName) => knownName !== undefined);
    }
    const key = createComparisonKey(propertyName);
    const [nearKey = key, ...otherKeys] = namesByKey.has(key) ? [] : listNearKeys(key);
    return otherKeys.length === 0 ? namesByKey.get(nearKey) : undefined;
  };
}
