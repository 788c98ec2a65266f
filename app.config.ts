import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPodfile,
  withSettingsGradle,
} from 'expo/config-plugins';
import { version } from './package.json';
import english from './src/i18n/locales/en.json';
import colors from './src/theme/colors.json';

const APP_ID = 'app.lyrid';
const LOCALES = path.join(__dirname, 'src/i18n/locales');

/** Android's default of 6 is too little for the catalog, flows and unsent edits. */
const STORAGE_MEGABYTES = 200;

/** The stores want a number that rises with each release: 1.2.3 is 10203. */
const buildNumber = version
  .split('.')
  .reduce((number, part) => number * 100 + Number(part), 0);

const { ground, accent } = colors.dark;
const appleSignIn = process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true';
const googleWebClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const appStore = process.env.EXPO_PUBLIC_APP_STORE === 'true';
const playStore = process.env.EXPO_PUBLIC_PLAY_STORE === 'true';

/** A flow's link opens the app. Both systems verify that only over HTTPS. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
const flowLinks = apiUrl?.startsWith('https://')
  ? new URL(`${apiUrl}/f/`)
  : undefined;

/** The iOS permission prompts of each language, in English where it has none. */
function permissionPrompts(): ExpoConfig['locales'] {
  const files = readdirSync(LOCALES).filter((file) => file.endsWith('.json'));
  return Object.fromEntries(
    files.map((file) => {
      const locale = JSON.parse(readFileSync(path.join(LOCALES, file), 'utf8'));
      const prompts = { ...english.permissions, ...locale.permissions };
      const ios = {
        NSPhotoLibraryUsageDescription: escapeQuotes(prompts.photos),
        NSCameraUsageDescription: escapeQuotes(prompts.camera),
      };
      return [path.basename(file, '.json'), { ios }];
    })
  );
}

/** Expo writes a prompt between double quotes just as it is. */
function escapeQuotes(text: string): string {
  return text.replace(/["\\]/g, '\\$&');
}

const plugins: NonNullable<ExpoConfig['plugins']> = [
  'expo-router',
  'expo-background-task',
  // Built with Xcode 27, an app without the scene life cycle crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  'expo-localization',
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-image-picker',
    {
      photosPermission: english.permissions.photos,
      cameraPermission: english.permissions.camera,
      microphonePermission: false,
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: accent },
  ],
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 200, backgroundColor: ground },
  ],
];

if (googleIosClientId) {
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  plugins.push(['react-native-nitro-google-signin', { iosUrlScheme }]);
}

const app: ExpoConfig = {
  name: 'Lyrid',
  slug: 'lyrid',
  scheme: 'lyrid',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionPrompts(),
  plugins,
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    associatedDomains: flowLinks && [`applinks:${flowLinks.hostname}`],
    usesAppleSignIn: appleSignIn,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    intentFilters: flowLinks && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: {
          scheme: 'https',
          host: flowLinks.hostname,
          pathPrefix: flowLinks.pathname,
        },
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ground,
    },
    // A restored backup would give two phones one push token and one queue of edits.
    allowBackup: false,
    // The template and the libraries ask for these, for features that we do not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
};

function withLargerStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MEGABYTES)
    );
    return gradle;
  });
}

/** Merely installing their libraries claims Apple's push gateway and Apple sign-in. */
function withoutUnusedEntitlements(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    if (!appleSignIn)
      delete plist.modResults['com.apple.developer.applesignin'];
    return plist;
  });
}

/** App Review refuses Google's button without Apple's (guideline 4.8). As an iOS step, this lets Android build. */
function withSignInCheck(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plist) => {
    if (googleWebClientId && googleIosClientId && !appleSignIn)
      throw new Error(
        'On iOS, Google sign-in needs Apple sign-in beside it. Set EXPO_PUBLIC_APPLE_SIGN_IN=true, or leave out EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.'
      );
    return plist;
  });
}

/** Expo links all of modules/. A build that sells nothing leaves modules/store/ out. */
function withStoreIfSelling(config: ExpoConfig): ExpoConfig {
  const withPods = withPodfile(config, (podfile) => {
    podfile.modResults.contents = podfile.modResults.contents.replace(
      /use_expo_modules!.*/,
      `use_expo_modules!(exclude: [${appStore ? '' : "'store'"}])`
    );
    return podfile;
  });
  return withSettingsGradle(withPods, (settings) => {
    settings.modResults.contents = settings.modResults.contents.replace(
      /(expoAutolinking\.exclude = .*\n)?(?=expoAutolinking\.useExpoModules)/,
      `expoAutolinking.exclude = [${playStore ? '' : "'store'"}]\n`
    );
    return settings;
  });
}

export default withSignInCheck(
  withLargerStorage(withoutUnusedEntitlements(withStoreIfSelling(app)))
);
