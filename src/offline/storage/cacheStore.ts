import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { recordStore } from './recordStore';
import type { KeyValueStore } from './types';

/**
 * AsyncStorage on Android holds 2 MB a row and 6 MB in all, shared with the outbox. A value longer
 * than this goes to a file, so MAX_CACHE_ENTRY_COUNT rows stay under 3 MB at 3 bytes a character.
 */
const MAX_INLINE_LENGTH = 6_000;
const FILE_REFERENCE_PREFIX = 'file:';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'query-cache');
}

function getReferencedFile(row: string | undefined): File | undefined {
  return row?.startsWith(FILE_REFERENCE_PREFIX)
    ? new File(getDirectory(), row.slice(FILE_REFERENCE_PREFIX.length))
    : undefined;
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousRow = await recordStore.get(key);
  const previousFile = getReferencedFile(previousRow);
  if (value.length <= MAX_INLINE_LENGTH) {
    if (previousFile?.exists) previousFile.delete();
    await recordStore.setMany([[key, value]]);
    return;
  }
  // The reference is written first, so that no file exists that `remove` cannot find.
  const file = previousFile ?? new File(getDirectory(), `${randomUUID()}.json`);
  await recordStore.setMany([[key, FILE_REFERENCE_PREFIX + file.name]]);
  getDirectory().create({ idempotent: true });
  file.write(value);
}

/** Holds JSON values of any size for the query cache. */
export const cacheStore: KeyValueStore = {
  async get(key) {
    const row = await recordStore.get(key);
    return getReferencedFile(row)?.text() ?? row;
  },
  async setMany(entries) {
    for (const [key, value] of entries) await writeValue(key, value);
  },
  async remove(key) {
    const file = getReferencedFile(await recordStore.get(key));
    if (file?.exists) file.delete();
    await recordStore.remove(key);
  },
  listKeys: recordStore.listKeys,
};
