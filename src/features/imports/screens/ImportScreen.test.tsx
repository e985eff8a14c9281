import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { stubDownload } from '@/features/exports/testing/stubDownload';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { pickDate, selectOption } from '@/testing/fields';
import { renderScreen } from '@/testing/render';
import { buildProfile, signInAs } from '@/testing/session';
import { stubApi, stubApiFailure, type StubbedRequest } from '@/testing/stubApi';

import { buildColumn, buildPreview, buildRow, buildValues } from '../testing/builders';
import type { ImportPreview } from '../types';
import { ImportScreen } from './ImportScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RESULT = { created_ids: ['p1', 'p2'], updated_ids: [], unchanged_count: 0, refused_count: 1 };
const REFUSED_ROW = buildRow({
  row_number: 3,
  action: 'refuse',
  values: buildValues({ name: 'Talud Sungai Cemara' }),
  errors: [{ field: 'contract_value', code: 'too_large', cell: 'F3', message: 'F3 is too large.' }],
});

beforeEach(() => {
  signInAs('admin');
  stubRegion();
  stubApi('get', '/staff', { items: [] });
  jest.mocked(shareAsync).mockClear();
});

function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function chooseFile(size = 2048) {
  const asset = { uri: 'file:///cache/rekap.xlsx', name: 'rekap.xlsx', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  renderScreen(<ImportScreen />);
  press('Choose a file');
}

async function reviewFile(overrides: Partial<ImportPreview> = {}) {
  const requests = stubApi('post', '/imports/preview', buildPreview(overrides));
  chooseFile();
  await screen.findByRole('tab', { name: 'Rows' });
  return requests;
}

async function importFile() {
  stubApi('post', '/imports/confirm', RESULT);
  await reviewFile();
  press('Import 1 row');
  press('Import');
  await screen.findByText('Import complete');
}

function getLastOptions(requests: StubbedRequest[]) {
  return JSON.parse(String((requests.at(-1)?.body as FormData).getAll('options')[0]));
}

async function expectPreviewWith(requests: StubbedRequest[], expectedOptions: object) {
  await waitFor(() => expect(getLastOptions(requests)).toMatchObject(expectedOptions));
  await screen.findByRole('button', { name: /^Import \d/ });
}

test('the template is shared', async () => {
  stubDownload('get', '/imports/template.xlsx');
  renderScreen(<ImportScreen />);

  press(/Download the template/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
});

test('a file over 10 MB is refused before it is sent', async () => {
  const requests = stubApi('post', '/imports/preview', buildPreview());

  chooseFile(11 * 1024 * 1024);

  expect(await screen.findByText('The file is larger than 10 MB.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('the upload shows its progress', async () => {
  stubApi('post', '/imports/preview', () => new Promise<never>(() => undefined));

  chooseFile();

  expect(await screen.findByText('Uploading, 0%')).toBeOnTheScreen();
});

test('a refused file says why and offers another', async () => {
  const errors = [{ field: 'file', code: 'legacy_workbook', limit: null }];
  stubApiFailure('post', '/imports/preview', { status: 422, errors });

  chooseFile();

  expect(await screen.findByText(/This is an old .xls file/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('an upload that fails offline can be repeated', async () => {
  stubApiFailure('post', '/imports/preview', 'network');
  chooseFile();
  await screen.findByText('The file could not be sent');
  stubApi('post', '/imports/preview', buildPreview());

  press('Try again');

  expect(await screen.findByText('Pelebaran Jalan Anggrek')).toBeOnTheScreen();
});

test('the Errors filter shows only refused rows, with their cause', async () => {
  await reviewFile({ items: [buildRow(), REFUSED_ROW] });

  press('Errors 1');

  expect(screen.getByText('F3 is too large.')).toBeOnTheScreen();
  expect(screen.queryByText('Pelebaran Jalan Anggrek')).toBeNull();
});

test('a changed row shows its old and new values', async () => {
  const row = buildRow({
    action: 'update',
    project_id: 'p1',
    changed_fields: ['actual_pct'],
    old_values: buildValues({ actual_pct: 30 }),
  });

  await reviewFile({ items: [row] });

  expect(screen.getByLabelText('Actual progress: from 30% to 45.5%')).toBeOnTheScreen();
});

test('a sheet with no valid change cannot be imported', async () => {
  await reviewFile({ items: [REFUSED_ROW] });

  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('a new as-of date previews the file again', async () => {
  const requests = await reviewFile();

  pickDate('Progress as of', '2027-06-25');

  await expectPreviewWith(requests, { as_of_date: '2027-06-25', language: 'en' });
});

test('another sheet can be chosen', async () => {
  const requests = await reviewFile({ sheet_names: ['Jalan', 'Air'] });

  selectOption('Sheet', 'Air');

  await expectPreviewWith(requests, { sheet_name: 'Air' });
});

test('a column can be corrected', async () => {
  const column = buildColumn({ index: 1, letter: 'B', header: 'Dibayar', field: null });
  const requests = await reviewFile({ columns: [buildColumn(), column] });
  fireEvent.press(screen.getByRole('tab', { name: 'Columns' }));

  selectOption('Column B, Dibayar', 'disbursed');

  await expectPreviewWith(requests, { column_fields: { 1: 'disbursed' } });
});

test('a missing column takes one value for all rows', async () => {
  const requests = await reviewFile();
  fireEvent.press(screen.getByRole('tab', { name: 'Columns' }));
  press(/Funding source/);

  fireEvent.changeText(screen.getByLabelText('Funding source'), 'APBD');
  press('Apply');

  await expectPreviewWith(requests, { defaults: { funding_source: 'APBD' } });
});

test('the order of month-first dates is asked for', async () => {
  const requests = await reviewFile({ has_month_first_dates: true });

  fireEvent.press(screen.getByRole('radio', { name: 'February 3' }));

  await expectPreviewWith(requests, { date_order: 'month_first' });
});

test('finished projects can be completed on their end dates', async () => {
  const warning = { field: 'completion_date', code: 'completion_date_unknown', cell: null };
  const row = buildRow({
    completion_date: '2027-07-01',
    warnings: [{ ...warning, message: 'Choose the real date.' }],
  });
  const requests = await reviewFile({ items: [row] });

  press('Use the contract end date');

  await expectPreviewWith(requests, { completion_dates: { 2: '2027-05-31' } });
});

test('a change to a published project is confirmed only with a reason', async () => {
  const requests = stubApi('post', '/imports/confirm', RESULT);
  await reviewFile({ needs_change_reason: true });
  press('Import 1 row');
  press('Import');
  await screen.findByText('This is required.');

  fireEvent.changeText(screen.getByLabelText('Reason for the change'), 'Adendum 1');
  press('Import');

  await screen.findByText('Import complete');
  expect(requests).toHaveLength(1);
  expect(getLastOptions(requests)).toMatchObject({
    change_reason: 'Adendum 1',
    digest: 'digest-1',
  });
});

test('an outdated preview is loaded again', async () => {
  stubApiFailure('post', '/imports/confirm', { status: 409, code: 'preview_outdated' });
  const requests = await reviewFile();
  press('Import 1 row');

  press('Import');

  expect(await screen.findByText(/Some projects changed in the meantime/)).toBeOnTheScreen();
  await waitFor(() => expect(requests).toHaveLength(2));
});

test('the new projects are published together', async () => {
  const requests = stubApi('post', '/imports/publish', { project_count: 2 });
  await importFile();

  press(/Publish 2 projects/);
  press('Publish');

  expect(await screen.findByText('2 projects published')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ project_ids: ['p1', 'p2'] });
});

test('the new projects are assigned together', async () => {
  const supervisor = {
    ...buildProfile({ role: 'supervisor', display_name: 'Budi' }),
    active: true,
  };
  stubApi('get', '/staff', { items: [supervisor] });
  const requests = stubApi('post', '/imports/assign', { project_count: 2 });
  await importFile();
  press(/Assign supervisors/);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Budi' }));
  press('Assign to 2 projects');

  expect(await screen.findByText('Assigned: Budi')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ project_ids: ['p1', 'p2'], supervisor_ids: [supervisor.id] });
});

test('refused rows are shared after the import', async () => {
  stubDownload('post', '/imports/refused-rows.xlsx');
  await importFile();

  press(/Download refused rows/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
});
