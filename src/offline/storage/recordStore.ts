import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './types';

/** Holds outbox items and drafts, one small row each. */
export const recordStore: KeyValueStore = {
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  setMany: (entries) => AsyncStorage.multiSet(entries),
  remove: (key) => AsyncStorage.removeItem(key),
  listKeys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
