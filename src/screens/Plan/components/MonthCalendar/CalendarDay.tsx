import noop from 'lodash/noop';
import { createContext, memo, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '../../../../components/atoms/AppText';
import { Icon, type LucideIcon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { getStartOfDate, type LocalDate } from '../../../../domain/time/localDate';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { selectToday } from '../../../../store/selectors';
import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  useTheme,
} from '../../../../theme';

export interface DayMark {
  icon: LucideIcon;
  background: ColorName;
  color: ColorName;
  /** What the mark says, for screen readers. */
  description: string;
}

export interface DayOptions {
  minDate: LocalDate;
  maxDate?: LocalDate;
  selectedDate: LocalDate | null;
  getMark: (date: LocalDate) => DayMark | null;
  onSelect: (date: LocalDate) => void;
}

/** The library creates the days and passes them no custom props. */
export const DayOptionsContext = createContext<DayOptions>({
  minDate: '',
  selectedDate: null,
  getMark: () => null,
  onSelect: noop,
});

interface DayButtonProps extends Pick<DayOptions, 'onSelect'> {
  date: LocalDate;
  dayOfMonth: number;
  isSelected: boolean;
  isDisabled: boolean;
  mark: DayMark | null;
}

/** Memoized, so that selecting a date does not re-render the whole month. */
const DayButton = memo((props: DayButtonProps): ReactElement => {
  const { date, dayOfMonth, isSelected, isDisabled, mark, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const isLargeText = useIsLargeText();
  // The library's own "today" comes from the system clock, not the injected one.
  const isToday = date === useAppSelector(selectToday);
  const dateName = formatDate(getStartOfDate(date), 'weekdayAndDate');
  const dayName = isToday ? t('plan.calendar.today', { date: dateName }) : dateName;
  return (
    <Touchable
      aria-label={
        mark === null
          ? dayName
          : t('plan.calendar.describedDay', { date: dayName, description: mark.description })
      }
      // `aria-selected` is not valid ARIA on a button.
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.tile,
          mark !== null && { backgroundColor: colors[mark.background] },
          isToday && styles.todayTile,
          isSelected && styles.selectedTile,
        ]}
      >
        <AppText
          variant={isLargeText ? 'caption' : 'note'}
          numberOfLines={1}
          adjustsFontSizeToFit
          font="figures"
          weight={isDisabled ? 'regular' : 'bold'}
          color={mark?.color ?? (isDisabled ? 'strongBorder' : 'text')}
        >
          {dayOfMonth}
        </AppText>
        {mark !== null && <Icon icon={mark.icon} size={13} color={mark.color} strokeWidth={2.6} />}
      </View>
    </Touchable>
  );
});

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { minDate, maxDate, selectedDate, getMark, onSelect } = useContext(DayOptionsContext);
  if (dateData === undefined) {
    return null;
  }
  const date = dateData.dateString;
  return (
    <DayButton
      date={date}
      dayOfMonth={dateData.day}
      isSelected={date === selectedDate}
      isDisabled={date < minDate || (maxDate !== undefined && date > maxDate)}
      mark={getMark(date)}
      onSelect={onSelect}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { flexGrow: 1, alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, padding: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 1,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  todayTile: { borderStyle: 'dashed', borderColor: colors.accent },
  selectedTile: { borderStyle: 'solid', borderColor: colors.action },
}));
