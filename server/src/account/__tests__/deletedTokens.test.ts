import { beforeAll, expect, it } from 'vitest';
import { ACCOUNT_HEADER } from '@/rules/schemas/fields';
import { startTestApi, type TestApi } from '../../../test/api';
import { createHttpClient } from '../../../test/http';
import { atOnce } from '../../../test/races';

const DELETED = '401 deleted';
const SIGNED_OUT = '401';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const verdictOf = ({ status, headers }) =>
  `${status} ${headers.get(ACCOUNT_HEADER) ?? ''}`.trim();

it('tells every phone of a deleted account so, with the usual body', async () => {
  const phone = await api.signIn('free');
  const tablet = await api.signIn('free', { email: phone.email });
  await phone.delete('/account');

  for (const answer of [
    await phone.delete('/account'),
    await tablet.get('/flows'),
  ]) {
    expect(verdictOf(answer)).toBe(DELETED);
    expect(answer.body).toEqual((await api.guest.get('/me')).body);
  }
});

it('tells a repeated request that overlaps the deletion', async () => {
  const phone = await api.signIn('free');
  const answers = await atOnce(4, () => phone.delete('/account'));
  expect(answers.map(verdictOf).toSorted()).toEqual([
    '204',
    DELETED,
    DELETED,
    DELETED,
  ]);
});

it('tells of a deletion by staff, also after the address has signed up again', async () => {
  const phone = await api.signIn('free');
  await api.pool.query('DELETE FROM profiles WHERE id = $1', [phone.id]);
  await api.signIn('free', { email: phone.email });
  expect(verdictOf(await phone.get('/me'))).toBe(DELETED);
});

it('says nothing to a token that had signed out, or never existed', async () => {
  const phone = await api.signIn('free');
  const tablet = await api.signIn('free', { email: phone.email });
  await tablet.post('/auth/sign-out');
  await phone.delete('/account');

  for (const client of [tablet, createHttpClient(api.url, 'made-up')])
    expect(verdictOf(await client.get('/me'))).toBe(SIGNED_OUT);
});

it('keeps only the token’s hash and its expiry', async () => {
  const phone = await api.signIn('free');
  const { rows: sessions } = await api.pool.query(
    'SELECT token_hash, expires_at FROM sessions WHERE user_id = $1',
    [phone.id]
  );
  await phone.delete('/account');

  const { rows: kept } = await api.pool.query('SELECT * FROM deleted_sessions');
  expect(kept).toContainEqual(sessions[0]);
});
