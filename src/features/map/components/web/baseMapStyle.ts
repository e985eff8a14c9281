import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import type { BaseMapLayer } from '@/features/region/services/regionService';
import { type ColorScheme, fontFamilies } from '@/theme/tokens';

import { mapColors } from '../../mapColors';

export const MARKER_SOURCE_ID = 'markers';

const VILLAGE_LABEL_MIN_ZOOM = 12;

/** Markers are DOM elements, which labels ignore. An invisible symbol reserves each one's area. */
const MARKER_COLLISION_LAYER: LayerSpecification = {
  id: 'marker_collision',
  source: MARKER_SOURCE_ID,
  type: 'symbol',
  layout: {
    'text-field': 'M',
    'text-font': [fontFamilies.regular],
    'text-size': 12,
    'text-padding': 12,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
};

function selectLayer(layer: BaseMapLayer) {
  return {
    id: layer,
    source: 'region',
    filter: ['==', ['get', 'layer'], layer] as ['==', ['get', string], string],
  };
}

/** The style has no `glyphs`, so MapLibre draws labels with the app's own font. */
export function createBaseMapStyle(
  scheme: ColorScheme,
  baseMap: FeatureCollection | undefined,
): StyleSpecification {
  const colors = mapColors[scheme];
  const background: LayerSpecification = {
    id: 'background',
    type: 'background',
    paint: { 'background-color': baseMap ? colors.sea : colors.land },
  };
  if (!baseMap) {
    return { version: 8, sources: {}, layers: [background] };
  }

  const label: Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> = {
    type: 'symbol',
    layout: {
      'text-field': '{name}',
      'text-font': [fontFamilies.regular],
      'text-size': 11.5,
      'text-padding': 2,
      'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
      'text-radial-offset': 0.8,
    },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  };
  return {
    version: 8,
    sources: {
      region: { type: 'geojson', data: baseMap },
      [MARKER_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      background,
      { ...selectLayer('land'), type: 'fill', paint: { 'fill-color': colors.outside } },
      { ...selectLayer('territory'), type: 'fill', paint: { 'fill-color': colors.land } },
      {
        ...selectLayer('neighbour_border'),
        type: 'line',
        paint: { 'line-color': colors.minorLine },
      },
      { ...selectLayer('village_border'), type: 'line', paint: { 'line-color': colors.minorLine } },
      {
        ...selectLayer('district_border'),
        type: 'line',
        paint: { 'line-color': colors.majorLine, 'line-width': 1.2 },
      },
      { ...selectLayer('village_label'), ...label, minzoom: VILLAGE_LABEL_MIN_ZOOM },
      { ...selectLayer('district_label'), ...label, maxzoom: VILLAGE_LABEL_MIN_ZOOM },
      MARKER_COLLISION_LAYER,
    ],
  };
}
