import { expect, expectAccessible, test } from './support';

test.beforeEach(async ({ page, api, signIn }) => {
  await api.createProject({ name: 'Jembatan Kali Garang', actual_pct: 30 });
  await api.createProject({ name: 'Saluran Kaligawe', actual_pct: 10 });
  await signIn('supervisor');
  await page.goto('/app/alerts');
  await expect(page.getByRole('tab', { name: 'Alerts, 2 unread' })).toBeVisible();
});

test('an alert opens its project and is then read', async ({ page }) => {
  await page.getByRole('button', { name: /Jembatan Kali Garang/ }).click();
  await expect(page).toHaveURL(/\/app\/projects\/[\w-]+\?tab=progress/);

  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible();
  await expectAccessible(page);
});

test('marking all read lasts through a reload @phone', async ({ page }) => {
  const refetch = page.waitForResponse('**/alerts');
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await refetch;

  await page.reload();

  await expect(page.getByText('Saluran Kaligawe')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});
