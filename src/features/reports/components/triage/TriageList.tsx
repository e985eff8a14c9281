import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { loadNextPage, NextPageFooter } from '@/components/NextPageFooter';
import { QueryState } from '@/components/QueryState';
import { useRefreshControl } from '@/components/useRefreshControl';

import type { TriageFilterState } from '../../hooks/useTriageFilters';
import { useTriageQuery } from '../../hooks/useTriageQueries';
import { ReportListSkeleton } from '../ReportListSkeleton';
import { TriageCard } from './TriageCard';

export type TriageResultsProps = {
  filterState: TriageFilterState;
  selectedId?: string;
  onOpenReport: (reportId: string) => void;
};

export function TriageList({ filterState, selectedId, onOpenReport }: TriageResultsProps) {
  const { t } = useTranslation('reports');
  const { filters, isFiltered, clearFilters } = filterState;
  const query = useTriageQuery(filters);
  const refreshControl = useRefreshControl(query);

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="cone"
      title={t('triage.noResultsTitle')}
      message={t('triage.noResultsMessage')}
      action={{ label: t('triage.clearFilters'), variant: 'secondary', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      illustration="road"
      title={t('list.emptyTitle')}
      message={t('triage.emptyMessage')}
    />
  );

  return (
    <FlashList
      // New filters start at the top.
      key={JSON.stringify(filters)}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">
          <TriageCard
            report={item}
            isSelected={item.id === selectedId}
            onPress={() => onOpenReport(item.id)}
          />
        </View>
      )}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<ReportListSkeleton />}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets a keyboard scroll the list while it holds no control.
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
