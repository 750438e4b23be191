import { officeMediaRoutes } from '@punnet/domain/office';
import sharp from 'sharp';

import type { OfficeRouter } from '../office/officeRouter';
import { HttpError } from '../platform/http/httpError';
import { storeImage, storeVideo } from '../platform/media/mediaStore';

// Decodes the pixels, since a truncated file has a valid header.
async function assertDecodableImage(content: Uint8Array): Promise<void> {
  try {
    await sharp(content).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  } catch {
    const message = 'We couldn’t read this picture. Save it as a JPEG, PNG or WebP file.';
    throw new HttpError(422, 'unsupported_picture', message);
  }
}

export function registerMediaStaffRoutes(office: OfficeRouter): void {
  const { mediaDirectory } = office.context.settings;

  office.handleWrite(officeMediaRoutes.uploadPicture, async (_transaction, { body }) => {
    await assertDecodableImage(body);
    const key = await storeImage(mediaDirectory, Buffer.from(body));
    return { response: { key }, change: { summary: 'Uploaded a picture' } };
  });

  office.handleWrite(officeMediaRoutes.uploadVideo, async (_transaction, { body }) => {
    const key = await storeVideo(mediaDirectory, Buffer.from(body));
    return { response: { key }, change: { summary: 'Uploaded a video' } };
  });
}
