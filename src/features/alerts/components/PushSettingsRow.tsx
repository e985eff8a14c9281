import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SettingsRow } from '@/components/SettingsList';

import { usePushPermission } from '../hooks/usePushPermission';

export function PushSettingsRow() {
  const { t } = useTranslation('alerts');
  const { permission, requestPermission } = usePushPermission();
  return (
    <SettingsRow
      icon="notifications-outline"
      label={t('push.label')}
      value={t(permission === 'granted' ? 'push.on' : 'push.off')}
      onPress={permission === 'undetermined' ? requestPermission : () => Linking.openSettings()}
    />
  );
}
