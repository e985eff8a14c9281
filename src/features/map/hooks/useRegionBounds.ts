import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';

import type { Bounds } from '../types';

const INDONESIA_BOUNDS: Bounds = { south: -11, west: 95, north: 6, east: 141 };

/** Undefined during the first load. A map still opens if the region cannot be loaded. */
export function useRegionBounds(): Bounds | undefined {
  const { data, isLoading, isFetched } = useRegionQuery();
  return data?.bounds ?? (isLoading && !isFetched ? undefined : INDONESIA_BOUNDS);
}
