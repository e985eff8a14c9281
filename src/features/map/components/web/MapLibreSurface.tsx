import 'maplibre-gl/dist/maplibre-gl.css';

import {
  getVersion,
  type LngLatBoundsLike,
  Map as MapLibreMap,
  type MapMouseEvent,
  setWorkerUrl,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useBaseMapQuery } from '@/features/region/hooks/useBaseMapQuery';
import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';
import { useIsDesktop } from '@/theme/useIsDesktop';
import { useTheme } from '@/theme/useTheme';

import { USER_LOCATION_COLOR } from '../../mapColors';
import type { Bounds, MapSurfaceProps } from '../../types';
import { openCluster } from '../../utils/clusters';
import { createBaseMapStyle } from './baseMapStyle';
import { DomMarker } from './DomMarker';
import { PinLayer } from './PinLayer';

const MIN_ZOOM = 3;
const MAX_ZOOM = 18;
const MOVE_DURATION_MS = 400;

// scripts/copyMapWorker.js puts this file in public/, which the dev server serves at its root.
const publicPath = __DEV__ ? '' : process.env.EXPO_BASE_URL;
setWorkerUrl(`${publicPath}/maplibre-gl-worker.mjs?v=${getVersion()}`);

function toLngLatBounds({ south, west, north, east }: Bounds): LngLatBoundsLike {
  return [west, south, east, north];
}

export function MapLibreSurface({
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
  onUnsupported,
}: MapSurfaceProps & { onUnsupported: () => void }) {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const isDesktop = useIsDesktop();
  const styleUrl = useRegionQuery().data?.map_style_url;
  const baseMap = useBaseMapQuery({ enabled: !styleUrl }).data;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();

  const handleClick = useEffectEvent(({ lngLat, originalEvent, target }: MapMouseEvent) => {
    // A click on a marker also reaches the map.
    if (originalEvent.target === target.getCanvas()) onPress?.(lngLat);
  });
  const handlePan = useEffectEvent((target: MapLibreMap) => onPan?.(target.getCenter()));
  const createMap = useEffectEvent((container: HTMLElement) => {
    try {
      return new MapLibreMap({
        container,
        bounds: toLngLatBounds(initialBounds),
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        interactive: !isStatic,
        dragRotate: false,
        attributionControl: styleUrl ? { compact: true } : false,
        locale: { 'Map.Title': label },
      });
    } catch {
      // The constructor throws when the browser has no WebGL.
      onUnsupported();
    }
  });

  useEffect(() => {
    const newMap = containerRef.current && createMap(containerRef.current);
    if (!newMap) return;
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('click', (event) => handleClick(event));
    newMap.on('moveend', ({ originalEvent }) => originalEvent && handlePan(newMap));
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(styleUrl ?? createBaseMapStyle(scheme, baseMap), { diff: false });
  }, [map, styleUrl, scheme, baseMap]);

  const showBounds = (bounds: Bounds) =>
    map?.fitBounds(toLngLatBounds(bounds), { duration: MOVE_DURATION_MS, linear: true });
  useImperativeHandle(ref, () => ({
    showBounds,
    panTo: (center) =>
      map?.panTo(center, { duration: MOVE_DURATION_MS, offset: [0, -bottomInset / 2] }),
  }));

  return (
    <View className="absolute inset-0">
      <div ref={containerRef} className="h-full w-full" />
      {map && pins && (
        <PinLayer
          map={map}
          pins={pins}
          selectedPinId={selectedPinId}
          onPressPin={({ id }) => onSelectPins?.([id])}
          onPressCluster={(members) => openCluster(members, showBounds, onSelectPins)}
        />
      )}
      {map && userLocation && (
        <DomMarker map={map} {...userLocation}>
          <div
            role="img"
            aria-label={t('yourLocation')}
            className="h-5 w-5 rounded-full border-[3px] border-white"
            style={{ backgroundColor: USER_LOCATION_COLOR }}
          />
        </DomMarker>
      )}
      {isDesktop && !isStatic && (
        <View className="absolute right-4 gap-2" style={{ bottom: bottomInset + 88 }}>
          <IconButton
            variant="round"
            icon="add"
            label={t('zoomIn')}
            onPress={() => map?.zoomIn()}
          />
          <IconButton
            variant="round"
            icon="remove"
            label={t('zoomOut')}
            onPress={() => map?.zoomOut()}
          />
        </View>
      )}
      {!styleUrl && baseMap && (
        <Text
          color="muted"
          className="pointer-events-none absolute left-3"
          style={{ bottom: bottomInset, fontSize: 10 }}
        >
          {t('attribution')}
        </Text>
      )}
    </View>
  );
}
