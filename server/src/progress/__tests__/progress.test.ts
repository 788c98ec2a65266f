import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import type { ProgressList } from '@/rules/schemas/answers';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { minutesFromNow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

const [FIRST, SECOND, THIRD] = [-30, -20, -10].map(minutesFromNow);
const send = (updated_at, fields) =>
  user.put('/progress', {
    pose_id: api.poses.gazelle.id,
    updated_at,
    ...fields,
  });
const edit = async (updated_at, fields) =>
  (await send(updated_at, fields)).body;
const progressOf = async (someone: TestUser) =>
  (await someone.get<ProgressList>('/progress')).body.progress;

it('answers with the whole row', async () => {
  const row = await edit(FIRST, { status: 'learning' });
  expect(row).toEqual({
    pose_id: api.poses.gazelle.id,
    status: 'learning',
    is_favorite: false,
    note: '',
    own_name: null,
    weak_side: null,
    history: [{ status: 'learning', at: FIRST }],
    status_changed_at: FIRST,
    updated_at: FIRST,
  });
});

it('lists a row for its owner alone', async () => {
  const row = await edit(FIRST, { status: 'learning' });
  expect(await progressOf(user)).toEqual([row]);
  expect(await progressOf(await api.signIn('premium'))).toEqual([]);
});

it('keeps an older note that arrives after a newer heart', async () => {
  await edit(SECOND, { is_favorite: true });
  expect(await edit(FIRST, { note: 'Point the toes' })).toMatchObject({
    is_favorite: true,
    note: 'Point the toes',
    status_changed_at: null,
    updated_at: SECOND,
  });
});

it('ignores the older of two edits to a field', async () => {
  const newer = await edit(SECOND, {
    status: 'mastered',
    is_favorite: true,
    note: 'New',
  });
  expect(
    await edit(FIRST, { status: null, is_favorite: false, note: 'Old' })
  ).toEqual(newer);
});

it('lets an equal stamp win', async () => {
  await edit(FIRST, { note: 'One' });
  expect(await edit(FIRST, { note: 'Two' })).toMatchObject({ note: 'Two' });
});

it('counts a stamp from a fast clock as now', async () => {
  const { updated_at } = await edit(minutesFromNow(24 * 60), {
    note: 'Fast clock',
  });
  expect(Date.parse(updated_at)).toBeLessThanOrEqual(Date.now());
  expect(await edit(minutesFromNow(0), { note: 'Later' })).toMatchObject({
    note: 'Later',
  });
});

it('reads a stamp with an offset as the same moment', async () => {
  const { updated_at } = await edit('2020-05-01T12:00:00+02:00', {
    note: 'Abroad',
  });
  expect(updated_at).toBe('2020-05-01T10:00:00.000Z');
});

it.each([{ note: 'Note' }, { is_favorite: true }, { status: 'learning' }])(
  'does not move status_changed_at for %j',
  async (fields) => {
    await edit(FIRST, { status: 'learning' });
    expect(await edit(SECOND, fields)).toMatchObject({
      status_changed_at: FIRST,
      updated_at: SECOND,
    });
  }
);

it('keeps a cleared status against an older edit', async () => {
  await edit(FIRST, { status: 'learning' });
  await edit(THIRD, { status: null });
  expect(await edit(SECOND, { status: 'competent' })).toMatchObject({
    status: null,
    status_changed_at: THIRD,
  });
});

it('ends on the newest of edits that race', async () => {
  await atOnce(12, (index) =>
    edit(minutesFromNow(-index - 1), { note: `Note ${index}` })
  );
  expect(await progressOf(user)).toMatchObject([{ note: 'Note 0' }]);
});

it('stays readable after Premium lapses', async () => {
  const row = await edit(FIRST, { status: 'competent', note: 'Kept' });
  await api.setTier(user.id, 'lapsed');
  expect(await progressOf(user)).toEqual([row]);
});

it.each([
  ['unknown_pose', { pose_id: randomUUID(), note: '' }],
  ['note_too_long', { note: 'a'.repeat(LIMITS.note + 1) }],
  ['own_name_too_long', { own_name: 'a'.repeat(LIMITS.ownName + 1) }],
  ['invalid_text', { note: 'a\0b' }],
  ['invalid_text', { note: '\ud83d' }],
  ['invalid_request', { status: 'perfect' }],
  ['invalid_request', { updated_at: '2026-02-30T00:00:00Z' }],
])('refuses with %s and stores nothing', async (code, fields) => {
  expect(await send(FIRST, fields)).toMatchObject(refusal(code));
  expect(await progressOf(user)).toEqual([]);
});

describe('the user’s own name for a pose', () => {
  const own_name = '🦌'.repeat(LIMITS.ownName);
  beforeEach(() => edit(SECOND, { own_name }));

  it('stays when an edit leaves it out', async () => {
    expect(await edit(THIRD, { note: 'Note' })).toMatchObject({ own_name });
  });

  it('wins over an older one', async () => {
    expect(await edit(FIRST, { own_name: 'Deer' })).toMatchObject({ own_name });
  });

  it('is removed by an empty one', async () => {
    expect((await edit(THIRD, { own_name: ' ' })).own_name).toBeNull();
  });
});

describe('after Premium has expired', () => {
  const daysAgo = (days) => minutesFromNow(-days * 24 * 60);
  const expire = (days) =>
    api.pool.query(
      'UPDATE entitlements SET expires_at = $2 WHERE user_id = $1',
      [user.id, daysAgo(days)]
    );

  it('takes an edit from before the expiry', async () => {
    await expire(29);
    await send(daysAgo(40), { status: 'mastered' });
    expect(await progressOf(user)).toMatchObject([{ status: 'mastered' }]);
  });

  it('refuses an edit from after it', async () => {
    await expire(2);
    expect(await send(daysAgo(1), { status: 'mastered' })).toMatchObject(
      refusal('premium_required')
    );
  });

  it('refuses every edit once 30 days have passed', async () => {
    await expire(31);
    expect(await send(daysAgo(40), { status: 'mastered' })).toMatchObject(
      refusal('premium_required')
    );
  });
});
