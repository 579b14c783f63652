// Events that more than one slice handles. Times, ids and random values arrive in the payload.

import { createAction } from '@reduxjs/toolkit';

import type { MockSubmission } from '../domain/mockExam/submitMock';
import type { Archive } from '../domain/progress/archive';
import type { Progress } from '../domain/progress/progress';
import type { Settings } from '../domain/settings/settings';
import type { StudyAnswer } from '../domain/study/answer';
import type { SessionItem } from '../domain/study/session';
import type { RecordSet } from '../persistence/integrityCheck';
import type { StoredDataProblem } from '../persistence/storedValue';

/** Launch, reset or restore has produced the data to work with. */
export const dataLoaded = createAction<{ progress: Progress; settings: Settings }>('data/loaded');

/** `progress` and `settings` hold whichever part is intact. */
export const loadFailed = createAction<{
  problem: StoredDataProblem;
  progress: Progress | null;
  settings: Settings | null;
}>('data/loadFailed');

export const saveSucceeded = createAction<{ savedArchive: Archive }>('data/saveSucceeded');

export const damagedRecordsDiscarded = createAction<RecordSet>('data/damagedRecordsDiscarded');

/** `retryItem` is the missed question again, in a session that repeats misses. */
export const answerSubmitted = createAction<{
  answer: StudyAnswer;
  retryItem: SessionItem | null;
}>('study/answerSubmitted');

export const answerRated = createAction<{ ratedAnswer: StudyAnswer }>('study/answerRated');

export const mockSubmitted = createAction<MockSubmission>('mock/submitted');
