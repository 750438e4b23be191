import { Share } from 'react-native';
import FileShare from 'react-native-share';

import type { SharingService } from '../services/device';

export const sharing: SharingService = {
  async shareText(text): Promise<void> {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, base64 }): Promise<void> {
    await FileShare.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [fileName],
      type: mimeType,
      // The library's Android FileProvider exposes the internal cache, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
