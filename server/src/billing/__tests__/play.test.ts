import { describe, expect, it } from 'vitest';
import { refusal } from '../../../test/http';
import { runScheduledJobs } from '../../../test/jobs';
import { inDays } from './certificates';
import { endOf, openShop, report, tierOf } from './shop';

const { api, play, check, passDay } = await openShop();

async function subscriber(fields?: object) {
  const user = await api.signIn('free');
  const held = play.sell(user, fields);
  return { user, held, answer: await report(user, held.token) };
}

describe('a token', () => {
  it('unlocks Premium, and is acknowledged', async () => {
    const { held, answer } = await subscriber({ plan: 'yearly' });
    expect(answer.body).toMatchObject({ tier: 'premium', plan: 'yearly' });
    expect(held.acknowledged).toBe(true);
  });

  it.each(['of-another-app', '..', 'not a token'])(
    'like %j, which Google did not sell for this app, is refused',
    async (token) => {
      expect(await report(await api.signIn('free'), token)).toMatchObject(
        refusal('invalid_receipt')
      );
    }
  );

  it.each([
    { productId: 'coins' },
    { plan: 'weekly' },
    { state: 'EXPIRED' },
    { state: 'ON_HOLD' },
    { state: 'PAUSED' },
    { state: 'PENDING_PURCHASE_CANCELED' },
  ])('with %j is refused, and not acknowledged', async (fields) => {
    const { user, held, answer } = await subscriber(fields);
    expect(answer).toMatchObject(refusal('invalid_receipt'));
    expect(await tierOf(user)).not.toBe('premium');
    expect(held.acknowledged).toBe(false);
  });

  it('that replaces another ends it', async () => {
    const old = await subscriber();
    await subscriber({ replaces: old.held.token });
    expect(await tierOf(old.user)).toBe('lapsed');
    expect(await report(old.user, old.held.token)).toMatchObject(
      refusal('invalid_receipt')
    );
  });

  it('that names no buyer stays with the owner of the one it replaces', async () => {
    const { user, held } = await subscriber();
    const next = play.sell(undefined, {
      replaces: held.token,
      expiry: inDays(365),
    });
    await report(await api.signIn('free'), next.token);
    expect(await endOf(user)).toBe(next.expiry);
  });
});

describe('the scheduled check', () => {
  it.each([
    ['a renewal', { expiry: inDays(60) }],
    ['a grace period', { expiry: inDays(37), state: 'IN_GRACE_PERIOD' }],
    ['a cancellation', { expiry: inDays(30), state: 'CANCELED' }],
    ['a revocation', { expiry: inDays(-0.5), state: 'EXPIRED' }],
  ])('finds %s within a day', async (_, change) => {
    const { user, held } = await subscriber({ acknowledged: true });
    Object.assign(held, change);
    await passDay(user);
    await check();
    expect(await endOf(user)).toBe(change.expiry);
  });

  it('asks at every turn only in a subscription’s last hour', async () => {
    const ending = await subscriber({
      acknowledged: true,
      expiry: inDays(0.02),
    });
    const running = await subscriber({ acknowledged: true });
    const expiry = inDays(60);
    ending.held.expiry = running.held.expiry = expiry;
    await check();
    expect(await endOf(ending.user)).toBe(expiry);
    expect(await endOf(running.user)).toBeLessThan(expiry);
  });

  it('unlocks and acknowledges a slow payment', async () => {
    const { user, held, answer } = await subscriber({
      state: 'PENDING',
      expiry: undefined,
    });
    expect([answer.body.tier, held.acknowledged]).toEqual(['free', false]);

    Object.assign(held, { state: 'ACTIVE', expiry: inDays(30) });
    await check();
    expect([await tierOf(user), held.acknowledged]).toEqual(['premium', true]);
  });

  it('is among the server’s scheduled jobs', async () => {
    const slow = await subscriber({ state: 'PENDING' });
    const refunded = await subscriber();
    slow.held.state = 'ACTIVE';
    play.voided.push(refunded.held.orderId);
    await runScheduledJobs(api.pool);
    expect([await tierOf(slow.user), await tierOf(refunded.user)]).toEqual([
      'premium',
      'lapsed',
    ]);
  });

  it('ends a voided order for good', async () => {
    const { user, held } = await subscriber();
    play.voided.push('GPA.on-the-first-page', held.orderId);
    await check();
    expect(await tierOf(user)).toBe('lapsed');
    expect(await report(user, held.token)).toMatchObject(
      refusal('invalid_receipt')
    );
  });

  it('leaves the order after a voided one alone', async () => {
    const { user, held } = await subscriber();
    play.voided.push(held.orderId);
    held.orderId += '..0';
    await check();
    expect(await tierOf(user)).toBe('premium');
  });

  it('keeps what was paid for when Google disowns the token', async () => {
    const { user, held } = await subscriber();
    play.subscriptions.delete(held.token);
    await check();
    expect(await endOf(user)).toBe(held.expiry);
  });
});

describe('an outage', () => {
  it.each([401, 403, 429, 503])(
    'that answers %i loses no purchase, though the phone never asks again',
    async (status) => {
      play.failing.set('/', status);
      const { user, held, answer } = await subscriber();
      expect(answer).toMatchObject(refusal('store_unavailable'));
      await expect(check()).rejects.toThrow(`answered ${status}`);

      play.failing.clear();
      await check();
      expect([await tierOf(user), held.acknowledged]).toEqual([
        'premium',
        true,
      ]);
    }
  );

  it('only delays an acknowledgement', async () => {
    play.failing.set(':acknowledge', 503);
    const { held, answer } = await subscriber();
    expect([answer.body.tier, held.acknowledged]).toEqual(['premium', false]);

    play.failing.clear();
    await check();
    expect(held.acknowledged).toBe(true);
  });

  it('at a renewal takes Premium from nobody who has not cancelled', async () => {
    const users = [
      (await subscriber()).user,
      (await subscriber({ state: 'CANCELED' })).user,
    ];
    await api.pool.query(
      `WITH passed AS (UPDATE purchases SET expires_at = now() WHERE user_id = ANY($1))
       UPDATE entitlements SET expires_at = now(), store_until = now() WHERE user_id = ANY($1)`,
      [users.map(({ id }) => id)]
    );
    play.failing.set('/', 503);
    await expect(check()).rejects.toThrow('answered 503');
    expect(await Promise.all(users.map(tierOf))).toEqual(['premium', 'lapsed']);
  });

  it('is logged without the token', async () => {
    play.failing.set('/', 503);
    const { held } = await subscriber();
    expect(api.logs.join()).toContain('answered 503');
    expect(api.logs.join()).not.toContain(held.token);
  });
});
