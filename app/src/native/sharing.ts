import { Platform, Share } from 'react-native';
import FileShare, { type ShareOptions } from 'react-native-share';

import type { SharedFile, SharingService } from '../services/device';

function buildFileOptions({ fileName, mimeType, base64 }: SharedFile): ShareOptions {
  const url = `data:${mimeType};base64,${base64}`;
  // More Android apps accept a single `url`. The library then appends the type's extension itself,
  // which older versions of Android know for a PDF but not for JSON.
  return Platform.OS === 'android' && mimeType === 'application/pdf'
    ? { url, filename: fileName.replace(/\.pdf$/, '') }
    : { urls: [url], filenames: [fileName] };
}

export const sharing: SharingService = {
  async shareText(text): Promise<void> {
    await Share.share({ message: text });
  },

  async shareFile(file): Promise<void> {
    await FileShare.open({
      ...buildFileOptions(file),
      type: file.mimeType,
      // The library's Android FileProvider exposes the internal cache, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
