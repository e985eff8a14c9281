import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { loadNextPage, NextPageFooter } from '@/components/NextPageFooter';
import { QueryState } from '@/components/QueryState';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { TabScreen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useOpenTab } from '@/navigation/hooks';

import { AlertRow } from '../components/AlertRow';
import { PushPrompt } from '../components/PushPrompt';
import { useAlertsQuery } from '../hooks/useAlertsQuery';
import { useMarkAlertsRead } from '../hooks/useMarkAlertsRead';
import type { Alert } from '../services/alertService';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useAlertsQuery();
  const refreshControl = useRefreshControl(query);
  const { mutate: markRead } = useMarkAlertsRead();
  const hasUnreadAlerts = Boolean(query.data?.unreadCount);

  function openAlert(alert: Alert) {
    if (!alert.read) markRead({ alertId: alert.id });
    if (alert.kind === 'project_late') {
      navigation.navigate('ProjectDetail', { projectId: alert.target_id, tab: 'progress' });
    } else {
      navigation.navigate('ReportDetail', { reportId: alert.target_id });
    }
  }

  return (
    <TabScreen>
      <ScreenTitle
        title={t('title')}
        action={
          hasUnreadAlerts && (
            <Button
              variant="text"
              icon="checkmark-done"
              label={t('markAllRead')}
              onPress={() => markRead('all')}
            />
          )
        }
      />
      <QueryState query={query} skeleton={<RowListSkeleton />}>
        {({ alerts }) => (
          <FlashList
            data={alerts}
            keyExtractor={(alert) => alert.id}
            renderItem={({ item }) => (
              <AlertRow
                alert={item}
                onOpen={() => openAlert(item)}
                onMarkRead={() => markRead({ alertId: item.id })}
              />
            )}
            // A new alert at the top should come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={PushPrompt}
            ListFooterComponent={<NextPageFooter query={query} />}
            ListEmptyComponent={
              <EmptyState
                illustration="hardHat"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  variant: 'secondary',
                  onPress: () => openTab('Projects'),
                }}
              />
            }
          />
        )}
      </QueryState>
    </TabScreen>
  );
}
