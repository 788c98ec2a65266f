import { expect, test } from 'vitest';
import { flowsOf, itemsOf } from '../../../server/test/flows';
import { refuseWith } from './network';
import { flowContent } from './phone';
import { paidReceipt } from './receipts';
import { openStudio, progressOf } from './studio';

const { api, pose, member } = await openStudio();

/** The account has one flow, and the phone has yet to hear that Premium ran out. */
async function lapsedOffline() {
  const { user, phone } = await member();
  const flowId = phone.createFlow();
  await phone.settled();
  phone.goOffline();
  await api.setTier(user.id, 'lapsed');
  return { user, phone, flowId };
}

test('a refused edit is reported and undone', async () => {
  const { phone } = await lapsedOffline();
  phone.actions.progress.change(pose, { is_favorite: true });
  await phone.sync();
  expect(phone.refusals).toEqual(['premium_required']);
  expect(phone.shown.progress).toEqual({});
});

test('the edits behind a refused one still go', async () => {
  const { user, phone, flowId } = await lapsedOffline();
  phone.actions.progress.change(pose, { is_favorite: true });
  phone.changeFlow(flowId, { title: 'Showcase' });
  await phone.sync();
  expect(await flowsOf(user)).toMatchObject([{ title: 'Showcase' }]);
});

test('a refused note is still there as a draft after a restart', async () => {
  const { phone } = await lapsedOffline();
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await phone.sync();
  await phone.restart();
  expect(phone.noteDrafts).toEqual({ [pose]: 'Hips up' });
});

test('a refused flow is still there as a draft, as it was last saved', async () => {
  const { phone } = await lapsedOffline();
  const items = itemsOf(api.poses.mermaid);
  const id = phone.createFlow({ title: 'Second' });
  phone.changeFlow(id, { items });
  await phone.sync();
  await phone.restart();
  expect(phone.flowDrafts).toMatchObject({ [id]: { title: 'Second', items } });
});

test('a refusal does not write over a draft that was typed since', async () => {
  const { phone } = await lapsedOffline();
  const id = phone.createFlow({ title: 'Saved' });
  await phone.account.drafts.flows.keep(
    id,
    flowContent({ title: 'Typed since' })
  );
  await phone.sync();
  expect(phone.flowDrafts[id].title).toBe('Typed since');
});

test('a refused flow that was already deleted leaves no draft', async () => {
  const { phone } = await lapsedOffline();
  phone.actions.flows.remove(phone.createFlow());
  await phone.sync();
  expect(phone.flowDrafts).toEqual({});
  expect(phone.refusals).toEqual(['flow_limit']);
});

test('a receipt goes ahead of the edits that need it', async () => {
  const { user, phone } = await lapsedOffline();
  phone.actions.progress.change(pose, { status: 'mastered' });
  phone.actions.me.reportPurchase(paidReceipt());
  await phone.sync();
  expect((await progressOf(user))[pose].status).toBe('mastered');
});

test('a receipt is reported again after a failure and a restart', async () => {
  const { phone } = await member('free');
  phone.network.always(refuseWith('server_error'));
  phone.actions.me.reportPurchase(paidReceipt());
  await phone.settled();
  expect(phone.shown.me.entitlement.tier).toBe('free');

  await phone.restart();
  await phone.sync();
  expect(phone.shown.me.entitlement.tier).toBe('premium');
});

test('no edit is refused when the store renewed Premium while the phone was offline', async () => {
  const { user, phone } = await lapsedOffline();
  phone.store.getEntitlement = async () => ({ receipt: paidReceipt() });
  phone.actions.progress.change(pose, { status: 'mastered' });
  await phone.sync();
  expect((await progressOf(user))[pose].status).toBe('mastered');
  expect(phone.refusals).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('No store'))],
  ['holds a bad receipt', async () => ({ receipt: 'refunded' })],
])('a refusal keeps its reason when the store %s', async (_, answer) => {
  const { phone } = await lapsedOffline();
  phone.store.getEntitlement = answer;
  phone.actions.progress.change(pose, { status: 'mastered' });
  await phone.sync();
  expect(phone.refusals).toEqual(['premium_required']);
});

test("an account that never subscribed does not take the phone's receipt", async () => {
  const { phone } = await member('free');
  phone.store.getEntitlement = async () => ({ receipt: paidReceipt() });
  phone.createFlow();
  phone.createFlow();
  await phone.sync();
  expect(phone.refusals).toEqual(['flow_limit']);
  expect(phone.shown.me.entitlement.tier).toBe('free');
});
