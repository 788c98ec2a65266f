import { expect, test, vi } from 'vitest';
import { flowsOf, itemsOf, minutesFromNow } from '../../../server/test/flows';
import { describeEdit } from '../edits';
import { flowAfter } from '../topics/flows';
import { refuseWith } from './network';
import { flowContent } from './phone';
import { openStudio, progressOf } from './studio';

const { api, pose, member, lapsedOffline } = await openStudio();

async function withRefusedNote() {
  const { user, phone } = await lapsedOffline();
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await phone.sync();
  return { user, phone };
}

test('a refused edit is no longer shown as saved', async () => {
  const { phone } = await withRefusedNote();
  expect(phone.shown.progress).toEqual({});
});

test('a refused edit is listed with its reason, after a restart too', async () => {
  const { phone } = await withRefusedNote();
  await phone.restart();
  expect(phone.notSaved).toMatchObject([
    { reason: 'premium_required', edits: [{ change: { note: 'Hips up' } }] },
  ]);
});

test('a refused edit is not sent again unasked', async () => {
  const { phone } = await withRefusedNote();
  await phone.restart();
  await phone.sync();
  expect(phone.refusals).toEqual(['premium_required']);
});

test('the edits behind a refused one still go', async () => {
  const { user, phone, flowId } = await lapsedOffline();
  phone.actions.progress.change(pose, { is_favorite: true });
  phone.changeFlow(flowId, { title: 'Showcase' });
  await phone.sync();
  expect(await flowsOf(user)).toMatchObject([{ title: 'Showcase' }]);
});

test("one pose's refused edits are one row that words each", async () => {
  const { phone } = await lapsedOffline();
  phone.actions.progress.change(pose, { status: 'mastered' });
  phone.actions.progress.change(pose, { is_favorite: true });
  await phone.sync();
  expect(phone.notSaved.map(({ edits }) => edits.map(describeEdit))).toEqual([
    [
      { poseId: pose, lines: ['Status: Mastered'] },
      { poseId: pose, lines: ['Added to favorites'] },
    ],
  ]);
});

test('what was tracked offline while paid is accepted after Premium has ended', async () => {
  const { user, phone } = await member();
  phone.goOffline();
  phone.actions.progress.change(pose, { status: 'mastered' });
  vi.setSystemTime(minutesFromNow(10));
  await api.pool.query(
    'UPDATE entitlements SET expires_at = $2 WHERE user_id = $1',
    [user.id, minutesFromNow(-5)]
  );
  await phone.sync();
  expect((await progressOf(user))[pose].status).toBe('mastered');
});

test('renewing sends refused edits again, with their original stamps', async () => {
  const { user, phone } = await withRefusedNote();
  const { change } = phone.notSaved[0].edits[0];
  await api.setTier(user.id, 'premium');
  await phone.sync();
  expect((await progressOf(user))[pose]).toMatchObject(change);
  expect(phone.notSaved).toEqual([]);
});

test('a refused note that is sent again does not replace a newer one', async () => {
  const { user, phone } = await withRefusedNote();
  await api.setTier(user.id, 'premium');
  await user.put('/progress', {
    pose_id: pose,
    note: 'Newer',
    updated_at: minutesFromNow(0),
  });
  await phone.sync();
  expect(phone.shown.progress[pose].note).toBe('Newer');
});

test('trying again saves an edit whose obstacle is gone', async () => {
  const { user, phone, flowId } = await lapsedOffline();
  phone.createFlow({ title: 'Second' });
  await phone.sync();
  phone.actions.flows.remove(flowId);
  await phone.settled();

  phone.account.outbox.retry(phone.notSaved[0]);
  await phone.settled();
  expect(await flowsOf(user)).toMatchObject([{ title: 'Second' }]);
});

test('a discarded edit stays gone', async () => {
  const { phone } = await withRefusedNote();
  phone.account.outbox.discard(phone.notSaved[0]);
  await phone.restart();
  expect([...phone.notSaved, ...phone.waiting]).toEqual([]);
});

test('the edits of a refused new flow share its reason, and do not call it deleted', async () => {
  const { phone } = await lapsedOffline();
  const id = phone.createFlow({ title: 'Second' });
  phone.changeFlow(id, { items: itemsOf(api.poses.mermaid) });
  await phone.sync();
  expect(phone.notSaved).toMatchObject([
    {
      reason: 'flow_limit',
      edits: [{ kind: 'createFlow' }, { kind: 'changeFlow' }],
    },
  ]);
});

test('a cue on a step whose addition was refused arrives with it', async () => {
  const { user, phone, flowId } = await lapsedOffline();
  const [item] = itemsOf(api.poses.gazelle);
  phone.changeFlow(flowId, { items: [item] });
  phone.changeFlow(flowId, { items: [{ ...item, cue: 'Hold' }] });
  await phone.sync();

  await api.setTier(user.id, 'premium');
  await phone.sync();
  expect(await flowsOf(user)).toMatchObject([{ items: [{ cue: 'Hold' }] }]);
});

test("a refused edit and that flow's draft are both kept", async () => {
  const { phone } = await member();
  const id = phone.createFlow();
  await phone.settled();
  const draft = {
    ...flowContent({ title: 'Typed since' }),
    changed: ['title'],
  };
  await phone.account.drafts.flows.keep(id, draft);
  phone.network.next(`PUT /flows/${id}`, refuseWith('too_many_items'));
  phone.changeFlow(id, { description: 'Slowly' });
  await phone.settled();

  expect(phone.flowDrafts).toEqual({ [id]: draft });
  expect(phone.notSaved).toMatchObject([
    { edits: [{ flow: { description: 'Slowly' } }] },
  ]);
});

test('a refused flow that was already deleted is not listed', async () => {
  const { phone } = await lapsedOffline();
  phone.actions.flows.remove(phone.createFlow());
  await phone.sync();
  expect([phone.refusals, phone.notSaved]).toEqual([[], []]);
});

test("a deleted flow's row holds a step that was refused before its last edit", async () => {
  const { user, phone, flowId } = await lapsedOffline();
  const items = itemsOf(api.poses.gazelle);
  phone.changeFlow(flowId, { items });
  await phone.sync();
  await user.delete(`/flows/${flowId}`);
  phone.changeFlow(flowId, { title: 'Showcase' });
  await api.setTier(user.id, 'premium');
  await phone.sync();

  expect(phone.notSaved.map(({ edits }) => flowAfter(edits))).toMatchObject([
    { title: 'Showcase', items },
  ]);
});
