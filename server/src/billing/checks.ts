import pLimit from 'p-limit';
import type { Pool } from 'pg';
import { query, transaction } from '../database/query';
import { recordPurchase, withdrawOrders } from './purchases';
import type { ReceiptVerifier } from './receipts';
import { ENDS_AT, settleEntitlements } from './settle';

const CHECKS_AT_ONCE = 4;
const BATCH = 500;

// A stopping server waits for the job. What is left over goes first at the next turn.
const TURN_MS = 10_000;

const ENDING_TOO_SOON = `
  SELECT user_id FROM entitlements e JOIN purchases p USING (user_id)
  WHERE e.expires_at < now() + interval '1 hour' AND e.expires_at < ${ENDS_AT}
  LIMIT ${BATCH}`;

// One that is taken moves to the back, so receipts that keep failing hold up no other.
const TAKE_UNCONFIRMED = `
  UPDATE unconfirmed_receipts SET check_at = now() WHERE user_id = $1 RETURNING receipt`;

const TAKE_PURCHASE = `
  UPDATE purchases SET check_at = now() WHERE id = $1 AND check_at IS NOT NULL RETURNING receipt`;

// What was paid for runs out as it would have, and the store is asked once more then.
const EXPECT_NO_RENEWAL = `
  UPDATE purchases SET renews = false, check_at = CASE WHEN expires_at > now() THEN expires_at END
  WHERE id = $1`;

const DUE = `
  SELECT user_id::text AS id, true AS unconfirmed, check_at FROM unconfirmed_receipts
  UNION ALL SELECT id, false, check_at FROM purchases WHERE check_at < now() + interval '1 minute'
  ORDER BY check_at LIMIT ${BATCH}`;

/** Asks the stores about the receipts that are due. It rejects, at the end, if any went unanswered. */
export async function checkPurchases(
  pool: Pool,
  stores: ReceiptVerifier
): Promise<void> {
  await extendEntitlements(pool);

  const deadline = Date.now() + TURN_MS;
  const due = await query<{ id: string; unconfirmed: boolean }>(pool, DUE);
  const limit = pLimit(CHECKS_AT_ONCE);
  const checks = due.map(({ id, unconfirmed }) =>
    limit(async () => {
      const check = unconfirmed ? confirmReceiptOf : recheckPurchase;
      if (Date.now() < deadline) await check(pool, stores, id);
    })
  );
  for (const outcome of await Promise.allSettled(checks))
    if (outcome.status === 'rejected') throw outcome.reason;
}

export async function checkVoidedOrders(
  pool: Pool,
  stores: ReceiptVerifier
): Promise<void> {
  const orderIds = await stores.voidedOrders?.();
  if (orderIds) await withdrawOrders(pool, orderIds);
}

/** It needs no store, so Premium carries on while a renewal waits for one. */
async function extendEntitlements(pool: Pool): Promise<void> {
  const accounts = await query<{ user_id: string }>(pool, ENDING_TOO_SOON);
  for (const { user_id } of accounts)
    await transaction(pool, (db) => settleEntitlements(db, [user_id]));
}

async function confirmReceiptOf(
  pool: Pool,
  stores: ReceiptVerifier,
  userId: string
): Promise<void> {
  const [due] = await query<{ receipt: string }>(pool, TAKE_UNCONFIRMED, [
    userId,
  ]);
  if (!due) return;
  const purchase = await stores.verify(due.receipt);
  if (purchase) {
    const { ownerId } = await recordPurchase(pool, purchase, { userId });
    if (ownerId) await purchase.acknowledge?.();
  }
  await query(
    pool,
    'DELETE FROM unconfirmed_receipts WHERE user_id = $1 AND receipt = $2',
    [userId, due.receipt]
  );
}

async function recheckPurchase(
  pool: Pool,
  stores: ReceiptVerifier,
  purchaseId: string
): Promise<void> {
  const [due] = await query<{ receipt: string }>(pool, TAKE_PURCHASE, [
    purchaseId,
  ]);
  if (!due) return;
  const purchase = await stores.verify(due.receipt);
  if (!purchase) {
    await query(pool, EXPECT_NO_RENEWAL, [purchaseId]);
    return;
  }
  const { ownerId } = await recordPurchase(pool, purchase);
  // With no account to serve, it is right that the store refunds it.
  if (ownerId) await purchase.acknowledge?.();
}
