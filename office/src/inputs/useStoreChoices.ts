import { MAX_PAGE_SIZE, type OfficeStore } from '@punnet/domain/office';
import { useGetList } from 'react-admin';

interface StoreChoices {
  choices: OfficeStore[];
  optionText: (store: OfficeStore) => string;
  translateChoice: false;
}

const NO_STORES: OfficeStore[] = [];

function getStoreLabel({ name, code, isArchived }: OfficeStore): string {
  return isArchived ? `${name} (${code}, archived)` : `${name} (${code})`;
}

/** The props that make an autocomplete input pick among all stores. */
export function useStoreChoices(): StoreChoices {
  const { data = NO_STORES } = useGetList<OfficeStore>('stores', {
    pagination: { page: 1, perPage: MAX_PAGE_SIZE },
    sort: { field: 'name', order: 'ASC' },
  });
  return { choices: data, optionText: getStoreLabel, translateChoice: false };
}
