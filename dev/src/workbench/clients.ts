import { chainRoutes, type ChainSettings, DEFAULT_CHAIN_SETTINGS } from '@punnet/domain/chain';
import { useQuery } from '@tanstack/react-query';

import { controlRoutes } from '../controlRoutes';
import { createHttpClient, type HttpClient } from '../httpClient';

export const controlClient = createHttpClient('');
export const guestClient = createHttpClient('/api');

export async function createTillClient(storeId: string): Promise<HttpClient> {
  const { key } = await controlClient.call(controlRoutes.getTillKey, { body: { storeId } });
  return createHttpClient('/api', key);
}

export function useChainSettings(): ChainSettings {
  const query = useQuery({
    queryKey: ['chain'],
    queryFn: () => guestClient.call(chainRoutes.getChainSettings),
  });
  return query.data ?? DEFAULT_CHAIN_SETTINGS;
}
