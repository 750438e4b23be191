import {
  type ChainSettings,
  chainSettingsSchema,
  DEFAULT_CHAIN_SETTINGS,
} from '@punnet/domain/chain';
import { type Product, productRoutes } from '@punnet/domain/products';
import { type Recipe, recipeRoutes } from '@punnet/domain/recipes';
import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '../libs/useRequiredContext';
import { type ApiClient, createApiClient } from './apiClient';
import { type CollectionReplica, createCollectionReplica } from './collectionReplica';
import { type Connection, createConnection } from './connection';
import type { DeviceValue, Services } from './device';
import { getMemberStorageKey, removeKeysWithPrefix } from './memberStorage';
import { type Preferences, preferencesDefinition } from './preferences';
import { createQueryCache, type QueryCache } from './queryCache';
import { createServerClock, type ServerClock } from './serverClock';
import { createSessionStore, type SessionStore } from './session';
import { createStoredValue, type StoredValue } from './storedValue';

/** The objects that live as long as the app. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  session: SessionStore;
  connection: Connection;
  serverClock: ServerClock;
  queryCache: QueryCache;
  products: CollectionReplica<Product>;
  recipes: CollectionReplica<Recipe>;
  chain: StoredValue<ChainSettings>;
  preferences: StoredValue<Preferences>;
}

/** Builds the runtime from what the phone has stored. It makes no request. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const { storage } = services;
  const connection = createConnection(services.isConnected);
  const serverClock = createServerClock(services);
  const queryCache = createQueryCache(storage);
  const preferences = createStoredValue(storage, preferencesDefinition);
  const chain = createStoredValue(storage, {
    key: 'chain',
    version: 1,
    schema: chainSettingsSchema,
    initialValue: DEFAULT_CHAIN_SETTINGS,
  });

  const session = createSessionStore(services, async memberId => {
    await queryCache.removeMemberQueries(memberId);
    await removeKeysWithPrefix(storage, getMemberStorageKey(memberId, ''));
  });
  const api = createApiClient(services.api, {
    getSessionToken: () => session.get()?.token,
    onUnauthorized: () => void session.clear(),
    onServerTime: serverClock.recordServerTime,
    onReachabilityChange: connection.setServerReachable,
  });
  const products = createCollectionReplica(api, storage, productRoutes);
  const recipes = createCollectionReplica(api, storage, recipeRoutes);

  await Promise.all([session.load(), serverClock.load(), preferences.load(), chain.load()]);
  return {
    services,
    api,
    session,
    connection,
    serverClock,
    queryCache,
    products,
    recipes,
    chain,
    preferences,
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeProvider');
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDeviceValue<Value>(deviceValue: DeviceValue<Value>): Value {
  return useSyncExternalStore(deviceValue.subscribe, deviceValue.get);
}
