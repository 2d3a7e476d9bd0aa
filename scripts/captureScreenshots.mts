// Usage: npm run capture:screenshots -- OUTPUT_DIRECTORY [--variants] [FEATURE...]
// --variants adds each screen at 320 wide, on a tablet, in landscape and with text at 1.5x.
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { variants: { type: 'boolean' } } });
const [outputDirectory, ...features] = positionals;
if (!outputDirectory) {
  console.error('usage: npm run capture:screenshots -- OUTPUT_DIRECTORY [--variants] [FEATURE...]');
  process.exit(2);
}

const filters = (features.length > 0 ? features : ['.*']).map((feature) => `e2e/${feature}/screens`);
const { status } = spawnSync('npx', ['playwright', 'test', '--timeout=600000', ...filters], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SCREENSHOT_DIRECTORY: resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    SCREENSHOT_VARIANTS: values.variants ? '1' : '',
  },
});
process.exit(status ?? 1);
