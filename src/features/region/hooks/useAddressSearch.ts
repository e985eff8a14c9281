import { useQuery } from '@tanstack/react-query';

import { type GeocodeResult, searchAddresses } from '../services/regionService';
import { searchVillages } from '../utils/villages';
import { useVillagesQuery } from './useVillagesQuery';

const MAX_OFFLINE_RESULT_COUNT = 20;

/** The cached village list answers at once, and stands in for as long as the server does not. */
export function useAddressSearch(text: string) {
  const villages = useVillagesQuery().data;
  const query = useQuery({
    queryKey: ['address-search', text],
    queryFn: () => searchAddresses(text),
    staleTime: Infinity,
  });
  const results: GeocodeResult[] | undefined =
    query.data ?? (villages && searchVillages(villages, text).slice(0, MAX_OFFLINE_RESULT_COUNT));
  return { results, isSearching: query.isLoading };
}
