import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/PermissionNotice';

import { usePushPermission } from '../hooks/usePushPermission';

export function PushPrompt() {
  const { t } = useTranslation('alerts');
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'granted' || permission === 'unsupported') return null;

  return (
    <View className="px-4 pb-3">
      {permission === 'denied' ? (
        <PermissionNotice message={t('push.denied')} />
      ) : (
        <Notice
          icon="notifications"
          title={t('push.promptTitle')}
          message={t('push.promptMessage')}
        >
          <Button
            variant="text"
            label={t('push.enable')}
            onPress={requestPermission}
            className="-ml-1"
          />
        </Notice>
      )}
    </View>
  );
}
