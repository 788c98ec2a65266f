import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';
import type { PushPermission } from '@/services/types';
import { useShown } from '../useShown';

const queryKey = ['push-permission'];

interface PushSetting {
  /** Undefined until the phone has answered. */
  permission: PushPermission | undefined;
  /** The account wants pushes, and the phone allows them. */
  on: boolean;
  /** Turning it on is the only thing that ever prompts for permission. */
  turn: (on: boolean) => void;
}

export function usePushSetting(): PushSetting {
  const { push } = useServices();
  const { actions } = useAccount();
  const queries = useQueryClient();
  const wanted = useShown(({ me }) => me.profile.push_enabled);
  // Read again on each return to the app, which may be from the system's settings.
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => push.permission(),
    networkMode: 'always',
  });

  const { mutate: ask } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (answer) => queries.setQueryData(queryKey, answer),
    onError: () =>
      showToast({ kind: 'problem', message: i18n.t('problems.crashTitle') }),
  });

  return {
    permission,
    on: wanted && permission === 'granted',
    turn(on) {
      if (on !== wanted) actions.me.changeSettings({ push_enabled: on });
      if (on) ask();
    },
  };
}
