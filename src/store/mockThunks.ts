import { questionBank } from '../content';
import { createMock } from '../domain/mockExam/createMock';
import type { MockItem, RunningMock, SubmittedMock } from '../domain/mockExam/mockAttempt';
import { getRemainingMs, observeClock } from '../domain/mockExam/mockClock';
import { createMockSubmission } from '../domain/mockExam/submitMock';
import { mockSubmitted } from './events';
import { mockStarted, mockUpdated } from './historySlice';
import { readArchive } from './integrityThunks';
import type { AppThunk } from './rootReducer';
import { selectRunningMock } from './selectors';

/** Does nothing while another mock exam is running. */
export function startMock(): AppThunk {
  return (dispatch, _getState, { services: { ids, clock, random } }) => {
    dispatch(mockStarted(createMock(ids.createUuid(), questionBank, clock.now(), random)));
  };
}

/** Does nothing once the exam has been submitted, so a double tap records one attempt. */
export function submitMock(): AppThunk {
  return (dispatch, getState, { services: { ids, clock } }) => {
    const mock = selectRunningMock(getState());
    if (mock !== null) {
      const submission = createMockSubmission(mock, questionBank, clock.now(), () =>
        ids.createUuid(),
      );
      dispatch(mockSubmitted(submission));
    }
  };
}

/** Applies `update` and records the clock. If time has run out, submits the exam instead. */
function updateMock(update: (mock: RunningMock) => RunningMock, previousNow?: number): AppThunk {
  return (dispatch, getState, { services }) => {
    const mock = selectRunningMock(getState());
    if (mock === null) {
      return;
    }
    const now = services.clock.now();
    if (getRemainingMs(mock, now) === 0) {
      dispatch(submitMock());
    } else {
      dispatch(mockUpdated(update(observeClock(mock, now, previousNow))));
    }
  };
}

function updateCurrentItem(update: (item: MockItem) => MockItem): AppThunk {
  return updateMock(mock => ({
    ...mock,
    items: mock.items.map((item, index) => (index === mock.currentIndex ? update(item) : item)),
  }));
}

/** `previousNow` is an unsaved earlier clock reading; see `observeClock`. */
export function syncMockClock(previousNow?: number): AppThunk {
  return updateMock(mock => mock, previousNow);
}

export function chooseMockAnswer(chosenIndex: number | null): AppThunk {
  return updateCurrentItem(item => ({ ...item, chosenIndex }));
}

export function toggleMockFlag(): AppThunk {
  return updateCurrentItem(item => ({ ...item, flagged: !item.flagged }));
}

export function showMockQuestion(index: number): AppThunk {
  return updateMock(mock =>
    mock.items[index] === undefined ? mock : { ...mock, currentIndex: index },
  );
}

/** Rejects if the stored attempt is unreadable or damaged. */
export function loadMockAttempt(attemptId: string): AppThunk<Promise<SubmittedMock>> {
  return async (dispatch, getState, { repository }) =>
    getState().history.archive.mockAttempts.find(({ id }) => id === attemptId) ??
    dispatch(readArchive(() => repository.readMockAttempt(attemptId)));
}
