import type { AxiosInstance } from 'axios';

import { ApiError } from '@/api/ApiError';

import { MissingFileError, type FileStore, type LocalFile } from '../storage/types';
import type { SendFailure } from './failures';
import type { MediaItem, OutboxItem } from './items';

/** A large upload on a weak signal takes any length of time, so only a stall ends a request. */
const STALL_TIMEOUT_MS = 60_000;
const MAX_UPLOAD_STALL_TIMEOUT_MS = 5 * 60_000;

export class SendError extends Error {
  constructor(readonly failure: SendFailure) {
    super(`outbox request failed with status ${failure.status} and code ${failure.code}`);
  }
}

export interface RequestOptions {
  /** The token of the item's owner, which may no longer be the session's when the request starts. */
  token: string;
  failedAttemptCount: number;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Each method resolves when the server has acknowledged the record, and else throws SendError. */
export interface Transport {
  uploadReportPhoto(photo: LocalFile, options: RequestOptions): Promise<void>;
  createRecord(item: OutboxItem, options: RequestOptions): Promise<void>;
}

function toSendError(error: unknown): SendError {
  if (error instanceof ApiError) {
    const { status = null, kind, code = kind, fieldErrors, retryAfterSeconds } = error;
    return new SendError({ status, code, errors: fieldErrors, retryAfterSeconds });
  }
  const code = error instanceof MissingFileError ? 'file_missing' : 'network';
  return new SendError({ status: null, code, errors: [] });
}

function getMediaFields({ id, project, updateId, attachment }: MediaItem): Record<string, string> {
  return {
    id,
    project_id: project.id,
    kind: attachment.kind,
    source: attachment.source,
    taken_at: attachment.takenAt,
    ...(updateId && { update_id: updateId }),
    ...(attachment.caption && { caption: attachment.caption }),
  };
}

/**
 * Progress counts the bytes that the socket's buffer has taken, which can be a whole photo. On the
 * slowest links that buffer needs minutes to drain, so each failed attempt waits longer.
 */
function calculateUploadStallTimeoutMs(failedAttemptCount: number): number {
  return Math.min(STALL_TIMEOUT_MS * (failedAttemptCount + 1), MAX_UPLOAD_STALL_TIMEOUT_MS);
}

export function createTransport(
  client: AxiosInstance,
  files: Pick<FileStore, 'appendFilePart'>,
): Transport {
  async function postRecord(path: string, body: object, options: RequestOptions): Promise<void> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const isUpload = body instanceof FormData;
    const stallTimeoutMs = isUpload
      ? calculateUploadStallTimeoutMs(options.failedAttemptCount)
      : STALL_TIMEOUT_MS;
    let stallTimer = setTimeout(abort, stallTimeoutMs);
    options.signal.addEventListener('abort', abort);
    try {
      const response = await client.post<{ id?: string } | undefined>(path, body, {
        headers: { Authorization: `Bearer ${options.token}` },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress }) => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abort, stallTimeoutMs);
          if (isUpload) options.onProgress(progress ?? 0);
        },
      });
      // A captive portal answers 200 with its own page.
      if (!response.data?.id) throw new Error(`the response to POST ${path} has no id`);
    } catch (error) {
      throw toSendError(error);
    } finally {
      clearTimeout(stallTimer);
      options.signal.removeEventListener('abort', abort);
    }
  }

  async function buildForm(fields: Record<string, string>, file: LocalFile): Promise<FormData> {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) formData.append(name, value);
    await files.appendFilePart(formData, 'file', file).catch((error: unknown) => {
      throw toSendError(error);
    });
    return formData;
  }

  return {
    async uploadReportPhoto(photo, options) {
      await postRecord('/report-photos', await buildForm({ id: photo.id }, photo), options);
    },

    async createRecord(item, options) {
      if (item.kind === 'media') {
        return postRecord(
          '/media',
          await buildForm(getMediaFields(item), item.attachment.file),
          options,
        );
      }
      const body = { ...item.values, id: item.id, recorded_at: item.recordedAt };
      if (item.kind === 'update') {
        return postRecord(`/projects/${item.project.id}/updates`, body, options);
      }
      return postRecord(
        '/reports',
        { ...body, photo_ids: item.photos.map(({ id }) => id) },
        options,
      );
    },
  };
}
