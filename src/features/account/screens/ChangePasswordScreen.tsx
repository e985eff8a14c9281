import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { createIssue, useZodForm } from '@/components/form/useZodForm';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useSession } from '@/session/useSession';

import { SignOutDialog } from '../components/SignOutDialog';
import { useChangePassword } from '../hooks/useChangePassword';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z
  .object({
    current_password: z.string().min(1),
    new_password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
    confirmation: z.string(),
  })
  .refine(
    (values) => values.confirmation === values.new_password,
    createIssue('password_mismatch', { path: ['confirmation'] }),
  );

/** While the password is temporary, this is the only screen that the navigator has. */
export function ChangePasswordScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isTemporary = useSession().profile?.must_change_password ?? false;
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const passwordChange = useChangePassword();
  const form = useZodForm(passwordSchema, {
    current_password: '',
    new_password: '',
    confirmation: '',
  });

  async function savePassword({ current_password, new_password }: z.output<typeof passwordSchema>) {
    await passwordChange.mutateAsync({ current_password, new_password });
    showToast(t('password.done'));
    if (!isTemporary) navigation.goBack();
  }

  return (
    <FormScreen
      title={t(isTemporary ? 'password.requiredTitle' : 'password.title')}
      form={form}
      submitLabel={t('password.submit')}
      onSubmit={savePassword}
      shouldConfirmDiscard={!isTemporary}
      actions={
        isTemporary && (
          <IconButton
            icon="log-out-outline"
            label={t('signOut.label')}
            onPress={() => setIsSignOutVisible(true)}
          />
        )
      }
    >
      {isTemporary && <Notice icon="key" message={t('password.requiredMessage')} />}
      <PasswordField
        control={form.control}
        name="current_password"
        label={t(isTemporary ? 'password.temporary' : 'password.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('password.new')}
        hint={t('password.newHint', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
      <PasswordField
        control={form.control}
        name="confirmation"
        label={t('password.confirmation')}
        autoComplete="new-password"
      />
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </FormScreen>
  );
}
