import { beforeAll, describe, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { SERVER_LIMITS } from '../../limits';
import { createCallerLookup } from '../sessions';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

describe('a session', () => {
  const age = (user, interval) =>
    api.pool.query(
      'UPDATE sessions SET expires_at = expires_at - $2::interval WHERE user_id = $1',
      [user.id, interval]
    );
  const expiryOf = async (user) =>
    (
      await api.pool.query(
        'SELECT expires_at FROM sessions WHERE user_id = $1',
        [user.id]
      )
    ).rows[0].expires_at.getTime();

  it('is renewed by use after a month away', async () => {
    const user = await api.signIn('free');
    const fresh = await expiryOf(user);
    await age(user, '31 days');
    expect((await user.get('/me')).status).toBe(200);
    expect(await expiryOf(user)).toBeGreaterThanOrEqual(fresh);
  });

  it('is not written to twice in a day', async () => {
    const user = await api.signIn('free');
    const tablet = await api.signIn('free', { email: user.email });
    await tablet.post('/auth/sign-out');
    await user.get('/me');
    await age(user, '12 hours');
    const before = await expiryOf(user);
    await user.get('/me');
    expect(await expiryOf(user)).toBe(before);
  });

  it('ends when it has long gone unused', async () => {
    const user = await api.signIn('free');
    await age(user, `${SERVER_LIMITS.sessionDays + 1} days`);
    expect(await user.get('/me')).toMatchObject(refusal('signed_out'));
  });

  it('ends at sign-out, on that phone only', async () => {
    const phone = await api.signIn('free');
    const tablet = await api.signIn('free', { email: phone.email });
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phone.get('/me')).toMatchObject(refusal('signed_out'));
    expect((await tablet.get('/me')).status).toBe(200);
  });
});

describe('past the limit of sessions', () => {
  const limit = SERVER_LIMITS.sessionsPerAccount;

  it('the least recently used one ends', async () => {
    const email = newAddress();
    const signIn = () => api.signIn('free', { email });
    const [oldest, unused] = [await signIn(), await signIn()];
    await atOnce(limit - 2, signIn);
    await oldest.get('/me');
    const newest = await signIn();

    expect(await unused.get('/me')).toMatchObject(refusal('signed_out'));
    expect((await oldest.get('/me')).status).toBe(200);
    expect((await newest.get('/me')).status).toBe(200);
  });

  it('sign-ins that race leave exactly the limit', async () => {
    const email = newAddress();
    const phones = await atOnce(limit + 5, () => api.signIn('free', { email }));
    const answers = await Promise.all(phones.map((phone) => phone.get('/me')));
    expect(countStatuses(answers)).toEqual({ 200: limit, 401: 5 });
  });
});

it('tokens that are looked up together each get their own caller', async () => {
  const [first, second] = [
    await api.signIn('free'),
    await api.signIn('premium'),
  ];
  const tokens = [second.token, 'unknown', first.token, second.token];
  const findCaller = createCallerLookup(api.pool);
  const callers = await Promise.all(tokens.map((token) => findCaller(token)));
  expect(callers.map((caller) => caller?.userId)).toEqual([
    second.id,
    undefined,
    first.id,
    second.id,
  ]);
});
