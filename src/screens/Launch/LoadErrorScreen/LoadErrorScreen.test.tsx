import { screen } from '@testing-library/react-native';

import { addAnswer, buildProgress } from '../../../../test/builders';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import {
  buildBackupText,
  pickBackup,
  resetAllProgress,
  restoreBackupText,
} from '../../../../test/settingsActions';

const backupText = buildBackupText(addAnswer(buildProgress(), 'sql-01', { source: 'review' }));

async function launchWithDamagedKey(key: string) {
  const services = await renderApp({ settings: { newPerDay: 25 } });
  services.storage.values.set(key, '{');
  await relaunchApp(services);
  return services;
}

it('opens Home on the restored backup, also after a relaunch', async () => {
  const services = await launchWithDamagedKey('progress');

  await restoreBackupText(services, backupText);
  expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
  expect(screen.getByLabelText('9 new')).toBeOnTheScreen();
  await relaunchApp(services);

  expect(screen.getByLabelText('9 new')).toBeOnTheScreen();
});

it('opens Home with the settings kept after a reset, also after a relaunch', async () => {
  const services = await launchWithDamagedKey('progress');

  await resetAllProgress();
  expect(screen.getByLabelText('25 new')).toBeOnTheScreen();
  await relaunchApp(services);

  expect(screen.getByLabelText('25 new')).toBeOnTheScreen();
});

it('warns that a restore deletes the unreadable progress', async () => {
  const services = await launchWithDamagedKey('progress');

  await pickBackup(services, backupText);

  expect(screen.getByLabelText('Answers: 1 in the backup')).toBeOnTheScreen();
  expect(screen.getByText(/could not be loaded will be deleted/)).toBeOnTheScreen();
});

it('writes nothing after a refused file', async () => {
  const services = await launchWithDamagedKey('progress');
  const storedValues = new Map(services.storage.values);

  await pickBackup(services, backupText.slice(0, 100));

  expect(screen.getByText(/The backup is incomplete/)).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
});

it('offers neither restore nor reset while the progress is intact', async () => {
  await launchWithDamagedKey('settings');

  expect(screen.getByRole('button', { name: 'Continue with default settings' })).toBeOnTheScreen();
  expect(screen.queryByText('If retrying does not help')).not.toBeOnTheScreen();
});
