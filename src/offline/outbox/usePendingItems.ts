import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useSessionStore } from '@/session/sessionStore';

import { useIsOnline } from '../connectivity/useIsOnline';
import { outbox } from './appOutbox';
import type { ItemKind, MediaItem, OutboxItem, ReportItem, UpdateItem } from './items';
import { describeItem, type PendingItem } from './status';

/** Returns the signed-in user's unsent items, oldest first. */
export function usePendingItems(): PendingItem[] {
  const userId = useSessionStore((session) => session.profile?.id);
  const allItems = useStore(outbox.itemStore, (state) => state.items);
  const progressById = useStore(outbox.senderStore, (state) => state.progressById);
  const isOnline = useIsOnline();

  return useMemo(() => {
    const items = allItems.filter((item) => item.userId === userId);
    const context = { items, progressById, isOnline };
    return items.map((item) => describeItem(item, context));
  }, [allItems, userId, progressById, isOnline]);
}

/** Tells whether the device holds unsent items of an account that is not signed in. */
export function useHasPausedItems(): boolean {
  const userId = useSessionStore((session) => session.profile?.id);
  return useStore(outbox.itemStore, ({ items }) => items.some((item) => item.userId !== userId));
}

export function usePendingReports(): PendingItem<ReportItem>[] {
  const items = usePendingItems();
  return useMemo(() => items.filter((item) => item.kind === 'report'), [items]);
}

export function usePendingUpdates(projectId: string): PendingItem<UpdateItem>[] {
  const items = usePendingItems();
  return useMemo(
    () =>
      items
        .filter((item) => item.kind === 'update')
        .filter(({ project }) => project.id === projectId),
    [items, projectId],
  );
}

export function usePendingMedia(projectId: string): PendingItem<MediaItem>[] {
  const items = usePendingItems();
  return useMemo(
    () =>
      items
        .filter((item) => item.kind === 'media')
        .filter(({ project }) => project.id === projectId),
    [items, projectId],
  );
}

/** Returns the item that a form edits, and keeps it from being sent while that form is open. */
export function useEditedItem<Kind extends ItemKind>(itemId: string | undefined, kind: Kind) {
  useEffect(() => (itemId === undefined ? undefined : outbox.holdItem(itemId)), [itemId]);
  return usePendingItems().find(
    (item): item is PendingItem & Extract<OutboxItem, { kind: Kind }> =>
      item.id === itemId && item.kind === kind,
  );
}
