import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { minutesFromNow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { createEntry, entriesOf, insertEntries } from '../../../test/log';
import { atOnce } from '../../../test/races';
import { everythingStored } from '../../../test/stored';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

const [FIRST, SECOND] = [-30, -20].map(minutesFromNow);
const LINE = { day: '2026-03-09', label: 'Roll' };
const put = (id, updated_at, fields) =>
  user.put(`/log/${id}`, { updated_at, ...fields });

it('answers with the whole entry', async () => {
  const id = randomUUID();
  const fields = {
    day: '2026-12-31',
    pose_id: api.poses.gazelle.id,
    side: 'left',
    note: '🤸'.repeat(LIMITS.entryNote),
  };
  const { body } = await put(id, FIRST, fields);
  expect(body).toEqual({
    ...fields,
    id,
    label: null,
    photo_key: null,
    created_at: FIRST,
    updated_at: FIRST,
  });
});

it('lists an entry for its owner alone', async () => {
  const entry = await createEntry(user);
  expect(await entriesOf(user)).toEqual([entry]);
  expect(await entriesOf(await api.signIn('premium'))).toEqual([]);
});

it('lists the latest day first, and a day’s entries as they were logged', async () => {
  await createEntry(user, { day: '2026-03-02', label: 'Old' });
  await createEntry(user, { label: 'Second', updated_at: SECOND });
  await createEntry(user, { label: 'First', updated_at: FIRST });
  expect((await entriesOf(user)).map(({ label }) => label)).toEqual([
    'First',
    'Second',
    'Old',
  ]);
});

it('sends a long log gzipped', async () => {
  await insertEntries(api.pool, user.id, 50);
  const { headers } = await user.get('/log');
  expect(headers.get('content-encoding')).toBe('gzip');
});

it('sends the log again only once it has changed', async () => {
  const { headers } = await user.get('/log');
  const known = { 'if-none-match': String(headers.get('etag')) };
  expect((await user.get('/log', known)).status).toBe(304);
  await createEntry(user);
  expect((await user.get('/log', known)).status).toBe(200);
});

it('lets the last write win, field by field', async () => {
  const { id } = await createEntry(user, LINE);
  await put(id, SECOND, { note: 'New' });
  expect(
    (await put(id, FIRST, { note: 'Old', side: 'right' })).body
  ).toMatchObject({ ...LINE, note: 'New', side: 'right', updated_at: SECOND });
});

it('makes one entry of a request that is repeated', async () => {
  const id = randomUUID();
  await atOnce(4, () => put(id, FIRST, LINE));
  expect(await entriesOf(user)).toHaveLength(1);
});

it.each([
  ['invalid_day', { day: undefined }],
  ['invalid_day', { day: '2026-02-30' }],
  ['invalid_day', { day: '0000-01-01' }],
  ['invalid_day', { day: '2026-03-09T10:00:00Z' }],
  ['label_required', { label: ' ' }],
  ['label_too_long', { label: 'a'.repeat(LIMITS.stepLabel + 1) }],
  ['entry_note_too_long', { note: 'a'.repeat(LIMITS.entryNote + 1) }],
  ['unknown_pose', { pose_id: randomUUID() }],
])('refuses with %s and stores nothing', async (code, fields) => {
  expect(await put(randomUUID(), FIRST, { ...LINE, ...fields })).toMatchObject(
    refusal(code)
  );
  expect(await entriesOf(user)).toEqual([]);
});

it('refuses an edit that leaves neither a pose nor a label', async () => {
  const { id } = await createEntry(user);
  expect(await put(id, FIRST, { label: null })).toMatchObject(
    refusal('label_required')
  );
});

it('takes entries up to the limit, also when they race, and again after a deletion', async () => {
  const kept = await createEntry(user);
  await insertEntries(api.pool, user.id, LIMITS.logEntries - 2);
  const answers = await atOnce(3, () => put(randomUUID(), FIRST, LINE));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    refusal('too_many_entries'),
    refusal('too_many_entries'),
  ]);
  expect((await put(kept.id, FIRST, { note: 'Edited' })).status).toBe(200);

  await user.delete(`/log/${kept.id}`);
  expect((await put(randomUUID(), FIRST, LINE)).status).toBe(200);
  await user.delete('/account');
});

describe('a deleted entry', () => {
  it('leaves none of its words', async () => {
    const { id } = await createEntry(user, {
      label: 'Secret roll',
      note: 'Secret note',
    });
    await user.delete(`/log/${id}`);
    expect(await everythingStored(api.pool)).not.toContain('Secret');
  });

  it.each([-60, 60])(
    'is not brought back by a repeat stamped %i minutes from now',
    async (minutes) => {
      const stamp = minutesFromNow(minutes);
      const { id } = await createEntry(user, { updated_at: stamp });
      await user.delete(`/log/${id}`);
      expect(await put(id, stamp, LINE)).toMatchObject(refusal('entry_gone'));
      expect(await entriesOf(user)).toEqual([]);
    }
  );

  it('returns to its place under a new id, out of a repeated deletion’s reach', async () => {
    const { id, ...content } = await createEntry(user);
    await user.delete(`/log/${id}`);
    await createEntry(user, { ...content, updated_at: SECOND });
    await user.delete(`/log/${id}`);
    expect(await entriesOf(user)).toMatchObject([
      { created_at: content.created_at },
    ]);
  });
});

describe('after Premium has expired', () => {
  const daysAgo = (days) => minutesFromNow(-days * 24 * 60);

  it.each([
    { expired: 29, edited: 40, statuses: [200, 204] },
    { expired: 2, edited: 1, statuses: [403, 403] },
    { expired: 31, edited: 40, statuses: [403, 403] },
  ])(
    '$expired days ago, an edit and a deletion from $edited days ago get $statuses',
    async ({ expired, edited, statuses }) => {
      const { id } = await createEntry(user);
      await api.pool.query(
        'UPDATE entitlements SET expires_at = $2 WHERE user_id = $1',
        [user.id, daysAgo(expired)]
      );
      expect(await entriesOf(user)).toHaveLength(1);

      const answers = [
        await put(randomUUID(), daysAgo(edited), LINE),
        await user.delete(`/log/${id}?updated_at=${daysAgo(edited)}`),
      ];
      expect(answers.map(({ status }) => status)).toEqual(statuses);
    }
  );
});
