import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { createFlow, shareFlow, uploadCover } from '../../../test/flows';
import { createEntry } from '../../../test/log';
import { sweep } from '../../database/sweep';
import { SERVER_LIMITS } from '../../limits';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

let photo_key: string;
beforeEach(async () => {
  photo_key = await uploadCover(user);
});

const statusFor = async (someone) =>
  (await someone.get(`/media/${photo_key}`)).status;
const isStored = async () =>
  (await api.pool.query('SELECT FROM media WHERE key = $1', [photo_key]))
    .rowCount === 1;

async function sweepAMonthLater() {
  await api.pool.query(
    `UPDATE media SET used_at = used_at - interval '31 days' WHERE owner_id = $1`,
    [user.id]
  );
  await sweep(api.pool);
}

it('gives a photo to its owner alone, even when it is also a shared flow’s cover', async () => {
  const friend = await api.signIn('premium');
  const flow = await createFlow(user, { cover_key: photo_key });
  const share = await shareFlow(user, flow.id, friend.email);
  await createEntry(user, { photo_key });

  expect([await statusFor(user), await statusFor(friend)]).toEqual([200, 404]);
  const copy = await friend.post(`/shares/${share.id}/copy`, {
    id: randomUUID(),
  });
  expect(copy.body).toMatchObject({ cover_key: null });
});

it('keeps an entry without a photo that is someone else’s', async () => {
  const stranger = await api.signIn('premium');
  expect(await createEntry(stranger, { photo_key })).toMatchObject({
    photo_key: null,
  });
  expect([await statusFor(user), await statusFor(stranger)]).toEqual([
    200, 404,
  ]);
});

it('keeps a photo from the sweep', async () => {
  await createEntry(user, { photo_key });
  await sweepAMonthLater();
  expect(await statusFor(user)).toBe(200);
});

it('does not count photos as unused covers', async () => {
  await api.pool.query(
    `WITH photos AS (
       INSERT INTO media (key, content_type, data, owner_id)
       SELECT gen_random_uuid(), 'image/jpeg', 'x', $1 FROM generate_series(1, $2) RETURNING key
     )
     INSERT INTO log_entries (id, user_id, day, label, photo_key)
     SELECT gen_random_uuid(), $1, current_date, 'Roll', key FROM photos`,
    [user.id, SERVER_LIMITS.unusedCovers]
  );
  await expect(uploadCover(user)).resolves.toMatch(/\.jpg$/);
});

it('stops giving a deleted entry’s photo at once', async () => {
  await user.delete(`/log/${(await createEntry(user, { photo_key })).id}`);
  expect(await statusFor(user)).toBe(404);
});

it('sweeps a deleted entry’s photo a month later', async () => {
  await user.delete(`/log/${(await createEntry(user, { photo_key })).id}`);
  await sweepAMonthLater();
  expect(await isStored()).toBe(false);
});

it('still has an old entry’s photo for the Undo of its deletion', async () => {
  const { id } = await createEntry(user, { photo_key });
  await sweepAMonthLater();
  await user.delete(`/log/${id}`);
  await sweep(api.pool);
  await createEntry(user, { photo_key });
  expect(await statusFor(user)).toBe(200);
});

it('erases entries and photos with the account', async () => {
  const { id } = await createEntry(user, { photo_key });
  await user.delete('/account');
  const entry = await api.pool.query('SELECT FROM log_entries WHERE id = $1', [
    id,
  ]);
  expect([entry.rowCount, await isStored()]).toEqual([0, false]);
});
