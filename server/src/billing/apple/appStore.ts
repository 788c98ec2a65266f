import * as z from 'zod';
import { planSoldAs } from '@/rules/offers';
import type { Purchase, ReceiptVerifier } from '../receipts';
import type { AppStoreSettings } from '../settings';
import { readSigned } from './signedData';

const date = z.number().transform((milliseconds) => new Date(milliseconds));

// App Review and TestFlight buy in the sandbox, from the release server.
const environment = z.enum(['Production', 'Sandbox']);

const transactionSchema = z.object({
  environment,
  bundleId: z.string(),
  productId: z.string(),
  originalTransactionId: z.string(),
  transactionReason: z.string().optional(),
  appAccountToken: z.guid().optional().catch(undefined),
  signedDate: date,
  purchaseDate: date,
  expiresDate: date,
  revocationDate: date.optional(),
});

const renewalSchema = z
  .object({
    autoRenewStatus: z.number(),
    isInBillingRetryPeriod: z.boolean().optional(),
    expirationIntent: z.number().optional(),
    gracePeriodExpiresDate: date.optional(),
  })
  .transform((renewal) => ({
    expected:
      renewal.autoRenewStatus === 1 &&
      !renewal.isInBillingRetryPeriod &&
      !renewal.expirationIntent,
    graceUntil: renewal.gracePeriodExpiresDate,
  }));

const notificationSchema = z.object({
  data: z
    .object({
      environment,
      bundleId: z.string(),
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().default(''),
      signedRenewalInfo: z.string().default(''),
    })
    .optional(),
});

export function createAppStore(
  { bundleId, appleId }: AppStoreSettings,
  rootFingerprint: string
): ReceiptVerifier {
  async function read<Payload>(
    signed: string,
    schema: z.ZodType<Payload>
  ): Promise<Payload | undefined> {
    return schema.safeParse(await readSigned(signed, rootFingerprint)).data;
  }

  async function verify(receipt: string): Promise<Purchase | null> {
    const transaction = await read(receipt, transactionSchema);
    if (transaction?.bundleId !== bundleId) return null;
    const plan = planSoldAs('ios', transaction.productId);
    if (!plan) return null;
    return {
      purchaseId: `apple:${transaction.environment}:${transaction.originalTransactionId}`,
      plan,
      expiresAt: transaction.expiresDate,
      paidAt: transaction.purchaseDate,
      statedAt: transaction.signedDate,
      revokedAt: transaction.revocationDate,
      buyerId: transaction.appAccountToken,
      boughtAnew: transaction.transactionReason === 'PURCHASE',
    };
  }

  return {
    verify,
    // Every kind of notification carries the whole state, so its kind is not needed.
    async readNotification(signedPayload) {
      const notification = await read(signedPayload, notificationSchema);
      if (!notification) return null;
      const { data } = notification;
      if (!data) return [];
      if (data.bundleId !== bundleId) return null;
      if (data.environment === 'Production' && data.appAppleId !== appleId)
        return null;

      const purchase = await verify(data.signedTransactionInfo);
      const renewal = await read(data.signedRenewalInfo, renewalSchema);
      return purchase ? [{ ...purchase, renewal }] : [];
    },
  };
}
