import type { ItemKind, OutboxItem } from './items';

/** After this many failed attempts in a row, a report lets the reports behind it go first. */
const REPORT_BLOCKING_ATTEMPT_COUNT = 5;

export function isRateLimited(item: OutboxItem, now: number): boolean {
  return item.state === 'queued' && item.error?.status === 429 && item.nextAttemptAt > now;
}

/** Tells whether `item` waits for an update among `items`, which are one user's. */
export function isBlockedByUpdate(item: OutboxItem, items: OutboxItem[]): boolean {
  switch (item.kind) {
    case 'update':
      return items.some(
        (other) =>
          other.kind === 'update' &&
          other.project.id === item.project.id &&
          other.sequence < item.sequence,
      );
    case 'media':
      return items.some((other) => other.id === item.updateId);
    case 'report':
      return false;
  }
}

/** The server keeps few unattached photos, so a report that awaits a retry blocks the next ones. */
function isBlockingReport(item: OutboxItem, now: number): boolean {
  return (
    item.kind === 'report' &&
    item.nextAttemptAt > now &&
    item.failedAttemptCount < REPORT_BLOCKING_ATTEMPT_COUNT
  );
}

function isVideo(item: OutboxItem): boolean {
  return item.kind === 'media' && item.attachment.kind === 'video';
}

/** Selects the item of `kind` to send now. `items` are one user's, in sequence order. */
export function selectNextItem(
  items: OutboxItem[],
  kind: ItemKind,
  now: number,
  heldItemIds: ReadonlySet<string>,
): OutboxItem | undefined {
  const candidates = items.filter((item) => item.kind === kind && item.state === 'queued');
  if (candidates.some((item) => isRateLimited(item, now))) return undefined;

  const videosLast = [
    ...candidates.filter((item) => !isVideo(item)),
    ...candidates.filter(isVideo),
  ];
  for (const item of videosLast) {
    if (heldItemIds.has(item.id)) continue;
    if (isBlockingReport(item, now)) return undefined;
    if (item.nextAttemptAt <= now && !isBlockedByUpdate(item, items)) return item;
  }
  return undefined;
}
