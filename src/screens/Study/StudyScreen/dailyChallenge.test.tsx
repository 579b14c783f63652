import { screen } from '@testing-library/react-native';

import { addAnswer, buildProgress } from '../../../../test/builders';
import {
  advanceTime,
  pressButton,
  readSavedData,
  relaunchApp,
  renderApp,
  resumeApp,
} from '../../../../test/renderApp';
import {
  completeQuestion,
  completeQuestions,
  getShownQuestion,
} from '../../../../test/studyActions';
import { MINUTE_MS, parseLocalTime, setTimeZone } from '../../../../test/time';

const QUESTION_IDS = ['sql-01', 'sql-02', 'sql-03', 'sql-04', 'sql-05'];
const NOT_STARTED = 'Not started · 5 questions';

function buildStreak(current, lastCompletedDate) {
  return { current, best: current, lastCompletedDate };
}

function buildChallenge(date, answeredCount) {
  const answeredIds = QUESTION_IDS.slice(0, answeredCount);
  return { date, questionIds: QUESTION_IDS, answeredIds, completed: answeredCount === 5 };
}

/** The challenge of `date` is done, on a streak of 5, and the new limit is used up. */
function buildCompletedDay(date) {
  return buildProgress({
    dailyChallenge: buildChallenge(date, 5),
    streak: buildStreak(5, date),
    newCardUsage: { date, count: 10 },
  });
}

async function completeChallenge() {
  await pressButton('Start the daily challenge');
  await completeQuestions(5);
  await pressButton('Done');
}

it('resumes the same five questions, with two remaining, after a relaunch', async () => {
  const services = await renderApp();
  await pressButton('Start the daily challenge');
  const { questionIds } = (await readSavedData(services)).progress.dailyChallenge;
  const firstQuestions = await completeQuestions(3);

  await relaunchApp(services);

  expect(screen.getByText('In progress · 2 left')).toBeOnTheScreen();
  await pressButton('Resume the daily challenge');
  expect(screen.getByText('4 / 5')).toBeOnTheScreen();
  const lastQuestions = await completeQuestions(2);
  expect([...firstQuestions, ...lastQuestions].map(({ id }) => id)).toEqual(questionIds);
});

it('schedules the answered cards without using the new limit', async () => {
  const services = await renderApp();
  await pressButton('Start the daily challenge');

  const { id } = await completeQuestion();
  await pressButton('End session');

  expect((await readSavedData(services)).progress.cards[id].state).toBe('learning');
  expect(screen.getByLabelText('10 new')).toBeOnTheScreen();
});

it('shows the completion summary after the fifth answer, even a wrong one', async () => {
  await renderApp({ progress: buildProgress({ dailyChallenge: buildChallenge('2027-01-10', 4) }) });
  await pressButton('Resume the daily challenge');

  await completeQuestion({ correct: false });

  expect(screen.getByRole('heading', { name: 'Challenge complete!' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday, January 10: challenge done')).toBeOnTheScreen();
});

describe('the summary of a resumed challenge', () => {
  async function finishAfterOneEarlierMiss() {
    const progress = QUESTION_IDS.slice(0, 4).reduce(
      (answered, id) => addAnswer(answered, id, { source: 'daily', correct: id !== 'sql-01' }),
      buildProgress({ dailyChallenge: buildChallenge('2027-01-10', 0) }),
    );
    await renderApp({ progress });
    await pressButton('Resume the daily challenge');
    await completeQuestion();
  }

  it('counts all five answers', async () => {
    await finishAfterOneEarlierMiss();

    expect(screen.getByLabelText('Answered: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 80%')).toBeOnTheScreen();
  });

  it('offers the earlier miss again', async () => {
    await finishAfterOneEarlierMiss();

    await pressButton('Try these again');

    expect(getShownQuestion().id).toBe('sql-01');
  });
});

describe('the streak', () => {
  it('rises from 4 to 5 on the day after the last completion', async () => {
    await renderApp({ progress: buildProgress({ streak: buildStreak(4, '2027-01-09') }) });

    await completeChallenge();

    expect(screen.getByLabelText('5 day streak, best 5')).toBeOnTheScreen();
  });

  it('shows 0 once a day has been missed', async () => {
    await renderApp({ progress: buildProgress({ streak: buildStreak(4, '2027-01-07') }) });

    expect(screen.getByLabelText('0 day streak, best 4')).toBeOnTheScreen();
  });

  it('restarts at 1 when the last completion was three days ago', async () => {
    await renderApp({ progress: buildProgress({ streak: buildStreak(4, '2027-01-07') }) });

    await completeChallenge();

    expect(screen.getByLabelText('1 day streak, best 4')).toBeOnTheScreen();
  });

  it('credits the day on which a challenge that ends after midnight was started', async () => {
    const progress = buildProgress({
      streak: buildStreak(4, '2027-01-09'),
      dailyChallenge: buildChallenge('2027-01-10', 4),
    });
    await renderApp({ progress, now: parseLocalTime('2027-01-10 23:58') });
    await pressButton('Resume the daily challenge');

    await advanceTime(4 * MINUTE_MS);
    await completeQuestion();
    await pressButton('Done');

    expect(screen.getByLabelText('5 day streak, best 5')).toBeOnTheScreen();
    expect(screen.getByText(NOT_STARTED)).toBeOnTheScreen();
  });
});

describe('a new day', () => {
  function expectNewDay() {
    expect(screen.getByText(NOT_STARTED)).toBeOnTheScreen();
    expect(screen.getByLabelText('10 new')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 day streak, best 5')).toBeOnTheScreen();
  }

  it('begins when the app is resumed the next morning', async () => {
    const services = await renderApp({ progress: buildCompletedDay('2027-01-10') });

    await resumeApp(services, parseLocalTime('2027-01-11 07:00'));

    expectNewDay();
  });

  it('begins at midnight while Home stays open', async () => {
    const now = parseLocalTime('2027-01-10 23:59:30');
    await renderApp({ progress: buildCompletedDay('2027-01-10'), now });

    await advanceTime(30_000);

    expectNewDay();
  });

  it('does not begin when a change of time zone moves the date back', async () => {
    const now = parseLocalTime('2027-01-11 08:00');
    const services = await renderApp({ progress: buildCompletedDay('2027-01-11'), now });

    setTimeZone('America/Los_Angeles');
    await resumeApp(services);

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 new')).toBeOnTheScreen();
  });
});

it('offers today’s challenge and keeps the best streak after a wrong year is corrected', async () => {
  await renderApp({ progress: buildCompletedDay('2028-01-10') });

  expect(screen.getByText(NOT_STARTED)).toBeOnTheScreen();
  expect(screen.getByLabelText('0 day streak, best 5')).toBeOnTheScreen();
});
