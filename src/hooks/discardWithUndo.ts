import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';
import type { Drafts } from '@/sync/drafts';

/** Undo brings `draft` back. */
export function discardWithUndo<Draft>(
  drafts: Drafts<Draft>,
  id: string,
  draft: Draft
): void {
  drafts.discard(id);
  const run = (): void => void drafts.keep(id, draft);
  showToast({
    kind: 'done',
    message: i18n.t('drafts.discarded'),
    action: { label: i18n.t('common.undo'), run },
  });
}
