import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { IconBadge } from '../../../../components/atoms/IconBadge';
import { PlanSentence } from '../../../../components/organisms/PlanSentence';
import { getStartOfDate } from '../../../../domain/time/localDate';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { selectNextReviewDay } from '../../../../store/progressSelectors';
import { spacing } from '../../../../theme';

function useNextReviewMessage(): string {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const day = useFocusedSelector(selectNextReviewDay);
  if (day === null) {
    return t('home.done.nothingScheduled');
  }
  const count = day.dueCount;
  switch (day.dayOffset) {
    case 0:
      return t('home.done.dueToday', { count });
    case 1:
      return t('home.done.dueTomorrow', { count });
    default:
      return t('home.done.dueLater', {
        count,
        date: formatDate(getStartOfDate(day.date), 'monthAndDay'),
      });
  }
}

export function DoneSummary(): ReactElement {
  const nextReviewMessage = useNextReviewMessage();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconBadge icon={Check} color="onAccent" background="accent" />}
      <View style={styles.texts}>
        <PlanSentence role="heading" variant="stem" color="onNavy" />
        <AppText variant="note" color="onNavySecondary">
          {nextReviewMessage}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
