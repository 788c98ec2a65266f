import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  shareFlow,
  uploadCover,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { sweep } from '../../database/sweep';
import { SERVER_LIMITS } from '../../limits';

const PICTURES = 100;

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  // PostgreSQL compresses this once, and its copies then take little room.
  await api.pool.query(`
    CREATE TABLE filler AS
    SELECT repeat('x', ${SERVER_LIMITS.pictureBytesPerAccount / PICTURES})::bytea AS data`);
  return api.close;
});

async function userWith(pictures: number): Promise<TestUser> {
  const user = await api.signIn('premium');
  await api.pool.query(
    `INSERT INTO media (key, content_type, data, owner_id)
     SELECT gen_random_uuid(), 'image/jpeg', data, $1 FROM filler, generate_series(1, $2)`,
    [user.id, pictures]
  );
  return user;
}

const picturesOf = async ({ id }) =>
  (await api.pool.query('SELECT FROM media WHERE owner_id = $1', [id]))
    .rowCount;

it('stores an upload while the account has room', async () => {
  const user = await userWith(PICTURES - 1);
  await uploadCover(user);
  expect(await picturesOf(user)).toBe(PICTURES);
});

it('refuses an upload to a full account', async () => {
  const user = await userWith(PICTURES);
  await expect(uploadCover(user)).rejects.toThrow('too_many_pictures');
  expect(await picturesOf(user)).toBe(PICTURES);
});

it('refuses a copy with a cover to a full account', async () => {
  const [coach, student] = [await userWith(0), await userWith(PICTURES)];
  const flow = await createFlow(coach, { cover_key: await uploadCover(coach) });
  const share = await shareFlow(coach, flow.id, student.email);

  expect(
    await student.post(`/shares/${share.id}/copy`, { id: randomUUID() })
  ).toMatchObject(refusal('too_many_pictures'));
  expect(await flowsOf(student)).toEqual([]);
});

it('frees the room of unused pictures in one sweep, however many', async () => {
  const user = await userWith(0);
  await api.pool.query(
    `INSERT INTO media (key, content_type, data, owner_id, used_at)
     SELECT gen_random_uuid(), 'image/jpeg', 'x', $1, '2020-01-01' FROM generate_series(1, 450)`,
    [user.id]
  );
  await sweep(api.pool);
  expect(await picturesOf(user)).toBe(0);
});
