import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { isConnectionError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import { useSignIn } from '../hooks/useSignIn';

const signInSchema = z.object({ email: z.string().trim().email(), password: z.string().min(1) });

export function StaffSignInForm() {
  const { t } = useTranslation(['account', 'common']);
  const signIn = useSignIn();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, signIn.mutateAsync);

  return (
    <View className="gap-4">
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {errorMessage ? <Notice color="danger" message={errorMessage} /> : null}
      <Button
        label={isConnectionError(signIn.error) ? t('common:actions.retry') : t('signIn.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('signIn.forgotPassword')}
      </Text>
    </View>
  );
}
