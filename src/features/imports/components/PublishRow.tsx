import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsList';
import { Text } from '@/components/Text';

import { usePublishProjectsMutation } from '../hooks/useImportMutations';

export function PublishRow({ projectIds }: { projectIds: string[] }) {
  const { t } = useTranslation('imports');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate, isPending, isSuccess, error } = usePublishProjectsMutation();
  const count = projectIds.length;

  if (isSuccess) {
    return (
      <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
        <Icon name="checkmark-circle" color="success" />
        <Text aria-live="polite" variant="label" className="flex-1">
          {t('publish.done', { count })}
        </Text>
      </View>
    );
  }
  return (
    <>
      <SettingsRow
        icon="earth-outline"
        label={t('publish.label', { count })}
        description={t('publish.description')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('publish.label', { count })}
        message={t('publish.message')}
        confirmLabel={t('publish.submit')}
        isLoading={isPending}
        error={error}
        onConfirm={() => mutate({ project_ids: projectIds })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
