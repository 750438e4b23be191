import { z } from 'zod';

import type { Route } from '../api';

export const CHUNK_HASH_LENGTH = 12;
/** The refusal code for a chunk that the current manifest does not list. */
export const STALE_MANIFEST = 'stale_manifest';

const chunkHashSchema = z.hex().length(CHUNK_HASH_LENGTH);
const chunkParamsSchema = z.object({ hash: chunkHashSchema });

/** The collection is the items of these chunks, in this order. */
export const manifestSchema = z.object({ chunkHashes: z.array(chunkHashSchema) });

type GuestRoute = Pick<Route, 'method' | 'path' | 'summary'> & { access: 'guest' };

/** The routes by which a phone copies a large collection, and then downloads only its changes. */
export interface ChunkRoutes<Item> {
  getManifest: GuestRoute & { response: typeof manifestSchema };
  getChunk: GuestRoute & {
    params: typeof chunkParamsSchema;
    response: z.ZodType<{ items: Item[] }>;
  };
}

export function defineChunkRoutes<Item>(
  collectionName: string,
  itemSchema: z.ZodType<Item>,
): ChunkRoutes<Item> {
  return {
    getManifest: {
      method: 'GET',
      path: `/${collectionName}/manifest`,
      access: 'guest',
      summary: `List the hashes of the chunks that hold all ${collectionName}`,
      response: manifestSchema,
    },
    getChunk: {
      method: 'GET',
      path: `/${collectionName}/chunks/:hash`,
      access: 'guest',
      summary: `Get a chunk of ${collectionName} that the current manifest lists`,
      params: chunkParamsSchema,
      response: z.object({ items: z.array(itemSchema) }),
    },
  };
}
