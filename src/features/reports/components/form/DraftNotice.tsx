import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation(['reports', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Notice icon="document-text" message={t('draft.restored')}>
      <Button variant="text" label={t('draft.startOver')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('common:form.discard')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
