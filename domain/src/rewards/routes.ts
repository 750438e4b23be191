import { z } from 'zod';

import { createCollectionSchema, defineRoute, idParamsSchema, idSchema } from '../api';
import { rewardSchema, rewardStatusSchema } from './schemas';

export const rewardRoutes = {
  listRewards: defineRoute({
    method: 'GET',
    path: '/rewards',
    access: 'member',
    summary: 'List rewards: the available ones soonest to expire first, the others latest first',
    query: z.object({ status: rewardStatusSchema.optional(), cursor: idSchema.optional() }),
    response: createCollectionSchema(rewardSchema),
  }),
  getReward: defineRoute({
    method: 'GET',
    path: '/rewards/:id',
    access: 'member',
    summary: 'Get a reward',
    params: idParamsSchema,
    response: rewardSchema,
  }),
};
