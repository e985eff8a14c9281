import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

const PROJECT_NAME = 'Peningkatan Jalan Pandanaran';
const LATE_PIN_COLOR = 'rgb(245, 72, 74)';

function getLateAlerts(page: Page) {
  return page.getByRole('button', { name: new RegExp(`Project is late, ${PROJECT_NAME}`) });
}

test('acceptance check 2: 30% on 1 July of a linear year is late, with a red pin', async ({
  page,
  api,
}) => {
  await api.createProject({ actual_pct: 30 });
  await page.goto('/app/');

  const pin = page.getByRole('button', { name: `${PROJECT_NAME}, Late`, exact: true });
  await expect(pin).toHaveCSS('background-color', LATE_PIN_COLOR);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: /Pandanaran.*30%/ }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();

  await expect(page.getByText('49.73%', { exact: true })).toBeVisible();
  await expect(page.getByText('−19.73 pts').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Late', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('About 10 weeks behind schedule')).toBeVisible();
});

test('acceptance check 4: each admin and assigned supervisor gets one late alert @phone', async ({
  page,
  api,
  signIn,
  setClock,
}) => {
  await api.createProject({ actual_pct: 40 });

  // The project is 9.73 points behind on 1 July, turns late on the 2nd, and stays late on the 3rd.
  await setClock('2025-07-02T09:00:00+07:00');
  await setClock('2025-07-03T09:00:00+07:00');

  for (const [role, index] of [
    ['admin', 0],
    ['admin', 1],
    ['supervisor', 0],
  ] as const) {
    await signIn(await api.getStaffSession(role, index));
    await page.goto('/app/');
    await page.getByRole('tab', { name: 'Alerts, 1 unread' }).click();
    await expect(getLateAlerts(page)).toHaveCount(1);
  }
  await signIn(await api.getStaffSession('supervisor', 1));
  await page.goto('/app/alerts');
  await expect(page.getByText('No alerts')).toBeVisible();
});

test('the selected tab survives a reload, and each tab is accessible', async ({ page, api }) => {
  const project = await api.createProject();
  await page.goto(`/app/projects/${project.id}`);
  await expect(page.getByText('PT Marga Sentosa')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page).toHaveURL(/tab=finance$/);
  await page.reload();

  await expect(page.getByText('Rp 1.250.000.000')).toBeVisible();
  await expect(page.getByText('40%')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('button', { name: 'Show as table' }).click();
  await expectAccessible(page);
});

test('touching the chart reads the nearest point', async ({ page, api, hasTouch }) => {
  const project = await api.createProject({ actual_pct: 22, actual_date: '2025-04-01' });
  await page.goto(`/app/projects/${project.id}?tab=progress`);
  const chart = page.getByRole('img', { name: 'Chart of planned against actual progress' });
  const { width } = await chart.evaluate((element) => element.getBoundingClientRect());
  const position = { x: width * 0.3, y: 80 };

  await (hasTouch ? chart.tap({ position }) : chart.click({ position }));

  await expect(page.getByText('−2.73 pts')).toBeVisible();
  await page.getByRole('button', { name: 'Back to today' }).click();
  await expect(page.getByText('−27.73 pts')).toBeVisible();
});

test('an unpublished project is not found for a viewer @phone', async ({
  page,
  api,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const project = await api.createProject({ published: false });

  await page.goto(`/app/projects/${project.id}`);

  await expect(page.getByText('Project not found')).toBeVisible();
});
