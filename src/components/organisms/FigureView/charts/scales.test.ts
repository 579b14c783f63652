import { createScale, formatValue, getBandCenter } from './scales';

it('maps a linear axis from its first tick, which need not be zero', () => {
  const getY = createScale({ label: '', ticks: [450, 550, 650] }, 200, 0);
  expect([450, 500, 650].map(getY)).toEqual([200, 150, 0]);
});

it('gives equal ratios equal distances on a log axis', () => {
  const getX = createScale({ label: '', ticks: [1, 10_000], scale: 'log' }, 0, 200);
  expect([1, 10, 100, 10_000].map(getX)).toEqual([0, 50, 100, 200]);
});

it('centers categories in equal bands', () => {
  expect([0, 3].map(index => getBandCenter(index, 4, 200))).toEqual([25, 175]);
});

it('formats values with separators, a minus sign and all their decimals', () => {
  expect([10_000, -2.5, 0.0001].map(formatValue)).toEqual(['10,000', '−2.5', '0.0001']);
});
