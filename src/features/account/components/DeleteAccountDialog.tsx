import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useSession } from '@/session/useSession';

import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountDialog({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('account');
  const { isStaff } = useSession();
  const deletion = useDeleteAccount();

  function finishDeletion() {
    onClose();
    showToast(t('deletion.done'));
  }

  function cancelDeletion() {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.label')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeletion })}
      onCancel={cancelDeletion}
    >
      <Notice message={t(isStaff ? 'deletion.keptForStaff' : 'deletion.keptForCitizen')} />
    </ConfirmDialog>
  );
}
