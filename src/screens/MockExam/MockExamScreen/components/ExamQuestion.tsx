import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Chip } from '../../../../components/atoms/Chip';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { QuestionView } from '../../../../components/organisms/QuestionView';
import { pageStyles } from '../../../../components/templates/pageStyles';
import { questionBank } from '../../../../content';
import {
  countMockItems,
  type MockItem,
  type RunningMock,
} from '../../../../domain/mockExam/mockAttempt';
import { toPercent } from '../../../../domain/statistics/accuracy';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { chooseMockAnswer } from '../../../../store/mockThunks';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';

interface ExamQuestionProps {
  mock: RunningMock;
  item: MockItem;
  onSubmit: () => void;
}

/** Offers Submit on every question but the last, where the footer does. */
export function ExamQuestion({ mock, item, onSubmit }: ExamQuestionProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { answeredCount } = countMockItems(mock.items);
  const total = mock.items.length;
  return (
    <ScrollView contentContainerStyle={[pageStyles.content, styles.content]}>
      <View style={styles.toolbar}>
        <View style={styles.progress}>
          <ProgressBar
            percent={toPercent(answeredCount, total)}
            aria-label={t('mock.answeredOfTotal', { answeredCount, total })}
          />
        </View>
        {mock.currentIndex < total - 1 && (
          <Chip
            icon={CheckCheck}
            label={t('mock.exam.submit')}
            aria-label={t('mock.exam.submitLabel')}
            onPress={onSubmit}
          />
        )}
      </View>
      <QuestionView
        question={questionBank.getQuestion(item.questionId)}
        choiceOrder={item.choiceOrder}
        chosenIndex={item.chosenIndex}
        isRevealed={false}
        onChoose={choiceIndex => dispatch(chooseMockAnswer(choiceIndex))}
      />
      {item.chosenIndex !== null && (
        <Button
          variant="text"
          compact
          icon={Eraser}
          label={t('mock.exam.clearAnswer')}
          onPress={() => dispatch(chooseMockAnswer(null))}
          style={styles.clearButton}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: spacing.xs },
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  progress: { flex: 1 },
  clearButton: { alignSelf: 'center' },
});
