import { fireEvent, screen } from '@testing-library/react-native';

import { addAnswer, buildProgress } from '../../../../test/builders';
import {
  openTab,
  pressButton,
  pressElement,
  readSavedData,
  renderApp,
  waitUntilIdle,
} from '../../../../test/renderApp';
import { completeQuestions } from '../../../../test/studyActions';
import { questionBank } from '../../../content';
import { setBookmarked } from '../../../domain/progress/progress';

/** sql-01 is correct, sql-02 is missed and bookmarked, and security-01 is missed. */
function buildMixedProgress() {
  const progress = ['sql-02', 'security-01'].reduce(
    (updated, questionId) => addAnswer(updated, questionId, { correct: false }),
    addAnswer(buildProgress(), 'sql-01'),
  );
  return setBookmarked(progress, 'sql-02', true);
}

async function openSearch() {
  const services = await renderApp({ progress: buildMixedProgress() });
  await openTab('Bookmarks');
  await pressButton('Search all questions');
  return services;
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText('Try regression or SQL'), query);
  await waitUntilIdle();
}

function toggleFilter(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

async function chooseTopic(name) {
  await pressButton(/^Topic: /);
  await pressElement(screen.getByRole('radio', { name }));
}

function getListedIds() {
  const labels = screen
    .queryAllByLabelText(/ (Unseen|Missed|Correct)$/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return labels.map(label => questionBank.questions.find(({ stem }) => label.includes(stem.en)).id);
}

describe('the query', () => {
  it('finds Japanese text by half-width and full-width words in the English interface', async () => {
    await openSearch();

    await typeQuery('ﾃﾞｰﾀ定義言語　ａｌｔｅｒ');

    expect(getListedIds()).toEqual(['sql-01']);
  });

  it('offers all questions when nothing matches', async () => {
    await openSearch();
    await typeQuery('.*quokka');

    expect(screen.queryByRole('button', { name: 'Practise these' })).not.toBeOnTheScreen();
    await pressButton('Show all questions');

    expect(screen.getByText('155 questions')).toBeOnTheScreen();
  });

  it('is emptied by the clear button', async () => {
    await openSearch();
    await typeQuery('sql');

    await pressButton('Clear search');

    expect(screen.getByPlaceholderText('Try regression or SQL')).toHaveDisplayValue('');
  });

  it('is kept after a visit to an explanation', async () => {
    await openSearch();
    await typeQuery('データ定義言語 alter');

    await pressButton(/^SQL: /);
    await pressButton('Back');

    expect(getListedIds()).toEqual(['sql-01']);
  });
});

describe('the filters', () => {
  it.each([
    ['Bookmarked', ['sql-02']],
    ['Missed', ['sql-02', 'security-01']],
  ])('list the %s questions', async (name, expectedIds) => {
    await openSearch();

    await toggleFilter(name);

    expect(getListedIds()).toEqual(expectedIds);
  });

  it('replace Missed with Unseen, since no question is both', async () => {
    await openSearch();
    await toggleFilter('Missed');

    await toggleFilter('Unseen');

    expect(screen.getByText('152 questions')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Missed' })).not.toBeChecked();
  });

  it('combine a topic with a status', async () => {
    await openSearch();

    await toggleFilter('Missed');
    await chooseTopic('Security');

    expect(getListedIds()).toEqual(['security-01']);
  });

  it('are cleared from the no-results state, which keeps the query', async () => {
    await openSearch();
    await typeQuery('データ定義言語 alter');
    await chooseTopic('Security');

    await pressButton('Clear filters');

    expect(getListedIds()).toEqual(['sql-01']);
  });
});

it('bookmarks a result', async () => {
  const services = await openSearch();
  await typeQuery('データ定義言語 alter');

  await pressButton('Add bookmark');

  expect((await readSavedData(services)).progress.cards['sql-01'].bookmarked).toBe(true);
});

it('practises exactly the results', async () => {
  await openSearch();
  await toggleFilter('Missed');
  await pressButton('Practise these');

  const questions = await completeQuestions(2);

  expect(questions.map(({ id }) => id)).toEqual(['sql-02', 'security-01']);
  expect(screen.getByTestId('study-summary')).toBeOnTheScreen();
});
