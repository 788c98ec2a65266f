import { describe, expect, it } from 'vitest';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { RATES } from '../../limits';
import {
  bought,
  endOf,
  entitlementOf,
  move,
  openShop,
  renewed,
  report,
  revoked,
  tierOf,
} from './shop';

const { api, sign, notify, check } = await openShop();

async function subscriber(daysAgo?: number) {
  const buyer = await api.signIn('free');
  const transaction = bought(buyer, daysAgo);
  const receipt = await sign(transaction);
  await report(buyer, receipt);
  return { buyer, transaction, receipt };
}

/** The statement of docs/deploying.md. */
async function grant(user, time: string | null) {
  await api.pool.query(
    `INSERT INTO entitlements (user_id, expires_at)
     SELECT id, now() + $2::interval FROM profiles WHERE email = lower($1)
     ON CONFLICT (user_id) DO UPDATE SET premium = true, plan = NULL, expires_at = excluded.expires_at`,
    [user.email, time]
  );
  return entitlementOf(user);
}

it('never takes the phone’s word', async () => {
  const user = await api.signIn('free');
  expect(
    await user.post('/entitlement', { receipt: 'made-up', premium: true })
  ).toMatchObject(refusal('invalid_receipt'));
  expect(await tierOf(user)).toBe('free');
});

it('limits how many receipts one account has checked', async () => {
  const user = await api.signIn('free');
  const { times } = RATES.receiptsPerUser;
  const answers = await atOnce(times + 1, () => report(user, 'made-up'));
  expect(countStatuses(answers)).toEqual({ 400: times, 429: 1 });
});

it('is not shortened by an older receipt, or a shorter purchase', async () => {
  const { buyer, transaction, receipt } = await subscriber(29);
  await notify(renewed(transaction));
  expect((await report(buyer, receipt)).status).toBe(200);
  await report(buyer, await sign(bought(buyer, 20)));
  expect(await endOf(buyer)).toBe(renewed(transaction).expiresDate);
});

it('falls back on another purchase when one is refunded', async () => {
  const { buyer, transaction } = await subscriber();
  const shorter = bought(buyer, 20);
  await notify(shorter);
  await notify(revoked(transaction));
  expect(await endOf(buyer)).toBe(shorter.expiresDate);
});

describe('a purchase', () => {
  it.each(['free', 'lapsed'])(
    'is not taken by a %s account on the buyer’s phone',
    async (tier) => {
      const { buyer, receipt } = await subscriber();
      const guest = await api.signIn(tier);
      expect(await report(guest, receipt)).toMatchObject(
        refusal('purchase_of_other_account')
      );
      expect([await tierOf(buyer), await tierOf(guest)]).toEqual([
        'premium',
        tier,
      ]);
    }
  );

  it('goes to its buyer, though another account reports it first', async () => {
    const [buyer, guest] = await atOnce(2, () => api.signIn('free'));
    await report(guest, await sign(bought(buyer)));
    expect([await tierOf(buyer), await tierOf(guest)]).toEqual([
      'premium',
      'free',
    ]);
  });

  it('made outside the app goes to the first account that reports it', async () => {
    const users = await atOnce(5, () => api.signIn('free'));
    const receipt = await sign(bought());
    const answers = await atOnce(5, (index) => report(users[index], receipt));
    expect(countStatuses(answers)).toEqual({ 200: 1, 409: 4 });
  });

  it('moves whole, with its plan, when that is asked for', async () => {
    const { buyer, receipt } = await subscriber();
    const [before, restorer] = [
      await entitlementOf(buyer),
      await api.signIn('free'),
    ];
    expect((await move(restorer, receipt)).body).toEqual(before);
    expect(await tierOf(buyer)).toBe('lapsed');
  });

  it('stays where it was moved, though the store still names its buyer', async () => {
    const { buyer, transaction, receipt } = await subscriber();
    const restorer = await api.signIn('free');
    await move(restorer, receipt);
    await report(buyer, receipt);
    await notify(renewed(transaction));
    expect(await endOf(restorer)).toBe(renewed(transaction).expiresDate);
    expect(await tierOf(buyer)).toBe('lapsed');
  });

  it('is not moved by the receipt of a past month', async () => {
    const { buyer, transaction, receipt } = await subscriber(35);
    await notify(renewed(transaction));
    expect(await move(await api.signIn('free'), receipt)).toMatchObject(
      refusal('invalid_receipt')
    );
    expect(await tierOf(buyer)).toBe('premium');
  });

  it('ends up with one of the accounts that race to move it', async () => {
    const { buyer, receipt } = await subscriber();
    const users = await atOnce(5, () => api.signIn('free'));
    const answers = await atOnce(5, (index) => move(users[index], receipt));
    expect(countStatuses(answers)).toEqual({ 200: 5 });
    const tiers = await Promise.all([buyer, ...users].map(tierOf));
    expect(tiers.filter((tier) => tier === 'premium')).toHaveLength(1);
  });

  it('that ran out, and is bought again for another account, is that account’s', async () => {
    const { buyer, transaction } = await subscriber(90);
    const { originalTransactionId } = transaction;
    const next = await api.signIn('free');
    await report(next, await sign({ ...bought(next), originalTransactionId }));
    expect([await tierOf(buyer), await tierOf(next)]).toEqual([
      'lapsed',
      'premium',
    ]);
  });

  it('outlives a deleted account', async () => {
    const { buyer, receipt } = await subscriber();
    await buyer.delete('/account');
    expect((await report(await api.signIn('free'), receipt)).body.tier).toBe(
      'premium'
    );
  });
});

describe('a grant from staff', () => {
  it.each(['1 year', null])(
    'for %s is untouched by a purchase and its refund',
    async (time) => {
      const user = await api.signIn('free');
      const granted = await grant(user, time);
      const transaction = bought(user);
      await notify(transaction);
      expect(await entitlementOf(user)).toEqual(granted);
      await notify(revoked(transaction));
      expect(await entitlementOf(user)).toEqual(granted);
    }
  );

  it('returns when a longer purchase is refunded', async () => {
    const user = await api.signIn('free');
    const granted = await grant(user, '7 days');
    const transaction = bought(user);
    await notify(transaction);
    expect(await endOf(user)).toBe(transaction.expiresDate);
    await notify(revoked(transaction));
    expect(await entitlementOf(user)).toEqual(granted);
  });

  it('to a subscriber stays when the purchase moves away', async () => {
    const { buyer, receipt } = await subscriber();
    const granted = await grant(buyer, '7 days');
    await move(await api.signIn('free'), receipt);
    expect(await entitlementOf(buyer)).toEqual(granted);
  });

  it('gives way to the subscription before it runs out', async () => {
    const { buyer, transaction } = await subscriber();
    await grant(buyer, '30 minutes');
    await check();
    expect(await endOf(buyer)).toBe(transaction.expiresDate);
  });
});
