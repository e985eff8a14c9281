import { outbox } from './outbox/appOutbox';
import { fileStore } from './storage/fileStore';

export { OfflineBanner } from './connectivity/OfflineBanner';
export { useIsOnline } from './connectivity/useIsOnline';
export { discardUserData } from './discardUserData';
export { useDraft, type Draft } from './drafts/useDraft';
export { OfflineProvider } from './OfflineProvider';
export { ItemNotEditableError } from './outbox/commands';
export { toApiError } from './outbox/failures';
export {
  getAttachedMedia,
  getItemFiles,
  mediaAttachmentSchema,
  type ItemError,
  type MediaAttachment,
  type MediaItem,
  type OutboxItem,
  type ReportItem,
  type ReportValues,
  type UpdateItem,
  type UpdateValues,
} from './outbox/items';
export { subscribeToSentItems } from './outbox/runOutbox';
export type { ItemStatus, PendingItem } from './outbox/status';
export {
  useEditedItem,
  useHasPausedItems,
  usePendingItems,
  usePendingMedia,
  usePendingReports,
  usePendingUpdates,
} from './outbox/usePendingItems';
export { localFileSchema, type LocalFile } from './storage/types';
export { useLocalFileUri } from './storage/useLocalFileUri';

export const { importFile } = fileStore;
export const {
  enqueueUpdate,
  enqueueMedia,
  enqueueReport,
  editUpdate,
  editMedia,
  editReport,
  retryItem,
  discardItem,
} = outbox;
