import { memo } from 'react';
import { View } from 'react-native';

import { useRegionBounds } from '../hooks/useRegionBounds';
import type { MapSurfaceProps } from '../types';
import { MapSurface } from './MapSurface';

type ClusterMapProps = Omit<MapSurfaceProps, 'initialBounds' | 'isStatic'>;

/** Clustered pins over the region. With stable props, a parent's render costs the map nothing. */
export const ClusterMap = memo(function ClusterMap(props: ClusterMapProps) {
  const bounds = useRegionBounds();
  return (
    <View className="flex-1 bg-map-land">
      {bounds && <MapSurface key={bounds.south} initialBounds={bounds} {...props} />}
    </View>
  );
});
