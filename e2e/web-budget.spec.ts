import { gzipSync } from 'node:zlib';

import type { Page, Response } from '@playwright/test';

import { expect, test } from './support';

const MAX_SCRIPT_BYTES = 600_000;
const LAZY_MAP_PATTERN = /maplibre/i;

async function loadFirstScreen(page: Page): Promise<Response[]> {
  const responses: Response[] = [];
  page.on('response', (response) => responses.push(response));
  await page.goto('/app/');
  await expect(page.getByText('No projects published yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  return responses;
}

test('the first screen loads at most 600 KB of gzipped JavaScript @phone', async ({ page }) => {
  const scripts = (await loadFirstScreen(page)).filter(
    (response) =>
      response.request().resourceType() === 'script' && !LAZY_MAP_PATTERN.test(response.url()),
  );

  const bodies = await Promise.all(scripts.map((script) => script.body()));
  const byteCount = bodies.reduce((sum, body) => sum + gzipSync(body).length, 0);

  test.info().annotations.push({ type: 'gzipped bytes', description: String(byteCount) });
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});

test('the first screen loads only the fonts that it uses @phone', async ({ page }) => {
  const loadedFonts = (await loadFirstScreen(page))
    .filter((response) => response.request().resourceType() === 'font')
    .map((response) =>
      response
        .url()
        .match(/(\w+)\.\w+\.ttf/)?.[1]
        ?.toLowerCase(),
    );

  const usedFonts = await page.evaluate(() =>
    [...document.querySelectorAll('#root *')].map((element) =>
      getComputedStyle(element).fontFamily.toLowerCase(),
    ),
  );

  expect(loadedFonts).not.toEqual([]);
  expect(usedFonts).toEqual(expect.arrayContaining(loadedFonts));
});
