import { z } from 'zod';

import { defineRoute } from '../api';
import { imageKeySchema, videoKeySchema } from './schemas';

export const mediaRoutes = {
  getMediaUrl: defineRoute({
    method: 'GET',
    path: '/media/:key',
    access: 'guest',
    summary: 'Get the URL of a picture or a video',
    params: z.object({ key: z.union([imageKeySchema, videoKeySchema]) }),
    response: z.object({ url: z.string() }),
  }),
  getVideoPlayer: defineRoute({
    method: 'GET',
    path: '/media/:key/player',
    access: 'guest',
    summary: 'Get a web page that plays a video',
    params: z.object({ key: videoKeySchema }),
    response: z.string(),
    responseType: 'text/html',
  }),
};
