import type { MapStyleElement } from 'react-native-maps';

import type { ColorScheme } from '@/theme/tokens';

import { mapColors } from '../../mapColors';

function createGoogleMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const { land, sea, label, minorLine, majorLine } = mapColors[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    // Google's coloured icons would compete with the status pins.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: minorLine }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: majorLine }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: [{ color: majorLine }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: sea }] },
  ];
}

export const googleMapStyles = {
  dark: createGoogleMapStyle('dark'),
  light: createGoogleMapStyle('light'),
};
