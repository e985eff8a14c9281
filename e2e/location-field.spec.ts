import { expect, expectAccessible, test } from './support';

test.beforeEach(({ signIn }) => signIn('admin'));

test('a misspelt search and a drag place the pin, and keep a typed address', async ({ page }) => {
  await page.goto('/app/project-editor');
  await page.getByRole('textbox', { name: 'Address' }).fill('Jl. Prof. Soedarto 13');
  await page.getByRole('button', { name: 'Place pin' }).click();
  const picker = page.getByRole('dialog', { name: 'Choose the location' });
  await picker.getByRole('searchbox').fill('kel. tembalng');
  await picker.getByRole('button', { name: 'Tembalang, Tembalang' }).click();
  await expect(picker.getByText('Near Tembalang, Tembalang')).toBeVisible();
  await expectAccessible(page);

  await page.mouse.move(20, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 5 });
  await page.mouse.up();
  await expect(picker.getByText('Near Tembalang, Tembalang')).toBeHidden();
  await picker.getByRole('button', { name: 'Use this location' }).click();

  await expect(page.getByText(/^Near .*, Banyumanik$/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('Jl. Prof. Soedarto 13');
});

test('with no map and no address search, the cached villages place the pin @phone', async ({
  page,
  consoleErrors,
}) => {
  const unreachable = /MapLibreSurface|geo\/(search|reverse)/;
  consoleErrors.allow(unreachable);
  await page.route(unreachable, (route) => route.abort());
  await page.goto('/app/project-editor');
  await page.getByRole('button', { name: 'Place pin' }).click();
  await expect(page.getByRole('dialog').getByText('The map could not be loaded.')).toBeVisible();

  await page.getByRole('searchbox').fill('sumur boto');
  await page.getByRole('button', { name: 'Sumurboto, Banyumanik' }).click();
  await page.getByRole('button', { name: 'Use this location' }).click();

  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('Sumurboto, Banyumanik');
});
