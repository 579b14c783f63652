import fc from 'fast-check';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';

import { createLargeHistory } from '../../dev/largeHistory';
import { NOW } from '../../test/builders';
import { countLogs } from '../../test/logCount';
import { launchDevice } from '../../test/TestDevice';
import { DAY_MS, HOUR_MS, setTimeZone } from '../../test/time';
import { questionBank } from '../content';
import { getCurrentItem } from '../domain/study/session';
import { toLocalDate } from '../domain/time/localDate';
import { resetProgress, saveChanges } from './dataThunks';
import { mockAttemptDeleted, mockDiscarded } from './historySlice';
import { submitMock, syncMockClock } from './mockThunks';
import { undoRequested } from './sessionSlice';
import { advanceSession, rateCurrentAnswer, startSession } from './studyThunks';

/** A dozen further logs close the first chunk. */
const HISTORY = createLargeHistory({ logCount: 240, studyDayCount: 2, mockCount: 1, now: NOW });
const PARAMETERS = { seed: 20270110, numRuns: 30 };
const TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'];
const REQUESTS = [
  { kind: 'review' },
  { kind: 'daily' },
  { kind: 'weakTopics' },
  { kind: 'topic', topicId: 'sql' },
];

/** Each step takes the device and the value drawn for it. */
const STEPS = {
  async runSession(device, { request, ratings }) {
    await device.dispatch(startSession(request));
    await STEPS.answerQuestions(device, ratings);
  },
  async answerQuestions(device, ratings) {
    for (const rating of ratings) {
      if (getCurrentItem(device.state.session) !== undefined) {
        await device.chooseAnswer(rating !== 'again');
        device.store.dispatch(rateCurrentAnswer(rating));
        await device.dispatch(advanceSession());
      }
    }
  },
  async undoRating(device) {
    device.store.dispatch(undoRequested());
    await device.dispatch(rateCurrentAnswer('easy'));
  },
  answerMock: (device, count) => device.answerMock(count),
  submitMock: device => device.dispatch(submitMock()),
  discardMock: device => device.dispatch(mockDiscarded()),
  deleteMock: device =>
    device.dispatch(mockAttemptDeleted({ attemptId: device.progress.mockSummaries[0]?.id })),
  async shiftClock(device, offsetMs) {
    device.now += offsetMs;
    await device.dispatch(syncMockClock());
  },
  changeTimeZone: (_device, timeZone) => setTimeZone(timeZone),
  failWrites(device, remainingWriteCount) {
    device.storage.maxWriteCount = device.storage.writeCount + remainingWriteCount;
  },
  async relaunchApp(device) {
    const { status, history, settings } = device.state;
    device.storage.maxWriteCount = Infinity;
    await device.launch();
    expect(device.state.status.load).toEqual({ phase: 'ready' });
    if (!status.hasSaveFailed) {
      expect(device.progress).toEqual(history.progress);
      expect(device.state.settings).toEqual(settings);
    }
  },
  resetProgress: device => Promise.allSettled([device.dispatch(resetProgress())]),
  restoreBackup: async device =>
    Promise.allSettled([device.restoreText(await device.exportText())]),
};

function createStep(name, valueArbitrary = fc.constant(null), weight = 1) {
  return { arbitrary: fc.tuple(fc.constant(name), valueArbitrary), weight };
}

const ratingsArbitrary = fc.array(fc.constantFrom('again', 'hard', 'good', 'easy'), {
  maxLength: 8,
});
const studyArbitrary = fc.record({
  request: fc.constantFrom(...REQUESTS),
  ratings: ratingsArbitrary,
});
const clockOffsetArbitrary = fc.oneof(
  fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
  fc.integer({ min: -3, max: 3 }).map(dayCount => dayCount * DAY_MS),
  fc.constantFrom(-400 * DAY_MS, 400 * DAY_MS),
);

const COMMON_STEPS = [
  createStep('runSession', studyArbitrary, 6),
  createStep('answerQuestions', ratingsArbitrary, 2),
  createStep('undoRating'),
  createStep('answerMock', fc.nat(12), 2),
  createStep('submitMock', undefined, 2),
  createStep('discardMock'),
  createStep('deleteMock'),
  createStep('shiftClock', clockOffsetArbitrary, 4),
  createStep('failWrites', fc.nat(4), 2),
  createStep('relaunchApp', undefined, 3),
  createStep('restoreBackup'),
];

const ALL_STEPS = [
  ...COMMON_STEPS,
  createStep('changeTimeZone', fc.constantFrom(...TIME_ZONES), 2),
  createStep('resetProgress'),
];

/** Runs random steps, a retry and a relaunch, then passes the progress and logs to `checkData`. */
function assertAfterSteps(stepArbitraries, checkData, history = HISTORY) {
  const stepsArbitrary = fc.array(fc.oneof(...stepArbitraries), { minLength: 15, maxLength: 25 });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      setTimeZone('Asia/Tokyo');
      const device = await launchDevice(history);
      for (const [name, value] of steps) {
        await STEPS[name](device, value);
      }
      device.storage.maxWriteCount = Infinity;
      await device.dispatch(saveChanges());
      await STEPS.relaunchApp(device);
      checkData(device.progress, (await device.readAllData()).reviewLogs);
    }),
    PARAMETERS,
  );
}

function recountResults(logs, getKey, windowSize) {
  return mapValues(groupBy(logs, getKey), group => ({
    attemptCount: group.length,
    recentResults: group.slice(-windowSize).map(log => log.correct),
  }));
}

function getLogDate(log) {
  return toLocalDate(log.answeredAt);
}

describe('after random actions, clock jumps, write failures and relaunches', () => {
  it('has only finite numbers in its cards, also across time zones and resets', async () => {
    await assertAfterSteps(ALL_STEPS, progress => {
      const numbers = Object.values(progress.cards).flatMap(card => [
        card.stability,
        card.difficulty,
        card.due,
      ]);
      expect(numbers.every(Number.isFinite)).toBe(true);
    });
  });

  it('has every log exactly once, also across time zones and resets', async () => {
    await assertAfterSteps(ALL_STEPS, (progress, logs) => {
      expect(logs).toHaveLength(countLogs(progress));
      expect(uniqBy(logs, 'id')).toHaveLength(logs.length);
    });
  });

  it('has summaries that equal a recount of the full log', async () => {
    await assertAfterSteps(COMMON_STEPS, (progress, logs) => {
      const getTopicId = log => questionBank.getQuestion(log.questionId).topicId;
      const getDailyCounts = field => pickBy(mapValues(progress.dailyTotals, field));
      const correctLogs = logs.filter(log => log.correct);
      const scheduledLogs = logs.filter(log => log.rating !== 'none');
      expect(progress.topicResults).toEqual(recountResults(logs, getTopicId, 20));
      expect(progress.questionResults).toEqual(recountResults(logs, 'questionId', 5));
      expect(getDailyCounts('answerCount')).toEqual(countBy(logs, getLogDate));
      expect(getDailyCounts('correctCount')).toEqual(countBy(correctLogs, getLogDate));
      expect(pickBy(mapValues(progress.cards, 'reps'))).toEqual(
        countBy(scheduledLogs, 'questionId'),
      );
    });
  });

  it('has introduced at most 10 cards a day in reviews, while the clock only advances', async () => {
    const reviewArbitrary = fc.record({
      request: fc.constant({ kind: 'review' }),
      ratings: ratingsArbitrary,
    });
    const steps = [
      createStep('runSession', reviewArbitrary, 6),
      createStep('answerQuestions', ratingsArbitrary, 3),
      createStep('undoRating'),
      createStep('shiftClock', fc.nat(DAY_MS), 2),
      createStep('failWrites', fc.nat(4)),
      createStep('relaunchApp', undefined, 2),
    ];
    const checkNewLimit = (_progress, logs) => {
      const newCounts = Object.values(countBy(uniqBy(logs, 'questionId'), getLogDate));
      expect(Math.max(...newCounts)).toBeLessThanOrEqual(10);
    };
    await assertAfterSteps(steps, checkNewLimit, {});
  });
});
