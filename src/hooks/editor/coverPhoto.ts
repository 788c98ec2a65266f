import { router } from 'expo-router';
import type { PhotoUse } from '../usePhotoPicker';
import { openDraft } from './useFlowDraft';

export const COVER_PHOTO: PhotoUse = {
  shape: 'cover',
  pickingFor: 'cover-for',
  strings: 'cover',
  putInDraft: (account, flowId, cover_key) =>
    openDraft(account, flowId).change({ cover_key }),
  showDraft: (_account, flowId) => router.navigate(`/flow/${flowId}/edit`),
};
