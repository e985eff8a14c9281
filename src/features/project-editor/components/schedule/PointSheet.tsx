import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { PercentField } from '@/components/form/PercentField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { createIssue, requireNumber, useZodForm } from '@/components/form/useZodForm';
import { Sheet } from '@/components/Sheet';
import type { SchedulePoint } from '@/features/projects/types';

import { dateSchema } from '../../utils/projectSchema';
import { isValidRange, type DateRange } from '../../utils/schedule';

type PointSheetProps = {
  /** Absent for a new point. */
  point?: SchedulePoint;
  range: DateRange;
  takenDates: string[];
  onSubmit: (point: SchedulePoint) => void;
  onClose: () => void;
};

export function PointSheet({ point, range, takenDates, onSubmit, onClose }: PointSheetProps) {
  const { t } = useTranslation('projectEditor');
  const form = useZodForm(
    z.object({
      date: dateSchema.refine(
        (date) => !takenDates.includes(date),
        createIssue('schedule_date_taken'),
      ),
      planned_pct: requireNumber(z.number().min(0).max(100)),
    }),
    point ?? { date: '', planned_pct: null },
  );
  const { submit } = useFormSubmit(form, onSubmit);
  const dateLimits = isValidRange(range)
    ? { minimumDate: range.start_date, maximumDate: range.end_date }
    : {};

  return (
    <Sheet
      isVisible
      title={t(point ? 'schedule.editPoint' : 'schedule.addPoint')}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('schedule.date')} {...dateLimits} />
      <PercentField
        control={form.control}
        name="planned_pct"
        label={t('schedule.plannedPct')}
        onSubmitEditing={submit}
      />
      <Button label={t('schedule.usePoint')} onPress={submit} />
    </Sheet>
  );
}
