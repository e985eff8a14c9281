import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { showToast } from '@/components/Toast';
import { useSession } from '@/session/useSession';

import { useUpdateStaff } from '../hooks/useStaffMutations';
import { MAX_NAME_LENGTH, staffUpdateSchema } from '../schemas';
import type { StaffCredentials, StaffMember } from '../services/staffService';
import { AccessActions } from './AccessActions';
import { RoleField } from './RoleField';
import { StaffRow } from './StaffRow';

type EditStaffFormProps = {
  member: StaffMember;
  onCredentials: (credentials: StaffCredentials) => void;
};

export function EditStaffForm({ member, onCredentials }: EditStaffFormProps) {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useNavigation();
  const update = useUpdateStaff(member.id);
  const form = useZodForm(staffUpdateSchema, {
    display_name: member.display_name,
    role: member.role === 'admin' ? 'admin' : 'supervisor',
  });
  // Admins cannot demote, reset or deactivate themselves here: each would lock them out mid-edit.
  const isCurrentUser = useSession().profile?.id === member.id;

  async function saveMember(values: Schema<'StaffUpdate'>) {
    await update.mutateAsync(values);
    showToast(t('editor.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('editor.editTitle')}
      form={form}
      submitLabel={t('common:actions.save')}
      onSubmit={saveMember}
    >
      <StaffRow member={member} />
      <TextField
        control={form.control}
        name="display_name"
        label={t('editor.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      {!isCurrentUser && (
        <>
          <RoleField control={form.control} name="role" label={t('editor.role')} />
          <AccessActions member={member} onCredentials={onCredentials} />
        </>
      )}
    </FormScreen>
  );
}
