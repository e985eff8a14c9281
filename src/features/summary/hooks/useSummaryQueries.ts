import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAttentionItems, fetchSummary } from '../services/summaryService';

/** While another year loads, `data` is the previous year's and `isPlaceholderData` is true. */
export function useSummaryQuery(year: number | undefined) {
  return useQuery({
    queryKey: ['summary', 'totals', year ?? 'default'],
    queryFn: () => fetchSummary(year),
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });
}

export function useAttentionQuery() {
  return useQuery({
    queryKey: ['summary', 'attention'],
    queryFn: fetchAttentionItems,
    meta: { persist: true },
  });
}

/** Returns a function that reloads the totals and the attention list together. */
export function useRefetchSummary() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['summary'] });
}
