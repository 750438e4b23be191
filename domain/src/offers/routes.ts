import {
  createCollectionSchema,
  defineRoute,
  idParamsSchema,
  idSchema,
  searchTextSchema,
} from '../api';
import { departmentSchema } from '../products';
import { locationQuerySchema } from '../stores';
import { offerSchema } from './schemas';

export const offerRoutes = {
  listOffers: defineRoute({
    method: 'GET',
    path: '/offers',
    access: 'member',
    summary: "List today's offers in the given store, the nearest one, or the member's own",
    query: locationQuerySchema.safeExtend({
      storeId: idSchema.optional(),
      department: departmentSchema.optional(),
      q: searchTextSchema.optional(),
    }),
    /** `storeId` is null, with no items, when nothing identifies a store. */
    response: createCollectionSchema(offerSchema).extend({ storeId: idSchema.nullable() }),
  }),
  listOfferSchedule: defineRoute({
    method: 'GET',
    path: '/stores/:id/offer-schedule',
    access: 'member',
    summary: "List a store's offers for this week and next, so that the week also turns offline",
    params: idParamsSchema,
    response: createCollectionSchema(offerSchema),
  }),
};
