import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';
import type { ProjectDetail } from '@/features/projects/types';
import { useOpenTab } from '@/navigation/hooks';

import { useDeleteProjectMutation } from '../hooks/useProjectMutations';

type DeleteProjectButtonProps = {
  project: ProjectDetail;
  /** The form owns this state, since deleting must not also ask about unsaved edits. */
  isDialogVisible: boolean;
  onChangeDialogVisible: (isVisible: boolean) => void;
};

export function DeleteProjectButton({
  project,
  isDialogVisible,
  onChangeDialogVisible,
}: DeleteProjectButtonProps) {
  const { t } = useTranslation(['projectEditor', 'common']);
  const openTab = useOpenTab();
  const mutation = useDeleteProjectMutation(project.id, () => {
    openTab('Projects');
    showToast(t('delete.done'));
  });

  function cancelDeletion() {
    mutation.reset();
    onChangeDialogVisible(false);
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.label')}
        onPress={() => onChangeDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message', { name: project.name })}
        confirmLabel={t('common:actions.delete')}
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={mutation.mutate}
        onCancel={cancelDeletion}
      />
    </>
  );
}
