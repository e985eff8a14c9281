import { createContext, use } from 'react';
import { type LatLng, Marker } from 'react-native-maps';

import type { MapPin, MapSurfaceProps } from '../../types';
import { pinImages } from './pinImages';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Selection bypasses props: react-native-map-clustering rebuilds its index on any child change. */
export const PinSelectionContext = createContext<
  Pick<MapSurfaceProps, 'selectedPinId' | 'onSelectPins'>
>({});

export interface PinMarkerProps {
  pin: MapPin;
  /** The prop by which react-native-map-clustering recognises a marker. */
  coordinate: LatLng;
}

export function PinMarker({ pin, coordinate }: PinMarkerProps) {
  const { selectedPinId, onSelectPins } = use(PinSelectionContext);
  const isSelected = pin.id === selectedPinId;
  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      image={pinImages[pin.status][isSelected ? 'selected' : 'regular']}
      zIndex={isSelected ? 2 : 0}
      tracksViewChanges={false}
      onPress={() => onSelectPins?.([pin.id])}
    />
  );
}
