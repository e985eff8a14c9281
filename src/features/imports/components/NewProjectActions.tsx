import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Text } from '@/components/Text';

import { AssignSheet } from './AssignSheet';
import { BulkActionsRow } from './BulkActionsRow';
import { PublishDialog } from './PublishDialog';

/** Publishes or assigns all the projects that an import created. */
export function NewProjectActions({ projectIds }: { projectIds: string[] }) {
  const { t } = useTranslation('imports');
  const [openAction, setOpenAction] = useState<'publish' | 'assign' | null>(null);
  const [isPublished, setIsPublished] = useState(false);
  const [assignedNames, setAssignedNames] = useState<string[]>([]);
  const count = projectIds.length;

  return (
    <View>
      <SettingsGroup title={t('result.newProjects')}>
        {isPublished ? (
          <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
            <Icon name="checkmark-circle" color="success" />
            <Text aria-live="polite" variant="label" className="flex-1">
              {t('publish.done', { count })}
            </Text>
          </View>
        ) : (
          <SettingsRow
            icon="earth-outline"
            label={t('publish.label', { count })}
            description={t('publish.description')}
            onPress={() => setOpenAction('publish')}
          />
        )}
        <SettingsRow
          icon="people-outline"
          label={t('assign.label')}
          description={
            assignedNames.length > 0
              ? t('assign.done', { names: assignedNames.join(', ') })
              : t('assign.description')
          }
          onPress={() => setOpenAction('assign')}
        />
        <BulkActionsRow />
      </SettingsGroup>
      <PublishDialog
        isVisible={openAction === 'publish'}
        projectIds={projectIds}
        onClose={() => setOpenAction(null)}
        onPublished={() => setIsPublished(true)}
      />
      <AssignSheet
        isVisible={openAction === 'assign'}
        projectIds={projectIds}
        onClose={() => setOpenAction(null)}
        onAssigned={(names) => setAssignedNames([...new Set([...assignedNames, ...names])])}
      />
    </View>
  );
}
