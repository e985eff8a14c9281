import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/Button';
import type { LocalFile } from '@/offline';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';

import { useReopenInterruptedForm } from '../hooks/useReopenInterruptedForm';
import { loadInterruptedRoute } from '../services/interruptedPick';
import { buildPhotoAsset, denyPickerPermission, stubPickedAssets } from '../testing/stubPicker';
// Loading the lazy pager's libraries inside a test can exceed the timeout of a query.
import './gallery/Pager';
import { PhotoPicker } from './PhotoPicker';

const LIMIT_MESSAGE = 'You can attach up to 4 photos. Remove one to add another.';

function PhotoField() {
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  return <PhotoPicker label="Photos" value={photos} onChange={setPhotos} maxCount={4} />;
}

function StartupTasks() {
  useReopenInterruptedForm();
  return null;
}

function BackButton() {
  return <Button label="Back" onPress={useNavigation().goBack} />;
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

async function choosePhotos(count: number) {
  stubPickedAssets(Array.from({ length: count }, () => buildPhotoAsset()));
  await pressButton('Add photo');
  await pressButton('Choose from gallery');
}

it('adds a photo from the camera', async () => {
  renderScreen(<PhotoField />);
  stubPickedAssets([buildPhotoAsset()], 'camera');

  await takePhoto();

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

it('refuses a fifth photo', async () => {
  renderScreen(<PhotoField />);
  await choosePhotos(4);
  await screen.findByText('4 of 4');

  fireEvent.press(await screen.findByRole('button', { name: 'Add photo', disabled: false }));

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('keeps the first four of five photos that are picked together', async () => {
  renderScreen(<PhotoField />);

  await choosePhotos(5);

  expect(await screen.findByText('4 of 4')).toBeOnTheScreen();
  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('removes a photo', async () => {
  renderScreen(<PhotoField />);
  await choosePhotos(2);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Photo 2' }));

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

it('opens a picked photo full screen', async () => {
  renderScreen(<PhotoField />);
  await choosePhotos(1);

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

    await pressButton('Add photo');
    await pressButton(action);
    await screen.findByText(title);
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

it('explains a storage permission that is denied as the camera opens', async () => {
  const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(launchCameraAsync).mockRejectedValueOnce(error);
  renderScreen(<PhotoField />);

  await takePhoto();

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});

it('stays open on Back while a photo is being prepared', async () => {
  jest.spyOn(File.prototype, 'text').mockReturnValueOnce(new Promise(() => undefined));
  stubPickedAssets([buildPhotoAsset()], 'camera');
  renderScreen(
    <>
      <BackButton />
      <PhotoField />
    </>,
  );
  await takePhoto();
  await screen.findByRole('button', { name: 'Add photo', busy: true });

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('UnderTest');
});

it("limits a recording's length", async () => {
  renderScreen(<PhotoField />);

  await takePhoto();

  const [options] = jest.mocked(launchCameraAsync).mock.lastCall ?? [];
  expect(options?.videoMaxDuration).toBe(Platform.OS === 'android' ? 40 : 60);
});

if (Platform.OS === 'android') {
  describe('after Android destroys the app behind the camera', () => {
    beforeEach(async () => {
      jest.mocked(launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
      const { unmount } = renderScreen(<PhotoField />, { params: { projectId: 'bridge' } });
      await takePhoto();
      unmount();
    });

    it('reopens the form', async () => {
      renderScreen(<StartupTasks />, { params: { projectId: 'road' } });

      await waitFor(() => expect(getCurrentRoute().params).toEqual({ projectId: 'bridge' }));
    });

    it('adds the photo to that form', async () => {
      const assets = [buildPhotoAsset()];
      jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });
      await loadInterruptedRoute();

      renderScreen(<PhotoField />, { params: { projectId: 'bridge' } });

      expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
    });

    it("does not add the photo to another project's form", async () => {
      await loadInterruptedRoute();

      renderScreen(<PhotoField />, { params: { projectId: 'road' } });

      expect(getPendingResultAsync).not.toHaveBeenCalled();
    });

    it('says so when the photo was lost', async () => {
      await loadInterruptedRoute();

      renderScreen(<PhotoField />, { params: { projectId: 'bridge' } });

      expect(await screen.findByText(/Android closed Tilik/)).toBeOnTheScreen();
    });
  });
}
