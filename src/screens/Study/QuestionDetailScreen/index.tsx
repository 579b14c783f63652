import range from 'lodash/range';
import type { ReactElement } from 'react';

import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { BookmarkButton } from '../../../components/organisms/BookmarkButton';
import { QuestionView } from '../../../components/organisms/QuestionView';
import { StackScreen } from '../../../components/templates/StackScreen';
import { questionBank } from '../../../content';
import { CHOICE_COUNT } from '../../../domain/questions/question';
import { useLocalize } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/types';

/** The explanation panel of one question, outside a session. */
export function QuestionDetailScreen({ route }: RootScreenProps<'QuestionDetail'>): ReactElement {
  const localize = useLocalize();
  const { questionId, chosenIndex = null, choiceOrder = range(CHOICE_COUNT) } = route.params;
  const question = questionBank.getQuestion(questionId);
  return (
    <StackScreen
      header={
        <ScreenHeader
          title={localize(questionBank.getTopic(question.topicId).name)}
          action={<BookmarkButton questionId={questionId} />}
        />
      }
    >
      <QuestionView
        question={question}
        choiceOrder={choiceOrder}
        chosenIndex={chosenIndex}
        isRevealed
      />
    </StackScreen>
  );
}
