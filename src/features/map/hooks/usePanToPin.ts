import { type RefObject, useEffect } from 'react';

import type { Coordinates, MapHandle } from '../types';

/** A change of padding cancels Android's camera animation, so the pan starts after it. */
const PAN_DELAY_MS = 150;

/** Centres `pin` in the part of the map that `bottomInset` leaves visible. */
export function usePanToPin(
  mapRef: RefObject<MapHandle | null>,
  pin: Coordinates | undefined,
  bottomInset: number,
): void {
  const { lat, lng } = pin ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const timer = setTimeout(() => mapRef.current?.panTo({ lat, lng }), PAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mapRef, lat, lng, bottomInset]);
}
