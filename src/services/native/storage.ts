import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from '../storage';

/**
 * On iOS, AsyncStorage keeps values of up to 1,024 characters in its manifest and longer ones in
 * files. A value that shrinks to that length loses its file before the manifest is written, so a
 * failure in between loses the value. Padded values always take the atomic file path.
 */
const MIN_VALUE_LENGTH = 1025;

/**
 * A retry of a long value skips the manifest even if the first attempt failed to write it. A short
 * value in the same call forces the manifest write.
 */
const MARKER_KEY = 'manifestMarker';

export const storage: Storage = {
  get: key => AsyncStorage.getItem(key),

  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },

  async set(key, value) {
    try {
      await AsyncStorage.multiSet([
        [key, value.padEnd(MIN_VALUE_LENGTH)],
        [MARKER_KEY, '1'],
      ]);
    } catch (rejection) {
      throw getFirstError(rejection);
    }
  },

  async remove(keys) {
    try {
      await AsyncStorage.multiRemove(keys);
    } catch (rejection) {
      throw getFirstError(rejection);
    }
  },

  async listKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter(key => key !== MARKER_KEY);
  },
};

/** multiSet and multiRemove reject with an array of errors, one for each failed key. */
function getFirstError(rejection: unknown): unknown {
  return Array.isArray(rejection) ? rejection[0] : rejection;
}
