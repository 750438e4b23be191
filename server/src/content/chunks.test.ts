import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import times from 'lodash/times.js';
import { expect, it } from 'vitest';

import { MAX_CHUNK_BYTES, splitIntoChunks } from './chunks';

const items = times(2000, index => ({ id: `item-${index}`, text: 'é'.repeat(500) }));
const chunks = splitIntoChunks(items);

it('keeps every item, in order', () => {
  expect(chunks.flat()).toEqual(items);
});

it('limits a chunk by bytes rather than characters', () => {
  const byteCounts = chunks.map(chunk =>
    Buffer.byteLength(chunk.map(item => JSON.stringify(item)).join('')),
  );

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
});

it.each([
  ['inserted', [{ id: 'new', text: 'é'.repeat(500) }, ...items]],
  ['removed', items.slice(1)],
])('changes few chunks when the first item is %s', (_change, changedItems) => {
  const changedChunks = differenceWith(splitIntoChunks(changedItems), chunks, isEqual);

  expect(changedChunks.length).toBeLessThan(chunks.length / 5);
});
