import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/ApiError';
import { getErrorMessage, getFieldErrorMessage } from '@/i18n/errorMessages';

/** Puts each field error of a failed request on its field, and any other failure on `root`. */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });

  fieldErrors.forEach((fieldError, index) => {
    const name = fieldError.field as Path<Values>;
    const isInForm = form.getValues(name) !== undefined;
    form.setError(
      isInForm ? name : 'root',
      { message: getFieldErrorMessage(fieldError) },
      { shouldFocus: index === 0 },
    );
  });
}
