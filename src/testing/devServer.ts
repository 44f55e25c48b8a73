import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export type DevServer = { url: string; stop: () => Promise<void> };

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

type DevServerOptions = {
  hasDemoData: boolean;
  demoLanguage?: string;
  /** The instant at which the server's clock starts, and from which the demo data is dated. */
  startTime?: string;
  /** Keeps the clock at `startTime`, or at the time that `setClock` sets. */
  isClockFrozen?: boolean;
  /** The caller's directory, which `stop` keeps. By default a new one, which `stop` deletes. */
  dataDirectory?: string;
};

export function createDataDirectory() {
  return mkdtemp(path.join(tmpdir(), 'koupe-test-'));
}

/** Starts the real API on loopback. */
export async function startDevServer({
  hasDemoData,
  demoLanguage,
  startTime,
  isClockFrozen = false,
  dataDirectory: callerDirectory,
}: DevServerOptions): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDirectory = callerDirectory ?? (await createDataDirectory());
  const options = ['--port', String(port), '--data-directory', dataDirectory];
  if (!hasDemoData) options.push('--no-demo-data');
  if (demoLanguage) options.push('--demo-language', demoLanguage);
  if (startTime) options.push('--start-time', startTime);
  if (isClockFrozen) options.push('--freeze-clock');
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', ...options], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exit = once(child, 'exit');

  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`The dev server exited:\n${errorOutput}`);
    await delay(POLL_INTERVAL_MS);
  }

  async function stop() {
    child.kill();
    await exit;
    if (!callerDirectory) await rm(dataDirectory, { recursive: true });
  }

  return { url, stop };
}
