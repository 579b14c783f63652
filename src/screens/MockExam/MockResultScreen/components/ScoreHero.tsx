import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Tag } from '../../../../components/atoms/Tag';
import { ScoreGauge } from '../../../../components/molecules/ScoreGauge';
import type { MockResult } from '../../../../domain/mockExam/mockResult';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { splitDuration } from '../../../../i18n/formatDuration';
import { contentColumn, createThemedStyles, spacing } from '../../../../theme';
import { formatFraction, formatPointGap, formatQuestionGap } from '../resultText';

const TAG_COLORS = { color: 'onNavy', background: 'navyControl' } as const;
const OVERSCROLL_HEIGHT = 1000;

export function ScoreHero({ result }: { result: MockResult }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const isLargeText = useIsLargeText();
  const { score, isTimedOut, blankCount } = result;
  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      <View style={styles.content}>
        <ScoreGauge
          size={isLargeText ? 'small' : 'large'}
          onNavy
          percent={score.percent}
          caption={isLargeText ? formatFraction(score) : t('mock.correctOfTotal', { ...score })}
          aria-label={t('mock.scoreSummary', { ...score })}
        />
        <AppText
          role="heading"
          variant="title"
          color={score.isPassed ? 'accent' : 'onNavy'}
          centered
          style={styles.verdict}
        >
          {t(score.isPassed ? 'mock.passed' : 'mock.notPassed')}
        </AppText>
        <AppText variant="note" weight="bold" color="onNavy" centered>
          {formatPointGap(score, t)}
        </AppText>
        <AppText variant="note" color="onNavySecondary" centered>
          {formatQuestionGap(score, t)}
        </AppText>
        <View style={styles.tags}>
          <Tag {...TAG_COLORS} icon={Calendar} label={formatDate(result.submittedAt, 'date')} />
          <Tag
            {...TAG_COLORS}
            icon={Timer}
            label={t('mock.result.timeUsed', splitDuration(result.usedSec))}
          />
          {blankCount > 0 && (
            <Tag {...TAG_COLORS} label={t('mock.result.blanks', { blankCount })} />
          )}
          {isTimedOut && (
            <Tag
              color="onAccent"
              background="warningFill"
              icon={AlarmClock}
              label={t('mock.result.timedOut')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: spacing.xl,
    borderBottomRightRadius: spacing.xl,
    backgroundColor: colors.header,
  },
  // Keeps the hero joined to the header while iOS bounces the list.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  content: { ...contentColumn, alignItems: 'center', padding: spacing.lg, paddingTop: 0 },
  // The ring of the gauge is open at the bottom, which leaves room for the heading.
  verdict: { marginTop: -spacing.lg, marginBottom: spacing.xs },
  tags: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
}));
