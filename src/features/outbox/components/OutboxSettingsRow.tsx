import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsList';

import { useOutboxEntries } from '../hooks/useOutboxEntries';

export function OutboxSettingsRow() {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const count = useOutboxEntries().length;
  return (
    <SettingsRow
      icon="cloud-upload-outline"
      label={t('title')}
      value={count > 0 ? t('unsent', { count }) : undefined}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
