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

const GOOGLE = `
EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID=1-web.apps.googleusercontent.com
EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID=1-ios.apps.googleusercontent.com
`;
const APPLE = 'EXPO_PUBLIC_APPLE_SIGN_IN=true';
const APP_STORE = 'EXPO_PUBLIC_APP_STORE=true';
const PLAY_STORE = 'EXPO_PUBLIC_PLAY_STORE=true';
const GOOGLE_POD = 'react-native-nitro-google-signin';

const copies = await mkdtemp(path.join(tmpdir(), 'lyrid-native-'));
afterAll(() => rm(copies, { recursive: true }));

/** A copy of the app whose only settings are in its .env. */
async function appWith(dotEnv: string) {
  const root = await mkdtemp(path.join(copies, 'app-'));
  const inCopy = (name: string) => path.join(root, name);
  for (const name of COPIED) await cp(name, inCopy(name));
  for (const name of LINKED) await symlink(path.resolve(name), inCopy(name));
  await writeFile(inCopy('.env'), dotEnv);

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

describe('the iOS project, with Apple and Google set in .env', () => {
  let app: Awaited<ReturnType<typeof appWith>>;

  beforeAll(async () => {
    app = await appWith(GOOGLE + APPLE);
    await app.prebuild('ios');
  });

  test('starts from a scene', async () => {
    expect(await app.read('ios/Lyrid/Info.plist')).toContain(
      'EXExpoAppSceneDelegate'
    );
    expect(await app.read('ios/Lyrid/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider'
    );
  });

  test("links Google's pod", async () => {
    expect(await app.pods()).toContain(GOOGLE_POD);
  });
});

test("with no settings, iOS leaves Google's pod out", async () => {
  const pods = await (await appWith('')).pods();
  expect(pods).toContain('react-native-svg');
  expect(pods).not.toContain(GOOGLE_POD);
});

describe("with Google's button and not Apple's", () => {
  test('the iOS build stops, and names the setting', async () => {
    const app = await appWith(GOOGLE);
    await expect(app.prebuild('ios')).rejects.toThrow(APPLE);
  });

  test('the Android build goes on', async () => {
    const app = await appWith(GOOGLE);
    await app.prebuild('android');
    expect(await app.read('android/app/build.gradle')).toContain('app.lyrid');
  });
});

describe("a flow's link on the API's host", () => {
  const API = 'EXPO_PUBLIC_API_URL=https://api.example.com/';

  test('opens the iOS app', async () => {
    const app = await appWith(API);
    await app.prebuild('ios');
    expect(await app.read('ios/Lyrid/Lyrid.entitlements')).toContain(
      'applinks:api.example.com'
    );
  });

  test('opens the Android app', async () => {
    const app = await appWith(API);
    await app.prebuild('android');
    expect(
      await app.read('android/app/src/main/AndroidManifest.xml')
    ).toContain('android:host="api.example.com" android:pathPrefix="/f/"');
  });
});

test.each([
  [APP_STORE, '[]', "['store']"],
  [PLAY_STORE, "['store']", '[]'],
])(
  '%s links the store module on that platform alone',
  async (setting, leftOutOfIos, leftOutOfAndroid) => {
    const app = await appWith(setting);
    await app.prebuild('all');
    expect(await app.read('ios/Podfile')).toContain(
      `use_expo_modules!(exclude: ${leftOutOfIos})`
    );
    expect(await app.read('android/settings.gradle')).toContain(
      `expoAutolinking.exclude = ${leftOutOfAndroid}\nexpoAutolinking.useExpoModules()`
    );
  }
);
