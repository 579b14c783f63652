import type { AccuracyBand } from '../domain/statistics/accuracy';

const NAVY = '#1A2151';
const DEEP_NAVY = '#0D112B';
const LIME = '#94C23C';

/** A token named `onX` is for text and icons on the token `x`, with a contrast of 4.5 or more. */
export const lightColors = {
  background: '#F8F9FC',
  surface: '#FFFFFF',
  border: '#E5E5EA',
  /** Outlines of inputs and other controls. */
  strongBorder: '#858BA1',
  text: NAVY,
  secondaryText: '#5F6579',
  /** Chips, table headers and secondary buttons. */
  tint: '#EEF1FD',
  /** The empty part of a bar or gauge, and skeletons. */
  track: '#E7E9F0',
  scrim: 'rgba(8, 12, 28, 0.6)',

  /** The navy dashboard card. */
  primary: NAVY,
  /** Exam header, result header and toast. */
  header: DEEP_NAVY,
  tabBar: DEEP_NAVY,
  /** The next four are used on `primary`, `header` and `tabBar`. */
  onNavy: '#FFFFFF',
  onNavySecondary: '#C5CDFA',
  navyControl: 'rgba(197, 205, 250, 0.14)',
  navyTrack: '#354088',

  /** Filled buttons and selected controls. */
  action: NAVY,
  onAction: '#FFFFFF',
  accent: LIME,
  onAccent: DEEP_NAVY,
  accentGlow: 'rgba(148, 194, 60, 0.2)',

  success: '#1E7336',
  onSuccess: '#FFFFFF',
  successTint: '#E9F6EA',
  danger: '#B9281E',
  onDanger: '#FFFFFF',
  dangerTint: '#FDEDEB',
  warning: '#9A4A06',
  warningFill: '#F59E0B',
  warningTint: '#FFF2DB',

  codeBackground: DEEP_NAVY,
  codeText: '#F2F4FF',
  codeKeyword: '#DFFFA0',
  chartSeries: ['#354088', '#5F8A14', '#C2570C'],

  heatmap: {
    grey: { fill: '#E5E7EB', text: '#4A5063' },
    red: { fill: '#F8A39B', text: '#5C0F0A' },
    orange: { fill: '#FDC68A', text: '#5A2A04' },
    yellow: { fill: '#FBE98C', text: '#4A3A04' },
    green: { fill: '#A9DE8B', text: '#163F0C' },
  } satisfies Record<AccuracyBand, { fill: string; text: string }>,
};

export type Colors = typeof lightColors;

/** The tokens that hold a single colour. */
export type ColorName = Exclude<keyof Colors, 'chartSeries' | 'heatmap'>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#080C1C',
  surface: '#161B3D',
  border: '#252C5C',
  strongBorder: '#6F78AD',
  text: '#F2F4FF',
  secondaryText: '#A7AECB',
  tint: '#252C5C',
  track: '#2D3672',
  scrim: 'rgba(0, 0, 0, 0.7)',

  primary: '#252C5C',
  header: NAVY,
  tabBar: NAVY,

  action: '#C5CDFA',
  onAction: DEEP_NAVY,

  success: '#7FD992',
  onSuccess: DEEP_NAVY,
  successTint: '#12301F',
  danger: '#FF9C92',
  onDanger: DEEP_NAVY,
  dangerTint: '#3A1620',
  warning: '#FFC46B',
  warningTint: '#3A2C1A',

  codeBackground: '#161B3D',
  chartSeries: ['#A9B4F8', LIME, '#FFB067'],

  heatmap: {
    grey: { fill: '#232946', text: '#B9C0DA' },
    red: { fill: '#EE9088', text: '#4A0B07' },
    orange: { fill: '#F0B673', text: '#4A2203' },
    yellow: { fill: '#E9D677', text: '#3F3103' },
    green: { fill: '#96CE77', text: '#12350A' },
  },
};
