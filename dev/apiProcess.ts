/** Runs the dev API as a child process, for `npm run dev` and for the browser tests. */
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import path from 'node:path';
import type { Readable } from 'node:stream';

export type ApiProcess = ChildProcessByStdio<null, Readable, Readable>;

/** dev/banner.py prints this line once the API accepts connections. */
const READY_LINE_PATTERN = /^ +API +(http\S+)\n/m;

export function spawnApi(apiArguments: string[]): ApiProcess {
  return spawn('poetry', ['-P', 'server', 'run', 'python', '-m', 'dev.api', ...apiArguments], {
    cwd: path.dirname(__dirname),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, PYTHONUNBUFFERED: '1' },
  });
}

/** Resolves with the API's URL. */
export function waitUntilReady(api: ApiProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    const matchReadyLine = (chunk: Buffer) => {
      output += chunk.toString();
      const apiUrl = READY_LINE_PATTERN.exec(output)?.[1];
      if (apiUrl) {
        api.stdout.off('data', matchReadyLine);
        resolve(apiUrl);
      }
    };
    api.stdout.on('data', matchReadyLine);
    api.once('error', (error) =>
      reject(new Error(`Cannot run poetry (${error.message}). The README lists what to install.`)),
    );
    api.once('close', (exitCode) =>
      reject(new Error(`The dev API exited with code ${exitCode} before it was ready.`)),
    );
  });
}
