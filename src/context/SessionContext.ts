import { createRequiredContext } from './required';
import type { Session } from '@/session/session';

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');
