import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const root = path.resolve(import.meta.dirname, '../..');
let project: string;

const read = (file: string) => readFile(path.join(project, file), 'utf8');
const allOf = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

beforeAll(async () => {
  // A copy, because prebuild writes native projects and edits package.json.
  project = await mkdtemp(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    await cp(path.join(root, 'frontend', name), path.join(project, name), { recursive: true });
  }
  await symlink(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_ID: 'org.example.rides',
      GOOGLE_MAPS_API_KEY: 'key-from-the-environment',
    },
  });
}, 240_000);

afterAll(() => rm(project, { recursive: true, force: true }));

test('the Android manifest asks for foreground location, the network and vibration, and nothing else', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const kept = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  expect(allOf(manifest, kept)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
});

test('Android takes its id and Maps key from the environment, and a release is made to check for the key', async () => {
  expect(await read('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:name="com.google.android.geo.API_KEY" android:value="key-from-the-environment"',
  );
  const gradle = await read('android/app/build.gradle');
  expect(gradle).toContain("applicationId 'org.example.rides'");
  expect(gradle).toContain('a release needs a Maps key');
});

test('iOS asks only for location while in use, in both languages', async () => {
  const plist = await read('ios/RideHailing/Info.plist');
  expect(allOf(plist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(plist).not.toContain('UIBackgroundModes');
  expect(await read('ios/RideHailing/RideHailing.entitlements')).not.toContain('aps-environment');
  expect(await read('ios/RideHailing/Supporting/en.lproj/InfoPlist.strings')).toContain('Your position');
  expect(await read('ios/RideHailing/Supporting/fr.lproj/InfoPlist.strings')).toContain('Votre position');
});

test('both phones open the link scheme', async () => {
  expect(await read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="ridehailing"');
  expect(await read('ios/RideHailing/Info.plist')).toContain('<string>ridehailing</string>');
});

test('both phones get the icon and the green splash, and offer both languages', async () => {
  expect(await read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(await read('android/app/src/main/res/values/colors.xml')).toMatch(
    /splashscreen_background">#3FD46B/i,
  );
  expect(allOf(await read('android/app/src/main/res/xml/locales_config.xml'), /name="(\w+)"/g)).toEqual([
    'en',
    'fr',
  ]);
  expect(await read('ios/RideHailing/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
  expect(await read('ios/RideHailing/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  expect(await read('ios/RideHailing/Info.plist')).toMatch(
    /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>fr</,
  );
});
