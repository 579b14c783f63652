import { screen } from '@testing-library/react-native';

import { buildProgress, buildReviewCard } from '../../../../test/builders';
import {
  getTab,
  pressButton,
  pressElement,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';
import { completeQuestions } from '../../../../test/studyActions';

const DISCLAIMER = /Teichaku is unofficial/;

describe('on a fresh install', () => {
  it('shows 0 due, 10 new and a streak of 0', async () => {
    await renderApp();

    expect(screen.getByLabelText('0 due')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 new')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 day streak, best 0')).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    await renderApp();

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('follows the language of the phone', async () => {
    await renderApp({ locale: 'ja-JP' });

    expect(screen.getByRole('button', { name: '学習を始める' })).toBeOnTheScreen();
  });
});

it('keeps the disclaimer dismissed after a relaunch', async () => {
  const services = await renderApp();

  await pressButton('Dismiss notice');
  await relaunchApp(services);

  expect(screen.queryByText(DISCLAIMER)).not.toBeOnTheScreen();
});

it('counts the cards that are due', async () => {
  const cards = ['sql-01', 'sql-02'].map(questionId => buildReviewCard({ questionId }));

  await renderApp({ progress: buildProgress({ cards }) });

  expect(screen.getByLabelText('2 due')).toBeOnTheScreen();
});

it('shows 7 new after three answers and a relaunch', async () => {
  const services = await renderApp();

  await pressButton('Start review');
  await completeQuestions(3);
  await relaunchApp(services);

  expect(screen.getByLabelText('7 new')).toBeOnTheScreen();
});

it.each(['Heatmap', 'Settings'])('links to the %s tab', async name => {
  await renderApp();

  const [link] = screen.getAllByRole('button', { name });
  await pressElement(link);

  expect(getTab(name)).toBeSelected();
});
