import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { createSeededRandom } from '../../test/random';
import { shuffleByWeight, shuffleItems } from './random';

const DRAW_COUNT = 6000;

describe('shuffleItems', () => {
  it('gives each of the six orders of three items equally often', () => {
    const random = createSeededRandom();
    const orders = times(DRAW_COUNT, () => shuffleItems(['a', 'b', 'c'], random).join(''));
    const counts = countBy(orders);
    expect(Object.keys(counts).sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
    Object.values(counts).forEach(count => expect(Math.abs(count - 1000)).toBeLessThan(100));
  });
});

describe('shuffleByWeight', () => {
  it('puts an item first in proportion to its weight', () => {
    const random = createSeededRandom();
    const counts = countBy(times(DRAW_COUNT, () => shuffleByWeight([1, 3, 6], Number, random)[0]));
    const shares = [1, 3, 6].map(weight => (counts[weight] / DRAW_COUNT).toFixed(1));
    expect(shares).toEqual(['0.1', '0.3', '0.6']);
  });
});
