import { createContext, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../libs/useRequiredContext';
import { useDeviceValue, useRuntime } from '../../services/runtime';
import { createListStore, type ListState, type ListStore } from './listStore';
import { useListSync } from './useListSync';

const ListContext = createContext<ListStore | null>(null);

export function useListStore(): ListStore {
  return useRequiredContext(ListContext, 'ListProvider');
}

export function useListState<Value>(selector: (state: ListState) => Value): Value {
  return useStore(useListStore().state, selector);
}

/** Holds the list of whoever is signed in, and syncs it from any screen. */
export function ListProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const sessionToken = useDeviceValue(runtime.session)?.token;
  const store = useMemo(() => createListStore(runtime, sessionToken), [runtime, sessionToken]);

  useEffect(() => void store.load(), [store]);
  useListSync(store);

  return <ListContext value={store}>{children}</ListContext>;
}
