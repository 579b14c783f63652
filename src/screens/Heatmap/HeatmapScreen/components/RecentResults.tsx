import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../../components/atoms/IconBadge';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { countCorrect } from '../../../../domain/statistics/accuracy';
import { spacing } from '../../../../theme';

const CORRECT_MARK = { icon: Check, color: 'success', background: 'successTint' } as const;
const WRONG_MARK = { icon: X, color: 'danger', background: 'dangerTint' } as const;

/** One mark per entry of `results`, oldest first. */
export function RecentResults({ results }: { results: boolean[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('heatmap.topic.recentTitle')}
        detail={t('heatmap.topic.recentDetail', {
          correct: countCorrect(results),
          total: results.length,
        })}
      />
      <View aria-hidden style={styles.marks}>
        {results.map((correct, index) => (
          <IconBadge key={index} size={30} {...(correct ? CORRECT_MARK : WRONG_MARK)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
