import type { Api } from '@/api/client';
import { pickFlowFields } from '@/rules/flowEdits';
import type { Flow } from '@/rules/schemas/flow';
import { withFlow, without, withSeen } from './accountData';
import type { Cache } from './cache';
import type { Edit } from './edit';

/** Sends one edit and stores the server's answer. Sending it twice is harmless. */
export async function deliver(
  edit: Edit,
  api: Api,
  cache: Cache
): Promise<void> {
  const storeFlow = (flow: Flow): Promise<void> =>
    cache.update('flows', (flows) => withFlow(flows, flow));

  switch (edit.kind) {
    case 'progress': {
      const row = await api.changeProgress(edit.change);
      return cache.update('progress', (rows) => ({
        ...rows,
        [row.pose_id]: row,
      }));
    }
    case 'profile': {
      const me = await api.changeProfile(edit.change);
      return cache.update('me', () => me);
    }
    case 'createFlow':
      return storeFlow(await api.createFlow(edit.flow));
    case 'changeFlow': {
      const { id, items, updated_at } = edit.flow;
      const onlyItems = edit.fields.every((field) => field === 'items');
      if (onlyItems)
        return storeFlow(await api.replaceFlowItems(id, { items, updated_at }));
      return storeFlow(
        await api.changeFlow(id, {
          ...pickFlowFields(edit.flow, edit.fields),
          updated_at,
        })
      );
    }
    case 'deleteFlow':
      await api.deleteFlow(edit.flowId);
      return cache.update('flows', (flows) => without(flows, edit.flowId));
    case 'copyShare':
      return storeFlow(await api.copyShare(edit.shareId, edit.flow.id));
    case 'seeShares':
      await api.markSeen(edit.shareIds);
      return cache.update('inbox', (inbox) => withSeen(inbox, edit.shareIds));
    case 'leaveShare':
      await api.endShare(edit.shareId);
      return cache.update('inbox', (inbox) => without(inbox, edit.shareId));
    case 'receipt': {
      const entitlement = await api.reportReceipt(edit.receipt);
      return cache.update('me', (me) => ({ ...me, entitlement }));
    }
  }
}
