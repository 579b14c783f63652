import type {
  BoxChartFigure,
  CategoryChartFigure,
  ChartAxis,
  ScatterChartFigure,
  SingleFigure,
  TableFigure,
} from '../../../src/domain/questions/figure';
import type { FieldPath, FieldProblem } from '../problem';

const BOX_STATISTICS = ['min', 'q1', 'median', 'q3', 'max'] as const;

function findRangeProblems(value: number, axis: ChartAxis, fieldPath: FieldPath): FieldProblem[] {
  const minimum = Math.min(...axis.ticks);
  const maximum = Math.max(...axis.ticks);
  return value >= minimum && value <= maximum
    ? []
    : [{ fieldPath, message: `${value} is outside the axis, ${minimum} to ${maximum}` }];
}

function findLengthProblems(
  items: unknown[],
  expectedLength: number,
  fieldPath: FieldPath,
): FieldProblem[] {
  return items.length === expectedLength
    ? []
    : [{ fieldPath, message: `has ${items.length} items; expected ${expectedLength}` }];
}

function findTableProblems({ header, rows }: TableFigure): FieldProblem[] {
  return rows.flatMap((row, index) => findLengthProblems(row, header.length, ['rows', index]));
}

function findSeriesProblems({ categories, series, yAxis }: CategoryChartFigure): FieldProblem[] {
  return series.flatMap(({ name, values }, seriesIndex) => {
    const valuesPath = ['series', seriesIndex, 'values'];
    const problems = [
      ...findLengthProblems(values, categories.length, valuesPath),
      ...values.flatMap((value, index) => findRangeProblems(value, yAxis, [...valuesPath, index])),
    ];
    if (series.length > 1 && name === undefined) {
      problems.push({
        fieldPath: ['series', seriesIndex, 'name'],
        message: 'missing field; the legend of a chart with several series needs it',
      });
    }
    return problems;
  });
}

function findPointProblems({ points, xAxis, yAxis }: ScatterChartFigure): FieldProblem[] {
  return points.flatMap(([x, y], index) => [
    ...findRangeProblems(x, xAxis, ['points', index, 0]),
    ...findRangeProblems(y, yAxis, ['points', index, 1]),
  ]);
}

function findBoxProblems({ boxes, yAxis }: BoxChartFigure): FieldProblem[] {
  return boxes.flatMap((box, boxIndex) => {
    const boxPath = ['boxes', boxIndex];
    const problems = [
      ...BOX_STATISTICS.flatMap(name => findRangeProblems(box[name], yAxis, [...boxPath, name])),
      ...(box.outliers ?? []).flatMap((value, index) =>
        findRangeProblems(value, yAxis, [...boxPath, 'outliers', index]),
      ),
    ];
    if (box.min > box.q1 || box.q1 > box.median || box.median > box.q3 || box.q3 > box.max) {
      problems.push({ fieldPath: boxPath, message: `expected ${BOX_STATISTICS.join(' <= ')}` });
    }
    return problems;
  });
}

export function findAxisProblems({ ticks, scale }: ChartAxis): FieldProblem[] {
  return ticks.flatMap((tick, index) => {
    const previousTick = ticks[index - 1] ?? -Infinity;
    const fieldPath = ['ticks', index];
    if (tick <= previousTick) {
      return [{ fieldPath, message: `${tick} follows ${previousTick}; expected ascending ticks` }];
    }
    if (scale === 'log' && tick <= 0) {
      return [{ fieldPath, message: `${tick} is not positive, which a log scale requires` }];
    }
    return [];
  });
}

export function findFigureProblems(figure: SingleFigure): FieldProblem[] {
  switch (figure.type) {
    case 'table':
      return findTableProblems(figure);
    case 'bar':
    case 'line':
      return findSeriesProblems(figure);
    case 'scatter':
      return findPointProblems(figure);
    case 'box':
      return findBoxProblems(figure);
    case 'code':
      return [];
  }
}
