import { TurboModuleRegistry } from 'react-native';

import { filePicker } from './filePicker';

// The library exports no path to its mock, so its JavaScript runs over a fake native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  jest
    .requireActual('../../../test/turboModuleRegistry')
    .createRegistry('RNDocumentPicker', { pick: jest.fn(), keepLocalCopy: jest.fn() }),
);

const nativePicker = TurboModuleRegistry.getEnforcing('RNDocumentPicker');
const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.clearAllMocks();
  nativePicker.pick.mockResolvedValue([{ uri: 'content://provider/1', size: 1234 }]);
  nativePicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
    { status: 'success', localUri: `file:///mock/uri/${fileName}` },
  ]);
  fetchSpy.mockResolvedValue(new Response('{"name":"定着"}'));
});

it('reports the size without copying the file', async () => {
  const file = await filePicker.pickFile();

  expect(file?.sizeBytes).toBe(1234);
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

it('offers files of every type', async () => {
  await filePicker.pickFile();

  expect(nativePicker.pick).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['public.item'] }),
  );
});

it('reads the text from a local copy', async () => {
  const file = await filePicker.pickFile();

  expect(await file?.readText()).toBe('{"name":"定着"}');
  expect(fetchSpy).toHaveBeenCalledWith('file:///mock/uri/picked.json');
});

it('resolves to null when the picker is cancelled', async () => {
  nativePicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toBeNull();
});

it('rejects on any other picker error', async () => {
  nativePicker.pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('names the cause when the copy fails', async () => {
  nativePicker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space' }]);
  const file = await filePicker.pickFile();

  await expect(file?.readText()).rejects.toThrow('Could not copy the picked file: No space');
});
