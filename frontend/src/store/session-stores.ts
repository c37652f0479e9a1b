import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { migrated, SAVED_VERSION, type Migration, type Schema } from './saved-format';

type Store<State> = UseBoundStore<StoreApi<State>>;
type FieldSchemas<State> = { [Field in keyof State]-?: Schema<State[Field]> };

/** Everything saved under this prefix belongs to the person signed in. */
export const SESSION_KEY_PREFIX = 'session:';

const resets: (() => void)[] = [];
const restores: (() => Promise<void> | void)[] = [];
let isRestored = false;

/** A store that goes back to `initial` at sign-out. */
export function createSessionStore<State extends object>(initial: State): Store<State> {
  const store = create<State>()(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

/** Saves `Saved` under `key`. A field that fails its schema when read back keeps its initial value, and the others load. */
export function savedAs<State extends Saved, Saved extends object>(
  key: string,
  schemas: FieldSchemas<Saved>,
  migration?: Migration,
): PersistOptions<State, unknown> {
  const validFields = (state: unknown): Partial<Saved> =>
    Object.fromEntries(
      Object.entries(state ?? {}).filter(([field, value]) => schemas[field as keyof Saved]?.is(value)),
    ) as Partial<Saved>;
  return {
    name: key,
    storage: createJSONStorage(() => AsyncStorage),
    version: SAVED_VERSION,
    migrate: (saved, version) => migrated(saved, version, migration),
    merge: (saved, state) => ({ ...state, ...validFields(saved) }),
  };
}

/**
 * A session store that also outlives the process. Each change is saved, and `setState` returns that write's promise.
 * Create it in a module that loads with the app: it is read back once, before the first screen. A new field starts
 * from `initial`; only one whose shape changes needs `migration`.
 */
export function createSavedStore<State extends object>(
  name: string,
  initial: State,
  schemas: FieldSchemas<NoInfer<State>>,
  migration?: Migration,
): Store<State> {
  // The browser tests fail on this.
  if (isRestored) console.error(`The store "${name}" loads too late to be read back.`);
  const options = savedAs<State, State>(SESSION_KEY_PREFIX + name, schemas, migration);
  const store = create<State>()(persist(() => initial, { ...options, skipHydration: true }));
  resets.push(() => store.setState(initial, true));
  restores.push(store.persist.rehydrate);
  return store;
}

export async function restoreSavedStores(): Promise<void> {
  isRestored = true;
  await Promise.all(restores.map((restore) => restore()));
}

export async function clearSessionStores(): Promise<void> {
  resets.forEach((reset) => reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(SESSION_KEY_PREFIX)));
}
