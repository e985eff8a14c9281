import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { formatDate } from '@/utils/dates';

type RestoredDraftNoticeProps = { date: string; onDiscard: () => void };

/** Discarding asks first, since a photo from the camera exists only in the draft. */
export function RestoredDraftNotice({ date, onDiscard }: RestoredDraftNoticeProps) {
  const { t } = useTranslation(['progress', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <Notice icon="document-text" message={t('draftRestored', { date: formatDate(date) })}>
      <Button
        variant="text"
        label={t('startOver')}
        className="-mb-2 -ml-1"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('discardDraftTitle')}
        message={t('discardDraftMessage')}
        confirmLabel={t('common:form.discard')}
        cancelLabel={t('common:form.keepEditing')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
