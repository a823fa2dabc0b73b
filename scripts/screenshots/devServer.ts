import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;

interface DevServer {
  url: string;
  serverProcess: ChildProcess;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the dev entry on a free loopback port. The caller kills `serverProcess`. */
export async function startDevServer(): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const serverProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(port)],
    {
      env: {
        ...process.env,
        CI: 'true',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (serverProcess.exitCode !== null || Date.now() > deadline) {
      serverProcess.kill();
      throw new Error(`The dev server at ${url} exited or did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, serverProcess };
}
