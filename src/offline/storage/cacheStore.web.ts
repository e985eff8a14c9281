import { createIndexedDbStore } from './indexedDbStore';

export const cacheStore = createIndexedDbStore('tilik-cache');
