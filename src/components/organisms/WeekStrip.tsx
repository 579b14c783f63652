import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStartOfDate } from '../../domain/time/localDate';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useFormatDate } from '../../i18n';
import { selectChallengeWeek } from '../../store/challengeSelectors';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';

/** The last seven days, each marked if its daily challenge was completed. */
export function WeekStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const days = useFocusedSelector(selectChallengeWeek);
  return (
    <View style={styles.row}>
      {days.map(({ date, isCompleted, isToday }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={t(isCompleted ? 'study.week.completedDay' : 'study.week.openDay', {
            date: formatDate(getStartOfDate(date), 'weekdayAndDate'),
          })}
          style={styles.day}
        >
          <View
            style={[styles.dot, isCompleted ? styles.completedDot : isToday && styles.todayDot]}
          >
            {isCompleted && <Icon icon={Check} size={16} color="onAccent" strokeWidth={2.6} />}
          </View>
          <AppText
            variant="caption"
            color={isToday ? 'text' : 'secondaryText'}
            weight={isToday ? 'bold' : 'regular'}
          >
            {formatDate(getStartOfDate(date), 'weekdayInitial')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  completedDot: { backgroundColor: colors.accent },
  todayDot: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
