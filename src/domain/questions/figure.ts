import type { Language, LocalizedText } from './language';

/** A plain string reads the same in every language: a number, an identifier or code. */
export type FigureText = string | LocalizedText;

export function localizeFigureText(text: FigureText, language: Language): string {
  return typeof text === 'string' ? text : text[language];
}

export interface TableFigure {
  type: 'table';
  caption?: FigureText;
  header: FigureText[];
  rows: FigureText[][];
}

export interface CodeFigure {
  type: 'code';
  language: 'sql' | 'pseudocode' | 'text';
  code: string;
}

export interface ChartAxis {
  label: FigureText;
  /** Ascending. The first and last tick are the limits of the axis. */
  ticks: number[];
  scale?: 'linear' | 'log';
}

export interface ChartSeries {
  /** Shown in the legend. Required when the chart has more than one series. */
  name?: FigureText;
  values: number[];
}

export interface CategoryChartFigure {
  type: 'bar' | 'line';
  altText: LocalizedText;
  xLabel?: FigureText;
  categories: FigureText[];
  yAxis: ChartAxis;
  series: ChartSeries[];
  showValues?: boolean;
}

export interface ScatterChartFigure {
  type: 'scatter';
  altText: LocalizedText;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  points: [x: number, y: number][];
}

export interface BoxSummary {
  name: FigureText;
  min: number;
  q1: number;
  median: number;
  q3: number;
  max: number;
  outliers?: number[];
}

export interface BoxChartFigure {
  type: 'box';
  altText: LocalizedText;
  yAxis: ChartAxis;
  boxes: BoxSummary[];
  showValues?: boolean;
}

export type ChartFigure = CategoryChartFigure | ScatterChartFigure | BoxChartFigure;

export type SingleFigure = TableFigure | CodeFigure | ChartFigure;

/** Figures shown together, such as a table and the query that reads it. */
export interface FigureGroup {
  type: 'group';
  figures: SingleFigure[];
}

export type Figure = SingleFigure | FigureGroup;
