import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { NavyCard } from '../../../../components/atoms/Card';
import type { ExamCountdown } from '../../../../domain/plan/examDate';
import { getStartOfDate } from '../../../../domain/time/localDate';
import { useChangeAnnouncement } from '../../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { selectSettings } from '../../../../store/selectors';
import { preferencesChanged } from '../../../../store/settingsSlice';

function formatTitle({ examDateState, daysUntilExam }: ExamCountdown, t: TFunction): string {
  return examDateState === 'upcoming' && daysUntilExam !== null
    ? t('plan.countdown.upcoming', { count: daysUntilExam })
    : t(`plan.countdown.${examDateState}`);
}

export function CountdownCard({ countdown }: { countdown: ExamCountdown }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const { examDate } = useAppSelector(selectSettings);
  const title = formatTitle(countdown, t);
  useChangeAnnouncement(title);

  const formatDetail = (): string => {
    if (examDate === null) {
      return t('plan.countdown.noneDetail');
    }
    return countdown.examDateState === 'past'
      ? t('plan.countdown.pastDetail', {
          date: formatDate(getStartOfDate(examDate), 'monthAndDay'),
        })
      : formatDate(getStartOfDate(examDate), 'weekdayAndFullDate');
  };

  return (
    <NavyCard style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.texts}>
        <AppText role="heading" variant="heading" color="onNavy">
          {title}
        </AppText>
        <AppText variant="note" color="onNavySecondary">
          {formatDetail()}
        </AppText>
      </View>
      {examDate !== null && (
        <Button
          variant="onNavy"
          compact
          label={t('plan.countdown.clear')}
          aria-label={t('plan.countdown.clearLabel')}
          onPress={() => dispatch(preferencesChanged({ examDate: null }))}
        />
      )}
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
