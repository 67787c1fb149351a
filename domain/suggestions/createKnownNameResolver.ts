import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';

import { createComparisonKey, isNearMiss } from './textSimilarity';

function indexByKey(knownNames: readonly string[]): Map<string, string> {
  const namesByKey = new Map<string, string>();
  for (const name of knownNames) {
    const key = createComparisonKey(name);
    const isValidValue = name.length <= MAX_TEXT_LENGTH && !/\p{Cc}/u.test(name);
    if (isValidValue && key !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return namesByKey;
}

/**
 * Returns a function that gives the registered spelling of a name as read, or null when none of
 * `knownNames` is a near miss of it or several are.
 */
export function createKnownNameResolver(
  knownNames: readonly string[],
): (readName: string) => string | null {
  const namesByKey = indexByKey(knownNames);
  const knownKeys = [...namesByKey.keys()];

  return (readName) => {
    const key = createComparisonKey(readName);
    const matchingKeys = namesByKey.has(key)
      ? [key]
      : knownKeys.filter((knownKey) => isNearMiss(knownKey, key));
    return matchingKeys.length === 1 ? (namesByKey.get(matchingKeys[0] ?? '') ?? null) : null;
  };
}
