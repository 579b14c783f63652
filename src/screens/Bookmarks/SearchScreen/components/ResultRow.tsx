import { memo, type ReactElement } from 'react';

import { BookmarkButton } from '../../../../components/organisms/BookmarkButton';
import type { Question } from '../../../../domain/questions/question';
import { QuestionListItem } from '../../components/QuestionListItem';

/** Memoized, so that a keystroke renders only the rows that it adds. */
export const ResultRow = memo(({ question }: { question: Question }): ReactElement => (
  <QuestionListItem question={question} action={<BookmarkButton questionId={question.id} />} />
));
