import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { askForAddress, signInAttempt } from '@/session/signInAttempt';
import { showFailure, showToast } from '@/session/toast';
import { whenOnline } from '@/hooks/useOnline';
import { useFailureFor } from '@/hooks/welcome/useFailureFor';
import { useCodeSignIn, useMagicLink } from '@/hooks/welcome/useSignIn';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Field } from '../Field';
import { KeyRound } from '../icons';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** For mail that is read on another device. On this one, its link signs in by itself. */
export function CodeForm(): ReactElement {
  const { t } = useTranslation();
  const { sentTo: address, waiting } = useStore(signInAttempt);
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn();
  const magicLink = useMagicLink();
  const failure = useFailureFor(code, signIn);

  function submit(): void {
    if (!signIn.isPending) whenOnline(() => signIn.mutate(code));
  }

  function resend(to: string): void {
    if (magicLink.isPending) return;
    magicLink.mutate(to, {
      onSuccess() {
        signIn.reset();
        showToast({ kind: 'done', message: t('welcome.resent') });
      },
      onError: showFailure,
    });
  }

  return (
    <>
      {waiting && (
        <Text variant="strong" className="text-center">
          {t('welcome.confirmOnce')}
        </Text>
      )}
      {address !== undefined && (
        <Announcement className="text-center">
          {t('welcome.sent', { address })}
        </Announcement>
      )}
      <Field
        labelHidden
        label={t('welcome.code')}
        placeholder={t('welcome.code')}
        icon={KeyRound}
        value={code}
        onChangeText={setCode}
        error={failure}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('welcome.signIn')}
        busy={signIn.isPending}
        onPress={submit}
      />
      <View className="flex-row flex-wrap justify-center gap-x-6">
        {address !== undefined && (
          <TextButton
            label={t('welcome.resend')}
            onPress={() => whenOnline(() => resend(address))}
          />
        )}
        <TextButton
          label={t(address ? 'welcome.otherAddress' : 'common.back')}
          onPress={askForAddress}
        />
      </View>
    </>
  );
}
