import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  getImageFileName,
  getMediaFileName,
  IMAGE_SIZES,
  type ImageSize,
} from '@punnet/domain/media';
import sharp from 'sharp';

import { HttpError } from '../http/httpError';
import { eraseMp4Metadata, hasDataTrack, isH264Mp4 } from './mp4';

// The largest comes last, since its file marks the picture as complete.
const RENDITION_ORDER: ImageSize[] = ['small', 'medium', 'large'];

function hashContent(content: Buffer): string {
  return hash('sha256', content).slice(0, 24);
}

export function hasMedia(mediaDirectory: string, key: string): boolean {
  return existsSync(path.join(mediaDirectory, getMediaFileName(key)));
}

// Files are cached as immutable, so a reader must never see a partial one.
async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content, { flush: true });
  await rename(temporaryPath, filePath);
}

function renderRendition(content: Buffer, size: ImageSize): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(IMAGE_SIZES[size], IMAGE_SIZES[size], { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
}

/** Stores a picture in every size, without its metadata, and returns its key. */
export async function storeImage(mediaDirectory: string, content: Buffer): Promise<string> {
  const contentHash = hashContent(content);
  const cutoutKey = `cutout-${contentHash}`;
  const photoKey = `photo-${contentHash}`;
  const existingKey = [cutoutKey, photoKey].find(key => hasMedia(mediaDirectory, key));
  if (existingKey) {
    return existingKey;
  }

  const { isOpaque } = await sharp(await renderRendition(content, 'small')).stats();
  const key = isOpaque ? photoKey : cutoutKey;
  for (const size of RENDITION_ORDER) {
    const filePath = path.join(mediaDirectory, getImageFileName(key, size));
    await writeFileAtomically(filePath, await renderRendition(content, size));
  }
  return key;
}

/** Stores a video without its metadata, and returns its key. Only H.264 in MP4 plays on every phone. */
export async function storeVideo(mediaDirectory: string, content: Buffer): Promise<string> {
  if (!isH264Mp4(content)) {
    throw new HttpError(422, 'unsupported_video', 'Export the video as an MP4 file with H.264.');
  }
  if (hasDataTrack(content)) {
    throw new HttpError(
      422,
      'unsupported_video',
      'This video has a data or subtitle track, which can say where it was filmed. Export it again with only the picture and the sound.',
    );
  }
  const key = `video-${hashContent(content)}`;
  if (!hasMedia(mediaDirectory, key)) {
    const video = Buffer.from(content);
    eraseMp4Metadata(video);
    await writeFileAtomically(path.join(mediaDirectory, getMediaFileName(key)), video);
  }
  return key;
}
