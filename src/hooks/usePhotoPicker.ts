import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/i18n';
import { reportError } from '@/services/reportError';
import type { PhotoShape, PhotoSource } from '@/services/types';
import { showStorageFault, showToast } from '@/session/toast';
import type { Account } from '@/sync/account';

const PICKING = ['pick-photo'];

/** What photos are picked for. A target is the id of the flow or entry that gets one. */
export interface PhotoUse {
  shape: PhotoShape;
  /** The field draft that holds the target while the picker is open, as Android may kill the app behind it. */
  pickingFor: string;
  /** Where its `failed` and `recovered` messages are. */
  strings: 'cover' | 'log.photo';
  putInDraft: (account: Account, target: string, key: string) => void;
  showDraft: (account: Account, target: string) => void;
}

export interface PhotoPicker {
  pick: (source: PhotoSource) => void;
  /** From opening the picker until the photo is scaled and on disk. */
  busy: boolean;
  /** The source that the phone has just refused. */
  denied: PhotoSource | undefined;
  acknowledgeDenial: () => void;
}

/** Puts a photo in the target's draft. Anything short of success leaves the draft as it was. */
export function usePhotoPicker(use: PhotoUse, target: string): PhotoPicker {
  const { photos } = useServices();
  const account = useAccount();
  const { fields } = account.drafts;

  const picking = useMutation({
    mutationKey: PICKING,
    async mutationFn(source: PhotoSource) {
      await fields.keep(use.pickingFor, target);
      const pick = await photos.pick(source, use.shape);
      if (pick.outcome === 'picked') await keep(account, use, target, pick.uri);
      return pick.outcome;
    },
    onError: (error) => showUnreadablePhoto(use, error),
    onSettled: () => fields.discard(use.pickingFor),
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

/** A photo is being scaled, and is not in its draft yet. */
export function useIsPickingPhoto(): boolean {
  return useIsMutating({ mutationKey: PICKING }) > 0;
}

/** At launch, once `isReady`, gives a photo that was picked while the app was dead to its target. */
export function useRecoveredPhoto(use: PhotoUse, isReady = true): void {
  const { photos } = useServices();
  const account = useAccount();

  useEffect(() => {
    async function recover(target: string): Promise<void> {
      account.drafts.fields.discard(use.pickingFor);
      const pick = await photos.recover(use.shape);
      if (pick.outcome !== 'picked') return;
      if (!(await keep(account, use, target, pick.uri))) return;
      showToast({
        kind: 'done',
        message: i18n.t(`${use.strings}.recovered`),
        action: {
          label: i18n.t('common.open'),
          run: () => use.showDraft(account, target),
        },
      });
    }

    const target = account.drafts.fields.state.getState()[use.pickingFor];
    if (target && isReady)
      recover(target).catch((error: unknown) =>
        showUnreadablePhoto(use, error)
      );
  }, [account, photos, use, isReady]);
}

/** False if the disk would not take the photo. */
async function keep(
  account: Account,
  use: PhotoUse,
  target: string,
  uri: string
): Promise<boolean> {
  const key = await account.photos.add(uri).catch(showStorageFault);
  if (key) use.putInDraft(account, target, key);
  return Boolean(key);
}

function showUnreadablePhoto({ strings }: PhotoUse, error: unknown): void {
  reportError(error, 'picking a photo');
  showToast({
    kind: 'problem',
    message: i18n.t(`${strings}.failed`),
    detail: i18n.t('refusals.invalid_image'),
  });
}
