import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  itemsOf,
  minutesFromNow,
  newFlow,
  shareFlow,
  uploadCover,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

describe('the profile', () => {
  it('changes only the fields that are sent', async () => {
    const user = await api.signIn('free');
    const change = { language: 'el', theme: 'dark', push_enabled: false };
    const { body } = await user.put('/me', {
      ...change,
      email: newAddress(),
      id: randomUUID(),
    });
    expect(body.profile).toEqual({
      ...user.profile,
      ...change,
      updated_at: expect.any(String),
    });
  });

  it('keeps the newer edit of each field', async () => {
    const user = await api.signIn('free');
    await user.put('/me', { theme: 'dark', updated_at: minutesFromNow(-1) });
    const { body } = await user.put('/me', {
      theme: 'light',
      display_name: 'Coach',
      updated_at: minutesFromNow(-2),
    });
    expect(body.profile).toMatchObject({
      theme: 'dark',
      display_name: 'Coach',
    });
  });

  it.each([
    ['name_required', { display_name: '  ' }],
    ['name_too_long', { display_name: 'a'.repeat(LIMITS.displayName + 1) }],
    ['invalid_request', { language: 'xx' }],
  ])('refuses with %s', async (code, change) => {
    const user = await api.signIn('free');
    expect(await user.put('/me', change)).toMatchObject(refusal(code));
  });
});

describe('deleting an account', () => {
  async function tablesHolding(...values) {
    const { rows } = await api.pool.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`
    );
    const holding = [];
    for (const { tablename } of rows) {
      const found = await api.pool.query(
        `SELECT FROM ${tablename} t WHERE t::text LIKE ANY ($1)`,
        [values.map((value) => `%${value}%`)]
      );
      if (found.rowCount) holding.push(tablename);
    }
    return holding;
  }

  async function shareAndReport(sender, recipient) {
    const flow = await createFlow(sender, {
      cover_key: await uploadCover(sender),
      items: itemsOf(api.poses.mermaid),
    });
    const share = await shareFlow(sender, flow.id, recipient.email);
    await recipient.post(`/shares/${share.id}/report`);
    return flow;
  }

  it('leaves the id and the address in no table', async () => {
    const [friend, email] = [await api.signIn('premium'), newAddress()];
    const neverAttached = await shareFlow(
      friend,
      (await createFlow(friend)).id,
      email
    );
    await friend.delete(`/shares/${neverAttached.id}`);

    const user = await api.signIn('premium', { email });
    const token = randomUUID();
    await api.pool.query(
      `INSERT INTO identities VALUES ('google', 'subject', $1)`,
      [user.id]
    );
    await api.guest.post('/auth/magic-link', { email });
    await user.post('/device-token', { token, platform: 'ios' });
    await user.put('/progress', {
      pose_id: api.poses.mermaid.id,
      note: 'Mine',
      updated_at: minutesFromNow(0),
    });
    const flow = await shareAndReport(user, friend);
    await shareAndReport(friend, user);

    const traces = [user.id, email, flow.id, token];
    const filled =
      'blocks device_tokens entitlements flow_cover_history flow_items flow_pose_history flow_shares flows identities media pose_progress profiles pushes reports sessions sign_in_codes';
    expect(await tablesHolding(...traces)).toEqual(
      expect.arrayContaining(filled.split(' '))
    );
    expect((await user.delete('/account')).status).toBe(204);
    expect(await tablesHolding(...traces)).toEqual([]);
    expect(await user.get('/me')).toMatchObject(refusal('signed_out'));
  });

  it('leaves saved copies whole', async () => {
    const [coach, student] = [
      await api.signIn('premium'),
      await api.signIn('free'),
    ];
    const flow = await createFlow(coach, {
      cover_key: await uploadCover(coach),
      items: itemsOf(api.poses.gazelle),
    });
    const share = await shareFlow(coach, flow.id, student.email);
    const { body: copy } = await student.post(`/shares/${share.id}/copy`, {
      id: randomUUID(),
    });
    await coach.delete('/account');

    expect(await flowsOf(student)).toEqual([copy]);
    expect((await student.get(`/media/${copy.cover_key}`)).status).toBe(200);
  });

  it('works for two who shared with each other and delete at once', async () => {
    const pair = await atOnce(2, () => api.signIn('premium'));
    for (const [sender, recipient] of [pair, pair.toReversed()])
      await shareFlow(sender, (await createFlow(sender)).id, recipient.email);

    // Each deletion lingers on its first share, so that the two surely overlap.
    await api.pool.query(`
      CREATE FUNCTION linger() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_sleep(0.3); RETURN OLD; END';
      CREATE TRIGGER linger BEFORE DELETE ON flow_shares FOR EACH ROW EXECUTE FUNCTION linger()`);
    onTestFinished(() => api.pool.query('DROP FUNCTION linger CASCADE'));

    const answers = await atOnce(2, (index) => pair[index].delete('/account'));
    expect(countStatuses(answers)).toEqual({ 204: 2 });
  });

  it('leaves nothing of writes that race with it', async () => {
    const user = await api.signIn('premium');
    const requests = [
      () => user.post('/flows', newFlow()),
      () =>
        user.put('/progress', {
          pose_id: api.poses.mermaid.id,
          note: 'Late',
          updated_at: minutesFromNow(0),
        }),
      () =>
        user.post('/device-token', { token: randomUUID(), platform: 'ios' }),
      () => user.delete('/account'),
    ];
    const answers = await atOnce(16, (index) =>
      requests[index % requests.length]()
    );
    for (const { status } of answers) expect([200, 204, 401]).toContain(status);
    expect(await tablesHolding(user.id)).toEqual([]);
  });
});
