import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const runCommand = promisify(execFile);
const ROOT_DIRECTORY = join(__dirname, '../..');
const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview');

export async function buildPreview() {
  await runCommand('npm', ['run', '-s', 'build:assets'], { cwd: ROOT_DIRECTORY });
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function startPreviewServer() {
  const server = createServer(sirv(join(PREVIEW_DIRECTORY, 'dist'), { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stopServer: () => server.close() };
}
