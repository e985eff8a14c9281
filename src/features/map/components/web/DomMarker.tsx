import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinates } from '../../types';

interface DomMarkerProps extends Coordinates {
  map: MapLibreMap;
  children: ReactNode;
}

/** Anchors React content to a point, so that pins are real buttons and not canvas pixels. */
export function DomMarker({ map, lat, lng, children }: DomMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [element, map, lat, lng]);
  return createPortal(children, element);
}
