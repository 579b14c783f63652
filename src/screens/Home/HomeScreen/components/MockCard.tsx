import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { IconBadge } from '../../../../components/atoms/IconBadge';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Touchable } from '../../../../components/atoms/Touchable';
import { RunningMockStatus } from '../../../../components/organisms/RunningMockStatus';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import type { MockScore } from '../../../../domain/mockExam/mockScore';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { selectLatestMock } from '../../../../store/mockSelectors';
import { selectRunningMock } from '../../../../store/selectors';
import { spacing } from '../../../../theme';

function formatScore(score: MockScore | undefined, t: TFunction): string {
  return score === undefined
    ? t('mock.home.firstPrompt')
    : t('mock.home.latest', { percent: score.percent, passLine: PASS_LINE_PERCENT });
}

export function MockCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const runningMock = useFocusedSelector(selectRunningMock);
  const latestScore = useFocusedSelector(selectLatestMock);
  const status = runningMock ? t('mock.home.running') : formatScore(latestScore, t);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${t('mock.title')}, ${status}`}
        onPress={() => navigation.navigate('MockSetup')}
        style={styles.link}
      >
        {!isLargeText && <IconBadge icon={Timer} />}
        <View style={styles.texts}>
          <AppText variant="label">{t('mock.title')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {status}
          </AppText>
          {!runningMock && latestScore && (
            <View aria-hidden style={styles.bar}>
              <ProgressBar
                percent={latestScore.percent}
                markerPercent={PASS_LINE_PERCENT}
                color={latestScore.isPassed ? 'accent' : 'action'}
                aria-label={status}
              />
            </View>
          )}
        </View>
        <Icon icon={ChevronRight} color="secondaryText" />
      </Touchable>
      {runningMock && (
        <View style={styles.running}>
          <RunningMockStatus mock={runningMock} />
          <Button
            compact
            label={t('mock.continue')}
            aria-label={t('mock.home.continueLabel')}
            onPress={() => navigation.navigate('MockExam')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
  bar: { paddingTop: spacing.xs },
  running: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
