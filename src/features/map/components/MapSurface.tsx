import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { type LatLng, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import type Supercluster from 'supercluster';

import { useTheme } from '@/theme/useTheme';

import type { Bounds, Coordinates, MapSurfaceProps } from '../types';
import { CLUSTER_RADIUS, openCluster } from '../utils/clusters';
import { getCenter } from '../utils/geometry';
import { ClusterMarker } from './native/ClusterMarker';
import { googleMapStyles } from './native/googleMapStyle';
import { PinMarker, PinSelectionContext } from './native/PinMarker';
import { useClusterIndex } from './native/useClusterIndex';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function MapSurface({
  ref,
  label,
  initialBounds,
  isStatic = false,
  pins,
  selectedPinId,
  userLocation,
  bottomInset = 0,
  onSelectPins,
  onPress,
  onPan,
}: MapSurfaceProps) {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { indexRef, rebuildCount, markIndexCommitted, rebuildIfStale } = useClusterIndex();
  const [isReady, setIsReady] = useState(false);

  const showBounds = (bounds: Bounds) => mapRef.current?.animateToRegion(toRegion(bounds));
  useImperativeHandle(ref, () => ({
    showBounds,
    panTo: (coordinates) => mapRef.current?.animateCamera({ center: toLatLng(coordinates) }),
  }));

  // These are only elements. The library mounts those near the viewport and outside a cluster.
  const markers = useMemo(
    () => pins?.map((pin) => <PinMarker key={pin.id} pin={pin} coordinate={toLatLng(pin)} />),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new array makes the library rebuild
    [pins, rebuildCount],
  );

  const selection = useMemo(() => ({ selectedPinId, onSelectPins }), [selectedPinId, onSelectPins]);

  function renderCluster({ geometry, properties }: Supercluster.ClusterFeature<object>) {
    const leaves = indexRef.current?.getLeaves(properties.cluster_id, Infinity) ?? [];
    const clusterPins = leaves.map((leaf) => leaf.properties.pin);
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    return (
      <ClusterMarker
        key={`${properties.cluster_id}-${properties.point_count}`}
        coordinate={{ latitude, longitude }}
        pins={clusterPins}
        onPress={() => openCluster(clusterPins, showBounds, onSelectPins)}
      />
    );
  }

  return (
    <PinSelectionContext value={selection}>
      <ClusteredMapView
        // The library calls this on each of its commits, and types the MapView argument as a ref.
        mapRef={(map) => {
          mapRef.current = map as unknown as MapView | null;
          markIndexCommitted();
        }}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        customMapStyle={googleMapStyles[scheme]}
        initialRegion={toRegion(initialBounds)}
        // Android can fail on padding that is set before its map exists.
        mapPadding={isReady ? { top: 0, left: 0, right: 0, bottom: bottomInset } : undefined}
        liteMode={isStatic}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsUserLocation={userLocation !== undefined}
        showsMyLocationButton={false}
        radius={CLUSTER_RADIUS}
        spiralEnabled={false}
        animationEnabled={false}
        superClusterRef={indexRef}
        renderCluster={renderCluster}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press') onPress?.(toCoordinates(coordinate));
        }}
        onRegionChangeComplete={(region, details) => {
          rebuildIfStale();
          if (details.isGesture) onPan?.(toCoordinates(region));
        }}
      >
        {markers}
      </ClusteredMapView>
    </PinSelectionContext>
  );
}
