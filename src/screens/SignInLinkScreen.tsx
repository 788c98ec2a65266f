import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyRound } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { EmailForm } from '@/components/welcome/EmailForm';
import { SwitchAccount } from '@/components/welcome/SwitchAccount';
import { useSession } from '@/context/SessionContext';
import { useCodeSignIn } from '@/hooks/welcome/useSignIn';
import { explainFailure } from '@/i18n/explain';
import { wasRefused } from '@/rules/refusals';
import { askForCode } from '@/session/signInAttempt';
import { showToast } from '@/session/toast';

/** Where the mailed link lands. A second link starts afresh. */
export default function SignInLinkScreen(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen>
      <ScrollBody>
        <SignInWith key={code} code={code} />
      </ScrollBody>
    </Screen>
  );
}

/** If someone is signed in it asks first: a stranger's link must not switch accounts. */
function SignInWith({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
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

  function awaitNewLink(address: string): void {
    if (user) showToast({ kind: 'done', message: t('welcome.resent') });
    else askForCode(address);
    leave();
  }

  if (error) {
    const isDead = wasRefused(error, 'invalid_code');
    return (
      <EmptyState
        icon={KeyRound}
        title={t('signIn.failed')}
        body={isDead ? t('signIn.dead') : explainFailure(error)}
      >
        {isDead ? (
          <EmailForm onSent={awaitNewLink} />
        ) : (
          <Button label={t('common.retry')} onPress={() => signIn(code)} />
        )}
        <Button variant="secondary" label={t('common.back')} onPress={leave} />
      </EmptyState>
    );
  }
  if (user && status === 'idle')
    return (
      <SwitchAccount
        account={user.account}
        onSwitch={() => signIn(code)}
        onCancel={leave}
      />
    );
  return <EmptyState icon={KeyRound} title={t('signIn.working')} />;
}
