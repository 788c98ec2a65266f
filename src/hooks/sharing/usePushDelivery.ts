import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';
import { useLinksFromOutside, useOpenShare } from '@/navigation/fromOutside';
import { usePushSetting } from './usePushSetting';

/** While signed in: registers this phone, shows a banner for each push, and follows taps. */
export function usePushDelivery(): void {
  const { push } = useServices();
  const { api, refetch } = useAccount();
  const { on } = usePushSetting();
  const openShare = useOpenShare();

  const { data: registered } = useQuery({
    queryKey: ['push-registration'],
    enabled: on,
    retry: true,
    async queryFn() {
      const device = await push.register();
      if (device) await api.registerDevice(device);
      return device !== null;
    },
  });

  useEffect(() => {
    if (!on || !registered) return undefined;
    return push.onReceive(({ share_id, sender_name, flow_title }) => {
      refetch('inbox');
      showToast({
        kind: 'share',
        message: i18n.t('push.title', { name: sender_name }),
        detail: flow_title,
        action: {
          label: i18n.t('common.open'),
          run: () => openShare(share_id),
        },
      });
    });
  }, [push, refetch, openShare, on, registered]);

  useLinksFromOutside();
}
