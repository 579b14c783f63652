import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { NavyCard } from '../../../../components/atoms/Card';
import {
  MOCK_DURATION_SEC,
  MOCK_QUESTION_COUNT,
  PASS_LINE_PERCENT,
} from '../../../../domain/mockExam/mockAttempt';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { formatPercent } from '../../../../i18n/formatPercent';
import { createThemedStyles, spacing } from '../../../../theme';
import { IconNote } from '../../components/IconNote';

const FACTS = [
  { key: 'questions', value: String(MOCK_QUESTION_COUNT), color: 'onNavy' },
  { key: 'minutes', value: String(MOCK_DURATION_SEC / 60), color: 'onNavy' },
  { key: 'passLine', value: formatPercent(PASS_LINE_PERCENT), color: 'accent' },
] as const;

export function FormatCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <NavyCard>
      <View style={[styles.facts, !isLargeText && styles.factRow]}>
        {FACTS.map(({ key, value, color }) => {
          const unit = t(`mock.setup.facts.${key}`);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${value} ${unit}`}
              style={isLargeText ? styles.stackedFact : styles.fact}
            >
              <AppText variant={isLargeText ? 'title' : 'display'} font="figures" color={color}>
                {value}
              </AppText>
              <AppText variant="caption" color="onNavySecondary" centered>
                {unit}
              </AppText>
            </View>
          );
        })}
      </View>
      <IconNote icon={Info} color="onNavySecondary" text={t('mock.setup.passLineNote')} />
    </NavyCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  facts: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.navyTrack,
  },
  factRow: { flexDirection: 'row' },
  fact: { flexGrow: 1, alignItems: 'center' },
  stackedFact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
