import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import range from 'lodash/range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { getStartOfDate, type LocalDate, toLocalDate } from '../../../../domain/time/localDate';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useFormatDate } from '../../../../i18n';
import { selectToday } from '../../../../store/selectors';
import { spacing } from '../../../../theme';
import { CalendarDay, type DayOptions, DayOptionsContext } from './CalendarDay';

export type { DayMark } from './CalendarDay';

const DAYS_PER_WEEK = 7;

/** The library reads its theme only on mount, so every colour comes from our own components. */
const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(addMonths(startOfMonth(getStartOfDate(date)), monthOffset).getTime());
}

function WeekdayRow(): ReactElement {
  const formatDate = useFormatDate();
  const weekStart = startOfWeek(getStartOfDate(useAppSelector(selectToday)));
  return (
    <View aria-hidden style={styles.weekdays}>
      {range(DAYS_PER_WEEK).map(dayIndex => (
        <AppText
          key={dayIndex}
          variant="caption"
          color="secondaryText"
          centered
          style={styles.fill}
        >
          {formatDate(addDays(weekStart, dayIndex).getTime(), 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
}

/** One month of selectable days. It opens on the month of `selectedDate`, or of today. */
export function MonthCalendar(dayOptions: DayOptions): ReactElement {
  const { minDate, maxDate, selectedDate } = dayOptions;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useAppSelector(selectToday);
  const [monthStart, setMonthStart] = useState(() => getMonthStart(selectedDate ?? today));
  const formatMonth = (date: LocalDate): string => formatDate(getStartOfDate(date), 'monthAndYear');

  const moveMonth = (monthOffset: number): void => {
    const nextMonthStart = getMonthStart(monthStart, monthOffset);
    setMonthStart(nextMonthStart);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonthStart));
  };

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          aria-label={t('plan.calendar.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => moveMonth(-1)}
        />
        <AppText role="heading" variant="label" centered style={styles.fill}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          aria-label={t('plan.calendar.nextMonth')}
          disabled={maxDate !== undefined && getMonthStart(monthStart, 1) > maxDate}
          onPress={() => moveMonth(1)}
        />
      </View>
      <DayOptionsContext value={dayOptions}>
        {/* A new `key` changes the month without the library's own announcement in English. */}
        <Calendar
          key={monthStart}
          current={monthStart}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayRow}
          dayComponent={CalendarDay}
        />
      </DayOptionsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  fill: { flex: 1 },
});
