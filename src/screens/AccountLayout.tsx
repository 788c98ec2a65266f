import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { AccountContext, useAccount } from '@/context/AccountContext';
import { useSession } from '@/context/SessionContext';
import { useIconBadge } from '@/hooks/sharing/useIconBadge';
import { usePicturesAhead } from '@/hooks/shell/usePicturesAhead';
import { usePushDelivery } from '@/hooks/sharing/usePushDelivery';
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
  const animation = useReducedMotion() ? 'fade' : 'default';
  if (!user) return null;

  return (
    <AccountContext key={user.userId} value={user.account}>
      <QueryClientProvider client={user.account.cache.client}>
        <Stack screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="paywall" options={MODAL} />
          <Stack.Screen name="add-poses" options={MODAL} />
          <Stack.Screen
            name="pose/[id]/photos"
            options={{ presentation: 'fullScreenModal', animation: 'fade' }}
          />
          <Stack.Screen name="pose/[id]/add" options={SHEET} />
          <Stack.Screen name="flow/[id]/share" options={SHEET} />
        </Stack>
        <BackgroundWork />
      </QueryClientProvider>
    </AccountContext>
  );
}

/** A component of its own, so that its renders are not the navigator's. */
function BackgroundWork(): null {
  const account = useAccount();
  useEffect(() => account.connect(), [account]);
  usePushDelivery();
  useIconBadge();
  usePicturesAhead();
  useRenewalReport();
  return null;
}
