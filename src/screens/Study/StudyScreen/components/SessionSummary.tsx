import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { QuestionRow } from '../../../../components/molecules/QuestionRow';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StatRow } from '../../../../components/molecules/StatRow';
import { StackScreen } from '../../../../components/templates/StackScreen';
import { questionBank } from '../../../../content';
import { countCorrect, toPercent } from '../../../../domain/statistics/accuracy';
import type { StudyAnswer } from '../../../../domain/study/answer';
import { getMissedAnswers, type StudySession } from '../../../../domain/study/session';
import { spacing } from '../../../../theme';
import { Celebration } from './Celebration';
import { ChallengeCompletion } from './ChallengeCompletion';
import { SessionHeader } from './SessionHeader';
import { UndoButton } from './UndoButton';

export function SessionSummary({ session }: { session: StudySession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = session.answers.map(({ log }) => log.correct);
  const missedAnswers = getMissedAnswers(session);

  const openExplanation = (answer: StudyAnswer): void => {
    const { questionId, chosenIndex } = answer.log;
    const item = session.items[session.answers.indexOf(answer)];
    navigation.navigate('QuestionDetail', {
      questionId,
      answer: item && { choiceOrder: item.choiceOrder, chosenIndex },
    });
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
              missedAnswers.length === 0 ? 'study.summary.perfectMessage' : 'study.summary.message',
            )}
          />
        )}
        {/* The figures of a resumed challenge would cover only part of it. */}
        {session.priorAnswerCount === 0 && (
          <StatRow
            stats={[
              { label: t('study.summary.answered'), value: String(results.length) },
              {
                label: t('study.summary.accuracy'),
                value: `${toPercent(countCorrect(results), results.length)}%`,
              },
            ]}
          />
        )}
      </View>
      {missedAnswers.length > 0 && (
        <View style={styles.missedList}>
          <SectionHeader
            title={t('study.summary.missedTitle')}
            detail={t('common.questionCount', { count: missedAnswers.length })}
          />
          {missedAnswers.map(answer => (
            <QuestionRow
              key={answer.log.id}
              question={questionBank.getQuestion(answer.log.questionId)}
              onPress={() => openExplanation(answer)}
            />
          ))}
        </View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  missedList: { gap: spacing.sm, paddingTop: spacing.md },
});
