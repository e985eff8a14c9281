import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { openComments, postComment } from './support/comments';

async function chooseMenuItem(page: Page, authorName: string, item: RegExp) {
  await page.getByRole('button', { name: `Options for the comment by ${authorName}` }).click();
  await page.getByRole('button', { name: item }).click();
}

test('a citizen deletes their own comment @phone', async ({ page, api, signIn }) => {
  const project = await api.createProject();
  await postComment(api, project, await signIn('citizen'), 'Salah kirim');
  await openComments(page, project);

  await chooseMenuItem(page, 'Siti Rahayu', /Delete comment/);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('the sixth comment in an hour says when to post again, and keeps its text @phone', async ({
  page,
  api,
  signIn,
  consoleErrors,
}) => {
  consoleErrors.allow(/429/);
  const project = await api.createProject();
  const citizen = await signIn('citizen');
  for (let count = 1; count <= 5; count++) await postComment(api, project, citizen, `${count}`);
  await openComments(page, project);

  await page.getByLabel('Write a comment').fill('Keenam');
  await page.getByRole('button', { name: 'Post comment' }).click();

  await expect(page.getByRole('alert')).toContainText(/You can post again at \d\d:\d\d\./);
  await expect(page.getByLabel('Write a comment')).toHaveValue('Keenam');
});

test('a citizen flags a comment, blocks its author and unblocks them @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject();
  await postComment(api, project, await api.createCitizen('Toko Pasir'), 'Jual pasir murah');
  await signIn('citizen');
  await openComments(page, project);

  await chooseMenuItem(page, 'Toko Pasir', /Flag comment/);
  await expect(page.getByText('Flagged by you')).toBeVisible();
  await chooseMenuItem(page, 'Toko Pasir', /Block Toko Pasir/);
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.goto('/app/blocked-authors');
  await page.getByRole('button', { name: 'Unblock Toko Pasir' }).click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
  await openComments(page, project);

  await expect(page.getByText('Jual pasir murah')).toBeVisible();
});

test('an admin hides a flagged comment and restores it', async ({ page, api, signIn }) => {
  const project = await api.createProject();
  const comment = await postComment(api, project, await api.createCitizen(), 'Jual pasir murah');
  await api.send('PUT', `/comments/${comment.id}/flag`, { session: await api.createCitizen() });
  const listPublicComments = async () =>
    (await api.send<{ items: unknown[] }>('GET', `/projects/${project.id}/comments`)).items;
  await signIn('admin');
  await page.goto('/app/flagged-comments');
  await expect(page.getByRole('article')).toHaveText(/Jual pasir murah.*1 flag/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await listPublicComments()).toHaveLength(0);
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('No hidden comments')).toBeVisible();
  expect(await listPublicComments()).toHaveLength(1);
});
