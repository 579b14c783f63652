import { xoroshiro128plus, unsafeUniformIntDistribution } from 'pure-rand';

const RANGE = 2 ** 30;

export function createSeededRandom(seed = 1): () => number {
  const generator = xoroshiro128plus(seed);
  // The first outputs of a small seed are nearly constant.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, RANGE - 1, generator) / RANGE;
}
