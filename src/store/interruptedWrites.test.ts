import range from 'lodash/range';

import { createLargeHistory } from '../../dev/largeHistory';
import { NOW } from '../../test/builders';
import { BACKUP_V1_TEXT } from '../../test/fixtures';
import { launchDevice, TestDevice } from '../../test/TestDevice';
import { resetProgress, saveChanges } from './dataThunks';
import { bookmarkChanged, mockAttemptDeleted } from './historySlice';
import { submitMock } from './mockThunks';
import { preferencesChanged } from './settingsSlice';
import { rateCurrentAnswer, startSession } from './studyThunks';

/** One closed chunk, one mock attempt, and 240 recent logs: the 12th further log closes a chunk. */
const HISTORY = createLargeHistory({ logCount: 440, studyDayCount: 3, mockCount: 1, now: NOW });

interface Scenario {
  name: string;
  prepareState?: (device: TestDevice) => Promise<unknown>;
  runOperation: (device: TestDevice) => Promise<unknown>;
  /** The number of archive keys that `runOperation` leaves. */
  archiveKeyCount: number;
}

const SCENARIOS: Scenario[] = [
  {
    name: 'answering',
    prepareState: device => device.dispatch(startSession({ kind: 'review' })),
    runOperation: device => device.chooseAnswer(),
    archiveKeyCount: 2,
  },
  {
    name: 'rating',
    prepareState: async device => {
      await device.dispatch(startSession({ kind: 'review' }));
      await device.chooseAnswer();
    },
    runOperation: device => device.dispatch(rateCurrentAnswer('easy')),
    archiveKeyCount: 2,
  },
  {
    name: 'finishing a challenge',
    prepareState: device => device.runSession({ kind: 'daily' }, 4),
    runOperation: device => device.chooseAnswer(),
    archiveKeyCount: 2,
  },
  {
    name: 'closing a log chunk',
    prepareState: device => device.runSession({ kind: 'review' }, 11),
    runOperation: device => device.chooseAnswer(),
    archiveKeyCount: 3,
  },
  {
    name: 'submitting a mock exam that closes a log chunk',
    prepareState: device => device.answerMock(12),
    runOperation: device => device.dispatch(submitMock()),
    archiveKeyCount: 4,
  },
  {
    name: 'deleting a mock exam',
    runOperation: device =>
      device.dispatch(mockAttemptDeleted({ attemptId: HISTORY.progress.mockSummaries[0].id })),
    archiveKeyCount: 1,
  },
  {
    name: 'changing progress and settings together',
    runOperation: device =>
      Promise.all([
        device.dispatch(bookmarkChanged({ questionId: 'sql-01', bookmarked: true })),
        device.dispatch(preferencesChanged({ newPerDay: 5 })),
      ]),
    archiveKeyCount: 2,
  },
  {
    name: 'resetting',
    runOperation: device => device.dispatch(resetProgress()),
    archiveKeyCount: 0,
  },
  {
    name: 'restoring',
    runOperation: device => device.restoreText(BACKUP_V1_TEXT),
    archiveKeyCount: 2,
  },
];

async function readAfterRelaunch(device) {
  const relaunched = await new TestDevice(device.storage.values).launch();
  expect(relaunched.state.status.load).toEqual({ phase: 'ready' });
  return relaunched.readAllData();
}

function countArchiveKeys(device) {
  return [...device.storage.values.keys()].filter(key => key.includes('/')).length;
}

describe.each(SCENARIOS)('$name', ({ prepareState, runOperation, archiveKeyCount }) => {
  let dataBefore;
  let dataAfter;
  let writeIndexes;

  async function prepareDevice() {
    const device = await launchDevice(HISTORY);
    await prepareState?.(device);
    device.storage.writeCount = 0;
    return device;
  }

  /** Fails the write at `writeIndex` and all later ones, then enables writes again. */
  async function runUntilWrite(writeIndex, appliesFailedWrites = false) {
    const device = await prepareDevice();
    Object.assign(device.storage, { maxWriteCount: writeIndex, appliesFailedWrites });
    const [{ status }] = await Promise.allSettled([runOperation(device)]);
    device.storage.maxWriteCount = Infinity;
    return { device, isRejected: status === 'rejected' };
  }

  beforeAll(async () => {
    const device = await prepareDevice();
    dataBefore = await device.readAllData();
    await runOperation(device);
    dataAfter = await device.readAllData();
    writeIndexes = range(device.storage.writeCount);
  });

  it('stores the change when no write fails', async () => {
    const { device } = await runUntilWrite(Infinity);
    expect(dataAfter).not.toEqual(dataBefore);
    expect(await readAfterRelaunch(device)).toEqual(dataAfter);
    expect(countArchiveKeys(device)).toBe(archiveKeyCount);
  });

  it.each([
    ['is killed before any one write', false],
    ['has writes that take effect but report failure', true],
  ])('relaunches to the state before or after when it %s', async (_name, appliesFailedWrites) => {
    for (const writeIndex of writeIndexes) {
      const { device } = await runUntilWrite(writeIndex, appliesFailedWrites);
      expect([dataBefore, dataAfter]).toContainEqual(await readAfterRelaunch(device));
    }
  });

  it('reports a failure at any write, and a retry stores the change', async () => {
    for (const writeIndex of writeIndexes) {
      const { device, isRejected } = await runUntilWrite(writeIndex);
      expect(device.state.status.hasSaveFailed).toBe(true);
      expect(await device.readAllData()).toEqual(isRejected ? dataBefore : dataAfter);

      await (isRejected ? runOperation(device) : device.dispatch(saveChanges()));

      expect(device.state.status.hasSaveFailed).toBe(false);
      expect(await readAfterRelaunch(device)).toEqual(dataAfter);
      expect(countArchiveKeys(device)).toBe(archiveKeyCount);
    }
  });

  it('has no unreferenced key after a kill at any write, a relaunch and one change', async () => {
    for (const writeIndex of writeIndexes) {
      const { device } = await runUntilWrite(writeIndex);
      await device.launch();
      await device.dispatch(bookmarkChanged({ questionId: 'sql-02', bookmarked: true }));
      const { logChunkCount, mockSummaries } = device.progress;
      expect(countArchiveKeys(device)).toBe(logChunkCount + mockSummaries.length);
    }
  });
});

describe.each([0, 1, 2])('a first launch that stops after %d of its 3 writes', maxWriteCount => {
  async function launchUntilWrite() {
    const device = new TestDevice();
    device.storage.maxWriteCount = maxWriteCount;
    await device.launch();
    device.storage.maxWriteCount = Infinity;
    return device;
  }

  it('relaunches as a fresh install', async () => {
    const expectedData = await (await launchDevice()).readAllData();
    expect(await readAfterRelaunch(await launchUntilWrite())).toEqual(expectedData);
  });

  it('keeps its install id once a retry succeeds', async () => {
    const device = await launchUntilWrite();
    const { installId } = device.state.settings;
    expect(device.state.status.hasSaveFailed).toBe(true);
    await device.dispatch(saveChanges());
    expect((await device.launch()).state.settings.installId).toBe(installId);
  });
});
