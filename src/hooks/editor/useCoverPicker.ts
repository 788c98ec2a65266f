import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';
import { explainFailure } from '@/i18n/explain';
import { Refusal } from '@/rules/refusals';
import type { CoverPick, PhotoSource } from '@/services/types';

export interface CoverPicker {
  pick: (source: PhotoSource) => void;
  /** From opening the picker until the photo is uploaded. */
  busy: boolean;
  /** The source that the phone has just refused. */
  denied: PhotoSource | undefined;
  acknowledgeDenial: () => void;
}

interface CoverPickerOptions {
  /** Runs before the picker opens, as Android may kill the app behind it. */
  beforePicking: () => Promise<void>;
  /** Only a draft takes up the photo picked then. Any other flow is not the one it was for. */
  resumesDraft: boolean;
  onUploaded: (key: string) => void;
}

/** Picks a photo and uploads it. Anything short of success leaves the cover as it was. */
export function useCoverPicker({
  beforePicking,
  resumesDraft,
  onUploaded,
}: CoverPickerOptions): CoverPicker {
  const { photos } = useServices();
  const folder = useAccount().photos;
  const [denied, setDenied] = useState<PhotoSource>();

  const { mutate: upload, isPending } = useMutation({
    async mutationFn(picking: Promise<CoverPick>) {
      const pick = await picking.catch(() =>
        Promise.reject(new Refusal('invalid_image'))
      );
      return pick.outcome === 'picked' ? folder.add(pick.uri) : null;
    },
    onSuccess: (key) => key !== null && onUploaded(key),
    onError: (error) =>
      showToast({
        kind: 'problem',
        message: i18n.t('cover.failed'),
        detail: explainFailure(error),
      }),
  });

  useEffect(() => {
    if (resumesDraft) upload(photos.recoverCover());
  }, [resumesDraft, upload, photos]);

  async function open(source: PhotoSource): Promise<CoverPick> {
    await beforePicking();
    const pick = await photos.pickCover(source);
    if (pick.outcome === 'denied') setDenied(source);
    return pick;
  }

  return {
    pick(source) {
      if (!isPending) upload(open(source));
    },
    busy: isPending,
    denied,
    acknowledgeDenial: () => setDenied(undefined),
  };
}
