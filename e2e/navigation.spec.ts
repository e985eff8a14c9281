import { expect, expectAccessible, getStaffAccount, test } from './support';

test('Back, Forward and reload keep the screen', async ({ page, signIn }) => {
  await signIn('admin');
  await page.goto('/app/projects');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Staff accounts' }).click();
  await expect(page).toHaveURL('/app/staff');

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Account', selected: true })).toBeVisible();
  await page.goForward();
  await expect(page).toHaveURL('/app/staff');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Staff accounts' })).toBeVisible();
});

test('an unknown address leads to the map @phone', async ({ page }) => {
  await page.goto('/app/no/such/screen');

  await page.getByRole('button', { name: 'Go to the map' }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('the rail asks before it discards an edited form @desktop', async ({ page, signIn }) => {
  await signIn('admin');
  await page.goto('/app/staff-editor');
  await page.getByLabel('Full name').fill('Budi Santoso');

  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveURL('/app/projects');
});

test("the browser's Back asks before it discards an edited form @phone", async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await page.goto('/app/staff');
  await page.getByRole('button', { name: 'Add staff' }).click();
  await page.getByLabel('Full name').fill('Budi Santoso');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Full name')).toHaveValue('Budi Santoso');
  await expect(page).toHaveURL('/app/staff-editor');
});

test('the keyboard alone changes a tab and a setting @desktop', async ({ page }) => {
  await page.goto('/app/projects');

  await page.getByRole('tab', { name: 'Account' }).press('Enter');
  await page.getByRole('radio', { name: 'Light' }).press('Space');

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

for (const theme of ['dark', 'light'] as const) {
  test(`the account screens pass an axe scan in the ${theme} theme @phone`, async ({
    page,
    signIn,
    setPreferences,
  }) => {
    await setPreferences({ theme });
    await signIn('admin');

    for (const [path, text] of Object.entries({
      account: 'Administration',
      'account/password': 'Save password',
      staff: getStaffAccount('supervisor').email,
      'staff-editor': 'Create account',
    })) {
      await page.goto(`/app/${path}`);
      await expect(page.getByText(text)).toBeVisible();
      await expectAccessible(page);
    }
  });
}
