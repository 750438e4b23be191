import { buildPath } from '@punnet/domain/api';
import { mediaRoutes } from '@punnet/domain/media';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';
import { storeVideo } from '../platform/media/mediaStore';

const server = await setUpTestServer();
const { mediaDirectory } = server.context.settings;

function createBox(type, payload) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type, 'latin1'), Buffer.from(payload)]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The box headers of a video file, without any frames. */
function createVideoContent({ brand = 'isom', codecBox = 'avcC' } = {}) {
  return Buffer.concat([createBox('ftyp', brand), createBox(codecBox, '')]);
}

function createVideoWithTrack(handlerType) {
  const handler = createBox('hdlr', '\0'.repeat(8) + handlerType);
  const movie = createBox('moov', createBox('trak', createBox('mdia', handler)));
  return Buffer.concat([createVideoContent(), movie]);
}

it('accepts a video with a sound track', async () => {
  expect(await storeVideo(mediaDirectory, createVideoWithTrack('soun'))).toMatch(/^video-/);
});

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

it('erases the position from a video, and leaves its frames where they are', async () => {
  const createFile = movieChild =>
    Buffer.concat([
      createVideoContent(),
      createBox('moov', movieChild),
      createBox('mdat', 'frames'),
    ]);
  const position = createBox('©xyz', '+45.7700+004.8300/');

  const key = await storeVideo(mediaDirectory, createFile(createBox('udta', position)));

  const { rawPayload } = await server.http.inject(`/media/files/${key}.mp4`);
  expect(rawPayload).toEqual(createFile(createBox('free', Buffer.alloc(position.length))));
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
  ['a video with a data track', createVideoWithTrack('meta')],
])('refuses %s', async (_description, content) => {
  await expect(storeVideo(mediaDirectory, content)).rejects.toMatchObject({
    code: 'unsupported_video',
  });
});
