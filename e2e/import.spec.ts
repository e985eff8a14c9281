import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, getStaffAccount, test } from './support';

const DEPARTMENT_SHEET = [
  'DAFTAR PAKET KONSTRUKSI;;;;;;;;',
  'Tahun Anggaran 2025;;;;;;;;',
  'No;Nama Paket;No. Kontrak;Pagu (Rp);Harga Borongan;Tgl Mulai;Tgl Selesai;Realisasi Fisik;Desa/Kel.',
  '1;Pelebaran Jalan Anggrek;A/1;Rp 900.000.000;Rp 850.500.000,-;01/01/2025;31/12/2025;52,5 %;Tembalang',
  '2;Drainase Pasar Dahlia;A/2;75.000.000;70.000.000;3 Pebruari 2025;30 Mei 2025;100;Sumurboto',
  '3;Talud Sungai Cemara;A/3;300.000.000;310.000.000;01/04/2025;30/09/2025;10;Sekayu',
  ';JUMLAH;;1.275.000.000;1.230.500.000;;;;',
].join('\r\n');

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  await page.goto('/app/import');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadFile(page: Page, buttonName: RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test('an admin corrects, imports, publishes and assigns a department sheet', async ({
  page,
  api,
  signIn,
}) => {
  const supervisorName = getStaffAccount('supervisor').display_name;
  await signIn('admin');
  await chooseFile(page, 'rekap.csv', Buffer.from(DEPARTMENT_SHEET));
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await page.getByRole('tab', { name: 'Columns' }).click();
  await page.getByLabel('Column E, Harga Borongan').selectOption('contract_value');
  await expect(page.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Rows' }).click();
  await page.getByRole('button', { name: 'Use the contract end date' }).click();
  await expect(page.getByText('1 finished project has no completion date.')).toBeHidden();
  await page.getByRole('button', { name: 'Errors 1' }).click();
  await expect(page.getByText('Contract value (E6): exceeds the budget ceiling.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await page.getByRole('button', { name: /Publish 2 projects/ }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('2 projects published')).toBeVisible();
  await page.getByRole('button', { name: /Assign supervisors/ }).click();
  await page.getByRole('checkbox', { name: supervisorName }).click();
  await page.getByRole('button', { name: 'Assign to 2 projects' }).click();
  await expect(page.getByText(`Assigned: ${supervisorName}`)).toBeVisible();
  expect((await downloadFile(page, /Download refused rows/)).name).toBe('refused-rows.xlsx');
  await expectAccessible(page);

  expect(await api.send('GET', '/projects')).toMatchObject({
    items: [
      { name: 'Drainase Pasar Dahlia', status: 'completed', completed_on_target: true },
      { name: 'Pelebaran Jalan Anggrek', status: 'on_track', actual_pct: 52.5 },
    ],
  });
});

test('a changed contract value enters the public history with its reason @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject({
    contract_number: 'A/1',
    budget_ceiling: 900_000_000,
    contract_value: 800_000_000,
    disbursed: 0,
  });
  await signIn('admin');
  const sheet = 'Tahun Anggaran,No. Kontrak,Nilai Kontrak\n2025,A/1,850000000';
  await chooseFile(page, 'adendum.csv', Buffer.from(sheet));
  await expect(
    page.getByLabel('Contract value: from Rp 800.000.000 to Rp 850.000.000'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByLabel('Reason for the change').fill('Adendum 1');
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await expect(page.getByText('Import complete')).toBeVisible();
  expect(await api.send('GET', `/projects/${project.id}`)).toMatchObject({
    changes: [{ new_value: 850_000_000, reason: 'Adendum 1' }],
  });
});

test('the downloaded template is recognised as an empty sheet @phone', async ({ page, signIn }) => {
  await signIn('admin');
  await page.goto('/app/import');
  const { name, buffer } = await downloadFile(page, /Download the template/);

  await chooseFile(page, name, buffer);

  await expect(page.getByText('No projects in this sheet')).toBeVisible();
});
