import type { Storage } from '../../src/services/storage';
import { getPreviewState } from '../previewState';

const KEY_PREFIX = 'teichaku/';

function checkFailureControl(control: 'failsReads' | 'failsWrites'): void {
  if (getPreviewState()[control]) {
    throw new Error(`Storage failed: the preview control ${control} is on`);
  }
}

function readValue(key: string): string | null {
  checkFailureControl('failsReads');
  return localStorage.getItem(KEY_PREFIX + key);
}

export const browserStorage: Storage = {
  get: async key => readValue(key),
  getMany: async keys => keys.map(readValue),
  async set(key, value) {
    checkFailureControl('failsWrites');
    localStorage.setItem(KEY_PREFIX + key, value);
  },
  async remove(keys) {
    checkFailureControl('failsWrites');
    keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key));
  },
  async listKeys() {
    checkFailureControl('failsReads');
    return Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  },
};
