import { expect, expectAccessible, test } from './support';
import {
  openComments,
  openProviderPopup,
  postComment,
  signInThroughPopup,
} from './support/comments';

test('acceptance check 6: a viewer signs in socially and posts a comment at the top', async ({
  page,
  api,
}) => {
  const project = await api.createProject();
  await postComment(api, project, await api.createCitizen(), 'Kapan selesai?');
  await page.goto(`/app/projects/${project.id}`);
  await page.getByRole('tab', { name: 'Comments' }).click();

  await page.getByRole('button', { name: 'Sign in to comment' }).click();
  await signInThroughPopup(page, 'Google', 'Nur Hidayah');
  await page.getByLabel('Write a comment').fill('Mohon trotoarnya ikut diperbaiki.');
  await page.getByRole('button', { name: 'Post comment' }).click();

  await expect(page.getByRole('article')).toHaveText([
    /Nur Hidayah.*Mohon trotoarnya ikut diperbaiki\./,
    /Siti Rahayu.*Kapan selesai\?/,
  ]);
  await expect(page.getByLabel('Write a comment')).toHaveValue('');
  await expectAccessible(page);
});

test('signing in to report opens the report form @phone', async ({ page }) => {
  await page.goto('/app/reports');

  await page.getByRole('button', { name: 'Sign in to report' }).click();
  await signInThroughPopup(page, 'Google', 'Nur Hidayah');

  await expect(page.getByText('What is the problem?')).toBeVisible();
});

test('a cancelled sign-in shows an error, and another provider still works @phone', async ({
  page,
}) => {
  await page.goto('/app/sign-in');
  const popup = await openProviderPopup(page, 'Facebook');

  await popup.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('alert')).toContainText('Sign-in was refused');
  await signInThroughPopup(page, 'Apple', 'Lina Hartono');

  await expect(page.getByText('Signed in as Lina Hartono')).toBeVisible();
});

test('a comment typed before the session expires is still there after sign-in @phone', async ({
  page,
  api,
  consoleErrors,
}) => {
  consoleErrors.allow(/401/);
  await openComments(page, await api.createProject());
  await page.getByRole('button', { name: 'Sign in to comment' }).click();
  await signInThroughPopup(page, 'Google', 'Nur Hidayah');
  await page.getByLabel('Write a comment').fill('Drainasenya tersumbat.');
  await api.setServerClock('2025-12-01T09:00:00+07:00');

  await page.getByRole('button', { name: 'Post comment' }).click();
  await page.getByRole('button', { name: 'Sign in to comment' }).click();
  await signInThroughPopup(page, 'Google', 'Nur Hidayah');

  await expect(page.getByLabel('Write a comment')).toHaveValue('Drainasenya tersumbat.');
});

test('deleting an account from the web address leaves its comments with no author @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await postComment(api, project, await signIn('citizen'), 'Kapan selesai?');
  await page.goto('/legal/delete-account?lang=en');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Open Account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog')).toContainText('Your comments and reports are kept');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Delete/ })
    .click();
  await expect(page.getByText('You are browsing as a visitor')).toBeVisible();
  await openComments(page, project);

  await expect(page.getByRole('article')).toHaveText(/Deleted account.*Kapan selesai\?/);
});
