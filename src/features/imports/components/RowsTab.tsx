import { FlashList } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SettingsGroup } from '@/components/SettingsList';
import type { ColorName } from '@/theme/tokens';
import { formatNumber } from '@/utils/numbers';

import { ROW_FILTERS, type RowFilter, type RowGroups } from '../rowFilters';
import type { OptionProps, PickedFile } from '../types';
import { RefusedRowsDownload } from './RefusedRowsDownload';
import { RowCard, SkippedRowCard } from './RowCard';

const dotColors: Partial<Record<RowFilter, ColorName>> = {
  refuse: 'danger',
  warning: 'warning',
  create: 'success',
  update: 'info',
};

/** `children` scroll with the list, above its filters. */
type RowsTabProps = PropsWithChildren<OptionProps & { file: PickedFile; groups: RowGroups }>;

export function RowsTab({
  file,
  groups,
  preview,
  options,
  onChangeOptions,
  children,
}: RowsTabProps) {
  const { t } = useTranslation('imports');
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const filter = groups[chosenFilter].length > 0 ? chosenFilter : 'all';

  const header = (
    <View className="gap-2 pb-2">
      <View className="gap-3 px-4 pt-4">{children}</View>
      <ChipRow>
        {ROW_FILTERS.filter((name) => name === 'all' || groups[name].length > 0).map((name) => (
          <Chip
            key={name}
            label={`${t(`filters.${name}`)} ${formatNumber(groups[name].length)}`}
            dotColor={dotColors[name]}
            isSelected={name === filter}
            onPress={() => setChosenFilter(name)}
          />
        ))}
      </ChipRow>
      {filter === 'refuse' && (
        <View className="px-4 pb-1">
          <SettingsGroup>
            <RefusedRowsDownload file={file} options={preview.options} />
          </SettingsGroup>
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      data={groups[filter]}
      extraData={options.completion_dates}
      keyExtractor={(row) => String(row.row_number)}
      getItemType={(row) => ('action' in row ? row.action : 'skipped')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          illustration="road"
          title={t('row.emptyTitle')}
          message={t('row.emptyMessage')}
        />
      }
      renderItem={({ item: row }) => (
        <View className="px-4 pb-3">
          {'action' in row ? (
            <RowCard
              row={row}
              chosenCompletionDate={options.completion_dates?.[row.row_number]}
              onChangeCompletionDate={(date) =>
                onChangeOptions({
                  completion_dates: { ...options.completion_dates, [row.row_number]: date },
                })
              }
            />
          ) : (
            <SkippedRowCard row={row} />
          )}
        </View>
      )}
    />
  );
}
