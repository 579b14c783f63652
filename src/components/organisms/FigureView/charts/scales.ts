import type { ChartAxis } from '../../../../domain/questions/figure';

/** Maps a data value to a coordinate in dp. */
export type Scale = (value: number) => number;

/** Returns the scale that puts the first tick of `axis` at `start` and the last at `end`. */
export function createScale({ ticks, scale }: ChartAxis, start: number, end: number): Scale {
  const transform: Scale = scale === 'log' ? Math.log10 : value => value;
  const minimum = transform(Math.min(...ticks));
  const maximum = transform(Math.max(...ticks));
  return value => start + ((transform(value) - minimum) / (maximum - minimum)) * (end - start);
}

/** Returns the middle of the band at `index` when `width` is divided into `bandCount` bands. */
export function getBandCenter(index: number, bandCount: number, width: number): number {
  return ((index + 0.5) * width) / bandCount;
}

/** Groups thousands and uses a true minus sign, as the question text does in both languages. */
export function formatValue(value: number): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: 6 }).replace('-', '−');
}
