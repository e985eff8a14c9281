import { ApiError } from '@/api/ApiError';
import { getErrorMessage, getFieldErrorMessage } from '@/i18n/errorMessages';

/** A refused file or option arrives as a field error, which has no form field to appear under. */
export function getImportErrorMessage(error: unknown): string {
  const fieldError = error instanceof ApiError ? error.fieldErrors[0] : undefined;
  return fieldError ? getFieldErrorMessage(fieldError) : getErrorMessage(error);
}
