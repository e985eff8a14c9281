import { useQuery } from '@tanstack/react-query';

import { fetchRegion } from '../services/regionService';

const STALE_TIME_MS = 10 * 60_000;

export function useRegionQuery() {
  return useQuery({
    queryKey: ['region'],
    queryFn: fetchRegion,
    staleTime: STALE_TIME_MS,
    meta: { persist: true },
  });
}
