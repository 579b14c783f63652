import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Chip } from '../../../../components/atoms/Chip';
import type { ExamCountdown } from '../../../../domain/plan/examDate';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { selectNow } from '../../../../store/selectors';
import { spacing } from '../../../../theme';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

function formatCountdown({ examDateState, daysUntilExam }: ExamCountdown, t: TFunction): string {
  return examDateState === 'upcoming' && daysUntilExam !== null
    ? t('home.examChip.upcoming', { count: daysUntilExam })
    : t(`home.examChip.${examDateState}`);
}

/** The chip shares a row with the date, because the Japanese greeting fills a narrow screen. */
export function HomeHeader({ countdown }: { countdown: ExamCountdown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const formatDate = useFormatDate();
  const now = useFocusedSelector(selectNow);
  return (
    <View>
      <View style={styles.dateRow}>
        <AppText variant="note" color="secondaryText">
          {formatDate(now, 'weekdayAndDate')}
        </AppText>
        <Chip
          icon={Calendar}
          label={formatCountdown(countdown, t)}
          onPress={() => navigation.navigate('ExamPlan')}
        />
      </View>
      <AppText role="heading" variant={isLargeText ? 'label' : 'title'}>
        {t(`home.greetings.${getDayPeriod(now)}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
