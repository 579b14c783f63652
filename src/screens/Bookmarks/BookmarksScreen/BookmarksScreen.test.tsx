import { fireEvent, screen } from '@testing-library/react-native';

import { buildProgress, buildReviewCard } from '../../../../test/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';
import { completeQuestions } from '../../../../test/studyActions';
import { questionBank } from '../../../content';

async function openBookmarks(questionIds = ['sql-01', 'security-01']) {
  const cards = questionIds.map(questionId => buildReviewCard({ questionId, bookmarked: true }));
  const services = await renderApp({ progress: buildProgress({ cards }) });
  await openTab('Bookmarks');
  return services;
}

function getRemoveButtons() {
  return screen.getAllByRole('button', { name: /^Remove bookmark: / });
}

function getListedTopics() {
  return screen
    .queryAllByText(/^(SQL|Security)$/)
    .map(({ props }) => [props.children].flat().join(''));
}

it('navigates from the empty state to all questions', async () => {
  await openBookmarks([]);

  await pressButton('Browse questions');

  expect(screen.getByText('155 questions')).toBeOnTheScreen();
});

it('lists the bookmarked questions', async () => {
  await openBookmarks();

  expect(getListedTopics()).toEqual(['SQL', 'Security']);
});

it('renders only the first rows of a long list', async () => {
  await openBookmarks(questionBank.questions.map(({ id }) => id));

  expect(screen.getByRole('heading', { name: '155 saved questions' })).toBeOnTheScreen();
  expect(getRemoveButtons()).toHaveLength(10);
});

it('opens the explanation of a question', async () => {
  await openBookmarks();

  await pressButton(/^SQL: /);

  expect(screen.getByText(questionBank.getQuestion('sql-01').choiceNotes[1].en)).toBeOnTheScreen();
});

it('drops a question that was unmarked in its explanation', async () => {
  await openBookmarks();
  await pressButton(/^SQL: /);

  await pressButton('Remove bookmark');
  await pressButton('Back');

  expect(getListedTopics()).toEqual(['Security']);
});

it('keeps a removal after a relaunch', async () => {
  const services = await openBookmarks();

  await pressElement(getRemoveButtons()[0]);
  await relaunchApp(services);
  await openTab('Bookmarks');

  expect(getListedTopics()).toEqual(['Security']);
});

it('returns a removed bookmark to its position on Undo', async () => {
  await openBookmarks();
  await pressElement(getRemoveButtons()[0]);

  await pressButton('Undo');

  expect(getListedTopics()).toEqual(['SQL', 'Security']);
});

it.each([
  ['the next row', () => getRemoveButtons()[0]],
  ['Undo', () => screen.getByRole('button', { name: 'Undo' })],
])('ignores the second tap of a double tap when it lands on %s', async (_name, getTarget) => {
  await openBookmarks();

  fireEvent.press(getRemoveButtons()[0]);
  await advanceTime(80);
  await pressElement(getTarget());

  expect(getListedTopics()).toEqual(['Security']);
});

it('practises exactly the bookmarked questions', async () => {
  await openBookmarks();
  await pressButton('Practise these');

  const questions = await completeQuestions(2);

  expect(questions.map(({ id }) => id)).toEqual(['sql-01', 'security-01']);
  expect(screen.getByTestId('study-summary')).toBeOnTheScreen();
});
