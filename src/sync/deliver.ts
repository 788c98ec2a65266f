import type { Api } from '@/api/client';
import { reportError } from '@/services/reportError';
import type { Billing } from '@/services/types';
import type { Cache } from './cache';
import { kindOf } from './edits';
import type { Edit, SendTools } from './topic';
import { topicNamed } from './topics';
import { isFinal, needsPremium } from './verdicts';

interface DeliveryOptions extends Omit<
  SendTools<unknown>,
  'keep' | 'withWaiting'
> {
  cache: Cache;
  waiting: () => Edit[];
  storeReceipt: Billing['getEntitlement'];
}

/**
 * Sends one edit and stores the server's answer.
 *
 * The store may have renewed Premium while the phone was offline. So an edit is
 * refused for want of it only once the server has seen the store's latest receipt.
 */
export async function deliver(
  edit: Edit,
  { cache, waiting, storeReceipt, ...tools }: DeliveryOptions
): Promise<Edit | void> {
  const { topic, rules } = kindOf(edit);
  const send = (): Promise<Edit | void> =>
    rules.send(edit, {
      ...tools,
      keep: (request, merge) => cache.update(topic, request, merge),
      withWaiting: (data) =>
        rules.show(
          data,
          waiting().filter((other) => kindOf(other).topic === topic)
        ),
    });

  async function wasRenewed(): Promise<boolean> {
    try {
      const proof = await storeReceipt();
      if (!proof?.receipt) return false;
      const { premium } = await tools.api.reportReceipt(proof.receipt);
      cache.refetch('me');
      return premium;
    } catch (error) {
      // The edit is kept, and a store that fails must not hold up those behind it.
      reportError(error, 'reporting a renewal');
      return false;
    }
  }

  try {
    return await send();
  } catch (error) {
    const mayBeRenewed = isFinal(error) && needsPremium(error.code);
    if (mayBeRenewed && (await wasRenewed())) return send();
    throw error;
  }
}

/** False in an outage, on a read-only database, and while a table of the edit's topic is locked. */
export async function isServerWorking(
  edit: Edit,
  api: Api,
  cache: Cache
): Promise<boolean> {
  const { topic } = kindOf(edit);
  try {
    await api.health();
    await topicNamed(topic).fetch(api, cache.get(topic));
    return true;
  } catch (error) {
    reportError(error, 'checking the server');
    return false;
  }
}
