import { act, screen } from '@testing-library/react-native';

import { NOW } from '../../test/builders';
import { continueLater, openMockHistory, renderRunningMock } from '../../test/mockActions';
import {
  advanceTime,
  pressButton,
  pressElement,
  readSavedData,
  relaunchApp,
  resumeApp,
  waitUntilIdle,
} from '../../test/renderApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../test/time';

const FIVE_SECONDS_LEFT = { startedAt: NOW - HOUR_MS + 5000, correctCount: 30, wrongCount: 5 };

const getTimer = () => screen.getByRole('timer');
const getResultHeading = () => screen.getByRole('heading', { name: 'Mock result' });

describe('when the timer reaches 0', () => {
  it('submits, counts blanks as wrong, shows the verdict and lists the attempt', async () => {
    await renderRunningMock(FIVE_SECONDS_LEFT);

    await advanceTime(5000);
    await waitUntilIdle();

    expect(screen.getByRole('img', { name: '60% (30 of 50 correct)' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Not passed yet' })).toBeOnTheScreen();
    expect(screen.getByText('20 points below the 80% pass line')).toBeOnTheScreen();
    expect(screen.getByText('Submitted when time ran out')).toBeOnTheScreen();
    await pressButton('Back');
    await openMockHistory();
    expect(screen.getAllByRole('button', { name: /60% \(30 of 50 correct\)/ })).toHaveLength(1);
  });

  it('shows the result over an open submit dialog', async () => {
    await renderRunningMock(FIVE_SECONDS_LEFT);
    await pressButton('Submit the exam');

    await advanceTime(5000);
    await waitUntilIdle();

    expect(getResultHeading()).toBeOnTheScreen();
    expect(screen.queryByText('Submit your answers?')).not.toBeOnTheScreen();
  });

  it('shows the result over a study session, and returns to that session', async () => {
    await renderRunningMock(FIVE_SECONDS_LEFT);
    await continueLater();
    await pressElement(screen.getByTestId('start-review'));

    await advanceTime(5000);
    await waitUntilIdle();

    expect(getResultHeading()).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getAllByRole('radio')).toHaveLength(4);
  });

  it('removes the setup screen from the stack', async () => {
    await renderRunningMock(FIVE_SECONDS_LEFT);
    await continueLater();
    await pressButton(/^Mock exam,/);

    await advanceTime(5000);
    await waitUntilIdle();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Mock exam, Latest 60%/ })).toBeOnTheScreen();
  });
});

describe('after a kill', () => {
  it('resumes at the same question with its answer, flag and remaining time', async () => {
    const services = await renderRunningMock({ currentIndex: 16 });
    await pressButton('Next');
    await pressElement(screen.getByRole('radio', { name: /^C\./ }));
    await pressButton('Flag this question');
    const choiceLabel = screen.getByRole('radio', { checked: true }).props.accessibilityLabel;

    await relaunchApp(services, NOW + 20 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Question 18 of 50' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(choiceLabel);
    expect(screen.getByRole('button', { name: 'Remove the flag' })).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('40:00');
  });

  it('submits the saved answers if time ran out', async () => {
    const services = await renderRunningMock({ correctCount: 42 });

    await relaunchApp(services, NOW + DAY_MS);

    expect(screen.getByRole('img', { name: '84% (42 of 50 correct)' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Mock exam, Latest 84%/ })).toBeOnTheScreen();
  });
});

describe('in the background', () => {
  it('keeps the clock running', async () => {
    const services = await renderRunningMock();

    await resumeApp(services, NOW + 45 * MINUTE_MS);

    expect(getTimer()).toHaveTextContent('15:00');
  });

  it('submits an expired exam exactly once', async () => {
    const services = await renderRunningMock({ correctCount: 2 });

    await resumeApp(services, NOW + 2 * HOUR_MS);
    await resumeApp(services);
    await advanceTime(3000);

    const { progress } = await readSavedData(services);
    expect(getResultHeading()).toBeOnTheScreen();
    expect([progress.mockSummaries.length, progress.recentLogs.length]).toEqual([1, 2]);
  });
});

describe('when the clock is set back', () => {
  it('keeps counting down on screen and after a relaunch', async () => {
    const services = await renderRunningMock();
    await advanceTime(20_000);

    jest.setSystemTime(Date.now() - DAY_MS);
    await advanceTime(1000);
    expect(getTimer()).toHaveTextContent('59:40');
    await advanceTime(10_000);
    expect(getTimer()).toHaveTextContent('59:30');

    await relaunchApp(services);
    expect(getTimer()).toHaveTextContent('59:30');
  });

  it('counts the rollback once if an answer precedes the next tick', async () => {
    await renderRunningMock();
    await advanceTime(20_000);

    jest.setSystemTime(Date.now() - DAY_MS);
    await pressElement(screen.getByRole('radio', { name: /^A\./ }));
    await advanceTime(10_000);

    expect(getTimer()).toHaveTextContent('59:30');
  });

  it('gains no time in the background', async () => {
    const services = await renderRunningMock();
    await advanceTime(20_000);

    await resumeApp(services, NOW - DAY_MS);
    await advanceTime(10_000);

    expect(getTimer()).toHaveTextContent('59:30');
  });

  it('gains no time while the app is killed', async () => {
    const services = await renderRunningMock();
    await advanceTime(20_000);
    await act(async () => services.lifecycle.emit('background'));

    await relaunchApp(services, NOW - DAY_MS);
    await advanceTime(10_000);

    expect(getTimer()).toHaveTextContent('59:30');
  });
});

it('writes nothing on an ordinary tick', async () => {
  const { storage } = await renderRunningMock();
  storage.writeCount = 0;

  await advanceTime(90_000);

  expect(storage.writeCount).toBe(0);
});
