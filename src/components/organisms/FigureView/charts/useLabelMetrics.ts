import { useWindowDimensions } from 'react-native';

import { useLanguage } from '../../../../i18n';
import { spacing } from '../../../../theme';
import { textVariants } from '../../../../theme/typography';
import { estimateTextWidth, estimateWrappedWidth } from '../textWidth';
import { formatValue } from './scales';

export interface LabelMetrics {
  lineHeight: number;
  /** The width that fits any of `values` on one line, with a gap to the next label. */
  getValueWidth(values: number[]): number;
  /** The width that fits any of `names` without breaking a word. */
  getNameWidth(names: string[]): number;
}

/** The size of a chart label at the system text size. */
export function useLabelMetrics(): LabelMetrics {
  const { fontScale } = useWindowDimensions();
  const fontSize = textVariants.caption.fontSize * fontScale;
  return {
    lineHeight: textVariants.caption.lineHeight[useLanguage()] * fontScale,
    getValueWidth: values =>
      spacing.xs +
      Math.max(...values.map(value => estimateTextWidth(formatValue(value), fontSize))),
    getNameWidth: names => Math.max(...names.map(name => estimateWrappedWidth(name, fontSize))),
  };
}
