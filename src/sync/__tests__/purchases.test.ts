import { expect, test } from 'vitest';
import { flowsOf } from '../../../server/test/flows';
import { hang, refuseWith } from './network';
import { paidReceipt } from './receipts';
import { openStudio, progressOf } from './studio';

const { pose, member, lapsedOffline } = await openStudio();

test('a purchase is reported again after a failure and a restart', async () => {
  const { phone } = await member('free');
  phone.network.always(refuseWith('server_error'));
  phone.actions.me.reportPurchase(paidReceipt());
  await phone.settled();
  expect(phone.shown.me.entitlement.tier).toBe('free');

  await phone.restart();
  await phone.sync();
  expect(phone.shown.me.entitlement.tier).toBe('premium');
});

test('a purchase that gets no answer holds up no edit', async () => {
  const { user, phone } = await member('free');
  phone.network.next('POST /entitlement', hang);
  phone.actions.me.reportPurchase(paidReceipt());
  const id = phone.createFlow();
  await phone.account.send();
  expect(await flowsOf(user)).toMatchObject([{ id }]);
});

test('a purchase fetches the catalog anew', async () => {
  const { phone } = await member('free');
  phone.network.requests.length = 0;
  phone.actions.me.reportPurchase(paidReceipt());
  await phone.settled();
  expect(phone.network.requests).toContain('GET /poses');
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

test("a lapsed member's edits do not take the subscription of the phone's owner", async () => {
  const receipt = paidReceipt();
  const { user: buyer } = await member('free');
  await buyer.post('/entitlement', { receipt });
  const { phone } = await lapsedOffline();
  phone.store.getEntitlement = async () => ({ receipt });
  phone.actions.progress.change(pose, { status: 'mastered' });
  await phone.sync();
  expect(phone.refusals).toEqual(['premium_required']);
  expect((await buyer.get('/me')).body.entitlement.tier).toBe('premium');
});
