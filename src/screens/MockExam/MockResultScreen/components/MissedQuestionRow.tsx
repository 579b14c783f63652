import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { QuestionRow } from '../../../../components/molecules/QuestionRow';
import { questionBank } from '../../../../content';
import type { MissedItem } from '../../../../domain/mockExam/mockResult';
import { useLocalize } from '../../../../i18n';
import { spacing } from '../../../../theme';

export const MissedQuestionRow = memo(({ item }: { item: MissedItem }): ReactElement => {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const { questionId, questionNumber: number, choiceOrder, chosenIndex } = item;
  const question = questionBank.getQuestion(questionId);
  const choice = chosenIndex === null ? undefined : question.choices[chosenIndex];
  const answerText =
    choice === undefined
      ? t('mock.result.noAnswer', { number })
      : t('mock.result.yourAnswer', { number, answer: localize(choice) });
  return (
    <QuestionRow
      detailLabel={answerText}
      question={question}
      onPress={() =>
        navigation.navigate('QuestionDetail', { questionId, choiceOrder, chosenIndex })
      }
    >
      <AppText
        variant="caption"
        weight="bold"
        color={choice === undefined ? 'warning' : 'danger'}
        numberOfLines={2}
        style={styles.answer}
      >
        {answerText}
      </AppText>
    </QuestionRow>
  );
});

const styles = StyleSheet.create({
  answer: { paddingTop: spacing.xs },
});
