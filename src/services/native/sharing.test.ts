import { TurboModuleRegistry } from 'react-native';

import { sharing } from './sharing';

// The library ships no mock, so its JavaScript runs over a fake native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  jest
    .requireActual('../../../test/turboModuleRegistry')
    .createRegistry('RNShare', { getConstants: () => ({}), open: jest.fn() }),
);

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

it.each([
  ['shareText', 'text'],
  ['shareFile', { name: 'a.json', text: '{}' }],
])('resolves %s when the sheet is dismissed', async (methodName, content) => {
  nativeShare.open.mockResolvedValue({ success: false, message: '' });

  await expect(sharing[methodName](content)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareText('text')).rejects.toThrow('not_available');
});
