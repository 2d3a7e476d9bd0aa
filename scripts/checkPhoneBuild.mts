// Checks what can be known of a release without the platforms' SDKs: its bundles and its prebuilt manifests.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const PROJECT_FILES = ['package.json', 'app.config.ts', 'assets', 'modules'];

const rootDirectory = join(import.meta.dirname, '..');
const workDirectory = mkdtempSync(join(tmpdir(), 'pagelark-phone-'));
after(() => rmSync(workDirectory, { recursive: true }));

function runExpo(commandArguments: string[], cwd: string, apiUrl = 'https://api.example.org'): void {
  execFileSync(join(rootDirectory, 'node_modules/.bin/expo'), commandArguments, {
    cwd,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

describe('production bundles', () => {
  const outputDirectory = join(workDirectory, 'export');
  const exportArguments = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory];
  before(() => runExpo(exportArguments, rootDirectory));

  function readBundleFile(platform: string, extension: string): Buffer {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    return readFileSync(
      join(
        directory,
        readdirSync(directory).find((name) => name.endsWith(extension))!,
      ),
    );
  }

  for (const platform of ['ios', 'android']) {
    it(`compiles ${platform} to Hermes bytecode`, () => {
      assert.equal(readBundleFile(platform, '.hbc').toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    it(`leaves dev/ and test/ out of ${platform}`, () => {
      const { sources } = JSON.parse(readBundleFile(platform, '.map').toString()) as { sources: string[] };
      assert.ok(sources.includes('/src/App.tsx'), 'the source map does not list /src/App.tsx');
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
        [],
      );
    });
  }

  it('refuses an API address that is not https', () => {
    assert.throws(() => runExpo(exportArguments, rootDirectory, 'http://api.example.org'), /EXPO_PUBLIC_API_URL/);
  });
});

describe('prebuilt manifests', () => {
  // Prebuild rewrites package.json, so it runs on a copy.
  const projectDirectory = join(workDirectory, 'project');
  before(() => {
    for (const name of PROJECT_FILES.filter((file) => existsSync(join(rootDirectory, file)))) {
      cpSync(join(rootDirectory, name), join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(join(rootDirectory, 'node_modules'), join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectDirectory);
  });

  const readProjectFile = (path: string): string => readFileSync(join(projectDirectory, path), 'utf8');
  const readAndroidManifest = (): string => readProjectFile('android/app/src/main/AndroidManifest.xml');
  const readInfoPlist = (): string => readProjectFile('ios/Pagelark/Info.plist');

  function listPermissions(isRemoved: boolean): string[] {
    return [...readAndroidManifest().matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"([^>]*)>/g)]
      .filter((match) => match[2]!.includes('tools:node="remove"') === isRemoved)
      .map((match) => match[1]!)
      .sort();
  }

  it('asks Android only for the permissions in use', () => {
    assert.deepEqual(listPermissions(false), [
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('removes the storage permissions that libraries add', () => {
    const removedPermissions = listPermissions(true).filter((name) => name.endsWith('_EXTERNAL_STORAGE'));
    assert.deepEqual(removedPermissions, ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']);
  });

  it('asks iOS for neither the microphone nor Face ID', () => {
    assert.doesNotMatch(readInfoPlist(), /NS(Microphone|FaceID)UsageDescription/);
  });

  it('includes AsyncStorage in iOS backups', () => {
    assert.match(readInfoPlist(), /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  it('raises AsyncStorage on Android to 200 MB', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  function readIntentFilter(action: string): string {
    return readAndroidManifest()
      .split('<intent-filter')
      .filter((filter) => filter.includes(`intent.action.${action}"`))
      .map((filter) => filter.split('</intent-filter>')[0])
      .join();
  }

  it('receives shared links and PDFs on Android', () => {
    assert.match(readIntentFilter('SEND'), /"text\/plain"[^]*"application\/pdf"/);
  });

  it('opens PDFs from other apps on Android', () => {
    assert.match(readIntentFilter('VIEW'), /<data android:scheme="content" android:mimeType="application\/pdf"/);
  });

  it('receives shared links, text and files on iOS', () => {
    const extensionPlist = readProjectFile('ios/expo-sharing-extension/Info.plist');
    for (const rule of ['SupportsText', 'SupportsWebURLWithMaxCount', 'SupportsFileWithMaxCount']) {
      assert.match(extensionPlist, new RegExp(`${rule}</key>\\s*<(true|integer>1)`));
    }
  });

  it('opens PDFs from other apps on iOS', () => {
    assert.match(readInfoPlist(), /<key>LSItemContentTypes<\/key>\s*<array>\s*<string>com\.adobe\.pdf</);
  });

  it('allows background audio on iOS', () => {
    assert.match(readInfoPlist(), /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>/);
  });
});
