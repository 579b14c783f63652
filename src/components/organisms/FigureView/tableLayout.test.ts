import { fitColumns, measureColumns } from './tableLayout';

const measures = [
  { minWidth: 50, maxWidth: 150, isNumeric: false },
  { minWidth: 40, maxWidth: 50, isNumeric: true },
];

it.each([
  ['shares the width left after unwrapping equally', 240, [170, 70]],
  ['first unwraps the column that needs the least', 150, [100, 50]],
  ['overflows rather than break a word', 60, [50, 40]],
])('%s', (_, availableWidth, expected) => {
  expect(fitColumns(measures, availableWidth).map(column => column.width)).toEqual(expected);
});

it('treats columns of numbers, units and NULL as numeric, except the first', () => {
  const rows = [
    ['1', '−2.5', '400万円', 'NULL', 'C1', '3'],
    ['2', '1,000', '30%', '60', 'C2', 'many'],
  ];
  const columns = measureColumns(['a', 'b', 'c', 'd', 'e', 'f'], rows, 14);
  expect(columns.map(column => column.isNumeric)).toEqual([false, true, true, true, false, false]);
});
