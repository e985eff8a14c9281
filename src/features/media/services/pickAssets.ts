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

import { MAX_ANDROID_RECORDING_SECONDS, MAX_VIDEO_SECONDS } from '../limits';
import type { MediaKind } from '../types';
import { MediaError } from './MediaError';

export type AssetOrigin = 'camera' | 'library';
export type PickRequest = { origin: AssetOrigin; kinds: MediaKind[] };

const mediaTypesByKind = { photo: 'images', video: 'videos' } as const;

export class PickerPermissionError extends Error {
  constructor(readonly origin: AssetOrigin) {
    super(`the permission for origin (${origin}) is denied`);
  }
}

async function requestPickerPermission(origin: AssetOrigin): Promise<boolean> {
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
  if (!(await requestPickerPermission(origin))) throw new PickerPermissionError(origin);
  const options: ImagePickerOptions = {
    mediaTypes: kinds.map((kind) => mediaTypesByKind[kind]),
    exif: true,
    videoMaxDuration: Platform.OS === 'android' ? MAX_ANDROID_RECORDING_SECONDS : MAX_VIDEO_SECONDS,
    // An iPhone records HEVC, which many Android phones and browsers cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  };
  try {
    const { assets } = await (origin === 'camera'
      ? launchCameraAsync(options)
      : launchImageLibraryAsync({ ...options, allowsMultipleSelection: true, selectionLimit }));
    return assets ?? [];
  } catch (error) {
    // Up to Android 9, launching the camera asks for the storage permission too.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS')
      throw new PickerPermissionError('library');
    throw new MediaError('picker_failed', `the ${origin} picker failed`, error);
  }
}

/** Returns what was picked after Android destroyed the activity. A killed process loses it. */
export async function takeInterruptedAssets(): Promise<ImagePickerAsset[]> {
  const result = await getPendingResultAsync();
  if (result && 'assets' in result && result.assets) return result.assets;
  throw new MediaError('picker_interrupted', 'the picker has no pending result');
}
