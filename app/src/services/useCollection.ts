import { STALE_MANIFEST } from '@punnet/domain/chunks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from '../libs/apiError';
import type { CollectionReplica } from './collectionReplica';

const MAX_RETRY_COUNT = 3;

/** An editor may change the collection while its chunks are being downloaded. */
const RETRY_OPTIONS = {
  retry: (retryCount: number, error: Error) =>
    isRefusal(error, STALE_MANIFEST) && retryCount < MAX_RETRY_COUNT,
  retryDelay: 0,
};

/** Shows the phone's copy as soon as it is read, then whatever has changed. */
export function useCollection<Item>(replica: CollectionReplica<Item>): UseQueryResult<Item[]> {
  return useQuery({
    ...RETRY_OPTIONS,
    queryKey: [replica.key, 'items'],
    async queryFn({ client, queryKey }) {
      if (!client.getQueryData(queryKey)) {
        client.setQueryData(queryKey, await replica.readStoredItems());
      }
      return replica.fetchItems();
    },
    // The replica already keeps the identity of unchanged items.
    structuralSharing: false,
    gcTime: Infinity,
  });
}

/** Keeps the phone's copy up to date, without reading it into memory. */
export function useCollectionUpdates(replica: CollectionReplica<unknown>): void {
  useQuery({
    ...RETRY_OPTIONS,
    queryKey: [replica.key, 'update'],
    queryFn: replica.update,
    notifyOnChangeProps: [],
  });
}
