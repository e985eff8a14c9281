import { useEffect, useState } from 'react';
import { type LatLng, Marker } from 'react-native-maps';

import { useTheme } from '@/theme/useTheme';

import { useClusterSummary } from '../../hooks/useClusterSummary';
import type { MapPin } from '../../types';
import { ClusterRing } from '../ClusterRing';
import { CENTER_ANCHOR } from './PinMarker';

const DRAW_DURATION_MS = 500;

interface ClusterMarkerProps {
  coordinate: LatLng;
  pins: MapPin[];
  onPress: () => void;
}

export function ClusterMarker({ coordinate, pins, onPress }: ClusterMarkerProps) {
  const { scheme } = useTheme();
  const { segments, label } = useClusterSummary(pins);

  // A tracked marker is snapshotted every 40 ms, so track only until the ring has been drawn.
  const appearance = `${scheme} ${label}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      tracksViewChanges={drawnAppearance !== appearance}
      onPress={onPress}
    >
      <ClusterRing pinCount={pins.length} segments={segments} />
    </Marker>
  );
}
