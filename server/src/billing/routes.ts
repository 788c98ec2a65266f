import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { Refusal } from '@/rules/refusals';
import { receiptSchema } from '@/rules/schemas/account';
import type { Context } from '../context';
import { query } from '../database/query';
import { sendNothing } from '../http/answers';
import { createRateLimit } from '../http/rateLimit';
import { readEntitlement } from './entitlements';
import { recordPurchase } from './purchases';

const notificationSchema = z.object({
  signedPayload: receiptSchema.shape.receipt,
});

const KEEP_UNCONFIRMED = `
  INSERT INTO unconfirmed_receipts (user_id, receipt) VALUES ($1, $2)
  ON CONFLICT (user_id) DO UPDATE SET receipt = excluded.receipt`;

export async function billingRoutes(
  app: FastifyInstance,
  { pool, services }: Context
): Promise<void> {
  const reports = createRateLimit(pool, 'receiptsPerUser');

  app.post('/entitlement', async ({ caller: { userId }, body, log }) => {
    const { receipt, move } = receiptSchema.parse(body);
    await reports.spend(userId);

    const purchase = await services.receipts
      .verify(receipt)
      .catch(async (err: unknown) => {
        log.error({ err }, 'A store could not be asked');
        // The buyer may not open the app again before Google's three days are over.
        await query(pool, KEEP_UNCONFIRMED, [userId, receipt]);
        throw new Refusal('store_unavailable');
      });
    if (!purchase) throw new Refusal('invalid_receipt');

    const { ownerId, current, ended } = await recordPurchase(pool, purchase, {
      userId,
      move,
    });
    if (ownerId !== userId && current)
      throw new Refusal('purchase_of_other_account');
    if (ownerId !== userId || ended) throw new Refusal('invalid_receipt');

    // The scheduled check tries again.
    await purchase.acknowledge?.().catch((err: unknown) => {
      log.error({ err }, 'A purchase could not be acknowledged');
    });
    return readEntitlement(pool, userId);
  });
}

/** Apple has no session. Its signature is the proof. */
export async function storeRoutes(
  app: FastifyInstance,
  { pool, services }: Context
): Promise<void> {
  app.post('/app-store/notifications', async ({ body }, reply) => {
    const { signedPayload } = notificationSchema.parse(body);
    const purchases = await services.receipts.readNotification?.(signedPayload);
    if (!purchases) throw new Refusal('invalid_receipt');

    for (const purchase of purchases) await recordPurchase(pool, purchase);
    return sendNothing(reply);
  });
}
