import type { Page } from '@playwright/test';

import { expect, expectAccessible, getStaffAccount, test } from './support';

async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

async function confirmAction(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('sign-in returns to the screen that asked for it', async ({ page }) => {
  await page.goto('/app/staff');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await submitSignIn(page, getStaffAccount('admin'));

  await expect(page.getByText(getStaffAccount('supervisor').email)).toBeVisible();
  await expect(page).toHaveURL('/app/staff');
});

test('a wrong password is refused on the form @phone', async ({ page, consoleErrors }) => {
  consoleErrors.allow(/401/);
  await page.goto('/app/sign-in');

  await submitSignIn(page, { ...getStaffAccount('admin'), password: 'wrong password' });

  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await expectAccessible(page);
});

test('sign-out revokes the token @phone', async ({ page, signIn, request }) => {
  const { token } = await signIn('supervisor');
  await page.goto('/app/account');

  await confirmAction(page, 'Sign out');

  await expect(page.getByText('You are browsing as a visitor')).toBeVisible();
  const headers = { Authorization: `Bearer ${token}` };
  await expect.poll(async () => (await request.get('/account', { headers })).status()).toBe(401);
});

test('a citizen deletes their account @phone', async ({ page, signIn, request }) => {
  const { token } = await signIn('citizen');
  await page.goto('/app/account');

  await confirmAction(page, 'Delete account');

  await expect(page.getByText('You are browsing as a visitor')).toBeVisible();
  const response = await request.get('/account', { headers: { Authorization: `Bearer ${token}` } });
  expect(response.status()).toBe(401);
});

test('language and theme survive a reload @phone', async ({ page }) => {
  await page.goto('/app/account');
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Indonesia' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Terang' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'id');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(245, 243, 240)');
});

test('a new supervisor signs in and replaces the temporary password @phone', async ({
  page,
  signIn,
}) => {
  const email = 'budi@tilik.example';
  await signIn('admin');
  await page.goto('/app/staff-editor');
  await page.getByLabel('Full name').fill('Budi Santoso');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Create account' }).click();
  const password = await page.getByTestId('temporary-password').innerText();
  await page.goto('/app/account');
  await confirmAction(page, 'Sign out');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await submitSignIn(page, { email, password });
  await page.getByLabel('Temporary password').fill(password);
  await page.getByLabel('New password', { exact: true }).fill('a password of my own');
  await page.getByLabel('Repeat the new password').fill('a password of my own');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('tab', { name: 'Alerts' })).toBeVisible();
});
