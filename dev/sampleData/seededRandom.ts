export interface SeededRandom {
  /** An integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same sequence on every engine. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = ((seed + 1) * MULTIPLIER) % MODULUS;
  const nextInteger = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  };
  return { nextInteger, pickItem: (items) => items[nextInteger(0, items.length - 1)]! };
}
