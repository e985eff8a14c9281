import { useController, useWatch, type UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import type { SchedulePoint } from '@/features/projects/types';

import type { ProjectFormControl } from '../hooks/useProjectForm';
import type { ProjectFormValues } from '../utils/formValues';
import { FieldRow, FormSection } from './FormSection';
import { ScheduleEditor } from './schedule/ScheduleEditor';

type ScheduleSectionProps = {
  control: ProjectFormControl;
  setValue: UseFormSetValue<ProjectFormValues>;
};

export function ScheduleSection({ control, setValue }: ScheduleSectionProps) {
  const { t } = useTranslation(['projectEditor', 'projects']);
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] });
  const { field, fieldState } = useController({ control, name: 'schedule' });

  function applyPastedPoints(points: SchedulePoint[]) {
    field.onChange({ kind: 'custom', points });
    if (!startDate) setValue('start_date', points[0]?.date ?? '');
    if (!endDate) setValue('end_date', points.at(-1)?.date ?? '');
  }

  return (
    <FormSection title={t('sections.schedule')}>
      <FieldRow>
        <DateField control={control} name="start_date" label={t('projects:fields.start_date')} />
        <DateField
          control={control}
          name="end_date"
          label={t('projects:fields.end_date')}
          minimumDate={startDate}
        />
      </FieldRow>
      <ScheduleEditor
        draft={field.value}
        range={{ start_date: startDate, end_date: endDate }}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onPaste={applyPastedPoints}
      />
    </FormSection>
  );
}
