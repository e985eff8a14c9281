import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/SettingsList';
import { Text } from '@/components/Text';
import { usePreferences } from '@/session/preferences';

const THEMES = ['dark', 'light', 'system'] as const;

type PreferenceRowProps = PropsWithChildren<{ icon: IconName; label: string; hint?: string }>;

function PreferenceRow({ icon, label, hint, children }: PreferenceRowProps) {
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color="muted" />
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

export function PreferencesGroup() {
  const { t } = useTranslation('account');
  const { language, theme } = usePreferences();
  return (
    <SettingsGroup title={t('groups.preferences')}>
      <PreferenceRow icon="language-outline" label={t('language.label')}>
        <SegmentedControl
          label={t('language.label')}
          // Each language is named in itself, so its speakers can always find it.
          options={[
            { value: 'id', label: 'Indonesia' },
            { value: 'en', label: 'English' },
            { value: 'system', label: t('language.system') },
          ]}
          value={language}
          onChange={(value) => usePreferences.setState({ language: value })}
        />
      </PreferenceRow>
      <PreferenceRow icon="contrast-outline" label={t('theme.label')} hint={t('theme.hint')}>
        <SegmentedControl
          label={t('theme.label')}
          options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
        />
      </PreferenceRow>
    </SettingsGroup>
  );
}
