import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/i18n';
import {
  routeOf,
  useLinksFromOutside,
  useOpenPush,
} from '@/navigation/fromOutside';
import { messageOf, type AnyPush } from '@/services/push/message';
import { showToast } from '@/session/toast';
import type { Account } from '@/sync/account';
import { useOnline } from '../useOnline';
import { usePushSetting } from './usePushSetting';

/** While signed in: registers this phone, keeps the inbox live, shows a banner for each push, and follows taps. */
export function usePushDelivery(): void {
  const { push, screenReader } = useServices();
  const account = useAccount();
  const { on } = usePushSetting();
  const online = useOnline();
  const route = usePathname();
  const open = useOpenPush();

  useQuery({
    queryKey: ['push-registration'],
    enabled: on,
    retry: true,
    async queryFn() {
      const device = await push.register();
      if (device) await account.api.registerDevice(device);
      return device !== null;
    },
  });

  const showBanner = useEffectEvent((received: AnyPush) => {
    if (!on) return;
    const { title, body, target } = messageOf(received);
    // There the banner would cover the very row that it tells of.
    if (route === '/inbox' || route === routeOf(target))
      return screenReader.say(`${title}\n${body}`);
    showToast({
      kind: 'share',
      message: title,
      detail: body,
      action: { label: i18n.t('common.open'), run: () => open(target) },
    });
  });

  useEffect(() => {
    if (!online) return undefined;
    const stops = [
      push.onReceive((received) => showBanner(received)),
      push.onInboxChange(() => fetchInbox(account)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [push, account, online]);

  useLinksFromOutside();
}

async function fetchInbox({ loads, refresh }: Account): Promise<void> {
  // A first fetch is joined, not restarted, and may have begun before the change.
  if (!loads.getState().inbox.isKnown) await refresh(['inbox']);
  await refresh(['inbox']);
}
