import { expect, test } from './support';

test('a citizen follows a project, filters by it and is told of its new status @phone', async ({
  page,
  api,
  signIn,
}) => {
  const project = await api.createProject({ name: 'Jembatan Sikopek' });
  await api.createProject({ name: 'Saluran Kaligawe' });
  const token = 'ExponentPushToken[follower]';
  const session = await signIn('citizen');
  await api.send('POST', '/devices', { session, data: { token, language: 'en' } });
  await page.goto(`/app/projects/${project.id}`);

  await page.getByRole('button', { name: 'Follow project' }).click();
  await expect(page.getByText('Following this project')).toBeVisible();
  await page.goto('/app/projects');
  await page.getByText('Following').click();
  await api.send('POST', `/projects/${project.id}/updates`, {
    session: await api.getStaffSession('supervisor'),
    data: { actual_pct: 100, note: 'Pekerjaan selesai' },
  });

  await expect(page.getByText('Jembatan Sikopek')).toBeVisible();
  await expect(page.getByText('Saluran Kaligawe')).toBeHidden();
  expect(await api.listPushes()).toMatchObject([
    { token, title: 'Jembatan Sikopek', body: 'Status changed to Completed' },
  ]);
});

test('a viewer copies the link to a project @desktop', async ({ page, api, context, baseURL }) => {
  const project = await api.createProject();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a share sheet on macOS and Windows, which a test cannot operate.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await page.goto(`/app/projects/${project.id}`);

  await page.getByRole('button', { name: 'Share project' }).click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${baseURL}/app/projects/${project.id}`,
  );
});
