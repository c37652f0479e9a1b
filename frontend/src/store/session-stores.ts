import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Store<State> = UseBoundStore<StoreApi<State>>;

/** Everything saved under this prefix belongs to the person signed in. */
export const SESSION_KEY_PREFIX = 'session:';

const resets: (() => void)[] = [];
const restores: (() => Promise<void> | void)[] = [];

/** A store that goes back to `initial` at sign-out. */
export function createSessionStore<State extends object>(initial: State): Store<State> {
  const store = create<State>()(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

/**
 * A session store that also outlives the process. Each change is saved, and `setState` returns that write's promise.
 * Create it in a module that loads with the app: it is read back once, before the first screen.
 */
export function createSavedStore<State extends object>(name: string, initial: State): Store<State> {
  const store = create<State>()(
    persist(() => initial, {
      name: SESSION_KEY_PREFIX + name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  resets.push(() => store.setState(initial, true));
  restores.push(store.persist.rehydrate);
  return store;
}

export async function restoreSavedStores(): Promise<void> {
  await Promise.all(restores.map((restore) => restore()));
}

export async function clearSessionStores(): Promise<void> {
  resets.forEach((reset) => reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(SESSION_KEY_PREFIX)));
}
