import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import appConfig from '../../frontend/app.config';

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
      BUILD_NUMBER: '42',
      GOOGLE_MAPS_API_KEY: 'key-from-the-environment',
    },
  });
}, 240_000);

afterAll(() => rm(project, { recursive: true, force: true }));

test('the Android manifest asks for what a shift in the background needs, and never for background location', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const kept = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  expect(allOf(manifest, kept)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(manifest).toMatch(/ACCESS_BACKGROUND_LOCATION" tools:node="remove"/);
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
  expect(allOf(plist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual([
    // The development client's, which a build phase takes out of a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(await read('ios/RideHailing.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/);
  expect(await read('ios/RideHailing/RideHailing.entitlements')).not.toContain('aps-environment');
  expect(await read('ios/RideHailing/Supporting/en.lproj/InfoPlist.strings')).toContain('Your position');
  expect(await read('ios/RideHailing/Supporting/fr.lproj/InfoPlist.strings')).toContain('Votre position');
});

test('iOS launches through a scene', async () => {
  expect(await read('ios/RideHailing/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  );
  expect(await read('ios/RideHailing/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('both phones take the build number', async () => {
  expect(await read('android/app/build.gradle')).toMatch(/versionCode 42\b/);
  expect(await read('ios/RideHailing/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
});

test('the build number rises by itself, and a wrong one stops the build', () => {
  const buildAt = (time: string) => {
    vi.setSystemTime(time);
    return appConfig().android!.versionCode!;
  };
  vi.stubEnv('BUILD_NUMBER', '');
  expect(buildAt('2027-03-01T10:01Z')).toBe(buildAt('2027-03-01T10:00Z') + 1);
  vi.useRealTimers();
  for (const wrong of ['0', '1.2', 'v3', '2100000001']) {
    vi.stubEnv('BUILD_NUMBER', wrong);
    expect(appConfig).toThrow('BUILD_NUMBER must be a whole number');
  }
  vi.unstubAllEnvs();
});

test.each(['offer.wav', 'notice.wav'])('both phones carry %s for their notifications', async (sound) => {
  expect(await read(`android/app/src/main/res/raw/${sound}`)).toMatch(/^RIFF/);
  expect(await read('ios/RideHailing.xcodeproj/project.pbxproj')).toContain(`${sound} in Resources`);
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
