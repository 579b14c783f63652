import { fireEvent, screen } from '@testing-library/react-native';

import { createBackupFile } from '../src/persistence/backup';
import { buildSettings, NOW } from './builders';
import { buildPickedFile } from './fakes/FakeFiles';
import { advanceTime, openTab, pressButton, renderApp } from './renderApp';

/** Longer than the frames that a backup task spends on showing its progress. */
const TASK_DURATION_MS = 1000;

export async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

/** The text of a backup of `progress`, which must have no archived records. */
export function buildBackupText(progress, settings = {}) {
  const reviewLogTexts = progress.recentLogs.map(log => JSON.stringify(log));
  const history = { progress, reviewLogTexts, mockAttemptTexts: [] };
  return createBackupFile(history, buildSettings(settings), NOW).text;
}

export async function runBackupTask(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await advanceTime(TASK_DURATION_MS);
  await advanceTime(TASK_DURATION_MS);
}

export function pickBackup(services, file) {
  services.filePicker.nextFile = typeof file === 'string' ? buildPickedFile(file) : file;
  return runBackupTask(/^Restore from a backup/);
}

export async function restoreBackupText(services, text: string) {
  await pickBackup(services, text);
  await runBackupTask('Replace and restore');
}

export async function typeResetKeyword(text: string) {
  await pressButton(/^Reset all progress/);
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), text);
}

export async function resetAllProgress() {
  await typeResetKeyword('RESET');
  await pressButton('Reset');
}
