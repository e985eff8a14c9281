import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import Supercluster from 'supercluster';

import type { MapPin } from '../../types';
import { CLUSTER_RADIUS } from '../../utils/clusters';
import { MARKER_SOURCE_ID } from './baseMapStyle';
import { DomMarker } from './DomMarker';
import { ClusterButton, PinButton } from './PinButtons';

interface PinLayerProps {
  map: MapLibreMap;
  pins: readonly MapPin[];
  selectedPinId?: string;
  onPressPin: (pin: MapPin) => void;
  onPressCluster: (pins: MapPin[]) => void;
}

function readViewport(map: MapLibreMap) {
  const bounds = map.getBounds();
  const box: GeoJSON.BBox = [
    bounds.getWest(),
    bounds.getSouth(),
    bounds.getEast(),
    bounds.getNorth(),
  ];
  return { box, zoom: Math.floor(map.getZoom()) };
}

/** Mounts a button for each pin and cluster in the viewport. */
export function PinLayer({ map, pins, selectedPinId, onPressPin, onPressCluster }: PinLayerProps) {
  const [viewport, setViewport] = useState(() => readViewport(map));
  useEffect(() => {
    const subscription = map.on('moveend', () => setViewport(readViewport(map)));
    return () => subscription.unsubscribe();
  }, [map]);

  const index = useMemo(
    () =>
      new Supercluster<MapPin>({
        radius: CLUSTER_RADIUS,
        minZoom: Math.floor(map.getMinZoom()),
        maxZoom: map.getMaxZoom(),
      }).load(
        pins.map((pin) => ({
          type: 'Feature',
          properties: pin,
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        })),
      ),
    [map, pins],
  );

  const markers = useMemo(
    () =>
      index.getClusters(viewport.box, viewport.zoom).map(({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        if (!('cluster_id' in properties)) {
          return { key: properties.id, lat, lng, pin: properties };
        }
        const members = index
          .getLeaves(properties.cluster_id, Infinity)
          .map((leaf) => leaf.properties);
        return { key: properties.cluster_id, lat, lng, members };
      }),
    [index, viewport],
  );

  useEffect(() => {
    const coordinates = markers.map(({ lng, lat }) => [lng, lat]);
    const reserveMarkerAreas = () =>
      void map
        .getSource<GeoJSONSource>(MARKER_SOURCE_ID)
        ?.setData({ type: 'MultiPoint', coordinates });
    reserveMarkerAreas();
    // A change of theme replaces the style, and with it the source.
    const subscription = map.on('style.load', reserveMarkerAreas);
    return () => subscription.unsubscribe();
  }, [map, markers]);

  return markers.map(({ key, lat, lng, pin, members }) => (
    <DomMarker key={key} map={map} lat={lat} lng={lng}>
      {pin ? (
        <PinButton
          pin={pin}
          isSelected={pin.id === selectedPinId}
          onPress={() => onPressPin(pin)}
        />
      ) : (
        <ClusterButton pins={members} onPress={() => onPressCluster(members)} />
      )}
    </DomMarker>
  ));
}
