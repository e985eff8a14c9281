import { z } from 'zod/v3';

import { localFileSchema, type LocalFile } from '../storage/types';

export const ITEM_FORMAT_VERSION = 1;

const itemErrorSchema = z.object({
  /** The HTTP status, or null when the server gave no answer. */
  status: z.number().nullable(),
  code: z.string(),
  errors: z.array(
    z.object({ field: z.string(), code: z.string(), limit: z.number().nullable().default(null) }),
  ),
});

const commonFields = {
  version: z.literal(ITEM_FORMAT_VERSION),
  /** Also the ID of the record on the server, which makes a repeated request harmless. */
  id: z.string(),
  userId: z.string(),
  /** The send order. Unlike `recordedAt`, it does not depend on the device's clock. */
  sequence: z.number(),
  recordedAt: z.string(),
  /** A `removed` item was acknowledged or discarded, and only awaits the deletion of its files. */
  state: z.enum(['queued', 'failed', 'removed']),
  /** True from just before the create request until the server refuses it. */
  mayExistOnServer: z.boolean(),
  failedAttemptCount: z.number(),
  nextAttemptAt: z.number(),
  error: itemErrorSchema.nullable(),
};

const projectReferenceSchema = z.object({ id: z.string(), name: z.string() });

const updateItemSchema = z.object({
  ...commonFields,
  kind: z.literal('update'),
  project: projectReferenceSchema,
  values: z.object({ actual_pct: z.number(), note: z.string(), date: z.string() }),
});

export const mediaAttachmentSchema = z.object({
  file: localFileSchema,
  kind: z.enum(['photo', 'video']),
  source: z.enum(['ground', 'drone']),
  caption: z.string(),
  takenAt: z.string(),
  durationSeconds: z.number().optional(),
});

const mediaItemSchema = z.object({
  ...commonFields,
  kind: z.literal('media'),
  project: projectReferenceSchema,
  updateId: z.string().nullable(),
  attachment: mediaAttachmentSchema,
});

const reportItemSchema = z.object({
  ...commonFields,
  kind: z.literal('report'),
  values: z.object({
    category: z.enum(['road', 'bridge', 'flood', 'drainage', 'streetlight', 'other']),
    description: z.string(),
    lat: z.number(),
    lng: z.number(),
    address: z.string().nullish(),
    duplicate_of_id: z.string().nullish(),
  }),
  photos: z.array(localFileSchema),
  uploadedPhotoIds: z.array(z.string()),
});

export const outboxItemSchema = z.discriminatedUnion('kind', [
  updateItemSchema,
  mediaItemSchema,
  reportItemSchema,
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type ItemKind = OutboxItem['kind'];
export type ItemError = z.infer<typeof itemErrorSchema>;
export type UpdateItem = z.infer<typeof updateItemSchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type ReportItem = z.infer<typeof reportItemSchema>;
export type UpdateValues = UpdateItem['values'];
export type ReportValues = ReportItem['values'];
export type MediaAttachment = z.infer<typeof mediaAttachmentSchema>;
export type ProjectReference = z.infer<typeof projectReferenceSchema>;

export function getItemFiles(item: OutboxItem): LocalFile[] {
  switch (item.kind) {
    case 'update':
      return [];
    case 'media':
      return [item.attachment.file];
    case 'report':
      return item.photos;
  }
}

export function getAttachedMedia(items: OutboxItem[], updateId: string): MediaItem[] {
  return items.filter(
    (item): item is MediaItem => item.kind === 'media' && item.updateId === updateId,
  );
}
