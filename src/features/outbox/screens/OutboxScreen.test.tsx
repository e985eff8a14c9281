import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueMedia, enqueueReport, enqueueUpdate } from '@/offline';
import { outbox } from '@/offline/outbox/appOutbox';
import {
  BRIDGE,
  buildUpdateValues,
  importAttachment,
  importPhoto,
  REPORT_VALUES,
} from '@/offline/testing/fixtures';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { endSession } from '@/session/sessionStore';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { OutboxScreen } from './OutboxScreen';

const UPDATES_PATH = '/projects/{project_id}/updates';

async function enqueueUpdateThatFails(failure, attachments = []) {
  stubApiFailure('post', UPDATES_PATH, failure);
  const itemId = await enqueueUpdate(BRIDGE, buildUpdateValues(45), attachments);
  await outbox.flushQueue();
  return itemId;
}

beforeEach(async () => {
  await resetOutbox();
  signInAs('supervisor');
});

test('an empty outbox says that everything is sent', () => {
  renderScreen(<OutboxScreen />);

  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('offline, a report is Queued and opens for editing', async () => {
  onlineManager.setOnline(false);
  const itemId = await enqueueReport(REPORT_VALUES, [await importPhoto()]);
  renderScreen(<OutboxScreen />);

  expect(await screen.findByText('Queued')).toBeVisible();
  expect(screen.getByText('Saved on this phone. It sends when you are back online.')).toBeVisible();
  await pressButton(/^Edit/);
  expect(getCurrentRoute()).toEqual({ name: 'NewReport', params: { itemId } });
});

test.each([
  [{ status: 403, code: 'forbidden' }, /not allowed to send this/],
  [{ status: 404, code: 'not_found' }, /This project no longer exists/],
  [{ status: 409, code: 'id_conflict' }, /conflicts with a record/],
  [{ status: 413 }, /too large to send/],
  [
    { status: 422, errors: [{ field: 'note', code: 'decrease_needs_note', limit: 20 }] },
    /at least 20 characters/,
  ],
])('a refusal with %j is kept and explained', async (failure, expectedExplanation) => {
  await enqueueUpdateThatFails(failure);

  renderScreen(<OutboxScreen />);

  expect(screen.getByText('Not sent')).toBeVisible();
  expect(screen.getByText(expectedExplanation)).toBeVisible();
});

test("a proxy's 404 is retried, and does not count as a deleted project", async () => {
  await enqueueUpdateThatFails({ status: 404 });

  renderScreen(<OutboxScreen />);

  expect(screen.getByText(/The server has not confirmed it yet/)).toBeVisible();
});

test('an update of a project that is no longer assigned offers no Edit', async () => {
  await enqueueUpdateThatFails({ status: 403, code: 'forbidden' });

  renderScreen(<OutboxScreen />);

  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

test('an update behind a refused one says what it waits for', async () => {
  await enqueueUpdateThatFails({ status: 403 });
  await enqueueUpdate(BRIDGE, buildUpdateValues(50), []);

  renderScreen(<OutboxScreen />);

  expect(screen.getByText('Waits for the earlier update of this project.')).toBeVisible();
});

test('a rate-limited item says when it sends', async () => {
  await enqueueUpdateThatFails({ status: 429, code: 'rate_limited', retryAfterSeconds: 600 });

  renderScreen(<OutboxScreen />);

  expect(screen.getByText(/It sends by itself at \d\d:\d\d\./)).toBeVisible();
});

test('an unconfirmed item cannot be edited, and Try now sends it', async () => {
  const itemId = await enqueueUpdateThatFails('timeout');
  stubApi('post', UPDATES_PATH, { id: itemId });
  renderScreen(<OutboxScreen />);

  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  await pressButton(/^Try now/);
  await screen.findByText('Saved. It sends in its turn.');
  await act(outbox.flushQueue);

  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('a 200 that is not from the API does not count as sent', async () => {
  stubApi('post', UPDATES_PATH, '<html>Sign in to this Wi-Fi</html>');
  await enqueueUpdate(BRIDGE, buildUpdateValues(45), []);
  await outbox.flushQueue();

  renderScreen(<OutboxScreen />);

  expect(screen.getByText(/The server has not confirmed it yet/)).toBeVisible();
});

test('discarding asks first, and then removes the update with its media', async () => {
  await enqueueUpdateThatFails({ status: 403 }, [await importAttachment()]);
  renderScreen(<OutboxScreen />);

  await pressButton(/^Discard:/);
  expect(screen.getByText(/with its photos and videos/)).toBeVisible();
  fireEvent.press(screen.getByLabelText('Discard'));

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

test("a photo's caption can be edited before it is sent", async () => {
  await enqueueMedia(BRIDGE, [await importAttachment()]);
  renderScreen(<OutboxScreen />);

  await pressButton(/^Edit/);
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Abutmen barat');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Caption')).toBeNull());
  expect(screen.getByText('Abutmen barat')).toBeVisible();
});

test('after a 401, the screen asks for sign-in and shows no item', async () => {
  signInAs('admin');
  await enqueueUpdateThatFails({ status: 401 });

  renderScreen(<OutboxScreen />);

  expect(screen.getByText('Sign in to send')).toBeVisible();
  expect(screen.queryByText(/Kali Garang/)).toBeNull();
});

test("another account's items are mentioned but not shown", async () => {
  await enqueueUpdate(BRIDGE, buildUpdateValues(45), []);
  endSession();
  signInAs('citizen', { id: 'another-user' });

  renderScreen(<OutboxScreen />);

  expect(screen.getByText(/unsent items of another account/)).toBeVisible();
  expect(screen.queryByText(/Kali Garang/)).toBeNull();
});
