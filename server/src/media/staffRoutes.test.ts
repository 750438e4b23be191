import { readFile } from 'node:fs/promises';

import { getImageSet, mediaRoutes } from '@punnet/domain/media';
import { officeMediaRoutes } from '@punnet/domain/office';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';
import { resolveProjectPath } from '../platform/paths';

const server = await setUpTestServer();

const photograph = await sharp({
  create: { width: 3000, height: 2000, channels: 3, background: 'orange' },
})
  .withExif({ IFD0: { Artist: 'Ana' } })
  .jpeg()
  .toBuffer();

async function uploadFile(route, body) {
  return (await createTestStaff(server)).call(route, { body });
}

it('serves an uploaded picture resized and without its metadata', async () => {
  const { key } = (await uploadFile(officeMediaRoutes.uploadPicture, photograph)).body;

  const { rawPayload } = await server.http.inject(getImageSet(key).large);

  const { width, exif } = await sharp(rawPayload).metadata();
  expect({ width, exif }).toEqual({ width: 1080, exif: undefined });
});

it('serves an uploaded video', async () => {
  const video = await readFile(resolveProjectPath('dev/videos/simmer-rice.mp4'));

  const { key } = (await uploadFile(officeMediaRoutes.uploadVideo, video)).body;

  expect((await server.guest.call(mediaRoutes.getVideoPlayer, { params: { key } })).status).toBe(
    200,
  );
});

it.each([
  ['text', Buffer.from('not a picture'), 422],
  ['a truncated file', photograph.subarray(0, 2000), 422],
  ['JSON', { file: 'picture' }, 400],
])('refuses %s as a picture', async (_description, body, expectedStatus) => {
  expect((await uploadFile(officeMediaRoutes.uploadPicture, body)).status).toBe(expectedStatus);
});
