import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { canUndo, getCurrentAnswer, type StudySession } from '../domain/study/session';
import { answerRated, answerSubmitted, dataLoaded } from './events';

const EMPTY_SESSION: StudySession = {
  source: 'review',
  items: [],
  answers: [],
  currentIndex: 0,
  priorAnswerCount: 0,
  shownAt: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: EMPTY_SESSION,
  reducers: {
    sessionStarted(_state, action: PayloadAction<Omit<StudySession, 'answers' | 'currentIndex'>>) {
      return { ...EMPTY_SESSION, ...action.payload };
    },
    sessionAdvanced(state, action: PayloadAction<{ now: number }>) {
      if (getCurrentAnswer(state) !== undefined) {
        state.currentIndex += 1;
        state.shownAt = action.payload.now;
      }
    },
    undoRequested(state) {
      if (canUndo(state)) {
        state.currentIndex -= 1;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, () => EMPTY_SESSION)
      .addCase(answerSubmitted, (state, { payload: { answer, retryItem } }) => {
        state.answers.push(answer);
        if (retryItem !== null) {
          state.items.push(retryItem);
        }
      })
      .addCase(answerRated, (state, { payload }) => {
        state.answers[state.currentIndex] = payload.ratedAnswer;
      }),
});

export const { sessionAdvanced, sessionStarted, undoRequested } = sessionSlice.actions;
