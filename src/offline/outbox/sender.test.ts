import { waitFor } from '@testing-library/react-native';

import { buildSendError, createTestOutbox } from '../testing/createTestOutbox';
import {
  BRIDGE,
  buildUpdateValues,
  importAttachment,
  importPhoto,
  listFileIds,
  removeAllFiles,
  REPORT_VALUES,
  ROAD,
} from '../testing/fixtures';

beforeEach(removeAllFiles);

describe('order', () => {
  test('updates to one project are sent in order, and before their media', async () => {
    const { outbox, getSentIds } = createTestOutbox();
    const attachment = await importAttachment();
    const firstId = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(40), [attachment]);
    const secondId = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);

    await outbox.flushQueue();
    await outbox.flushQueue();

    expect(getSentIds()).toEqual([firstId, secondId, attachment.file.id]);
  });

  test('an update is sent while a video is uploading', async () => {
    const { outbox, transport, getItems } = createTestOutbox();
    transport.createRecord.mockImplementationOnce(() => new Promise(() => undefined));
    await outbox.enqueueMedia(BRIDGE, [await importAttachment('video')]);
    void outbox.flushQueue();
    await waitFor(() => expect(transport.createRecord).toHaveBeenCalled());

    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);
    void outbox.flushQueue();

    await waitFor(() => expect(getItems().map(({ kind }) => kind)).toEqual(['media']));
  });

  test('photos are sent before videos', async () => {
    const { outbox, getSentIds } = createTestOutbox();
    const [video, photo] = [await importAttachment('video'), await importAttachment('photo')];
    await outbox.enqueueMedia(BRIDGE, [video, photo]);

    await outbox.flushQueue();

    expect(getSentIds()).toEqual([photo.file.id, video.file.id]);
  });

  test("a refused update blocks its project's later updates and no others", async () => {
    const { outbox, transport, getSentIds } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(422));
    const refusedId = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(40), []);
    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);
    const unrelatedId = await outbox.enqueueUpdate(ROAD, buildUpdateValues(10), []);

    await outbox.flushQueue();

    expect(getSentIds()).toEqual([refusedId, unrelatedId]);
  });
});

describe('reports', () => {
  test("the next report's photos wait while a report awaits a retry", async () => {
    const { outbox, transport, getUploadedPhotoIds } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(503));
    const firstPhoto = await importPhoto();
    await outbox.enqueueReport(REPORT_VALUES, [firstPhoto]);
    await outbox.enqueueReport(REPORT_VALUES, [await importPhoto()]);

    await outbox.flushQueue();

    expect(getUploadedPhotoIds()).toEqual([firstPhoto.id]);
  });

  test('a report that keeps failing stops blocking the next one', async () => {
    const { outbox, transport, environment, getItems } = createTestOutbox();
    const failingId = await outbox.enqueueReport(REPORT_VALUES, []);
    await outbox.enqueueReport(REPORT_VALUES, []);
    transport.createRecord.mockImplementation(async ({ id }) => {
      if (id === failingId) throw buildSendError(500);
    });

    for (let attempt = 0; attempt < 5; attempt += 1) {
      environment.now += 300_000;
      await outbox.flushQueue();
    }

    expect(getItems().map(({ id }) => id)).toEqual([failingId]);
  });

  test('uploaded photos stay on disk until the report is acknowledged', async () => {
    const { outbox, transport, environment, getUploadedPhotoIds } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(null));
    const photo = await importPhoto();
    await outbox.enqueueReport(REPORT_VALUES, [photo]);

    await outbox.flushQueue();
    const fileIdsBeforeAcknowledgement = await listFileIds();
    environment.now += 2_000;
    await outbox.flushQueue();

    expect(fileIdsBeforeAcknowledgement).toEqual([photo.id]);
    expect(await listFileIds()).toEqual([]);
    expect(getUploadedPhotoIds()).toEqual([photo.id]);
  });

  test('photos that the server has purged are uploaded again', async () => {
    const { outbox, transport, environment, getItems, getUploadedPhotoIds } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(
      buildSendError(422, { errors: [{ field: 'photo_ids', code: 'photo_not_found' }] }),
    );
    const photo = await importPhoto();
    await outbox.enqueueReport(REPORT_VALUES, [photo]);

    await outbox.flushQueue();
    environment.now += 2_000;
    await outbox.flushQueue();

    expect(getUploadedPhotoIds()).toEqual([photo.id, photo.id]);
    expect(getItems()).toEqual([]);
  });
});

describe('failures', () => {
  test.each([null, 408, 500, 503])('status %s is retried after a backoff', async (status) => {
    const { outbox, transport, environment, getItems } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(status));
    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);

    await outbox.flushQueue();
    const itemsDuringBackoff = getItems();
    environment.now += 2_000;
    await outbox.flushQueue();

    expect(itemsDuringBackoff).toMatchObject([{ state: 'queued', failedAttemptCount: 1 }]);
    expect(getItems()).toEqual([]);
  });

  test.each([403, 404, 409, 413, 422])('status %s keeps the item as failed', async (status) => {
    const { outbox, transport, environment, getItems } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(status));
    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);

    await outbox.flushQueue();
    environment.now += 86_400_000;
    await outbox.flushQueue();

    expect(getItems()).toMatchObject([{ state: 'failed', error: { status } }]);
  });

  test('a 429 stops the lane for Retry-After, through a reconnect and a manual retry', async () => {
    const { outbox, transport, environment, getSentIds } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(429, { retryAfterSeconds: 600 }));
    const firstId = await outbox.enqueueReport(REPORT_VALUES, []);
    const secondId = await outbox.enqueueReport(REPORT_VALUES, []);
    await outbox.flushQueue();

    environment.now += 599_000;
    await outbox.resetBackoff();
    await outbox.retryItem(firstId);
    await outbox.flushQueue();
    const sentIdsBeforeDeadline = getSentIds();
    environment.now += 1_000;
    await outbox.flushQueue();

    expect(sentIdsBeforeDeadline).toEqual([firstId]);
    expect(getSentIds()).toEqual([firstId, firstId, secondId]);
  });

  test('a 401 pauses the outbox until the same user has a new token', async () => {
    const { outbox, transport, environment } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(buildSendError(401));
    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);

    await outbox.flushQueue();
    await outbox.flushQueue();
    environment.credentials = { userId: 'budi', token: 'budi-token' };
    await outbox.flushQueue();
    environment.credentials = { userId: 'sari', token: 'new-sari-token' };
    await outbox.flushQueue();

    const tokens = transport.createRecord.mock.calls.map(([, options]) => options.token);
    expect(tokens).toEqual(['sari-token', 'new-sari-token']);
  });

  test('a 403 for a temporary password does not fail the item', async () => {
    const { outbox, transport, getItems } = createTestOutbox();
    transport.createRecord.mockRejectedValueOnce(
      buildSendError(403, { code: 'password_change_required' }),
    );
    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);

    await outbox.flushQueue();

    expect(getItems()).toMatchObject([{ state: 'queued' }]);
  });

  test('nothing is attempted while offline', async () => {
    const { outbox, environment, getSentIds } = createTestOutbox();
    environment.isOnline = false;
    await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);

    await outbox.flushQueue();

    expect(getSentIds()).toEqual([]);
  });
});

test('discarding an item cancels its upload and deletes its file', async () => {
  const { outbox, transport, getItems } = createTestOutbox();
  transport.createRecord.mockImplementation(
    (_item, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(buildSendError(null))),
      ),
  );
  const attachment = await importAttachment('video');
  await outbox.enqueueMedia(BRIDGE, [attachment]);
  const flushing = outbox.flushQueue();
  await waitFor(() => expect(transport.createRecord).toHaveBeenCalled());

  await outbox.discardItem(attachment.file.id);
  await flushing;

  expect(getItems()).toEqual([]);
  expect(await listFileIds()).toEqual([]);
});

test('a held item is not sent until it is released', async () => {
  const { outbox, getSentIds } = createTestOutbox();
  const id = await outbox.enqueueReport(REPORT_VALUES, []);
  const release = outbox.holdItem(id);

  await outbox.flushQueue();
  const sentIdsWhileHeld = getSentIds();
  release();
  await outbox.flushQueue();

  expect(sentIdsWhileHeld).toEqual([]);
  expect(getSentIds()).toEqual([id]);
});
