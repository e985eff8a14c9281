import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildSendError, createTestOutbox } from '../testing/createTestOutbox';
import {
  BRIDGE,
  buildUpdateValues,
  importAttachment,
  importPhoto,
  listFileIds,
  removeAllFiles,
  REPORT_VALUES,
} from '../testing/fixtures';
import { ItemNotEditableError } from './commands';

beforeEach(removeAllFiles);

test('an item survives a restart with the time and position at which it was recorded', async () => {
  await createTestOutbox().outbox.enqueueReport(REPORT_VALUES, [await importPhoto()]);

  const restarted = createTestOutbox();
  restarted.environment.now += 86_400_000;

  expect(await restarted.outbox.load()).toMatchObject([
    { version: 1, recordedAt: '2027-07-01T03:00:00.000Z', values: { lat: -7, lng: 110.42 } },
  ]);
});

test('enqueueing rejects, and lists nothing, when the disk is full', async () => {
  const { outbox, getItems } = createTestOutbox();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(outbox.enqueueReport(REPORT_VALUES, [])).rejects.toThrow('disk is full');

  expect(getItems()).toEqual([]);
});

test.each([
  ['a newer format', '{"version":2,"kind":"inspection"}'],
  ['a corrupt row', '{"version":1,"ki'],
])('%s stays on disk and does not stop the other items', async (_name, row) => {
  const { outbox, getSentIds } = createTestOutbox();
  await AsyncStorage.setItem('outbox:unknown', row);
  const id = await outbox.enqueueReport(REPORT_VALUES, []);

  await outbox.flushQueue();

  expect(getSentIds()).toEqual([id]);
  expect(await AsyncStorage.getItem('outbox:unknown')).toBe(row);
});

test('a refused update is resent with the edited values', async () => {
  const { outbox, transport } = createTestOutbox();
  transport.createRecord.mockRejectedValueOnce(buildSendError(422));
  const id = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(4), []);
  await outbox.flushQueue();

  await outbox.editUpdate(id, buildUpdateValues(45), []);
  await outbox.flushQueue();

  expect(transport.createRecord.mock.lastCall?.[0]).toMatchObject({
    id,
    values: { actual_pct: 45 },
  });
});

test('an item whose response was lost cannot be edited', async () => {
  const { outbox, transport } = createTestOutbox();
  transport.createRecord.mockRejectedValueOnce(buildSendError(null));
  const id = await outbox.enqueueReport(REPORT_VALUES, []);
  await outbox.flushQueue();

  await expect(outbox.editReport(id, REPORT_VALUES, [])).rejects.toThrow(ItemNotEditableError);
});

test('editing a report deletes the photos that were taken out', async () => {
  const { outbox } = createTestOutbox();
  const keptPhoto = await importPhoto();
  const id = await outbox.enqueueReport(REPORT_VALUES, [keptPhoto, await importPhoto()]);

  await outbox.editReport(id, REPORT_VALUES, [keptPhoto]);

  expect(await listFileIds()).toEqual([keptPhoto.id]);
});

test('editing an update replaces its media', async () => {
  const { outbox, getItems } = createTestOutbox();
  const id = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), [await importAttachment()]);
  const replacement = await importAttachment();

  await outbox.editUpdate(id, buildUpdateValues(45), [replacement]);

  expect(getItems()).toMatchObject([{ id }, { id: replacement.file.id, updateId: id }]);
  expect(await listFileIds()).toEqual([replacement.file.id]);
});

test('discarding an update discards its media', async () => {
  const { outbox, getItems } = createTestOutbox();
  const id = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), [await importAttachment()]);

  await outbox.discardItem(id);

  expect(getItems()).toEqual([]);
  expect(await listFileIds()).toEqual([]);
});

test('discarding an update with keepsMedia detaches its media', async () => {
  const { outbox, getItems } = createTestOutbox();
  const id = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), [await importAttachment()]);

  await outbox.discardItem(id, { keepsMedia: true });

  expect(getItems()).toMatchObject([{ kind: 'media', updateId: null }]);
});

test("discardUserItems leaves another user's items", async () => {
  const { outbox, environment, getItems } = createTestOutbox();
  await outbox.enqueueReport(REPORT_VALUES, []);
  environment.credentials = { userId: 'budi', token: 'budi-token' };
  await outbox.enqueueReport(REPORT_VALUES, []);

  await outbox.discardUserItems('sari');

  expect(getItems()).toMatchObject([{ userId: 'budi' }]);
});
