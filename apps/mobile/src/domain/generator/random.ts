import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export function createRandomGenerator(seed: number): RandomGenerator {
  const random = xoroshiro128plus(seed);
  // Without a jump, consecutive seeds give nearly equal first values.
  random.jump();
  return random;
}

/** Draws one of the non-empty `items` in proportion to its weight. Does not mutate `random`. */
export function drawWeightedItem<T>(
  items: readonly T[],
  getWeight: (item: T) => number,
  random: RandomGenerator,
): { item: T; random: RandomGenerator } {
  let totalWeight = 0;
  const cumulativeWeights = items.map(item => (totalWeight += getWeight(item)));
  const nextRandom = random.clone();
  const threshold = uniformFloat64(nextRandom) * totalWeight;
  const index = cumulativeWeights.findIndex(weight => weight > threshold);
  return { item: items[index], random: nextRandom };
}
