import { z } from 'zod';

import { defineRoute } from '../api';
import { fileSchema } from './resource';

export const MEGABYTE = 1024 * 1024;

const uploadSchema = z.object({ key: z.string() });

export const officeMediaRoutes = {
  uploadPicture: defineRoute({
    method: 'POST',
    path: '/office/api/pictures',
    access: 'editor',
    summary: 'Store a picture, resized and without its metadata',
    body: fileSchema,
    bodyLimitBytes: 20 * MEGABYTE,
    response: uploadSchema,
    status: 201,
  }),
  uploadVideo: defineRoute({
    method: 'POST',
    path: '/office/api/videos',
    access: 'editor',
    summary: 'Store an H.264 MP4 video',
    body: fileSchema,
    bodyLimitBytes: 50 * MEGABYTE,
    response: uploadSchema,
    status: 201,
  }),
};
