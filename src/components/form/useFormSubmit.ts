import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { reportCrash } from '@/utils/crashReporting';
import { playHaptic } from '@/utils/haptics';

import { applyServerErrors } from './applyServerErrors';

/** Validates, awaits `onSubmit`, and shows its rejection on the form. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => unknown,
) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
      playHaptic('success');
    } catch (error) {
      if (!(error instanceof ApiError)) reportCrash(error);
      applyServerErrors(form, error);
      playHaptic('error');
    }
  }

  async function submit() {
    // The keyboard's return key stays active while the button is disabled.
    if (!isSubmitting) await form.handleSubmit(submitValues, () => playHaptic('error'))();
  }

  const hasErrors = Object.keys(errors).length > 0;
  return {
    submit,
    isSubmitting,
    errorMessage: hasErrors ? (errors.root?.message ?? t('errors.validation_failed')) : undefined,
  };
}
