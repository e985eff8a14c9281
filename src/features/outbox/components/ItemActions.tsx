import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { showErrorToast } from '@/components/Toast';
import { retryItem, type PendingItem } from '@/offline';

import { DiscardItemDialog } from './DiscardItemDialog';
import { EditMediaSheet } from './EditMediaSheet';

type ItemActionsProps = { item: PendingItem; title: string; hasAttachedMedia: boolean };

export function ItemActions({ item, title, hasAttachedMedia }: ItemActionsProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'discard' | 'editMedia' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const retrySending = () => retryItem(item.id).catch(showErrorToast);
  // The server would refuse the same invalid content again.
  const canRetryRefusal = item.status === 'failed' && item.error?.status !== 422;
  // The update's form does not open for a project that is deleted or no longer assigned.
  const isProjectInaccessible =
    item.kind === 'update' && ['forbidden', 'not_found'].includes(item.error?.code ?? '');

  function editItem() {
    if (item.kind === 'media') setOverlay('editMedia');
    else if (item.kind === 'report') navigation.navigate('NewReport', { itemId: item.id });
    else navigation.navigate('ProgressUpdate', { projectId: item.project.id, itemId: item.id });
  }

  function renderAction(label: string, icon: IconName, onPress: () => void) {
    const accessibleLabel = t('actions.forItem', { action: label, title });
    return <Button variant="text" aria-label={accessibleLabel} {...{ label, icon, onPress }} />;
  }

  return (
    <View className="-mx-1 -mb-3 -mt-1 flex-row flex-wrap gap-x-4">
      {item.isEditable &&
        !isProjectInaccessible &&
        renderAction(t('common:actions.edit'), 'create-outline', editItem)}
      {item.status === 'retrying' && renderAction(t('actions.retryNow'), 'refresh', retrySending)}
      {canRetryRefusal && renderAction(t('common:actions.retry'), 'refresh', retrySending)}
      {item.status === 'sending'
        ? renderAction(t('actions.cancelUpload'), 'close', () => setOverlay('discard'))
        : renderAction(t('actions.discard'), 'trash-outline', () => setOverlay('discard'))}
      {overlay === 'discard' && (
        <DiscardItemDialog item={item} hasAttachedMedia={hasAttachedMedia} onClose={closeOverlay} />
      )}
      {overlay === 'editMedia' && item.kind === 'media' && (
        <EditMediaSheet item={item} onClose={closeOverlay} />
      )}
    </View>
  );
}
