import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  getTab,
  pressButton,
  readSavedData,
  renderApp,
  waitUntilIdle,
} from '../../../../test/renderApp';
import { chooseCorrectAnswer, getChoiceRow, getShownQuestion } from '../../../../test/studyActions';

/** The second tap lands on whatever is under the finger 80 ms after the first. */
async function tapTwice(firstTarget, getSecondTarget) {
  fireEvent.press(firstTarget);
  await advanceTime(80);
  fireEvent.press(getSecondTarget());
  await waitUntilIdle();
}

const getFirstChoice = () => screen.getAllByRole('radio')[0];
const getGoodButton = () => screen.getByRole('button', { name: /^Good/ });

async function readLogCount(services) {
  return (await readSavedData(services)).progress.recentLogs.length;
}

it('records one answer for two taps on a choice', async () => {
  const services = await renderApp();
  await pressButton('Start review');

  await tapTwice(getFirstChoice(), getFirstChoice);

  expect(await readLogCount(services)).toBe(1);
});

it('does not rate an answer with the second tap of a double tap', async () => {
  await renderApp();
  await pressButton('Start review');

  await tapTwice(getChoiceRow(getShownQuestion().correctIndex), getGoodButton);

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

it('leaves the next question unanswered after two taps on Good', async () => {
  const services = await renderApp();
  await pressButton('Start review');
  await chooseCorrectAnswer();

  await tapTwice(getGoodButton(), getFirstChoice);

  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
  expect(await readLogCount(services)).toBe(1);
});

it('leaves the first question unanswered after two taps on Start review', async () => {
  const services = await renderApp();

  await tapTwice(screen.getByRole('button', { name: 'Start review' }), getFirstChoice);

  expect(await readLogCount(services)).toBe(0);
});

it('stays on Home when the second tap after closing a session lands on a tab', async () => {
  await renderApp();
  await pressButton('Start review');

  await tapTwice(getButton('End session'), () => getTab('Heatmap'));

  expect(getTab('Home')).toBeSelected();
});

it('stays on Home when the second tap after closing a sheet lands on a tab', async () => {
  await renderApp();
  await pressButton('How is this calculated?');

  await tapTwice(getButton('Close'), () => getTab('Heatmap'));

  expect(getTab('Home')).toBeSelected();
});
