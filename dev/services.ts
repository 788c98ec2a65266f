import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiOfStoredSession } from '@/api/storedSession';
import { appVersion, platform } from '@/services/install';
import type { Services } from '@/services/types';
import { createSessionStore } from '@/storage/sessionStore';
import { phoneShelf } from '@/storage/shelf';
import type { Device } from './device';
import { createFakeBilling } from './fakeBilling';
import { createFakeProviders } from './fakeIdentity';
import { withFakeAccess } from './fakePhotoAccess';

/** The device's own services, completed with stand-ins for the store, Apple and Google. */
export function createDevServices(apiUrl: string, device: Device): Services {
  const { switches, createPush, ...own } = device;
  const sessions = createSessionStore(own.secrets, AsyncStorage);

  return {
    ...own,
    apiUrl,
    platform,
    appVersion,
    photos: withFakeAccess(own.photos, switches),
    billing: createFakeBilling({ switches, sessions, disk: AsyncStorage }),
    identityProviders: createFakeProviders(switches),
    push: createPush(phoneShelf(AsyncStorage), () =>
      apiOfStoredSession(apiUrl, sessions)
    ),
  };
}
