import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { SettingsGroup } from '@/components/SettingsList';
import { Text } from '@/components/Text';
import { DownloadRow } from '@/features/exports/components/DownloadRow';

import { downloadTemplate } from '../services/importService';
import { BulkActionsRow } from './BulkActionsRow';

const STEPS = [
  { name: 'choose', icon: 'document-text-outline' },
  { name: 'review', icon: 'eye-outline' },
  { name: 'repeat', icon: 'sync-outline' },
] as const;

export function StartStep({ onChooseFile }: { onChooseFile: () => void }) {
  const { t } = useTranslation('imports');
  return (
    <Screen
      title={t('title')}
      width="form"
      footer={<Button icon="folder-open-outline" label={t('chooseFile')} onPress={onChooseFile} />}
    >
      <ScrollView contentContainerClassName="gap-4 p-4">
        <View className="items-center gap-2 px-4">
          <Illustration name="hardHat" />
          <Text role="heading" variant="heading" className="text-center">
            {t('start.title')}
          </Text>
        </View>
        <Card className="gap-4">
          {STEPS.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3">
              <Icon name={icon} color="muted" />
              <View className="flex-1">
                <Text variant="label">{t(`start.${name}.title`)}</Text>
                <Text variant="caption" color="muted">
                  {t(`start.${name}.description`)}
                </Text>
              </View>
            </View>
          ))}
        </Card>
        <SettingsGroup>
          <DownloadRow
            icon="grid-outline"
            label={t('template.label')}
            description={t('template.description')}
            download={downloadTemplate}
          />
          <BulkActionsRow />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}
