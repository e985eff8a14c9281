import type { ReactNode, Ref } from 'react';

import type { PinStatus } from './pinStyles';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapPin extends Coordinates {
  id: string;
  status: PinStatus;
  /** What a screen reader announces, such as "Jembatan Kali Garang, Late". */
  label: string;
}

export interface MapHandle {
  showBounds: (bounds: Bounds) => void;
  /** Centres the map without changing its zoom. */
  panTo: (coordinates: Coordinates) => void;
}

/** The interface that the phone's Google map and the web's MapLibre map both implement. */
export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialBounds: Bounds;
  /** A static map ignores touches. */
  isStatic?: boolean;
  /** Memoize this array: a new one rebuilds the cluster index. */
  pins?: readonly MapPin[];
  selectedPinId?: string;
  userLocation?: Coordinates;
  /** Height of what covers the map's lower edge. The map's credits stay above it. */
  bottomInset?: number;
  /** Receives one ID, or the IDs of pins too close together for zooming to separate. */
  onSelectPins?: (ids: string[]) => void;
  /** A press on the map itself, not on a pin. */
  onPress?: (coordinates: Coordinates) => void;
  /** The user moved the map. Moves made through `ref` are not reported. */
  onPan?: (center: Coordinates) => void;
}

export interface PinSheetProps {
  label: string;
  children: ReactNode;
  onClose: () => void;
  /** Reports how much of the map's lower edge is covered, for the map's `bottomInset`. */
  onChangeHeight?: (height: number) => void;
}
