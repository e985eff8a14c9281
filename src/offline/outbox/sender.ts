import { createStore } from 'zustand/vanilla';

import type { WithLock } from '../storage/types';
import { applyFailure } from './failures';
import type { ItemKind, OutboxItem, ReportItem } from './items';
import type { OutboxRepository } from './repository';
import { selectNextItem } from './scheduling';
import { SendError, type RequestOptions, type Transport } from './transport';

export interface Credentials {
  userId: string;
  token: string;
}

export interface SenderDependencies {
  repository: OutboxRepository;
  transport: Transport;
  withLock: WithLock;
  getCredentials: () => Credentials | undefined;
  canSend: () => boolean;
  getNow: () => number;
}

export interface SenderState {
  /** The sent fraction, from 0 to 1, of each item that is in flight. */
  progressById: Record<string, number>;
  /** The token that the server answered with 401. Nothing is sent until it is replaced. */
  rejectedToken?: string;
  /** The item that the server most recently acknowledged. */
  lastSentItem?: OutboxItem;
}

/** Each kind has a lane of its own, so that a large video never delays an update. */
const LANES: ItemKind[] = ['update', 'media', 'report'];

export function createSender(dependencies: SenderDependencies) {
  const { repository, transport, withLock, getCredentials, canSend, getNow } = dependencies;
  const store = createStore<SenderState>(() => ({ progressById: {} }));
  const heldItemIds = new Set<string>();
  const runningLanes = new Map<ItemKind, Promise<void>>();

  function setProgress(itemId: string, progress: number | undefined): void {
    const { [itemId]: _previous, ...others } = store.getState().progressById;
    store.setState({
      progressById: progress === undefined ? others : { ...others, [itemId]: progress },
    });
  }

  function findNextItem(kind: ItemKind): { item: OutboxItem; token: string } | undefined {
    const credentials = getCredentials();
    if (!credentials || credentials.token === store.getState().rejectedToken || !canSend()) {
      return undefined;
    }
    const { items } = repository.store.getState();
    const ownItems = items.filter((item) => item.userId === credentials.userId);
    const item = selectNextItem(ownItems, kind, getNow(), heldItemIds);
    return item && { item, token: credentials.token };
  }

  function getPhotosToUpload(item: OutboxItem): ReportItem['photos'] {
    if (item.kind !== 'report') return [];
    return item.photos.filter(({ id }) => !item.uploadedPhotoIds.includes(id));
  }

  /** Uploads the next photo and continues from the stored item, which the user may have edited. */
  async function uploadReportPhotos(item: ReportItem, options: RequestOptions): Promise<void> {
    const [photo, ...laterPhotos] = getPhotosToUpload(item);
    if (!photo) return;
    const uploadedCount = item.photos.length - laterPhotos.length - 1;
    await transport.uploadReportPhoto(photo, {
      ...options,
      onProgress: (fraction) => options.onProgress((uploadedCount + fraction) / item.photos.length),
    });
    const nextItem = await repository.update(item.id, (stored) =>
      stored.kind === 'report'
        ? { ...stored, uploadedPhotoIds: [...stored.uploadedPhotoIds, photo.id] }
        : stored,
    );
    if (nextItem?.kind === 'report') await uploadReportPhotos(nextItem, options);
  }

  async function deliverItem(selectedItem: OutboxItem, options: RequestOptions): Promise<void> {
    if (selectedItem.kind === 'report') await uploadReportPhotos(selectedItem, options);

    // The item is read again as it is locked against edits: it may have changed since its selection.
    const [item] = await repository.write((items) =>
      items
        .filter(({ id }) => id === selectedItem.id && !heldItemIds.has(id))
        .filter((stored) => getPhotosToUpload(stored).length === 0)
        .map((stored) => ({ ...stored, mayExistOnServer: true })),
    );
    if (!item) return;

    await transport.createRecord(item, options);
    await repository.update(item.id, (stored) => ({ ...stored, state: 'removed' }));
    store.setState({ lastSentItem: item });
  }

  async function recordFailure(itemId: string, token: string, error: SendError): Promise<void> {
    if (error.failure.status === 401) {
      store.setState({ rejectedToken: token });
      return;
    }
    await repository.update(itemId, (stored) => applyFailure(stored, error.failure, getNow()));
  }

  async function sendItem(item: OutboxItem, token: string): Promise<void> {
    const controller = new AbortController();
    // Discarding an item, in this tab or another, cancels its upload.
    const unsubscribe = repository.store.subscribe(({ items }) => {
      if (!items.some(({ id }) => id === item.id)) controller.abort();
    });
    setProgress(item.id, 0);
    try {
      await deliverItem(item, {
        token,
        failedAttemptCount: item.failedAttemptCount,
        signal: controller.signal,
        onProgress: (fraction) => setProgress(item.id, fraction),
      });
    } catch (error) {
      if (!(error instanceof SendError)) throw error;
      await recordFailure(item.id, token, error);
    } finally {
      unsubscribe();
      setProgress(item.id, undefined);
    }
  }

  async function drainLane(kind: ItemKind): Promise<void> {
    // Another tab may have sent items while this one waited for the lock.
    await repository.load();
    for (let next = findNextItem(kind); next; next = findNextItem(kind)) {
      await sendItem(next.item, next.token);
    }
  }

  /** Starts each idle lane that has an item due, and resolves when the running lanes have drained. */
  async function flushQueue(): Promise<void> {
    for (const kind of LANES) {
      if (runningLanes.has(kind) || !findNextItem(kind)) continue;
      const lane = withLock(`outbox-${kind}-lane`, () => drainLane(kind));
      runningLanes.set(
        kind,
        lane.finally(() => runningLanes.delete(kind)),
      );
    }
    await Promise.all(runningLanes.values());
  }

  /** Keeps an item from being sent while its form is open. Returns the function that releases it. */
  function holdItem(itemId: string): () => void {
    heldItemIds.add(itemId);
    return () => void heldItemIds.delete(itemId);
  }

  return { store, flushQueue, holdItem };
}
