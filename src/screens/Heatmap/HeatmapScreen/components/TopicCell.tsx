import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../../../components/atoms/AppText';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { TopicAccuracy } from '../../../../domain/statistics/accuracy';
import { useLocalize } from '../../../../i18n';
import { formatPercent } from '../../../../i18n/formatPercent';
import { radii, useTheme } from '../../../../theme';
import { CELL_PADDING } from '../gridLayout';

const METER_HEIGHT = 4;

interface TopicCellProps {
  accuracy: TopicAccuracy;
  onPress: () => void;
}

/** The text sets the size of the cell and the SVG fills it, so large text is never clipped. */
export function TopicCell({ accuracy, onPress }: TopicCellProps): ReactElement {
  const { t } = useTranslation();
  const { topic, percent, band } = accuracy;
  const name = useLocalize()(topic.name);
  const { fill, text: color } = useTheme().colors.heatmap[band];
  const label =
    percent === null
      ? t('heatmap.unansweredCellLabel', { topic: name })
      : t('heatmap.cellLabel', { topic: name, percent, band: t(`heatmap.bands.${band}`) });
  const meterProps = { height: METER_HEIGHT, rx: METER_HEIGHT / 2, fill: color };
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      <View style={styles.background}>
        <Svg width="100%" height="100%">
          <Rect width="100%" height="100%" rx={radii.sm} fill={fill} />
        </Svg>
      </View>
      <View style={styles.content}>
        <AppText variant="caption" style={[styles.name, { color }]}>
          {/* Half-width dots fit the longest Japanese name on one line. */}
          {name.replaceAll('・', '･')}
        </AppText>
        {/* In the grey band `percent` is based on too few attempts, so it is not bold. */}
        <AppText
          variant="heading"
          weight={band === 'grey' ? 'regular' : 'bold'}
          font="figures"
          style={{ color }}
        >
          {formatPercent(percent)}
        </AppText>
        <Svg width="100%" height={METER_HEIGHT}>
          <Rect {...meterProps} width="100%" opacity={0.14} />
          {band !== 'grey' && <Rect {...meterProps} width={`${percent}%`} opacity={0.7} />}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: { flexGrow: 1, minHeight: 84, gap: 2, padding: CELL_PADDING, pointerEvents: 'none' },
  name: { flexGrow: 1 },
});
