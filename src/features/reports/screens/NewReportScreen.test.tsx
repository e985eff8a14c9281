import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPhotoAsset, stubPickedAssets } from '@/features/media/testing/stubPicker';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { enqueueReport } from '@/offline';
import { outbox } from '@/offline/outbox/appOutbox';
import { importPhoto, REPORT_VALUES } from '@/offline/testing/fixtures';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { endSession } from '@/session/sessionStore';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import type { NearbyReport } from '../types';
import { NewReportScreen } from './NewReportScreen';

const DESCRIPTION = 'Saluran tersumbat, air meluap';
const NEARBY_REPORT: NearbyReport = {
  id: 'earlier-report',
  status: 'in_review',
  age_days: 3,
  distance_m: 50,
};

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillForm() {
  renderScreen(<NewReportScreen />);
  fireEvent.press(await screen.findByRole('radio', { name: 'Drainage' }));
  fireEvent.changeText(screen.getByLabelText('Description'), DESCRIPTION);
  stubPickedAssets([buildPhotoAsset()]);
  await pressButton('Add photo');
  await pressButton('Choose from gallery');
  await screen.findByText('1 of 4');
  await pressButton('Place pin');
  fireEvent.changeText(screen.getByLabelText('Search village or district'), 'Sumurboto');
  await pressButton(/Sumurboto/);
  await pressButton('Use this location');
  await screen.findByDisplayValue('Sumurboto, Banyumanik');
}

async function waitForQueuedItems() {
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  return act(() => outbox.load());
}

function stubNearby(items: NearbyReport[]) {
  return stubApi('get', '/reports/nearby', { items, next_cursor: null });
}

beforeEach(async () => {
  await resetOutbox();
  signInAs('citizen');
  stubRegion();
  stubNearby([]);
});

test('a complete form goes into the queue', async () => {
  await fillForm();

  await pressButton('Send report');

  expect(await waitForQueuedItems()).toMatchObject([
    {
      values: {
        category: 'drainage',
        description: DESCRIPTION,
        lat: -7.0502,
        lng: 110.4263,
        address: 'Sumurboto, Banyumanik',
        duplicate_of_id: null,
      },
      photos: [{ mimeType: 'image/jpeg' }],
    },
  ]);
});

test('an empty form names everything that is missing', async () => {
  renderScreen(<NewReportScreen />);

  await pressButton('Send report');

  expect(await screen.findByText('Choose the kind of problem.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  expect(screen.getByText('Place the pin where the problem is.')).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test.each(['Flood', 'Bridge'])('%s offers the emergency number', async (category) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  stubRegion({ emergency_number: '(024) 112' });
  renderScreen(<NewReportScreen />);

  fireEvent.press(await screen.findByRole('radio', { name: category }));
  await pressButton('Call (024) 112');

  expect(openUrl).toHaveBeenLastCalledWith('tel:024112');
});

test.each([
  ['This is the same problem', 'earlier-report'],
  ['Mine is a different problem', null],
])('"%s" queues the link %s', async (answer, expectedId) => {
  stubNearby([NEARBY_REPORT]);
  await fillForm();
  await pressButton('Send report');
  await screen.findByText('About 50 m away');

  await pressButton(answer);

  expect(await waitForQueuedItems()).toMatchObject([{ values: { duplicate_of_id: expectedId } }]);
});

test('closing the nearby prompt returns to the form and queues nothing', async () => {
  stubNearby([NEARBY_REPORT]);
  await fillForm();
  await pressButton('Send report');
  await screen.findByText('Reported 3 days ago');

  await pressButton('Close');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled());
  expect(await act(() => outbox.load())).toEqual([]);
});

test('a failed nearby lookup does not hold up the report', async () => {
  stubApiFailure('get', '/reports/nearby', 'timeout');
  await fillForm();

  await pressButton('Send report');

  expect(await waitForQueuedItems()).toHaveLength(1);
});

test('offline, the report is queued without a nearby lookup', async () => {
  const requests = stubNearby([NEARBY_REPORT]);
  await fillForm();
  act(() => onlineManager.setOnline(false));

  await pressButton('Send report');

  expect(await screen.findByText('Saved. It sends when you are back online.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('the draft survives a restart and a new sign-in', async () => {
  await fillForm();
  screen.unmount();
  endSession();
  signInAs('citizen');

  renderScreen(<NewReportScreen />);

  expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Drainage' })).toBeChecked();
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move pin' })).toBeOnTheScreen();
});

test('a restored draft can be discarded', async () => {
  await fillForm();
  screen.unmount();
  renderScreen(<NewReportScreen />);

  await pressButton('Start over');
  await pressButton('Discard');

  expect(await screen.findByText('0 of 4')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(DESCRIPTION)).toBeNull();
});

test('a sent report leaves no draft', async () => {
  await fillForm();
  await pressButton('Send report');
  await waitForQueuedItems();
  screen.unmount();

  renderScreen(<NewReportScreen />);

  expect(await screen.findByText('0 of 4')).toBeOnTheScreen();
});

test('a refused report shows its field error and is queued again after an edit', async () => {
  stubApi('post', '/report-photos', { id: 'photo' });
  const errors = [{ field: 'lat', code: 'outside_region', limit: 10 }];
  stubApiFailure('post', '/reports', { status: 422, code: 'validation_failed', errors });
  const itemId = await enqueueReport(REPORT_VALUES, [await importPhoto()]);
  await outbox.flushQueue();
  renderScreen(<NewReportScreen />, { params: { itemId } });
  await screen.findByText('This spot is more than 10 km outside the region. Move the pin.');

  fireEvent.changeText(screen.getByLabelText('Description'), DESCRIPTION);
  await pressButton('Send report');

  expect(await waitForQueuedItems()).toMatchObject([
    { id: itemId, state: 'queued', values: { description: DESCRIPTION } },
  ]);
});

test('an item that has left the queue cannot be edited', () => {
  renderScreen(<NewReportScreen />, { params: { itemId: 'sent-item' } });

  expect(screen.getByText('This report is no longer waiting')).toBeOnTheScreen();
});

test('staff are told that reports come from citizens', () => {
  signInAs('admin');

  renderScreen(<NewReportScreen />);

  expect(screen.getByText('Reports come from citizens')).toBeOnTheScreen();
});
