import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/i18n/errorMessages';

import { Button } from './Button';
import { Notice } from './Notice';

type PagedQuery = {
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

/** For a list's `onEndReached`. A page request would cancel a running refetch. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}

/** `onEndReached` fires once, so this button loads a page that failed or met a refetch. */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="gap-1 px-4 pb-2">
      {query.isFetchNextPageError && !query.isFetching && (
        <Notice color="danger" message={getErrorMessage(query.error)} />
      )}
      <Button
        variant="text"
        label={t('actions.loadMore')}
        isLoading={query.isFetching}
        onPress={() => loadNextPage(query)}
      />
    </View>
  );
}
