import { fireEvent, screen } from '@testing-library/react-native';
import { getPendingResultAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import type { LocalFile } from '@/offline';
import { renderScreen } from '@/testing/render';

import { buildPhotoAsset, denyPickerPermission, stubPickedAssets } from '../testing/stubPicker';
import { PhotoPicker } from './PhotoPicker';

const LIMIT_MESSAGE = 'You can attach up to 4 photos. Remove one to add another.';

function PhotoField() {
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  return <PhotoPicker label="Photos" value={photos} onChange={setPhotos} maxCount={4} />;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function choosePhotos(count: number) {
  stubPickedAssets(Array.from({ length: count }, () => buildPhotoAsset()));
  pressButton('Add photo');
  pressButton('Choose from gallery');
}

it('adds a photo from the camera', async () => {
  renderScreen(<PhotoField />);
  stubPickedAssets([buildPhotoAsset()], 'camera');

  pressButton('Add photo');
  pressButton('Take photo');

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

it('refuses a fifth photo', async () => {
  renderScreen(<PhotoField />);
  choosePhotos(4);
  await screen.findByText('4 of 4');

  fireEvent.press(await screen.findByRole('button', { name: 'Add photo', disabled: false }));

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('keeps the first four of five photos that are picked together', async () => {
  renderScreen(<PhotoField />);

  choosePhotos(5);

  expect(await screen.findByText('4 of 4')).toBeOnTheScreen();
  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('removes a photo', async () => {
  renderScreen(<PhotoField />);
  choosePhotos(2);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Photo 2' }));

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

it('opens a picked photo full screen', async () => {
  renderScreen(<PhotoField />);
  choosePhotos(1);

  fireEvent.press(await screen.findByRole('button', { name: 'View Photo 1' }));

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
});

it.each([
  ['camera', 'Take photo', 'Camera access is off'],
  ['library', 'Choose from gallery', 'Photo access is off'],
] as const)(
  'explains a denied %s permission, with a link to settings',
  async (origin, action, title) => {
    renderScreen(<PhotoField />);
    denyPickerPermission(origin);

    pressButton('Add photo');
    pressButton(action);
    await screen.findByText(title);
    pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

if (Platform.OS === 'android') {
  it('recovers the photo that was taken while the app was killed', async () => {
    const assets = [buildPhotoAsset()];
    jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });

    renderScreen(<PhotoField />);

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });
}
