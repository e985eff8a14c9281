import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';
import { UnsentItemsNotice } from '@/features/outbox/components/UnsentItemsNotice';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutDialog({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();

  function confirmSignOut() {
    onClose();
    signOut();
    showToast(t('signOut.done'));
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.label')}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    >
      <UnsentItemsNotice />
    </ConfirmDialog>
  );
}
