/** Builds photos and videos with the server tests' own encoders, and uploads them. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { TestApi } from './api';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** Returns the bytes of a call to a function of server/tests/support/files.py. */
function callFileBuilder(call: string): Buffer {
  const script = `import sys, tests.support.files as files; sys.stdout.buffer.write(files.${call})`;
  return execFileSync('poetry', ['run', 'python', '-c', script], {
    cwd: path.join(__dirname, '../../server'),
    maxBuffer: Infinity,
  });
}

export function createPhotoFile(): TestFile {
  return { name: 'site.jpg', mimeType: 'image/jpeg', buffer: callFileBuilder('create_photo()') };
}

/** A 6-megapixel photo of about 4 MB, stored on its side as a phone's portrait photo is. */
export function createLargePortraitPhotoFile(): TestFile {
  const buffer = callFileBuilder('create_noisy_photo((3000, 2000), orientation=6)');
  return { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer };
}

export function createVideoFile(durationSeconds: number): TestFile {
  const buffer = callFileBuilder(`create_video(frame_count=${durationSeconds})`);
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
}

export async function uploadMedia(
  api: TestApi,
  projectId: string,
  file: TestFile,
  fields: { source?: string; caption?: string } = {},
): Promise<{ id: string }> {
  const kind = file.mimeType.startsWith('video/') ? 'video' : 'photo';
  return api.send('POST', '/media', {
    session: await api.getStaffSession('supervisor'),
    multipart: { file, project_id: projectId, kind, source: 'ground', ...fields },
  });
}

export async function chooseFromGallery(page: Page, files: TestFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(files);
}

export function getPlaybackSeconds(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}
