/** Starts the dev API, then Expo. When either one exits, the other is stopped. */
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { spawnApi, waitUntilReady } from './apiProcess';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun)/;

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? '127.0.0.1';
}

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

async function startDevelopment(): Promise<void> {
  const { values, positionals: expoArguments } = parseArgs({
    allowPositionals: true,
    options: {
      memory: { type: 'boolean', default: false },
      host: { type: 'string', default: findLanAddress() },
      port: { type: 'string', default: '8000' },
    },
  });
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  const api = spawnApi([
    `--host=${values.host}`,
    `--port=${values.port}`,
    ...(values.memory ? ['--memory'] : []),
  ]);
  api.stdout.pipe(process.stdout);
  api.stderr.pipe(process.stderr);
  superviseChild(api);
  const apiUrl = await waitUntilReady(api);

  // Expo keeps the terminal, because its QR code and keyboard shortcuts need a TTY.
  superviseChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoArguments], {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    }),
  );
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
