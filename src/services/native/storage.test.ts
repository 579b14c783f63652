import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('pads a short value past the inline limit and writes the marker in the same call', async () => {
  await storage.set('settings', '{}');

  expect(jest.mocked(AsyncStorage.multiSet).mock.calls).toEqual([
    [
      [
        ['settings', `{}${' '.repeat(1023)}`],
        ['manifestMarker', '1'],
      ],
    ],
  ]);
});

it('reads a padded value back as the same JSON', async () => {
  await storage.set('settings', '{"language":"日本語"}');

  expect(JSON.parse((await storage.get('settings'))!)).toEqual({ language: '日本語' });
});

it('stores a long value unchanged', async () => {
  const value = JSON.stringify('a'.repeat(2000));

  await storage.set('progress', value);

  expect(await storage.get('progress')).toBe(value);
});

it('reads values in the order of the keys, with null for a missing key', async () => {
  await storage.set('first', '1');
  await storage.set('second', '2');

  const values = await storage.getMany(['second', 'missing', 'first']);

  expect(values.map(value => value && value.trimEnd())).toEqual(['2', null, '1']);
});

it('hides the marker key', async () => {
  await storage.set('settings', '{}');

  expect(await storage.listKeys()).toEqual(['settings']);
});

it('removes only the given keys', async () => {
  await storage.set('settings', '{}');
  await storage.set('progress', '{}');

  await storage.remove(['progress']);

  expect(await storage.listKeys()).toEqual(['settings']);
});

it('rejects when a read fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Failed to read file.'));

  await expect(storage.get('progress')).rejects.toThrow('Failed to read file.');
});

it('rejects a failed write with an error, not the array that the library rejects with', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce([new Error('disk is full')]);

  await expect(storage.set('progress', '{}')).rejects.toThrow('disk is full');
});

it('rejects a failed removal with an error', async () => {
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce([new Error('Database Error')]);

  await expect(storage.remove(['progress'])).rejects.toThrow('Database Error');
});
