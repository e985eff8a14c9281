import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NextPageFooter } from '@/components/NextPageFooter';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useRefreshControl } from '@/components/useRefreshControl';

import { AuditEntryCard } from '../components/history/AuditEntryCard';
import { useAuditLogQuery } from '../hooks/useAuditLogQuery';

export function AuditLogScreen() {
  const { t } = useTranslation('projects');
  const query = useAuditLogQuery();
  const refreshControl = useRefreshControl(query);

  return (
    <Screen title={t('audit.title')} width="form">
      <QueryState query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              illustration="hardHat"
              title={t('audit.emptyTitle')}
              message={t('audit.emptyMessage')}
            />
          ) : (
            <FlashList
              data={entries}
              keyExtractor={(entry) => entry.change.id}
              renderItem={({ item }) => <AuditEntryCard entry={item} />}
              refreshControl={refreshControl}
              // New entries arrive at the top, and must not land above the visible area.
              maintainVisibleContentPosition={{ disabled: true }}
              ListFooterComponent={<NextPageFooter query={query} />}
              contentContainerStyle={{ padding: 16 }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
