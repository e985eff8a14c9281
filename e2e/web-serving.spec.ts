import { expect, test } from './support';

test('the root address opens the web version', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveURL(/\/app\//);
  await expect(page.locator('#root')).not.toBeEmpty();
});

test('the policy blocks an inline script', async ({ page, consoleErrors }) => {
  consoleErrors.allow(/Content Security Policy/);
  await page.goto('/app/');

  const didScriptRun = await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.body.dataset.inline = "yes"';
    document.body.append(script);
    return 'inline' in document.body.dataset;
  });

  expect(didScriptRun).toBe(false);
});

test('a shared project link carries the name for previews', async ({ page, api }) => {
  const project = await api.createProject({ name: 'Jembatan "Kali Garang" & <Oprit>' });

  await page.goto(`/app/projects/${project.id}`);

  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    'Jembatan "Kali Garang" & <Oprit>',
  );
});
