import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { SharePush } from '@/rules/schemas/device';
import type { PushPermission } from '../types';

const CHANNEL = 'shares';

export async function permission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows no prompt until a channel exists.
  await nameChannel();
  return prompt();
}

export async function prompt(): Promise<PushPermission> {
  return toPermission(await Notifications.requestPermissionsAsync());
}

// Android says "denied" before it has ever asked, so `canAskAgain` decides.
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Creates Android's channel, or renames it in the current language. */
async function nameChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Without this, the system hides a notification that lands just as the app opens. */
export function showEvenInFront(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function show(push: SharePush): Promise<void> {
  await nameChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: push.id,
    content: {
      title: i18n.t('push.title', { name: push.sender_name }),
      body: push.flow_title,
      data: { shareId: push.share_id },
      sound: true,
    },
    trigger: { channelId: CHANNEL },
  });
}

export function onOpen(callback: (shareId: string) => void): () => void {
  let lastHeard: string | undefined;

  function hear(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const shareId = content.data?.shareId;
    if (identifier === lastHeard || typeof shareId !== 'string') return;
    lastHeard = identifier;
    callback(shareId);
  }

  // The tap that launched the app may come by either way, or by both.
  const taps = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => taps.remove();
}

export async function setBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

export async function clear(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  await setBadge(0);
}
