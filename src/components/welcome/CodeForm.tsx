import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showFailure, showToast } from '@/session/toast';
import { whenOnline } from '@/hooks/useOnline';
import { useCodeSignIn, useMagicLink } from '@/hooks/welcome/useSignIn';
import { explainFailure } from '@/i18n/explain';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Field } from '../Field';
import { KeyRound } from '../icons';
import { TextButton } from '../TextButton';

interface CodeFormProps {
  /** Unknown when the app was closed since the mail was asked for. */
  address?: string;
  onChangeAddress: () => void;
}

/** For mail that is read on another device. On this one, its link signs in by itself. */
export function CodeForm({
  address,
  onChangeAddress,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn();
  const magicLink = useMagicLink();

  function submit(): void {
    if (!signIn.isPending) whenOnline(() => signIn.mutate(code));
  }

  function resend(to: string): void {
    if (magicLink.isPending) return;
    magicLink.mutate(to, {
      onSuccess: () =>
        showToast({ kind: 'done', message: t('welcome.resent') }),
      onError: showFailure,
    });
  }

  return (
    <>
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
        error={
          signIn.error && signIn.variables === code
            ? explainFailure(signIn.error)
            : undefined
        }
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
          onPress={onChangeAddress}
        />
      </View>
    </>
  );
}
