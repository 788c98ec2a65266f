import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { useIsScreenReaderOn } from '@/hooks/useScreenReader';
import {
  hideToast,
  hideToastOfKind,
  toastStore,
  type Toast,
} from '@/session/toast';
import { ToastCard } from './ToastCard';

const GLANCE_MS = 3000;
const READ_MS = 7000;
/** With a screen reader, its button has to be found first. */
const FIND_MS = 60_000;

/** Shows each toast above the screens, reads it out, and takes it away. */
export function ToastHost(): ReactNode {
  const { toast, serial } = useStore(toastStore);
  const { screenReader } = useServices();
  const isReaderOn = useIsScreenReaderOn();
  const online = useOnline();

  useEffect(() => {
    if (online) hideToastOfKind('offline');
  }, [online]);

  useEffect(() => {
    if (!toast) return;
    const { message, detail, action } = toast;
    screenReader.say(
      [message, detail, action?.label].filter(Boolean).join('\n')
    );
  }, [screenReader, toast]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => hideToast(toast),
      timeOnShow(toast, isReaderOn)
    );
    return () => clearTimeout(timer);
  }, [toast, isReaderOn]);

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

function timeOnShow(
  { kind, action, detail }: Toast,
  isReaderOn: boolean
): number {
  if (action) return isReaderOn ? FIND_MS : READ_MS;
  return kind === 'done' && !detail ? GLANCE_MS : READ_MS;
}
