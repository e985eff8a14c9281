import type { Page } from '@playwright/test';

import { expect, expectAccessible, test, type Project } from './support';
import {
  chooseFromGallery,
  createLargePortraitPhotoFile,
  createPhotoFile,
  createVideoFile,
  getPlaybackSeconds,
  uploadMedia,
} from './support/media';

function getTiles(page: Page) {
  return page.getByRole('button', { name: /^(Photo|Video),/ });
}

test('acceptance check 11: the drone filter shows only drone items', async ({ page, api }) => {
  const project = await api.createProject();
  const video = createVideoFile(5);
  await uploadMedia(api, project.id, video, { source: 'ground' });
  await uploadMedia(api, project.id, video, { source: 'drone' });
  await page.goto(`/app/projects/${project.id}?tab=media`);
  await expect(getTiles(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Drone 1' }).click();

  await expect(getTiles(page)).toHaveAccessibleName('Video, Drone, 0:05, 1 Jul 2025');
  await expectAccessible(page);
});

test('a large portrait photo is compressed and arrives upright @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await page.goto(`/app/projects/${project.id}?tab=media`);
  await page.getByRole('button', { name: 'Add media' }).click();

  await chooseFromGallery(page, [createLargePortraitPhotoFile()]);
  await page.getByLabel('Caption of Photo 1').fill('Pengecoran lajur kiri');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Upload' }).click();

  await expect(getTiles(page)).toHaveAccessibleName(/Pengecoran lajur kiri/);
  const { media } = await api.send<Project>('GET', `/projects/${project.id}`);
  expect(media).toMatchObject([{ width: 1280, height: 1920 }]);
});

test('a drone video is uploaded and plays @phone', async ({ page, api, signIn }) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await page.goto(`/app/projects/${project.id}?tab=media`);
  await page.getByRole('button', { name: 'Add media' }).click();

  await chooseFromGallery(page, [createVideoFile(20)]);
  await page.getByRole('radio', { name: 'Drone' }).click();
  await page.getByRole('button', { name: 'Upload' }).click();
  await page.getByRole('button', { name: /^Video, Drone, 0:20/ }).click();

  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
});

test('a long video and a renamed file are refused with their cause @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await page.goto(`/app/projects/${project.id}/add-media`);

  await chooseFromGallery(page, [createVideoFile(61)]);
  await expect(page.getByText('This video is longer than 60 seconds.')).toBeVisible();

  const buffer = Buffer.from('not a photo');
  await chooseFromGallery(page, [{ name: 'notes.jpg', mimeType: 'image/jpeg', buffer }]);
  await expect(page.getByText('This file is damaged or is not a photo.')).toBeVisible();
});

test("the server's refusal of a truncated video is explained @phone", async ({
  page,
  api,
  signIn,
  consoleErrors,
}) => {
  consoleErrors.allow(/422/);
  const project = await api.createProject();
  const video = createVideoFile(5);
  await signIn('supervisor');
  await page.goto(`/app/projects/${project.id}?tab=media`);
  await page.getByRole('button', { name: 'Add media' }).click();

  await chooseFromGallery(page, [{ ...video, buffer: video.buffer.subarray(0, 600) }]);
  await expect(page.getByLabel('Caption of Video 1')).toBeVisible();
  await page.getByRole('button', { name: 'Upload' }).click();

  await expect(page.getByText('This video is incomplete or damaged.')).toBeVisible();
});

test.describe('viewer', () => {
  test.beforeEach(async ({ page, api, signIn }) => {
    const project = await api.createProject();
    const photo = createPhotoFile();
    for (const caption of ['Galian', 'Fondasi'])
      await uploadMedia(api, project.id, photo, { caption });
    await signIn('supervisor');
    await page.goto(`/app/projects/${project.id}?tab=media`);
    await page.getByRole('button', { name: /Fondasi/ }).click();
    await expect(page.getByRole('img', { name: /Fondasi/ })).toBeVisible();
  });

  test('a swipe and an arrow key turn the page', async ({ page }) => {
    await expectAccessible(page);

    await page.mouse.move(370, 400);
    await page.mouse.down();
    await page.mouse.move(10, 400, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByText('2 of 2')).toBeVisible();

    await page.keyboard.press('ArrowLeft');
    await expect(page.getByText('1 of 2')).toBeVisible();
  });

  test('a pinch zooms in @phone', async ({ page }) => {
    const browserSession = await page.context().newCDPSession(page);
    const sendTouches = (type: 'touchStart' | 'touchMove', spread: number) =>
      browserSession.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 400 })),
      });

    await sendTouches('touchStart', 20);
    for (let spread = 30; spread <= 150; spread += 10) await sendTouches('touchMove', spread);
    await browserSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    const photo = page.getByRole('img', { name: /Fondasi/ });
    await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(780);
    await expect(page.getByText('1 of 2')).toBeVisible();
  });

  test('the uploader deletes a photo @phone', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('Photo deleted')).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(getTiles(page)).toHaveAccessibleName(/Galian/);
  });
});
