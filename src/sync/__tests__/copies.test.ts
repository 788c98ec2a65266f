import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  flowsOf,
  itemsOf,
  minutesFromNow,
  uploadCover,
} from '../../../server/test/flows';
import { uriOfJpeg } from './memoryPhotos';
import { refuseWith } from './network';
import { aMinutePasses, openStudio } from './studio';

const { api, member, shareWith } = await openStudio();
const { mermaid: free, gazelle: locked } = api.poses;

/** A free user saves a copy of a flow whose cover the phone has kept. */
async function copiedOffline(pose = locked, cached = {}) {
  const { user, phone } = await member('free');
  const { coach, flow } = await shareWith(user, { items: itemsOf(pose) });
  const cover_key = await uploadCover(coach);
  await coach.put(`/flows/${flow.id}`, {
    cover_key,
    updated_at: minutesFromNow(0),
  });
  const { body: jpeg } = await user.get(`/media/${cover_key}`);
  phone.pictures.set(cover_key, uriOfJpeg(jpeg));
  await phone.refetch('inbox');

  phone.goOffline();
  const [share] = phone.shown.inbox.shares;
  const flowId = randomUUID();
  phone.actions.flows.copyShare({ ...share, ...cached }, flowId);
  return { user, phone, coach, share, flowId };
}

test.each([
  [
    'edits the flow',
    (coach, { flow }) =>
      coach.put(`/flows/${flow.id}`, {
        title: 'Changed',
        items: [],
        updated_at: minutesFromNow(0),
      }),
  ],
  ['revokes the share', (coach, { id }) => coach.delete(`/shares/${id}`)],
  ['deletes the flow', (coach, { flow }) => coach.delete(`/flows/${flow.id}`)],
  ['deletes their account', (coach) => coach.delete('/account')],
])(
  'a copy saved offline is what the user saw, though the sender then %s',
  async (_, act) => {
    const { user, phone, coach, share } = await copiedOffline();
    expect((await act(coach, share)).status).toBeLessThan(300);
    await phone.sync();
    expect(await flowsOf(user)).toMatchObject([
      {
        title: 'Homework',
        cover_key: expect.any(String),
        items: [{ pose_id: locked.id }],
      },
    ]);
  }
);

test('a copy whose cover the server still has uploads nothing', async () => {
  const { phone } = await copiedOffline();
  await phone.sync();
  expect(phone.network.requests).not.toContain('POST /media');
});

test('a copy that is renamed offline keeps its new name', async () => {
  const { user, phone, flowId } = await copiedOffline();
  phone.changeFlow(flowId, { title: 'My version' });
  aMinutePasses();
  await phone.sync();
  expect(await flowsOf(user)).toMatchObject([{ title: 'My version' }]);
});

describe("once the sender's account is gone, a copy", () => {
  test('gets its cover from the phone, after a restart too', async () => {
    const { user, phone, coach } = await copiedOffline(free);
    await coach.delete('/account');
    phone.pictures.clear();
    await phone.restart();
    await phone.sync();
    const [{ cover_key }] = await flowsOf(user);
    expect((await user.get(`/media/${cover_key}`)).status).toBe(200);
  });

  test('does not get back a cover that the user removed', async () => {
    const { user, phone, coach, flowId } = await copiedOffline(free);
    phone.changeFlow(flowId, { cover_key: null });
    await coach.delete('/account');
    await phone.sync();
    expect(await flowsOf(user)).toMatchObject([{ cover_key: null }]);
  });

  test('that the user has deleted leaves nothing under Not saved', async () => {
    const { phone, coach, flowId } = await copiedOffline(free);
    phone.actions.flows.remove(flowId);
    await coach.delete('/account');
    await phone.sync();
    expect(phone.notSaved).toEqual([]);
  });

  test('whose cover is refused has only that listed under Not saved', async () => {
    const { phone, coach } = await copiedOffline(free);
    await coach.delete('/account');
    phone.network.next('POST /media', refuseWith('too_many_covers'));
    await phone.sync();
    expect(phone.notSaved).toMatchObject([
      { edits: [{ kind: 'changeFlow', fields: ['cover_key'] }] },
    ]);
  });

  test('with no proof, as older versions stored it, is an ordinary new flow', async () => {
    const { user, phone, coach } = await copiedOffline(free, {
      copy_proof: undefined,
    });
    await coach.delete('/account');
    await phone.sync();
    expect(await flowsOf(user)).toMatchObject([{ title: 'Homework' }]);
  });
});
