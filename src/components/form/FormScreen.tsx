import { useIsMutating } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../Button';
import { FooterBar } from '../FooterBar';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { DiscardPrompt } from './DiscardPrompt';
import { InvalidFieldsContext, useErrorScroll } from './errorScroll';
import { KeyboardLayout } from './KeyboardLayout';
import { useFormSubmit } from './useFormSubmit';

/** Submitting waits for mutations with this key, such as a photo that is being compressed. */
export const FIELD_MUTATION_KEY = ['form-field'];

type FormScreenProps<Input extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Await the request and navigate here. A rejection is shown on the form. */
  onSubmit: (values: Output) => unknown;
  actions?: ReactNode;
  /** Pass false when leaving loses nothing, as with a saved draft or a deleted record. */
  shouldConfirmDiscard?: boolean;
}>;

export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  actions,
  shouldConfirmDiscard = true,
  children,
}: FormScreenProps<Input, Output>) {
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, onSubmit);
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const { invalidFields, scrollViewRef, contentRef } = useErrorScroll(submitCount);
  const isFieldBusy = useIsMutating({ mutationKey: FIELD_MUTATION_KEY }) > 0;

  const footer = (
    <FooterBar>
      {errorMessage ? <Notice color="danger" message={errorMessage} /> : null}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        disabled={isFieldBusy}
        onPress={submit}
      />
    </FooterBar>
  );
  return (
    <Screen title={title} actions={actions} width="full" hasBottomInset={false}>
      <KeyboardLayout scrollViewRef={scrollViewRef} footer={footer}>
        <View ref={contentRef} className="w-full max-w-form gap-5 self-center p-4 pb-6">
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardLayout>
      <DiscardPrompt hasUnsavedChanges={shouldConfirmDiscard && isDirty && !isSubmitting} />
    </Screen>
  );
}
