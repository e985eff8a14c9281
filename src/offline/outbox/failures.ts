import { ApiError } from '@/api/ApiError';

import type { ItemError, OutboxItem } from './items';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;

export interface SendFailure extends ItemError {
  retryAfterSeconds?: number;
}

/** Converts a stored error for getErrorMessage and applyServerErrors. */
export function toApiError({ status, code, errors }: ItemError): ApiError {
  return new ApiError(`outbox item failed with code ${code}`, {
    kind: 'response',
    status: status ?? undefined,
    code,
    fieldErrors: errors.map((fieldError) => ({ ...fieldError, message: fieldError.code })),
  });
}

/** Doubles with each failure. The jitter keeps phones that regain signal together from retrying together. */
export function calculateBackoffMs(failedAttemptCount: number): number {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failedAttemptCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

function hasErrorCode(error: ItemError, code: string): boolean {
  return error.code === code || error.errors.some((fieldError) => fieldError.code === code);
}

function isTransient(error: ItemError): boolean {
  if (error.code === 'file_missing') return false;
  return (
    error.status === null ||
    // A 404 without the API's code is a proxy's, as during a deployment.
    (error.status === 404 && error.code === 'response') ||
    error.status === 408 ||
    error.status === 429 ||
    error.status >= 500 ||
    hasErrorCode(error, 'password_change_required') ||
    hasErrorCode(error, 'photo_not_found') ||
    hasErrorCode(error, 'too_many_pending_photos')
  );
}

/** Returns `item` after an attempt that ended in `failure`. A 401 is no failure of the item. */
export function applyFailure(item: OutboxItem, failure: SendFailure, now: number): OutboxItem {
  const { retryAfterSeconds, ...error } = failure;
  if (!isTransient(error)) return { ...item, state: 'failed', mayExistOnServer: false, error };

  const failedAttemptCount = item.failedAttemptCount + 1;
  const delayMs = retryAfterSeconds
    ? retryAfterSeconds * 1000
    : calculateBackoffMs(failedAttemptCount);
  const retriedItem = { ...item, error, failedAttemptCount, nextAttemptAt: now + delayMs };

  if (retriedItem.kind === 'report' && hasErrorCode(error, 'photo_not_found')) {
    return { ...retriedItem, mayExistOnServer: false, uploadedPhotoIds: [] };
  }
  // A repeated ID is never rate limited, so a 429 with this code proves that the server has no record.
  return error.code === 'rate_limited' ? { ...retriedItem, mayExistOnServer: false } : retriedItem;
}
