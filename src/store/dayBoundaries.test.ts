import { buildProgress } from '../../test/builders';
import { launchDevice } from '../../test/TestDevice';
import { setTimeZone } from '../../test/time';
import { getCurrentChallenge } from '../domain/dailyChallenge/dailyChallenge';
import { getActiveStreakLength } from '../domain/dailyChallenge/streak';
import { selectReviewQueue, selectToday } from './selectors';

function launchWithStreak(lastCompletedDate) {
  const streak = { current: 4, best: 4, lastCompletedDate };
  return launchDevice({ progress: buildProgress({ streak }) });
}

async function completeChallenge(device, dateTime) {
  device.setTime(dateTime);
  await device.runSession({ kind: 'daily' });
}

function getDayStatus({ state, progress }) {
  const today = selectToday(state);
  return {
    challenge: getCurrentChallenge(progress, today),
    streak: getActiveStreakLength(progress.streak, today),
    newCount: selectReviewQueue(state).newIds.length,
  };
}

describe('the next day', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithStreak('2027-01-09');
    await device.runSession({ kind: 'review' });
    await device.runSession({ kind: 'daily' });
  });

  it('has not begun at 23:59', () => {
    device.setTime('2027-01-10 23:59');
    expect(getDayStatus(device)).toMatchObject({ challenge: { completed: true }, newCount: 0 });
  });

  it('begins at 00:00 while the app stays open', () => {
    device.setTime('2027-01-11 00:00');
    expect(getDayStatus(device)).toEqual({ challenge: null, streak: 5, newCount: 10 });
  });

  it('has begun at a relaunch at 07:00', async () => {
    device.setTime('2027-01-11 07:00');
    await device.launch();
    expect(getDayStatus(device)).toEqual({ challenge: null, streak: 5, newCount: 10 });
  });
});

describe('a challenge that runs from 23:58 to 00:02', () => {
  it('credits the day on which it started', async () => {
    const device = await launchWithStreak('2027-01-09');
    device.setTime('2027-01-10 23:58');
    await device.runSession({ kind: 'daily' }, 3);
    device.setTime('2027-01-11 00:02');
    await device.answerQuestions();
    expect(device.progress.streak.lastCompletedDate).toBe('2027-01-10');
    expect(getDayStatus(device)).toMatchObject({ challenge: null, streak: 5 });
  });
});

describe('the start of daylight saving time in New York', () => {
  it('continues the streak at 23:50 and again at 00:10', async () => {
    setTimeZone('America/New_York');
    const device = await launchWithStreak('2027-03-13');
    await completeChallenge(device, '2027-03-14 23:50');
    expect(getDayStatus(device).streak).toBe(5);
    await completeChallenge(device, '2027-03-15 00:10');
    expect(getDayStatus(device).streak).toBe(6);
  });
});

describe('a move from Tokyo on January 11 to Los Angeles on January 10', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithStreak('2027-01-10');
    await completeChallenge(device, '2027-01-11 08:00');
    await device.runSession({ kind: 'review' });
    setTimeZone('America/Los_Angeles');
  });

  it.each(['2027-01-10 15:05', '2027-01-11 20:00'])(
    'keeps the challenge completed at %s',
    dateTime => {
      device.setTime(dateTime);
      expect(getDayStatus(device)).toMatchObject({
        challenge: { date: '2027-01-11', completed: true },
        streak: 5,
        newCount: 0,
      });
    },
  );

  it('continues the streak on January 12', async () => {
    await completeChallenge(device, '2027-01-12 09:00');
    expect(getDayStatus(device).streak).toBe(6);
  });
});

describe('a clock that is corrected after a challenge in 2028', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithStreak('2027-01-09');
    await completeChallenge(device, '2028-01-10 09:00');
    await device.runSession({ kind: 'review' }, 2);
    device.setTime('2027-01-10 09:10');
    await device.launch();
  });

  it("makes today's challenge and new cards available", () => {
    expect(getDayStatus(device)).toMatchObject({ challenge: null, newCount: 10 });
  });

  it('makes the cards answered in 2028 due', () => {
    expect(selectReviewQueue(device.state).dueIds).toHaveLength(7);
  });

  it('leaves no card due after one review', async () => {
    await device.runSession({ kind: 'review' });
    expect(selectReviewQueue(device.state).dueIds).toEqual([]);
  });

  it('keeps the best streak', async () => {
    await device.runSession({ kind: 'daily' });
    expect(device.progress.streak).toEqual({
      current: 1,
      best: 4,
      lastCompletedDate: '2027-01-10',
    });
  });
});
