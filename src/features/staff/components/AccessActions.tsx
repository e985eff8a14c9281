import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { showErrorToast, showToast } from '@/components/Toast';

import { useResetStaffPassword, useUpdateStaff } from '../hooks/useStaffMutations';
import type { StaffCredentials, StaffMember } from '../services/staffService';

type AccessActionsProps = {
  member: StaffMember;
  onCredentials: (credentials: StaffCredentials) => void;
};

export function AccessActions({ member, onCredentials }: AccessActionsProps) {
  const { t } = useTranslation('staff');
  const [openDialog, setOpenDialog] = useState<'reset' | 'deactivate' | null>(null);
  const passwordReset = useResetStaffPassword(member.id);
  const update = useUpdateStaff(member.id);
  const name = member.display_name;

  function closeDialog() {
    setOpenDialog(null);
    passwordReset.reset();
    update.reset();
  }

  function finishDeactivation() {
    closeDialog();
    showToast(t('deactivate.done'));
  }

  function reactivateMember() {
    update.mutate(
      { active: true },
      {
        onSuccess: () => showToast(t('reactivate.done')),
        onError: (error) => showErrorToast(error),
      },
    );
  }

  return (
    <>
      <SettingsGroup title={t('editor.access')}>
        {member.active && (
          <SettingsRow
            icon="key-outline"
            label={t('reset.label')}
            accessory={null}
            onPress={() => setOpenDialog('reset')}
          />
        )}
        {member.active ? (
          <SettingsRow
            icon="ban-outline"
            label={t('deactivate.label')}
            accessory={null}
            isDestructive
            onPress={() => setOpenDialog('deactivate')}
          />
        ) : (
          <SettingsRow
            icon="refresh-outline"
            label={t('reactivate.label')}
            accessory={null}
            onPress={reactivateMember}
          />
        )}
      </SettingsGroup>
      <ConfirmDialog
        isVisible={openDialog === 'reset'}
        title={t('reset.title')}
        message={t('reset.message', { name })}
        confirmLabel={t('reset.label')}
        isLoading={passwordReset.isPending}
        error={passwordReset.error}
        onConfirm={() =>
          passwordReset.mutate(undefined, {
            onSuccess: (credentials) => onCredentials(credentials),
          })
        }
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'deactivate'}
        isDestructive
        title={t('deactivate.title')}
        message={t('deactivate.message', { name })}
        confirmLabel={t('deactivate.label')}
        isLoading={update.isPending}
        error={update.error}
        onConfirm={() => update.mutate({ active: false }, { onSuccess: finishDeactivation })}
        onCancel={closeDialog}
      />
    </>
  );
}
