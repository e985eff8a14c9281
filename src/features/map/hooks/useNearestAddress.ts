import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';
import { useVillagesQuery } from '@/features/region/hooks/useVillagesQuery';
import { reverseGeocode } from '@/features/region/services/regionService';
import { findNearestVillage } from '@/features/region/utils/villages';

import type { Coordinates } from '../types';
import { containsPoint, expandBounds } from '../utils/geometry';

/** Under 10 km even at a corner of the bounds, so the server accepts any point within it. */
const REGION_MARGIN_DEGREES = 0.06;

/** The nearest village's address: from the server, and until then from the cached village list. */
export function useNearestAddress(coordinates: Coordinates | null) {
  const region = useRegionQuery().data;
  const villages = useVillagesQuery().data;
  const isOutsideRegion = Boolean(
    coordinates &&
    region &&
    !containsPoint(expandBounds(region.bounds, REGION_MARGIN_DEGREES), coordinates),
  );
  const point = isOutsideRegion ? null : coordinates;

  const serverResult = useQuery({
    queryKey: ['reverse-geocode', point?.lat, point?.lng],
    queryFn: point ? () => reverseGeocode(point) : skipToken,
    staleTime: Infinity,
  }).data;
  const cachedResult = useMemo(
    () => (point && villages ? findNearestVillage(villages, point) : undefined),
    [point, villages],
  );

  return { address: (serverResult ?? cachedResult)?.address, isOutsideRegion };
}
