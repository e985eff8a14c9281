import type { Page } from '@playwright/test';

import { expect } from './index';

/** What Chromium logs for each request that fails while the context is offline. */
export const OFFLINE_ERROR_PATTERN = /ERR_INTERNET_DISCONNECTED|ERR_FAILED/;

/** Resolves once the service worker has stored the app and controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
}

/** Lists the keys in one of the app's IndexedDB databases, which must exist already. */
export function listStoredKeys(
  page: Page,
  database: 'tilik-cache' | 'tilik-records' | 'tilik-files',
): Promise<string[]> {
  return page.evaluate(
    (name) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open(name);
        opening.onsuccess = () => {
          const connection = opening.result;
          const storeName = connection.objectStoreNames[0] ?? '';
          const request = connection.transaction(storeName).objectStore(storeName).getAllKeys();
          request.onsuccess = () => resolve(request.result.map(String));
          connection.close();
        };
      }),
    database,
  );
}

/** Resolves once a key that contains `text` is stored, so that a reload cannot outrun the write. */
export async function waitUntilStored(
  page: Page,
  database: 'tilik-cache' | 'tilik-records',
  text: string,
): Promise<void> {
  await expect
    .poll(() => listStoredKeys(page, database))
    .toContainEqual(expect.stringContaining(text));
}
