import { onlineManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { outbox } from './appOutbox';
import type { OutboxItem } from './items';

/** A check with nothing due reads only memory, so polling is cheaper than a timer for each item. */
const POLL_INTERVAL_MS = 1_000;
const STORAGE_ERROR_DELAY_MS = 30_000;

function getAffectedQueryKeys(item: OutboxItem): QueryKey[] {
  if (item.kind === 'report') return [['reports']];
  return [['project', item.project.id], ['projects'], ['alerts'], ['summary']];
}

/** Sends the outbox's items as they become due, until the returned function is called. */
export function runOutbox(queryClient: QueryClient, onError: (error: unknown) => void): () => void {
  let suspendedUntil = 0;

  function flushQueue(): void {
    if (Date.now() < suspendedUntil) return;
    outbox.flushQueue().catch((error: unknown) => {
      suspendedUntil = Date.now() + STORAGE_ERROR_DELAY_MS;
      onError(error);
    });
  }

  const pollTimer = setInterval(flushQueue, POLL_INTERVAL_MS);
  const subscriptions = [
    outbox.itemStore.subscribe(flushQueue),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) outbox.resetBackoff().catch(onError);
    }),
    // Watching the stored items also catches those that another tab has sent.
    outbox.itemStore.subscribe(({ items }, previous) => {
      const pendingIds = new Set(items.map(({ id }) => id));
      const removedItems = previous.items.filter(({ id }) => !pendingIds.has(id));
      for (const queryKey of removedItems.flatMap(getAffectedQueryKeys)) {
        void queryClient.invalidateQueries({ queryKey });
      }
    }),
  ];

  return () => {
    clearInterval(pollTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Calls `listener` with each item that the server acknowledges. */
export function subscribeToSentItems(listener: (item: OutboxItem) => void): () => void {
  return outbox.senderStore.subscribe(({ lastSentItem }, previous) => {
    if (lastSentItem && lastSentItem !== previous.lastSentItem) listener(lastSentItem);
  });
}
