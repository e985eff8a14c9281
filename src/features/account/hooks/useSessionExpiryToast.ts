import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { subscribeToSessionExpiry } from '@/session/sessionExpiry';

export function useSessionExpiryToast(): void {
  const { t } = useTranslation();
  useEffect(() => subscribeToSessionExpiry(() => showToast(t('errors.unauthorized'), 'info')), [t]);
}
