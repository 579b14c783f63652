import { act, fireEvent, screen } from '@testing-library/react-native';

import { continueLater, renderRunningMock } from '../../../../test/mockActions';
import { pressButton, renderApp, waitUntilIdle } from '../../../../test/renderApp';

async function renderSetup() {
  await renderApp();
  await pressButton('Mock exam, Take your first mock exam');
}

it.each(['50 questions', '60 minutes', '80% pass line', 'Data Science: 23 questions'])(
  'states "%s" in the format',
  async label => {
    await renderSetup();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

it('states that the pass line is an estimate', async () => {
  await renderSetup();

  expect(screen.getByText(/this app’s own estimate/)).toBeOnTheScreen();
});

it('opens one exam at question 1 with 60 minutes on a double tap', async () => {
  await renderSetup();
  const startButton = screen.getByRole('button', { name: 'Start' });

  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });
  await waitUntilIdle();

  expect(screen.getByRole('heading', { name: 'Question 1 of 50' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('60:00');
  expect(screen.queryByText('Leave the exam?')).not.toBeOnTheScreen();
});

it('continues a running exam instead of starting another', async () => {
  await renderRunningMock({ currentIndex: 6 });
  await continueLater();
  await pressButton(/^Mock exam, In progress/);

  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'Question 7 of 50' })).toBeOnTheScreen();
});
