import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/session/useSession';

import { fetchOwnReports } from '../services/reportService';
import { reportKeys } from './reportKeys';

const ownReportsOptions = infiniteQueryOptions({
  queryKey: reportKeys.own,
  queryFn: ({ pageParam }) => fetchOwnReports(pageParam),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.next_cursor,
  meta: { persist: true },
});

export function useOwnReportsQuery() {
  return useInfiniteQuery({
    ...ownReportsOptions,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Also loads a citizen's reports at start-up, so that they are cached for offline use. */
export function useUnreadReportCount(): number {
  const { isCitizen } = useSession();
  const { data } = useInfiniteQuery({
    ...ownReportsOptions,
    enabled: isCitizen,
    select: ({ pages }) => pages[0]?.unread_count,
  });
  return data ?? 0;
}
