import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger: (min: number, max: number) => number;
  nextFloat: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  /** Returns one of `items` with `probability`, else null. */
  pickOptional: <Item>(items: readonly Item[], probability: number) => Item | null;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const nextInteger: Random['nextInteger'] = (min, max) => uniformInt(generator, min, max);
  const nextBoolean: Random['nextBoolean'] = (probability) => uniformFloat64(generator) < probability;
  return {
    nextInteger,
    nextFloat: (min, max) => min + uniformFloat64(generator) * (max - min),
    nextBoolean,
    pickOptional: (items, probability) =>
      nextBoolean(probability) ? (items[nextInteger(0, items.length - 1)] ?? null) : null,
  };
}
