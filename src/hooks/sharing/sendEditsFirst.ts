import { NoAnswer, NotSynced } from '@/rules/refusals';
import type { Account } from '@/sync/account';
import { isSent } from '@/sync/outbox';
import { changesName } from '@/sync/topics/profile';

/** Others must get the flow and its owner's name as they are now. Rejects while the server lacks either. */
export async function sendEditsFirst(
  account: Account,
  flowId: string
): Promise<void> {
  await account.send();
  const outbox = account.outbox.state.getState();
  if (!isSent(outbox, flowId)) throw new NotSynced();
  if (outbox.waiting.some(changesName))
    throw new NoAnswer('The name is not sent');
}
