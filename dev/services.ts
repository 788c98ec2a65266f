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
  const { secrets, links, pictures, videoSource, switches } = device;
  const sessions = createSessionStore(secrets, AsyncStorage);

  return {
    apiUrl,
    platform,
    appVersion,
    secrets,
    links,
    pictures,
    videoSource,
    photos: withFakeAccess(device.photos, switches),
    billing: createFakeBilling({ switches, sessions, disk: AsyncStorage }),
    identityProviders: createFakeProviders(switches),
    push: device.createPush(phoneShelf(AsyncStorage), () =>
      apiOfStoredSession(apiUrl, sessions)
    ),
  };
}
