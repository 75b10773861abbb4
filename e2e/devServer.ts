import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { retry } from 'es-toolkit';

const START_TIMEOUT_SECONDS = 120;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export type DevServer = { url: string; stopServer: () => void };

/** Serves the dev entry as `npm run dev` does, on a free loopback port. */
export async function startDevServer(expoArguments: string[] = []): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoProcess = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--dev-client',
      '--localhost',
      '--port',
      `${port}`,
      ...expoArguments,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stopServer = () => void expoProcess.kill();
  process.once('exit', stopServer);
  await retry(() => fetch(url), { retries: START_TIMEOUT_SECONDS, delay: 1000 });
  return { url, stopServer };
}
