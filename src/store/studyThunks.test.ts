import { createLargeHistory } from '../../dev/largeHistory';
import { NOW } from '../../test/builders';
import { launchDevice } from '../../test/TestDevice';
import { parseLocalTime } from '../../test/time';
import { getCurrentItem, getMissedLogs } from '../domain/study/session';
import { bookmarkChanged } from './historySlice';
import { submitMock } from './mockThunks';
import { selectReviewQueue } from './selectors';
import { undoRequested } from './sessionSlice';
import { preferencesChanged } from './settingsSlice';
import { advanceSession, rateCurrentAnswer, startSession, submitAnswer } from './studyThunks';

const DRILL = { kind: 'questions', questionIds: ['sql-01', 'sql-02', 'sql-03'] };

async function launchSession(request) {
  const device = await launchDevice();
  await device.dispatch(startSession(request));
  return device;
}

function getSessionIds(device) {
  return device.state.session.items.map(item => item.questionId);
}

describe('startSession', () => {
  it('serves due cards before new ones', async () => {
    const device = await launchDevice();
    await device.runSession(DRILL, 2);
    device.setTime('2027-01-13 09:00');
    await device.dispatch(startSession({ kind: 'review' }));
    expect(getSessionIds(device).slice(0, 2)).toEqual(['sql-01', 'sql-02']);
    expect(getSessionIds(device)).toHaveLength(12);
  });

  it('resumes the same challenge after a relaunch', async () => {
    const device = await launchSession({ kind: 'daily' });
    const questionIds = getSessionIds(device);
    await device.answerQuestions(3);
    await device.launch();
    await device.dispatch(startSession({ kind: 'daily' }));
    expect(getSessionIds(device)).toEqual(questionIds.slice(3));
    expect(device.state.session.priorAnswerCount).toBe(3);
  });

  it('stores the challenge before its first answer', async () => {
    const device = await launchSession({ kind: 'daily' });
    const questionIds = getSessionIds(device);
    expect((await device.launch()).progress.dailyChallenge.questionIds).toEqual(questionIds);
  });

  it('leaves a retired question out of a drill', async () => {
    const device = await launchSession({ kind: 'questions', questionIds: ['retired', 'sql-01'] });
    expect(getSessionIds(device)).toEqual(['sql-01']);
  });
});

describe('submitAnswer', () => {
  it('saves a correct answer as Hard before it is rated', async () => {
    const device = await launchSession(DRILL);
    device.now += 12_000;
    await device.chooseAnswer();
    expect((await device.launch()).progress.recentLogs).toMatchObject([
      { questionId: 'sql-01', source: 'drill', rating: 'hard', elapsedMs: 12_000 },
    ]);
  });

  it('leaves 7 new cards after three answers and a relaunch', async () => {
    const device = await launchDevice();
    await device.runSession({ kind: 'review' }, 3);
    expect(selectReviewQueue((await device.launch()).state).newIds).toHaveLength(7);
  });

  it('logs one answer for two taps on a choice', async () => {
    const device = await launchSession(DRILL);
    await Promise.all([device.dispatch(submitAnswer(0)), device.dispatch(submitAnswer(1))]);
    expect(device.progress.recentLogs).toMatchObject([{ chosenIndex: 0 }]);
  });

  it('repeats a missed review question after the others until it is correct', async () => {
    const device = await launchDevice();
    await device.dispatch(preferencesChanged({ newPerDay: 2 }));
    await device.dispatch(startSession({ kind: 'review' }));
    const [firstId, secondId] = getSessionIds(device);
    for (const correct of [false, true, false, true]) {
      await device.chooseAnswer(correct);
      await device.dispatch(advanceSession());
    }
    expect(getSessionIds(device)).toEqual([firstId, secondId, firstId, firstId]);
    expect(getCurrentItem(device.state.session)).toBeUndefined();
    expect(getMissedLogs(device.state.session.answers.map(({ log }) => log))).toHaveLength(1);
  });

  it('does not repeat a missed drill question', async () => {
    const device = await launchSession(DRILL);
    await device.chooseAnswer(false);
    expect(getSessionIds(device)).toHaveLength(3);
  });
});

describe('rateCurrentAnswer', () => {
  it('advances one question for two taps on Good', async () => {
    const device = await launchSession(DRILL);
    await device.chooseAnswer();
    await device.dispatch(rateCurrentAnswer('good'));
    await device.dispatch(rateCurrentAnswer('good'));
    expect(device.state.session).toMatchObject({ currentIndex: 1, answers: [{}] });
  });

  it('does not rate a wrong answer', async () => {
    const device = await launchSession(DRILL);
    await device.chooseAnswer(false);
    await device.dispatch(rateCurrentAnswer('easy'));
    expect(device.progress.recentLogs).toMatchObject([{ rating: 'again' }]);
  });

  it('keeps a bookmark that was set after the answer', async () => {
    const device = await launchSession(DRILL);
    await device.chooseAnswer();
    await device.dispatch(bookmarkChanged({ questionId: 'sql-01', bookmarked: true }));
    await device.dispatch(rateCurrentAnswer('good'));
    expect(device.progress.cards['sql-01'].bookmarked).toBe(true);
  });

  it('counts the interval from the answer when the rating comes after midnight', async () => {
    const device = await launchSession(DRILL);
    await device.chooseAnswer();
    device.setTime('2027-01-11 00:01');
    await device.dispatch(rateCurrentAnswer('good'));
    expect(device.progress.cards['sql-01'].due).toBe(parseLocalTime('2027-01-13 00:00'));
  });
});

describe('undoRequested', () => {
  it('lets the previous answer be rated again without a second log', async () => {
    const device = await launchDevice();
    await device.runSession(DRILL, 1);
    await device.dispatch(undoRequested());
    await device.dispatch(rateCurrentAnswer('easy'));
    expect(device.progress.cards['sql-01']).toMatchObject({ stability: 15.69105, reps: 1 });
    expect(device.progress.recentLogs).toMatchObject([{ rating: 'easy' }]);
  });

  it('undoes only the latest answer', async () => {
    const device = await launchDevice();
    await device.runSession(DRILL, 2);
    await device.dispatch(undoRequested());
    await device.dispatch(undoRequested());
    expect(device.state.session.currentIndex).toBe(1);
  });

  it('still changes the last log of a full chunk after a mock exam is submitted', async () => {
    const device = await launchDevice(
      createLargeHistory({ logCount: 199, studyDayCount: 2, mockCount: 0, now: NOW }),
    );
    await device.answerMock(50);
    await device.runSession(DRILL, 1);
    await device.dispatch(submitMock());
    await device.dispatch(undoRequested());
    await device.dispatch(rateCurrentAnswer('easy'));
    expect((await device.readAllData()).reviewLogs[199].rating).toBe('easy');
  });
});
