import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { usePaywall } from '@/navigation/paywall';
import { useMissingProgress, usePoseName } from '@/hooks/poses/usePoses';
import { useOneTap } from '@/hooks/useOneTap';
import { useShown, useTier } from '@/hooks/useShown';
import { canTrackProgress } from '@/rules/plans';
import type { Pose } from '@/rules/schemas/pose';
import { Icon } from '../Icon';
import { Heart, Lock } from '../icons';

/** It reads its own state, so a tap re-renders this heart and nothing else. */
export function FavoriteButton({
  pose,
  framed,
}: {
  pose: Pose;
  /** Without a frame it keeps to its corner, clear of a card's picture. */
  framed?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const { actions } = useAccount();
  const name = usePoseName(pose);
  const favorite = useShown(
    ({ progress }) => progress[pose.id]?.is_favorite ?? false
  );
  const allowed = canTrackProgress(useTier());
  const toggle = (): void =>
    actions.progress.change(pose.id, { is_favorite: !favorite });
  const press = useOneTap(
    () => whenAllowed(allowed, { lock: 'progress' }, toggle),
    allowed
  );
  // An empty heart would say that the pose is no favorite.
  if (useMissingProgress()) return null;

  return (
    <Pressable
      role="checkbox"
      aria-checked={favorite}
      aria-label={t('pose.favorite', { name })}
      accessibilityHint={allowed ? undefined : t('paywall.needsPremium')}
      onPress={press}
      className={clsx(
        'h-11 w-11 active:opacity-60',
        framed
          ? 'items-center justify-center rounded border border-line bg-panel'
          : 'items-end p-1.5'
      )}
    >
      <Icon
        of={Heart}
        size={framed ? 22 : 18}
        tone={favorite ? 'advanced' : 'ink'}
        filled={favorite}
      />
      {!allowed && (
        <View
          className={clsx(
            'absolute rounded-sm bg-panel p-0.5',
            framed ? 'bottom-1.5 right-1.5' : 'right-0.5 top-4'
          )}
        >
          <Icon of={Lock} size={11} tone="accent" />
        </View>
      )}
    </Pressable>
  );
}
