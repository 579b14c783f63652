import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import once from 'lodash/once';

import { questionBank } from '../content';
import { filterQuestions, type QuestionFilters } from '../domain/search/questionFilters';
import { createSearchIndex, searchQuestions } from '../domain/search/searchIndex';
import type { RootState } from './rootReducer';
import { selectProgress } from './selectors';

/** Built on the first search, which keeps the work out of launch. */
const getSearchIndex = once(() => createSearchIndex(questionBank));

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
