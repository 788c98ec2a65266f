import { createStore, type StoreApi } from 'zustand';
import { platform } from '@/services/install';
import {
  messageOf,
  type AnyPush,
  type PushTarget,
} from '@/services/push/message';
import type { Receiver } from '@/services/push/receiver';
import type { Push } from '@/services/types';
import type { Switches } from './switches';

interface PushRecord {
  /** What the server has sent to this install, oldest first. */
  sends: AnyPush[];
  badge: number;
}

export interface FakePush extends Push {
  record: StoreApi<PushRecord>;
  /** Acts as a tap on the system notification for the last send. */
  tapLastNotification: () => void;
}

/** Fakes the permission, the tray and the badge. The pushes really come from the API. */
export function createFakePush(
  switches: Switches,
  receiver: Receiver
): FakePush {
  const record = createStore<PushRecord>(() => ({ sends: [], badge: 0 }));
  const openers = new Set<(target: PushTarget) => void>();

  function recordSend(push: AnyPush): void {
    const { sends } = record.getState();
    if (!sends.includes(push)) record.setState({ sends: [...sends, push] });
  }

  return {
    record,
    permission: async () => switches.getState().notifications,
    async requestPermission() {
      const { notifications, notificationPrompt } = switches.getState();
      if (notifications !== 'askable') return notifications;
      const answer = notificationPrompt === 'allow' ? 'granted' : 'denied';
      switches.setState({ notifications: answer });
      return answer;
    },
    async register() {
      if (switches.getState().notifications !== 'granted') return null;
      return { token: await receiver.token(), platform };
    },
    async unregister() {
      await receiver.forget();
      record.setState(record.getInitialState());
    },
    onReceive: (callback) =>
      receiver.onReceive((push) => {
        if (switches.getState().notifications !== 'granted') return;
        recordSend(push);
        callback(push);
      }),
    onInboxChange: receiver.onInboxChange,
    onOpen(callback) {
      openers.add(callback);
      return () => openers.delete(callback);
    },
    setBadge: async (badge) => record.setState({ badge }),
    tapLastNotification() {
      const last = record.getState().sends.at(-1);
      if (last) for (const open of openers) open(messageOf(last).target);
    },
  };
}
