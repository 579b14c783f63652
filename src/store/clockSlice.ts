import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type LocalDate, toLocalDate } from '../domain/time/localDate';
import { answerSubmitted } from './events';

/** The latest clock reading, so that selectors stay pure. `today` also tracks the time zone. */
export interface ClockState {
  now: number;
  today: LocalDate;
}

export function createClockState(now: number): ClockState {
  return { now, today: toLocalDate(now) };
}

export const clockSlice = createSlice({
  name: 'clock',
  // `createAppStore` preloads the real time.
  initialState: createClockState(0),
  reducers: {
    clockTicked: (_state, action: PayloadAction<{ now: number }>) =>
      createClockState(action.payload.now),
  },
  extraReducers: builder =>
    builder.addCase(answerSubmitted, (_state, { payload }) =>
      createClockState(payload.answer.log.answeredAt),
    ),
});

export const { clockTicked } = clockSlice.actions;
