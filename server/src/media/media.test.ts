import { getImageSet, mediaRoutes } from '@punnet/domain/media';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';
import { storeImage } from '../platform/media/mediaStore';

const server = await setUpTestServer();

async function storePicture(background) {
  const picture = sharp({ create: { width: 1600, height: 800, channels: 4, background } })
    .withExif({ IFD0: { Artist: 'A photographer' } })
    .png();
  return storeImage(server.context.settings.mediaDirectory, await picture.toBuffer());
}

it('serves an immutable file at the URL of a key', async () => {
  const key = await storePicture('orange');
  const { body } = await server.guest.call(mediaRoutes.getMediaUrl, { params: { key } });

  const response = await server.http.inject(body.url);

  expect(response.headers['content-type']).toBe('image/webp');
  expect(response.headers['cache-control']).toContain('immutable');
});

it('resizes a picture and strips its metadata', async () => {
  const response = await server.http.inject(getImageSet(await storePicture('orange')).small);

  const { width, height, exif } = await sharp(response.rawPayload).metadata();

  expect({ width, height, exif }).toEqual({ width: 192, height: 96, exif: undefined });
});

it.each([
  ['transparent', true],
  ['orange', false],
])('marks a picture on a %s background with isCutout %s', async (background, expected) => {
  expect(getImageSet(await storePicture(background)).isCutout).toBe(expected);
});

it('answers 404 for an unknown key', async () => {
  const params = { key: `photo-${'0'.repeat(24)}` };

  expect((await server.guest.call(mediaRoutes.getMediaUrl, { params })).status).toBe(404);
});
