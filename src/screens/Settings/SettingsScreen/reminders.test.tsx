import { fireEvent, screen } from '@testing-library/react-native';

import { buildProgress } from '../../../../test/builders';
import { FakeReminders } from '../../../../test/fakes/FakeReminders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  readReportedOperations,
  readSavedData,
  relaunchApp,
  renderApp,
  resumeApp,
  waitUntilIdle,
} from '../../../../test/renderApp';
import {
  buildBackupText,
  renderSettings,
  resetAllProgress,
  restoreBackupText,
} from '../../../../test/settingsActions';
import { completeQuestion, completeQuestions } from '../../../../test/studyActions';
import { MINUTE_MS, parseLocalTime, setTimeZone } from '../../../../test/time';

const PERMISSION_NOTE = /Notifications are not allowed/;
const SYNC_NOTE = 'Could not update the reminders on this phone.';
const settings = { reminderOn: true };

function getSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

function getPendingTimes({ reminders }) {
  return reminders.pendingSchedule.timestamps.map(timestamp => new Date(timestamp).toISOString());
}

function buildCompletedProgress() {
  return buildProgress({ streak: { current: 1, best: 1, lastCompletedDate: '2027-01-10' } });
}

describe('the switch', () => {
  it('schedules 28 reminders from 20:00 today', async () => {
    const services = await renderSettings();

    await pressElement(getSwitch());

    expect(getSwitch()).toBeChecked();
    expect(getPendingTimes(services)).toHaveLength(28);
    expect(getPendingTimes(services)[0]).toBe('2027-01-10T11:00:00.000Z');
  });

  it('cancels the reminders when turned off', async () => {
    const services = await renderSettings({ settings });

    await pressElement(getSwitch());

    expect(services.reminders.pendingSchedule).toBeNull();
  });
});

describe('without permission', () => {
  async function renderWithoutPermission() {
    const reminders = Object.assign(new FakeReminders(), { isPermitted: false });
    return renderSettings({ reminders });
  }

  it('shows no note before the learner asks for a reminder', async () => {
    await renderWithoutPermission();

    expect(screen.queryByText(PERMISSION_NOTE)).not.toBeOnTheScreen();
  });

  it('reverts the switch and shows a note', async () => {
    const services = await renderWithoutPermission();

    await pressElement(getSwitch());

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(PERMISSION_NOTE)).toBeOnTheScreen();
    expect(services.reminders.pendingSchedule).toBeNull();
  });

  it('opens system settings from the note', async () => {
    const services = await renderWithoutPermission();

    await pressElement(getSwitch());
    await pressButton('Open system settings');

    expect(services.reminders.settingsOpenCount).toBe(1);
  });

  it('keeps the note across foregrounds until permission is granted', async () => {
    const services = await renderWithoutPermission();
    await pressElement(getSwitch());
    await resumeApp(services);
    expect(screen.getByText(PERMISSION_NOTE)).toBeOnTheScreen();

    services.reminders.isPermitted = true;
    await resumeApp(services);

    expect(screen.queryByText(PERMISSION_NOTE)).not.toBeOnTheScreen();
  });

  it.each([
    ['foreground', resumeApp],
    ['launch', relaunchApp],
  ])('turns a revoked reminder off on %s, with the note', async (_name, reopenApp) => {
    const services = await renderApp({ settings });

    services.reminders.isPermitted = false;
    await reopenApp(services);
    await openTab('Settings');

    expect((await readSavedData(services)).settings.reminderOn).toBe(false);
    expect(screen.getByText(PERMISSION_NOTE)).toBeOnTheScreen();
    expect(services.reminders.pendingSchedule).toBeNull();
  });
});

describe('the schedule', () => {
  it('stays at 20:00 in New York across the start of daylight saving', async () => {
    setTimeZone('America/New_York');

    const services = await renderApp({ settings, now: parseLocalTime('2027-03-13 09:00') });

    expect(getPendingTimes(services).slice(0, 2)).toEqual([
      '2027-03-14T01:00:00.000Z',
      '2027-03-15T00:00:00.000Z',
    ]);
  });

  it('starts tomorrow after a launch at 20:30, with no duplicate', async () => {
    const services = await renderApp({ settings });

    await relaunchApp(services, parseLocalTime('2027-01-10 20:30'));

    expect(getPendingTimes(services)[0]).toBe('2027-01-11T11:00:00.000Z');
    expect(new Set(getPendingTimes(services)).size).toBe(28);
  });

  it('drops today as soon as the challenge is completed', async () => {
    const services = await renderApp({ settings });

    await pressButton('Start the daily challenge');
    await completeQuestions(5);

    expect(getPendingTimes(services)[0]).toBe('2027-01-11T11:00:00.000Z');
  });

  it('includes today again after a reset', async () => {
    const services = await renderSettings({ settings, progress: buildCompletedProgress() });
    expect(getPendingTimes(services)[0]).toBe('2027-01-11T11:00:00.000Z');

    await resetAllProgress();

    expect(getPendingTimes(services)[0]).toBe('2027-01-10T11:00:00.000Z');
  });

  it('follows a new time zone on foreground', async () => {
    const services = await renderApp({ settings });

    setTimeZone('Europe/London');
    await resumeApp(services);

    expect(getPendingTimes(services)[0]).toBe('2027-01-10T20:00:00.000Z');
  });

  it('follows the picked time', async () => {
    const services = await renderSettings({ settings });

    await pressButton('Reminder time, 20:00');
    fireEvent.changeText(screen.getByLabelText('Time picker'), '07:30');
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: 'Reminder time, 07:30' })).toBeOnTheScreen();
    expect(getPendingTimes(services)[0]).toBe('2027-01-10T22:30:00.000Z');
  });

  it('follows the language', async () => {
    const services = await renderSettings({ settings });

    await pressElement(screen.getByRole('radio', { name: '日本語' }));

    expect(services.reminders.pendingSchedule.title).toBe('今日のチャレンジの時間です');
  });

  it('follows a restored backup, after asking a new phone for permission', async () => {
    const reminders = Object.assign(new FakeReminders(), { isPermitted: false });
    reminders.requestPermission = async () => (reminders.isPermitted = true);
    const services = await renderSettings({ reminders });
    const text = buildBackupText(buildProgress(), { ...settings, reminderTime: '21:15' });

    await restoreBackupText(services, text);

    expect(getPendingTimes(services)[0]).toBe('2027-01-10T12:15:00.000Z');
  });

  it('is not rebuilt by an answer or a clock tick', async () => {
    const services = await renderApp({ settings });
    const schedule = jest.spyOn(services.reminders, 'schedule');

    await pressButton('Start the daily challenge');
    await completeQuestion();
    await advanceTime(3 * MINUTE_MS);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('is unchanged after a failed load', async () => {
    const services = await renderApp({ settings });

    services.storage.failsReads = true;
    await relaunchApp(services);
    await resumeApp(services);

    expect(getPendingTimes(services)).toHaveLength(28);
  });
});

describe('a failure to schedule', () => {
  async function enableWithFailure() {
    const services = await renderSettings();
    jest.spyOn(services.reminders, 'schedule').mockRejectedValueOnce(new Error('Alarm failed'));
    await pressElement(getSwitch());
    return services;
  }

  it('is shown and reported', async () => {
    const services = await enableWithFailure();

    expect(screen.getByText(SYNC_NOTE)).toBeOnTheScreen();
    expect(readReportedOperations(services)).toEqual(['reminders']);
  });

  it('ends with a successful retry', async () => {
    const services = await enableWithFailure();

    await pressButton('Retry');

    expect(screen.queryByText(SYNC_NOTE)).not.toBeOnTheScreen();
    expect(getPendingTimes(services)).toHaveLength(28);
  });
});
