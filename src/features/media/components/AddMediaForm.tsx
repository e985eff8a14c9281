import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { FormScreen } from '@/components/form/FormScreen';
import { createIssue, useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { ProjectDetail } from '@/features/projects/types';
import { enqueueMedia, mediaAttachmentSchema, useDraft, useIsOnline } from '@/offline';

import { MediaPicker } from './MediaPicker';

const schema = z.object({
  attachments: z
    .array(mediaAttachmentSchema)
    .refine((attachments) => attachments.length > 0, createIssue('media_required')),
});

export function AddMediaForm({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useZodForm(schema, { attachments: [] });
  const draft = useDraft(`add-media:${project.id}`, form);
  const { field, fieldState } = useController({ control: form.control, name: 'attachments' });

  async function enqueueUploads({ attachments }: z.infer<typeof schema>) {
    await draft.commit((draftKey) => enqueueMedia(project, attachments, draftKey));
    if (!isOnline) showToast(t('add.savedOffline'), 'info');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('add.title')}
      form={form}
      submitLabel={t('add.submit')}
      onSubmit={enqueueUploads}
      shouldConfirmDiscard={false}
    >
      <View className="gap-1">
        <Text variant="overline">{t(`common:category.${project.category}`)}</Text>
        <Text variant="heading" numberOfLines={3}>
          {project.name}
        </Text>
      </View>
      {draft.isRestored && field.value.length > 0 && <Notice message={t('add.draftRestored')} />}
      {draft.isLoaded && (
        <MediaPicker
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    </FormScreen>
  );
}
