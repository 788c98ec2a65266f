import type { FastifyInstance } from 'fastify';
import { Refusal } from '@/rules/refusals';
import { receiptSchema } from '@/rules/schemas/account';
import type { Context } from '../context';
import { grantPurchase, readEntitlement } from './entitlements';

export async function billingRoutes(
  app: FastifyInstance,
  { pool, services }: Context
): Promise<void> {
  app.post('/entitlement', async ({ caller, body }) => {
    const { receipt } = receiptSchema.parse(body);
    const purchase = await services.receipts.verify(receipt);
    if (!purchase) throw new Refusal('invalid_receipt');

    await grantPurchase(pool, caller.userId, purchase);
    return readEntitlement(pool, caller.userId);
  });
}
