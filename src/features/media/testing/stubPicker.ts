import * as ImagePicker from 'expo-image-picker';

import { createPickedFile } from '@/offline/testing/fixtures';

import type { AssetOrigin } from '../services/pickAssets';

type Asset = ImagePicker.ImagePickerAsset;

/** `bytesPerPixel` sets how badly the photo compresses. */
export function buildPhotoAsset({ width = 40, height = 30, bytesPerPixel = 1 } = {}): Asset {
  const { uri } = createPickedFile(JSON.stringify({ width, height, bytesPerPixel }));
  return { uri, width, height, type: 'image', mimeType: 'image/jpeg' };
}

export function buildVideoAsset(overrides: Partial<Asset> = {}): Asset {
  const { uri } = createPickedFile();
  const details = { width: 1280, height: 720, mimeType: 'video/mp4', duration: 12_000 };
  return { uri, type: 'video', ...details, ...overrides };
}

/** Makes the next use of the gallery or the camera return `assets`. */
export function stubPickedAssets(assets: Asset[], origin: AssetOrigin = 'library'): void {
  const launchPicker =
    origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  jest.mocked(launchPicker).mockResolvedValueOnce({ canceled: false, assets });
}

export function denyPickerPermission(origin: AssetOrigin): void {
  const requestPermission =
    origin === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync
      : ImagePicker.requestMediaLibraryPermissionsAsync;
  jest.mocked(requestPermission).mockResolvedValueOnce({
    granted: false,
    status: 'denied' as ImagePicker.PermissionStatus,
    canAskAgain: false,
    expires: 'never',
  });
}
