import type { ImageSet, ImageSize } from './schemas';

export const MEDIA_FILE_PREFIX = '/media/files/';

export function getImageFileName(imageKey: string, size: ImageSize): string {
  return `${imageKey}-${size}.webp`;
}

/** The video, or the largest rendition of a picture. */
export function getMediaFileName(key: string): string {
  return key.startsWith('video-') ? `${key}.mp4` : getImageFileName(key, 'large');
}

export function getImageSet(imageKey: string | null): ImageSet | null {
  if (imageKey === null) {
    return null;
  }
  return {
    isCutout: imageKey.startsWith('cutout-'),
    small: MEDIA_FILE_PREFIX + getImageFileName(imageKey, 'small'),
    medium: MEDIA_FILE_PREFIX + getImageFileName(imageKey, 'medium'),
    large: MEDIA_FILE_PREFIX + getImageFileName(imageKey, 'large'),
  };
}
