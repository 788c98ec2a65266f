import type { TaskList } from 'graphile-worker';
import { checkPurchases, checkVoidedOrders } from '../billing/checks';
import type { Context } from '../context';
import { sweep } from '../database/sweep';
import type { Mailer } from '../mail/mailer';
import { mailShare } from '../mail/mailShare';
import { freeAbandonedMails, SHARE_MAIL_TASK } from '../mail/queue';

/** In UTC. Each time comes once, however many processes there are. */
export const CRONTAB = `
  0 * * * * sweep ?max=1
  */5 * * * * freeAbandonedMails ?max=1
  */5 * * * * checkPurchases ?max=1
  30 * * * * checkVoidedOrders ?max=1
`;

/** Everything that the server does outside a request. A task that throws is tried again later. */
export function createTasks(context: Context, mailer: Mailer): TaskList {
  return {
    sweep: () => sweep(context.pool),
    freeAbandonedMails: () => freeAbandonedMails(context.pool),
    checkPurchases: () =>
      checkPurchases(context.pool, context.services.receipts),
    checkVoidedOrders: () =>
      checkVoidedOrders(context.pool, context.services.receipts),
    [SHARE_MAIL_TASK]: (job) => mailShare(context, mailer, job),
  };
}
