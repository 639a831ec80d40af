import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistentStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

/** The store holds `initialState` until `store.persist.rehydrate()` resolves. */
export function createPersistentStore<State>(
  storageKey: string,
  initialState: State,
): PersistentStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage<State>(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
