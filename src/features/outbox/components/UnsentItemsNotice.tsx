import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import { useOutboxEntries } from '../hooks/useOutboxEntries';

/** The warning in the sign-out dialog. */
export function UnsentItemsNotice() {
  const { t } = useTranslation('outbox');
  const count = useOutboxEntries().length;
  if (count === 0) return null;
  return <Notice color="warning" title={t('unsent', { count })} message={t('signOutWarning')} />;
}
