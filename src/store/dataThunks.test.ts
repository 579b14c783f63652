import noop from 'lodash/noop';

import { createLargeHistory } from '../../dev/largeHistory';
import { buildProgress, NOW } from '../../test/builders';
import { buildPickedFile } from '../../test/fakes/FakeFiles';
import { BACKUP_V1_TEXT, STORAGE_V1_ENTRIES } from '../../test/fixtures';
import { countLogs } from '../../test/logCount';
import { launchDevice, TestDevice } from '../../test/TestDevice';
import { readBackup } from '../persistence/backup';
import { exportBackup, loadData, resetProgress, restoreBackup, saveChanges } from './dataThunks';
import { bookmarkChanged } from './historySlice';
import { submitMock } from './mockThunks';
import { preferencesChanged } from './settingsSlice';

function launchFixture() {
  return new TestDevice(STORAGE_V1_ENTRIES).launch();
}

describe('loadData', () => {
  it('writes nothing at an ordinary launch', async () => {
    expect((await launchFixture()).storage.writeCount).toBe(0);
  });

  it('creates the card of a question that was added since the last save', async () => {
    const progress = buildProgress();
    delete progress.cards['sql-01'];
    expect((await launchDevice({ progress })).progress.cards['sql-01'].state).toBe('new');
  });

  it('keeps unsaved answers when it is dispatched again', async () => {
    const device = await launchDevice();
    device.storage.failsWrites = true;
    await device.runSession({ kind: 'review' }, 2);
    await device.dispatch(loadData());
    expect(device.progress.recentLogs).toHaveLength(2);
  });
});

describe('saveChanges', () => {
  it('stores all answers given during a write failure with the next answer', async () => {
    const device = await launchDevice();
    device.storage.failsWrites = true;
    await device.runSession({ kind: 'review' }, 3);
    device.storage.failsWrites = false;
    await device.answerQuestions(1);
    expect((await device.launch()).progress.recentLogs).toHaveLength(4);
  });

  it('stores a mock exam that is submitted while the previous one is being written', async () => {
    const device = await launchDevice();
    await device.answerMock(1);
    let finishWrite;
    jest.spyOn(device.storage, 'set').mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => (finishWrite = resolve));
      device.storage.values.set(key, value);
    });
    await device.dispatch(submitMock());
    await device.answerMock(2);
    await device.dispatch(submitMock());

    finishWrite();
    await device.dispatch(saveChanges());

    expect((await (await device.launch()).readAllData()).mockAttempts).toHaveLength(2);
  });

  it.each([{ newPerDay: 51 }, { desiredRetention: 0.96 }, { dailyGoal: NaN }, { examDate: '' }])(
    'never stores the invalid preference %p',
    async change => {
      const device = await launchDevice();
      const { settings } = device.state;
      await device.dispatch(preferencesChanged(change));
      expect((await device.launch()).state.settings).toEqual(settings);
    },
  );
});

describe('resetProgress', () => {
  it('leaves the progress of a fresh install', async () => {
    const device = await launchFixture();
    await device.dispatch(resetProgress());
    expect((await device.launch()).progress).toEqual(buildProgress());
  });

  it('removes every archive key', async () => {
    const device = await launchFixture();
    await device.dispatch(resetProgress());
    expect([...device.storage.values.keys()]).toEqual(['progress', 'settings']);
  });

  it('keeps the settings', async () => {
    const device = await launchFixture();
    const { settings } = device.state;
    await device.dispatch(resetProgress());
    expect((await device.launch()).state.settings).toEqual(settings);
  });

  it('is not undone by a save that was queued behind it', async () => {
    const device = await launchFixture();
    await Promise.all([
      device.dispatch(resetProgress()),
      device.dispatch(bookmarkChanged({ questionId: 'sql-02', bookmarked: true })),
    ]);
    expect(countLogs((await device.launch()).progress)).toBe(0);
  });
});

describe('exportBackup', () => {
  it('names the file by the local date', async () => {
    const device = await launchDevice();
    device.setTime('2027-01-11 00:30');
    await device.dispatch(exportBackup(noop));
    expect(device.services.sharing.sharedFiles[0].name).toBe('teichaku-backup-2027-01-11.json');
  });

  it('leaves out the install id', async () => {
    expect(await (await launchFixture()).exportText()).not.toContain('install-id');
  });
});

describe('restoreBackup', () => {
  it('gives equal progress after an export and a reset', async () => {
    const device = await launchFixture();
    const { progress } = device;
    const text = await device.exportText();
    await device.dispatch(resetProgress());
    await device.restoreText(text);
    expect((await device.launch()).progress).toEqual(progress);
    expect(await device.exportText()).toBe(text);
  });

  it('keeps the install id of the device', async () => {
    const device = await launchDevice({ progress: buildProgress() });
    await device.restoreText(BACKUP_V1_TEXT);
    expect((await device.launch()).state.settings.installId).toBe('install-id');
  });

  it('changes nothing when the file is truncated', async () => {
    const device = await launchFixture();
    await expect(device.restoreText(BACKUP_V1_TEXT.slice(0, 9000))).rejects.toMatchObject({
      problem: 'truncated',
    });
    expect(device.storage.writeCount).toBe(0);
  });
});

describe('12,000 logs on storage that refuses to read over 2 MB', () => {
  const history = createLargeHistory({
    logCount: 12_000,
    studyDayCount: 60,
    mockCount: 5,
    now: NOW,
  });

  it('are all read back', async () => {
    const { reviewLogs } = await (await launchDevice(history)).readAllData();
    expect(JSON.stringify(reviewLogs).length).toBeGreaterThan(2_000_000);
    expect(new Set(reviewLogs.map(log => log.id)).size).toBe(12_000);
  });

  it('are restored unchanged on another device', async () => {
    const text = await (await launchDevice(history)).exportText();
    const device = await launchDevice();
    await device.restoreText(text);
    // `toBe` on the texts would print a diff of several megabytes.
    expect((await (await device.launch()).exportText()) === text).toBe(true);
  });

  it('are restored with progress reported up to 1', async () => {
    const text = await (await launchDevice(history)).exportText();
    const device = await launchDevice();
    const onProgress = jest.fn();
    await device.dispatch(restoreBackup(await readBackup(buildPickedFile(text), noop), onProgress));
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});
