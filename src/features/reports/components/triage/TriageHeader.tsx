import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SearchBar } from '@/components/SearchBar';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { useIsDesktop } from '@/theme/useIsDesktop';

import type { TriageFilterState } from '../../hooks/useTriageFilters';
import { reportStatusStyles, STATUS_FILTERS } from '../../reportStyles';
import { TriageFilterSheet } from './TriageFilterSheet';

const MAX_SEARCH_LENGTH = 200;

type TriageHeaderProps = {
  filterState: TriageFilterState;
  isMap: boolean;
  onToggleMap: () => void;
};

export function TriageHeader({ filterState, isMap, onToggleMap }: TriageHeaderProps) {
  const { t } = useTranslation(['reports', 'common']);
  const isDesktop = useIsDesktop();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { filters, setFilters, searchText, setSearchText } = filterState;

  const searchRow = (
    <View className={clsx('flex-row gap-2', isDesktop ? 'mr-2 w-[400px]' : 'px-4 pb-2')}>
      <SearchBar
        className="flex-1"
        placeholder={t('triage.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <IconButton
        variant="outlined"
        icon="options-outline"
        label={t('triage.filterTitle')}
        badgeCount={[filters.category, filters.district, filters.sort].filter(Boolean).length}
        onPress={() => setIsSheetVisible(true)}
      />
    </View>
  );
  const actions = (
    <View className="flex-row items-center gap-1">
      {isDesktop && searchRow}
      <Chip
        icon={isMap ? 'list' : 'map-outline'}
        label={t(isMap ? 'triage.showList' : 'triage.showMap')}
        isSelected={false}
        onPress={onToggleMap}
      />
      <ExportButton kind="reports" />
    </View>
  );
  const statusChips = [undefined, ...STATUS_FILTERS].map((status) => (
    <Chip
      key={status ?? 'all'}
      label={t(`status.${status ?? 'all'}`)}
      dotColor={status && status !== 'open' ? reportStatusStyles[status].color : undefined}
      isSelected={status === filters.status}
      onPress={() => setFilters({ status })}
    />
  ));

  return (
    <View className="pb-2">
      <ScreenTitle title={t('common:tabs.Reports')} action={actions} />
      {!isDesktop && searchRow}
      {/* A mouse cannot scroll a row sideways. */}
      {isDesktop ? (
        <View className="flex-row flex-wrap gap-x-2 px-4">{statusChips}</View>
      ) : (
        <ChipRow>{statusChips}</ChipRow>
      )}
      <TriageFilterSheet
        isVisible={isSheetVisible}
        filterState={filterState}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
