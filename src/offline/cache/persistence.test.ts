import { QueryClient } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';

import { cacheStore } from '../storage/cacheStore';
import { createTestOutbox } from '../testing/createTestOutbox';
import {
  countStoredBytes,
  enforceAndroidStorageLimits,
} from '../testing/enforceAndroidStorageLimits';
import { REPORT_VALUES } from '../testing/fixtures';
import { createCachePersistence } from './persistence';

const cacheDirectory = new Directory(Paths.document, 'query-cache');

function buildProjectList(projectCount) {
  return Array.from({ length: projectCount }, (_, index) => ({
    id: `project-${index}`,
    name: 'Peningkatan Jalan dan Saluran Drainase '.repeat(14),
  }));
}

async function startApp(ownerId) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const onError = jest.fn();
  const persistence = createCachePersistence(queryClient, cacheStore, onError);
  persistence.subscribe();
  await persistence.setOwner(ownerId);
  return {
    queryClient,
    persistence,
    onError,
    fetchQuery: (queryKey, data, meta = { persist: true }) =>
      queryClient.fetchQuery({ queryKey, queryFn: () => data, meta }),
    // setOwner runs after the pending writes.
    waitForWrites: () => persistence.setOwner(ownerId),
  };
}

beforeAll(enforceAndroidStorageLimits);

beforeEach(() => {
  if (cacheDirectory.exists) cacheDirectory.delete();
});

test("a list of 6,000 projects, larger than Android's row limit, survives a restart", async () => {
  const projects = buildProjectList(6_000);
  const app = await startApp('sari');
  await app.fetchQuery(['projects'], projects);
  await app.waitForWrites();

  const restarted = await startApp('sari');

  expect(JSON.stringify(projects).length).toBeGreaterThan(3_000_000);
  expect(restarted.queryClient.getQueryData(['projects'])).toEqual(projects);
});

test('a restored query keeps its update time and is due for a refetch', async () => {
  const app = await startApp('sari');
  await app.fetchQuery(['region'], { name: 'Kota Semarang' });
  await app.waitForWrites();

  const restarted = await startApp('sari');

  expect(restarted.queryClient.getQueryState(['region'])).toMatchObject({
    dataUpdatedAt: app.queryClient.getQueryState(['region']).dataUpdatedAt,
    isInvalidated: true,
  });
});

test('a query without meta.persist is not stored', async () => {
  const app = await startApp('sari');

  await app.fetchQuery(['staff'], ['Budi'], {});
  await app.waitForWrites();

  expect(await cacheStore.listKeys('cache:')).toEqual([]);
});

test('a full cache keeps the project list and leaves half of the storage to the outbox', async () => {
  const app = await startApp('sari');
  await app.fetchQuery(['projects'], buildProjectList(100));
  for (let index = 0; index < 200; index += 1) {
    await app.fetchQuery(['project', index], '橋'.repeat(5_900));
  }
  await app.waitForWrites();

  const restarted = await startApp('sari');

  expect(await cacheStore.listKeys('cache:')).toHaveLength(150);
  expect(await countStoredBytes()).toBeLessThan(3 * 1024 * 1024);
  expect(restarted.queryClient.getQueryData(['projects'])).toHaveLength(100);
  expect(restarted.queryClient.getQueryData(['project', 199])).toBeDefined();
  expect(app.onError).not.toHaveBeenCalled();
});

test.each([
  ['truncated', (file: File) => file.write('{"version":1,"queryK')],
  ['missing', (file: File) => file.delete()],
  ['of another version', (file: File) => file.write(file.textSync().replace('1', '0'))],
])('a cache file that is %s is dropped, and the outbox is unharmed', async (_name, corrupt) => {
  const itemId = await createTestOutbox().outbox.enqueueReport(REPORT_VALUES, []);
  const app = await startApp('sari');
  await app.fetchQuery(['projects'], buildProjectList(100));
  await app.waitForWrites();
  corrupt(new File(cacheDirectory.list()[0].uri));

  const restarted = await startApp('sari');

  expect(restarted.queryClient.getQueryData(['projects'])).toBeUndefined();
  expect(await cacheStore.listKeys('cache:')).toEqual([]);
  expect(await createTestOutbox().outbox.load()).toMatchObject([{ id: itemId }]);
});

test("sign-out removes the user's data from memory and from disk", async () => {
  const app = await startApp('sari');
  await app.fetchQuery(['reports'], ['private']);
  await app.fetchQuery(['projects'], buildProjectList(100));

  await app.persistence.setOwner('viewer');

  expect(app.queryClient.getQueryData(['reports'])).toBeUndefined();
  expect(await cacheStore.listKeys('cache:')).toEqual([]);
  expect(cacheDirectory.list()).toEqual([]);
});

test("a cold start as another user does not restore the previous user's data", async () => {
  const app = await startApp('sari');
  await app.fetchQuery(['reports'], ['private']);
  await app.waitForWrites();

  const restarted = await startApp('budi');

  expect(restarted.queryClient.getQueryData(['reports'])).toBeUndefined();
});
