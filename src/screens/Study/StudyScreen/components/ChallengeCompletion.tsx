import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Reveal } from '../../../../components/atoms/Reveal';
import { WeekStrip } from '../../../../components/organisms/WeekStrip';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectProgress } from '../../../../store/selectors';
import { spacing } from '../../../../theme';
import { Celebration } from './Celebration';

function getMessageKey(
  current: number,
  best: number,
): 'firstDayMessage' | 'recordMessage' | 'streakMessage' {
  if (current < best) {
    return 'streakMessage';
  }
  return current === 1 ? 'firstDayMessage' : 'recordMessage';
}

export function ChallengeCompletion(): ReactElement {
  const { t } = useTranslation();
  const { current, best } = useAppSelector(state => selectProgress(state).streak);
  return (
    <>
      <Celebration
        icon={Flame}
        color="warning"
        fill="warningFill"
        background="warningTint"
        title={t('study.summary.challengeTitle')}
        message={t(`study.summary.${getMessageKey(current, best)}`, { nextDay: current + 1, best })}
      />
      <Reveal delayMs={240}>
        <Card>
          <View accessible style={styles.streak}>
            <AppText variant="display" font="figures">
              {current}
            </AppText>
            <AppText variant="label">{t('study.summary.streakUnit')}</AppText>
          </View>
          <WeekStrip />
        </Card>
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({
  streak: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
