import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { QuestionRow } from '../../../../components/molecules/QuestionRow';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StatRow } from '../../../../components/molecules/StatRow';
import { StackScreen } from '../../../../components/templates/StackScreen';
import { questionBank } from '../../../../content';
import type { ReviewLog } from '../../../../domain/progress/reviewLog';
import { countCorrect, toPercent } from '../../../../domain/statistics/accuracy';
import { getMissedLogs, getSessionLogs, type StudySession } from '../../../../domain/study/session';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { formatPercent } from '../../../../i18n/formatPercent';
import { selectProgress } from '../../../../store/selectors';
import { spacing } from '../../../../theme';
import { Celebration } from './Celebration';
import { ChallengeCompletion } from './ChallengeCompletion';
import { SessionHeader } from './SessionHeader';
import { UndoButton } from './UndoButton';

export function SessionSummary({ session }: { session: StudySession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startStudy = useStartStudy();
  const recentLogs = useAppSelector(state => selectProgress(state).recentLogs);
  const logs = getSessionLogs(session, recentLogs);
  const results = logs.map(log => log.correct);
  const missedLogs = getMissedLogs(logs);

  const openExplanation = ({ questionId, chosenIndex }: ReviewLog): void => {
    const choiceOrder = session.items.find(item => item.questionId === questionId)?.choiceOrder;
    navigation.navigate('QuestionDetail', { questionId, chosenIndex, choiceOrder });
  };

  return (
    <StackScreen
      testID="study-summary"
      header={
        <SessionHeader>
          <UndoButton />
        </SessionHeader>
      }
      footer={
        <Button variant="accent" label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <View style={styles.overview}>
        {session.source === 'daily' ? (
          <ChallengeCompletion />
        ) : (
          <Celebration
            icon={Check}
            color="onAccent"
            background="accent"
            title={t('study.summary.title')}
            message={t(
              missedLogs.length === 0 ? 'study.summary.perfectMessage' : 'study.summary.message',
            )}
          />
        )}
        <StatRow
          stats={[
            { label: t('study.summary.answered'), value: String(results.length) },
            {
              label: t('study.summary.accuracy'),
              value: formatPercent(toPercent(countCorrect(results), results.length)),
            },
          ]}
        />
      </View>
      {missedLogs.length > 0 && (
        <View style={styles.missedList}>
          <SectionHeader
            title={t('study.summary.missedTitle')}
            detail={t('common.questionCount', { count: missedLogs.length })}
          />
          {missedLogs.map(log => (
            <QuestionRow
              key={log.id}
              question={questionBank.getQuestion(log.questionId)}
              onPress={() => openExplanation(log)}
            />
          ))}
          {/* A review has already repeated each of them until it was answered correctly. */}
          {session.source !== 'review' && (
            <Button
              variant="tinted"
              icon={RotateCcw}
              label={t('study.summary.retryMissed')}
              onPress={() =>
                startStudy({
                  kind: 'questions',
                  questionIds: missedLogs.map(log => log.questionId),
                })
              }
            />
          )}
        </View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  missedList: { gap: spacing.sm, paddingTop: spacing.md },
});
