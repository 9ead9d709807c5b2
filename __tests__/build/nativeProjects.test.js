import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'i18n/permissions'];
const PROMPTS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let copy;

const generated = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const findAll = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]).sort();

// Generates both native projects in a copy, which needs no platform SDK.
beforeAll(() => {
  copy = fs.mkdtempSync(path.join(tmpdir(), 'bilberry-prebuild-'));
  PREBUILD_INPUTS.forEach((input) => fs.cpSync(input, path.join(copy, input), { recursive: true }));
  fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => {
  fs.unlinkSync(path.join(copy, 'node_modules'));
  fs.rmSync(copy, { recursive: true });
});

describe('Android', () => {
  test("the app's manifest asks only for the permissions in use", () => {
    expect(
      findAll(manifest(), /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g),
    ).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.health.WRITE_NUTRITION',
    ]);
  });

  test('SQLCipher is on', () => {
    expect(generated('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });

  test('backups are off', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });
});

describe('iOS', () => {
  test('only the permissions in use have a prompt', () => {
    const prompts = findAll(generated('ios/Bilberry/Info.plist'), /<key>(\w+UsageDescription)/g);

    // The development client needs the local network, and strips that prompt from a release.
    expect(prompts).toEqual([...PROMPTS, 'NSLocalNetworkUsageDescription'].sort());
  });

  test.each(LANGUAGE_CODES)('every prompt has its words in %s', (code) => {
    const locale = code === 'zh' ? 'zh-Hans' : code;
    const strings = generated(`ios/Bilberry/Supporting/${locale}.lproj/InfoPlist.strings`);

    // Prebuild does not escape a straight quote, which would break the file.
    expect(findAll(strings, /^(\w+) = "[^"]+";$/gm)).toEqual(PROMPTS);
  });

  test('SQLCipher is on', () => {
    const properties = JSON.parse(generated('ios/Podfile.properties.json'));

    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('the app delegate keeps Documents out of backups', () => {
    expect(generated('ios/Bilberry/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('HealthKit is the only entitlement', () => {
    expect(findAll(generated('ios/Bilberry/Bilberry.entitlements'), /<key>(.+)<\/key>/g)).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  test('nothing resets the layout direction at launch', () => {
    expect(generated('ios/Bilberry/Info.plist')).not.toMatch(/supportsRTL|forcesRTL/);
  });
});
