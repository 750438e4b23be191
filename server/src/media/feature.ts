import { mkdirSync } from 'node:fs';

import staticFiles from '@fastify/static';
import { getMediaFileName, MEDIA_FILE_PREFIX, mediaRoutes } from '@punnet/domain/media';

import type { Feature } from '../platform/feature';
import { createNotFoundError } from '../platform/http/httpError';
import { hasMedia } from '../platform/media/mediaStore';
import { renderVideoPlayerPage } from './videoPlayerPage';

export const mediaFeature: Feature = {
  registerRoutes(router, { settings }) {
    mkdirSync(settings.mediaDirectory, { recursive: true });
    void router.http.register(staticFiles, {
      root: settings.mediaDirectory,
      prefix: MEDIA_FILE_PREFIX,
      decorateReply: false,
      immutable: true,
      maxAge: '1y',
    });

    router.handle(mediaRoutes.getMediaUrl, ({ params }) => {
      if (!hasMedia(settings.mediaDirectory, params.key)) {
        throw createNotFoundError('picture or video');
      }
      return { url: settings.publicUrl + MEDIA_FILE_PREFIX + getMediaFileName(params.key) };
    });

    router.handle(mediaRoutes.getVideoPlayer, ({ params }) => {
      if (!hasMedia(settings.mediaDirectory, params.key)) {
        throw createNotFoundError('video');
      }
      return renderVideoPlayerPage(params.key);
    });
  },
};
