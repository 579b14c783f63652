import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { questionBank } from '../content';
import type { DailyChallenge } from '../domain/dailyChallenge/dailyChallenge';
import type { RunningMock } from '../domain/mockExam/mockAttempt';
import { recordMockSubmission } from '../domain/mockExam/submitMock';
import { type ArchivedProgress, closeLogChunks, EMPTY_ARCHIVE } from '../domain/progress/archive';
import { createProgress, removeMockSummaries, setBookmarked } from '../domain/progress/progress';
import { recordAnswer, recordRating } from '../domain/study/answer';
import {
  answerRated,
  answerSubmitted,
  damagedRecordsDiscarded,
  dataLoaded,
  loadFailed,
  mockSubmitted,
  saveSucceeded,
} from './events';

/** `archive` holds only the records that are still waiting to be written. */
export const historySlice = createSlice({
  name: 'history',
  initialState: (): ArchivedProgress => ({
    progress: createProgress(questionBank, 0),
    archive: EMPTY_ARCHIVE,
  }),
  reducers: {
    bookmarkChanged(state, action: PayloadAction<{ questionId: string; bookmarked: boolean }>) {
      const { questionId, bookmarked } = action.payload;
      state.progress = setBookmarked(current(state).progress, questionId, bookmarked);
    },
    dailyChallengeCreated(state, action: PayloadAction<DailyChallenge>) {
      state.progress.dailyChallenge = action.payload;
    },
    mockStarted(state, action: PayloadAction<RunningMock>) {
      state.progress.runningMock ??= action.payload;
    },
    mockUpdated(state, action: PayloadAction<RunningMock>) {
      if (state.progress.runningMock?.id === action.payload.id) {
        state.progress.runningMock = action.payload;
      }
    },
    mockDiscarded(state) {
      state.progress.runningMock = null;
    },
    mockAttemptDeleted(state, { payload }: PayloadAction<{ attemptId: string }>) {
      state.progress = removeMockSummaries(current(state).progress, [payload.attemptId]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (_state, { payload }) => ({
        progress: payload.progress,
        archive: EMPTY_ARCHIVE,
      }))
      .addCase(loadFailed, (state, { payload }) => {
        state.progress = payload.progress ?? state.progress;
      })
      .addCase(saveSucceeded, (state, { payload: { savedArchive } }) => {
        // Records are only appended, so the saved ones are at the front.
        state.archive.logChunks.splice(0, savedArchive.logChunks.length);
        state.archive.mockAttempts.splice(0, savedArchive.mockAttempts.length);
      })
      .addCase(damagedRecordsDiscarded, (state, { payload }) => {
        // Chunk indexes have no gaps, so an empty chunk replaces a damaged one.
        state.archive.logChunks.push(
          ...payload.logChunkIndexes.map(index => ({ index, logs: [] })),
        );
        state.progress = removeMockSummaries(current(state).progress, payload.mockAttemptIds);
      })
      .addCase(answerSubmitted, (state, { payload }) => {
        const { progress, archive } = current(state);
        return closeLogChunks({
          progress: recordAnswer(progress, questionBank, payload.answer),
          archive,
        });
      })
      .addCase(answerRated, (state, { payload }) => {
        state.progress = recordRating(current(state).progress, payload.ratedAnswer);
      })
      .addCase(mockSubmitted, (state, { payload }) => {
        const { progress, archive } = current(state);
        return closeLogChunks({
          progress: recordMockSubmission(progress, questionBank, payload),
          archive: { ...archive, mockAttempts: [...archive.mockAttempts, payload.attempt] },
        });
      }),
});

export const {
  bookmarkChanged,
  dailyChallengeCreated,
  mockAttemptDeleted,
  mockDiscarded,
  mockStarted,
  mockUpdated,
} = historySlice.actions;
