import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { MAX_CAPTION_LENGTH } from '@/features/media/limits';
import { editMedia, mediaAttachmentSchema, useEditedItem, type MediaItem } from '@/offline';

const detailsSchema = mediaAttachmentSchema.pick({ source: true, caption: true });

export function EditMediaSheet({ item, onClose }: { item: MediaItem; onClose: () => void }) {
  const { t } = useTranslation(['outbox', 'common', 'media']);
  useEditedItem(item.id, 'media');
  const form = useZodForm(detailsSchema, item.attachment);
  const { field: source } = useController({ control: form.control, name: 'source' });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (details) => {
    await editMedia(item.id, details);
    onClose();
  });

  return (
    <Sheet isVisible title={t('editMedia.title')} onClose={onClose}>
      <View className="gap-4">
        <Field label={t('editMedia.source')}>
          <SegmentedControl
            label={t('editMedia.source')}
            options={detailsSchema.shape.source.options.map((value) => ({
              value,
              label: t(`media:source.${value}`),
            }))}
            value={source.value}
            onChange={source.onChange}
          />
        </Field>
        <TextField
          control={form.control}
          name="caption"
          label={t('editMedia.caption')}
          maxLength={MAX_CAPTION_LENGTH}
          isOptional
        />
        {errorMessage ? <Notice color="danger" message={errorMessage} /> : null}
        <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submit} />
      </View>
    </Sheet>
  );
}
