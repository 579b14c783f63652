import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { questionBank } from '../content';
import { getLanguageForLocale } from '../domain/questions/language';
import { createSettings } from '../domain/settings/settings';
import { ErrorReportQueue } from '../persistence/errorReportQueue';
import { Repository } from '../persistence/repository';
import type { Services } from '../services';
import { createSerialQueue } from '../services/serialQueue';
import { createClockState } from './clockSlice';
import { saveChanges } from './dataThunks';
import { rootReducer, type RootState, type ThunkDependencies } from './rootReducer';
import { selectProgress, selectSettings } from './selectors';

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const enqueueStorageTask = createSerialQueue();
  const dependencies: ThunkDependencies = {
    services,
    repository: new Repository(services, questionBank),
    errorReports: new ErrorReportQueue(services, enqueueStorageTask),
    enqueueStorageTask,
  };

  const autosave = createListenerMiddleware<RootState, AppDispatch>();
  autosave.startListening({
    predicate: (_action, state, previousState) =>
      selectProgress(state) !== selectProgress(previousState) ||
      selectSettings(state) !== selectSettings(previousState),
    effect: (_action, { dispatch }) => dispatch(saveChanges()),
  });

  const language = getLanguageForLocale(services.deviceInfo.getLocale());
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      clock: createClockState(services.clock.now()),
      settings: createSettings(services.ids.createUuid(), language),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state on every action. Immer already freezes it.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(autosave.middleware),
  });
}
