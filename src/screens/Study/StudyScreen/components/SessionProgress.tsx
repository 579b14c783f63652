import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import type { StudySession } from '../../../../domain/study/session';
import { spacing } from '../../../../theme';

export function SessionProgress({ session }: { session: StudySession }): ReactElement {
  const { t } = useTranslation();
  const { priorAnswerCount, currentIndex, items, answers } = session;
  const position = priorAnswerCount + currentIndex + 1;
  const total = priorAnswerCount + items.length;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          percent={(100 * (priorAnswerCount + answers.length)) / total}
          aria-label={t('study.position', { position, total })}
        />
      </View>
      <AppText variant="note" weight="bold" font="figures">
        {`${position} / ${total}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  bar: { flex: 1 },
});
