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

it.each([
  [/^reviewLogs/, 'Log of 400 older answers'],
  [/^mockAttempts/, '2 more mock exams'],
  [/^errorReports/, 'Error reports'],
])('lists the damaged keys that match %s as "%s"', async (keyPattern, expectedRow) => {
  await launchWithDamagedKeys(keyPattern);

  expect(screen.getByText(expectedRow)).toBeOnTheScreen();
});

it('says so when a retry finds the same damage', async () => {
  await launchWithDamagedKeys(/^reviewLogs/);

  await pressButton('Retry');

  expect(screen.getByText('The records still cannot be read.')).toBeOnTheScreen();
});

it('says so when storage does not respond', async () => {
  const { storage } = await launchWithDamagedKeys(/^reviewLogs/);
  storage.failsReads = true;

  await pressButton('Delete these and continue');

  expect(screen.getByText(/storage did not respond/)).toBeOnTheScreen();
});

it('opens Home once the damaged records are deleted', async () => {
  await launchWithDamagedKeys(/^(reviewLogs|mockAttempts|errorReports)/);

  await pressButton('Delete these and continue');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText(/^\d+ due$/)).toBeOnTheScreen();
});

it('opens Home on a restored backup', async () => {
  const services = await launchWithDamagedKeys(/^reviewLogs/);

  await restoreBackupText(services, buildBackupText(buildProgress()));

  expect(screen.getByLabelText('10 new')).toBeOnTheScreen();
});
