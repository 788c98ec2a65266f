import { useIsMutating, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/i18n';
import { reportError } from '@/services/reportError';
import type { PhotoSource } from '@/services/types';
import { showStorageFault, showToast } from '@/session/toast';
import type { Account } from '@/sync/account';
import { useMissingTopic } from '../useMissingTopic';
import { openDraft } from './useFlowDraft';

/** Holds the flow's id while the picker is open, as Android may kill the app behind it. */
const PICKING_FOR = 'cover-for';

const PICKING = ['pick-cover'];

interface CoverPicker {
  pick: (source: PhotoSource) => void;
  /** From opening the picker until the photo is cropped and on disk. */
  busy: boolean;
  /** The source that the phone has just refused. */
  denied: PhotoSource | undefined;
  acknowledgeDenial: () => void;
}

/** Puts a photo in the flow's draft. Anything short of success leaves the cover as it was. */
export function useCoverPicker(flowId: string): CoverPicker {
  const { photos } = useServices();
  const account = useAccount();
  const { fields } = account.drafts;

  const picking = useMutation({
    mutationKey: PICKING,
    async mutationFn(source: PhotoSource) {
      await fields.keep(PICKING_FOR, flowId);
      const pick = await photos.pickCover(source);
      if (pick.outcome === 'picked') await setCover(account, flowId, pick.uri);
      return pick.outcome;
    },
    onError: showUnreadablePhoto,
    onSettled: () => fields.discard(PICKING_FOR),
  });

  return {
    pick(source) {
      if (!picking.isPending) picking.mutate(source);
    },
    busy: picking.isPending,
    denied: picking.data === 'denied' ? picking.variables : undefined,
    acknowledgeDenial: picking.reset,
  };
}

/** A photo is being cropped, and is not in the draft yet. */
export function useIsPickingCover(): boolean {
  return useIsMutating({ mutationKey: PICKING }) > 0;
}

/** At launch, gives a photo that was picked while the app was dead to the flow that it was for. */
export function useRecoveredCover(): void {
  const { photos } = useServices();
  const account = useAccount();
  const hasFlows = !useMissingTopic(['flows']);

  useEffect(() => {
    async function recover(flowId: string): Promise<void> {
      account.drafts.fields.discard(PICKING_FOR);
      const pick = await photos.recoverCover();
      if (pick.outcome !== 'picked') return;
      if (!(await setCover(account, flowId, pick.uri))) return;
      showToast({
        kind: 'done',
        message: i18n.t('cover.recovered'),
        action: {
          label: i18n.t('common.open'),
          run: () => router.navigate(`/flow/${flowId}/edit`),
        },
      });
    }

    const flowId = account.drafts.fields.state.getState()[PICKING_FOR];
    if (flowId && hasFlows) recover(flowId).catch(showUnreadablePhoto);
  }, [account, photos, hasFlows]);
}

/** False if the disk would not take the photo. */
async function setCover(
  account: Account,
  flowId: string,
  uri: string
): Promise<boolean> {
  const key = await account.photos.add(uri).catch(showStorageFault);
  if (key) openDraft(account, flowId).change({ cover_key: key });
  return Boolean(key);
}

function showUnreadablePhoto(error: unknown): void {
  reportError(error, 'picking a cover');
  showToast({
    kind: 'problem',
    message: i18n.t('cover.failed'),
    detail: i18n.t('refusals.invalid_image'),
  });
}
