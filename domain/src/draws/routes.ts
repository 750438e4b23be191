import { z } from 'zod';

import { createCollectionSchema, defineRoute, idParamsSchema, idSchema } from '../api';
import { basketProductIdsSchema, drawEntrySchema, drawSchema } from './schemas';

const pageQuerySchema = z.object({ cursor: idSchema.optional() });

export const drawRoutes = {
  listDraws: defineRoute({
    method: 'GET',
    path: '/draws',
    access: 'guest',
    summary: 'List the draws that have opened or open within a week, latest closing first',
    query: pageQuerySchema,
    response: createCollectionSchema(drawSchema),
  }),
  getDraw: defineRoute({
    method: 'GET',
    path: '/draws/:id',
    access: 'guest',
    summary: 'Get a draw',
    params: idParamsSchema,
    response: drawSchema,
  }),
  getDrawRecord: defineRoute({
    method: 'GET',
    path: '/draws/:id/record',
    access: 'guest',
    summary: "Download a drawn draw's public record: a JSON line, then one ticket code a line",
    params: idParamsSchema,
    response: z.unknown(),
    responseType: 'text/plain',
  }),
  listDrawEntries: defineRoute({
    method: 'GET',
    path: '/draw-entries',
    access: 'member',
    summary: "List the member's entries in one page of /draws, and any with a prize to claim",
    query: pageQuerySchema,
    response: createCollectionSchema(drawEntrySchema),
  }),
  getDrawEntry: defineRoute({
    method: 'GET',
    path: '/draws/:id/entry',
    access: 'member',
    summary: "Get the member's entry in a draw",
    params: idParamsSchema,
    response: z.object({ entry: drawEntrySchema.nullable() }),
  }),
  enterDraw: defineRoute({
    method: 'POST',
    path: '/draws/:id/entries',
    access: 'member',
    summary: 'Enter an open draw. A contest entry without productIds gets the house basket',
    params: idParamsSchema,
    // Strict, so that a misspelt basket is refused and not replaced by the house basket.
    body: z.strictObject({ productIds: basketProductIdsSchema.optional() }).nullish(),
    response: drawEntrySchema,
    status: 201,
  }),
  saveBasket: defineRoute({
    method: 'PUT',
    path: '/draws/:id/basket',
    access: 'member',
    summary: "Replace the basket of the member's entry, until the contest closes",
    params: idParamsSchema,
    body: z.object({ productIds: basketProductIdsSchema }),
    response: drawEntrySchema,
  }),
  claimPrize: defineRoute({
    method: 'POST',
    path: '/draws/:id/claim',
    access: 'member',
    summary: 'Claim a prize for collection at a store. A repeat changes nothing',
    params: idParamsSchema,
    body: z.object({ storeId: idSchema }),
    response: drawEntrySchema,
  }),
};
