import { createCollectionSchema, defineRoute } from '../api';
import { upcomingGiftSchema } from './schemas';

export const giftRoutes = {
  listUpcomingGifts: defineRoute({
    method: 'GET',
    path: '/gifts/upcoming',
    access: 'member',
    summary: 'List the gifts that the member will get, soonest first',
    response: createCollectionSchema(upcomingGiftSchema),
  }),
};
