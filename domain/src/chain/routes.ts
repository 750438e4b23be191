import { z } from 'zod';

import { defineRoute } from '../api';
import { chainSettingsSchema } from './schemas';

export const chainRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    access: 'guest',
    summary: 'Check that the server and its database answer',
    response: z.object({ status: z.literal('ok') }),
  }),
  getChainSettings: defineRoute({
    method: 'GET',
    path: '/chain',
    access: 'guest',
    summary: "Get the chain's currency, time zone and points rules",
    response: chainSettingsSchema,
  }),
};
