import type { Bounds, Coordinates } from '../types';

/** About 1.1 km across: a few streets. */
export const STREET_SPAN_DEGREES = 0.01;
/** About 3.3 km across: a village and its neighbours. */
export const VILLAGE_SPAN_DEGREES = 0.03;

export function getCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function expandBounds({ south, west, north, east }: Bounds, margin: number): Bounds {
  return { south: south - margin, west: west - margin, north: north + margin, east: east + margin };
}

export function getBoundsAround({ lat, lng }: Coordinates, spanDegrees: number): Bounds {
  return expandBounds({ south: lat, west: lng, north: lat, east: lng }, spanDegrees / 2);
}

export function getBoundsOf(points: readonly Coordinates[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

export function getSpan({ south, west, north, east }: Bounds): number {
  return Math.max(north - south, east - west);
}

export function containsPoint(bounds: Bounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Six decimals are 11 cm. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
