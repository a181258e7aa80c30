import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fromRoot } from '@floodlit/dev/paths';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const SETTINGS = {
  'apps/mobile': { APP_ID: 'org.example.league', BUILD_NUMBER: '' },
  'dev/app': { APP_ID: '', BUILD_NUMBER: '42' },
};
const NOT_COPIED = ['src', 'dist', 'node_modules', 'android', 'ios'];

const copy = mkdtempSync(join(tmpdir(), 'floodlit-native-'));
const read = (project, file) => readFileSync(join(copy, project, file), 'utf8');
const minuteNow = () => Math.floor(Date.now() / 60_000);
const firstMinute = minuteNow();

beforeAll(async () => {
  symlinkSync(fromRoot('node_modules'), join(copy, 'node_modules'));
  const filter = (path) => !NOT_COPIED.includes(basename(path)) && !basename(path).startsWith('.');
  for (const path of ['tsconfig.base.json', ...Object.keys(SETTINGS)])
    cpSync(fromRoot(path), join(copy, path), { recursive: true, filter });
  // Scaling the full-size pictures would take most of the time.
  for (const name of readdirSync(fromRoot('apps/mobile/assets')))
    cpSync(fromRoot('apps/mobile/public/favicon.png'), join(copy, 'apps/mobile/assets', name));
  await Promise.all(
    Object.entries(SETTINGS).map(([project, settings]) =>
      execa('expo', ['prebuild', '--no-install'], {
        cwd: join(copy, project),
        env: { ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        preferLocal: true,
      }),
    ),
  );
});
afterAll(() => rmSync(copy, { recursive: true }));

function buildNumbersOf(project) {
  const [, android] = read(project, 'android/app/build.gradle').match(/versionCode (\d+)/);
  const [, ios] = read(project, 'ios/Floodlit/Info.plist').match(/CFBundleVersion<\/key>\s*<string>(\d+)</);
  return [android, ios].map(Number);
}

test('the build number rises each minute, unless it is set', () => {
  for (const number of buildNumbersOf('apps/mobile')) {
    expect(number).toBeGreaterThanOrEqual(firstMinute);
    expect(number).toBeLessThanOrEqual(minuteNow());
  }
  expect(buildNumbersOf('dev/app')).toEqual([42, 42]);
});

describe.for([
  ['apps/mobile', 'org.example.league'],
  ['dev/app', 'app.floodlit.members'],
])('%s', ([project, appId]) => {
  test(`has the id ${appId}`, () => {
    expect(read(project, 'android/app/build.gradle')).toContain(`applicationId '${appId}'`);
    expect(read(project, 'ios/Floodlit.xcodeproj/project.pbxproj')).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${appId}"?;`),
    );
  });

  test("on iOS, Expo's scene delegate starts React Native, and the app delegate doesn't", () => {
    expect(read(project, 'ios/Floodlit/Info.plist')).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
    const delegate = read(project, 'ios/Floodlit/AppDelegate.swift');
    expect(delegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    expect(delegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('on iOS, the HTTP cache is off before React Native starts', () => {
    expect(read(project, 'ios/Floodlit/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*let factory/s,
    );
  });

  test('on Android, OkHttp gets pings, a connect timeout and no cache before React Native starts', () => {
    const path = `android/app/src/main/java/${appId.replaceAll('.', '/')}/MainApplication.kt`;
    const [setUp] = read(project, path).match(/super\.onCreate\(\).*loadReactNative\(this\)/s);
    expect(setUp).toMatch(
      /setOkHttpClientFactory \{.*createClientBuilder\(\)\s*\.pingInterval\(5,.*\.connectTimeout\(5,/s,
    );
  });
});
