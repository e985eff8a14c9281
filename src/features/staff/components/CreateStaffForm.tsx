import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';

import { useCreateStaff } from '../hooks/useStaffMutations';
import { MAX_NAME_LENGTH, staffCreateSchema } from '../schemas';
import type { StaffCredentials } from '../services/staffService';
import { RoleField } from './RoleField';

export function CreateStaffForm({
  onCredentials,
}: {
  onCredentials: (credentials: StaffCredentials) => void;
}) {
  const { t } = useTranslation('staff');
  const creation = useCreateStaff();
  const form = useZodForm(staffCreateSchema, { display_name: '', email: '', role: 'supervisor' });
  return (
    <FormScreen
      title={t('add')}
      form={form}
      submitLabel={t('editor.create')}
      onSubmit={async (values) => onCredentials(await creation.mutateAsync(values))}
    >
      <TextField
        control={form.control}
        name="display_name"
        label={t('editor.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('editor.email')}
        hint={t('editor.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <RoleField control={form.control} name="role" label={t('editor.role')} />
    </FormScreen>
  );
}
