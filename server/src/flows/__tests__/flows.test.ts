import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  itemsOf,
  minutesFromNow,
  newFlow,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

const VIDEO = 'https://www.youtube.com/watch?v=abcdefghijk';
const TRACK = `https://open.spotify.com/track/${'a'.repeat(22)}`;

const edit = (flow, fields, minutes = 0) =>
  user.put(`/flows/${flow.id}`, {
    updated_at: minutesFromNow(minutes),
    ...fields,
  });
const reorder = (flow, items, minutes = 0) =>
  user.put(`/flows/${flow.id}/items`, {
    items,
    updated_at: minutesFromNow(minutes),
  });
const positioned = (items) =>
  items.map((item, position) => ({ ...item, position }));
const mermaids = (count) =>
  itemsOf(...Array.from({ length: count }, () => api.poses.mermaid));

describe('creating a flow', () => {
  it('stores what was written, as text', async () => {
    const [item] = mermaids(1);
    const sent = newFlow({
      title: `'); -- <b>$1 \\ "`,
      description: 'One\nTwo 🤸',
      items: [{ ...item, cue: '{"a", NULL} \\u0000' }],
    });
    expect((await user.post('/flows', sent)).body).toMatchObject({
      ...sent,
      share_count: 0,
    });
    expect(await flowsOf(user)).toMatchObject([sent]);
  });

  it('lists the newest first, however they are edited', async () => {
    const [older, newer] = [await createFlow(user), await createFlow(user)];
    await edit(older, { title: 'Edited' });
    expect((await flowsOf(user)).map(({ id }) => id)).toEqual([
      newer.id,
      older.id,
    ]);
  });

  it('changes nothing when repeated', async () => {
    const flow = await createFlow(user);
    expect(
      await createFlow(user, {
        id: flow.id,
        title: 'Again',
        updated_at: minutesFromNow(0),
      })
    ).toEqual(flow);
  });

  it('gives an id to one of two users who race for it', async () => {
    const [users, flow] = [[user, await api.signIn('premium')], newFlow()];
    expect(
      countStatuses(
        await atOnce(2, (index) => users[index].post('/flows', flow))
      )
    ).toEqual({ 200: 1, 404: 1 });
  });

  it.each([
    ['title_required', () => ({ title: ' ' })],
    ['title_too_long', () => ({ title: '🤸'.repeat(LIMITS.flowTitle + 1) })],
    [
      'description_too_long',
      () => ({ description: 'a'.repeat(LIMITS.flowDescription + 1) }),
    ],
    [
      'cue_too_long',
      () => ({
        items: [{ ...mermaids(1)[0], cue: 'a'.repeat(LIMITS.cue + 1) }],
      }),
    ],
    ['too_many_items', () => ({ items: mermaids(LIMITS.flowItems + 1) })],
    ['unknown_pose', () => ({ items: itemsOf({ id: randomUUID() }) })],
    [
      'invalid_music_link',
      () => ({ music_url: 'https://youtube.com.example.test/watch' }),
    ],
    [
      'invalid_request',
      () => ({ items: mermaids(1).flatMap((item) => [item, item]) }),
    ],
  ])('refuses with %s and stores nothing', async (code, fields) => {
    expect(await user.post('/flows', newFlow(fields()))).toMatchObject(
      refusal(code)
    );
    expect(await flowsOf(user)).toEqual([]);
  });
});

describe('editing a flow', () => {
  it('keeps the newer edit of each field', async () => {
    const flow = await createFlow(user);
    const { body: newer } = await edit(
      flow,
      { title: 'Newer', music_url: VIDEO, items: mermaids(1) },
      -1
    );
    const { body } = await edit(
      flow,
      { title: 'Older', music_url: TRACK, items: [], type: 'routine' },
      -2
    );
    expect(body).toEqual({ ...newer, type: 'routine' });
  });

  it('does not let a fast clock shut out later edits', async () => {
    const flow = await createFlow(user, {
      updated_at: minutesFromNow(24 * 60),
    });
    expect((await edit(flow, { title: 'Later' })).body.title).toBe('Later');
  });

  it('derives the kind of music itself, from a cleaned link', async () => {
    const { body } = await edit(await createFlow(user), {
      music_url: `Listen: ${TRACK}?si=1`,
      music_kind: 'youtube',
    });
    expect(body).toMatchObject({ music_url: TRACK, music_kind: 'spotify' });
  });

  it('keeps the music’s name and length when only a link is sent', async () => {
    const song = { music_title: 'Tango', music_seconds: 210 };
    const flow = await createFlow(user, song);
    expect((await edit(flow, { music_url: TRACK })).body).toMatchObject(song);
  });

  it('removes the music for an empty link', async () => {
    const { body } = await edit(await createFlow(user, { music_url: VIDEO }), {
      music_url: '',
    });
    expect(body).toMatchObject({ music_url: null, music_kind: null });
  });

  it('changes no field when its items are refused', async () => {
    const flow = await createFlow(user, { items: mermaids(2) });
    expect(
      await edit(flow, { title: 'Half', items: itemsOf({ id: randomUUID() }) })
    ).toMatchObject(refusal('unknown_pose'));
    expect(await flowsOf(user)).toEqual([flow]);
  });

  it('keeps a pose that has been unpublished', async () => {
    const items = itemsOf(api.poses.delilah, api.poses.mermaid);
    const flow = await createFlow(user, { items });
    await api.pool.query(
      `UPDATE poses SET published = false WHERE slug = 'delilah'`
    );
    expect((await reorder(flow, items.toReversed())).body.items).toEqual(
      positioned(items.toReversed())
    );
  });
});

describe('reordering', () => {
  it('rewrites the positions from 0', async () => {
    const [a, b, c] = itemsOf(
      api.poses.mermaid,
      api.poses.gazelle,
      api.poses.mermaid
    );
    await reorder(await createFlow(user, { items: [a, b, c] }), [c, a, b]);
    expect((await flowsOf(user))[0].items).toEqual(positioned([c, a, b]));
  });

  it('ends on the newest whole list when requests race', async () => {
    const items = mermaids(LIMITS.flowItems);
    const flow = await createFlow(user, { items });
    const listFor = (index) => items.slice(index).toReversed();
    const answers = await atOnce(8, (index) =>
      reorder(flow, listFor(index), -1 - Math.abs(index - 3))
    );
    expect(countStatuses(answers)).toEqual({ 200: 8 });
    expect((await flowsOf(user))[0].items).toEqual(positioned(listFor(3)));
  });
});

describe('a deleted flow', () => {
  it('stays deleted', async () => {
    const flow = await createFlow(user);
    await user.delete(`/flows/${flow.id}`);
    expect(await edit(flow, { title: 'Back' })).toMatchObject(
      refusal('flow_gone')
    );
    expect(await reorder(flow, [])).toMatchObject(refusal('flow_gone'));
    expect(await user.post('/flows', newFlow({ id: flow.id }))).toMatchObject(
      refusal('flow_gone')
    );
    expect(await flowsOf(user)).toEqual([]);
  });

  it('can be deleted again', async () => {
    const flow = await createFlow(user);
    expect(
      countStatuses(await atOnce(2, () => user.delete(`/flows/${flow.id}`)))
    ).toEqual({ 204: 2 });
  });
});
