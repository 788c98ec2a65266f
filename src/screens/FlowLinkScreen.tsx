import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from '@/context/SessionContext';
import { i18n } from '@/i18n';
import { Refusal } from '@/rules/refusals';
import { linkTokenSchema } from '@/rules/schemas/link';
import { showFailure, showToast } from '@/session/toast';

/** Where a flow's link lands, signed in or not. It leaves the token for `useWaitingLink`, and steps aside. */
export default function FlowLinkScreen(): null {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { state, waitingLink } = useSession();

  useFocusEffect(
    useCallback(() => {
      const { user } = state.getState();
      if (router.canGoBack()) router.back();
      else router.replace(user ? '/' : '/welcome');

      if (!linkTokenSchema.safeParse(token).success)
        return showFailure(new Refusal('link_gone'));
      waitingLink.setState({ token });
      if (!user)
        showToast({ kind: 'share', message: i18n.t('link.signInFirst') });
    }, [state, waitingLink, token])
  );
  return null;
}
