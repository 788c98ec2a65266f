import { afterEach, beforeEach, expect, test } from 'vitest';
import { flowsOf, textStep } from '../../../server/test/flows';
import { stalledCount, unsyncedCount } from '../outbox';
import { uriOfJpeg } from './memoryPhotos';
import { pass, refuseWith } from './network';
import type { Phone } from './phone';
import { openStudio, progressOf } from './studio';

const { api, pose, member } = await openStudio();

// A fault that the server does not expect, and so answers with 500.
beforeEach(async () => {
  await api.pool.query(
    "ALTER TABLE flows ADD CONSTRAINT poison CHECK (title NOT LIKE 'Poison%') NOT VALID"
  );
});
afterEach(mendServer);

async function mendServer() {
  await api.pool.query('ALTER TABLE flows DROP CONSTRAINT IF EXISTS poison');
}

async function keepTrying(phone: Phone, beforeEachTry = () => {}) {
  for (let tries = 0; tries < 4; tries++) {
    beforeEachTry();
    await phone.settled();
  }
}

async function withStuckFlow() {
  const { user, phone } = await member();
  const flowId = phone.createFlow({ title: 'Poison' });
  await keepTrying(phone);
  return { user, phone, flowId };
}

test('an edit that always gets a 500 holds up no unrelated one', async () => {
  const { user, phone } = await member();
  phone.createFlow({ title: 'Poison' });
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await keepTrying(phone);
  expect((await progressOf(user))[pose]?.note).toBe('Hips up');
});

test('a stuck edit is listed with those that build on it', async () => {
  const { phone, flowId } = await withStuckFlow();
  phone.changeFlow(flowId, { description: 'Slowly' });
  await phone.settled();
  expect(phone.notSaved).toMatchObject([
    {
      reason: 'server_error',
      edits: [{ kind: 'createFlow' }, { kind: 'changeFlow' }],
    },
  ]);
});

test('a stuck edit counts as one unsynced change', async () => {
  const { phone } = await withStuckFlow();
  expect(unsyncedCount(phone.account.outbox.state.getState())).toBe(1);
});

test('a stuck flow with a stuck cover counts as one unsynced change', async () => {
  const { phone } = await member();
  const fail = () =>
    phone.network.next('POST /media', (forward) => {
      fail();
      return refuseWith('server_error')(forward);
    });
  fail();
  const cover_key = await phone.photos.add(uriOfJpeg(Buffer.from('photo')));
  phone.createFlow({ title: 'Poison', cover_key });
  await keepTrying(phone);
  expect(unsyncedCount(phone.account.outbox.state.getState())).toBe(1);
});

test('only the edit behind a stuck one is counted as waiting', async () => {
  const { phone } = await member();
  const flowId = phone.createFlow({ title: 'Showcase' });
  phone.changeFlow(flowId, { title: 'Poison' });
  phone.changeFlow(flowId, { description: 'Slowly' });
  await keepTrying(phone);
  expect(stalledCount(phone.account.outbox.state.getState())).toBe(1);
});

test('a stuck edit is still shown', async () => {
  const { phone } = await withStuckFlow();
  expect(phone.shown.flows).toMatchObject([{ title: 'Poison' }]);
});

test('stuck edits arrive unasked and in order once the server is mended', async () => {
  const { user, phone, flowId } = await withStuckFlow();
  const step = textStep('Intro');
  phone.changeFlow(flowId, { items: [step] });
  phone.changeFlow(flowId, { items: [{ ...step, cue: 'Slowly' }] });
  await phone.settled();

  await mendServer();
  await phone.settled();
  expect(await flowsOf(user)).toMatchObject([{ items: [{ cue: 'Slowly' }] }]);
  expect(phone.notSaved).toEqual([]);
});

test('a deletion does not overtake its stuck flow', async () => {
  const { user, phone, flowId } = await withStuckFlow();
  phone.actions.flows.remove(flowId);
  await phone.settled();
  await mendServer();
  await phone.settled();
  expect(await flowsOf(user)).toEqual([]);
});

test('deleting a stuck flow leaves nothing to send', async () => {
  const { phone, flowId } = await withStuckFlow();
  phone.actions.flows.remove(flowId);
  await phone.settled();
  expect(phone.waiting).toEqual([]);
});

test('one stuck edit does not keep another from its next try', async () => {
  const { user, phone } = await withStuckFlow();
  const fail = () =>
    phone.network.next('PUT /progress', refuseWith('server_error'));
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await keepTrying(phone, fail);
  expect(phone.notSaved).toHaveLength(2);

  await keepTrying(phone);
  expect((await progressOf(user))[pose]?.note).toBe('Hips up');
});

test('a stuck edit can be tried again at once', async () => {
  const { user, phone } = await withStuckFlow();
  await mendServer();
  phone.account.outbox.retry(phone.notSaved[0]);
  await phone.account.send();
  expect(await flowsOf(user)).toHaveLength(1);
});

test("discarding a stuck edit lets its flow's other edits go", async () => {
  const { user, phone } = await member();
  const flowId = phone.createFlow({ title: 'Showcase' });
  phone.changeFlow(flowId, { title: 'Poison' });
  phone.changeFlow(flowId, { description: 'Slowly' });
  await keepTrying(phone);

  phone.account.outbox.discard(phone.notSaved[0]);
  await phone.allSent();
  expect(await flowsOf(user)).toMatchObject([
    { title: 'Showcase', description: 'Slowly' },
  ]);
});

test.each([
  ['is down', undefined],
  ['is read-only', 'GET /flows'],
  ['has the table locked', 'GET /health'],
])('no edit is stuck while the database %s', async (_, workingRoute) => {
  const { phone } = await member();
  phone.network.always(refuseWith('server_error'));
  phone.createFlow();
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await keepTrying(phone, () => phone.network.next(workingRoute, pass));

  expect(phone.notSaved).toEqual([]);
  expect(phone.network.requests).not.toContain('PUT /progress');
});
