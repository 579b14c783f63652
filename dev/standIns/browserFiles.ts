import type { FilePicker, Sharing } from '../../src/services/files';
import { logActivity } from '../activityLog';

export const browserSharing: Sharing = {
  shareText: async text => logActivity(`Shared: ${text}`),
  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = name;
    link.click();
  },
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
