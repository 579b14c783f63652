import { BACKUP_V1_TEXT, STORAGE_V1_ENTRIES } from '../../test/fixtures';
import { setJsonField } from '../../test/jsonText';
import { TestDevice } from '../../test/TestDevice';
import { continueWithDefaultSettings, loadData, resetProgress, saveChanges } from './dataThunks';
import { preferencesChanged } from './settingsSlice';

const STORED_VALUES = new Map(STORAGE_V1_ENTRIES);

function changeField(key, fieldPath, value) {
  return setJsonField(STORED_VALUES.get(key), fieldPath, value);
}

/** A null `text` removes the key. */
function launchWithValue(key, text) {
  const entries = [...new Map(STORED_VALUES).set(key, text)];
  return new TestDevice(entries.filter(([, value]) => value !== null)).launch();
}

function launchWithFault(fault) {
  const device = new TestDevice(STORED_VALUES);
  Object.assign(device.storage, fault);
  return device.launch();
}

describe.each([
  ['progress', 'missing', null, 'damaged'],
  ['progress', 'empty', '', 'damaged'],
  ['progress', 'truncated', STORED_VALUES.get('progress').slice(0, 5000), 'damaged'],
  ['progress', 'JSON null', 'null', 'damaged'],
  ['progress', 'invalid', changeField('progress', 'progress.cards.sql-01.due', null), 'damaged'],
  ['progress', 'in a newer format', '{"formatVersion":2}', 'newerFormat'],
  ['progress', 'over 2 MB', ' '.repeat(2_000_001), 'unreadable'],
  ['settings', 'missing', null, 'damaged'],
  ['settings', 'not JSON', '\0\0\0', 'damaged'],
  ['settings', 'invalid', changeField('settings', 'newPerDay', -1), 'damaged'],
])('when the %s value is %s', (key, _description, text, problem) => {
  it(`fails to load as ${problem}`, async () => {
    const device = await launchWithValue(key, text);
    expect(device.state.status.load).toEqual({
      phase: 'failed',
      problem,
      isProgressIntact: key === 'settings',
    });
  });

  it('writes nothing, whether the app retries, changes a setting or saves', async () => {
    const device = await launchWithValue(key, text);
    await device.dispatch(loadData());
    await device.dispatch(preferencesChanged({ newPerDay: 1 }));
    await device.dispatch(saveChanges());
    expect(device.storage.writeCount).toBe(0);
  });
});

describe('when a read throws', () => {
  it('loads on a retry once storage works again', async () => {
    const device = await launchWithFault({ failsReads: true });
    expect(device.state.status.load).toMatchObject({ phase: 'failed', problem: 'unreadable' });
    device.storage.failsReads = false;
    await device.dispatch(loadData());
    expect(device.state.status.load.phase).toBe('ready');
    expect(device.progress.streak.current).toBe(7);
  });

  it('does not treat the empty result of the retry as a first launch', async () => {
    const device = await launchWithFault({ losesManifest: true });
    await device.dispatch(loadData());
    expect(device.state.status.load).toMatchObject({ phase: 'failed', problem: 'unreadable' });
    expect(device.storage.values).toEqual(STORED_VALUES);
  });
});

describe('recovery from a failed load', () => {
  it('keeps the progress when continuing with default settings', async () => {
    const device = await launchWithValue('settings', '{');
    await device.dispatch(continueWithDefaultSettings());
    await device.launch();
    expect(device.state.settings.newPerDay).toBe(10);
    expect((await device.readAllData()).reviewLogs).toHaveLength(262);
  });

  it('refuses to continue with default settings when the progress did not load', async () => {
    const device = await launchWithFault({ failsReads: true });
    device.storage.failsReads = false;
    await device.dispatch(continueWithDefaultSettings());
    expect(device.storage.values).toEqual(STORED_VALUES);
  });

  it('keeps intact settings through a reset', async () => {
    const device = await launchWithValue('progress', '{');
    await device.dispatch(resetProgress());
    await device.launch();
    expect(device.state.status.load.phase).toBe('ready');
    expect(device.state.settings).toMatchObject({ newPerDay: 15, installId: 'install-id' });
  });

  it('restores a backup over damaged progress', async () => {
    const device = await launchWithValue('progress', '{');
    await device.restoreText(BACKUP_V1_TEXT);
    expect((await (await device.launch()).readAllData()).reviewLogs).toHaveLength(262);
  });

  it('keeps the damaged value when the restore cannot be written', async () => {
    const device = await launchWithValue('progress', '{');
    device.storage.maxWriteCount = 1;
    await expect(device.restoreText(BACKUP_V1_TEXT)).rejects.toThrow('Write failed');
    expect(device.state.status.load.phase).toBe('failed');
    expect(device.storage.values.get('progress')).toBe('{');
  });
});
