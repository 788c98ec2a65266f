import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  inboxOf,
  itemsOf,
  minutesFromNow,
  shareFlow,
  textStep,
  uploadCover,
} from '../../../test/flows';
import { refusal } from '../../../test/http';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const SAVED_AT = minutesFromNow(-5);

let coach: TestUser, student: TestUser, shareId, seen, copy_proof;
beforeEach(async () => {
  [coach, student] = [await api.signIn('premium'), await api.signIn('free')];
  const { id } = await createFlow(coach, {
    description: 'Slowly',
    cover_key: await uploadCover(coach),
    music_url: 'https://youtu.be/abcdefghijk',
    items: [textStep('Intro'), ...itemsOf(api.poses.gazelle)],
  });
  await shareFlow(coach, id, student.email);
  [{ id: shareId, flow: seen, copy_proof }] = await inboxOf(student);
});

/** As the app sends it: the whole flow, with keys that the route has no use for. */
const copy = (fields?, user = student) =>
  user.post(`/shares/${shareId}/copy`, {
    ...seen,
    id: randomUUID(),
    share_count: 0,
    link_token: null,
    updated_at: SAVED_AT,
    ...fields,
  });

const asSeen = () => ({
  ...seen,
  id: expect.any(String),
  cover_key: expect.any(String),
  created_at: expect.any(String),
  updated_at: SAVED_AT,
  share_count: 0,
  link_token: null,
});

async function rewrite() {
  const { body } = await coach.put(`/flows/${seen.id}`, {
    title: 'Later',
    description: 'Later',
    cover_key: await uploadCover(coach),
    items: [
      { ...seen.items[0], cue: 'Later' },
      ...itemsOf(api.poses['heel-hang']),
    ],
    updated_at: minutesFromNow(0),
  });
  return body;
}

async function blockCoach() {
  const other = await shareFlow(
    coach,
    (await createFlow(coach)).id,
    student.email
  );
  await student.post(`/shares/${other.id}/report`);
}

const ENDINGS = [
  ['the sender revoked', () => coach.delete(`/shares/${shareId}`)],
  ['the recipient left', () => student.delete(`/shares/${shareId}`)],
  ['the recipient blocked the sender', blockCoach],
];

it.each([
  ['the sender rewrote the flow', rewrite],
  ['the sender deleted the flow', () => coach.delete(`/flows/${seen.id}`)],
  ...ENDINGS,
])('copies what the user saw before %s', async (_event, happen) => {
  await happen();
  expect((await copy()).body).toEqual(asSeen());
});

it('gives the copy the picture of a deleted flow', async () => {
  const { body: picture } = await student.get(`/media/${seen.cover_key}`);
  await coach.delete(`/flows/${seen.id}`);
  const { cover_key } = (await copy()).body;
  expect((await student.get(`/media/${cover_key}`)).body).toEqual(picture);
});

it('copies the rest when the cover has been swept away', async () => {
  await api.pool.query('DELETE FROM media WHERE key = $1', [seen.cover_key]);
  expect((await copy()).body).toEqual({ ...asSeen(), cover_key: null });
});

it('copies no other picture of the sender’s', async () => {
  const { cover_key } = await createFlow(coach, {
    cover_key: await uploadCover(coach),
  });
  expect((await copy({ cover_key })).body.cover_key).toBeNull();
});

it('copies a locked pose that was added while the share lasted', async () => {
  const { items } = await rewrite();
  await coach.delete(`/shares/${shareId}`);
  expect((await copy({ items })).body.items).toEqual(items);
});

it('refuses a locked pose that the flow never held', async () => {
  const items = itemsOf(api.poses['heel-hang']);
  expect(await copy({ items })).toMatchObject(refusal('premium_pose'));
});

it('refuses anyone but the recipient', async () => {
  for (const user of [coach, await api.signIn('premium')])
    expect(await copy({}, user)).toMatchObject(refusal('share_gone'));
});

it('holds the copy to the plan’s limit of flows', async () => {
  await createFlow(student);
  expect(await copy()).toMatchObject(refusal('flow_limit'));
});

it('lets any edit win over the copy, even one with an earlier stamp', async () => {
  const { id } = (await copy()).body;
  const edit = { title: 'Mine', items: [] };
  const { body } = await student.put(`/flows/${id}`, {
    ...edit,
    updated_at: minutesFromNow(-90),
  });
  expect(body).toMatchObject(edit);
});

describe('after the sender deleted their account', () => {
  beforeEach(() => coach.delete('/account'));

  it('copies what the user saw, given its proof', async () => {
    const { body } = await copy({ copy_proof });
    expect(body).toEqual({ ...asSeen(), cover_key: null });
  });

  it('refuses a copy with no proof', async () => {
    expect(await copy()).toMatchObject(refusal('share_gone'));
  });

  it('does not take the proof for other poses', async () => {
    const items = [...seen.items, ...itemsOf(api.poses['heel-hang'])];
    expect(await copy({ copy_proof, items })).toMatchObject(
      refusal('share_gone')
    );
  });

  it('does not take the proof from another user', async () => {
    const other = await api.signIn('free');
    expect(await copy({ copy_proof }, other)).toMatchObject(
      refusal('share_gone')
    );
  });
});

describe.each(ENDINGS)('a flow rewritten after %s', (_event, end) => {
  let later;
  beforeEach(async () => {
    await end();
    later = await rewrite();
    // Ending the share once more must not move its end.
    await student.post(`/shares/${shareId}/report`);
  });

  it('fills in nothing that the request leaves out', async () => {
    const items = [{ ...seen.items[0], cue: undefined }];
    const { body } = await copy({
      description: undefined,
      cover_key: undefined,
      items,
    });
    expect(body).toMatchObject({
      description: '',
      cover_key: null,
      items: [{ cue: null }],
    });
  });

  it('does not give its new cover to someone who has the key', async () => {
    const { body } = await copy({ cover_key: later.cover_key });
    expect(body.cover_key).toBeNull();
  });

  it('refuses its new locked pose like one that it never held', async () => {
    expect(await copy({ items: later.items })).toMatchObject(
      refusal('premium_pose')
    );
  });
});
