import { type NavigationContainerRef, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';

import type { RunningMock } from '../domain/mockExam/mockAttempt';
import { getClockReading, getElapsedMs, getRemainingMs } from '../domain/mockExam/mockClock';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/useAppStore';
import { useLifecycle } from '../hooks/useLifecycle';
import { useMockTicks } from '../hooks/useMockTicks';
import { useServices } from '../hooks/useServices';
import { selectPendingMockResultId } from '../store/mockSelectors';
import { syncMockClock } from '../store/mockThunks';
import { selectRunningMock } from '../store/selectors';
import { mockResultOpened } from '../store/statusSlice';
import type { RootStackParamList } from './types';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** Submits `mock` at its deadline. An ordinary tick dispatches nothing, so it saves nothing. */
function DeadlineWatcher({ mock }: { mock: RunningMock }): null {
  const store = useAppStore();
  const { clock } = useServices();
  // Elapsed time rather than a clock reading, which would count a saved rollback a second time.
  const maxElapsedMs = useRef(0);

  const checkClock = ({ forceSave }: { forceSave: boolean }): void => {
    // `mock` is stale between a dispatch and the next render.
    const currentMock = selectRunningMock(store.getState()) ?? mock;
    const now = clock.now();
    maxElapsedMs.current = Math.max(maxElapsedMs.current, getElapsedMs(currentMock, now));
    const previousNow = getClockReading(currentMock, maxElapsedMs.current);
    if (forceSave || now < previousNow || getRemainingMs(currentMock, now) === 0) {
      store.dispatch(syncMockClock(previousNow));
    }
  };

  useMockTicks(mock, () => checkClock({ forceSave: false }));
  useLifecycle('background', () => checkClock({ forceSave: true }));
  useLifecycle('foreground', () => checkClock({ forceSave: true }));
  return null;
}

function useResumeAtLaunch(navigation: RootNavigation): void {
  const store = useAppStore();
  useEffect(() => {
    // An expired exam is already submitted: the effects of `DeadlineWatcher`, a child, run first.
    if (selectRunningMock(store.getState()) !== null) {
      navigation.navigate('MockExam');
    }
  }, [navigation, store]);
}

/** Runs after the render in which the exam screen stops preventing its own removal. */
function useOpenPendingResult(navigation: RootNavigation): void {
  const dispatch = useAppDispatch();
  const attemptId = useAppSelector(selectPendingMockResultId);
  useEffect(() => {
    const state = navigation.getRootState();
    if (attemptId === null || state === undefined) {
      return;
    }
    const routes = [
      ...state.routes.filter(({ name }) => name !== 'MockExam' && name !== 'MockSetup'),
      { key: `MockResult-${attemptId}`, name: 'MockResult', params: { attemptId } },
    ];
    navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
    dispatch(mockResultOpened());
  }, [attemptId, dispatch, navigation]);
}

/** Resumes, times and auto-submits a mock exam, whichever screen is open. */
export function MockExamWatcher(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const mock = useAppSelector(selectRunningMock);
  useResumeAtLaunch(navigation);
  useOpenPendingResult(navigation);
  return mock && <DeadlineWatcher key={mock.id} mock={mock} />;
}
