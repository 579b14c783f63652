import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressElement,
  readSavedData,
  relaunchApp,
} from '../../../../test/renderApp';
import { renderSettings } from '../../../../test/settingsActions';

function chooseOption(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

describe('the daily new limit', () => {
  it('changes the new count on Home', async () => {
    await renderSettings();

    await pressButton('Increase New per day');
    await openTab('Home');

    expect(screen.getByLabelText('11 new')).toBeOnTheScreen();
  });

  it('says that new questions are paused at 0', async () => {
    await renderSettings({ settings: { newPerDay: 1 } });

    await pressButton('Decrease New per day');

    expect(screen.getByText(/New questions are paused/)).toBeOnTheScreen();
  });
});

it('saves the memory target as a fraction and explains it', async () => {
  const services = await renderSettings({ settings: { desiredRetention: 0.94 } });

  await pressButton('Increase Memory target');

  expect((await readSavedData(services)).settings.desiredRetention).toBe(0.95);
  expect(screen.getByText(/chance of remembering it falls to 95%/)).toBeOnTheScreen();
});

it.each([
  [{ newPerDay: 0, desiredRetention: 0.8 }, 'Decrease'],
  [{ newPerDay: 50, desiredRetention: 0.95 }, 'Increase'],
])('at %j disables %s', async (settings, direction) => {
  await renderSettings({ settings });

  expect(screen.getByRole('button', { name: `${direction} New per day` })).toBeDisabled();
  expect(screen.getByRole('button', { name: `${direction} Memory target` })).toBeDisabled();
});

it('shows the exam date and daily goal on the row that opens the plan', async () => {
  await renderSettings({ settings: { examDate: '2027-03-06', dailyGoal: 30 } });

  await pressButton('Exam date and daily goal, Mar 6, 2027 · 30 questions a day');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

describe('the language', () => {
  it('applies at once', async () => {
    await renderSettings();

    await chooseOption('日本語');

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
  });

  it('overrides the language of the phone after a relaunch', async () => {
    const services = await renderSettings();

    await chooseOption('日本語');
    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'ホーム' })).toBeOnTheScreen();
  });
});

it('applies the appearance at once', async () => {
  await renderSettings();
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#1A2151' });

  await chooseOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F4FF' });
});
