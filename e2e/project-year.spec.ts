import type { Page } from '@playwright/test';

import { expect, getStaffAccount, test } from './support';
import { OFFLINE_ERROR_PATTERN, waitForServiceWorker } from './support/offline';

const PROJECT_NAME = 'Penggantian Jembatan Kali Garang';
const SHEET = [
  'Nama Paket;No. Kontrak;Pagu;Nilai Kontrak;Tgl Mulai;Tgl Selesai;Realisasi Fisik;Desa/Kel.',
  `${PROJECT_NAME};A/1;1.500.000.000;1.250.000.000;01/01/2025;31/10/2025;5;Sumurboto`,
].join('\r\n');

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function openProjectFromList(page: Page) {
  await page.goto('/app/projects');
  await clickButton(page, new RegExp(`^${PROJECT_NAME}`));
  await expect(page.getByRole('heading', { name: PROJECT_NAME })).toBeVisible();
}

async function recordProgress(page: Page, actualPct: string) {
  await clickButton(page, 'Record progress');
  await page.getByRole('textbox', { name: 'Actual progress' }).fill(actualPct);
  await clickButton(page, 'Save update');
}

test.use({ serviceWorkers: 'allow' });

test('a project goes from a spreadsheet through a delay to completion on target @phone', async ({
  page,
  context,
  api,
  signIn,
  setClock,
  consoleErrors,
}) => {
  test.slow();
  consoleErrors.allow(OFFLINE_ERROR_PATTERN);

  async function startDay(date: string, role: 'admin' | 'supervisor') {
    // An open page would send its expired token after the jump.
    await page.goto('about:blank');
    await setClock(`${date}T09:00:00+07:00`);
    await signIn(role);
  }

  async function listAlertKinds(role: 'admin' | 'supervisor') {
    const session = await api.getStaffSession(role);
    const { items } = await api.send<{ items: { kind: string }[] }>('GET', '/alerts', { session });
    return items.map(({ kind }) => kind);
  }

  await test.step('January: the admin imports, assigns and publishes it', async () => {
    await startDay('2025-01-15', 'admin');
    await page.goto('/app/projects');
    await clickButton(page, 'Import');
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Choose a file');
    await (
      await fileChooser
    ).setFiles({ name: 'rekap.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
    await clickButton(page, 'Import 1 row');
    await clickButton(page, 'Import');
    await clickButton(page, /Assign supervisors/);
    await page.getByRole('checkbox', { name: getStaffAccount('supervisor').display_name }).click();
    await clickButton(page, 'Assign to 1 project');
    await clickButton(page, /Publish 1 project/);
    await clickButton(page, 'Publish');

    await expect(page.getByText('1 project published')).toBeVisible();
    expect(await api.send('GET', '/projects')).toMatchObject({ items: [{ status: 'on_track' }] });
  });

  await test.step('February: the supervisor records progress with no signal', async () => {
    await startDay('2025-02-14', 'supervisor');
    await openProjectFromList(page);
    await waitForServiceWorker(page);
    await context.setOffline(true);
    await recordProgress(page, '15');
    await expect(getVisibleText(page, 'Queued')).toBeVisible();

    await context.setOffline(false);

    await expect(getVisibleText(page, '14 Feb 2025 · today')).toBeVisible();
    expect(await listAlertKinds('admin')).toEqual([]);
  });

  await test.step('March to April: it falls late, with one alert each', async () => {
    await startDay('2025-03-25', 'admin');
    await startDay('2025-04-01', 'admin');
    await page.goto('/app/alerts');
    await clickButton(page, new RegExp(PROJECT_NAME));

    await expect(getVisibleText(page, 'Late')).toBeVisible();
    await expect(page.getByText('About 6 weeks behind schedule')).toBeVisible();
    expect(await listAlertKinds('admin')).toEqual(['project_late']);
    expect(await listAlertKinds('supervisor')).toEqual(['project_late']);
  });

  await test.step('April: the admin extends the contract, with a reason', async () => {
    await clickButton(page, 'Edit project');
    await page.getByLabel('End date', { exact: true }).fill('2025-11-30');
    await page.getByLabel('Reason for the change').fill('Adendum 1: banjir bulan Maret');
    await clickButton(page, 'Save project');

    await expect(page.getByText('Original plan')).toBeVisible();
    await expect(getVisibleText(page, 'Late')).toBeVisible();
  });

  await test.step('July: it recovers', async () => {
    await startDay('2025-07-01', 'supervisor');
    await openProjectFromList(page);
    await recordProgress(page, '56');

    await expect(getVisibleText(page, 'On track')).toBeVisible();
  });

  await test.step('November: it is completed after the first end date, on target', async () => {
    await startDay('2025-07-31', 'supervisor');
    await openProjectFromList(page);
    await recordProgress(page, '90');
    await expect(getVisibleText(page, '31 Jul 2025 · today')).toBeVisible();
    await startDay('2025-11-20', 'supervisor');
    await openProjectFromList(page);
    await expect(getVisibleText(page, 'Near deadline')).toBeVisible();
    await recordProgress(page, '100');

    await expect(getVisibleText(page, 'Completed (on target)')).toBeVisible();
    expect(await listAlertKinds('admin')).toEqual(['project_late']);
  });

  await test.step('a viewer finds the result and the reason from the map', async () => {
    await page.evaluate(() => localStorage.removeItem('tilik.session'));
    await page.goto('/app/');
    await clickButton(page, `${PROJECT_NAME}, Completed`);
    await page.getByText('Details').click();

    await expect(page.getByText('Completed on 20 Nov 2025')).toBeVisible();
    await expect(page.getByLabel('End date from 31 Oct 2025 to 30 Nov 2025')).toBeVisible();
    await expect(page.getByText('Reason: Adendum 1: banjir bulan Maret')).toBeVisible();
  });
});
