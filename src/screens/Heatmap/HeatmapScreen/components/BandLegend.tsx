import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { TOPIC_RESULT_WINDOW } from '../../../../domain/progress/appendLog';
import {
  ACCURACY_BANDS,
  type AccuracyBand,
  BAND_THRESHOLDS,
  MIN_BANDED_ATTEMPTS,
} from '../../../../domain/statistics/accuracy';
import { radii, spacing, useTheme } from '../../../../theme';

export function BandLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { orange, yellow, green } = BAND_THRESHOLDS;
  const labels: Record<AccuracyBand, string> = {
    grey: t('heatmap.legend.grey', { count: MIN_BANDED_ATTEMPTS }),
    red: t('heatmap.legend.red', { limit: orange }),
    orange: t('heatmap.legend.range', { from: orange, to: yellow - 1 }),
    yellow: t('heatmap.legend.range', { from: yellow, to: green - 1 }),
    green: t('heatmap.legend.green', { from: green }),
  };
  return (
    <View style={styles.legend}>
      <AppText variant="caption" color="secondaryText">
        {t('heatmap.legend.caption', { count: TOPIC_RESULT_WINDOW })}
      </AppText>
      <View style={styles.items}>
        {ACCURACY_BANDS.map(band => (
          <View
            key={band}
            accessible
            role="group"
            aria-label={`${t(`heatmap.bands.${band}`)}: ${labels[band]}`}
            style={styles.item}
          >
            <View style={[styles.swatch, { backgroundColor: colors.heatmap[band].fill }]} />
            <AppText variant="caption" color="secondaryText" centered>
              {labels[band]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  item: { flexGrow: 1, gap: 2 },
  swatch: { height: 8, borderRadius: radii.pill },
});
