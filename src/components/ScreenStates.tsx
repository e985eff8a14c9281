import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/errorMessages';
import { useOpenTab } from '@/navigation/hooks';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cone"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="bridge"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
    />
  );
}

export function NotFoundState({ title }: { title?: string }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration="road"
      title={title ?? t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
      action={{ label: t('navigation.openMap'), onPress: () => openTab('Map') }}
    />
  );
}

export function SignedOutState({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="hardHat"
      title={title ?? t('states.signedOutTitle')}
      message={message ?? t('states.signedOutMessage')}
      action={{ label: t('actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
