import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Text } from '@/components/Text';
import { useOpenTab } from '@/navigation/hooks';

import type { ImportOptions, ImportResult, PickedFile } from '../types';
import { NewProjectActions } from './NewProjectActions';
import { RefusedRowsDownload } from './RefusedRowsDownload';
import { RowCounts } from './RowCounts';

export type ImportOutcome = { result: ImportResult; options: ImportOptions };

type ResultStepProps = { file: PickedFile; outcome: ImportOutcome; onChooseFile: () => void };

export function ResultStep({ file, outcome: { result, options }, onChooseFile }: ResultStepProps) {
  const { t } = useTranslation('imports');
  const openTab = useOpenTab();
  const createdIds = result.created_ids;

  return (
    <Screen
      title={t('title')}
      width="form"
      footer={<Button label={t('result.openProjects')} onPress={() => openTab('Projects')} />}
    >
      <ScrollView contentContainerClassName="gap-5 p-4">
        <View className="items-center gap-1 pt-4">
          <Icon name="checkmark-circle" size={64} color="success" />
          <Text role="heading" aria-live="polite" variant="title" className="text-center">
            {t('result.title')}
          </Text>
          <Text color="muted" className="text-center">
            {file.name}
          </Text>
        </View>
        <RowCounts
          create={createdIds.length}
          update={result.updated_ids.length}
          unchanged={result.unchanged_count}
          refuse={result.refused_count}
        />
        {createdIds.length > 0 && <NewProjectActions projectIds={createdIds} />}
        <SettingsGroup>
          {result.refused_count > 0 && <RefusedRowsDownload file={file} options={options} />}
          <SettingsRow
            icon="folder-open-outline"
            label={t('chooseAnotherFile')}
            onPress={onChooseFile}
          />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}
