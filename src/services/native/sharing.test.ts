import { TurboModuleRegistry } from 'react-native';

import { sharing } from './sharing';

// The library ships no mock, so its JavaScript runs over a stand-in for its native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const shareModule = { getConstants: () => ({}), open: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

const nativeShare = TurboModuleRegistry.getEnforcing<{ open: jest.Mock }>('RNShare');

beforeEach(() => {
  nativeShare.open.mockReset().mockResolvedValue({ success: true, message: '' });
});

it('shares text as the message', async () => {
  await sharing.shareText('模試 82点');

  expect(nativeShare.open).toHaveBeenCalledWith({ message: '模試 82点', failOnCancel: false });
});

it('shares a file as a named UTF-8 data URL from internal storage', async () => {
  await sharing.shareFile({ name: 'backup.json', text: '"定着"' });

  expect(nativeShare.open).toHaveBeenCalledWith({
    urls: ['data:application/json;base64,IuWumuedgCI='],
    filenames: ['backup.json'],
    useInternalStorage: true,
    failOnCancel: false,
  });
});

it('resolves when the sheet is dismissed', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: '' });

  await expect(sharing.shareText('text')).resolves.toBeUndefined();
  await expect(sharing.shareFile({ name: 'a.json', text: '{}' })).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareText('text')).rejects.toThrow('not_available');
});
