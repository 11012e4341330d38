import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '@/services/services';

/** The stored form of one store: `{ version, state }` under `key`. `schema` selects the stored fields. */
export interface UserDataFormat<Data> {
  key: string;
  version: number;
  schema: v.GenericSchema<Data>;
  /** Combines stored data with what the user entered while it was unreadable. By default it replaces that. */
  mergeData?(stored: Data, current: Data): Data;
}

interface PersistenceState {
  /** Nothing is written while the status is `loading` or `unreadable`. */
  status: 'loading' | 'ready' | 'unreadable' | 'write_failed';
  loadData(): Promise<void>;
  saveData(): Promise<void>;
  /** Copies unreadable data to a backup key, then resumes writing. Only the user may ask for this. */
  backUpAndResume(): Promise<void>;
}

export type PersistenceStore = StoreApi<PersistenceState>;

interface DataStore<Data> {
  getState(): Data;
  setState(data: Data): void;
  subscribe(listener: () => void): void;
}

/**
 * Keeps `store` in the user storage. zustand's `persist` middleware does not fit: it writes before
 * hydration and after a failed read, which would overwrite the user's notes, and it reports no failed write.
 */
export function persistUserData<Data>(
  store: DataStore<NoInfer<Data>>,
  { key, version, schema, mergeData = (stored) => stored }: UserDataFormat<Data>,
  { userStorage, device }: Services,
): PersistenceStore {
  const entrySchema = v.object({ version: v.literal(version), state: v.unknown() });
  const parseEntry = (text: string) => v.parse(schema, v.parse(entrySchema, JSON.parse(text)).state);
  let writeQueue = Promise.resolve();

  const persistence = createStore<PersistenceState>((set, get) => ({
    status: 'loading',

    async loadData() {
      const isRetry = get().status === 'unreadable';
      try {
        const text = await userStorage.getItem(key);
        if (text !== null) store.setState(mergeData(parseEntry(text), store.getState()));
        set({ status: 'ready' });
      } catch {
        set({ status: 'unreadable' });
      }
      if (isRetry) await get().saveData();
    },

    saveData() {
      const isWritable = get().status === 'ready' || get().status === 'write_failed';
      if (isWritable) writeQueue = writeQueue.then(writeState);
      return writeQueue;
    },

    async backUpAndResume() {
      const text = await userStorage.getItem(key);
      if (text !== null) await userStorage.setItem(`${key}.backup.${device.getNow()}`, text);
      await writeState();
    },
  }));

  async function writeState() {
    try {
      await userStorage.setItem(key, JSON.stringify({ version, state: v.parse(schema, store.getState()) }));
      persistence.setState({ status: 'ready' });
    } catch {
      persistence.setState({ status: 'write_failed' });
    }
  }

  store.subscribe(() => void persistence.getState().saveData());
  return persistence;
}
