import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { questionBank } from '../content';
import { getTopicAccuracy, isWeakBand } from '../domain/statistics/accuracy';
import { getTopicDetail } from '../domain/statistics/topicDetail';
import type { RootState } from './rootReducer';
import { selectNow, selectProgress } from './selectors';

/** One entry per topic, in catalog order. */
export const selectTopicAccuracies = createSelector(
  [(state: RootState) => selectProgress(state).topicResults],
  topicResults => questionBank.topics.map(topic => getTopicAccuracy({ topicResults }, topic)),
);

/** Lowest accuracy first. */
export const selectWeakAccuracies = createSelector([selectTopicAccuracies], accuracies =>
  sortBy(
    accuracies.filter(({ band }) => isWeakBand(band)),
    'percent',
  ),
);

export const selectGreyTopicCount = (state: RootState): number =>
  selectTopicAccuracies(state).filter(({ band }) => band === 'grey').length;

export const selectTopicDetail = createSelector(
  [selectProgress, selectNow, (_state: RootState, topicId: string) => topicId],
  (progress, now, topicId) => getTopicDetail(progress, questionBank, topicId, now),
);
