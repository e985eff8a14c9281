import { type PinStatus, pinStyles } from '../pinStyles';
import type { Bounds, MapPin } from '../types';
import { expandBounds, getBoundsOf, getSpan } from './geometry';

export const CLUSTER_RADIUS = 42;
export const CLUSTER_SIZE = 44;
/** About 45 m. Pins within this span still overlap at the deepest zoom. */
const SAME_SITE_SPAN_DEGREES = 0.0004;
/** Keeps one late project visible in a ring of hundreds. */
const MIN_SEGMENT_WEIGHT = 0.06;

export interface StatusSegment {
  status: PinStatus;
  count: number;
  /** Position and length on the ring, as fractions of its circumference. */
  start: number;
  length: number;
}

export function calculateStatusSegments(pins: readonly MapPin[]): StatusSegment[] {
  const counts = new Map<PinStatus, number>();
  for (const { status } of pins) {
    counts.set(status, (counts.get(status) ?? 0) + 1);
  }
  const shares = (Object.keys(pinStyles) as PinStatus[]).flatMap((status) => {
    const count = counts.get(status);
    return count
      ? { status, count, weight: Math.max(count / pins.length, MIN_SEGMENT_WEIGHT) }
      : [];
  });
  const totalWeight = shares.reduce((sum, { weight }) => sum + weight, 0);
  let end = 0;
  return shares.map(({ status, count, weight }) => {
    const start = end;
    end += weight / totalWeight;
    return { status, count, start, length: end - start };
  });
}

/** Zooms in on a cluster's pins, or selects them all when no zoom would separate them. */
export function openCluster(
  pins: readonly MapPin[],
  showBounds: (bounds: Bounds) => void,
  selectPins?: (ids: string[]) => void,
): void {
  const bounds = getBoundsOf(pins);
  const span = getSpan(bounds);
  if (span < SAME_SITE_SPAN_DEGREES) {
    selectPins?.(pins.map(({ id }) => id));
  } else {
    showBounds(expandBounds(bounds, span * 0.2));
  }
}
