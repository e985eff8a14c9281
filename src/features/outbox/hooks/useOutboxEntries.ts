import { usePendingItems, type PendingItem } from '@/offline';

/** The unsent items as the user counts them: media is part of its update while that is unsent. */
export function useOutboxEntries(): PendingItem[] {
  const items = usePendingItems();
  const itemIds = new Set<string | null>(items.map(({ id }) => id));
  return items.filter((item) => item.kind !== 'media' || !itemIds.has(item.updateId));
}
