import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { QuestionRow } from '../../../components/molecules/QuestionRow';
import type { Question } from '../../../domain/questions/question';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectAnswerStatus } from '../../../store/bookmarkSelectors';
import { spacing } from '../../../theme';

const STATUS_MARKS = {
  unseen: { icon: CircleDashed, color: 'secondaryText' },
  missed: { icon: X, color: 'danger' },
  correct: { icon: Check, color: 'success' },
} as const;

interface QuestionListItemProps {
  question: Question;
  action: ReactNode;
}

/** A question with its answer status. It opens the explanation. */
export function QuestionListItem({ question, action }: QuestionListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useFocusedSelector(state => selectAnswerStatus(state, question.id));
  const { icon, color } = STATUS_MARKS[status];
  const statusLabel = t(`bookmarks.answerStatus.${status}`);

  const openExplanation = (): void => {
    Keyboard.dismiss();
    navigation.navigate('QuestionDetail', { questionId: question.id });
  };

  return (
    <QuestionRow
      question={question}
      detailLabel={statusLabel}
      action={action}
      onPress={openExplanation}
    >
      <View style={styles.status}>
        <Icon icon={icon} size={14} color={color} strokeWidth={2.5} />
        <AppText variant="caption" color={color}>
          {statusLabel}
        </AppText>
      </View>
    </QuestionRow>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
});
