import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useOnline } from '@/hooks/useOnline';
import { hideToast, hideToastOfKind, toastStore } from '@/session/toast';
import { ToastCard } from './ToastCard';

const GLANCE_MS = 3000;
const READ_MS = 7000;

/** Shows each toast above the screens, reads it out, and takes it away. */
export function ToastHost(): ReactNode {
  const { toast, serial } = useStore(toastStore);
  const online = useOnline();

  useEffect(() => {
    if (online) hideToastOfKind('offline');
  }, [online]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      `${toast.message}\n${toast.detail ?? ''}`
    );
    const timer = setTimeout(
      () => hideToast(toast),
      toast.kind === 'done' && !toast.action ? GLANCE_MS : READ_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const card = <ToastCard key={serial} />;
  if (Platform.OS !== 'ios') return card;
  // iOS presents sheets above the root view. An overlay mounted now is above them.
  return (
    <FullWindowOverlay
      key={serial}
      unstable_accessibilityContainerViewIsModal={false}
    >
      {card}
    </FullWindowOverlay>
  );
}
