import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

/** In reading order. FlashList recycles cards, so the document's order differs. */
function listNames(page: Page): Promise<(string | undefined)[]> {
  return page.getByRole('button', { name: /planned, ends/ }).evaluateAll((cards) =>
    cards
      .map((card) => ({ box: card.getBoundingClientRect(), label: card.ariaLabel }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ label }) => label?.split(',')[0]),
  );
}

test.beforeEach(async ({ api }) => {
  await api.createProject({
    name: 'Jembatan Garang',
    category: 'bridge',
    actual_pct: 30,
    problem_flag: true,
    problem_note: 'Abutmen retak.',
  });
  await api.createProject({
    name: 'Saluran Kaligawe',
    category: 'drainage',
    contractor: 'CV Tirta Karya',
    end_date: '2025-09-30',
    actual_pct: 70,
    lat: -7.0514,
    lng: 110.4398,
    supervisor_ids: [],
  });
  await api.createProject({ name: 'Jalan Pemuda', published: false, supervisor_ids: [] });
});

test('a viewer sorts and searches the published projects', async ({ page }) => {
  await page.goto('/app/projects');
  await expect.poll(() => listNames(page)).toEqual(['Jembatan Garang', 'Saluran Kaligawe']);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sorted by deviation' }).click();
  await expect.poll(() => listNames(page)).toEqual(['Saluran Kaligawe', 'Jembatan Garang']);

  await page.getByRole('searchbox').fill('tirta');
  await expect.poll(() => listNames(page)).toEqual(['Saluran Kaligawe']);
});

test('a filter survives a reload', async ({ page }) => {
  await page.goto('/app/projects');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('combobox', { name: 'District' }).selectOption('Tembalang');
  await page.getByRole('button', { name: 'Show 1 project' }).click();
  await expect(page).toHaveURL(/\/app\/projects\?district=Tembalang$/);

  await page.reload();

  await expect.poll(() => listNames(page)).toEqual(['Saluran Kaligawe']);
});

test('a link to Problematic includes a flagged project that is late @phone', async ({ page }) => {
  await page.goto('/app/projects?status=problematic&year=2025');

  await expect.poll(() => listNames(page)).toEqual(['Jembatan Garang']);
});

test('a supervisor sees unpublished projects marked, and filters to their own projects @phone', async ({
  page,
  signIn,
}) => {
  await signIn('supervisor');
  await page.goto('/app/projects');
  await expect(page.getByRole('button', { name: /^Jalan Pemuda/ })).toContainText('Unpublished');

  await page.getByRole('button', { name: 'Assigned to me' }).click();

  await expect.poll(() => listNames(page)).toEqual(['Jembatan Garang']);
});
