import { createHash } from 'node:crypto';

/** Android's storage cannot read a value over 2 MB, and the app parses a chunk in one task. */
export const MAX_CHUNK_BYTES = 128_000;
const ITEMS_PER_BOUNDARY = 100;

function isBoundaryId(id: string): boolean {
  return createHash('sha256').update(id).digest().readUInt32BE() % ITEMS_PER_BOUNDARY === 0;
}

/**
 * Splits `items` in order. Boundaries depend on ids rather than indexes, so inserting or removing
 * an item changes no chunk beyond the next boundary id.
 */
export function splitIntoChunks<Item extends { id: string }>(items: readonly Item[]): Item[][] {
  const chunks: { items: Item[]; byteCount: number }[] = [];
  for (const item of items) {
    const byteCount = Buffer.byteLength(JSON.stringify(item));
    const chunk = chunks.at(-1);
    if (!chunk || isBoundaryId(item.id) || chunk.byteCount + byteCount > MAX_CHUNK_BYTES) {
      chunks.push({ items: [item], byteCount });
    } else {
      chunk.items.push(item);
      chunk.byteCount += byteCount;
    }
  }
  return chunks.map(chunk => chunk.items);
}
