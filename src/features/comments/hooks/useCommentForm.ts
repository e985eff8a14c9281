import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { ApiError } from '@/api/ApiError';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { useZodForm } from '@/components/form/useZodForm';
import { useDraft } from '@/offline';
import { formatDate } from '@/utils/dates';

import { usePostComment } from './usePostComment';

export const MAX_BODY_LENGTH = 1000;
const MINUTE_MS = 60_000;

const commentSchema = z.object({ body: z.string().trim().min(1).max(MAX_BODY_LENGTH) });

/** The text is kept as a draft, so that it survives a tab change and an expired session. */
export function useCommentForm(projectId: string, onPosted: () => void) {
  const { t } = useTranslation('comments');
  const form = useZodForm(commentSchema, { body: '' });
  const draft = useDraft(`comment:${projectId}`, form);
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const { mutateAsync: postComment, error, submittedAt } = usePostComment(projectId);

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async ({ body }) => {
    await postComment(body);
    form.resetField('body');
    await draft.clear();
    onPosted();
  });

  function getRateLimitMessage(): string | undefined {
    if (!(error instanceof ApiError && error.status === 429 && error.retryAfterSeconds)) return;
    // Rounded up, so that a post at the time shown is accepted.
    const retryMinute = Math.ceil((submittedAt + error.retryAfterSeconds * 1000) / MINUTE_MS);
    const time = formatDate(new Date(retryMinute * MINUTE_MS).toISOString(), 'HH:mm');
    return t('composer.rateLimited', { time });
  }

  return {
    field,
    submit,
    isSubmitting,
    // An emptied field is not an error: it only disables the button.
    errorMessage: field.value.trim()
      ? (fieldState.error?.message ?? getRateLimitMessage() ?? errorMessage)
      : undefined,
  };
}
