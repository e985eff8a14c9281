import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { stubRegion, VILLAGES } from '@/features/region/testing/stubRegion';
import { renderScreen } from '@/testing/render';
import { stubApi } from '@/testing/stubApi';

import { stubLocation } from '../testing/stubLocation';
import type { Coordinates } from '../types';
import { LocationField } from './LocationField';

const SUMURBOTO = { lat: -7.05, lng: 110.426 };
const SEKAYU = { lat: -6.982, lng: 110.415 };
const onChangeCoordinates = jest.fn();

function Form({ initialCoordinates = null, initialAddress = '', shouldLocateOnMount = false }) {
  const [coordinates, setCoordinates] = useState<Coordinates | null>(initialCoordinates);
  const [address, setAddress] = useState(initialAddress);
  return (
    <LocationField
      coordinates={coordinates}
      address={address}
      onChangeCoordinates={(pin) => {
        setCoordinates(pin);
        onChangeCoordinates(pin);
      }}
      onChangeAddress={setAddress}
      shouldLocateOnMount={shouldLocateOnMount}
    />
  );
}

async function renderForm(props = {}) {
  renderScreen(<Form {...props} />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function dragPickerMap({ lat, lng }: Coordinates, isGesture = true) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  const map = screen.getByLabelText('Drag or tap the map to move the pin.');
  fireEvent(map, 'regionChangeComplete', region, { isGesture });
}

function placePin(coordinates: Coordinates) {
  pressButton(/^(Place|Move) pin$/);
  dragPickerMap(coordinates);
  pressButton('Use this location');
}

async function expectAddress(expected: string) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(screen.getByLabelText('Address')).toHaveDisplayValue(expected));
}

beforeEach(() => {
  stubRegion();
  stubLocation(SUMURBOTO);
});

test('GPS sets the default location and its address', async () => {
  await renderForm({ shouldLocateOnMount: true });

  await expectAddress('Sumurboto, Banyumanik');
  expect(onChangeCoordinates).toHaveBeenLastCalledWith(SUMURBOTO);
});

test('the address comes from the server when it answers', async () => {
  stubApi('get', '/geo/reverse', { ...VILLAGES[0], address: 'Pedalangan, Banyumanik' });
  await renderForm();

  placePin(SUMURBOTO);

  await expectAddress('Pedalangan, Banyumanik');
});

test('with location denied the pin is placed by hand', async () => {
  stubLocation('denied');
  await renderForm({ shouldLocateOnMount: true });
  await screen.findByText(/Tilik may not use your location/);

  placePin(SEKAYU);

  await expectAddress('Sekayu, Semarang Tengah');
  expect(onChangeCoordinates).toHaveBeenLastCalledWith(SEKAYU);
});

test('a slow fix does not move a pin that was placed meanwhile', async () => {
  let resolveFix;
  stubLocation(new Promise((resolve) => (resolveFix = resolve)));
  await renderForm({ shouldLocateOnMount: true });
  placePin(SEKAYU);

  await act(async () => resolveFix(SUMURBOTO));

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(onChangeCoordinates.mock.calls).toEqual([[SEKAYU]]);
});

test('offline, a village is found in the cached list', async () => {
  await renderForm();
  act(() => onlineManager.setOnline(false));
  pressButton('Place pin');

  fireEvent.changeText(screen.getByLabelText('Search village or district'), 'kel. bulusan');
  pressButton('Bulusan, Tembalang');
  pressButton('Use this location');

  await expectAddress('Bulusan, Tembalang');
  expect(onChangeCoordinates).toHaveBeenLastCalledWith({ lat: -7.0595, lng: 110.4478 });
});

test('the server finds a misspelt village', async () => {
  stubApi('get', '/geo/search', { items: [VILLAGES[0]], next_cursor: null });
  await renderForm();
  pressButton('Place pin');

  fireEvent.changeText(screen.getByLabelText('Search village or district'), 'bulsuan');

  expect(await screen.findByRole('button', { name: 'Bulusan, Tembalang' })).toBeOnTheScreen();
});

test('moving the pin keeps a typed address', async () => {
  await renderForm({ initialCoordinates: SUMURBOTO });
  fireEvent.changeText(screen.getByLabelText('Address'), 'Jl. Pemuda 148');

  placePin(SEKAYU);

  await expectAddress('Jl. Pemuda 148');
  expect(screen.getByText('Near Sekayu, Semarang Tengah')).toBeOnTheScreen();
});

test('moving the pin replaces an address that a draft had filled in', async () => {
  await renderForm({ initialCoordinates: SUMURBOTO, initialAddress: 'Sumurboto, Banyumanik' });

  placePin(SEKAYU);

  await expectAddress('Sekayu, Semarang Tengah');
});

test('confirming an unmoved pin keeps its exact coordinates', async () => {
  await renderForm({ initialCoordinates: SUMURBOTO });
  pressButton('Move pin');

  dragPickerMap({ lat: -7.050004, lng: 110.426003 }, false);
  pressButton('Use this location');

  await expectAddress('Sumurboto, Banyumanik');
  expect(onChangeCoordinates).toHaveBeenLastCalledWith(SUMURBOTO);
});

test('closing the picker changes nothing', async () => {
  await renderForm({ initialCoordinates: SUMURBOTO });
  pressButton('Move pin');
  dragPickerMap(SEKAYU);

  pressButton('Close');

  await expectAddress('');
  expect(onChangeCoordinates).not.toHaveBeenCalled();
});

test('a pin far outside the region is named as such and gets no address', async () => {
  await renderForm({ initialCoordinates: SUMURBOTO, initialAddress: 'Sumurboto, Banyumanik' });

  placePin({ lat: -6.2, lng: 106.8 });

  await expectAddress('');
  expect(screen.getByText('Outside Kota Semarang')).toBeOnTheScreen();
});
