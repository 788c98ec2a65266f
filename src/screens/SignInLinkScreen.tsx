import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyRound } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useSession } from '@/context/SessionContext';
import { useCodeSignIn } from '@/hooks/welcome/useSignIn';
import { explainFailure } from '@/i18n/explain';

/** Where the mailed link lands. If someone is signed in it asks first: a stranger's link must not switch accounts. */
export default function SignInLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const { state } = useSession();
  const { user } = useStore(state);
  const { mutate: signIn, status, error } = useCodeSignIn();
  const leave = (): void => router.dismissTo(user ? '/' : '/welcome');

  useEffect(() => {
    if (!state.getState().user) signIn(code);
  }, [state, signIn, code]);

  useEffect(() => {
    if (status === 'success') router.dismissTo('/');
  }, [status]);

  function content(): ReactElement {
    if (error) {
      return (
        <EmptyState
          icon={KeyRound}
          title={t('signIn.failed')}
          body={explainFailure(error)}
        >
          <Button label={t('common.back')} onPress={leave} />
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={() => signIn(code)}
          />
        </EmptyState>
      );
    }
    if (user && status === 'idle') {
      const address = user.account.shown.getState().me.profile.email;
      return (
        <EmptyState
          icon={KeyRound}
          title={t('signIn.switchTitle')}
          body={t('signIn.switchBody', { address })}
        >
          <Button label={t('signIn.switch')} onPress={() => signIn(code)} />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={leave}
          />
        </EmptyState>
      );
    }
    return <EmptyState icon={KeyRound} title={t('signIn.working')} />;
  }

  return (
    <Screen>
      <ScrollBody>{content()}</ScrollBody>
    </Screen>
  );
}
