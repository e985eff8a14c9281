import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { subscribeToSentItems } from '@/offline';

/** Confirms each delivery, which may come long after its form was closed. */
export function useSentItemToasts(): void {
  const { t } = useTranslation('outbox');
  useEffect(() => subscribeToSentItems((item) => showToast(t(`toasts.${item.kind}`))), [t]);
}
