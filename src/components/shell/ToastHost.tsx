import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { hideToast, toastStore, type Toast } from '@/context/toast';
import { DURATION } from '@/motion/durations';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BellRing, CircleAlert, CircleCheck, WifiOff, X } from '../icons';
import { Text } from '../Text';

const LOOKS = {
  done: { icon: CircleCheck, tone: 'competent' },
  problem: { icon: CircleAlert, tone: 'danger' },
  offline: { icon: WifiOff, tone: 'muted' },
  share: { icon: BellRing, tone: 'accent' },
} as const;

const GLANCE_MS = 3000;
const READ_MS = 7000;
/** Clears a screen's header, so that Back and Save stay in reach. */
const HEADER_HEIGHT = 64;

export function ToastHost(): ReactNode {
  const { toast, serial } = useStore(toastStore);
  if (!toast) return null;

  const card = <ToastCard key={serial} toast={toast} />;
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

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { icon, tone } = LOOKS[toast.kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${toast.message}\n${toast.detail ?? ''}`
    );
    const timer = setTimeout(
      () => hideToast(toast),
      toast.kind === 'done' && !toast.action ? GLANCE_MS : READ_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATION.settle)}
      style={{
        position: 'absolute',
        top: top + HEADER_HEIGHT,
        left: 16,
        right: 16,
      }}
    >
      <View
        role="alert"
        className={`flex-row items-center rounded border-2 border-b-4 bg-panel border-${tone}`}
      >
        <Pressable
          role="button"
          onPress={() => {
            hideToast(toast);
            toast.action?.run();
          }}
          className="min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-60"
        >
          <Icon of={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="strong">{toast.message}</Text>
            {toast.detail !== undefined && (
              <Text variant="small" tone="muted">
                {toast.detail}
              </Text>
            )}
          </View>
          {toast.action && (
            <Text variant="label" tone="accent">
              {toast.action.label}
            </Text>
          )}
        </Pressable>
        <IconButton
          bare
          icon={X}
          label={t('common.dismiss', { title: toast.message })}
          onPress={() => hideToast(toast)}
        />
      </View>
    </Animated.View>
  );
}
