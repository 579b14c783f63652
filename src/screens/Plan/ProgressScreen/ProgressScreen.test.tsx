import { screen } from '@testing-library/react-native';

import { buildProgress, buildReviewCard, NOW } from '../../../../test/builders';
import { getButton, pressButton, renderApp } from '../../../../test/renderApp';
import { completeQuestion } from '../../../../test/studyActions';
import { DAY_MS } from '../../../../test/time';
import { questionBank } from '../../../content';

const DAILY_TOTALS = {
  '2026-12-31': { answerCount: 10, correctCount: 4, challengeCompleted: false },
  '2027-01-08': { answerCount: 20, correctCount: 17, challengeCompleted: true },
};

async function openProgress(cards = []) {
  await renderApp({ progress: buildProgress({ cards, dailyTotals: DAILY_TOTALS }) });
  await pressButton('Progress');
}

it('replaces the empty state after the first answer', async () => {
  await renderApp();
  await pressButton('Progress');
  expect(screen.getByText('Your progress starts here')).toBeOnTheScreen();

  await pressButton('Start review');
  await completeQuestion();
  await pressButton('End session');

  expect(screen.getByLabelText('Learning: 1 question')).toBeOnTheScreen();
  expect(getButton('Today, Sunday, January 10: 1 answer, 100% correct')).toBeOnTheScreen();
});

it('shows the days studied, the answers and the accuracy', async () => {
  await openProgress();

  expect(screen.getByLabelText('Days studied: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answers: 30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 70%')).toBeOnTheScreen();
});

it('counts the questions of each stage', async () => {
  await openProgress([
    buildReviewCard({ questionId: 'sql-01', stability: 40 }),
    buildReviewCard({ questionId: 'sql-02' }),
    buildReviewCard({ questionId: 'sql-03' }),
  ]);

  expect(screen.getByLabelText('Retained: 1 question')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reviewing: 2 questions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Learning: 0 questions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not seen yet: 152 questions')).toBeOnTheScreen();
});

describe('readiness by area', () => {
  it('estimates a studied area from recall and an unseen one from guessing', async () => {
    const questions = questionBank.getAreaQuestions('data-science');

    await openProgress(
      questions.map(({ id }) => buildReviewCard({ questionId: id, stability: 5 })),
    );

    expect(screen.getByLabelText('Data Science: estimated 87%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Foundation: estimated 25%')).toBeOnTheScreen();
  });

  it('is hidden until 20 questions are seen', async () => {
    await openProgress([buildReviewCard()]);

    expect(screen.getByLabelText('1 of 20 questions seen')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/estimated/)).not.toBeOnTheScreen();
  });
});

describe('the review forecast', () => {
  it('shows how many reviews fall due on each day', async () => {
    await openProgress([
      buildReviewCard({ questionId: 'sql-01' }),
      buildReviewCard({ questionId: 'sql-02', due: NOW + 6 * DAY_MS }),
      buildReviewCard({ questionId: 'sql-03', due: NOW + 6 * DAY_MS }),
    ]);

    expect(screen.getByLabelText('Sunday, January 10: 1 due')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday, January 16: 2 due')).toBeOnTheScreen();
  });

  it('shows a message when nothing falls due', async () => {
    await openProgress([buildReviewCard({ due: NOW + 7 * DAY_MS })]);

    expect(screen.getByText('Nothing falls due in these days.')).toBeOnTheScreen();
  });
});

describe('the study calendar', () => {
  it('shows the totals of the tapped day', async () => {
    await openProgress();

    await pressButton(/^Friday, January 8/);

    expect(screen.getByText('20 answers, 85% correct, challenge done')).toBeOnTheScreen();
  });

  it('marks only the tapped day as selected for screen readers', async () => {
    await openProgress();

    await pressButton(/^Friday, January 8/);

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      /^Friday, January 8/,
    );
  });

  it('spans the months from the first answer to today', async () => {
    await openProgress();
    expect(getButton('Next month')).toBeDisabled();

    await pressButton('Previous month');

    expect(getButton('Thursday, December 31: 10 answers, 40% correct')).toBeEnabled();
    expect(getButton('Previous month')).toBeDisabled();
  });
});
