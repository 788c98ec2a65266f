import { i18n } from '@/i18n';
import { NoAnswer, Refusal, wasRefused } from '@/rules/refusals';
import { showFailure, showToast } from '@/session/toast';
import type { Account } from '@/sync/account';

/** Whether the receipt gave Premium. Without `move`, it rejects for another account's. */
export async function redeem(
  { api, refresh }: Account,
  receipt: string,
  move?: boolean
): Promise<boolean> {
  try {
    const { premium } = await api.reportReceipt(receipt, move);
    await refresh(['me']);
    return premium;
  } catch (error) {
    if (wasRefused(error, 'invalid_receipt')) return false;
    throw error;
  }
}

/** Says what went wrong in the store, unless the error came from our own server. */
export function showProblem(
  problem: 'failed' | 'restoreFailed' | 'nothingToRestore',
  error?: unknown
): void {
  if (error instanceof Refusal || error instanceof NoAnswer) showFailure(error);
  else showToast({ kind: 'problem', message: i18n.t(`paywall.${problem}`) });
}
