import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/offline';

import { fetchTriageMap, fetchTriagePage } from '../services/reportService';
import type { TriageFilters } from '../types';
import { reportKeys } from './reportKeys';

const POLL_INTERVAL_MS = 60_000;

function useTriageOptions() {
  const isOnline = useIsOnline();
  return {
    // Offline, the previous filters' results would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
    // A browser has neither push nor pull to refresh, and the list stays open all day.
    refetchInterval: useIsFocused() ? POLL_INTERVAL_MS : undefined,
  };
}

export function useTriageQuery(filters: TriageFilters) {
  return useInfiniteQuery({
    queryKey: reportKeys.triage(filters),
    queryFn: ({ pageParam }) => fetchTriagePage(filters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...useTriageOptions(),
    meta: { persist: Object.values(filters).every((value) => value === undefined) },
  });
}

export function useTriageMapQuery(filters: TriageFilters) {
  return useQuery({
    queryKey: reportKeys.map(filters),
    queryFn: () => fetchTriageMap(filters),
    ...useTriageOptions(),
  });
}
