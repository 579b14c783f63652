import { screen } from '@testing-library/react-native';

import { addAnswer, buildProgress, buildReviewCard } from '../../../../test/builders';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { getShownQuestion } from '../../../../test/studyActions';
import { questionBank } from '../../../content';

/** The cards were answered 10 days ago, so the default stability of 10 gives a recall of 90%. */
function renderWithSeenQuestions(questions, cardOverrides = {}) {
  const cards = questions.map(({ id }) => buildReviewCard({ questionId: id, ...cardOverrides }));
  return renderApp({ progress: buildProgress({ cards }) });
}

it('hides the estimate at 19 seen questions', async () => {
  await renderWithSeenQuestions(questionBank.questions.slice(0, 19));

  expect(screen.getByLabelText('No estimated score yet')).toBeOnTheScreen();
  expect(screen.getByText('Study 1 more question to see it.')).toBeOnTheScreen();
});

it('shows the estimate at 20 seen questions', async () => {
  await renderWithSeenQuestions(questionBank.questions.slice(0, 20));

  expect(screen.getByLabelText(/^Estimated score \d+%, pass line 80%$/)).toBeOnTheScreen();
});

it.each([
  [1, 66, '14 points to the pass line'],
  [2.7, 80, 'Right on the pass line'],
  [5, 87, '7 points above the pass line'],
])('shows a stability of %d as %d percent and "%s"', async (stability, percent, gap) => {
  await renderWithSeenQuestions(questionBank.questions, { stability });

  expect(screen.getByLabelText(`Estimated score ${percent}%, pass line 80%`)).toBeOnTheScreen();
  expect(screen.getByText(gap)).toBeOnTheScreen();
});

it('drills the topic with the largest gain', async () => {
  await renderWithSeenQuestions(questionBank.questions.filter(({ topicId }) => topicId !== 'sql'));

  await pressButton('Drill this topic: SQL');

  expect(getShownQuestion().topicId).toBe('sql');
});

it('explains that the estimate does not predict a pass', async () => {
  await renderApp();

  await pressButton('How is this calculated?');

  expect(
    screen.getByText(/155 questions.*cannot tell you whether you will pass/),
  ).toBeOnTheScreen();
});

it('navigates to the estimate by area', async () => {
  const progress = questionBank.questions
    .slice(0, 20)
    .reduce((answered, { id }) => addAnswer(answered, id), buildProgress());
  await renderApp({ progress });

  await pressButton('See the estimate by area');

  expect(screen.getByRole('heading', { name: 'Readiness by area' })).toBeOnTheScreen();
});
