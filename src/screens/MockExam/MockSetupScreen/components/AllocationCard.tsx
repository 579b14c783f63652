import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { questionBank } from '../../../../content';
import { allocateQuestions } from '../../../../domain/mockExam/createMock';
import { MOCK_QUESTION_COUNT } from '../../../../domain/mockExam/mockAttempt';
import { useLocalize } from '../../../../i18n';
import { radii, spacing, useTheme } from '../../../../theme';

const ALLOCATIONS = allocateQuestions(questionBank.areas, MOCK_QUESTION_COUNT);

export function AllocationCard(): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { colors } = useTheme();
  const areaColors = [colors.accent, colors.action, colors.warningFill, colors.strongBorder];
  const getFill = (index: number): { backgroundColor?: string } => ({
    backgroundColor: areaColors[index % areaColors.length],
  });
  return (
    <Card>
      <SectionHeader title={t('mock.setup.areasTitle')} />
      <View style={styles.bar}>
        {ALLOCATIONS.map(({ area, questionCount }, index) => (
          <View key={area.id} style={[getFill(index), { flex: questionCount }]} />
        ))}
      </View>
      <View style={styles.rows}>
        {ALLOCATIONS.map(({ area, questionCount }, index) => {
          const name = localize(area.name);
          const count = t('common.questionCount', { count: questionCount });
          return (
            <View
              key={area.id}
              accessible
              role="group"
              aria-label={`${name}: ${count}`}
              style={styles.row}
            >
              <View style={[styles.swatch, getFill(index)]} />
              <AppText variant="note" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="note" weight="bold" font="figures">
                {questionCount}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 3, overflow: 'hidden', borderRadius: radii.pill },
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
});
