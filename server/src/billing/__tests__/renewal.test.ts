import { describe, expect, it } from 'vitest';
import { inDays } from './certificates';
import { bought, entitlementOf, openShop, report } from './shop';

const { api, sign, notify, play } = await openShop();

const CANCELLED = { autoRenewStatus: 0 };
const IN_GRACE = {
  isInBillingRetryPeriod: true,
  gracePeriodExpiresDate: inDays(15),
};

async function standingOf(user) {
  const { tier, renewal } = await entitlementOf(user);
  return [tier, renewal];
}

describe('an App Store subscription', () => {
  it.each([
    ['renews', 1, {}, undefined],
    ['was cancelled', 1, CANCELLED, 'off'],
    ['is in its grace period', 31, IN_GRACE, 'failed'],
    ['is overdue, with no word from Apple', 31, {}, 'unconfirmed'],
  ])('tells that it %s', async (_, daysAgo, renewal, told) => {
    const user = await api.signIn('free');
    await notify(bought(user, daysAgo), { renewal });
    expect(await standingOf(user)).toEqual(['premium', told]);
  });

  it('is taken to renew while only the phone has reported it', async () => {
    const user = await api.signIn('free');
    await report(user, await sign(bought(user)));
    expect(await standingOf(user)).toEqual(['premium', undefined]);
  });

  it.each([
    ['once it has ended', 'lapsed', 31],
    ['under a longer grant from staff', 'premium', 10],
  ])('tells of no renewal %s', async (_, tier, daysAgo) => {
    const user = await api.signIn(tier);
    await notify(bought(user, daysAgo), { renewal: CANCELLED });
    expect(await standingOf(user)).toEqual([tier, undefined]);
  });
});

it.each([
  ['CANCELED', 'off'],
  ['IN_GRACE_PERIOD', 'failed'],
])(
  'a Google Play subscription that is %s has its renewal %s, until it is active again',
  async (state, told) => {
    const user = await api.signIn('free');
    const held = play.sell(user, { state });
    await report(user, held.token);
    expect(await standingOf(user)).toEqual(['premium', told]);

    held.state = 'ACTIVE';
    await report(user, held.token);
    expect(await standingOf(user)).toEqual(['premium', undefined]);
  }
);
