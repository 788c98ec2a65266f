import { i18n } from '@/i18n';
import { explainFailure } from '@/i18n/explain';
import { NoAnswer } from '@/rules/refusals';
import type { Account } from '@/sync/account';
import { isSent } from '@/sync/outbox';

class NotSynced extends NoAnswer {}

/** Others must get the flow and its owner's name as they are now. Rejects while the server lacks either. */
export async function sendEditsFirst(
  account: Account,
  flowId: string
): Promise<void> {
  await account.send();
  const outbox = account.outbox.state.getState();
  if (!isSent(outbox, flowId)) throw new NotSynced();
  if (!isSent(outbox, 'profile')) throw new NoAnswer('The name is not sent');
}

export function explainNotShared(error: unknown): string {
  return error instanceof NotSynced
    ? i18n.t('share.notSynced')
    : explainFailure(error);
}
