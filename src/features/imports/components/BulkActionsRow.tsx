import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsList';

export function BulkActionsRow() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="checkbox-outline"
      label={t('bulk.title')}
      description={t('bulk.description')}
      onPress={() => navigation.navigate('BulkActions')}
    />
  );
}
