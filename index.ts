import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent, requireOptionalNativeModule } from 'expo';
import { createElement } from 'react';
import { apiOfStoredSession } from '@/api/storedSession';
import { App } from '@/App';
import { createBilling } from '@/services/billing';
import { configuredProviders } from '@/services/identity/providers';
import { appVersion, platform } from '@/services/install';
import { keepAwake } from '@/services/keepAwake';
import { links } from '@/services/links';
import { photoFolderOf } from '@/services/photos/photoFolder';
import { photos } from '@/services/photos/photos';
import { createPictures } from '@/services/pictures';
import { printer } from '@/services/printer';
import { createPush } from '@/services/push/push';
import { createScreenReader } from '@/services/screenReader';
import { secrets } from '@/services/secrets';
import { shareSheet } from '@/services/shareSheet';
import type { Services } from '@/services/types';
import { reportUncaughtErrors } from '@/services/uncaughtErrors';
import { videoSource } from '@/services/videoSource';
import { voice } from '@/services/voice';
import { createSessionStore } from '@/storage/sessionStore';
import { phoneShelf } from '@/storage/shelf';

reportUncaughtErrors();

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
if (!apiUrl) throw new Error('The app was built without EXPO_PUBLIC_API_URL.');

const sessions = createSessionStore(secrets, AsyncStorage);

const services: Services = {
  apiUrl,
  platform,
  appVersion,
  secrets,
  links,
  shareSheet,
  printer,
  pictures: createPictures(),
  videoSource,
  voice,
  screenReader: createScreenReader(),
  keepAwake,
  billing: createBilling(requireOptionalNativeModule('LyridStore'), {
    platform,
    sessions,
    disk: AsyncStorage,
  }),
  photos,
  photoFolderOf,
  push: createPush({
    platform,
    shelf: phoneShelf(AsyncStorage),
    connect: () => apiOfStoredSession(apiUrl, sessions),
  }),
  identityProviders: configuredProviders(platform, {
    appleSignIn: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
};

registerRootComponent(() => createElement(App, { services }));
