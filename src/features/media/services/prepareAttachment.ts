import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { importFile, type LocalFile, type MediaAttachment } from '@/offline';

import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '../limits';
import type { MediaKind } from '../types';
import { MediaError } from './MediaError';
import { removePickedFile } from './removePickedFile';

const MAX_SIDE_PIXELS = 1920;
const JPEG_QUALITIES = [0.8, 0.6, 0.4];
const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];
const EXIF_DATE_PATTERN = /^(20\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

/** Checks a picked file against the upload limits, and moves it to durable storage. */
export function prepareAttachment(
  asset: ImagePickerAsset,
  allowedKinds: MediaKind[],
): Promise<MediaAttachment> {
  return importAsset(asset, allowedKinds).finally(() => removePickedFile(asset.uri));
}

async function importAsset(
  asset: ImagePickerAsset,
  allowedKinds: MediaKind[],
): Promise<MediaAttachment> {
  const details = { source: 'ground', caption: '', takenAt: getCaptureTime(asset) } as const;
  if (asset.type !== 'video') return { ...details, kind: 'photo', file: await importPhoto(asset) };
  if (!allowedKinds.includes('video'))
    throw new MediaError('unsupported_photo', 'asset.type is video, but only photos are allowed');

  // The duration is in seconds in a browser, in milliseconds on a phone, and 0 when unknown.
  const durationSeconds = (asset.duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  if (Math.round(durationSeconds) > MAX_VIDEO_SECONDS)
    throw new MediaError('video_too_long', `duration (${durationSeconds} s) exceeds the limit`);
  const file = await importVideo(asset);
  return { ...details, kind: 'video', file, durationSeconds: durationSeconds || undefined };
}

function getCaptureTime({ exif, file }: ImagePickerAsset): string {
  const [, year, month, day, time] = EXIF_DATE_PATTERN.exec(exif?.DateTimeOriginal) ?? [];
  const exifTimeMs = Date.parse(`${year}-${month}-${day}T${time}`);
  return new Date(exifTimeMs || file?.lastModified || Date.now()).toISOString();
}

async function importVideo({ uri, mimeType = 'video/mp4', fileSize }: ImagePickerAsset) {
  if (!VIDEO_MIME_TYPES.includes(mimeType))
    throw new MediaError('unsupported_video', `mimeType (${mimeType}) is not MP4 or MOV`);
  // A picker does not always report the size. When it does, an oversized file is never stored.
  checkVideoSize(fileSize ?? 0);
  const file = await storeFile(uri, mimeType);
  checkVideoSize(file.byteCount);
  return file;
}

function checkVideoSize(byteCount: number): void {
  if (byteCount > MAX_VIDEO_BYTES)
    throw new MediaError('video_too_large', `byteCount (${byteCount}) exceeds the limit`);
}

/** Re-encoding also turns HEIC into JPEG, and drops the EXIF block with its GPS position. */
async function importPhoto({ uri }: ImagePickerAsset): Promise<LocalFile> {
  const image = await decodeScaledImage(uri).catch((error: unknown) => {
    throw new MediaError('unreadable_photo', 'the picked image cannot be decoded', error);
  });
  try {
    for (const compress of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      const file = await storeFile(jpeg.uri, 'image/jpeg');
      if (file.byteCount <= MAX_PHOTO_BYTES) return file;
    }
  } finally {
    image.release();
  }
  throw new MediaError('photo_too_large', 'the photo exceeds the limit at the lowest quality');
}

async function decodeScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own width and height can be 0, or ignore the EXIF rotation.
    const original = await context.renderAsync();
    const scale = MAX_SIDE_PIXELS / Math.max(original.width, original.height);
    if (scale >= 1) return original;
    context.resize({ width: Math.max(1, Math.round(original.width * scale)) });
    original.release();
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function storeFile(uri: string, mimeType: string): Promise<LocalFile> {
  return importFile(uri, mimeType).catch((error: unknown) => {
    throw new MediaError('device_storage_full', 'the picked file cannot be stored', error);
  });
}
