import { fireEvent, screen } from '@testing-library/react-native';

import { addAnswer, buildProgress, buildReviewCard, NOW } from '../../../../test/builders';
import {
  advanceTime,
  getButton,
  pressButton,
  pressElement,
  readSavedData,
  renderApp,
  resumeApp,
} from '../../../../test/renderApp';
import { completeQuestion, getShownQuestion } from '../../../../test/studyActions';
import { DAY_MS, parseLocalTime } from '../../../../test/time';
import { questionBank } from '../../../content';

const IN_TEN_DAYS = '2027-01-20';
const PACE_WARNING = /will still be unseen on exam day/;

const COMPLETED_CHALLENGE = {
  date: '2027-01-10',
  questionIds: ['sql-01', 'sql-02', 'sql-03', 'sql-04', 'sql-05'],
  answeredIds: ['sql-01', 'sql-02', 'sql-03', 'sql-04', 'sql-05'],
  completed: true,
};

describe('the exam-date chip', () => {
  it.each([
    [null, 'Set exam date'],
    ['2027-02-03', 'Exam in 24 days'],
    ['2027-01-11', 'Exam tomorrow'],
    ['2027-01-10', 'Exam today'],
    ['2027-01-09', 'Exam date passed'],
  ])('for the date %s reads "%s" and opens the exam plan', async (examDate, label) => {
    await renderApp({ settings: { examDate } });

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'Exam plan' })).toBeOnTheScreen();
  });

  it('counts down when the app resumes on the next day', async () => {
    const services = await renderApp({ settings: { examDate: IN_TEN_DAYS } });

    await resumeApp(services, parseLocalTime('2027-01-11 07:00'));

    expect(getButton('Exam in 9 days')).toBeOnTheScreen();
  });
});

describe('without an exam date', () => {
  it('says how many new questions to learn and how long they take', async () => {
    await renderApp();

    expect(screen.getByText('Learn 10 new questions today, about 8 min.')).toBeOnTheScreen();
  });

  it('adds the due questions to the review', async () => {
    const cards = ['sql-01', 'sql-02'].map(questionId => buildReviewCard({ questionId }));

    await renderApp({ progress: buildProgress({ cards }) });

    expect(screen.getByText('Review 12 questions today, about 9 min.')).toBeOnTheScreen();
  });
});

describe('with an exam in 10 days, 155 unseen questions and a new limit of 10', () => {
  const settings = { examDate: IN_TEN_DAYS };

  it('warns that the pace misses 55 questions', async () => {
    await renderApp({ settings });

    expect(
      screen.getByText('At 10 new a day, 55 questions will still be unseen on exam day.'),
    ).toBeOnTheScreen();
  });

  it('saves a limit of 16 in one tap, which ends the warning', async () => {
    const services = await renderApp({ settings });

    await pressButton('Raise to 16 new a day');

    expect((await readSavedData(services)).settings.newPerDay).toBe(16);
    expect(screen.queryByText(PACE_WARNING)).not.toBeOnTheScreen();
  });

  it('restores the limit of 10 on Undo', async () => {
    const services = await renderApp({ settings });

    await pressButton('Raise to 16 new a day');
    await pressButton('Undo');

    expect((await readSavedData(services)).settings.newPerDay).toBe(10);
  });

  it('hides the Undo toast when a session starts', async () => {
    await renderApp({ settings });

    await pressButton('Raise to 16 new a day');
    await pressButton('Start exam-day practice');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('ignores a second tap on the card that replaces the warning', async () => {
    await renderApp({ settings });

    fireEvent.press(getButton('Raise to 16 new a day'));
    await advanceTime(80);
    await pressButton('Start the daily challenge');

    expect(getButton('Exam in 10 days')).toBeOnTheScreen();
  });

  it('logs exam-day practice with the source drill', async () => {
    const services = await renderApp({ settings });

    await pressButton('Start exam-day practice');
    const question = await completeQuestion();

    const { progress } = await readSavedData(services);
    expect(progress.recentLogs).toMatchObject([{ questionId: question.id, source: 'drill' }]);
  });

  it('keeps the review as a second action', async () => {
    const services = await renderApp({ settings });

    await pressButton('Start review');
    await completeQuestion();

    expect((await readSavedData(services)).progress.recentLogs).toMatchObject([
      { source: 'review' },
    ]);
  });
});

describe('the pace fix', () => {
  it.each([
    [{ examDate: '2027-01-15' }, 'Raise to 31 new and 31 in all a day'],
    [{ examDate: '2027-01-15', newPerDay: 50 }, 'Raise the daily goal to 31'],
  ])('for %j reads "%s"', async (settings, label) => {
    await renderApp({ settings });

    expect(getButton(label)).toBeOnTheScreen();
  });

  it('says what stays unseen when no pace covers every question', async () => {
    await renderApp({ settings: { examDate: '2027-01-12' } });

    expect(screen.getByText('The fastest pace brings that down to 55.')).toBeOnTheScreen();
  });

  it('is not offered at the fastest pace', async () => {
    await renderApp({ settings: { examDate: '2027-01-12', newPerDay: 50, dailyGoal: 50 } });

    expect(screen.getByText(PACE_WARNING)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Raise/ })).not.toBeOnTheScreen();
  });
});

describe('with a past exam date', () => {
  const settings = { examDate: '2027-01-09' };

  it('plans the day as without a date', async () => {
    await renderApp({ settings });

    expect(screen.getByText('Learn 10 new questions today, about 8 min.')).toBeOnTheScreen();
    expect(screen.queryByText(PACE_WARNING)).not.toBeOnTheScreen();
  });

  it('clears the date when the learner has taken the exam', async () => {
    await renderApp({ settings });

    await pressButton('I’ve taken it');

    expect(getButton('Set exam date')).toBeOnTheScreen();
  });

  it('prompts for a new date until one is set', async () => {
    await renderApp({ settings });

    await pressButton('Set a new date');
    await pressButton('Wednesday, January 20');
    await pressButton('Back');

    expect(getButton('Exam in 10 days')).toBeOnTheScreen();
    expect(screen.queryByText(/exam date has passed/)).not.toBeOnTheScreen();
  });
});

describe('when the plan is done', () => {
  const settings = { newPerDay: 0 };

  it.each([
    [NOW + 600_000, '1 missed question is back for review in a few minutes.'],
    [NOW + DAY_MS, 'Next review: 1 question tomorrow.'],
    [NOW + 3 * DAY_MS, 'Next review: 1 question on Jan 13.'],
  ])('announces the review that is due at %d as "%s"', async (due, message) => {
    await renderApp({ settings, progress: buildProgress({ cards: [buildReviewCard({ due })] }) });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('does not show the done heading while the challenge is incomplete', async () => {
    await renderApp({ settings });

    expect(screen.getByText('Only the challenge is left')).toBeOnTheScreen();
  });

  it('offers the open challenge', async () => {
    const services = await renderApp({ settings });

    await pressButton('Take today’s challenge');
    await completeQuestion();

    expect((await readSavedData(services)).progress.dailyChallenge.answeredIds).toHaveLength(1);
  });

  it('offers a drill of the weakest topic after the challenge', async () => {
    const cards = questionBank.questions.map(({ id, topicId }) =>
      buildReviewCard({ questionId: id, due: NOW + DAY_MS, stability: topicId === 'sql' ? 1 : 99 }),
    );
    await renderApp({ progress: buildProgress({ cards, dailyChallenge: COMPLETED_CHALLENGE }) });

    await pressButton('Drill SQL');

    expect(getShownQuestion().topicId).toBe('sql');
  });

  it('offers a mock exam when no topic has anything to gain', async () => {
    const cards = questionBank.questions.map(({ id }) =>
      buildReviewCard({ questionId: id, lastReview: NOW, due: NOW + DAY_MS }),
    );

    await renderApp({ progress: buildProgress({ cards, dailyChallenge: COMPLETED_CHALLENGE }) });

    expect(getButton('Try a mock exam')).toBeOnTheScreen();
  });

  it('opens "All caught up" from the review button', async () => {
    await renderApp({ settings });

    await pressElement(screen.getByTestId('start-review'));

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('counts the daily goal as done before an exam', async () => {
    const progress = COMPLETED_CHALLENGE.questionIds.reduce(
      (answered, questionId) => addAnswer(answered, questionId),
      buildProgress({ dailyChallenge: COMPLETED_CHALLENGE }),
    );

    await renderApp({ progress, settings: { examDate: IN_TEN_DAYS, dailyGoal: 5 } });

    expect(screen.getByText('Today’s plan is done')).toBeOnTheScreen();
  });
});

it.each([
  ['the review', {}, '10'],
  ['exam-day practice', { examDate: IN_TEN_DAYS }, '10'],
  ['nothing', { newPerDay: 0 }, '0'],
])('keeps the fixed test ids when the plan recommends %s', async (_action, settings, newCount) => {
  await renderApp({ settings });

  expect(screen.getByTestId('due-count')).toHaveTextContent('0');
  expect(screen.getByTestId('new-count')).toHaveTextContent(newCount);
  expect(screen.getByTestId('current-streak')).toHaveTextContent('0');
  expect(screen.getByTestId('start-review')).toBeOnTheScreen();
});
