import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SettingsRow } from '@/components/SettingsList';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useTheme } from '@/theme/useTheme';

type DownloadRowProps = {
  icon: IconName;
  label: string;
  description: string;
  download: () => Promise<void>;
};

/** A row of a SettingsGroup that downloads one file, with its own progress and error. */
export function DownloadRow({ icon, label, description, download }: DownloadRowProps) {
  const { t } = useTranslation('exports');
  const { colors } = useTheme();
  const { mutate, isPending, error } = useMutation({ mutationFn: download });

  return (
    <View>
      <SettingsRow
        icon={icon}
        label={label}
        description={description}
        onPress={() => !isPending && mutate()}
        accessory={
          isPending ? (
            <ActivityIndicator aria-label={t('preparing')} color={colors['accent-text']} />
          ) : (
            <Icon name="download-outline" color="accent-text" />
          )
        }
      />
      {error && (
        <View className="px-4 pb-3">
          <Notice color="danger" message={getErrorMessage(error)} />
        </View>
      )}
    </View>
  );
}
