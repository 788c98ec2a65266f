import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { Plan } from '@/rules/schemas/account';
import type { Offer } from '@/services/types';
import { whenOnline } from '../useOnline';
import { redeem, showProblem } from './redeem';
import { HELD_RECEIPT_KEY } from './useHeldReceipt';

interface Purchase {
  offers: UseQueryResult<Offer[]>;
  buy: (plan: Plan) => void;
  buying: boolean;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const account = useAccount();
  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    networkMode: 'offlineFirst',
  });

  const buying = useMutation({
    async mutationFn(plan: Plan) {
      // A store account has one subscription. Buying over another user's would change theirs.
      const held = await billing.getEntitlement();
      if (held?.receipt && (await redeem(account, held.receipt))) return;

      const bought = await billing.purchase(plan);
      if (bought?.pending)
        await account.queries.invalidateQueries({ queryKey: HELD_RECEIPT_KEY });
      else if (bought?.receipt)
        account.actions.me.reportPurchase(bought.receipt);
    },
    onError: (error) => showProblem('failed', error),
  });

  return {
    offers,
    buy: (plan) => whenOnline(() => buying.mutate(plan)),
    buying: buying.isPending,
  };
}
