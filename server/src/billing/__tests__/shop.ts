import { randomUUID } from 'node:crypto';
import { afterAll, afterEach } from 'vitest';
import { startTestApi } from '../../../test/api';
import { checkPurchases, checkVoidedOrders } from '../checks';
import { createStores } from '../stores';
import { createRoot, createSigner, inDays } from './certificates';
import { startPlayServer } from './playServer';

const APP = { bundleId: 'app.lyrid', appleId: 1234 };

export const report = (user, receipt) => user.post('/entitlement', { receipt });
export const move = (user, receipt) =>
  user.post('/entitlement', { receipt, move: true });
export const entitlementOf = async (user) =>
  (await user.get('/me')).body.entitlement;
export const tierOf = async (user) => (await entitlementOf(user)).tier;
export const endOf = async (user) =>
  Date.parse((await entitlementOf(user)).expires_at);

/** An App Store transaction for a month that began some days ago. */
export function bought(buyer, daysAgo = 1) {
  return {
    environment: 'Production',
    bundleId: APP.bundleId,
    productId: 'app.lyrid.premium.monthly',
    originalTransactionId: randomUUID(),
    transactionReason: 'PURCHASE',
    appAccountToken: buyer?.id,
    purchaseDate: inDays(-daysAgo),
    signedDate: inDays(-daysAgo),
    expiresDate: inDays(30 - daysAgo),
  };
}

export function renewed(transaction) {
  const { purchaseDate, expiresDate } = transaction;
  return {
    ...transaction,
    transactionReason: 'RENEWAL',
    purchaseDate: expiresDate,
    signedDate: Math.min(expiresDate, Date.now()),
    expiresDate: expiresDate + (expiresDate - purchaseDate),
  };
}

export function revoked(transaction) {
  const revocationDate = transaction.signedDate + 60_000;
  return { ...transaction, revocationDate, signedDate: revocationDate };
}

/** The API with both stores on, believing a root and a Google of the test's own. */
export async function openShop() {
  const root = await createRoot();
  const sign = await createSigner(root);
  const play = await startPlayServer();
  const receipts = createStores(
    { appStore: APP, play: play.settings },
    { appleRoot: root.fingerprint, google: play.addresses }
  );
  const api = await startTestApi({ services: { receipts } });
  afterEach(() => play.failing.clear());
  afterAll(async () => {
    await api.close();
    await play.close();
  });

  async function notify(transaction, { renewal, app, signer = sign } = {}) {
    const { signedDate, environment } = transaction;
    const data = {
      environment,
      bundleId: APP.bundleId,
      appAppleId: APP.appleId,
      signedTransactionInfo: await sign(transaction),
      signedRenewalInfo: await sign({
        signedDate,
        autoRenewStatus: 1,
        ...renewal,
      }),
      ...app,
    };
    return api.guest.post('/app-store/notifications', {
      signedPayload: await signer({ signedDate, data }),
    });
  }

  return {
    api,
    root,
    sign,
    play,
    notify,
    /** One turn of the scheduled checks. */
    check: async () => {
      await checkPurchases(api.pool, receipts);
      await checkVoidedOrders(api.pool, receipts);
    },
    /** Brings the next check of the user's purchases a day nearer. */
    passDay: (user) =>
      api.pool.query(
        `UPDATE purchases SET check_at = check_at - interval '1 day' WHERE user_id = $1`,
        [user.id]
      ),
  };
}
