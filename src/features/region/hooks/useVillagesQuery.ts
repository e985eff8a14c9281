import { useQuery } from '@tanstack/react-query';

import { fetchVillages } from '../services/regionService';

export function useVillagesQuery() {
  return useQuery({
    queryKey: ['villages'],
    queryFn: fetchVillages,
    staleTime: Infinity,
    meta: { persist: true },
  });
}
