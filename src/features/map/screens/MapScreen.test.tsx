import { PHONE_WINDOW } from '../testing/phoneWindow';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Location from 'expo-location';
import { Dimensions } from 'react-native';

import { buildProjectGrid, stubProjects } from '@/features/project-list/testing/stubProjects';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { mapMethods } from '@/testing/mocks/maps';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { stubApiFailure } from '@/testing/stubApi';

import * as pinMarker from '../components/native/PinMarker';
import { pinImages } from '../components/native/pinImages';
import { stubLocation } from '../testing/stubLocation';
import { MapScreen } from './MapScreen';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('@/features/project-list/testing/listLayout'),
);

const BRIDGE = {
  name: 'Jembatan Garang',
  status: 'late',
  actual_pct: 30,
  lat: -7.0,
  lng: 110.3,
} as const;
const ROAD = { name: 'Jalan Sigar Bencah', status: 'on_track', lat: -7.06, lng: 110.46 } as const;

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function moveMap(span: number) {
  const region = { latitude: -7.02, longitude: 110.39, latitudeDelta: span, longitudeDelta: span };
  fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region, { isGesture: true });
}

// A cluster marker sets a timer, which would otherwise fire outside act().
jest.useFakeTimers();

beforeEach(() => {
  Dimensions.set({ window: PHONE_WINDOW });
  stubRegion();
  stubLocation({ lat: -7.05, lng: 110.44 });
  stubProjects([BRIDGE, ROAD]);
});

describe('pins', () => {
  test('a pin is an image marker of its status on a Google map', async () => {
    renderScreen(<MapScreen />);

    const pin = await screen.findByLabelText('Jembatan Garang, Late');

    expect(pin.props).toMatchObject({ image: pinImages.late.regular, tracksViewChanges: false });
    expect(screen.getByTestId('map-view').props.provider).toBe('google');
  });

  test('a status chip shows its count and filters the pins', async () => {
    renderScreen(<MapScreen />);
    await screen.findByLabelText('Jalan Sigar Bencah, On track');

    pressButton('Late 1');

    expect(screen.getAllByTestId('map-marker').map((pin) => pin.props.accessibilityLabel)).toEqual([
      'Jembatan Garang, Late',
    ]);
  });

  test('a pin opens a card that leads to the project', async () => {
    renderScreen(<MapScreen />);

    fireEvent.press(await screen.findByLabelText('Jembatan Garang, Late'));
    pressButton('Jembatan Garang, Late, 30% actual, 49.73% planned');

    expect(getCurrentRoute()).toEqual({
      name: 'ProjectDetail',
      params: { projectId: 'Jembatan Garang' },
    });
  });

  test('the card shows the cover photo', async () => {
    stubProjects([{ ...BRIDGE, cover_path: '/files/cover.jpg' }]);
    renderScreen(<MapScreen />);

    fireEvent.press(await screen.findByLabelText('Jembatan Garang, Late'));

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/\/files\/cover\.jpg$/);
  });

  test('a selected pin is centred only after the card has padded the map', async () => {
    renderScreen(<MapScreen />);
    fireEvent.press(await screen.findByLabelText('Jembatan Garang, Late'));

    fireEvent(screen.getByLabelText('Selected on the map'), 'contentSizeChange', 390, 150);
    expect(mapMethods.animateCamera).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(200));

    expect(mapMethods.animateCamera.mock.calls).toEqual([
      [{ center: { latitude: -7.0, longitude: 110.3 } }],
    ]);
  });

  test('a press on the map closes the card', async () => {
    renderScreen(<MapScreen />);
    fireEvent.press(await screen.findByLabelText('Jembatan Garang, Late'));

    fireEvent.press(screen.getByTestId('map-view'), {
      nativeEvent: { coordinate: { latitude: -7, longitude: 110.4 } },
    });

    expect(screen.queryByText('Details')).not.toBeOnTheScreen();
  });

  test('a cluster states its status mix and zooms in when pressed', async () => {
    stubProjects([BRIDGE, { ...ROAD, lat: -7.002, lng: 110.302 }]);
    renderScreen(<MapScreen />);

    fireEvent.press(await screen.findByLabelText('Group of 2: 1 late, 1 on track'));

    expect(mapMethods.animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(-7.001, 5);
  });

  test('projects at one coordinate open as a list', async () => {
    stubProjects([BRIDGE, { ...ROAD, lat: BRIDGE.lat, lng: BRIDGE.lng }]);
    renderScreen(<MapScreen />);

    fireEvent.press(await screen.findByLabelText(/^Group of 2/));

    expect(screen.getByText('2 projects here')).toBeOnTheScreen();
    expect(screen.getByText('Jalan Sigar Bencah')).toBeOnTheScreen();
  });

  test('the list button opens Projects with the same status', async () => {
    renderScreen(<MapScreen />);
    fireEvent.press(await screen.findByRole('button', { name: 'Late 1' }));

    pressButton('Show as a list');

    expect(getCurrentRoute().params).toEqual({ screen: 'Projects', params: { status: 'late' } });
  });
});

describe('with 6,000 projects', () => {
  beforeEach(() => stubProjects(buildProjectGrid(6000)));

  test('mounted markers follow the viewport', async () => {
    renderScreen(<MapScreen />);
    expect((await screen.findAllByTestId('map-marker')).length).toBeLessThan(150);

    moveMap(0.005);

    const markers = screen.getAllByTestId('map-marker');
    expect(markers.length).toBeLessThan(30);
    expect(
      markers.filter(({ props }) => Math.abs(props.coordinate.longitude - 110.39) > 0.006),
    ).toEqual([]);
  });

  test('selecting a pin does not rebuild the marker elements', async () => {
    renderScreen(<MapScreen />);
    await screen.findAllByTestId('map-marker');
    moveMap(0.005);
    const [pin] = screen.getAllByLabelText(/^Paket/);
    const { coordinate } = pin.props;

    fireEvent.press(pin);

    expect(pin.props.image).toBe(pinImages.on_track.selected);
    expect(pin.props.coordinate).toBe(coordinate);
  });

  test('a keystroke on a tablet renders only the markers in view', async () => {
    Dimensions.set({ window: { ...PHONE_WINDOW, width: 1200 } });
    const renderPin = jest.spyOn(pinMarker, 'PinMarker');
    renderScreen(<MapScreen />);
    await screen.findAllByTestId('map-marker');
    moveMap(0.005);
    expect(renderPin).toHaveBeenCalled();
    renderPin.mockClear();

    fireEvent.changeText(screen.getByLabelText('Search name or contractor'), 'p');

    expect(renderPin.mock.calls.length).toBeLessThan(60);
    renderPin.mockRestore();
  });
});

describe('my location', () => {
  test('permission is asked only when the button is pressed', async () => {
    renderScreen(<MapScreen />);
    await screen.findByLabelText('Jembatan Garang, Late');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    pressButton('My location');

    await waitFor(() => expect(mapMethods.animateToRegion).toHaveBeenCalled());
    expect(mapMethods.animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(110.44, 5);
  });

  test('denied permission hides the button and keeps the pins', async () => {
    stubLocation('denied');
    renderScreen(<MapScreen />);
    await screen.findByLabelText('Jembatan Garang, Late');

    pressButton('My location');

    await waitFor(() =>
      expect(screen.queryByLabelText(/My location|Finding/)).not.toBeOnTheScreen(),
    );
    expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
  });

  test('a missing fix is explained', async () => {
    stubLocation('no-fix');
    renderScreen(<MapScreen />);

    pressButton('My location');

    expect(await screen.findByText(/Your location could not be found/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('no projects shows the empty overlay over the map', async () => {
    stubProjects([]);
    renderScreen(<MapScreen />);

    expect(await screen.findByText('No projects published yet')).toBeOnTheScreen();
    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
  });

  test('a chip without projects offers to show all', async () => {
    renderScreen(<MapScreen />);
    fireEvent.press(await screen.findByRole('button', { name: 'Completed 0' }));

    pressButton('Show all projects');

    expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
  });

  test('a failed load can be retried', async () => {
    stubApiFailure('get', '/projects', { status: 500 });
    renderScreen(<MapScreen />);
    await screen.findByText('This could not be loaded');
    stubProjects([BRIDGE]);

    pressButton('Try again');

    expect(await screen.findByLabelText('Jembatan Garang, Late')).toBeOnTheScreen();
  });

  test('offline with nothing cached says so', async () => {
    onlineManager.setOnline(false);
    renderScreen(<MapScreen />);

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});
