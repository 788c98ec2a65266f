import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  inboxOf,
  itemsOf,
  minutesFromNow,
  shareFlow,
  uploadCover,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { newAddress } from '../../../test/users';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let coach: TestUser, student: TestUser, flow, share;
beforeEach(async () => {
  coach = await api.signIn('premium', { name: 'Coach' });
  student = await api.signIn('free');
  flow = await createFlow(coach, {
    cover_key: await uploadCover(coach),
    music_url: 'https://youtu.be/abcdefghijk',
    items: [{ ...itemsOf(api.poses.gazelle)[0], cue: 'Slowly' }],
  });
  share = await shareFlow(coach, flow.id, student.email);
});

const copy = (id = randomUUID()) =>
  student.post(`/shares/${share.id}/copy`, { id });
const shareAnother = async () =>
  shareFlow(coach, (await createFlow(coach)).id, student.email);

describe('the inbox', () => {
  it('holds the flow and the sender’s name, and nothing else of theirs', async () => {
    await shareFlow(coach, flow.id, newAddress());
    expect(await inboxOf(student)).toEqual([
      {
        id: share.id,
        copy_proof: expect.any(String),
        sender_name: 'Coach',
        created_at: share.created_at,
        seen_at: null,
        message: null,
        revision: expect.any(Number),
        opened_revision: expect.any(Number),
        reply_count: 0,
        flow: { ...flow, share_count: undefined, link_token: undefined },
      },
    ]);
  });

  it('shows later edits', async () => {
    await coach.put(`/flows/${flow.id}`, {
      title: 'Showcase',
      items: [],
      updated_at: minutesFromNow(0),
    });
    expect(await inboxOf(student)).toMatchObject([
      { flow: { title: 'Showcase', items: [] } },
    ]);
  });

  it('lists the newest first', async () => {
    const newer = await shareAnother();
    expect(await inboxOf(student)).toMatchObject([
      { id: newer.id },
      { id: share.id },
    ]);
  });

  it('has a removed share on top when it is sent again', async () => {
    const other = await shareAnother();
    await student.delete(`/shares/${share.id}`);
    await shareFlow(coach, flow.id, student.email);
    expect(await inboxOf(student)).toMatchObject([
      { id: share.id },
      { id: other.id },
    ]);
  });

  it('shows every device what was seen', async () => {
    await shareAnother();
    await student.post('/inbox/seen', { ids: [share.id, randomUUID()] });
    const tablet = await api.signIn('free', { email: student.email });
    expect(await inboxOf(tablet)).toMatchObject([
      { seen_at: null },
      { seen_at: expect.any(String) },
    ]);
  });

  it('is marked only by its owner', async () => {
    await coach.post('/inbox/seen', { ids: [share.id] });
    expect(await inboxOf(student)).toMatchObject([{ seen_at: null }]);
  });

  it('gives no right to edit the flow or list its recipients', async () => {
    expect(
      await student.put(`/flows/${flow.id}`, {
        title: 'Mine',
        updated_at: minutesFromNow(0),
      })
    ).toMatchObject(refusal('flow_gone'));
    expect(await student.get(`/flows/${flow.id}/shares`)).toMatchObject(
      refusal('flow_gone')
    );
  });

  it.each([
    ['the sender revokes', () => coach.delete(`/shares/${share.id}`)],
    ['the flow is deleted', () => coach.delete(`/flows/${flow.id}`)],
    ['the sender’s account is deleted', () => coach.delete('/account')],
    ['the recipient leaves', () => student.delete(`/shares/${share.id}`)],
    ['the recipient reports', () => student.post(`/shares/${share.id}/report`)],
  ])('loses the share and its cover when %s', async (_event, end) => {
    expect((await student.get(`/media/${flow.cover_key}`)).status).toBe(200);
    expect((await end()).status).toBe(204);
    expect(await inboxOf(student)).toEqual([]);
    expect(await student.get(`/media/${flow.cover_key}`)).toMatchObject(
      refusal('not_found')
    );
    expect(await copy()).toMatchObject(refusal('share_gone'));
  });
});

describe('a saved copy', () => {
  it('keeps the music, the cues and the premium poses', async () => {
    const { title, items, music_url, music_kind } = flow;
    expect((await copy()).body).toMatchObject({
      title,
      items,
      music_url,
      music_kind,
      share_count: 0,
    });
  });

  it('has a cover that outlives the original', async () => {
    const original = await coach.get(`/media/${flow.cover_key}`);
    const { body } = await copy();
    await coach.delete(`/flows/${flow.id}`);
    expect((await student.get(`/media/${body.cover_key}`)).body).toEqual(
      original.body
    );
  });

  it('is answered again for a repeated request, even after a revoke', async () => {
    const { body } = await copy();
    await coach.delete(`/shares/${share.id}`);
    expect((await copy(body.id)).body).toEqual(body);
  });

  it('takes an edit that was made offline, before the server heard of the copy', async () => {
    const edit = { title: 'Mine', items: [], updated_at: minutesFromNow(-90) };
    const { id } = (await copy()).body;
    expect((await student.put(`/flows/${id}`, edit)).body).toMatchObject({
      title: 'Mine',
      items: [],
    });
  });

  it('cannot take the original’s id', async () => {
    expect(await copy(flow.id)).toMatchObject(refusal('flow_gone'));
  });
});
