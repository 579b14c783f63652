import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Countdown } from '../../../../components/organisms/Countdown';
import { countMockItems, type RunningMock } from '../../../../domain/mockExam/mockAttempt';
import { useChangeAnnouncement } from '../../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { contentColumn, spacing } from '../../../../theme';

/** With large text it leaves the counts to the navigator, to keep room for the question. */
export function ExamHeader({ mock }: { mock: RunningMock }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const position = { number: mock.currentIndex + 1, total: mock.items.length };
  const title = t('mock.exam.position', position);
  useChangeAnnouncement(title);
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        color="onNavy"
        aria-label={t('mock.exam.close')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" aria-label={title} variant="label" color="onNavy">
          {isLargeText ? `${position.number}/${position.total}` : title}
        </AppText>
        {!isLargeText && (
          <AppText variant="caption" color="onNavySecondary">
            {t('mock.exam.counts', { ...countMockItems(mock.items) })}
          </AppText>
        )}
      </View>
      <Countdown mock={mock} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
