/** Files reports through the API, and fills the report form through the UI. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { components } from '../../src/api/schema';
import type { Session, TestApi } from './api';

type Report = components['schemas']['ReportDetail'];
type ReportInput = components['schemas']['ReportCreate'];

const PHOTO_PATH = resolve(__dirname, '../../assets/icon.png');

/** Files a road report at the point that a search for Sumurboto gives. */
export async function fileReport(
  api: TestApi,
  session: Session,
  overrides: Partial<ReportInput> = {},
): Promise<Report> {
  const file = { name: 'photo.png', mimeType: 'image/png', buffer: readFileSync(PHOTO_PATH) };
  const photo = await api.send<{ id: string }>('POST', '/report-photos', {
    session,
    multipart: { file },
  });
  const { items } = await api.send<{ items: ReportInput[] }>('GET', '/geo/search?q=Sumurboto');
  const data = {
    category: 'road',
    description: 'Lubang dalam di depan pasar',
    lat: items[0]?.lat,
    lng: items[0]?.lng,
    photo_ids: [photo.id],
    ...overrides,
  };
  return api.send('POST', '/reports', { session, data });
}

export async function attachPhotos(page: Page, count: number): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(Array<string>(count).fill(PHOTO_PATH));
}

/** Fills the open form with a road report in Sumurboto that has one photo. */
export async function fillReportForm(page: Page, description: string): Promise<void> {
  await page.getByRole('radio', { name: 'Road' }).click();
  await attachPhotos(page, 1);
  await expect(page.getByText('1 of 4')).toBeVisible();
  await page.getByRole('button', { name: /(Place|Move) pin/ }).click();
  await page.getByRole('searchbox', { name: 'Search village or district' }).fill('Sumurboto');
  await page.getByRole('button', { name: /Sumurboto/ }).click();
  await page.getByRole('button', { name: 'Use this location' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
}
