import type { Api } from '@/api/client';
import { pickFlowFields } from '@/rules/flows/edits';
import type { Flow } from '@/rules/schemas/flow';
import type { Billing } from '@/services/types';
import { withFlow, without, withSeen } from './accountData';
import type { Cache } from './cache';
import type { Edit } from './edit';
import { isFinal, isGone, needsPremium } from './verdicts';

/**
 * Sends one edit and stores the server's answer. Sending it twice is harmless.
 *
 * Only a phone tells the server of a renewal. So an edit is refused for want of
 * Premium only once the server has seen the store's latest receipt.
 */
export async function deliver(
  edit: Edit,
  api: Api,
  cache: Cache,
  storeReceipt: Billing['getEntitlement']
): Promise<void> {
  try {
    await send(edit, api, cache);
  } catch (error) {
    // If this account never subscribed, the phone's receipt is someone else's.
    const subscribed = cache.data().me.entitlement.tier !== 'free';
    if (!needsPremium(error) || !subscribed) throw error;
    // A store that keeps failing must not hold up the edits behind this one.
    const proof = await storeReceipt().catch(() => null);
    if (!proof) throw error;

    const renewal: Edit = { kind: 'receipt', receipt: proof.receipt };
    await send(renewal, api, cache).catch(passOver(isFinal));
    await send(edit, api, cache);
  }
}

function send(edit: Edit, api: Api, cache: Cache): Promise<void> {
  const storeFlow = (request: Promise<Flow>): Promise<void> =>
    cache.update('flows', request, withFlow);

  switch (edit.kind) {
    case 'progress':
      return cache.update(
        'progress',
        api.changeProgress(edit.change),
        (rows, row) => ({ ...rows, [row.pose_id]: row })
      );
    case 'profile':
      return cache.update('me', api.changeProfile(edit.change), (_, me) => me);
    case 'createFlow':
      return storeFlow(api.createFlow(edit.flow));
    case 'changeFlow': {
      const { id, items, updated_at } = edit.flow;
      const onlyItems = edit.fields.every((field) => field === 'items');
      if (onlyItems)
        return storeFlow(api.replaceFlowItems(id, { items, updated_at }));
      const fields = pickFlowFields(edit.flow, edit.fields);
      return storeFlow(api.changeFlow(id, { ...fields, updated_at }));
    }
    case 'deleteFlow':
      return cache.update(
        'flows',
        api.deleteFlow(edit.flowId).catch(passOver(isGone)),
        (flows) => without(flows, edit.flowId)
      );
    case 'copyShare':
      return storeFlow(api.copyShare(edit.shareId, edit.flow.id));
    case 'seeShares':
      return cache.update('inbox', api.markSeen(edit.shareIds), (inbox) =>
        withSeen(inbox, edit.shareIds)
      );
    case 'leaveShare':
      return cache.update(
        'inbox',
        api.endShare(edit.shareId).catch(passOver(isGone)),
        (inbox) => without(inbox, edit.shareId)
      );
    case 'receipt':
      return cache.update(
        'me',
        api.reportReceipt(edit.receipt),
        (me, entitlement) => ({ ...me, entitlement })
      );
  }
}

function passOver(
  isExpected: (error: unknown) => boolean
): (error: unknown) => void {
  return (error) => {
    if (!isExpected(error)) throw error;
  };
}
