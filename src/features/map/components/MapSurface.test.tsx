import '../testing/phoneWindow';

import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { MapPin } from '../types';
import { MapSurface } from './MapSurface';

const BOUNDS = { south: -7.12, west: 110.27, north: -6.92, east: 110.51 };
const REGION = { latitude: -7.02, longitude: 110.39, latitudeDelta: 0.2, longitudeDelta: 0.24 };
const BRIDGE: MapPin = { id: 'bridge', label: 'Bridge', status: 'late', lat: -7, lng: 110.3 };
const ROAD: MapPin = { ...BRIDGE, id: 'road', label: 'Road', status: 'on_track', lat: -7.001 };

/** Its effect runs after the library has built its index, and before it has rendered with it. */
function CameraEvent() {
  useEffect(() => {
    screen.getByTestId('map-view').props.onRegionChangeComplete(REGION, { isGesture: false });
  }, []);
  return null;
}

function changePinsDuringCameraEvent(previousPins: MapPin[], pins: MapPin[]) {
  const props = { label: 'Map', initialBounds: BOUNDS };
  render(
    <>
      <MapSurface {...props} pins={previousPins} />
    </>,
  );
  screen.rerender(
    <>
      <MapSurface {...props} pins={pins} />
      <CameraEvent />
    </>,
  );
}

function listMarkerLabels() {
  return screen.queryAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);
}

// A cluster marker sets a timer, which would otherwise fire outside act().
jest.useFakeTimers();

test('the first pins appear when the camera stops while they are being indexed', () => {
  changePinsDuringCameraEvent([], [BRIDGE]);

  expect(listMarkerLabels()).toEqual(['Bridge']);
});

test('a filter splits a cluster when the camera stops while its pins are being indexed', () => {
  changePinsDuringCameraEvent([BRIDGE, ROAD], [BRIDGE]);

  expect(listMarkerLabels()).toEqual(['Bridge']);
});
