/** The `test` that every spec uses: a real server, arranged through its API, and reset before each test. */
import { test as base, expect } from '@playwright/test';

import { DEFAULT_NOW, TestApi, type Session, type StaffRole } from './api';
import { ConsoleErrors } from './consoleErrors';
import { startTestServer, type TestServer } from './server';
import { writeStoreState } from './storage';

export { expectAccessible } from './accessibility';
export { DEFAULT_NOW, getStaffAccount } from './api';
export type { Project, ProjectInput, Session } from './api';
export { expect };

const SERVER_START_TIMEOUT_MS = 180_000;

interface WorkerFixtures {
  /** Runs on the sample data at the real time, with no reset between tests. */
  seeded: boolean;
  server: TestServer;
}

interface TestFixtures {
  api: TestApi;
  consoleErrors: ConsoleErrors;
  /** Signs the browser in without the UI. Call it before `page.goto`. */
  signIn: (account: StaffRole | 'citizen' | Session) => Promise<Session>;
  /** Sets the server's clock and the browser's. */
  setClock: (now: string) => Promise<void>;
  /** Sets the theme or language without the UI. Call it before `page.goto`. */
  setPreferences: (preferences: {
    theme?: 'dark' | 'light';
    language?: 'en' | 'id';
  }) => Promise<void>;
  resetState: void;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  seeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ seeded }, provide) => {
      const server = await startTestServer({ seeded });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  api: ({ request }, provide) => provide(new TestApi(request)),

  resetState: [
    async ({ api, context, seeded }, provide) => {
      if (!seeded) {
        await api.send('POST', '/dev/reset', { data: { now: DEFAULT_NOW } });
        await context.clock.setSystemTime(DEFAULT_NOW);
      }
      await provide();
    },
    { auto: true },
  ],

  consoleErrors: [
    async ({ context }, provide) => {
      const consoleErrors = new ConsoleErrors(context);
      await provide(consoleErrors);
      expect(consoleErrors.listUnexpected(), 'unexpected console errors').toEqual([]);
    },
    { auto: true },
  ],

  signIn: ({ api, context }, provide) =>
    provide(async (account) => {
      const session = await api.resolveSession(account);
      await writeStoreState(context, 'tilik.session', session);
      return session;
    }),

  setPreferences: ({ context }, provide) =>
    provide((preferences) => writeStoreState(context, 'tilik.preferences', preferences)),

  setClock: ({ api, context }, provide) =>
    provide(async (now) => {
      await api.setServerClock(now);
      await context.clock.setSystemTime(now);
    }),
});
