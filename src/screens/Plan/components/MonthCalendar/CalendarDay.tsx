import noop from 'lodash/noop';
import { createContext, type ReactElement, useContext } from 'react';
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

/** The library creates the days and passes them no props of ours. */
export const DayOptionsContext = createContext<DayOptions>({
  minDate: '',
  selectedDate: null,
  getMark: () => null,
  onSelect: noop,
});

/** Ignores the library's `state` prop, whose "today" comes from the system clock. */
export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);
  const { minDate, maxDate, selectedDate, getMark, onSelect } = useContext(DayOptionsContext);
  if (dateData === undefined) {
    return null;
  }
  const date = dateData.dateString;
  const isToday = date === today;
  const isSelected = date === selectedDate;
  const isDisabled = date < minDate || (maxDate !== undefined && date > maxDate);
  const mark = getMark(date);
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
          {dateData.day}
        </AppText>
        {mark !== null && <Icon icon={mark.icon} size={13} color={mark.color} strokeWidth={2.6} />}
      </View>
    </Touchable>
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
