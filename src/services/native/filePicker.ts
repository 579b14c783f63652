import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import type { FilePicker } from '../files';

/** The copy gets a directory of its own, so a fixed name cannot collide. */
const LOCAL_COPY_NAME = 'picked.json';

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: file providers report JSON under several MIME types.
      const [{ uri, size }] = await pick();
      return { sizeBytes: size, readText: () => readFileText(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

async function readFileText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  const response = await fetch(copy.localUri);
  return response.text();
}
