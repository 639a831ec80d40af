import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '../../global/config';
import { deserializeCache, serializeCache } from './cacheSerialization';

const CACHE_KEY_PREFIX = 'queryCache.';
/** Increment when the shape of cached data changes. A new app version also discards the cache. */
const CACHE_FORMAT_VERSION = 1;
const WRITE_INTERVAL_MS = 500;

/** A query with `meta: { persist: false }` is not written. */
export function createPersistOptions(
  userId: string,
  isSessionActive: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: CACHE_KEY_PREFIX + userId,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // A throttled write can run after sign-out has removed the cache.
        setItem: (key, value) => (isSessionActive() ? AsyncStorage.setItem(key, value) : undefined),
      },
      throttleTime: WRITE_INTERVAL_MS,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    buster: `${CACHE_FORMAT_VERSION}/${APP_VERSION}`,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose latest refetch failed, which is every query when offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Removes the cache of every uid. */
export async function removePersistedCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const cacheKeys = keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
  await Promise.all(cacheKeys.map((key) => AsyncStorage.removeItem(key)));
}
