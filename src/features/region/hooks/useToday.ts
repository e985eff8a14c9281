import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/utils/dates';

import { calculateToday } from '../utils/calculateToday';
import { useRegionQuery } from './useRegionQuery';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Today in the region, as `2027-07-01`, by the server's clock. It advances at midnight, also
 * offline. Until the region has loaded once, it is the device's date.
 */
export function useToday(): string {
  const { data: region, dataUpdatedAt } = useRegionQuery();
  return useSyncExternalStore(subscribeToClock, () =>
    region ? calculateToday(region.now, Date.now() - dataUpdatedAt) : toCalendarDate(new Date()),
  );
}
