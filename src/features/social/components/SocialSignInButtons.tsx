import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTransientError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { getErrorMessage } from '@/i18n/errorMessages';

import { useSocialSignIn } from '../hooks/useSocialSignIn';
import { ProviderButton } from './ProviderButton';

export function SocialSignInButtons() {
  const { t } = useTranslation(['social', 'common']);
  const { authorizations, pendingProvider, error, signIn, retry } = useSocialSignIn();
  const canRetry = !authorizations || isTransientError(error);

  if (authorizations?.length === 0) return <Notice message={t('unavailable')} />;
  if (!authorizations && !error) {
    return (
      <SkeletonGroup>
        <View className="gap-2.5">
          <Skeleton className="h-12" />
          <Skeleton className="h-12" />
          <Skeleton className="h-12" />
        </View>
      </SkeletonGroup>
    );
  }

  return (
    <View className="gap-2.5">
      {authorizations?.map((authorization) => (
        <ProviderButton
          key={authorization.provider}
          provider={authorization.provider}
          isLoading={authorization.provider === pendingProvider}
          disabled={pendingProvider !== null}
          onPress={() => signIn(authorization)}
        />
      ))}
      {error && !canRetry && <Notice color="danger" message={getErrorMessage(error)} />}
      {error && canRetry && (
        <Notice color="danger" title={getErrorMessage(error)} message={t('stillBrowsing')}>
          <Button variant="text" icon="refresh" label={t('common:actions.retry')} onPress={retry} />
        </Notice>
      )}
    </View>
  );
}
