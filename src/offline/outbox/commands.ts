import { randomUUID } from 'expo-crypto';

import type { FileStore, LocalFile } from '../storage/types';
import {
  getAttachedMedia,
  getItemFiles,
  ITEM_FORMAT_VERSION,
  type MediaAttachment,
  type MediaItem,
  type OutboxItem,
  type ProjectReference,
  type ReportValues,
  type UpdateValues,
} from './items';
import type { OutboxRepository } from './repository';
import { isRateLimited } from './scheduling';

export class ItemNotEditableError extends Error {
  readonly code = 'item_not_editable';

  constructor(itemId: string) {
    super(`outbox item ${itemId} has been sent and can no longer be edited`);
  }
}

export interface CommandDependencies {
  repository: OutboxRepository;
  files: FileStore;
  getUserId: () => string | undefined;
  getNow: () => number;
}

const READY_TO_SEND = {
  state: 'queued',
  failedAttemptCount: 0,
  nextAttemptAt: 0,
  error: null,
} as const;

function getNextSequence(items: OutboxItem[]): number {
  return (items.at(-1)?.sequence ?? 0) + 1;
}

function markRemoved(item: OutboxItem): OutboxItem {
  return { ...item, state: 'removed' };
}

/** The changes that a user makes to the outbox. Each resolves once the change is on disk. */
export function createCommands({ repository, files, getUserId, getNow }: CommandDependencies) {
  function buildCommonFields(id: string, sequence: number) {
    const userId = getUserId();
    if (userId === undefined) throw new Error('an outbox item requires a signed-in user');
    const recordedAt = new Date(getNow()).toISOString();
    return {
      ...READY_TO_SEND,
      version: ITEM_FORMAT_VERSION,
      id,
      userId,
      sequence,
      recordedAt,
      mayExistOnServer: false,
    } as const;
  }

  function buildMediaItems(
    project: ProjectReference,
    updateId: string | null,
    attachments: MediaAttachment[],
    firstSequence: number,
  ): MediaItem[] {
    return attachments.map((attachment, index) => ({
      ...buildCommonFields(attachment.file.id, firstSequence + index),
      kind: 'media',
      project,
      updateId,
      attachment,
    }));
  }

  /** An edit does not shorten the wait that the server asked for. */
  function requeueItem<Item extends OutboxItem>(item: Item): Item {
    return isRateLimited(item, getNow()) ? item : { ...item, ...READY_TO_SEND };
  }

  function findEditableItem(items: OutboxItem[], itemId: string): OutboxItem | undefined {
    return items.find((item) => item.id === itemId && !item.mayExistOnServer);
  }

  async function enqueueUpdate(
    project: ProjectReference,
    values: UpdateValues,
    attachments: MediaAttachment[],
    draftKey?: string,
  ): Promise<string> {
    const id = randomUUID();
    await repository.write((items) => {
      const sequence = getNextSequence(items);
      return [
        { ...buildCommonFields(id, sequence), kind: 'update', project, values },
        ...buildMediaItems(project, id, attachments, sequence + 1),
      ];
    }, draftKey);
    return id;
  }

  async function enqueueMedia(
    project: ProjectReference,
    attachments: MediaAttachment[],
    draftKey?: string,
  ): Promise<void> {
    await repository.write(
      (items) => buildMediaItems(project, null, attachments, getNextSequence(items)),
      draftKey,
    );
  }

  async function enqueueReport(
    values: ReportValues,
    photos: LocalFile[],
    draftKey?: string,
  ): Promise<string> {
    const id = randomUUID();
    await repository.write(
      (items) => [
        {
          ...buildCommonFields(id, getNextSequence(items)),
          kind: 'report',
          values,
          photos,
          uploadedPhotoIds: [],
        },
      ],
      draftKey,
    );
    return id;
  }

  async function editUpdate(
    itemId: string,
    values: UpdateValues,
    attachments: MediaAttachment[],
  ): Promise<void> {
    await repository.write((items) => {
      const item = findEditableItem(items, itemId);
      if (item?.kind !== 'update') throw new ItemNotEditableError(itemId);
      const droppedMedia = getAttachedMedia(items, itemId).filter(
        (media) => !attachments.some(({ file }) => file.id === media.id),
      );
      return [
        { ...requeueItem(item), values },
        ...buildMediaItems(item.project, itemId, attachments, getNextSequence(items)),
        ...droppedMedia.map(markRemoved),
      ];
    });
  }

  async function editMedia(
    itemId: string,
    details: Pick<MediaAttachment, 'source' | 'caption'>,
  ): Promise<void> {
    await repository.write((items) => {
      const item = findEditableItem(items, itemId);
      if (item?.kind !== 'media') throw new ItemNotEditableError(itemId);
      return [{ ...requeueItem(item), attachment: { ...item.attachment, ...details } }];
    });
  }

  async function editReport(
    itemId: string,
    values: ReportValues,
    photos: LocalFile[],
  ): Promise<void> {
    let droppedPhotos: LocalFile[] = [];
    await repository.write((items) => {
      const item = findEditableItem(items, itemId);
      if (item?.kind !== 'report') throw new ItemNotEditableError(itemId);
      droppedPhotos = getItemFiles(item).filter(({ id }) => !photos.some((kept) => kept.id === id));
      return [{ ...requeueItem(item), values, photos }];
    });
    for (const photo of droppedPhotos) await files.remove(photo.id);
  }

  async function retryItem(itemId: string): Promise<void> {
    await repository.update(itemId, requeueItem);
  }

  /** Ends the backoff of every item, for when the connection has just returned. */
  async function resetBackoff(): Promise<void> {
    const now = getNow();
    await repository.write((items) =>
      items
        .filter((item) => item.state === 'queued' && item.nextAttemptAt > now)
        .filter((item) => !isRateLimited(item, now))
        .map((item) => ({ ...item, nextAttemptAt: 0 })),
    );
  }

  /** Discards an item. An update's media goes with it, or with `keepsMedia` is sent on its own. */
  async function discardItem(itemId: string, { keepsMedia = false } = {}): Promise<void> {
    await repository.write((items) => {
      const item = items.find(({ id }) => id === itemId);
      if (!item) return [];
      const media = getAttachedMedia(items, itemId).map((attached) =>
        keepsMedia ? { ...attached, updateId: null } : markRemoved(attached),
      );
      return [markRemoved(item), ...media];
    });
  }

  async function discardUserItems(userId: string): Promise<void> {
    await repository.write((items) =>
      items.filter((item) => item.userId === userId).map(markRemoved),
    );
  }

  return {
    enqueueUpdate,
    enqueueMedia,
    enqueueReport,
    editUpdate,
    editMedia,
    editReport,
    retryItem,
    resetBackoff,
    discardItem,
    discardUserItems,
  };
}
