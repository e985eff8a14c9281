import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { getErrorMessage } from '@/i18n/errorMessages';

export function ReportListSkeleton({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3 px-4">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-16 w-16" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3 w-1/2" />
              <Skeleton className="h-4 w-full" />
              <Skeleton className="h-4 w-2/3" />
            </View>
          </View>
          <Skeleton className="h-3 w-2/5" />
        </Card>
      ))}
    </View>
  );
}

type PagedQuery = {
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}

export function NextPageState({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <SkeletonGroup>
        <ReportListSkeleton count={1} />
      </SkeletonGroup>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="px-4">
      <Notice color="danger" message={getErrorMessage(query.error)}>
        <Button variant="text" label={t('actions.retry')} onPress={() => loadNextPage(query)} />
      </Notice>
    </View>
  );
}
