/** Generates the native projects of a release build in a scratch copy, and checks them. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const rootDirectory = path.resolve(__dirname, '..');
const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'tilik-prebuild-'));

const releaseEnvironment = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://tilik.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};

function runExpo(commandArguments: string[], environment: Record<string, string> = {}) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: scratchDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', ...releaseEnvironment, ...environment },
    encoding: 'utf8',
  });
}

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(scratchDirectory, relativePath), 'utf8');
}

function findAll(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readGeneratedFile('ios/Tilik/Info.plist');

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(rootDirectory, name), path.join(scratchDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(rootDirectory, 'node_modules'),
    path.join(scratchDirectory, 'node_modules'),
  );
  const { status, stderr } = runExpo(['prebuild', '--no-install']);
  assert.equal(status, 0, stderr);
});

after(() => rmSync(scratchDirectory, { recursive: true }));

for (const apiUrl of ['', 'http://tilik.example']) {
  test(`a release build refuses EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
    const { status, stderr } = runExpo(['config'], { EXPO_PUBLIC_API_URL: apiUrl });

    assert.notEqual(status, 0);
    assert.match(stderr, /needs an https:\/\/ address in EXPO_PUBLIC_API_URL/);
  });
}

test('the Android app manifest asks for the minimum permissions', () => {
  const grantedPattern =
    /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g;

  assert.deepEqual(findAll(readManifest(), grantedPattern), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks for the minimum permissions, with a text in each language', () => {
  // expo-dev-launcher adds the local network key, and a build phase strips it from a release.
  const usageKeyPattern = /(NS(?!LocalNetwork)\w+)UsageDescription/g;
  const expectedKeys = ['NSCamera', 'NSLocationWhenInUse', 'NSMicrophone', 'NSPhotoLibrary'];

  for (const file of [
    'Supporting/en.lproj/InfoPlist.strings',
    'Supporting/id.lproj/InfoPlist.strings',
    'Info.plist',
  ]) {
    assert.deepEqual(
      findAll(readGeneratedFile(`ios/Tilik/${file}`), usageKeyPattern),
      expectedKeys,
      file,
    );
  }
});

test('both platforms register the tilik scheme', () => {
  assert.match(readManifest(), /android:scheme="tilik"/);
  assert.match(readInfoPlist(), /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>tilik</);
});

test('both platforms open project links', () => {
  assert.match(
    readManifest(),
    /android:host="tilik.example" android:pathPrefix="\/app\/projects\/"/,
  );
  assert.match(readGeneratedFile('ios/Tilik/Tilik.entitlements'), /applinks:tilik.example/);
});

test('each platform has its own map key', () => {
  assert.match(readManifest(), /geo.API_KEY" android:value="android-maps-key"/);
  assert.match(readGeneratedFile('ios/Tilik/AppDelegate.swift'), /provideAPIKey\("ios-maps-key"\)/);
});
