import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { enqueueUpdate } from '@/offline';
import { outbox } from '@/offline/outbox/appOutbox';
import { buildUpdateValues, importAttachment } from '@/offline/testing/fixtures';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { pickDate } from '@/testing/fields';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { ProgressUpdateScreen } from './ProgressUpdateScreen';

const PROJECT = { id: PROJECT_ID, name: 'Penggantian Jembatan Kali Garang' };

function renderUpdateScreen(itemId?: string) {
  return renderScreen(<ProgressUpdateScreen />, { params: { projectId: PROJECT_ID, itemId } });
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveUpdate() {
  await pressButton('Save update');
  await waitFor(() => expect(getCurrentRoute().name).toBe('ProjectDetail'));
}

beforeEach(async () => {
  await resetOutbox();
  stubRegion();
  const supervisor = signInAs('supervisor');
  stubApi('get', '/projects/{project_id}', buildProjectDetail({ supervisor_ids: [supervisor.id] }));
});

test("the form shows the previous value, today's plan and the change", async () => {
  renderUpdateScreen();

  await fillField('Actual progress', '45,5');

  expect(screen.getByLabelText('Previous: 30%')).toBeVisible();
  expect(screen.getByLabelText('Planned today: 49.73%')).toBeVisible();
  expect(screen.getByLabelText('Change: +15.5')).toBeVisible();
});

test('two taps queue an update dated today', async () => {
  renderUpdateScreen();

  await pressButton('Increase by 5');
  await saveUpdate();

  expect(await outbox.load()).toMatchObject([
    { project: PROJECT, values: { actual_pct: 35, note: '', date: '2027-07-01' } },
  ]);
});

test('an update can be back-dated with the date picker', async () => {
  renderUpdateScreen();

  await fillField('Actual progress', '28');
  pickDate('Date', '2027-06-28');
  await saveUpdate();

  expect(await outbox.load()).toMatchObject([{ values: { date: '2027-06-28' } }]);
});

test('a decrease explains the 20-character rule and is not saved with a short note', async () => {
  renderUpdateScreen();

  await fillField('Actual progress', '25');
  await fillField('Physical progress note', 'Dibongkar');
  await pressButton('Save update');

  expect(
    await screen.findByText('A lower value needs a note of at least 20 characters.'),
  ).toBeVisible();
  expect(
    screen.getByText('Explain why in the note, in at least 20 characters (9 so far).'),
  ).toBeVisible();
  expect(await outbox.load()).toEqual([]);
});

test('an unsent update counts as the previous value', async () => {
  await enqueueUpdate(PROJECT, buildUpdateValues(40), []);

  renderUpdateScreen();

  expect(await screen.findByLabelText('Previous: 40%')).toBeVisible();
});

test('a draft is restored after the screen is destroyed, and deleted once saved', async () => {
  const firstRender = renderUpdateScreen();
  await fillField('Actual progress', '45');
  await fillField('Physical progress note', 'Pengecoran pelat lantai');
  await act(async () => firstRender.unmount());

  renderUpdateScreen();

  expect(await screen.findByDisplayValue('Pengecoran pelat lantai')).toBeVisible();
  expect(screen.getByDisplayValue('45')).toBeVisible();
  await saveUpdate();
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('draft:'));
});

test('Start over empties a restored draft only after a confirmation', async () => {
  const firstRender = renderUpdateScreen();
  await fillField('Actual progress', '45');
  await act(async () => firstRender.unmount());
  renderUpdateScreen();

  await pressButton('Start over');
  expect(screen.getByDisplayValue('45')).toBeOnTheScreen();
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByDisplayValue('45')).toBeNull());
});

test('a full disk is explained and keeps the form open', async () => {
  renderUpdateScreen();
  await fillField('Actual progress', '45');
  await act(async () => undefined);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Save update');

  expect(await screen.findByText(/could not be saved on this device/)).toBeVisible();
  expect(screen.getByDisplayValue('45')).toBeVisible();
});

test('a refused update shows its field error, and is requeued with its media', async () => {
  stubApiFailure('post', '/projects/{project_id}/updates', {
    status: 422,
    errors: [{ field: 'actual_pct', code: 'already_completed', limit: null }],
  });
  const itemId = await enqueueUpdate(PROJECT, buildUpdateValues(100), [await importAttachment()]);
  await outbox.flushQueue();
  renderUpdateScreen(itemId);

  expect(await screen.findByText(/already at 100%/)).toBeVisible();
  await fillField('Actual progress', '90');
  await pressButton('Save and send');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(await outbox.load()).toMatchObject([
    { id: itemId, state: 'queued', values: { actual_pct: 90 } },
    { kind: 'media', updateId: itemId },
  ]);
});

test('an update that has left the outbox cannot be edited', async () => {
  renderUpdateScreen('sent-item');

  expect(await screen.findByText('This update can no longer be edited')).toBeVisible();
});

test('an unassigned supervisor gets no form', async () => {
  stubApi('get', '/projects/{project_id}', buildProjectDetail());

  renderUpdateScreen();

  expect(await screen.findByText('Not your project')).toBeVisible();
});

test('offline, a project that is not cached says so', async () => {
  onlineManager.setOnline(false);

  renderUpdateScreen();

  expect(await screen.findByText('You are offline')).toBeVisible();
});
