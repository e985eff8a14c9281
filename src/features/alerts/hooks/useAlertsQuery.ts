import { useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/session/useSession';

import { fetchAlerts } from '../services/alertService';

export const ALERTS_QUERY_KEY = ['alerts'];
const POLL_INTERVAL_MS = 60_000;

export function useAlertsQuery() {
  const { isStaff } = useSession();
  return useInfiniteQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchAlerts(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => ({
      alerts: pages.flatMap((page) => page.items),
      unreadCount: pages[0]?.unread_count ?? 0,
    }),
    enabled: isStaff,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useUnreadAlertCount(): number {
  return useAlertsQuery().data?.unreadCount ?? 0;
}
