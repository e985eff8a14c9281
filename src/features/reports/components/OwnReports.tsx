import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { loadNextPage, NextPageFooter } from '@/components/NextPageFooter';
import { QueryState } from '@/components/QueryState';
import { TabScreen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useRefreshControl } from '@/components/useRefreshControl';
import { OutboxItemCard } from '@/features/outbox/components/OutboxItemCard';
import { usePendingReports } from '@/offline';

import { useOwnReportsQuery } from '../hooks/useOwnReportsQuery';
import { OwnReportCard } from './OwnReportCard';
import { ReportListSkeleton } from './ReportListSkeleton';

export function OwnReports() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const query = useOwnReportsQuery();
  const refreshControl = useRefreshControl(query);
  const reports = query.data ?? [];
  // The server has a report whose acknowledgement was lost, while it is still queued here.
  const queuedItems = usePendingReports()
    .filter((item) => !reports.some(({ id }) => id === item.id))
    .reverse();

  const header = (
    <>
      <ScreenTitle title={t('list.title')} />
      {queuedItems.map((item) => (
        <View key={item.id} className="px-4 pb-3">
          <OutboxItemCard item={item} />
        </View>
      ))}
    </>
  );
  const emptyState = (
    <QueryState query={query} skeleton={<ReportListSkeleton />}>
      {() =>
        queuedItems.length === 0 && (
          <View className="pt-10">
            <EmptyState
              illustration="road"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          </View>
        )
      }
    </QueryState>
  );

  return (
    <TabScreen width="form">
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <OwnReportCard report={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        // A new report appears above the first row, and must not be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
      <FloatingButton
        isExtended
        label={t('form.title')}
        onPress={() => navigation.navigate('NewReport')}
      />
    </TabScreen>
  );
}
