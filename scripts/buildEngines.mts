// Bundles each engines/NAME/main.ts into engines/NAME/build/engine.html, an asset that the app sends to its WebView.
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const enginesDirectory = join(import.meta.dirname, '../engines');

for (const name of readdirSync(enginesDirectory)) {
  const entryPath = join(enginesDirectory, name, 'main.ts');
  if (!existsSync(entryPath)) continue;
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.wasm': 'binary' },
    logOverride: { 'empty-import-meta': 'silent' },
  });
  const outputDirectory = join(enginesDirectory, name, 'build');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'engine.html'), `<script>${outputFiles[0]!.text}</script>`);
}
