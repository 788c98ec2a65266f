import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { hideToast, toastStore } from '@/session/toast';
import { useOneTap } from '@/hooks/useOneTap';
import { MOTION_MS } from '@/motion/durations';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BellRing, CircleAlert, CircleCheck, WifiOff, X } from '../icons';
import { TapShield } from '../TapShield';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';

const LOOKS = {
  done: { icon: CircleCheck, tone: 'competent' },
  problem: { icon: CircleAlert, tone: 'danger' },
  offline: { icon: WifiOff, tone: 'muted' },
  share: { icon: BellRing, tone: 'accent' },
} as const;

/** Clears a screen's header, so that Back and Save stay in reach. */
const HEADER_HEIGHT = 64;

/** The current toast, if there is one, at the top of its window. */
export function ToastCard(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { toast } = useStore(toastStore);
  const press = useOneTap(() => {
    // First, since a deletion is confirmed as its toast goes.
    toast?.action?.run();
    if (toast) hideToast(toast);
  });
  if (!toast) return null;
  const { icon, tone } = LOOKS[toast.kind];

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_MS.toast)}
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
          onPress={press}
          className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-end gap-x-3 py-2 pl-3 active:opacity-60"
        >
          <Icon of={icon} tone={tone} />
          <TextColumn width={88}>
            <Text variant="strong">{toast.message}</Text>
            {toast.detail !== undefined && (
              <Text variant="small" tone="muted">
                {toast.detail}
              </Text>
            )}
          </TextColumn>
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
      <TapShield />
    </Animated.View>
  );
}
