import type { Page } from '@playwright/test';

import { expect, expectAccessible, getStaffAccount, test, type Project } from './support';

function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openEditor(page: Page, project: Project) {
  await page.goto(`/app/projects/${project.id}`);
  await clickButton(page, 'Edit project');
}

async function saveProject(page: Page) {
  await clickButton(page, 'Save project');
  await expect(page.getByText('Project saved')).toBeVisible();
}

/** Ends the browser's session, and loads `path` as an anonymous viewer. */
async function openAsViewer(page: Page, path: string) {
  await page.evaluate(() => localStorage.removeItem('tilik.session'));
  await page.goto(path);
}

test.beforeEach(async ({ signIn }) => {
  await signIn('admin');
});

test('acceptance check 1: a project that an admin publishes is a pin for a viewer', async ({
  page,
}) => {
  await page.goto('/app/projects');
  await clickButton(page, 'Add the first project');

  await getField(page, 'Name').fill('Jembatan Sumurboto');
  await getField(page, 'Category').selectOption('bridge');
  await clickButton(page, 'Place pin');
  await page.getByRole('searchbox', { name: 'Search village or district' }).fill('Sumurboto');
  await clickButton(page, 'Sumurboto, Banyumanik');
  await clickButton(page, 'Use this location');
  await getField(page, 'Budget ceiling').fill('1500000000');
  await getField(page, 'Contract value').fill('1250000000');
  await getField(page, 'Start date').fill('2025-01-01');
  await getField(page, 'End date').fill('2025-12-31');
  await page.getByRole('radio', { name: 'S-curve' }).click();
  await getField(page, 'Current actual progress').fill('45,5');
  await clickButton(page, 'Choose supervisors');
  await page.getByRole('checkbox', { name: getStaffAccount('supervisor').display_name }).click();
  await clickButton(page, 'Done');
  await page.getByRole('switch', { name: 'Publish' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  await saveProject(page);

  await expect(page.getByRole('heading', { name: 'Jembatan Sumurboto' })).toBeVisible();
  await openAsViewer(page, '/app/');
  await expect(
    page.getByRole('button', { name: 'Jembatan Sumurboto, On track', exact: true }),
  ).toBeVisible();
});

test('acceptance check 5: disbursed above the contract value blocks saving', async ({
  page,
  api,
}) => {
  const project = await api.createProject();
  await openEditor(page, project);
  await getField(page, 'Disbursed').fill('1250000001');
  await page.getByRole('button', { name: 'Delete project' }).scrollIntoViewIfNeeded();

  await clickButton(page, 'Save project');

  await expect(
    page.getByText('The amount disbursed cannot be more than the contract value.'),
  ).toBeInViewport();
  await expect(getField(page, 'Disbursed')).toHaveValue('1.250.000.001');
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({
    disbursed: 500_000_000,
  });
});

test('a new end date needs a reason, which the public reads without its author @phone', async ({
  page,
  api,
}) => {
  const { display_name: adminName } = getStaffAccount('admin');
  const project = await api.createProject();
  await openEditor(page, project);
  await getField(page, 'End date').fill('2026-02-28');
  await clickButton(page, 'Save project');
  await expect(page.getByText('This is required.')).toBeInViewport();

  await getField(page, 'Reason for the change').fill('Adendum 1: pembebasan lahan tertunda');
  await saveProject(page);

  await expect(page.getByText(`1 Jul 2025 · ${adminName}`)).toBeVisible();
  await openAsViewer(page, `/app/projects/${project.id}`);
  await expect(page.getByLabel('End date from 31 Dec 2025 to 28 Feb 2026')).toBeVisible();
  await expect(page.getByText('Reason: Adendum 1: pembebasan lahan tertunda')).toBeVisible();
  await expect(page.getByText(adminName)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('Original plan')).toBeVisible();
});

test('a schedule pasted from a spreadsheet becomes the plan @desktop', async ({ page, api }) => {
  await openEditor(page, await api.createProject({ published: false }));

  await clickButton(page, 'Paste from a spreadsheet');
  await getField(page, 'Two columns').fill(
    'Tanggal\tRencana\n01/01/2025\t0\n01/07/2025\t42,75%\n31/12/2025\t100\n',
  );
  await clickButton(page, 'Use these points');
  await saveProject(page);

  await expect(page.getByText('50% · 42.75% planned')).toBeVisible();
});

test("a stale edit keeps what was typed and the other admin's change @phone", async ({
  page,
  api,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const project = await api.createProject();
  await openEditor(page, project);
  await getField(page, 'Contractor').fill('CV Tunas Jaya');
  await api.send('PATCH', `/projects/${project.id}`, {
    session: await api.getStaffSession('admin', 1),
    data: { funding_source: 'DAK Fisik' },
  });

  await clickButton(page, 'Save project');
  await expect(page.getByRole('dialog').getByText('DAK Fisik')).toBeVisible();
  await clickButton(page, 'Combine the changes');
  await saveProject(page);

  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({
    contractor: 'CV Tunas Jaya',
    funding_source: 'DAK Fisik',
  });
});

test('a deleted project leaves the list and stays in the audit log @phone', async ({
  page,
  api,
}) => {
  const project = await api.createProject();
  await openEditor(page, project);

  await clickButton(page, 'Delete project');
  await clickButton(page, 'Delete');

  await expect(page).toHaveURL(/\/app\/projects$/);
  await expect(page.getByText(project.name)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByText('Audit log').click();
  await expect(page.getByText('Deleted', { exact: true })).toBeVisible();
  await expect(page.getByText(`· ${getStaffAccount('admin').display_name}`)).toHaveCount(2);
  await expectAccessible(page);
});
