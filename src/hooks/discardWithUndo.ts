import { offerUndo } from '@/session/toast';
import { i18n } from '@/i18n';
import type { Drafts } from '@/sync/drafts';

/** Undo brings `draft` back. */
export function discardWithUndo<Draft>(
  drafts: Drafts<Draft>,
  id: string,
  draft: Draft
): void {
  drafts.discard(id);
  offerUndo(i18n.t('drafts.discarded'), () => void drafts.keep(id, draft));
}
