import { isRunningInExpoGo } from 'expo';
import { platform } from '@/services/install';
import { keepAwake } from '@/services/keepAwake';
import { links } from '@/services/links';
import { photoFolderOf } from '@/services/photos/photoFolder';
import { photos } from '@/services/photos/photos';
import { createPictures } from '@/services/pictures';
import { printer } from '@/services/printer';
import { prompt } from '@/services/push/notifications';
import { createPush } from '@/services/push/push';
import { createScreenReader } from '@/services/screenReader';
import { secrets } from '@/services/secrets';
import { shareSheet } from '@/services/shareSheet';
import { videoSource } from '@/services/videoSource';
import { voice } from '@/services/voice';
import type { Device } from './device';
import { createSwitches } from './switches';

/** The release services. Only a debug build runs the background check: Expo Go has none. */
export const device: Device = {
  switches: createSwitches(),
  secrets,
  links,
  shareSheet,
  printer,
  pictures: createPictures(),
  videoSource,
  voice,
  screenReader: createScreenReader(),
  keepAwake,
  photos,
  photoFolderOf,
  createPush(shelf, connect) {
    const push = createPush({ platform, shelf, connect });
    // In Android's Expo Go, every call about a notification channel throws.
    return isRunningInExpoGo() ? { ...push, requestPermission: prompt } : push;
  },
};
