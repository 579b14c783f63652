import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import once from 'lodash/once';

import { questionBank } from '../content';
import {
  filterQuestions,
  NO_FILTERS,
  type QuestionFilters,
} from '../domain/search/questionFilters';
import { createSearchIndex, searchQuestions } from '../domain/search/searchIndex';
import { type AnswerStatus, getAnswerStatus } from '../domain/statistics/answerStatus';
import type { RootState } from './rootReducer';
import { selectProgress } from './selectors';

/** Built when Search first opens, so that launch does not pay for it. */
const getSearchIndex = once(() => createSearchIndex(questionBank));

/** In bank order, which keeps a topic together and returns an undone removal to its position. */
export const selectBookmarkedQuestions = createSelector([selectProgress], progress =>
  filterQuestions(questionBank.questions, progress, { ...NO_FILTERS, bookmarkedOnly: true }),
);

export const selectAnswerStatus = (state: RootState, questionId: string): AnswerStatus =>
  getAnswerStatus(selectProgress(state), questionId);

export const selectSearchResults = createSelector(
  [
    selectProgress,
    (_state: RootState, query: string) => query,
    (_state: RootState, _query: string, filters: QuestionFilters) => filters,
  ],
  (progress, query, filters) =>
    filterQuestions(searchQuestions(getSearchIndex(), query), progress, filters),
  // The default cache would keep the results of every keystroke.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
