import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ReminderProblem = 'permissionDenied' | 'syncFailed';

interface ReminderState {
  /** Why the phone's reminders differ from what the learner asked for. */
  problem: ReminderProblem | null;
}

const initialState: ReminderState = { problem: null };

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState,
  reducers: {
    reminderProblemChanged(state, action: PayloadAction<ReminderProblem | null>) {
      state.problem = action.payload;
    },
  },
  selectors: { selectReminderProblem: state => state.problem },
});

export const { reminderProblemChanged } = reminderSlice.actions;

export const { selectReminderProblem } = reminderSlice.selectors;
