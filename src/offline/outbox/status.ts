import type { OutboxItem } from './items';
import { isBlockedByUpdate } from './scheduling';

export type ItemStatus = 'queued' | 'sending' | 'blocked' | 'retrying' | 'rate_limited' | 'failed';

export type PendingItem<Item extends OutboxItem = OutboxItem> = Item & {
  status: ItemStatus;
  /** The sent fraction, from 0 to 1. */
  progress: number;
  isEditable: boolean;
};

export interface StatusContext {
  /** All items of the item's owner. */
  items: OutboxItem[];
  progressById: Record<string, number>;
  isOnline: boolean;
}

function getItemStatus(item: OutboxItem, context: StatusContext): ItemStatus {
  if (item.state === 'failed') return 'failed';
  if (item.id in context.progressById) return 'sending';
  if (!context.isOnline) return 'queued';
  if (item.error?.status === 429) return 'rate_limited';
  if (isBlockedByUpdate(item, context.items)) return 'blocked';
  return item.error ? 'retrying' : 'queued';
}

export function describeItem(item: OutboxItem, context: StatusContext): PendingItem {
  const status = getItemStatus(item, context);
  return {
    ...item,
    status,
    progress: context.progressById[item.id] ?? 0,
    isEditable: !item.mayExistOnServer && status !== 'sending',
  };
}
