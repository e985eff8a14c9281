import { useQuery } from '@tanstack/react-query';

import { fetchBaseMap } from '../services/regionService';

export function useBaseMapQuery({ enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: ['base-map'],
    queryFn: fetchBaseMap,
    enabled,
    staleTime: Infinity,
    meta: { persist: true },
  });
}
