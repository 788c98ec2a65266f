import type { Account } from '@/sync/account';
import { createRequiredContext } from './required';

/** Present on every screen behind sign-in. */
export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');
