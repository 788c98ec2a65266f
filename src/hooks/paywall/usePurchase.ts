import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';
import type { Plan } from '@/rules/schemas/account';
import type { Offer, StoreReceipt } from '@/services/types';
import type { Edit } from '@/sync/topic';
import { useOutbox } from '../shell/useOutbox';
import { whenOnline } from '../useOnline';

interface Purchase {
  offers: UseQueryResult<Offer[]>;
  buy: (plan: Plan) => void;
  buying: boolean;
  restore: () => void;
  restoring: boolean;
  /** The store has been paid, and the server could not be told yet. The queue keeps trying. */
  unconfirmed: boolean;
}

const isPurchase = ({ kind }: Edit): boolean => kind === 'receipt';

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const { actions, outbox, send, shown } = useAccount();
  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    networkMode: 'offlineFirst',
  });
  const unconfirmed = useOutbox(({ stalled }) => stalled.some(isPurchase));

  function say(problem: 'failed' | 'restoreFailed' | 'nothingToRestore'): void {
    showToast({ kind: 'problem', message: i18n.t(`paywall.${problem}`) });
  }

  async function report(proof: StoreReceipt | null): Promise<void> {
    if (!proof) return;
    actions.me.reportPurchase(proof.receipt);
    await send('receipts');
  }

  const buying = useMutation({
    mutationFn: async (plan: Plan) => report(await billing.purchase(plan)),
    onError: () => say('failed'),
  });

  const restoring = useMutation({
    async mutationFn() {
      const proof = await billing.restore();
      await report(proof);
      const hasExpired =
        !outbox.state.getState().waiting.some(isPurchase) &&
        !shown.getState().me.entitlement.premium;
      if (!proof || hasExpired) say('nothingToRestore');
    },
    onError: () => say('restoreFailed'),
  });

  return {
    offers,
    buy: (plan) => whenOnline(() => buying.mutate(plan)),
    buying: buying.isPending,
    restore: () => whenOnline(() => restoring.mutate()),
    restoring: restoring.isPending,
    unconfirmed,
  };
}
