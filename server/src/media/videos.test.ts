import { buildPath } from '@punnet/domain/api';
import { mediaRoutes } from '@punnet/domain/media';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';
import { storeVideo } from '../platform/media/mediaStore';

const server = await setUpTestServer();
const { mediaDirectory } = server.context.settings;

/** The box headers of a video file, without any frames. */
function createVideoContent({ brand = 'isom', codecBox = 'avcC' } = {}) {
  return Buffer.from(`\0\0\0\x0cftyp${brand}\0\0\0\x08${codecBox}`, 'latin1');
}

it('serves byte ranges of a video, which iOS requires', async () => {
  const key = await storeVideo(mediaDirectory, createVideoContent());
  const { body } = await server.guest.call(mediaRoutes.getMediaUrl, { params: { key } });

  const response = await server.http.inject({ url: body.url, headers: { range: 'bytes=4-7' } });

  expect(response).toMatchObject({
    statusCode: 206,
    headers: { 'content-type': 'video/mp4' },
    body: 'ftyp',
  });
});

it('links the player page to its video under any path prefix', async () => {
  const key = await storeVideo(mediaDirectory, createVideoContent());
  const playerPath = buildPath(mediaRoutes.getVideoPlayer, { key });

  const [, source] = /<video src="(.+?)"/.exec((await server.http.inject(playerPath)).body);

  expect(new URL(source, `https://example.com/api${playerPath}`).pathname).toBe(
    `/api/media/files/${key}.mp4`,
  );
});

it('answers 404 for the player of an unknown video', async () => {
  const params = { key: `video-${'0'.repeat(24)}` };

  expect((await server.guest.call(mediaRoutes.getVideoPlayer, { params })).status).toBe(404);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a QuickTime file', createVideoContent({ brand: 'qt  ' })],
  ['an HEVC video', createVideoContent({ codecBox: 'hvcC' })],
])('refuses %s', async (_description, content) => {
  await expect(storeVideo(mediaDirectory, content)).rejects.toMatchObject({
    code: 'unsupported_video',
  });
});
