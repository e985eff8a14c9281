import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { PushSettingsRow } from '@/features/alerts/components/PushSettingsRow';
import { usePushPermission } from '@/features/alerts/hooks/usePushPermission';
import { OutboxSettingsRow } from '@/features/outbox/components/OutboxSettingsRow';
import { useSession } from '@/session/useSession';

export function ActivityGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isCitizen } = useSession();
  const { permission } = usePushPermission();
  return (
    <SettingsGroup title={t('groups.work')}>
      <OutboxSettingsRow />
      {permission !== 'unsupported' && <PushSettingsRow />}
      {isCitizen && (
        <SettingsRow
          icon="ban-outline"
          label={t('rows.blockedAuthors')}
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
      )}
    </SettingsGroup>
  );
}
