import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { BaseMapLayer } from '@/features/region/services/regionService';
import { type ColorScheme, fontFamilies } from '@/theme/tokens';

import { mapColors } from '../../mapColors';

const VILLAGE_LABEL_MIN_ZOOM = 12;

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

  const label = {
    type: 'symbol' as const,
    layout: {
      'text-field': '{name}',
      'text-font': [fontFamilies.regular],
      'text-size': 11.5,
      'text-padding': 4,
    },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  };
  return {
    version: 8,
    sources: { region: { type: 'geojson', data: baseMap } },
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
    ],
  };
}
