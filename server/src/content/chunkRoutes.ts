import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { CHUNK_HASH_LENGTH, type ChunkRoutes, STALE_MANIFEST } from '@punnet/domain/chunks';

import type { ServerContext } from '../platform/context';
import { HttpError } from '../platform/http/httpError';
import type { Router } from '../platform/http/router';
import { SerializedResponse } from '../platform/http/serializedResponse';
import { splitIntoChunks } from './chunks';
import { getOrLoadContent } from './contentRevision';

type ChunkResponse = SerializedResponse<ChunkRoutes<unknown>['getChunk']>;

function hashChunk({ json }: ChunkResponse): string {
  return createHash('sha256').update(json).digest('hex').slice(0, CHUNK_HASH_LENGTH);
}

export function registerChunkRoutes(
  router: Router,
  context: ServerContext,
  { getManifest, getChunk }: ChunkRoutes<unknown>,
  listItems: (context: ServerContext) => Promise<{ id: string }[]>,
): void {
  async function serializeChunks(): Promise<Map<string, ChunkResponse>> {
    const chunksByHash = new Map<string, ChunkResponse>();
    for (const items of splitIntoChunks(await listItems(context))) {
      const chunk = new SerializedResponse(getChunk, { items });
      chunksByHash.set(hashChunk(chunk), chunk);
      // Lets other requests run between chunks.
      await setImmediate();
    }
    return chunksByHash;
  }

  function getChunksByHash(): Promise<Map<string, ChunkResponse>> {
    return getOrLoadContent(context, getManifest.path, serializeChunks);
  }

  router.handle(getManifest, async () => ({ chunkHashes: [...(await getChunksByHash()).keys()] }));

  router.handle(getChunk, async ({ params }) => {
    const chunk = (await getChunksByHash()).get(params.hash);
    if (!chunk) {
      throw new HttpError(404, STALE_MANIFEST, 'This has just been updated. Please try again.');
    }
    return chunk;
  });
}
