import { encode } from 'js-base64';
import Share from 'react-native-share';

import type { Sharing } from '../files';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ name, text }) {
    await Share.open({
      urls: [`data:application/json;base64,${encode(text)}`],
      filenames: [name],
      // The library's Android file provider does not cover its default, the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
