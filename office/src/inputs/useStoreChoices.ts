import { MAX_PAGE_SIZE } from '@punnet/domain/office';
import type { Store } from '@punnet/domain/stores';
import { useGetList } from 'react-admin';

interface StoreChoices {
  choices: Store[];
  optionText: (store: Store) => string;
  translateChoice: false;
}

const NO_STORES: Store[] = [];

function getStoreLabel({ name, code }: Store): string {
  return `${name} (${code})`;
}

/** The props that make an autocomplete input pick among all stores. */
export function useStoreChoices(): StoreChoices {
  const { data = NO_STORES } = useGetList<Store>('stores', {
    pagination: { page: 1, perPage: MAX_PAGE_SIZE },
    sort: { field: 'name', order: 'ASC' },
  });
  return { choices: data, optionText: getStoreLabel, translateChoice: false };
}
