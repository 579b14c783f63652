import type { RandomSource } from '../../domain/random';

export const random: RandomSource = () => Math.random();
