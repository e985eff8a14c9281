import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutDialog({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();

  function finishSignOut() {
    onClose();
    showToast(t('signOut.done'));
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.label')}
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate(undefined, { onSuccess: finishSignOut })}
      onCancel={onClose}
    />
  );
}
