import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { logStorageFailure } from './logStorageFailure';

const stateStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(logStorageFailure),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

const restoreFunctions: (() => Promise<void> | void)[] = [];

/**
 * A zustand store for settings that survive a restart. The state holds data only. A field that a later release adds
 * takes its initial value, and a state that does not match `schema` is replaced by `initialState`.
 */
export function createPersistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name: `store:${name}`,
      version: 1,
      storage: createJSONStorage(() => stateStorage),
      skipHydration: true,
      merge: (storedState) => schema.safeParse(Object.assign({}, initialState, storedState)).data ?? initialState,
    }),
  );
  restoreFunctions.push(useStore.persist.rehydrate);
  return useStore;
}

export async function restorePersistedStores(): Promise<void> {
  await Promise.all(restoreFunctions.map(async (restoreStore) => restoreStore()));
}
