import { i18n } from '@/i18n/i18n';
import { formatDate } from '@/utils/dates';
import { formatPercent, formatRupiah } from '@/utils/numbers';

import type { ImportField, ImportValues } from './types';

export function formatValue(field: ImportField, values: Partial<ImportValues> | null): string {
  const value = values?.[field as keyof ImportValues];
  if (value == null || value === '') return '—';
  switch (field) {
    case 'budget_ceiling':
    case 'contract_value':
    case 'disbursed':
      return formatRupiah(Number(value));
    case 'start_date':
    case 'end_date':
      return formatDate(String(value));
    case 'actual_pct':
      return formatPercent(Number(value));
    case 'category':
      return i18n.t(`category.${values?.category ?? 'other'}`);
    default:
      return String(value);
  }
}
