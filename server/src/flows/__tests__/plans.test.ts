import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  itemsOf,
  minutesFromNow,
  newFlow,
  shareFlow,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const edit = (user, flow, fields) =>
  user.put(`/flows/${flow.id}`, { updated_at: minutesFromNow(0), ...fields });

describe('a free user', () => {
  it('gets one flow when creates and copies race', async () => {
    const [coach, user] = [
      await api.signIn('premium'),
      await api.signIn('free'),
    ];
    const share = await shareFlow(
      coach,
      (await createFlow(coach)).id,
      user.email
    );
    const answers = await atOnce(8, (index) =>
      index % 2
        ? user.post('/flows', newFlow())
        : user.post(`/shares/${share.id}/copy`, { id: randomUUID() })
    );
    expect(countStatuses(answers)).toEqual({ 200: 1, 403: 7 });
    expect(await flowsOf(user)).toHaveLength(1);
  });

  it('is not refused for repeating the request that made that flow', async () => {
    const [user, flow] = [await api.signIn('free'), newFlow()];
    expect(
      countStatuses(await atOnce(3, () => user.post('/flows', flow)))
    ).toEqual({ 200: 3 });
  });

  it('has room again after deleting it', async () => {
    const user = await api.signIn('free');
    const flow = await createFlow(user);
    expect(await user.post('/flows', newFlow())).toMatchObject(
      refusal('flow_limit')
    );
    await user.delete(`/flows/${flow.id}`);
    expect((await user.post('/flows', newFlow())).status).toBe(200);
  });

  it('adds only Beginner poses', async () => {
    const user = await api.signIn('free');
    const items = itemsOf(api.poses.mermaid, api.poses.gazelle);
    expect(await user.post('/flows', newFlow({ items }))).toMatchObject(
      refusal('premium_pose')
    );
    const flow = await createFlow(user, { items: items.slice(0, 1) });
    expect(await edit(user, flow, { items })).toMatchObject(
      refusal('premium_pose')
    );
  });
});

describe('a lapsed user', () => {
  let user, oldest, newest;
  beforeEach(async () => {
    user = await api.signIn('premium');
    oldest = await createFlow(user, {
      items: itemsOf(api.poses.gazelle, api.poses.mermaid),
    });
    newest = await createFlow(user);
    await api.setTier(user.id, 'lapsed');
  });

  it('still reads every flow', async () => {
    expect(await flowsOf(user)).toEqual([newest, oldest]);
  });

  it('edits only the oldest remaining flow', async () => {
    expect(await edit(user, newest, { title: 'Edited' })).toMatchObject(
      refusal('flow_read_only')
    );
    await user.delete(`/flows/${oldest.id}`);
    expect((await edit(user, newest, { title: 'Edited' })).status).toBe(200);
  });

  it('gains nothing by a stamp from before the expiry', async () => {
    const updated_at = minutesFromNow(-2 * 24 * 60);
    expect(
      await edit(user, newest, { title: 'Edited', updated_at })
    ).toMatchObject(refusal('flow_read_only'));
  });

  it('reorders the premium poses already there', async () => {
    const { body } = await edit(user, oldest, {
      items: oldest.items.toReversed(),
    });
    expect(body.items.at(-1).pose_id).toBe(api.poses.gazelle.id);
  });

  it('cannot repeat a premium pose, even under an old item id', async () => {
    const items = oldest.items.map((item) => ({
      ...item,
      pose_id: api.poses.gazelle.id,
    }));
    expect(await edit(user, oldest, { items })).toMatchObject(
      refusal('premium_pose')
    );
  });

  it('deletes a read-only flow', async () => {
    await user.delete(`/flows/${newest.id}`);
    expect(await flowsOf(user)).toEqual([oldest]);
  });
});
