import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { AccountContext, useAccount } from '@/context/AccountContext';
import {
  PaywallReturnContext,
  type PaywallReturn,
} from '@/context/PaywallReturnContext';
import { useSession } from '@/context/SessionContext';
import { COVER_PHOTO } from '@/hooks/editor/coverPhoto';
import { ENTRY_PHOTO } from '@/hooks/log/entryPhoto';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useRecoveredPhoto } from '@/hooks/usePhotoPicker';
import { useIconBadge } from '@/hooks/sharing/useIconBadge';
import { useMailLanguage } from '@/hooks/sharing/useMailLanguage';
import { usePicturesAhead } from '@/hooks/shell/usePicturesAhead';
import { usePushDelivery } from '@/hooks/sharing/usePushDelivery';
import { useWaitingLink } from '@/hooks/sharing/useWaitingLink';
import { useRenewalReport } from '@/hooks/paywall/useRenewalReport';

const MODAL: NativeStackNavigationOptions = { presentation: 'modal' };
const SHEET: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [0.8, 1],
  sheetGrabberVisible: true,
  sheetCornerRadius: 4,
};

/** Every screen behind sign-in. A new user gets a new tree, so nothing of the last one shows. */
export default function AccountLayout(): ReactNode {
  const { user } = useStore(useSession().state);
  if (!user) return null;

  return (
    <AccountContext key={user.userId} value={user.account}>
      <QueryClientProvider client={user.account.queries}>
        <AccountStack />
        <BackgroundWork />
      </QueryClientProvider>
    </AccountContext>
  );
}

function AccountStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  const [paywallReturn] = useState((): PaywallReturn =>
    createStore(() => ({}))
  );

  return (
    <PaywallReturnContext value={paywallReturn}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={MODAL} />
        <Stack.Screen name="flow/[id]/poses" options={MODAL} />
        <Stack.Screen
          name="pose/[id]/photos"
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
        />
        <Stack.Screen
          name="flow/[id]/practice"
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="pose/[id]/add" options={SHEET} />
        <Stack.Screen name="flow/[id]/share" options={MODAL} />
      </Stack>
    </PaywallReturnContext>
  );
}

/** A component of its own, so that its renders are not the navigator's. */
function BackgroundWork(): null {
  const account = useAccount();
  useEffect(() => account.connect(), [account]);
  usePushDelivery();
  useWaitingLink();
  useIconBadge();
  useMailLanguage();
  usePicturesAhead();
  useRenewalReport();
  useRecoveredPhoto(COVER_PHOTO, !useMissingTopic(['flows']));
  useRecoveredPhoto(ENTRY_PHOTO);
  return null;
}
