import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

/** Returns when the newest cached response arrived, in milliseconds, or 0 when there is none. */
export function useLastUpdatedAt(): number {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(
      0,
      ...queryCache
        .getAll()
        .filter((query) => query.meta?.persist)
        .map((query) => query.state.dataUpdatedAt),
    ),
  );
}
