import { createSelector } from '@reduxjs/toolkit';

import { questionBank } from '../content';
import { filterQuestions, NO_FILTERS } from '../domain/search/questionFilters';
import { type AnswerStatus, getAnswerStatus } from '../domain/statistics/answerStatus';
import type { RootState } from './rootReducer';
import { selectProgress } from './selectors';

/** In bank order, which keeps a topic together and returns an undone removal to its position. */
export const selectBookmarkedQuestions = createSelector([selectProgress], progress =>
  filterQuestions(questionBank.questions, progress, { ...NO_FILTERS, bookmarkedOnly: true }),
);

export const selectAnswerStatus = (state: RootState, questionId: string): AnswerStatus =>
  getAnswerStatus(selectProgress(state), questionId);
