import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod/v3';

import { parseStoredJson } from '../storage/parseStoredJson';
import { createProcessLock } from '../storage/processLock';
import type { KeyValueStore } from '../storage/types';

/** Raise this when a cached response changes shape: entries of another version are dropped. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache:';
export const MAX_CACHE_ENTRY_COUNT = 150;

const cacheEntrySchema = z.object({
  version: z.literal(CACHE_FORMAT_VERSION),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});
type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** `group` is the first element of the query key, such as 'project'. */
interface EntrySummary {
  key: string;
  group: unknown;
  updatedAt: number;
}

/** Selects the oldest entry of the largest group, so that details never evict the project list. */
function selectEntryToEvict(summaries: EntrySummary[]): EntrySummary | undefined {
  const countGroup = ({ group }: EntrySummary) =>
    summaries.filter((summary) => summary.group === group).length;
  return summaries
    .map((summary) => ({ summary, groupSize: countGroup(summary) }))
    .sort(
      (first, second) =>
        second.groupSize - first.groupSize || first.summary.updatedAt - second.summary.updatedAt,
    )[0]?.summary;
}

/**
 * Keeps each query with `meta: { persist: true }` as an entry of its own, so that opening one
 * project does not rewrite the whole list. The cache is best effort: `onError` gets its failures.
 */
export function createCachePersistence(
  queryClient: QueryClient,
  store: KeyValueStore,
  onError: (error: unknown) => void,
) {
  const withLock = createProcessLock();
  const summaries = new Map<string, EntrySummary>();
  let ownerPrefix: string | undefined;

  function runExclusively(task: () => Promise<void>): Promise<void> {
    return withLock('cache', task).catch(onError);
  }

  async function restoreEntry(key: string, prefix: string): Promise<void> {
    // A file that cannot be read is as useless as one that cannot be parsed.
    const text = key.startsWith(prefix) ? await store.get(key).catch(() => undefined) : undefined;
    const entry = parseStoredJson(cacheEntrySchema, text);
    if (!entry) return store.remove(key);
    if (prefix !== ownerPrefix) return;

    summaries.set(key, { key, group: entry.queryKey[0], updatedAt: entry.updatedAt });
    const query = queryClient.getQueryCache().build(queryClient, {
      queryKey: entry.queryKey,
      meta: { persist: true },
      gcTime: Infinity,
    });
    if (query.state.dataUpdatedAt >= entry.updatedAt) return;
    query.setState({
      data: entry.data,
      dataUpdatedAt: entry.updatedAt,
      status: 'success',
      isInvalidated: true,
    });
  }

  async function writeEntry(key: string, entry: CacheEntry): Promise<void> {
    summaries.set(key, { key, group: entry.queryKey[0], updatedAt: entry.updatedAt });
    const evicted =
      summaries.size > MAX_CACHE_ENTRY_COUNT && selectEntryToEvict([...summaries.values()]);
    await store.setMany([[key, JSON.stringify(entry)]]);
    if (!evicted) return;
    summaries.delete(evicted.key);
    await store.remove(evicted.key);
  }

  function saveQuery({ queryKey, queryHash, state }: Query): void {
    if (ownerPrefix === undefined) return;
    const key = ownerPrefix + queryHash;
    const entry: CacheEntry = {
      version: CACHE_FORMAT_VERSION,
      queryKey: [...queryKey],
      updatedAt: state.dataUpdatedAt,
      data: state.data,
    };
    void runExclusively(() => writeEntry(key, entry));
  }

  /** Restores the entries of `ownerId`, and deletes everyone else's from memory and from disk. */
  async function setOwner(ownerId: string): Promise<void> {
    const prefix = `${CACHE_KEY_PREFIX}${ownerId}:`;
    const hasOwnerChanged = ownerPrefix !== undefined && ownerPrefix !== prefix;
    if (hasOwnerChanged) for (const query of queryClient.getQueryCache().getAll()) query.reset();
    ownerPrefix = prefix;
    await runExclusively(async () => {
      summaries.clear();
      const keys = await store.listKeys(CACHE_KEY_PREFIX);
      await Promise.all(keys.map((key) => restoreEntry(key, prefix)));
    });
    // Only now have the screens disabled the queries that the new owner may not make.
    if (hasOwnerChanged)
      void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }

  /** Saves each successful result until the returned function is called. */
  function subscribe(): () => void {
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (!event.query.meta?.persist) return;
      // Entries are read from disk only at startup, so the query must outlive its screen.
      event.query.setOptions({ ...event.query.options, gcTime: Infinity });
      saveQuery(event.query);
    });
  }

  return { setOwner, subscribe };
}
