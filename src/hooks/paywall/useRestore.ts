import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { wasRefused } from '@/rules/refusals';
import { whenOnline } from '../useOnline';
import { redeem, showProblem } from './redeem';

interface Restore {
  restore: () => void;
  restoring: boolean;
  /** Another account has the subscription, and the user must say whether to move it. */
  asksToMove: boolean;
  move: () => void;
  leave: () => void;
}

function isOtherAccounts(error: unknown): boolean {
  return wasRefused(error, 'purchase_of_other_account');
}

export function useRestore(): Restore {
  const { billing } = useServices();
  const account = useAccount();

  const restoring = useMutation({
    async mutationFn({ move }: { move: boolean }) {
      const found = await billing.restore();
      const restored =
        found?.receipt && (await redeem(account, found.receipt, move));
      if (!restored) showProblem('nothingToRestore');
    },
    onError(error) {
      if (!isOtherAccounts(error)) showProblem('restoreFailed', error);
    },
  });

  return {
    restore: () => whenOnline(() => restoring.mutate({ move: false })),
    restoring: restoring.isPending,
    asksToMove: isOtherAccounts(restoring.error),
    move: () => whenOnline(() => restoring.mutate({ move: true })),
    leave: restoring.reset,
  };
}
