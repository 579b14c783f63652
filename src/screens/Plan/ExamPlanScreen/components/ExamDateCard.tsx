import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import type { LocalDate } from '../../../../domain/time/localDate';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { selectSettings, selectToday } from '../../../../store/selectors';
import { preferencesChanged } from '../../../../store/settingsSlice';
import { spacing } from '../../../../theme';
import { type DayMark, MonthCalendar } from '../../components/MonthCalendar';

export function ExamDateCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { examDate } = useAppSelector(selectSettings);
  const selectedDate = examDate !== null && examDate >= today ? examDate : null;
  const examMark: DayMark = {
    icon: Flag,
    background: 'action',
    color: 'onAction',
    description: t('plan.calendar.examDate'),
  };
  const selectDate = useCallback(
    (date: LocalDate) => dispatch(preferencesChanged({ examDate: date })),
    [dispatch],
  );
  return (
    <Card style={styles.card}>
      <MonthCalendar
        minDate={today}
        selectedDate={selectedDate}
        getMark={date => (date === selectedDate ? examMark : null)}
        onSelect={selectDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.sm },
});
