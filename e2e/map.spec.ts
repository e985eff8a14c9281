import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

const LATE_BRIDGE = {
  name: 'Jembatan Kali Garang',
  category: 'bridge',
  actual_pct: 30,
  lat: -7.0,
  lng: 110.34,
} as const;
const ROAD = { name: 'Jalan Sigar Bencah', lat: -7.04, lng: 110.46 };

function getPin(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('an empty map says that nothing is published', async ({ page, api }) => {
  await api.createProject({ published: false });

  await page.goto('/app/');

  await expect(page.getByText('No projects published yet')).toBeVisible();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await expectAccessible(page);
});

test('each pin has the colour of its status @phone', async ({ page, api }) => {
  await api.createProject(LATE_BRIDGE);
  await api.createProject(ROAD);
  await api.createProject({
    name: 'Talud',
    problem_flag: true,
    problem_note: 'Lahan belum bebas.',
    lat: -7.08,
    lng: 110.32,
  });
  await api.createProject({
    name: 'Gedung',
    end_date: '2025-07-10',
    actual_pct: 95,
    lat: -6.96,
    lng: 110.46,
  });
  await api.createProject({ name: 'Saluran', actual_pct: 100, lat: -7.08, lng: 110.4 });

  await page.goto('/app/');

  for (const [name, color] of [
    ['Jembatan Kali Garang, Late', 'rgb(245, 72, 74)'],
    ['Talud, Problematic', 'rgb(255, 162, 58)'],
    ['Gedung, Near deadline', 'rgb(255, 224, 74)'],
    ['Jalan Sigar Bencah, On track', 'rgb(76, 203, 134)'],
    ['Saluran, Completed', 'rgb(111, 181, 255)'],
  ] as const) {
    await expect(getPin(page, name)).toHaveCSS('background-color', color);
  }
});

test('a chip filters the pins, and a pin leads through its card to the project', async ({
  page,
  api,
}) => {
  const bridge = await api.createProject(LATE_BRIDGE);
  await api.createProject(ROAD);
  await page.goto('/app/');
  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toBeVisible();

  await page.getByRole('button', { name: 'Late 1' }).click();
  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toBeHidden();
  await getPin(page, 'Jembatan Kali Garang, Late').press('Enter');

  const card = page.getByRole('region', { name: 'Selected on the map' });
  await expect(card).toContainText('30% actual · 49.73% planned');
  await expectAccessible(page);
  await card.getByText('Details').click();
  await expect(page).toHaveURL(new RegExp(`/app/projects/${bridge.id}`));
});

test('the chips stay usable around the no-matches overlay @phone', async ({ page, api }) => {
  await api.createProject(ROAD);
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Late 0' }).click();
  await expect(page.getByText('No matching projects')).toBeVisible();

  await page.getByRole('button', { name: 'All 1' }).click();

  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toBeVisible();
});

test('a cluster zooms in until its pins separate @phone', async ({ page, api }) => {
  await api.createProject(LATE_BRIDGE);
  await api.createProject({ ...ROAD, lat: -7.0005, lng: 110.34 });
  await page.goto('/app/');

  await getPin(page, 'Group of 2: 1 late, 1 on track').click();

  await expect(getPin(page, 'Jembatan Kali Garang, Late')).toBeInViewport();
  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toBeInViewport();
});

test('projects at one coordinate open as a list @phone', async ({ page, api }) => {
  await api.createProject(LATE_BRIDGE);
  await api.createProject({ ...ROAD, lat: LATE_BRIDGE.lat, lng: LATE_BRIDGE.lng });
  await page.goto('/app/');

  await getPin(page, 'Group of 2: 1 late, 1 on track').click();

  const list = page.getByRole('region', { name: 'Selected on the map' });
  await expect(list).toContainText(/2 projects here.*Jembatan Kali Garang.*Jalan Sigar Bencah/);
  await list.getByRole('button', { name: 'Close' }).click();
  await expect(list).toBeHidden();
});

test('the list beside the map searches and selects pins @desktop', async ({ page, api }) => {
  await api.createProject(LATE_BRIDGE);
  await api.createProject(ROAD);
  await page.goto('/app/');
  await expect(getPin(page, 'Jembatan Kali Garang, Late')).toBeVisible();

  await page.getByRole('searchbox').fill('sigar');
  await page.getByRole('button', { name: /^Jalan Sigar Bencah.*ends/ }).click();

  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(getPin(page, 'Jembatan Kali Garang, Late')).toBeHidden();
});

test('my location marks the position @phone', async ({ page, api, context }) => {
  await api.createProject(ROAD);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -7.05, longitude: 110.44 });
  await page.goto('/app/');

  await page.getByRole('button', { name: 'My location' }).click();

  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

test('with location denied the map works without its location button @phone', async ({
  page,
  api,
  context,
}) => {
  await api.createProject(ROAD);
  await context.grantPermissions([]);

  await page.goto('/app/');

  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toBeVisible();
  await expect(page.getByRole('button', { name: 'My location' })).toBeHidden();
});

test('pins appear when the base map fails to load @phone', async ({ page, api, consoleErrors }) => {
  consoleErrors.allow(/geo\/base-map/);
  await api.createProject(ROAD);
  await page.route('**/geo/base-map', (route) => route.abort());

  await page.goto('/app/');

  await expect(getPin(page, 'Jalan Sigar Bencah, On track')).toBeVisible();
});
