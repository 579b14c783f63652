import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { FORECAST_DAY_COUNT, type ForecastDay } from '../../../../domain/statistics/reviewForecast';
import { getStartOfDate } from '../../../../domain/time/localDate';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { selectReviewForecast } from '../../../../store/progressSelectors';
import { createThemedStyles, spacing } from '../../../../theme';

const MIN_BAR_LENGTH = 4;
const MAX_BAR_LENGTH = 88;

interface DayBarProps {
  day: ForecastDay;
  maxCount: number;
  isHorizontal: boolean;
}

function DayBar({ day, maxCount, isHorizontal }: DayBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const dayStart = getStartOfDate(day.date);
  const isToday = day.dayOffset === 0;
  const length = Math.max(MIN_BAR_LENGTH, (MAX_BAR_LENGTH * day.dueCount) / maxCount);
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.forecast.label', {
        date: formatDate(dayStart, 'weekdayAndDate'),
        count: day.dueCount,
      })}
      style={isHorizontal ? styles.horizontalDay : styles.verticalDay}
    >
      <AppText
        variant="caption"
        color={isToday ? 'text' : 'secondaryText'}
        weight={isToday ? 'bold' : 'regular'}
        style={isHorizontal && styles.horizontalName}
      >
        {isToday ? t('progress.forecast.today') : formatDate(dayStart, 'weekday')}
      </AppText>
      <View
        style={[
          styles.bar,
          isHorizontal ? { width: length } : { height: length },
          isToday && styles.todayBar,
          day.dueCount === 0 && styles.emptyBar,
        ]}
      />
      <AppText variant="caption" weight="bold" font="figures">
        {day.dueCount}
      </AppText>
    </View>
  );
}

export function ForecastCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHorizontal = useIsLargeText();
  const days = useFocusedSelector(selectReviewForecast);
  const maxCount = Math.max(...days.map(day => day.dueCount));
  return (
    <Card>
      <SectionHeader
        title={t('progress.forecast.title', { dayCount: FORECAST_DAY_COUNT })}
        detail={t('common.questionCount', { count: sumBy(days, 'dueCount') })}
      />
      {maxCount === 0 ? (
        <AppText variant="note" color="secondaryText">
          {t('progress.forecast.empty')}
        </AppText>
      ) : (
        <View style={!isHorizontal && styles.columns}>
          {days.map(day => (
            <DayBar key={day.date} day={day} maxCount={maxCount} isHorizontal={isHorizontal} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  verticalDay: { flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.xs },
  horizontalDay: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  horizontalName: { minWidth: '35%' },
  bar: { width: 28, height: 20, borderRadius: 6, backgroundColor: colors.action },
  todayBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.track },
}));
