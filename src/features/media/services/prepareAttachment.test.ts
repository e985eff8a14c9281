import { File } from 'expo-file-system';

import { createPickedFile } from '@/offline/testing/fixtures';

import { buildPhotoAsset, buildVideoAsset } from '../testing/stubPicker';
import type { MediaKind } from '../types';
import { prepareAttachment } from './prepareAttachment';

const ALL_KINDS: MediaKind[] = ['photo', 'video'];

it('scales the long side of a photo down to 1920 pixels', async () => {
  const asset = buildPhotoAsset({ width: 3000, height: 4000, bytesPerPixel: 0.01 });

  const { file } = await prepareAttachment(asset, ALL_KINDS);

  // 1440 x 1920 pixels at 0.01 bytes each and a quality of 0.8.
  expect(file).toMatchObject({ mimeType: 'image/jpeg', byteCount: 22_118 });
});

it('lowers the quality until the photo fits in 2 MB', async () => {
  const asset = buildPhotoAsset({ width: 1000, height: 1000, bytesPerPixel: 3 });

  const { file } = await prepareAttachment(asset, ALL_KINDS);

  expect(file.byteCount).toBe(1_800_000);
});

it('dates a photo by its EXIF time, read as local time', async () => {
  const asset = { ...buildPhotoAsset(), exif: { DateTimeOriginal: '2026:06:28 14:05:09' } };

  const { takenAt } = await prepareAttachment(asset, ALL_KINDS);

  expect(new Date(takenAt)).toEqual(new Date(2026, 5, 28, 14, 5, 9));
});

it('dates a photo with a blank EXIF time by the clock', async () => {
  const asset = { ...buildPhotoAsset(), exif: { DateTimeOriginal: '0000:00:00 00:00:00' } };
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-07-01T03:00:00Z'));

  const { takenAt } = await prepareAttachment(asset, ALL_KINDS);

  clock.mockRestore();
  expect(takenAt).toBe('2027-07-01T03:00:00.000Z');
});

it('accepts a recording that the camera stopped at 60 seconds', async () => {
  const attachment = await prepareAttachment(buildVideoAsset({ duration: 60_040 }), ALL_KINDS);

  expect(attachment).toMatchObject({ kind: 'video', durationSeconds: 60.04 });
});

it.each([
  [{ duration: 61_000 }, 'video_too_long'],
  [{ fileSize: 104_857_601 }, 'video_too_large'],
  [{ mimeType: 'video/x-matroska' }, 'unsupported_video'],
])('refuses a video with %o as %s', async (overrides, code) => {
  await expect(prepareAttachment(buildVideoAsset(overrides), ALL_KINDS)).rejects.toMatchObject({
    code,
  });
});

it('refuses a video where only photos are allowed', async () => {
  await expect(prepareAttachment(buildVideoAsset(), ['photo'])).rejects.toMatchObject({
    code: 'unsupported_photo',
  });
});

it('refuses a photo that cannot be decoded', async () => {
  const asset = { ...buildPhotoAsset(), uri: createPickedFile('not an image').uri };

  await expect(prepareAttachment(asset, ALL_KINDS)).rejects.toMatchObject({
    code: 'unreadable_photo',
  });
});

it.each([
  ['a photo', () => buildPhotoAsset()],
  ['a video', () => buildVideoAsset()],
  ['a refused video', () => buildVideoAsset({ duration: 61_000 })],
])("deletes the picker's copy of %s", async (_name, buildAsset) => {
  const asset = buildAsset();

  await Promise.allSettled([prepareAttachment(asset, ALL_KINDS)]);

  expect(new File(asset.uri).exists).toBe(false);
});
