import { addDays } from 'date-fns/addDays';

import { questionBank } from '../src/content';
import { getCurrentItem, type StudyRequest } from '../src/domain/study/session';
import type { Services } from '../src/services';
import { type AppStore, createAppStore } from '../src/store';
import { loadData, resetProgress, saveChanges } from '../src/store/dataThunks';
import { bookmarkChanged } from '../src/store/historySlice';
import { chooseMockAnswer, showMockQuestion, startMock, submitMock } from '../src/store/mockThunks';
import { selectProgress, selectRunningMock, selectSession } from '../src/store/selectors';
import { preferencesChanged } from '../src/store/settingsSlice';
import {
  advanceSession,
  rateCurrentAnswer,
  startSession,
  submitAnswer,
} from '../src/store/studyThunks';
import { createSeededRandom } from '../test/random';
import { getChoiceIndex } from '../test/simulateAnswer';

const STUDY_DAY_COUNT = 14;
const REVIEW_DAY_COUNT = 9;
const SKIPPED_DAYS_AGO = [5, 6];
const MOCK_DAYS_AGO = [10, 7, 4, 2];
const WEAK_TOPIC_IDS = ['hypothesis-testing', 'math-basics', 'ethics-privacy', 'sql'];
const BOOKMARKED_IDS = ['sql-03', 'probability-03', 'model-evaluation-01', 'security-04'];
const STUDY_ANSWER_MS = 25_000;
const MOCK_ANSWER_MS = 55_000;

/** Runs whole sessions through the app's store, on a simulated clock, as the screens would. */
class SampleLearner {
  now = 0;
  readonly store: AppStore;
  private readonly random = createSeededRandom(7);

  constructor(services: Services) {
    this.store = createAppStore({
      ...services,
      clock: { now: () => this.now },
      random: this.random,
    });
  }

  completeSession(request: StudyRequest): void {
    const { dispatch, getState } = this.store;
    dispatch(startSession(request));
    let item = getCurrentItem(selectSession(getState()));
    while (item !== undefined) {
      this.now += STUDY_ANSWER_MS;
      dispatch(submitAnswer(this.chooseAnswer(item.questionId)));
      dispatch(rateCurrentAnswer('good'));
      dispatch(advanceSession());
      item = getCurrentItem(selectSession(getState()));
    }
  }

  completeMock(): void {
    const { dispatch, getState } = this.store;
    dispatch(startMock());
    selectRunningMock(getState())?.items.forEach(({ questionId }, index) => {
      this.now += MOCK_ANSWER_MS;
      dispatch(showMockQuestion(index));
      dispatch(chooseMockAnswer(this.chooseAnswer(questionId)));
    });
    dispatch(submitMock());
  }

  private chooseAnswer(questionId: string): number {
    const question = questionBank.getQuestion(questionId);
    const isSeen = questionId in selectProgress(this.store.getState()).questionResults;
    const accuracy = (isSeen ? 0.9 : 0.55) - (WEAK_TOPIC_IDS.includes(question.topicId) ? 0.35 : 0);
    return getChoiceIndex(question, this.random() < accuracy);
  }
}

/** Replaces the stored progress with two weeks of study that ended yesterday. */
export async function storeSampleProgress(services: Services): Promise<void> {
  const learner = new SampleLearner(services);
  const { dispatch } = learner.store;
  await dispatch(loadData());
  await dispatch(resetProgress());
  for (let daysAgo = STUDY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    learner.now = addDays(services.clock.now(), -daysAgo).setHours(20, 0, 0, 0);
    if (!SKIPPED_DAYS_AGO.includes(daysAgo)) {
      learner.completeSession({ kind: 'daily' });
      if (daysAgo <= REVIEW_DAY_COUNT) {
        learner.completeSession({ kind: 'review' });
      }
    }
    if (MOCK_DAYS_AGO.includes(daysAgo)) {
      learner.completeMock();
    }
  }
  BOOKMARKED_IDS.forEach(questionId => dispatch(bookmarkChanged({ questionId, bookmarked: true })));
  dispatch(preferencesChanged({ disclaimerDismissed: true }));
  await dispatch(saveChanges());
}
