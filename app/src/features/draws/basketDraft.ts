import { z } from 'zod';

import type { KeyValueStore } from '../../services/device';
import { getMemberStorageKey } from '../../services/memberStorage';
import { createStoredValue, type StoredValue } from '../../services/storedValue';

const basketDraftSchema = z.object({
  pickedIds: z.array(z.string()),
  skippedIds: z.array(z.string()),
});
export type BasketDraft = z.infer<typeof basketDraftSchema>;

/** A member's unsent basket for one contest, or null when there is none. */
export function createBasketDraftStore(
  storage: KeyValueStore,
  memberId: string,
  drawId: string,
): StoredValue<BasketDraft | null> {
  return createStoredValue(storage, {
    key: getMemberStorageKey(memberId, `basket-draft/${drawId}`),
    version: 1,
    schema: basketDraftSchema.nullable(),
    initialValue: null,
  });
}
