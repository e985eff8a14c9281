import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoPicker } from '@/features/media/components/PhotoPicker';

import { MAX_PHOTO_COUNT, type ReportForm } from '../../hooks/useReportForm';

export function ReportPhotosField({ control }: Pick<ReportForm, 'control'>) {
  const { t } = useTranslation('reports');
  const { field, fieldState } = useController({ control, name: 'photos' });
  return (
    <PhotoPicker
      label={t('form.photos')}
      value={field.value}
      onChange={field.onChange}
      maxCount={MAX_PHOTO_COUNT}
      error={fieldState.error?.message}
    />
  );
}
