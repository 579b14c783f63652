import { screen } from '@testing-library/react-native';

import { createLargeHistory } from '../../../../dev/largeHistory';
import { buildProgress, NOW } from '../../../../test/builders';
import { pressButton, relaunchApp, renderApp } from '../../../../test/renderApp';
import { buildBackupText, restoreBackupText } from '../../../../test/settingsActions';

const TITLE = 'Could not load some records';

/** Two log chunks and five mock attempts. */
const history = createLargeHistory({ logCount: 500, studyDayCount: 10, mockCount: 5, now: NOW });

async function launchWithDamagedKeys(keyPattern: RegExp) {
  const services = await renderApp(history);
  [...services.storage.values.keys(), 'errorReports']
    .filter(key => keyPattern.test(key))
    .forEach(key => services.storage.values.set(key, '{'));
  await relaunchApp(services);
  return services;
}

async function deleteRecords() {
  await pressButton('Delete these and continue');
  await pressButton('Delete');
}

it.each([
  [/^reviewLogs/, 'Log of 400 older answers'],
  [/^mockAttempts/, '2 more mock exams'],
  [/^errorReports/, 'Error reports'],
])('lists the damaged keys that match %s as "%s"', async (keyPattern, expectedRow) => {
  await launchWithDamagedKeys(keyPattern);

  expect(screen.getByText(expectedRow)).toBeOnTheScreen();
});

it('shows a message when a retry finds the same damage', async () => {
  await launchWithDamagedKeys(/^reviewLogs/);

  await pressButton('Retry');

  expect(screen.getByText(/^Still unreadable/)).toBeOnTheScreen();
});

it('shows a message when storage does not respond', async () => {
  const { storage } = await launchWithDamagedKeys(/^reviewLogs/);
  storage.failsReads = true;

  await deleteRecords();

  expect(screen.getByText(/storage did not respond/)).toBeOnTheScreen();
});

it('opens Home once the damaged records are deleted', async () => {
  await launchWithDamagedKeys(/^(reviewLogs|mockAttempts|errorReports)/);

  await deleteRecords();

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText(/^\d+ due$/)).toBeOnTheScreen();
});

it('opens Home on a restored backup', async () => {
  const services = await launchWithDamagedKeys(/^reviewLogs/);

  await restoreBackupText(services, buildBackupText(buildProgress()));

  expect(screen.getByLabelText('10 new')).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { storage } = await launchWithDamagedKeys(/^reviewLogs/);
  const storedValues = new Map(storage.values);

  await pressButton('Delete these and continue');
  await pressButton('Cancel');

  expect(storage.values).toEqual(storedValues);
});

it('offers no restore when only the report queue is damaged', async () => {
  await launchWithDamagedKeys(/^errorReports/);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Restore from a backup')).not.toBeOnTheScreen();
});

it('checks the records once a failed load has been resolved', async () => {
  await launchWithDamagedKeys(/^(settings|reviewLogs)/);

  await pressButton('Continue with default settings');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
