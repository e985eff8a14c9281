import axios from 'axios';
import fc from 'fast-check';

import { apiClient } from '@/api/client';

import accounts from '../../../dev/accounts.json';
import { startTestServer } from '../../../e2e/support/server';
import { fileStore } from '../storage/fileStore';
import { recordStore } from '../storage/recordStore';
import { CrashingDevice } from '../testing/CrashingDevice';
import { createPickedFile, listFileIds, REPORT_VALUES } from '../testing/fixtures';
import { startFaultyProxy, type NetworkFault } from '../testing/startFaultyProxy';

const PNG_PHOTO = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAABAAAAAQAQAAAAA3iMLMAAAADElEQVR42mNgIA0AAAAwAAEodEl9AAAAAElFTkSuQmCC',
    'base64',
  ),
);
const NETWORK_FAULTS: NetworkFault[] = [
  'dropped_request',
  'lost_response',
  'server_error',
  'rate_limit',
];

let server;
let proxy;
let selectFault;
let device;

/** Returns a function that yields the values of `arbitrary`, the same ones on every run. */
function createSeededSource(arbitrary, seed) {
  const values = fc.sample(fc.noBias(arbitrary), { seed, numRuns: 5_000 });
  let index = 0;
  return () => values[index++ % values.length];
}

async function callServer(method, path, token, data) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await axios({ method, url: server.url + path, headers, data })).data;
}

async function signInStaff(role) {
  const { email, password } = accounts.find((account) => account.role === role);
  const { token, profile } = await callServer('post', '/auth/login', null, { email, password });
  return { token, userId: profile.id };
}

async function signInNewCitizen() {
  const { token, profile } = await callServer('post', '/dev/citizens', null, {
    display_name: 'Siti Rahayu',
  });
  return { token, userId: profile.id };
}

async function createProject(supervisor) {
  return callServer('post', '/projects', (await signInStaff('admin')).token, {
    name: 'Jembatan Kali Garang',
    category: 'bridge',
    contractor: 'PT Marga Sentosa',
    lat: -7,
    lng: 110.4,
    address: 'Gajahmungkur',
    start_date: '2025-01-01',
    end_date: '2025-12-31',
    budget_ceiling: 1_000,
    contract_value: 1_000,
    disbursed: 0,
    supervisor_ids: [supervisor.userId],
  });
}

function importPhotos(count) {
  const importPhoto = () => fileStore.importFile(createPickedFile(PNG_PHOTO).uri, 'image/png');
  return Promise.all(Array.from({ length: count }, importPhoto));
}

async function enqueueUpdate(project, actualPct) {
  const [file] = await importPhotos(1);
  const takenAt = new Date(device.now).toISOString();
  const id = await device.outbox.enqueueUpdate(
    project,
    { actual_pct: actualPct, note: '', date: '2025-07-01' },
    [{ file, kind: 'photo', source: 'ground', caption: '', takenAt }],
  );
  return { id, mediaIds: [file.id] };
}

async function enqueueReport(photoCount) {
  const id = await device.outbox.enqueueReport(REPORT_VALUES, await importPhotos(photoCount));
  return { id, photoCount };
}

/** Sends the signed-in user's items, and moves both clocks past each backoff and Retry-After. */
async function sendAllItems() {
  for (;;) {
    const items = (await device.flushQueue()).filter(
      ({ userId }) => userId === device.credentials.userId,
    );
    if (items.length === 0) return;
    expect(items.filter(({ state }) => state === 'failed')).toEqual([]);
    device.now = Math.max(device.now, ...items.map((item) => Math.ceil(item.nextAttemptAt)));
    await callServer('put', '/dev/clock', null, { now: new Date(device.now).toISOString() });
  }
}

async function listStoredUpdates(project, supervisor) {
  const { updates, media } = await callServer('get', `/projects/${project.id}`, supervisor.token);
  return updates.toReversed().map(({ id }) => ({
    id,
    mediaIds: media.filter((entry) => entry.update_id === id).map((entry) => entry.id),
  }));
}

async function listStoredReports(citizen) {
  const { items } = await callServer('get', '/reports', citizen.token);
  return items.map(({ id, photo_paths }) => ({ id, photoCount: photo_paths.length }));
}

const sortById = (records) =>
  records.toSorted((first, second) => first.id.localeCompare(second.id));

beforeAll(async () => {
  server = await startTestServer();
  proxy = await startFaultyProxy(server.url, () => selectFault());
  apiClient.defaults.baseURL = proxy.url;
}, 120_000);

afterAll(async () => {
  proxy?.stop();
  await server?.stop();
});

beforeEach(async () => {
  apiClient.defaults.adapter = 'http';
  selectFault = () => undefined;
  device = new CrashingDevice();
  await callServer('put', '/dev/clock', null, { now: new Date(device.now).toISOString() });
});

test('200 items with photos each arrive exactly once through faults and restarts', async () => {
  const faults = fc.oneof(
    { arbitrary: fc.constant(undefined), weight: 4 },
    { arbitrary: fc.constantFrom(...NETWORK_FAULTS), weight: 1 },
  );
  selectFault = createSeededSource(faults, 1);
  const getRandomInteger = createSeededSource(fc.integer({ min: 1, max: 25 }), 2);

  for (let round = 0; round < 10; round += 1) {
    device.shouldCrash = () => false;
    const citizen = (device.credentials = await signInNewCitizen());
    const reports = [];
    for (let index = 0; index < 10; index += 1) reports.push(await enqueueReport(1 + (index % 4)));
    device.credentials = await signInStaff('supervisor');
    const project = await createProject(device.credentials);
    const updates = [];
    for (let index = 1; index <= 10; index += 1) updates.push(await enqueueUpdate(project, index));
    await callServer('post', '/auth/logout', device.credentials.token);

    device.shouldCrash = () => getRandomInteger() === 1;
    await device.flushQueue();
    const supervisor = (device.credentials = await signInStaff('supervisor'));
    await sendAllItems();
    device.credentials = citizen;
    await sendAllItems();

    expect(await listStoredUpdates(project, supervisor)).toEqual(updates);
    expect(sortById(await listStoredReports(citizen))).toEqual(sortById(reports));
  }

  expect(device.crashCount).toBeGreaterThan(100);
  expect(await listFileIds()).toEqual([]);
  expect(await recordStore.listKeys('outbox:')).toEqual([]);
}, 600_000);

/** Runs `scenario` once for each step that it takes, with a crash at that step. */
async function crashAtEveryStep(scenario) {
  for (let crashStep = 1; device.crashCount === crashStep - 1; crashStep += 1) {
    device.shouldCrash = () => false;
    await scenario(() => {
      let step = 0;
      device.shouldCrash = () => (step += 1) === crashStep;
      return sendAllItems();
    });
    expect(await listFileIds()).toEqual([]);
  }
}

test('a report arrives exactly once whichever step the app is killed at', async () => {
  await crashAtEveryStep(async (sendWithCrash) => {
    const citizen = (device.credentials = await signInNewCitizen());
    const report = await enqueueReport(2);

    await sendWithCrash();

    expect(await listStoredReports(citizen)).toEqual([report]);
  });

  expect(device.crashCount).toBe(20);
}, 120_000);

test('an update and its photo arrive exactly once whichever step the app is killed at', async () => {
  const supervisor = (device.credentials = await signInStaff('supervisor'));
  const project = await createProject(supervisor);
  const updates = [];

  await crashAtEveryStep(async (sendWithCrash) => {
    updates.push(await enqueueUpdate(project, updates.length + 1));

    await sendWithCrash();

    expect(await listStoredUpdates(project, supervisor)).toEqual(updates);
  });

  expect(device.crashCount).toBe(18);
}, 120_000);
