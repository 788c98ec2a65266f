import clsx from 'clsx';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LegalLinks } from '@/components/LegalLinks';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { CodeForm } from '@/components/welcome/CodeForm';
import { EmailForm } from '@/components/welcome/EmailForm';
import { ProviderButtons } from '@/components/welcome/ProviderButtons';
import {
  askForCode,
  forgetAttempt,
  keepAddress,
  signInAttempt,
} from '@/session/signInAttempt';

/** Signing in and signing up are one step. The picture takes whatever height the form leaves. */
export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const step = useStore(signInAttempt, (attempt) => attempt.step);
  useEffect(() => forgetAttempt, []);

  return (
    <Screen onStage>
      <ScrollBody
        hero={
          <View
            className={clsx(
              'grow-[100] bg-stage',
              step === 'code' ? 'min-h-28' : 'min-h-52'
            )}
          >
            <Image
              source={require('../../assets/welcome.webp')}
              accessibilityLabel=""
              contentFit="contain"
              contentPosition="top"
              style={StyleSheet.absoluteFill}
            />
          </View>
        }
      >
        <View className="items-center pt-4">
          <Text role="heading" variant="wordmark" tone="accent">
            LYRID
          </Text>
          <Text tone="muted" className="text-center">
            {t('welcome.tagline')}
          </Text>
        </View>
        <View className="gap-3">
          {step === 'code' ? (
            <CodeForm />
          ) : (
            <>
              <EmailForm onEdit={keepAddress} onSent={askForCode} />
              <ProviderButtons />
              <View>
                <TextButton
                  label={t('welcome.haveCode')}
                  onPress={() => askForCode()}
                />
                <LegalLinks note={t('welcome.consent')} />
              </View>
            </>
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
