import { createIndexedDbStore } from './indexedDbStore';

// AsyncStorage is localStorage on the web, where one tab's write reaches the others with a delay.
export const recordStore = createIndexedDbStore('tilik-records');
