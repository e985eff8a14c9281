import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { showToast } from '@/components/Toast';
import type { ProjectDetail } from '@/features/projects/types';

import { cameraSchema, MAX_NAME_LENGTH, type CameraValues } from '../cameraSchema';
import { useDeleteCamera, useSaveCamera } from '../hooks/useCameraMutations';
import type { Camera } from '../types';
import { ProjectField } from './ProjectField';
import { StreamTest } from './StreamTest';

export function CameraForm({ project, camera }: { project: ProjectDetail; camera?: Camera }) {
  const { t } = useTranslation(['cameras', 'common']);
  const navigation = useNavigation();
  const saving = useSaveCamera(camera?.id);
  const deletion = useDeleteCamera();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useZodForm(cameraSchema, {
    name: camera?.name ?? '',
    stream_url: camera?.stream_url ?? '',
    project_id: project.id,
    active: camera?.active ?? true,
  });

  async function saveCamera(values: CameraValues) {
    await saving.mutateAsync(values);
    showToast(t('editor.saved'));
    navigation.goBack();
  }

  function closeAfterDeletion() {
    setIsConfirmingDeletion(false);
    showToast(t('editor.deleted'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(camera ? 'editor.editTitle' : 'add')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveCamera}
      shouldConfirmDiscard={!isConfirmingDeletion}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('stream_url')}
      />
      <TextField
        control={form.control}
        name="stream_url"
        label={t('editor.streamUrl')}
        hint={t('editor.streamUrlHint')}
        placeholder="https://…/index.m3u8"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <StreamTest form={form} />
      <ProjectField control={form.control} initialName={project.name} />
      <SwitchField
        control={form.control}
        name="active"
        label={t('editor.active')}
        hint={t('editor.activeHint')}
      />
      {camera && (
        <>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmDialog
            isVisible={isConfirmingDeletion}
            isDestructive
            title={t('editor.deleteTitle')}
            message={t('editor.deleteMessage', { name: camera.name })}
            confirmLabel={t('common:actions.delete')}
            isLoading={deletion.isPending}
            error={deletion.error}
            onConfirm={() => deletion.mutate(camera.id, { onSuccess: closeAfterDeletion })}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
    </FormScreen>
  );
}
