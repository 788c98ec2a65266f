import type { ClientBase, Pool } from 'pg';
import { query, queryOne, transaction } from '../database/query';
import type { Purchase } from './receipts';
import { ENDS_AT, settleEntitlements } from './settle';

/** An account that shows a receipt. */
export interface Claim {
  userId: string;
  /** The user has agreed to take the purchase from another account. */
  move?: boolean;
}

export interface Standing {
  ownerId: string | null;
  ended: boolean;
  /** The receipt is for the period that is running now. */
  current: boolean;
}

// This also locks the purchase, so that all who speak of it take turns.
const RECORD_IF_LATER = `
  INSERT INTO purchases AS stored
    (id, plan, expires_at, paid_at, stated_at, revoked_at, order_id, receipt, check_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
  ON CONFLICT (id) DO UPDATE
  SET (plan, expires_at, paid_at, stated_at, revoked_at, order_id, receipt, check_at) =
    ($2, $3, $4, $5, $6, $7, $8, $9)
  WHERE (excluded.paid_at, excluded.stated_at) >= (stored.paid_at, stored.stated_at)`;

// It has a date of its own, since the receipts on an iPhone say nothing of renewal.
const RECORD_RENEWAL_IF_LATER = `
  UPDATE purchases SET renewal_stated_at = $2, renews = $3, grace_until = $4
  WHERE id = $1 AND renewal_stated_at <= $2`;

// Apple keeps one id when a subscription is bought again, perhaps for another account.
const GIVE_TO_BUYER = `
  UPDATE purchases p SET user_id = buyer.id, owned_since = $3 FROM profiles buyer
  WHERE p.id = $1 AND buyer.id = $2 AND (p.user_id IS NULL OR ($4 AND p.owned_since < $3))`;

const READ_STANDING = `
  SELECT user_id AS "ownerId", (ends_at <= clock_timestamp()) IS TRUE AS ended,
    (ends_at > clock_timestamp() AND paid_at = $2) IS TRUE AS current
  FROM purchases p, LATERAL (SELECT ${ENDS_AT} AS ends_at) term WHERE p.id = $1`;

const WITHDRAW = `
  WITH added AS (
    INSERT INTO withdrawals (id) SELECT unnest($1::text[]) ON CONFLICT DO NOTHING RETURNING id
  )
  SELECT user_id FROM purchases p JOIN added ON added.id = p.id OR added.id = p.order_id`;

/** Takes in what a store has said, in any order and any number of times. */
export function recordPurchase(
  pool: Pool,
  purchase: Purchase,
  claim?: Claim
): Promise<Standing> {
  const { purchaseId, replaces, boughtAnew = false } = purchase;
  const paidAt = purchase.paidAt ?? purchase.expiresAt ?? new Date(0);

  return transaction(pool, async (db) => {
    await recordPeriod(db, { ...purchase, paidAt });
    const formerOwner = await ownerOf(db, purchaseId);
    const replacedOwner = replaces ? await ownerOf(db, replaces) : null;
    if (replaces) await query(db, WITHDRAW, [[replaces]]);

    const buyerId = purchase.buyerId ?? replacedOwner;
    await query(db, GIVE_TO_BUYER, [purchaseId, buyerId, paidAt, boughtAnew]);
    const standing = await queryOne<Standing>(db, READ_STANDING, [
      purchaseId,
      paidAt,
    ]);
    if (claim && standing.current && (claim.move || !standing.ownerId)) {
      standing.ownerId = claim.userId;
      await query(
        db,
        'UPDATE purchases SET user_id = $2, owned_since = now() WHERE id = $1',
        [purchaseId, claim.userId]
      );
    }

    await settleEntitlements(db, [
      formerOwner,
      replacedOwner,
      standing.ownerId,
    ]);
    return standing;
  });
}

export function withdrawOrders(pool: Pool, orderIds: string[]): Promise<void> {
  return transaction(pool, async (db) => {
    const purchases = await query<{ user_id: string | null }>(db, WITHDRAW, [
      orderIds,
    ]);
    await settleEntitlements(
      db,
      purchases.map(({ user_id }) => user_id)
    );
  });
}

async function recordPeriod(db: ClientBase, purchase: Purchase): Promise<void> {
  const { purchaseId, statedAt = new Date(), renewal, recheck } = purchase;
  await query(db, RECORD_IF_LATER, [
    purchaseId,
    purchase.plan,
    purchase.expiresAt,
    purchase.paidAt,
    statedAt,
    purchase.revokedAt,
    purchase.orderId,
    recheck?.receipt,
    recheck?.at,
  ]);
  if (renewal)
    await query(db, RECORD_RENEWAL_IF_LATER, [
      purchaseId,
      statedAt,
      renewal.expected,
      renewal.graceUntil,
    ]);
}

async function ownerOf(
  db: ClientBase,
  purchaseId: string
): Promise<string | null> {
  const [purchase] = await query<{ user_id: string | null }>(
    db,
    'SELECT user_id FROM purchases WHERE id = $1',
    [purchaseId]
  );
  return purchase?.user_id ?? null;
}
