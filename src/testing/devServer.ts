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

/** Starts the real API on loopback, over a new database file. */
export async function startDevServer({
  hasDemoData,
}: {
  hasDemoData: boolean;
}): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'koupe-test-'));
  const options = ['--port', String(port), '--data-directory', dataDirectory];
  if (!hasDemoData) options.push('--no-demo-data');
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
    await rm(dataDirectory, { recursive: true });
  }

  return { url, stop };
}
