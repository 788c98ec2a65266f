import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { minutesFromNow } from '../../../test/flows';
import { atOnce } from '../../../test/races';
import { createProgressWriter } from '../write';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const newUsers = (count) =>
  atOnce(count, async () => (await api.signIn('premium')).id);

/** Over HTTP, edits would arrive together only by chance. Gives each one's row, or its error. */
function saveTogether(edits) {
  const save = createProgressWriter(api.pool);
  const base = { pose_id: api.poses.gazelle.id, updated_at: minutesFromNow(0) };
  return Promise.all(
    edits.map(([userId, fields]) =>
      save(userId, { ...base, ...fields }).then(
        ({ json }) => JSON.parse(json),
        (error) => error
      )
    )
  );
}

it('answers each edit with its own row', async () => {
  const users = await newUsers(4);
  const edits = users.flatMap((user) =>
    [api.poses.gazelle, api.poses.mermaid].map(({ id }) => [
      user,
      { pose_id: id, note: `${user} on ${id}` },
    ])
  );
  expect(await saveTogether(edits)).toMatchObject(
    edits.map(([, fields]) => fields)
  );
});

it('commits them once', async () => {
  const users = await newUsers(2);
  await saveTogether(users.map((user) => [user, { is_favorite: true }]));
  const { rows } = await api.pool.query(
    'SELECT count(*)::int FROM pose_progress WHERE user_id = ANY ($1) GROUP BY xmin::text',
    [users]
  );
  expect(rows).toEqual([{ count: 2 }]);
});

it('keeps both of two edits of one row', async () => {
  const user = await api.signIn('premium');
  await saveTogether([
    [user.id, { is_favorite: true }],
    [user.id, { note: 'Hips up' }],
  ]);
  expect((await user.get('/progress')).body.progress).toMatchObject([
    { is_favorite: true, note: 'Hips up' },
  ]);
});

it('fails only the edit of an account that is gone', async () => {
  const [user] = await newUsers(1);
  expect(
    await saveTogether([
      [randomUUID(), { note: 'Late' }],
      [user, { note: 'Hips up' }],
    ])
  ).toMatchObject([
    { constraint: 'pose_progress_user_id_fkey' },
    { note: 'Hips up' },
  ]);
});

it('refuses only the edit of an unknown pose', async () => {
  const [user] = await newUsers(1);
  expect(
    await saveTogether([
      [user, { pose_id: randomUUID(), note: 'Lost' }],
      [user, { note: 'Hips up' }],
    ])
  ).toMatchObject([{ code: 'unknown_pose' }, { note: 'Hips up' }]);
});
