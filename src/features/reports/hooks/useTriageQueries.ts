import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/offline';

import { fetchTriageMap, fetchTriagePage } from '../services/reportService';
import type { TriageFilters } from '../types';
import { reportKeys } from './reportKeys';

export function useTriageQuery(filters: TriageFilters) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: reportKeys.triage(filters),
    queryFn: ({ pageParam }) => fetchTriagePage(filters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Offline, the previous filters' results would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { persist: Object.values(filters).every((value) => value === undefined) },
  });
}

export function useTriageMapQuery(filters: TriageFilters) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: reportKeys.map(filters),
    queryFn: () => fetchTriageMap(filters),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
