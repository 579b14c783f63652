import { checkQuestionFields } from '../../../test/contentFiles';

const altText = { ja: 'グラフ', en: 'A chart' };
const axis = { label: 'y', ticks: [0, 5, 10] };
const table = { type: 'table', header: ['', { ja: '数', en: 'Count' }], rows: [['a', '1']] };
const code = { type: 'code', language: 'sql', code: 'SELECT 1;' };
const bar = {
  type: 'bar',
  altText,
  categories: ['a', 'b'],
  yAxis: axis,
  series: [{ values: [0, 10] }],
};
const scatter = { type: 'scatter', altText, xAxis: axis, yAxis: axis, points: [[1, 2]] };
const summary = { name: 'a', min: 1, q1: 2, median: 3, q3: 4, max: 5 };
const box = { type: 'box', altText, yAxis: axis, boxes: [summary] };
const group = { type: 'group', figures: [table, code] };

it.each([table, code, bar, { ...bar, type: 'line' }, scatter, box, group])(
  'accepts a valid $type',
  figure => {
    expect(checkQuestionFields({ figure })).toEqual([]);
  },
);

it.each([
  ['a short row', { ...table, rows: [['a']] }, 'rows[0]: has 1 items; expected 2'],
  [
    'a cell without a translation',
    { ...table, rows: [['a', { ja: '一' }]] },
    'rows[0][1].en: missing field',
  ],
  [
    'a short series',
    { ...bar, series: [{ values: [1] }] },
    'series[0].values: has 1 items; expected 2',
  ],
  [
    'a value above the axis',
    { ...bar, series: [{ values: [1, 11] }] },
    'series[0].values[1]: 11 is outside the axis, 0 to 10',
  ],
  [
    'an unnamed second series',
    { ...bar, series: [{ name: 'a', values: [1, 2] }, { values: [3, 4] }] },
    'series[1].name: missing field; the legend of a chart with several series needs it',
  ],
  [
    'unordered ticks',
    { ...bar, yAxis: { ...axis, ticks: [0, 10, 5] } },
    'yAxis.ticks[2]: 5 follows 10; expected ascending ticks',
  ],
  [
    'zero on a log axis',
    { ...bar, yAxis: { ...axis, scale: 'log' } },
    'yAxis.ticks[0]: 0 is not positive, which a log scale requires',
  ],
  ['a chart without a text alternative', { ...bar, altText: undefined }, 'altText: missing field'],
  [
    'a point left of the axis',
    { ...scatter, points: [[-1, 2]] },
    'points[0][0]: -1 is outside the axis, 0 to 10',
  ],
  [
    'unordered quartiles',
    { ...box, boxes: [{ ...summary, q1: 3.5 }] },
    'boxes[0]: expected min <= q1 <= median <= q3 <= max',
  ],
  [
    'an outlier above the axis',
    { ...box, boxes: [{ ...summary, outliers: [12] }] },
    'boxes[0].outliers[0]: 12 is outside the axis, 0 to 10',
  ],
  [
    'an invalid figure inside a group',
    { ...group, figures: [code, { ...table, rows: [['a']] }] },
    'figures[1].rows[0]: has 1 items; expected 2',
  ],
])('rejects %s', (_, figure, expected) => {
  expect(checkQuestionFields({ figure })).toEqual([`figure.${expected}`]);
});

it('rejects an unknown figure type', () => {
  expect(checkQuestionFields({ figure: { type: 'pie' } })).toEqual([
    expect.stringMatching(/^figure\.type: .* received "pie"$/),
  ]);
});
