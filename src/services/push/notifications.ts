import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { PushPermission } from '../types';
import {
  messageOf,
  pushTargetSchema,
  type AnyPush,
  type PushTarget,
} from './message';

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

export async function show(push: AnyPush): Promise<void> {
  const { title, body, target } = messageOf(push);
  await nameChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: push.id,
    content: { title, body, data: target, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

export function onOpen(callback: (target: PushTarget) => void): () => void {
  let lastHeard: string | undefined;

  function hear(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const target = pushTargetSchema.safeParse(content.data).data;
    if (identifier === lastHeard || !target) return;
    lastHeard = identifier;
    callback(target);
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
