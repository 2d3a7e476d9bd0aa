import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);
const SERVER_DIRECTORY = join(__dirname, '../../server');
const EXECUTABLE_PATH = join(__dirname, '../../.cache/dev-server');
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/pagelark?sslmode=disable';
const START_TIMEOUT_MS = 60_000;

export async function buildDevServer() {
  await runCommand('go', ['build', '-o', EXECUTABLE_PATH, './dev'], { cwd: SERVER_DIRECTORY });
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

export function createDatabaseUrl(databaseName: string) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Starts the built `server/dev` on a free port, with its own database and file directory. */
export async function startDevServer(environment: Record<string, string> = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `pagelark_e2e_${randomBytes(6).toString('hex')}`;
  const fileDirectory = mkdtempSync(join(tmpdir(), 'pagelark-files-'));
  const server = spawn(EXECUTABLE_PATH, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: createDatabaseUrl(databaseName),
      FILE_DIRECTORY: fileDirectory,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  let output = '';
  server.stdout.on('data', (data) => (output += data));

  async function stopServer() {
    server.kill();
    await exit;
    rmSync(fileDirectory, { recursive: true });
    await runCommand('psql', [
      createDatabaseUrl('postgres'),
      '-c',
      `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    ]);
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${url}/readyz`).catch(() => null))?.ok) {
    if (server.exitCode !== null || Date.now() > deadline) {
      await stopServer().catch(() => undefined);
      throw new Error(`the dev server did not become ready at ${url}`);
    }
    await sleep(100);
  }
  return { url, stopServer, getOutput: () => output };
}
