import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { speak } from '@/i18n';
import { languageFor } from '@/i18n/phoneLanguage';
import type { PhonePlatform } from '@/rules/schemas/device';
import type { Inbox } from '@/rules/schemas/share';
import { unreadCount } from '@/rules/sharing/inbox';
import { APPEARANCE } from '@/storage/preferences';
import type { Shelf } from '@/storage/shelf';
import { reportError } from '../reportError';
import type { Push } from '../types';
import type { PushApi } from './collector';
import * as notifications from './notifications';
import { createReceiver } from './receiver';

const TASK = 'lyrid-check-for-pushes';

/** The shortest interval that either system grants. */
const CHECK_EVERY_MINUTES = 15;

interface InboxApi {
  inbox: () => Promise<Inbox>;
}

interface PushOptions {
  platform: PhonePlatform;
  /** The phone's shelf. */
  shelf: Shelf;
  /** The API as the signed-in user, or null when there is none. */
  connect: () => Promise<(PushApi & InboxApi) | null>;
}

/**
 * Push with no gateway: the phone collects from our own server. Call this while
 * the entry point loads, since the system runs the background task with no screen.
 */
export function createPush({ platform, shelf, connect }: PushOptions): Push {
  const receiver = createReceiver(shelf, connect);
  let signOuts = 0;

  async function checkInBackground(): Promise<void> {
    const signOutsBefore = signOuts;
    if ((await notifications.permission()) !== 'granted') return;
    speak(languageFor((await APPEARANCE.read(shelf)).language));
    if ((await receiver.check(notifications.show)) === 0) return;

    // Counted afresh: Android forgets the badge's number along with the process.
    const inbox = await (await connect())?.inbox();
    if (!inbox || signOuts !== signOutsBefore) return;
    await notifications.setBadge(unreadCount(inbox));
  }

  notifications.showEvenInFront();
  defineTask(TASK, async () => {
    try {
      await checkInBackground();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error, 'the background check');
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  return {
    permission: notifications.permission,
    requestPermission: notifications.requestPermission,
    onOpen: notifications.onOpen,
    setBadge: notifications.setBadge,
    onReceive: receiver.onReceive,
    onInboxChange: receiver.onInboxChange,
    async register() {
      if ((await notifications.permission()) !== 'granted') return null;
      await BackgroundTask.registerTaskAsync(TASK, {
        minimumInterval: CHECK_EVERY_MINUTES,
      });
      return { token: await receiver.token(), platform };
    },
    async unregister() {
      signOuts += 1;
      await receiver.forget().finally(notifications.clear);
      await BackgroundTask.unregisterTaskAsync(TASK);
    },
  };
}
