import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Question } from '../../../domain/questions/question';
import { useLocalize } from '../../../i18n';
import { spacing } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Deferred } from '../../atoms/Deferred';
import { Icon } from '../../atoms/Icon';
import { FigureView } from '../FigureView';
import { ChoiceRow, type ChoiceStatus } from './ChoiceRow';
import { Stem } from './Stem';

interface QuestionViewProps {
  question: Question;
  /** The stored choice indexes in display order. */
  choiceOrder: number[];
  chosenIndex: number | null;
  /** Shows the correct choice, the notes and the explanation, and locks the choices. */
  isRevealed: boolean;
  onChoose?: (choiceIndex: number) => void;
  correctChoiceRef?: Ref<View>;
  explanationRef?: Ref<View>;
}

function Explanation({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.explanation}>
      <View style={styles.explanationTitle}>
        <Icon icon={Lightbulb} size={18} />
        <AppText role="heading" variant="label">
          {t('study.explanation')}
        </AppText>
      </View>
      {text.split(/\n+/).map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
    </Card>
  );
}

/** Renders a question everywhere: in study, in a mock exam and as an explanation panel. */
export function QuestionView({
  question,
  choiceOrder,
  chosenIndex,
  isRevealed,
  onChoose,
  correctChoiceRef,
  explanationRef,
}: QuestionViewProps): ReactElement {
  const localize = useLocalize();
  const getStatus = (choiceIndex: number): ChoiceStatus => {
    if (isRevealed && choiceIndex === question.correctIndex) {
      return 'correct';
    }
    if (choiceIndex === chosenIndex) {
      return isRevealed ? 'wrong' : 'selected';
    }
    return 'neutral';
  };
  return (
    <View style={styles.container}>
      <Stem stem={question.stem} />
      {question.figure && <FigureView key={question.id} figure={question.figure} />}
      <View role="radiogroup" collapsable={false} style={styles.choices}>
        {choiceOrder.map((choiceIndex, displayIndex) => (
          <View
            key={choiceIndex}
            ref={choiceIndex === question.correctIndex ? correctChoiceRef : undefined}
            collapsable={false}
          >
            <ChoiceRow
              displayIndex={displayIndex}
              text={localize(question.choices[choiceIndex] ?? '')}
              isCode={question.choiceFormat === 'code'}
              status={getStatus(choiceIndex)}
              note={isRevealed ? localize(question.choiceNotes[choiceIndex] ?? '') : undefined}
              onPress={isRevealed ? undefined : () => onChoose?.(choiceIndex)}
            />
          </View>
        ))}
      </View>
      {isRevealed && (
        <View ref={explanationRef} collapsable={false}>
          <Deferred>
            <Explanation text={localize(question.explanation)} />
          </Deferred>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  choices: { gap: spacing.sm },
  explanation: { gap: spacing.sm },
  explanationTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
