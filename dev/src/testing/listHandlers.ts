import { acceptSentItems, listRoutes, type ServerListItem } from '@punnet/domain/list';

import type { MemoryApi } from './memoryApi';

/** Handles `PUT /list` for one member, and returns the stored items by id. */
export function addListHandlers(api: MemoryApi): Map<string, ServerListItem> {
  const itemsById = new Map<string, ServerListItem>();

  api.handle(listRoutes.syncList, ({ body }) => {
    for (const item of acceptSentItems([...itemsById.values()], body.items, api.clock.now())) {
      itemsById.set(item.id, item);
    }
    const sentIds = new Set(body.items.map(item => item.id));
    return { items: [...itemsById.values()].filter(item => !item.deleted || sentIds.has(item.id)) };
  });
  return itemsById;
}
