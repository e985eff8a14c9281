import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { OptionProps } from '../types';

type SheetNoticesProps = OptionProps & { onOpenColumns: () => void };

/** What the admin has to decide or know about the sheet as a whole. */
export function SheetNotices({
  preview,
  options,
  onChangeOptions,
  onOpenColumns,
}: SheetNoticesProps) {
  const { t } = useTranslation('imports');
  const { columns, items } = preview;
  const ambiguousFields = new Set(columns.flatMap((column) => column.ambiguous_field ?? []));
  const isCategoryInferred =
    !preview.options.defaults?.category &&
    !columns.some((column) => column.field === 'category') &&
    items.some((row) => row.action === 'create');
  const endDates = items.flatMap(({ row_number, warnings, values }) =>
    values.end_date && warnings.some(({ code }) => code === 'completion_date_unknown')
      ? [[row_number, values.end_date] as const]
      : [],
  );

  function completeOnEndDates() {
    const completionDates = { ...Object.fromEntries(endDates), ...options.completion_dates };
    onChangeOptions({ completion_dates: completionDates });
  }

  return (
    <>
      {preview.has_month_first_dates && (
        <Notice color={options.date_order ? 'info' : 'warning'} message={t('notices.dateOrder')}>
          <View className="mt-1.5 w-full max-w-sm">
            <SegmentedControl
              label={t('notices.dateOrderLabel')}
              options={[
                { value: 'day_first', label: t('notices.dayFirst') },
                { value: 'month_first', label: t('notices.monthFirst') },
              ]}
              value={options.date_order ?? ''}
              onChange={(order) => order && onChangeOptions({ date_order: order })}
            />
          </View>
        </Notice>
      )}
      {ambiguousFields.size > 0 && (
        <Notice
          color="warning"
          message={t('notices.ambiguousColumns', {
            fields: [...ambiguousFields].map((field) => t(`fields.${field}`)).join(', '),
          })}
        >
          <Button variant="text" label={t('notices.openColumns')} onPress={onOpenColumns} />
        </Notice>
      )}
      {endDates.length > 0 && (
        <Notice color="warning" message={t('notices.completionDates', { count: endDates.length })}>
          <Button variant="text" label={t('notices.useEndDates')} onPress={completeOnEndDates} />
        </Notice>
      )}
      {isCategoryInferred && <Notice message={t('notices.categoryFromName')} />}
    </>
  );
}
