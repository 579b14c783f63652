import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Circle, Polyline, Rect } from 'react-native-svg';

import { questionBank } from '../../../content';
import { LANGUAGES } from '../../../domain/questions/language';
import { getI18n } from '../../../i18n';
import { FigureView } from '.';

const altText = { ja: '売上のグラフ', en: 'Chart of sales' };
const yAxis = { label: { ja: '売上', en: 'Sales' }, ticks: [100, 200, 300] };
const table = {
  type: 'table',
  caption: 'shops',
  header: [
    { ja: '店', en: 'Shop' },
    { ja: '件数', en: 'Count' },
  ],
  rows: [['A', '1,200']],
};
const code = { type: 'code', language: 'sql', code: 'SELECT shop\n  FROM shops' };
const bar = {
  type: 'bar',
  altText,
  yAxis,
  categories: ['A', 'B'],
  series: [{ values: [150, 250] }],
};
const twoSeries = [
  { name: 'East', values: [150, 250] },
  { name: 'West', values: [120, 130] },
];

function renderFigure(figure, language = 'en') {
  render(
    <I18nextProvider i18n={getI18n(language)}>
      <FigureView figure={figure} />
    </I18nextProvider>,
  );
  for (const scroller of screen.getAllByTestId('figure-scroller')) {
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { width: 240 } } });
  }
}

/** Unlike `getAllByRole`, this finds containers that are not themselves focus targets. */
function getContainersByRole(role) {
  return screen.root.findAll(node => node.type === 'View' && node.props.role === role);
}

function getShapeProps(shape, propName) {
  return screen.UNSAFE_getAllByType(shape).map(node => node.props[propName]);
}

describe('a table', () => {
  it('exposes its rows, column headers and cells in the current language', () => {
    renderFigure(table, 'ja');
    expect(getContainersByRole('table')[0]).toHaveProp('aria-label', 'shops');
    expect(getContainersByRole('row')).toHaveLength(2);
    expect(getContainersByRole('columnheader')[1]).toHaveTextContent('件数');
    expect(getContainersByRole('cell')[1]).toHaveTextContent('1,200');
  });

  it('right-aligns a numeric column with its header', () => {
    renderFigure(table);
    expect(screen.getByText('Count')).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('1,200')).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('A')).not.toHaveStyle({ textAlign: 'right' });
  });
});

describe('a code block', () => {
  it('highlights keywords in the monospace font', () => {
    renderFigure(code);
    expect(screen.getByText('FROM')).toHaveStyle({
      color: '#DFFFA0',
      fontFamily: 'IBMPlexMono-Regular',
    });
  });

  it.each([
    [400, 1],
    [240, 0],
  ])('of width %i in a viewport of 240 has %i scroll bars', (contentWidth, expectedCount) => {
    renderFigure(code);
    fireEvent(screen.getByTestId('figure-scroller'), 'contentSizeChange', contentWidth, 60);
    expect(screen.queryAllByTestId('figure-scroll-bar')).toHaveLength(expectedCount);
  });
});

describe('a chart', () => {
  it('is one image named by its text alternative', () => {
    renderFigure(bar, 'ja');
    expect(
      within(screen.getByRole('img', { name: '売上のグラフ' })).getByText('売上'),
    ).toBeOnTheScreen();
  });

  it('draws bars from the bottom of a truncated axis', () => {
    renderFigure(bar);
    const [firstHeight, secondHeight] = getShapeProps(Rect, 'height');
    expect(secondHeight / firstHeight).toBeCloseTo(3);
  });

  it('draws a negative bar downward from zero', () => {
    renderFigure({
      ...bar,
      yAxis: { ...yAxis, ticks: [-10, 0, 10] },
      series: [{ values: [5, -5] }],
    });
    const [positiveBar, negativeBar] = screen.UNSAFE_getAllByType(Rect).map(node => node.props);
    expect(negativeBar.y).toBeCloseTo(positiveBar.y + positiveBar.height);
    expect(negativeBar.height).toBeCloseTo(positiveBar.height);
  });

  it.each([
    ['bar', true, 1],
    ['bar', false, 0],
    ['line', true, 1],
    ['line', false, 0],
  ])('of type %s with showValues %s prints a value %i times', (type, showValues, expectedCount) => {
    renderFigure({ ...bar, type, showValues });
    expect(screen.queryAllByText('250')).toHaveLength(expectedCount);
  });

  it('distinguishes lines by dash, in the plot and in the legend', () => {
    renderFigure({ ...bar, type: 'line', series: twoSeries });
    expect(screen.getByText('West')).toBeOnTheScreen();
    expect(getShapeProps(Polyline, 'strokeDasharray')).toEqual([
      undefined,
      '6 4',
      undefined,
      '6 4',
    ]);
  });

  it('distinguishes bars by hatching, in the plot and in the legend', () => {
    renderFigure({ ...bar, series: twoSeries });
    expect(getShapeProps(Rect, 'fill').filter(fill => fill.startsWith('url('))).toHaveLength(3);
  });

  it('puts a scatter point at the middle of both axes in the middle of the plot', () => {
    const xAxis = { label: 'x', ticks: [0, 10] };
    renderFigure({
      type: 'scatter',
      altText,
      xAxis,
      yAxis,
      points: [
        [5, 200],
        [0, 100],
        [10, 300],
      ],
    });
    const [middleY, bottomY, topY] = getShapeProps(Circle, 'cy');
    expect(getShapeProps(Circle, 'cx')[0]).toBeCloseTo(120);
    expect(middleY).toBeCloseTo((bottomY + topY) / 2);
  });

  it('labels the five statistics and the outliers of a box', () => {
    const box = { name: 'A', min: 111, q1: 121, median: 131, q3: 141, max: 151, outliers: [291] };
    renderFigure({ type: 'box', altText, yAxis, boxes: [box], showValues: true });
    expect(screen.getAllByText(/^\d\d1$/)).toHaveLength(6);
    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
  });
});

it('draws the figures of a group in order', () => {
  renderFigure({ type: 'group', figures: [table, code] });
  expect(screen.root).toHaveTextContent('shopsShopCountA1,200SELECT shop FROM shops');
});

it.each(LANGUAGES)('draws every figure of the bank in %s with finite coordinates', language => {
  for (const { figure } of questionBank.questions.filter(question => question.figure)) {
    renderFigure(figure, language);
    const propText = screen.root
      .findAll(node => typeof node.type === 'string')
      .flatMap(node => Object.values(node.props).filter(value => typeof value !== 'object'))
      .join(' ');
    expect(propText).not.toMatch(/NaN|Infinity/);
  }
});
