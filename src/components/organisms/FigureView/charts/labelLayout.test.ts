import { isSteepMinimum, spreadPositions } from './labelLayout';

describe('spreadPositions', () => {
  it.each([
    ['leaves separate labels where they are', [20, 60, 80], [20, 60, 80]],
    ['centers colliding labels on their positions', [50, 54, 150], [42, 62, 150]],
    ['merges a cluster that grows into the previous label', [80, 100, 105], [75, 95, 115]],
    ['keeps labels inside both limits', [0, 2, 198, 200], [10, 30, 170, 190]],
  ])('%s', (_, positions, expected) => {
    expect(spreadPositions(positions, 20, 200)).toEqual(expected);
  });
});

describe('isSteepMinimum', () => {
  it.each([
    ['a minimum before a steep increase', [100, 100, 20], 1, true],
    ['a shallow minimum', [98, 100, 98], 1, false],
    ['a maximum', [100, 20, 100], 1, false],
    ['the first point', [100, 20, 100], 0, false],
  ])('classifies %s', (_, yCoordinates, index, expected) => {
    expect(isSteepMinimum(yCoordinates, index, 18)).toBe(expected);
  });
});
