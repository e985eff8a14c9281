import type { Page } from '@playwright/test';

import { expect, test, type Project } from './support';
import {
  listStoredKeys,
  OFFLINE_ERROR_PATTERN,
  waitForServiceWorker,
  waitUntilStored,
} from './support/offline';
import { fillReportForm } from './support/reports';

test.use({ serviceWorkers: 'allow' });
test.beforeEach(({ consoleErrors }) => consoleErrors.allow(OFFLINE_ERROR_PATTERN));

function getOfflineBanner(page: Page) {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

async function openUpdateForm(page: Page, project: Project) {
  await page.goto(`/app/projects/${project.id}/update`);
  await expect(page.getByRole('textbox', { name: 'Actual progress' })).toBeVisible();
}

async function saveUpdate(page: Page, actualPct: string) {
  await page.getByRole('textbox', { name: 'Actual progress' }).fill(actualPct);
  await page.getByRole('button', { name: 'Save update' }).click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
}

async function choosePhoto(page: Page) {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles({ name: 'site.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
}

test('acceptance check 8: an offline report is queued, survives a reload and syncs as submitted', async ({
  page,
  context,
  api,
  signIn,
}) => {
  const session = await signIn('citizen');
  await page.goto('/app/reports');
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'New report' }).click();
  await fillReportForm(page, 'Lubang dalam di depan pasar');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await expect(page).toHaveURL('/app/reports');
  await page.reload();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toBeHidden();
  expect(await api.send('GET', '/reports', { session })).toMatchObject({
    items: [
      {
        status: 'submitted',
        address: expect.stringContaining('Sumurboto'),
        photo_paths: [expect.any(String)],
      },
    ],
  });
  await expect.poll(() => listStoredKeys(page, 'tilik-files')).toEqual([]);
});

test('an offline cold start shows the cached projects and keeps the user signed in @phone', async ({
  page,
  context,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await page.goto('/app/');
  await waitForServiceWorker(page);
  await waitUntilStored(page, 'tilik-cache', project.id);
  await page.close();
  await context.setOffline(true);

  const offlinePage = await context.newPage();
  await offlinePage.goto('/app/');

  await expect(getOfflineBanner(offlinePage)).toContainText(/Offline — last updated \d\d:\d\d$/);
  await expect(offlinePage.getByRole('button', { name: project.name })).toBeAttached();
  await offlinePage.goto('/app/projects');
  await offlinePage.getByText(project.name).filter({ visible: true }).click();
  await expect(offlinePage.getByRole('button', { name: 'Record progress' })).toBeVisible();
});

test('two tabs send a queued update once @phone', async ({ page, context, api, signIn }) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await openUpdateForm(page, project);
  await waitForServiceWorker(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/app/outbox');
  await expect(secondPage.getByText('Everything is sent')).toBeVisible();
  let postCount = 0;
  context.on('request', (request) => {
    if (request.method() === 'POST') postCount += 1;
  });
  await context.setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getOfflineBanner(secondPage)).toBeVisible();
  await saveUpdate(page, '55');
  await expect(secondPage.getByText('Queued', { exact: true })).toBeVisible();

  await context.setOffline(false);

  await expect(secondPage.getByText('Everything is sent')).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toBeHidden();
  expect(postCount).toBe(1);
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({ actual_pct: 55 });
});

test('a draft and its photo survive a reload, and are then sent @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await openUpdateForm(page, project);
  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Actual progress' }).fill('55');
  await waitUntilStored(page, 'tilik-records', 'draft:');

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Actual progress' })).toHaveValue('55');
  await page.getByRole('button', { name: 'Save update' }).click();

  await expect(page.getByText('Media uploaded')).toBeVisible();
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({
    actual_pct: 55,
    media: [{ kind: 'photo', source: 'ground', update_id: expect.any(String) }],
  });
});

test("sign-out warns of an unsent item, keeps it, and deletes the user's cache @phone", async ({
  page,
  context,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  const { profile } = await signIn('supervisor');
  await openUpdateForm(page, project);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await saveUpdate(page, '55');
  await page.goto('/app/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog').getByText('1 unsent item')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Unsent items are waiting for sign-in').first()).toBeVisible();
  await expect
    .poll(() => listStoredKeys(page, 'tilik-cache'))
    .not.toContainEqual(expect.stringContaining(profile.id));
});
