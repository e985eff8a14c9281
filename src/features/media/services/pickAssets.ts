import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { MAX_VIDEO_SECONDS } from '../limits';
import type { MediaKind } from '../types';
import { MediaError } from './MediaError';

export type AssetOrigin = 'camera' | 'library';
export type PickRequest = { origin: AssetOrigin; kinds: MediaKind[] };

const mediaTypesByKind = { photo: 'images', video: 'videos' } as const;

export async function requestPickerPermission(origin: AssetOrigin): Promise<boolean> {
  const { granted } = await (origin === 'camera'
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  return granted;
}

/** Opens the system's camera or gallery. A browser ignores `selectionLimit`. */
export async function pickAssets(
  { origin, kinds }: PickRequest,
  selectionLimit: number,
): Promise<ImagePickerAsset[]> {
  const options: ImagePickerOptions = {
    mediaTypes: kinds.map((kind) => mediaTypesByKind[kind]),
    exif: true,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // An iPhone records HEVC, which many Android phones and browsers cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  };
  try {
    const { assets } = await (origin === 'camera'
      ? launchCameraAsync(options)
      : launchImageLibraryAsync({ ...options, allowsMultipleSelection: true, selectionLimit }));
    return assets ?? [];
  } catch (error) {
    throw new MediaError('picker_failed', `the ${origin} picker failed`, error);
  }
}

/** Returns what was picked before Android killed the app to make room for the camera. */
export async function takeInterruptedAssets(): Promise<ImagePickerAsset[]> {
  const result = Platform.OS === 'android' ? await getPendingResultAsync() : null;
  return (result && 'assets' in result && result.assets) || [];
}
