import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { IconBadge } from '../../../../components/atoms/IconBadge';
import { LegendItem } from '../../../../components/molecules/LegendItem';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { type DailyTotal, getDailyTotal } from '../../../../domain/progress/dailyTotals';
import { toPercent } from '../../../../domain/statistics/accuracy';
import { getStartOfDate, type LocalDate } from '../../../../domain/time/localDate';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useFormatDate } from '../../../../i18n';
import { selectDailyTotals } from '../../../../store/progressSelectors';
import { selectToday } from '../../../../store/selectors';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { type DayMark, MonthCalendar } from '../../components/MonthCalendar';

const STUDIED_MARK = { icon: Check, background: 'accentGlow', color: 'text' } as const;
const CHALLENGE_MARK = { icon: Flame, background: 'accent', color: 'onAccent' } as const;

function formatTotal(total: DailyTotal, t: TFunction): string {
  const { answerCount, correctCount, challengeCompleted } = total;
  if (answerCount === 0) {
    return t(
      challengeCompleted ? 'progress.calendar.challengeDone' : 'progress.calendar.noAnswers',
    );
  }
  const answers = t('progress.calendar.answers', {
    count: answerCount,
    percent: toPercent(correctCount, answerCount),
  });
  return challengeCompleted ? t('progress.calendar.withChallenge', { answers }) : answers;
}

export function StudyCalendarCard({ firstDate }: { firstDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const today = useFocusedSelector(selectToday);
  const dailyTotals = useFocusedSelector(selectDailyTotals);
  const [selectedDate, setSelectedDate] = useState(today);

  const getMark = (date: LocalDate): DayMark | null => {
    const total = dailyTotals[date];
    if (total === undefined) {
      return null;
    }
    const appearance = total.challengeCompleted ? CHALLENGE_MARK : STUDIED_MARK;
    return { ...appearance, description: formatTotal(total, t) };
  };

  return (
    <Card style={styles.card}>
      <View style={styles.section}>
        <SectionHeader title={t('progress.calendar.title')} />
        <View style={styles.legend}>
          <LegendItem gap={6} label={t('progress.calendar.studied')}>
            <IconBadge {...STUDIED_MARK} size={24} />
          </LegendItem>
          <LegendItem gap={6} label={t('progress.calendar.challengeDone')}>
            <IconBadge {...CHALLENGE_MARK} size={24} />
          </LegendItem>
        </View>
      </View>
      <MonthCalendar
        // A clock that was set back can put `firstDate` after today.
        minDate={firstDate < today ? firstDate : today}
        maxDate={today}
        selectedDate={selectedDate}
        getMark={getMark}
        onSelect={setSelectedDate}
      />
      <View accessible style={styles.selectedDay}>
        <AppText variant="note" weight="bold">
          {formatDate(getStartOfDate(selectedDate), 'weekdayAndDate')}
        </AppText>
        <AppText variant="note">{formatTotal(getDailyTotal(dailyTotals, selectedDate), t)}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.xs, paddingHorizontal: 0, paddingBottom: spacing.sm },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  selectedDay: {
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.tint,
  },
}));
