import { memo } from 'react';
import { View } from 'react-native';

import { useRegionBounds } from '../hooks/useRegionBounds';
import type { Bounds, MapSurfaceProps } from '../types';
import { MapSurface } from './MapSurface';

type ClusterMapProps = Omit<MapSurfaceProps, 'initialBounds' | 'isStatic'>;

/** Leaves room for the controls that a screen lays over the map's upper and lower edges. */
function addMargins(bounds: Bounds): Bounds {
  const height = bounds.north - bounds.south;
  return { ...bounds, north: bounds.north + height * 0.08, south: bounds.south - height * 0.08 };
}

/** Clustered pins over the region. With stable props, a parent's render costs the map nothing. */
export const ClusterMap = memo(function ClusterMap(props: ClusterMapProps) {
  const bounds = useRegionBounds();
  return (
    <View className="flex-1 bg-map-land">
      {bounds && <MapSurface key={bounds.south} initialBounds={addMargins(bounds)} {...props} />}
    </View>
  );
});
