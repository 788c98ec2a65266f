import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { inCatalogOrder, poseName } from '@/rules/catalog';
import { canUsePose } from '@/rules/plans';
import type { Pose } from '@/rules/schemas/pose';
import type { Status } from '@/rules/schemas/progress';
import { usePaywall } from '@/navigation/paywall';
import { useLanguage } from '../useLanguage';
import { useMissingTopic, type Missing } from '../useMissingTopic';
import { useShown } from '../useShown';

/** The published poses, in catalog order. */
export function usePoses(): Pose[] {
  const poses = useShown(({ catalog }) => catalog.poses);
  return useMemo(() => inCatalogOrder(Object.values(poses)), [poses]);
}

/** Undefined for a pose that is unknown or no longer published. */
export function usePose(id: string | null | undefined): Pose | undefined {
  const pose = useShown(({ catalog }) => catalog.poses[id ?? '']);
  return pose?.published ? pose : undefined;
}

/** The name in the user's language, or a placeholder. No pose is called withdrawn before the catalog has loaded. */
export function usePoseName(pose: Pose | undefined): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasCatalog = useStore(
    useAccount().loads,
    ({ catalog }) => catalog.isKnown
  );
  if (pose) return poseName(pose, language);
  return hasCatalog ? t('pose.unavailable') : '…';
}

/** Set until the phone has the user's progress, and the plan that says whether it may be changed. */
export function useMissingProgress(): Missing | undefined {
  return useMissingTopic(['me', 'progress']);
}

export function useStatus(poseId: string): Status | null {
  return useShown(({ progress }) => progress[poseId]?.status ?? null);
}

export function useIsLocked(pose: Pose | undefined): boolean {
  return useShown(
    ({ me }) =>
      pose !== undefined && !canUsePose(me.entitlement.tier, pose.difficulty)
  );
}

/** A locked pose opens the Paywall, unless a lapsed member has a status, note or name on it to read. */
export function useOpenPose(): (pose: Pose) => void {
  const { whenAllowed } = usePaywall();
  const { shown, drafts } = useAccount();
  return useCallback(
    ({ id, difficulty }) => {
      const { me, progress } = shown.getState();
      const hasOwnData = Boolean(
        progress[id]?.status ||
        progress[id]?.note ||
        progress[id]?.own_name ||
        progress[id]?.weak_side ||
        drafts.notes.state.getState()[id]
      );
      const opens = hasOwnData || canUsePose(me.entitlement.tier, difficulty);
      Keyboard.dismiss();
      whenAllowed(opens, { pose: id }, () => router.navigate(`/pose/${id}`));
    },
    [shown, drafts, whenAllowed]
  );
}
