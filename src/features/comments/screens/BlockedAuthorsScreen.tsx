import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';

import { BlockedAuthorRow } from '../components/BlockedAuthorRow';
import { useBlockedAuthorsQuery } from '../hooks/useCommentQueries';

export function BlockedAuthorsScreen() {
  const { t } = useTranslation('comments');
  const query = useBlockedAuthorsQuery();
  const refreshControl = useRefreshControl(query);
  const skeleton = (
    <View className="pt-4">
      <RowListSkeleton count={3} />
    </View>
  );

  return (
    <Screen title={t('blocked.title')} width="form">
      <QueryState query={query} skeleton={skeleton}>
        {(authors) => (
          <ScrollView refreshControl={refreshControl} contentContainerClassName="grow gap-2.5 p-4">
            {authors.length === 0 ? (
              <EmptyState
                illustration="cone"
                title={t('blocked.empty.title')}
                message={t('blocked.empty.message')}
              />
            ) : (
              <Text color="muted">{t('blocked.message')}</Text>
            )}
            {authors.map((author) => (
              <BlockedAuthorRow key={author.id} author={author} />
            ))}
          </ScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
