import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';

import { openLegalPage } from '../services/legalPages';

const rows = [
  { page: 'contact', icon: 'call-outline', labelKey: 'rows.contact' },
  { page: 'terms', icon: 'document-text-outline', labelKey: 'rows.terms' },
  { page: 'privacy', icon: 'shield-outline', labelKey: 'rows.privacy' },
  { page: 'delete-account', icon: 'help-circle-outline', labelKey: 'rows.deletionPage' },
] as const;

export function AboutGroup() {
  const { t } = useTranslation('account');
  return (
    <SettingsGroup title={t('groups.about')}>
      {rows.map(({ page, icon, labelKey }) => (
        <SettingsRow
          key={page}
          icon={icon}
          label={t(labelKey)}
          accessory={<Icon name="open-outline" size={18} color="muted" />}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </SettingsGroup>
  );
}
