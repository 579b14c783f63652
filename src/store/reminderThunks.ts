import { getReminderTimestamps } from '../domain/reminders/reminderTimes';
import { getI18n } from '../i18n';
import type { ReminderSchedule } from '../services/reminders';
import { reportError } from './errorThunks';
import { reminderProblemChanged, selectReminderProblem } from './reminderSlice';
import type { AppThunk, RootState } from './rootReducer';
import { selectIsReady, selectProgress, selectSettings } from './selectors';
import { preferencesChanged } from './settingsSlice';

function createSchedule(state: RootState, now: number): ReminderSchedule {
  const { reminderTime, language } = selectSettings(state);
  const { lastCompletedDate } = selectProgress(state).streak;
  const { t } = getI18n(language);
  return {
    timestamps: getReminderTimestamps(reminderTime, lastCompletedDate, now),
    title: t('settings.notification.title'),
    body: t('settings.notification.body'),
    channelName: t('settings.notification.channelName'),
  };
}

function reportSyncFailure(error: unknown): AppThunk {
  return dispatch => {
    dispatch(reminderProblemChanged('syncFailed'));
    dispatch(reportError('reminders', error));
  };
}

/** Asks for permission, and turns the reminder on if it is granted. Never rejects. */
export function enableReminder(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const isPermitted = await services.reminders.requestPermission();
      dispatch(reminderProblemChanged(isPermitted ? null : 'permissionDenied'));
      dispatch(preferencesChanged({ reminderOn: isPermitted }));
    } catch (error) {
      dispatch(reportSyncFailure(error));
    }
  };
}

/**
 * Makes the phone's pending reminders match the state, and turns the reminder off if its permission
 * is gone. Idempotent; never rejects. Before the data is loaded, it leaves them as they are.
 */
export function syncReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { reminders, clock } }) => {
    if (!selectIsReady(getState())) {
      return;
    }
    try {
      const isPermitted = await reminders.hasPermission();
      // Read after the await, so that overlapping calls all apply the latest settings.
      const state = getState();
      const { reminderOn } = selectSettings(state);
      const isDenied =
        !isPermitted && (reminderOn || selectReminderProblem(state) === 'permissionDenied');
      dispatch(reminderProblemChanged(isDenied ? 'permissionDenied' : null));
      if (isDenied) {
        dispatch(preferencesChanged({ reminderOn: false }));
      }
      await (reminderOn && isPermitted
        ? reminders.schedule(createSchedule(state, clock.now()))
        : reminders.cancel());
    } catch (error) {
      dispatch(reportSyncFailure(error));
    }
  };
}
