import type { ReactNode } from 'react';

import { hasStatus } from '@/api/ApiError';

import { ErrorState, NotFoundState, OfflineState } from './ScreenStates';
import { CardListSkeleton, SkeletonGroup } from './Skeleton';

type QueryStateProps<Data> = {
  query: {
    data: Data | undefined;
    error: unknown;
    isPaused: boolean;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or its loading, offline, not-found or error state. */
export function QueryState<Data>({
  query,
  skeleton = <CardListSkeleton />,
  notFoundTitle,
  children,
}: QueryStateProps<Data>) {
  // A 404 outranks cached data: the record was deleted or unpublished.
  if (hasStatus(query.error, 404)) return <NotFoundState title={notFoundTitle} />;
  if (query.data !== undefined) return children(query.data);
  // A read fails validation when a link's ID is cut short, which no retry can repair.
  if (hasStatus(query.error, 422)) return <NotFoundState title={notFoundTitle} />;
  if (query.isPaused) return <OfflineState />;
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
