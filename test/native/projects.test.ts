import { execFile } from 'node:child_process';
import {
  cp,
  mkdtemp,
  readFile,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const COPIED = ['package.json', 'app.config.ts', 'react-native.config.js'];
const LINKED = ['node_modules', 'assets', 'src'];

const API = 'EXPO_PUBLIC_API_URL=https://api.example.com/';
const GOOGLE = `
EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID=1-web.apps.googleusercontent.com
EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID=1-ios.apps.googleusercontent.com`;
const APPLE = 'EXPO_PUBLIC_APPLE_SIGN_IN=true';
const APP_STORE = 'EXPO_PUBLIC_APP_STORE=true';
const PLAY_STORE = 'EXPO_PUBLIC_PLAY_STORE=true';
const GOOGLE_POD = 'react-native-nitro-google-signin';

const copies = await mkdtemp(path.join(tmpdir(), 'lyrid-native-'));
afterAll(() => rm(copies, { recursive: true }));

/** A copy of the app whose only settings are in its .env. */
async function appWith(...settings: string[]) {
  const root = await mkdtemp(path.join(copies, 'app-'));
  const inCopy = (name: string) => path.join(root, name);
  for (const name of COPIED) await cp(name, inCopy(name));
  for (const name of LINKED) await symlink(path.resolve(name), inCopy(name));
  await writeFile(inCopy('.env'), settings.join('\n'));

  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const node = (command: string) =>
    promisify(execFile)(process.execPath, command.split(' '), {
      cwd: root,
      env,
    });

  return {
    prebuild: (platform: 'ios' | 'android' | 'all') =>
      node(`node_modules/expo/bin/cli prebuild --no-install -p ${platform}`),
    read: (name: string) => readFile(inCopy(name), 'utf8'),
    /** Asks as the Podfile does. */
    async pods() {
      const { stdout } = await node(
        'node_modules/expo/bin/autolinking react-native-config --json -p ios'
      );
      return Object.keys(JSON.parse(stdout).dependencies);
    },
  };
}

type App = Awaited<ReturnType<typeof appWith>>;

const iosLeavesOut = (modules: string) =>
  `use_expo_modules!(exclude: ${modules})`;
const androidLeavesOut = (modules: string) =>
  `expoAutolinking.exclude = ${modules}\nexpoAutolinking.useExpoModules()`;

describe('with the API, Apple, Google and the App Store set in .env', () => {
  let app: App;

  beforeAll(async () => {
    app = await appWith(API, APPLE, GOOGLE, APP_STORE);
    await app.prebuild('all');
  });

  test('iOS starts from a scene', async () => {
    expect(await app.read('ios/Lyrid/Info.plist')).toContain(
      'EXExpoAppSceneDelegate'
    );
    expect(await app.read('ios/Lyrid/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider'
    );
  });

  test("iOS links Google's pod", async () => {
    expect(await app.pods()).toContain(GOOGLE_POD);
  });

  test("a flow's link on the API's host opens the iOS app", async () => {
    expect(await app.read('ios/Lyrid/Lyrid.entitlements')).toContain(
      'applinks:api.example.com'
    );
  });

  test("a flow's link on the API's host opens the Android app", async () => {
    expect(
      await app.read('android/app/src/main/AndroidManifest.xml')
    ).toContain('android:host="api.example.com" android:pathPrefix="/f/"');
  });

  test('only iOS links the store module', async () => {
    expect(await app.read('ios/Podfile')).toContain(iosLeavesOut('[]'));
    expect(await app.read('android/settings.gradle')).toContain(
      androidLeavesOut("['store']")
    );
  });
});

describe("with Google Play and Google's button, but not Apple's", () => {
  let app: App;

  beforeAll(async () => {
    app = await appWith(GOOGLE, PLAY_STORE);
  });

  test('the iOS build stops, and names the setting', async () => {
    await expect(app.prebuild('ios')).rejects.toThrow(APPLE);
  });

  test('the Android build goes on, with the store module', async () => {
    await app.prebuild('android');
    expect(await app.read('android/settings.gradle')).toContain(
      androidLeavesOut('[]')
    );
  });
});

describe('with Google Play alone', () => {
  let app: App;

  beforeAll(async () => {
    app = await appWith(PLAY_STORE);
  });

  test("iOS leaves Google's pod out", async () => {
    const pods = await app.pods();
    expect(pods).toContain('react-native-svg');
    expect(pods).not.toContain(GOOGLE_POD);
  });

  test('iOS leaves the store module out', async () => {
    await app.prebuild('ios');
    expect(await app.read('ios/Podfile')).toContain(iosLeavesOut("['store']"));
  });
});
