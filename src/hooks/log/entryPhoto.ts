import { router } from 'expo-router';
import { NEW_CLASS, withChange } from '@/rules/training/logDraft';
import type { Account } from '@/sync/account';
import type { PhotoUse } from '../usePhotoPicker';

function draftIdOf({ drafts }: Account, entryId: string): string {
  return entryId in drafts.log.state.getState() ? entryId : NEW_CLASS;
}

/** The entry must be in a draft before its photo is picked. */
export const ENTRY_PHOTO: PhotoUse = {
  shape: 'whole',
  pickingFor: 'photo-for',
  strings: 'log.photo',
  putInDraft(account, entryId, photo_key) {
    const { state, keep } = account.drafts.log;
    const draftId = draftIdOf(account, entryId);
    const draft = state.getState()[draftId];
    if (!draft) return;
    const entries = withChange(draft.entries, entryId, { photo_key });
    void keep(draftId, { ...draft, entries });
  },
  showDraft: (account, entryId) =>
    router.navigate(`/log/${draftIdOf(account, entryId)}`),
};
