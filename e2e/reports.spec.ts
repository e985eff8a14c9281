import { expect, expectAccessible, test } from './support';
import { attachPhotos, fileReport, fillReportForm } from './support/reports';

const DESCRIPTION = 'Aspal terkelupas di tikungan';

test('acceptance check 7: with location denied, a citizen places the pin and attaches 4 photos but not a 5th', async ({
  api,
  page,
  signIn,
}) => {
  const session = await signIn('citizen');
  await page.goto('/app/reports');
  await page.getByRole('button', { name: 'New report' }).click();
  await expect(page.getByText('Tilik may not use your location.')).toBeVisible();
  await page.getByRole('radio', { name: 'Road' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill(DESCRIPTION);

  await attachPhotos(page, 4);
  await expect(page.getByText('4 of 4')).toBeVisible();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByText('You can attach up to 4 photos.')).toBeVisible();

  await page.getByRole('button', { name: 'Place pin' }).click();
  const map = page.getByRole('dialog').locator('canvas');
  await map.click({ position: { x: 220, y: 380 } });
  await page.getByRole('button', { name: 'Use this location' }).click();
  await expect(page.getByText(/^Near /)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('button', { name: 'Submitted' })).toContainText(DESCRIPTION);
  const { items } = await api.send<{ items: { photo_paths: string[] }[] }>('GET', '/reports', {
    session,
  });
  expect(items.map((item) => item.photo_paths.length)).toEqual([4]);
});

test('acceptance check 9: an admin resolves a report, and its author sees the status and the note', async ({
  api,
  page,
  signIn,
}) => {
  const citizen = await api.createCitizen();
  await fileReport(api, citizen, { description: DESCRIPTION });
  await signIn('admin');
  await page.goto('/app/reports');

  await page.getByRole('button', { name: DESCRIPTION }).click();
  await expect(page.getByText('Siti Rahayu')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await page.getByRole('textbox', { name: 'Note to the reporter' }).fill('Sudah ditambal.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Status saved')).toBeVisible();

  await signIn(citizen);
  await page.goto('/app/reports');
  const card = page.getByRole('button', { name: DESCRIPTION });
  await expect(card).toContainText('Resolved');
  await expect(card).toContainText('Sudah ditambal.');
  await expect(card).toContainText('New update');
  await expectAccessible(page);

  await card.click();
  await expect(page.getByText('Status history')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).not.toContainText('New update');
});

test('GPS places the pin and fills the address @phone', async ({ context, page, signIn }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -7.0512, longitude: 110.4251 });
  await signIn('citizen');

  await page.goto('/app/new-report');

  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('Sumurboto, Banyumanik');
});

test('a draft survives a reload with its photo @phone', async ({ page, signIn }) => {
  await signIn('citizen');
  await page.goto('/app/new-report');
  await fillReportForm(page, DESCRIPTION);
  // Reading the draft back waits for its last write, which a reload would cut short.
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'New report' }).click();
  await expect(page.getByText('Your unsent draft is back.')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(DESCRIPTION);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('button', { name: 'Submitted' })).toContainText(DESCRIPTION);
});

test('a citizen joins a nearby report, and staff see both as one until they unlink them', async ({
  api,
  page,
  signIn,
}) => {
  await fileReport(api, await api.createCitizen('Bambang Sutrisno'));
  await signIn('citizen');
  await page.goto('/app/new-report');
  await fillReportForm(page, DESCRIPTION);

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Reported today')).toBeVisible();
  await expect(page.getByText(/Lubang dalam|Bambang/)).toHaveCount(0);
  await page.getByRole('button', { name: 'This is the same problem' }).click();
  await expect(page.getByRole('button', { name: 'Submitted' })).toContainText(DESCRIPTION);

  await signIn('supervisor');
  await page.goto('/app/reports');
  await page.getByRole('button', { name: '2 affected' }).click();
  await page.getByRole('button', { name: /^Unlink #/ }).click();
  await page.getByRole('button', { name: 'Unlink', exact: true }).click();
  await expect(page.getByText('Linked reports')).toBeHidden();
  await page.goto('/app/reports');
  await expect(page.getByRole('button', { name: /Banyumanik/ })).toHaveCount(2);
});

test('an author deletes a submitted report @phone', async ({ api, page, signIn }) => {
  await fileReport(api, await signIn('citizen'), { description: DESCRIPTION });
  await page.goto('/app/reports');
  await page.getByRole('button', { name: DESCRIPTION }).click();

  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('triage keeps its filter and its open report beside the list after a reload @desktop', async ({
  api,
  page,
  signIn,
}) => {
  const citizen = await api.createCitizen();
  await fileReport(api, citizen);
  await fileReport(api, citizen, { description: DESCRIPTION });
  await signIn('admin');
  await page.goto('/app/reports');

  await page.getByRole('searchbox').fill('terkelu');
  await expect(page.getByRole('button', { name: /Banyumanik/ })).toHaveCount(1);
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await page.getByRole('button', { name: DESCRIPTION }).click();
  await page.reload();

  await expect(page.getByRole('region', { name: /^Report #/ })).toContainText(DESCRIPTION);
  await expect(
    page.getByRole('button', { name: 'Open', exact: true, pressed: true }),
  ).toBeVisible();
});
