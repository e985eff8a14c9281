import { useTranslation } from 'react-i18next';

import { useStaffQuery } from '@/features/staff/hooks/useStaffQuery';
import { formatDate } from '@/utils/dates';
import { formatRupiah } from '@/utils/numbers';

import type { ProjectFormValues } from '../utils/formValues';
import type { SavedField } from '../utils/mergeEdits';

/** Returns a function that puts a field's value into words. */
export function useFieldValueText() {
  const { t } = useTranslation(['projectEditor', 'common']);
  const { data: staff = [] } = useStaffQuery();

  function formatValue(values: ProjectFormValues, field: SavedField): string | null {
    const { category, location, schedule } = values;
    switch (field) {
      case 'category':
        return category && t(`common:category.${category}`);
      case 'location':
        return location && `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`;
      case 'budget_ceiling':
      case 'contract_value':
      case 'disbursed':
        return formatRupiah(values[field] ?? 0);
      case 'start_date':
      case 'end_date':
        return formatDate(values[field]);
      case 'schedule':
        return schedule.kind === 'custom'
          ? t('conflict.customSchedule', { count: schedule.points.length })
          : t(`schedule.kinds.${schedule.kind}`);
      case 'supervisor_ids':
        return staff
          .filter(({ id }) => values.supervisor_ids.includes(id))
          .map((member) => member.display_name)
          .join(', ');
      case 'published':
        return t(values.published ? 'conflict.yes' : 'conflict.no');
      default:
        return values[field];
    }
  }

  return (values: ProjectFormValues, field: SavedField) =>
    formatValue(values, field) || t('conflict.empty');
}
