import type { Page } from '@playwright/test';

import { expect, expectAccessible, test as base } from './support';
import { getPlaybackSeconds } from './support/media';

type StreamName = 'live' | 'stalled' | 'dead';

const test = base.extend<{
  getStreamUrl: (name: StreamName) => string;
  /** Opens the CCTV tab of a new project whose one camera has that stream. */
  openCamera: (name: StreamName) => Promise<void>;
}>({
  getStreamUrl: ({ baseURL }, provide) =>
    provide((name) => `${baseURL}/stand-ins/camera/${name}/index.m3u8`),

  openCamera: ({ page, api, getStreamUrl }, provide) =>
    provide(async (name) => {
      const project = await api.createProject();
      await api.send('POST', `/projects/${project.id}/cameras`, {
        session: await api.getStaffSession('admin'),
        data: { name: 'Abutmen barat', stream_url: getStreamUrl(name) },
      });
      await page.goto(`/app/projects/${project.id}?tab=cctv`);
    }),
});

async function expectLivePlayback(page: Page) {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  // Two seconds span a boundary between segments.
  const startSeconds = await getPlaybackSeconds(page);
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(startSeconds + 2);
}

test('acceptance check 10: an unreachable stream shows "Camera unavailable"', async ({
  page,
  openCamera,
  consoleErrors,
}) => {
  consoleErrors.allow(/404.*dead\/index\.m3u8/);

  await openCamera('dead');

  await expect(page.getByText('Camera unavailable')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Camera unavailable')).toBeVisible();
});

test('a live stream plays, fills the screen and stops on leaving @phone', async ({
  page,
  openCamera,
}) => {
  await openCamera('live');

  await page.getByRole('button', { name: 'Watch live' }).click();
  await expectLivePlayback(page);

  await page.getByRole('button', { name: 'Full screen' }).click();
  await expect(page.locator('video:fullscreen')).toBeVisible();
  await page.evaluate(() => document.exitFullscreen());

  await page.getByRole('tab', { name: 'Media' }).click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a browser without its own HLS plays through hls.js @phone', async ({ page, openCamera }) => {
  await page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ''));
  await openCamera('live');

  await page.getByRole('button', { name: 'Watch live' }).click();

  await expectLivePlayback(page);
  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);
});

test('a stream that stalls becomes unavailable @phone', async ({ page, openCamera }) => {
  await openCamera('stalled');

  await page.getByRole('button', { name: 'Watch live' }).click();

  await expect(page.getByText('Camera unavailable')).toBeVisible({ timeout: 30_000 });
});

test('an admin tests a stream, saves the camera and deletes it', async ({
  page,
  api,
  signIn,
  getStreamUrl,
}) => {
  const project = await api.createProject();
  await signIn('admin');
  await page.goto(`/app/projects/${project.id}?tab=cctv`);
  await page.getByRole('button', { name: 'Add camera' }).click();

  await page.getByLabel('Camera name').fill('Pintu air');
  await page.getByLabel('Stream URL').fill(getStreamUrl('live'));
  await page.getByRole('button', { name: 'Test the stream' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save camera' }).click();

  await page.getByRole('button', { name: 'Edit Pintu air' }).click();
  await page.getByRole('button', { name: 'Delete camera' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No cameras on this site')).toBeVisible();
});
