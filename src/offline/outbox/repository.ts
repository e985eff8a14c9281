import { createStore } from 'zustand/vanilla';

import { parseStoredJson } from '../storage/parseStoredJson';
import {
  StorageWriteError,
  type Entry,
  type FileStore,
  type KeyValueStore,
  type WithLock,
} from '../storage/types';
import { getItemFiles, outboxItemSchema, type OutboxItem } from './items';

export const ITEM_KEY_PREFIX = 'outbox:';

export interface RepositoryDependencies {
  records: KeyValueStore;
  files: FileStore;
  withLock: WithLock;
  /** Called after each write, so that other tabs can reload. */
  onWrite: () => void;
}

export type OutboxRepository = ReturnType<typeof createRepository>;

/** Stores the outbox items of every user, and mirrors them in a zustand store for the UI. */
export function createRepository({ records, files, withLock, onWrite }: RepositoryDependencies) {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));

  async function purgeItem(item: OutboxItem): Promise<void> {
    for (const file of getItemFiles(item)) await files.remove(file.id);
    await records.remove(ITEM_KEY_PREFIX + item.id);
  }

  /** A row of an unknown format stays on disk untouched, since a newer version may have written it. */
  async function readItems(): Promise<OutboxItem[]> {
    const keys = await records.listKeys(ITEM_KEY_PREFIX);
    const rows = await Promise.all(keys.map((key) => records.get(key)));
    return rows.flatMap((row) => parseStoredJson(outboxItemSchema, row) ?? []);
  }

  /** Purges the `removed` items, also those that an interrupted run left, and publishes the rest. */
  async function publishItems(items: OutboxItem[]): Promise<OutboxItem[]> {
    const pendingItems = items
      .filter((item) => item.state !== 'removed')
      .sort((first, second) => first.sequence - second.sequence);
    // Every read parses new objects, which would render each list again.
    if (JSON.stringify(pendingItems) !== JSON.stringify(store.getState().items)) {
      store.setState({ items: pendingItems });
    }
    for (const item of items) if (item.state === 'removed') await purgeItem(item);
    return pendingItems;
  }

  function load(): Promise<OutboxItem[]> {
    return withLock('outbox-records', async () => publishItems(await readItems()));
  }

  /**
   * Writes, in one transaction, the new and changed items that `getChanges` derives from the stored
   * ones. It also nulls the row at `draftKey`, so that no restart offers a saved form again.
   */
  function write(
    getChanges: (items: OutboxItem[]) => OutboxItem[],
    draftKey?: string,
  ): Promise<OutboxItem[]> {
    return withLock('outbox-records', async () => {
      const items = await publishItems(await readItems());
      // Parsing refuses an item that could not be read back.
      const changes = getChanges(items).map((item) => outboxItemSchema.parse(item));
      if (changes.length === 0) return changes;
      const entries = changes.map((item): Entry => [
        ITEM_KEY_PREFIX + item.id,
        JSON.stringify(item),
      ]);
      if (draftKey !== undefined) entries.push([draftKey, 'null']);
      await records.setMany(entries).catch((error: unknown) => {
        throw new StorageWriteError(error);
      });
      const changedIds = new Set(changes.map((item) => item.id));
      await publishItems([...items.filter((item) => !changedIds.has(item.id)), ...changes]);
      onWrite();
      return changes;
    });
  }

  /** Returns the changed item, or undefined when `itemId` is no longer in the outbox. */
  async function update(
    itemId: string,
    change: (item: OutboxItem) => OutboxItem,
  ): Promise<OutboxItem | undefined> {
    const [changedItem] = await write((items) =>
      items.filter((item) => item.id === itemId).map(change),
    );
    return changedItem;
  }

  return { store, load, write, update };
}
