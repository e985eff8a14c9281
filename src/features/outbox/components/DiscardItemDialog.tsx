import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { discardItem, type PendingItem } from '@/offline';

type DiscardItemDialogProps = {
  item: PendingItem;
  hasAttachedMedia: boolean;
  onClose: () => void;
};

export function DiscardItemDialog({ item, hasAttachedMedia, onClose }: DiscardItemDialogProps) {
  const { t } = useTranslation('outbox');
  const discard = useMutation({
    mutationFn: (keepsMedia: boolean) => discardItem(item.id, { keepsMedia }),
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('discard.title')}
      message={t(hasAttachedMedia ? 'discard.messageWithMedia' : 'discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keep')}
      isLoading={discard.isPending}
      error={discard.error}
      onConfirm={() => discard.mutate(false)}
      onCancel={onClose}
    >
      {item.mayExistOnServer && <Notice color="warning" message={t('discard.mayHaveArrived')} />}
      {hasAttachedMedia && (
        <Button
          variant="text"
          icon="images-outline"
          label={t('actions.sendMediaOnly')}
          className="self-start"
          onPress={() => discard.mutate(true)}
        />
      )}
    </ConfirmDialog>
  );
}
