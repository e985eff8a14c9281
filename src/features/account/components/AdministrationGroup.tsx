import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/SettingsList';

export function AdministrationGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('groups.administration')}>
      <SettingsRow
        icon="people-outline"
        label={t('rows.staff')}
        onPress={() => navigation.navigate('StaffList')}
      />
      <SettingsRow
        icon="document-attach-outline"
        label={t('rows.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon="flag-outline"
        label={t('rows.flaggedComments')}
        onPress={() => navigation.navigate('FlaggedComments')}
      />
      <SettingsRow
        icon="receipt-outline"
        label={t('rows.auditLog')}
        onPress={() => navigation.navigate('AuditLog')}
      />
    </SettingsGroup>
  );
}
