import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loaders: (() => Promise<void> | void)[] = [];

/** State that is kept on the phone under `name`. A change of its shape needs a `version` and a `migrate`. */
export function persistedStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    })
  );
  loaders.push(store.persist.rehydrate);
  return store;
}

/** Reads every kept store. The first screen waits for it. */
export const loadPersistedStores = () => Promise.all(loaders.map((load) => load()));
