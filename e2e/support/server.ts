/** A real API server on a free port and a temporary MySQL database. Jest tests can use it too. */
import { once } from 'node:events';

import { spawnApi, waitUntilReady } from '../../dev/apiProcess';

export interface TestServer {
  url: string;
  /** Stops the server, which drops its database and deletes its files. */
  stop: () => Promise<void>;
}

export async function startTestServer({ seeded = false } = {}): Promise<TestServer> {
  const api = spawnApi(['--temporary', '--quiet', '--port=0', ...(seeded ? [] : ['--empty'])]);
  api.stderr.pipe(process.stderr);
  const url = await waitUntilReady(api);
  return {
    url,
    stop: async () => {
      if (api.kill('SIGTERM')) {
        await once(api, 'exit');
      }
    },
  };
}
