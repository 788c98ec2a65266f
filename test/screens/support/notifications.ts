import { jest } from '@jest/globals';
import { createStore } from 'zustand';

/** The system's side of notifications, under the release Push. */
export const tray = createStore(() => ({
  permission: 'undetermined',
  /** What the user answers when the system asks. */
  answer: 'granted',
  prompts: 0,
  badge: 0,
  tap: null as object | null,
}));

export function tapNotification(shareId: string) {
  const request = { identifier: shareId, content: { data: { shareId } } };
  tray.setState({ tap: { notification: { request } } });
}

async function getPermissionsAsync() {
  const status = tray.getState().permission;
  return { status, canAskAgain: status === 'undetermined' };
}

export const notifications = {
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(async () => {}),
  async dismissAllNotificationsAsync() {},
  getPermissionsAsync,
  requestPermissionsAsync() {
    const { permission, answer, prompts } = tray.getState();
    if (permission === 'undetermined')
      tray.setState({ permission: answer, prompts: prompts + 1 });
    return getPermissionsAsync();
  },
  async setBadgeCountAsync(badge: number) {
    if (tray.getState().permission === 'granted') tray.setState({ badge });
  },
  getLastNotificationResponse: () => tray.getState().tap,
  clearLastNotificationResponse: () => tray.setState({ tap: null }),
  addNotificationResponseReceivedListener: (hear: (tap: object) => void) => ({
    remove: tray.subscribe(({ tap }) => tap && hear(tap)),
  }),
};
