import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { IconBadge } from '../../../../components/atoms/IconBadge';
import { WeekStrip } from '../../../../components/organisms/WeekStrip';
import {
  DAILY_CHALLENGE_SIZE,
  type DailyChallenge,
  getUnansweredIds,
} from '../../../../domain/dailyChallenge/dailyChallenge';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import {
  selectBestStreak,
  selectCurrentChallenge,
  selectCurrentStreak,
} from '../../../../store/challengeSelectors';
import { spacing } from '../../../../theme';

function isStarted(challenge: DailyChallenge | null): challenge is DailyChallenge {
  return challenge !== null && challenge.answeredIds.length > 0;
}

function formatStatus(challenge: DailyChallenge | null, t: TFunction): string {
  if (!isStarted(challenge)) {
    return t('home.challenge.notStarted', { total: DAILY_CHALLENGE_SIZE });
  }
  return challenge.completed
    ? t('home.challenge.completed')
    : t('home.challenge.inProgress', { remaining: getUnansweredIds(challenge).length });
}

function StreakLine(): ReactElement {
  const { t } = useTranslation();
  const current = useFocusedSelector(selectCurrentStreak);
  const best = useFocusedSelector(selectBestStreak);
  return (
    <View
      accessible
      role="group"
      aria-label={t('home.challenge.streakLabel', { current, best })}
      style={styles.streakLine}
    >
      <AppText testID="current-streak" variant="heading" font="figures">
        {current}
      </AppText>
      <AppText variant="note" style={styles.streakUnit}>
        {t('home.challenge.streakUnit')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('home.challenge.bestStreak', { best })}
      </AppText>
    </View>
  );
}

export function ChallengeCard(): ReactElement {
  const { t } = useTranslation();
  const startStudy = useStartStudy();
  const isLargeText = useIsLargeText();
  const challenge = useFocusedSelector(selectCurrentChallenge);
  const action = isStarted(challenge) ? 'resume' : 'start';
  return (
    <Card>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={[styles.summary, !isLargeText && styles.flexible]}>
          {!isLargeText && (
            <IconBadge icon={Flame} color="warning" fill="warningFill" background="warningTint" />
          )}
          <View style={styles.flexible}>
            <AppText role="heading" variant="label">
              {t('home.challenge.title')}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatStatus(challenge, t)}
            </AppText>
          </View>
          {challenge?.completed && <Icon icon={CircleCheck} size={28} color="success" />}
        </View>
        {!challenge?.completed && (
          <Button
            testID="start-daily"
            compact
            label={t(`home.challenge.${action}`)}
            aria-label={t(`home.challenge.${action}Label`)}
            onPress={() => startStudy({ kind: 'daily' })}
          />
        )}
      </View>
      <View style={styles.week}>
        <StreakLine />
        <WeekStrip />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { gap: spacing.md },
  flexible: { flex: 1 },
  week: { gap: spacing.sm },
  streakLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  streakUnit: { flexGrow: 1 },
});
