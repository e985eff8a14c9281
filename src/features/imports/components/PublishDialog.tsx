import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';

import { usePublishProjectsMutation } from '../hooks/useImportMutations';

type PublishDialogProps = {
  isVisible: boolean;
  projectIds: string[];
  onClose: () => void;
  onPublished: () => void;
};

export function PublishDialog({ isVisible, projectIds, onClose, onPublished }: PublishDialogProps) {
  const { t } = useTranslation('imports');
  const { mutate, isPending, error } = usePublishProjectsMutation();

  function finishPublishing() {
    onPublished();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('publish.label', { count: projectIds.length })}
      message={t('publish.message', { count: projectIds.length })}
      confirmLabel={t('publish.submit')}
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate({ project_ids: projectIds }, { onSuccess: finishPublishing })}
      onCancel={onClose}
    />
  );
}
