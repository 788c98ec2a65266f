import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AppTheme } from '@/components/shell/AppTheme';
import { ToastHost } from '@/components/shell/ToastHost';
import { SessionContext, useSession } from '@/context/SessionContext';
import { useLaunch } from '@/hooks/shell/useLaunch';
import { usePhoneLanguage } from '@/hooks/shell/usePhoneLanguage';
import { useUpdate } from '@/hooks/shell/useUpdate';
import { i18n } from '@/i18n';
import UpdateRequiredScreen from './UpdateRequiredScreen';

/** Draws nothing until the stored session is read, so the first frame has the right theme and language. */
export default function RootLayout(): ReactNode {
  const session = useLaunch();
  if (!session) return null;

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.publicQueries}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <AppTheme>
                <Gate />
                <ToastHost />
              </AppTheme>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

function Gate(): ReactElement {
  const signedIn = useStore(useSession().state, ({ user }) => user !== null);
  const update = useUpdate();
  usePhoneLanguage();
  if (update?.required)
    return <UpdateRequiredScreen storeUrl={update.store_url} />;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
