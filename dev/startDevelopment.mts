// Starts the server, the phone bundler and the browser preview. Ctrl-C stops all three.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import concurrently from 'concurrently';

const apiPort = process.env.PORT ?? '8080';
const phonePort = process.env.PHONE_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

const networkAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';

console.log(`
  Browser preview  http://localhost:${previewPort}
  Phone bundler    http://${networkAddress}:${phonePort}  (enter it in a development build)
  Server           http://${networkAddress}:${apiPort}
`);

// BROWSER=none keeps Expo from failing on a computer without a desktop browser.
const env = { EXPO_PUBLIC_API_PORT: apiPort, BROWSER: 'none' };
const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run -s dev:server',
      env: { PORT: apiPort, VOICE_DIRECTORY: process.env.VOICE_DIRECTORY ?? 'data/voices' },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${phonePort}`,
      cwd: join(import.meta.dirname, 'phone'),
      env,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${previewPort}`,
      cwd: join(import.meta.dirname, 'preview'),
      env,
    },
  ],
  { prefixColors: ['green', 'magenta', 'cyan'], padPrefix: true },
);

commands[0]!.close.subscribe(({ exitCode, killed }) => {
  if (exitCode === 1 && !killed) {
    console.log('\n  The server stopped. The app still reads locally; import, AI, rewards and sync need the server.\n');
  }
});
await result.catch(() => (process.exitCode = 1));
