import { createStore, del, get, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from './types';

export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'entries');
  return {
    get: (key) => get<string>(key, store),
    setMany: (entries) => setMany(entries, store),
    remove: (key) => del(key, store),
    listKeys: async (prefix) => (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
  };
}
