import { fireEvent, screen } from '@testing-library/react-native';

import { createLargeHistory } from '../../../../dev/largeHistory';
import { addAnswer, buildProgress, NOW } from '../../../../test/builders';
import { buildPickedFile } from '../../../../test/fakes/FakeFiles';
import {
  advanceTime,
  pressButton,
  readReportedOperations,
  readSavedData,
} from '../../../../test/renderApp';
import {
  buildBackupText,
  pickBackup,
  renderSettings,
  resetAllProgress,
  restoreBackupText,
  runBackupTask,
  typeResetKeyword,
} from '../../../../test/settingsActions';
import { MINUTE_MS } from '../../../../test/time';

const EXPORT_ROW = /^Export a backup/;
const RESTORE_ROW = /^Restore from a backup/;
const NOTHING_CHANGED = 'Nothing has been changed.';

const history = createLargeHistory({ logCount: 600, studyDayCount: 6, mockCount: 2, now: NOW });
const backupText = buildBackupText(addAnswer(buildProgress(), 'sql-01'));

async function exportText(services) {
  await runBackupTask(EXPORT_ROW);
  return services.sharing.sharedFiles.pop().text;
}

async function readSavedProgress(services) {
  return (await readSavedData(services)).progress;
}

describe('reset', () => {
  it('empties the logs and mocks, creates 155 new cards and keeps the settings', async () => {
    const services = await renderSettings({ ...history, settings: { newPerDay: 25 } });

    await resetAllProgress();

    const { progress, settings } = await readSavedData(services);
    expect(progress).toMatchObject({ recentLogs: [], logChunkCount: 0, mockSummaries: [] });
    expect(Object.values(progress.cards).filter(card => card.state === 'new')).toHaveLength(155);
    expect(settings).toMatchObject({ newPerDay: 25, installId: 'install-id' });
    expect([...services.storage.values.keys()].sort()).toEqual(['progress', 'settings']);
    expect(screen.getByText('Progress reset. You are starting fresh.')).toBeOnTheScreen();
  });

  it.each(['ＲＥＳＥＴ', 'reset', ' RESET '])('is enabled by %j', async text => {
    await renderSettings();

    await typeResetKeyword(text);

    expect(screen.getByRole('button', { name: 'Reset' })).toBeEnabled();
  });

  it.each(['RESE', ''])('stays disabled for %j', async text => {
    await renderSettings();

    await typeResetKeyword(text);

    expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
  });

  it('keeps the progress when cancelled', async () => {
    const services = await renderSettings(history);

    await typeResetKeyword('RESET');
    await pressButton('Cancel');

    expect(await readSavedProgress(services)).toEqual(history.progress);
  });

  it('says that a failed write deleted nothing', async () => {
    const services = await renderSettings(history);

    services.storage.failsWrites = true;
    await resetAllProgress();

    expect(screen.getByText(/Could not reset.*Nothing has been deleted/)).toBeOnTheScreen();
    expect(await readSavedProgress(services)).toEqual(history.progress);
  });
});

it('has equal data after export, reset, restore and a truncated file', async () => {
  const services = await renderSettings(history);
  const text = await exportText(services);

  await resetAllProgress();
  await restoreBackupText(services, text);
  expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
  await pickBackup(services, text.slice(0, text.length / 2));
  expect(screen.getByText(/The backup is incomplete/)).toBeOnTheScreen();
  await pressButton('Close');

  const exportedAgain = JSON.parse(await exportText(services));
  expect(exportedAgain).toEqual({ ...JSON.parse(text), exportedAt: expect.any(Number) });
  expect(await readSavedProgress(services)).toEqual(history.progress);
});

describe('export', () => {
  it('shares one file after a double tap', async () => {
    const services = await renderSettings(history);

    fireEvent.press(screen.getByRole('button', { name: EXPORT_ROW }));
    await runBackupTask(EXPORT_ROW);

    expect(services.sharing.sharedFiles.map(file => file.name)).toEqual([
      'teichaku-backup-2027-01-10.json',
    ]);
  });

  it('shows its progress until the share sheet closes', async () => {
    const services = await renderSettings(history);
    jest.spyOn(services.sharing, 'shareFile').mockReturnValue(new Promise(() => {}));

    await runBackupTask(EXPORT_ROW);

    expect(
      screen.getByRole('progressbar', { name: 'Preparing the backup…' }),
    ).toHaveAccessibilityValue({ now: 100 });
  });

  it('opens the load-error screen when it finds a damaged log chunk', async () => {
    const { storage } = await renderSettings(history);
    const chunkKey = [...storage.values.keys()].find(key => key.startsWith('reviewLogs/'));
    storage.values.set(chunkKey, '[{');

    await runBackupTask(EXPORT_ROW);

    expect(screen.getByText('Log of 200 older answers')).toBeOnTheScreen();
  });

  it('shows and reports a failure', async () => {
    const services = await renderSettings();
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('Disk full'));

    await runBackupTask(EXPORT_ROW);

    expect(screen.getByText(/Could not export the backup/)).toBeOnTheScreen();
    expect(readReportedOperations(services)).toEqual(['export']);
  });
});

describe('restore', () => {
  it('shows what the backup holds and what it replaces', async () => {
    const services = await renderSettings(history);

    await pickBackup(services, backupText);

    expect(screen.getByText(/Saved Jan 10, 2027, 09:00. It replaces all/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Answers: 600 now, 1 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mock exams: 2 now, 0 in the backup')).toBeOnTheScreen();
    expect(screen.getByText('The backup has 599 fewer answers than this phone.')).toBeOnTheScreen();
  });

  it('writes nothing when the confirmation is cancelled', async () => {
    const services = await renderSettings(history);

    await pickBackup(services, backupText);
    await pressButton('Cancel');

    expect(await readSavedProgress(services)).toEqual(history.progress);
  });

  it('shows no dialog when the picker is cancelled', async () => {
    const services = await renderSettings();

    await pickBackup(services, null);

    expect(screen.queryByRole('heading', { name: /restore|file/i })).not.toBeOnTheScreen();
  });

  it('opens one picker after a double tap', async () => {
    const services = await renderSettings();
    const pickFile = jest.spyOn(services.filePicker, 'pickFile');
    pickFile.mockReturnValue(new Promise(() => {}));

    await pressButton(RESTORE_ROW);
    await pressButton(RESTORE_ROW);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('shows progress while it reads the file', async () => {
    const services = await renderSettings();

    await pickBackup(services, { sizeBytes: 1, readText: () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Checking the file…' })).toBeOnTheScreen();
  });

  it('ignores a file that arrives after its reading was cancelled', async () => {
    const services = await renderSettings();
    const readText = () => new Promise(resolve => setTimeout(resolve, MINUTE_MS, backupText));
    await pickBackup(services, { sizeBytes: 1, readText });

    await pressButton('Cancel');
    await advanceTime(MINUTE_MS);

    expect(screen.queryByText('Restore this backup?')).not.toBeOnTheScreen();
  });

  it('shows a message when the picker fails', async () => {
    const services = await renderSettings();
    jest.spyOn(services.filePicker, 'pickFile').mockRejectedValue(new Error('No file provider'));

    await pressButton(RESTORE_ROW);

    expect(screen.getByText(/The file could not be opened/)).toBeOnTheScreen();
  });

  it('shows progress while it writes', async () => {
    const services = await renderSettings();
    await pickBackup(services, backupText);
    jest.spyOn(services.storage, 'set').mockReturnValue(new Promise(() => {}));

    await runBackupTask('Replace and restore');

    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
  });

  it('confirms in the language of the backup', async () => {
    const services = await renderSettings();

    await restoreBackupText(services, buildBackupText(buildProgress(), { language: 'ja' }));

    expect(screen.getByText('バックアップから復元しました。')).toBeOnTheScreen();
  });

  it.each([
    ['an empty', '', /The file is empty/],
    ['a truncated', backupText.slice(0, -1), /The backup is incomplete/],
    ['a foreign', '{"notes":[]}', /not a Teichaku backup/],
    ['a newer', '{"app":"teichaku","formatVersion":99}', /newer version of Teichaku/],
    ['a damaged', backupText.replace('"newPerDay":10', '"newPerDay":-1'), /backup is damaged/],
    ['an oversized', buildPickedFile(backupText, 51 * 1024 * 1024), /over 50 MB/],
    [
      'an unreadable',
      { sizeBytes: 1, readText: () => Promise.reject(new Error('Offline')) },
      /could not be opened/,
    ],
  ])('refuses %s file by cause and changes nothing', async (_name, file, expectedCause) => {
    const services = await renderSettings(history);

    await pickBackup(services, file);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(screen.getByText(NOTHING_CHANGED)).toBeOnTheScreen();
    expect(await readSavedProgress(services)).toEqual(history.progress);
  });

  it('keeps the content of a refused file out of the error report', async () => {
    const services = await renderSettings();

    await pickBackup(services, 'diary');

    expect(readReportedOperations(services)).toEqual(['readBackup']);
    expect(services.storage.values.get('errorReports')).not.toContain('diary');
  });

  it('changes nothing on a failed write, and succeeds on retry', async () => {
    const services = await renderSettings(history);
    await pickBackup(services, backupText);
    const write = jest.spyOn(services.storage, 'set');
    write.mockRejectedValueOnce(new Error('Disk full'));
    await runBackupTask('Replace and restore');
    expect(screen.getByText(NOTHING_CHANGED)).toBeOnTheScreen();
    expect(await readSavedProgress(services)).toEqual(history.progress);

    await runBackupTask('Retry');

    expect((await readSavedProgress(services)).recentLogs).toHaveLength(1);
  });
});
