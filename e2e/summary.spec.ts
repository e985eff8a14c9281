import { expect, expectAccessible, test } from './support';

test.beforeEach(async ({ api }) => {
  const amounts = { budget_ceiling: 3_000_000_000, disbursed: 0 };
  await api.createProject({
    ...amounts,
    name: 'Jalan Pandanaran',
    contract_value: 3_000_000_000,
    actual_pct: 60,
  });
  await api.createProject({
    ...amounts,
    name: 'Jembatan Kali Garang',
    category: 'bridge',
    contract_value: 1_000_000_000,
    disbursed: 600_000_000,
    actual_pct: 20,
  });
  await api.createProject({
    name: 'Jalan Tahun Lalu',
    budget_year: 2024,
    contract_value: 900_000_000,
  });
});

test('a viewer reads weighted totals, and a figure opens the list behind it', async ({
  page,
  api,
}) => {
  await api.createProject({ name: 'Jalan Belum Terbit', published: false });
  await page.goto('/app/projects');
  await page.getByRole('button', { name: 'Summary' }).click();

  await expect(page.getByRole('button', { name: /2 projects · Contract value/ })).toContainText(
    'Rp 4.000.000.000',
  );
  await expect(page.getByRole('progressbar', { name: 'Physical progress' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await expect(page.getByText('15%', { exact: true })).toBeVisible();
  await expect(page.getByText('Needs attention')).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: '1 Late', exact: true }).click();

  await expect(page.getByText('Jembatan Kali Garang')).toBeVisible();
  await expect(page.getByText('Jalan Pandanaran', { exact: true })).toHaveCount(0);
});

test('another year has its own totals and address @phone', async ({ page }) => {
  await page.goto('/app/summary');

  await page.getByRole('button', { name: '2024' }).click();

  await expect(page.getByRole('button', { name: /1 project · Contract value/ })).toContainText(
    'Rp 900.000.000',
  );
  await expect(page).toHaveURL(/year=2024$/);
});

test('staff open a project that is paid ahead of its progress @phone', async ({ page, signIn }) => {
  await signIn('supervisor');
  await page.goto('/app/summary');
  await expect(page.getByText('Critical contract (kontrak kritis) · 1')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Jembatan Kali Garang +40 pts' }).click();

  await expect(page.getByText('Rp 600.000.000').filter({ visible: true })).toBeVisible();
});
