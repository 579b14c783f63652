import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { StackedBar } from '../../../../components/atoms/StackedBar';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { questionBank } from '../../../../content';
import { allocateQuestions } from '../../../../domain/mockExam/createMock';
import { MOCK_QUESTION_COUNT } from '../../../../domain/mockExam/mockAttempt';
import { useLocalize } from '../../../../i18n';
import { type ColorName, spacing, useTheme } from '../../../../theme';

const AREA_COLORS: ColorName[] = ['accent', 'action', 'warningFill', 'strongBorder'];

const SEGMENTS = allocateQuestions(questionBank.areas, MOCK_QUESTION_COUNT).map(
  ({ area, questionCount }, index) => ({
    area,
    count: questionCount,
    color: AREA_COLORS[index % AREA_COLORS.length] ?? 'accent',
  }),
);

export function AllocationCard(): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { colors } = useTheme();
  return (
    <Card>
      <SectionHeader title={t('mock.setup.areasTitle')} />
      <StackedBar height={12} gap={3} segments={SEGMENTS} />
      <View style={styles.rows}>
        {SEGMENTS.map(({ area, count, color }) => {
          const name = localize(area.name);
          const countText = t('common.questionCount', { count });
          return (
            <View
              key={area.id}
              accessible
              role="group"
              aria-label={`${name}: ${countText}`}
              style={styles.row}
            >
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <AppText variant="note" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="note" weight="bold" font="figures">
                {count}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
});
