import { millisecondsInDay } from 'date-fns/constants';
import range from 'lodash/range';

import { createLargeHistory } from '../../dev/largeHistory';
import { NOW } from '../../test/builders';
import {
  BACKUP_V1_TEXT,
  STORAGE_V1_ENTRIES,
  V1_ATTEMPT_ID,
  V1_ATTEMPT_KEY,
  V1_LOG_CHUNK_KEY,
} from '../../test/fixtures';
import { launchDevice, TestDevice } from '../../test/TestDevice';
import { reportError } from './errorThunks';
import { submitMock, loadMockAttempt } from './mockThunks';
import {
  checkLaunchRecords,
  discardDamagedRecords,
  recheckDamagedRecords,
} from './integrityThunks';
import { selectDamagedRecords, selectHasLoadError } from './selectors';

const STORED_VALUES = new Map(STORAGE_V1_ENTRIES);
const RECORD_KEYS = [V1_LOG_CHUNK_KEY, V1_ATTEMPT_KEY, 'errorReports'];

function launchWithDamagedKeys(keys, text = '[{') {
  return new TestDevice([...STORED_VALUES, ...keys.map(key => [key, text])]).launch();
}

describe.each(RECORD_KEYS)('the value of %s', key => {
  it.each([
    ['empty', ''],
    ['truncated', '[{'],
    ['invalid', '[1]'],
    ['in a newer format', '{"formatVersion":2}'],
    ['over 2 MB', ' '.repeat(2_000_001)],
  ])('gives a load error at launch when it is %s', async (_description, text) => {
    const device = await launchWithDamagedKeys([key], text);
    expect(selectHasLoadError(device.state)).toBe(true);
  });

  it('causes no write while it is damaged, whether the app retries or reports an error', async () => {
    const device = await launchWithDamagedKeys([key]);
    await device.dispatch(recheckDamagedRecords());
    await device.dispatch(reportError('render', 'error'));
    expect(device.storage.writeCount).toBe(0);
  });

  it('gives no load error after it has been discarded, also after a relaunch', async () => {
    const device = await launchWithDamagedKeys([key]);
    await device.dispatch(discardDamagedRecords());
    expect(selectHasLoadError(device.state)).toBe(false);
    expect(selectHasLoadError((await device.launch()).state)).toBe(false);
  });
});

describe('checkLaunchRecords', () => {
  /** 29 log chunks and 12 mock attempts. */
  const history = createLargeHistory({
    logCount: 6000,
    studyDayCount: 60,
    mockCount: 12,
    now: NOW,
  });

  it.each([V1_LOG_CHUNK_KEY, V1_ATTEMPT_KEY])('finds that %s is missing', async key => {
    const device = new TestDevice(STORED_VALUES);
    device.storage.values.delete(key);
    expect(selectHasLoadError((await device.launch()).state)).toBe(true);
  });

  it('does not report an unsaved record as missing', async () => {
    const device = await new TestDevice(STORED_VALUES).launch();
    device.storage.failsWrites = true;
    await device.dispatch(submitMock());
    await device.dispatch(checkLaunchRecords());
    expect(selectHasLoadError(device.state)).toBe(false);
  });

  it('reads 10 log chunks, 10 mock attempts and the report queue of a long history', async () => {
    const device = await launchDevice(history);
    const readValue = jest.spyOn(device.storage, 'get');
    await device.launch();
    expect(readValue).toHaveBeenCalledTimes(21);
  });

  it('reads all 42 records of that history over launches on three days', async () => {
    const device = await launchDevice(history);
    const readValue = jest.spyOn(device.storage, 'get');
    for (const dayOffset of range(3)) {
      device.now = NOW + dayOffset * millisecondsInDay;
      await device.launch();
    }
    expect(new Set(readValue.mock.calls.flat()).size).toBe(42);
  });

  it('lists the damage outside its sample too', async () => {
    const device = await launchDevice(history);
    const chunkKeys = [...device.storage.values.keys()].filter(key => key.startsWith('reviewLogs'));
    device.storage.remove(chunkKeys);
    expect(selectDamagedRecords((await device.launch()).state).logChunkIndexes).toEqual(range(29));
  });
});

describe('damage that appears after launch', () => {
  it.each([V1_LOG_CHUNK_KEY, V1_ATTEMPT_KEY])('in %s gives a load error on export', async key => {
    const device = await new TestDevice(STORED_VALUES).launch();
    device.storage.values.set(key, '[{');
    await expect(device.exportText()).rejects.toThrow(`Cannot load key "${key}"`);
    expect(selectHasLoadError(device.state)).toBe(true);
  });

  it('in a mock attempt gives a load error when its result is opened', async () => {
    const device = await new TestDevice(STORED_VALUES).launch();
    device.storage.values.set(V1_ATTEMPT_KEY, '{}');
    await expect(device.dispatch(loadMockAttempt(V1_ATTEMPT_ID))).rejects.toThrow(V1_ATTEMPT_KEY);
    expect(selectHasLoadError(device.state)).toBe(true);
  });

  it('is not assumed when storage fails as a whole', async () => {
    const device = await new TestDevice(STORED_VALUES).launch();
    device.storage.failsReads = true;
    await expect(device.exportText()).rejects.toThrow('Read failed');
    expect(selectHasLoadError(device.state)).toBe(false);
  });
});

describe('recovery from damaged records', () => {
  it('ends on a retry once the record can be read again', async () => {
    const device = await launchWithDamagedKeys([V1_LOG_CHUNK_KEY]);
    device.storage.values = new Map(STORED_VALUES);
    await device.dispatch(recheckDamagedRecords());
    expect(selectHasLoadError(device.state)).toBe(false);
  });

  it('ends with a restore, also after a relaunch', async () => {
    const device = await launchWithDamagedKeys(RECORD_KEYS);
    await device.restoreText(BACKUP_V1_TEXT);
    expect(selectHasLoadError(device.state)).toBe(false);
    expect(selectHasLoadError((await device.launch()).state)).toBe(false);
  });

  it('keeps everything but the discarded records', async () => {
    const intactData = await (await launchWithDamagedKeys([])).readAllData();
    const device = await launchWithDamagedKeys(RECORD_KEYS);
    await device.dispatch(discardDamagedRecords());
    expect(await (await device.launch()).readAllData()).toEqual({
      ...intactData,
      mockAttempts: [],
      reviewLogs: intactData.reviewLogs.slice(200),
    });
  });

  it('does not discard a record that can be read again', async () => {
    const device = await launchWithDamagedKeys([V1_LOG_CHUNK_KEY, V1_ATTEMPT_KEY]);
    device.storage.values.set(V1_LOG_CHUNK_KEY, STORED_VALUES.get(V1_LOG_CHUNK_KEY));
    await device.dispatch(discardDamagedRecords());
    expect((await device.readAllData()).reviewLogs).toHaveLength(262);
  });

  it.each(['failsReads', 'losesManifest'])('discards nothing while storage %s', async fault => {
    const device = await launchWithDamagedKeys([V1_LOG_CHUNK_KEY]);
    device.storage[fault] = true;
    await expect(device.dispatch(discardDamagedRecords())).rejects.toThrow(/Read failed|missing/);
    expect(device.storage.writeCount).toBe(0);
  });

  it('clears the load error and allows an export when the discard cannot be saved', async () => {
    const device = await launchWithDamagedKeys(RECORD_KEYS, ' '.repeat(2_000_001));
    device.storage.failsWrites = true;
    await device.dispatch(discardDamagedRecords());
    expect(selectHasLoadError(device.state)).toBe(false);
    expect((await device.readAllData()).reviewLogs).toHaveLength(62);
  });

  it('stores a report of the damage afterwards', async () => {
    const device = await launchWithDamagedKeys(RECORD_KEYS);
    await device.dispatch(discardDamagedRecords());
    expect(JSON.parse(device.storage.values.get('errorReports'))).toMatchObject([
      { operation: 'checkRecords' },
    ]);
  });
});
