import type { Page } from '@playwright/test';

import { expect, expectAccessible, test, type Project } from './support';

async function recordProgress(page: Page, project: Project, actualPct: string) {
  await page.goto(`/app/projects/${project.id}`);
  await page.getByRole('button', { name: 'Record progress' }).click();
  await page.getByRole('textbox', { name: 'Actual progress' }).fill(actualPct);
  await page.getByLabel('Physical progress note').fill('Pengecoran pelat lantai selesai');
  await page.getByRole('button', { name: 'Save update' }).click();
}

test('acceptance check 3: a 45% update puts a late project on track with no new alert', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject({ actual_pct: 30 });
  const session = await signIn('supervisor');
  const listAlertIds = async () =>
    (await api.send<{ items: { id: string }[] }>('GET', '/alerts', { session })).items.map(
      ({ id }) => id,
    );
  const alertIdsWhileLate = await listAlertIds();

  await recordProgress(page, project, '45');

  await expect(
    page.getByText('On track', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  expect(project.status).toBe('late');
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({
    status: 'on_track',
    actual_pct: 45,
  });
  expect(alertIdsWhileLate).toHaveLength(1);
  expect(await listAlertIds()).toEqual(alertIdsWhileLate);
});

test('acceptance check 12: 100% before the end date completes the project on target @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await signIn('supervisor');

  await recordProgress(page, project, '100');

  await expect(
    page.getByText('Completed (on target)').filter({ visible: true }).first(),
  ).toBeVisible();
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({
    status: 'completed',
    completed_on_target: true,
  });
});

test('the form explains a decrease and has no accessibility violation', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await page.goto(`/app/projects/${project.id}/update`);

  await page.getByRole('textbox', { name: 'Actual progress' }).fill('45,5');

  await expect(page.getByText('Lower than the previous 50%')).toBeVisible();
  await expectAccessible(page);
});

test('a refused update is edited in the outbox and resent @phone', async ({
  page,
  api,
  signIn,
  consoleErrors,
}) => {
  consoleErrors.allow(/422/);
  const project = await api.createProject();
  await signIn('supervisor');
  await api.setFault(`/projects/${project.id}/updates`, '422');
  await recordProgress(page, project, '55');

  await page.getByRole('button', { name: '1 item was not sent' }).click();
  await expect(page.getByRole('heading', { name: 'Needs your attention' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Edit: 55%/ }).click();
  await page.getByRole('textbox', { name: 'Actual progress' }).fill('56');
  await page.getByRole('button', { name: 'Save and send' }).click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({ actual_pct: 56 });
});

test('a supervisor flags a problem and clears it @phone', async ({ page, api, signIn }) => {
  const project = await api.createProject();
  await signIn('supervisor');
  await page.goto(`/app/projects/${project.id}`);

  await page.getByRole('button', { name: 'Flag a problem' }).click();
  await page.getByLabel('What is the problem?').fill('Lahan sisi timur belum bebas');
  await page.getByRole('button', { name: 'Flag problem' }).click();
  await expect(
    page.getByText('Problematic', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Clear the flag' }).click();
  await page.getByRole('button', { name: 'Clear flag' }).click();

  await expect(
    page.getByText('On track', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
});
