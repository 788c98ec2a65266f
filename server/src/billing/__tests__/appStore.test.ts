import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { refusal } from '../../../test/http';
import { createRoot, createSigner, inDays, newKeys } from './certificates';
import {
  bought,
  endOf,
  openShop,
  renewed,
  report,
  revoked,
  tierOf,
  move,
} from './shop';

const { api, root, sign, notify, check } = await openShop();
const { privateKey: otherKey } = await newKeys();
const forge = await createSigner(await createRoot());

async function expectRefused(receiptFor) {
  const user = await api.signIn('free');
  expect(await report(user, await receiptFor(user))).toMatchObject(
    refusal('invalid_receipt')
  );
  expect(await tierOf(user)).not.toBe('premium');
}

describe('a receipt', () => {
  it.each(['Production', 'Sandbox'])(
    'from %s unlocks Premium in the same session',
    async (environment) => {
      const user = await api.signIn('free');
      const productId = 'app.lyrid.premium.yearly';
      const receipt = await sign({ ...bought(user), environment, productId });
      expect((await report(user, receipt)).body).toMatchObject({
        tier: 'premium',
        plan: 'yearly',
      });
      const video = await user.get(
        `/media/${api.poses['heel-hang'].video_key}`
      );
      expect(video.status).toBe(200);
    }
  );

  it('outlives the certificate that signed it', async () => {
    const user = await api.signIn('free');
    const signThen = await createSigner(root, { signer: { until: -5 } });
    await report(user, await signThen(bought(user, 10)));
    expect(await tierOf(user)).toBe('premium');
  });

  it.each([
    ['another app’s', { bundleId: 'app.other' }],
    ['for an unknown product', { productId: 'app.lyrid.coins' }],
    ['expired', { expiresDate: inDays(-1) }],
    ['revoked', { revocationDate: inDays(-1) }],
    ['from Xcode’s own store', { environment: 'Xcode' }],
  ])('is refused if it is %s', (_, fields) =>
    expectRefused((user) => sign({ ...bought(user), ...fields }))
  );

  it.each([
    ['an unmarked authority', { authority: { marker: null } }],
    ['an unmarked signer', { signer: { marker: null } }],
    ['an authority that may not issue', { authority: { ca: false } }],
    ['a forged authority', { authority: { signingKey: otherKey } }],
    ['a forged signer', { signer: { signingKey: otherKey } }],
    ['an authority that had expired', { authority: { until: -5 } }],
    ['a signer that had expired', { signer: { until: -5 } }],
    ['a signer that was not yet valid', { signer: { from: -0.5 } }],
    ['no root', { certificates: 2 }],
    ['the signature of another key', { key: otherKey }],
  ])('is refused with %s', async (_, faults) => {
    const signBadly = await createSigner(root, faults);
    await expectRefused((user) => signBadly(bought(user)));
  });

  it('is refused under another root', () =>
    expectRefused((user) => forge(bought(user))));

  it('cannot be replayed after a refund, by anyone', async () => {
    const [buyer, friend] = [
      await api.signIn('free'),
      await api.signIn('free'),
    ];
    const transaction = bought(buyer);
    const receipt = await sign(transaction);
    await report(buyer, receipt);
    await notify(revoked(transaction));

    expect(await report(buyer, receipt)).toMatchObject(
      refusal('invalid_receipt')
    );
    expect(await move(friend, receipt)).toMatchObject(
      refusal('invalid_receipt')
    );
    expect([await tierOf(buyer), await tierOf(friend)]).toEqual([
      'lapsed',
      'free',
    ]);
  });
});

describe('a notification', () => {
  it('unlocks a purchase that no phone has reported', async () => {
    const user = await api.signIn('free');
    expect((await notify(bought(user))).status).toBe(204);
    expect(await tierOf(user)).toBe('premium');
  });

  it('from the sandbox needs no Apple ID', async () => {
    const user = await api.signIn('free');
    await notify(
      { ...bought(user), environment: 'Sandbox' },
      { app: { appAppleId: undefined } }
    );
    expect(await tierOf(user)).toBe('premium');
  });

  it('of a renewal extends Premium', async () => {
    const user = await api.signIn('free');
    const first = bought(user, 29);
    await report(user, await sign(first));
    await notify(renewed(first));
    expect(await endOf(user)).toBe(renewed(first).expiresDate);
  });

  it('of a grace period outlasts the phone’s expired receipt', async () => {
    const user = await api.signIn('free');
    const unpaid = bought(user, 31);
    const gracePeriodExpiresDate = inDays(15);
    await notify(unpaid, {
      renewal: { isInBillingRetryPeriod: true, gracePeriodExpiresDate },
    });
    await report(user, await sign({ ...unpaid, signedDate: Date.now() }));
    expect(await endOf(user)).toBe(gracePeriodExpiresDate);
  });

  it('of an earlier month’s refund leaves this month alone', async () => {
    const user = await api.signIn('free');
    const first = bought(user, 35);
    await notify(renewed(first));
    await notify({ ...revoked(first), signedDate: Date.now() });
    expect(await endOf(user)).toBe(renewed(first).expiresDate);
  });

  it('that reverses a refund gives Premium back', async () => {
    const user = await api.signIn('free');
    const transaction = bought(user);
    await notify(revoked(transaction));
    await notify({ ...transaction, signedDate: Date.now() });
    expect(await endOf(user)).toBe(transaction.expiresDate);
  });

  it.each([
    ['was cancelled', { autoRenewStatus: 0 }],
    ['could not be paid', { isInBillingRetryPeriod: true }],
  ])('is waited for, until it says that the renewal %s', async (_, renewal) => {
    const user = await api.signIn('free');
    const overdue = bought(user, 32);
    await notify(overdue);
    await check();
    expect(await tierOf(user)).toBe('premium');

    await notify({ ...overdue, signedDate: Date.now() }, { renewal });
    expect(await tierOf(user)).toBe('lapsed');
  });

  it('is waited for no longer than 30 days', async () => {
    const user = await api.signIn('free');
    await notify(bought(user, 61));
    expect(await tierOf(user)).toBe('lapsed');
  });

  it('has the same effect in any order, and repeated', () => {
    const arrivals = fc.array(fc.nat(3), { minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(arrivals, async (order) => {
      const user = await api.signIn('free');
      const first = bought(user, 35);
      const second = renewed(first);
      const refund = revoked(second);
      const history = [
        [first, first.expiresDate],
        [second, second.expiresDate],
        [refund, refund.revocationDate],
        [{ ...second, signedDate: Date.now() }, second.expiresDate],
      ];
      for (const index of order)
        await notify(history[index][0], { renewal: { autoRenewStatus: 0 } });
      expect(await endOf(user)).toBe(history[Math.max(...order)][1]);
    });
    return fc.assert(property, { seed: 21, numRuns: 15 });
  });

  it.each([
    ['forged', { signer: forge }],
    ['for another bundle', { app: { bundleId: 'app.other' } }],
    ['for another Apple ID', { app: { appAppleId: 1 } }],
  ])('is refused if it is %s', async (_, options) => {
    const user = await api.signIn('free');
    expect(await notify(bought(user), options)).toMatchObject(
      refusal('invalid_receipt')
    );
    expect(await tierOf(user)).toBe('free');
  });

  it('does not vouch for a forged transaction inside it', async () => {
    const user = await api.signIn('free');
    const signedTransactionInfo = await forge(bought(user));
    await notify(bought(user), { app: { signedTransactionInfo } });
    expect(await tierOf(user)).toBe('free');
  });

  it('with no transaction, as Apple’s test is, is accepted', async () => {
    const app = {
      signedTransactionInfo: undefined,
      signedRenewalInfo: undefined,
    };
    expect((await notify(bought(), { app })).status).toBe(204);
  });
});
