import * as z from 'zod';
import { email, id, refuse } from './fields';
import type { SharedFlow } from './flow';

const SEEN_AT_ONCE = 10_000;

export const newShareSchema = z.object({ recipient_email: email });

export const seenSharesSchema = z.object({
  ids: z.array(id).max(SEEN_AT_ONCE, refuse('too_large')),
});

export const shareCopySchema = z.object({ id });

/** A share as its sender sees it. Nothing tells whether the address has an account. */
export interface SentShare {
  id: string;
  recipient_email: string;
  created_at: string;
}

export interface FlowShares {
  shares: SentShare[];
  /** Addresses that the sender last shared any flow with, newest first. */
  recent: string[];
}

export interface ReceivedShare {
  id: string;
  sender_name: string;
  created_at: string;
  seen_at: string | null;
  flow: SharedFlow;
}

export interface Inbox {
  /** Newest first. */
  shares: ReceivedShare[];
  /** How many older shares did not fit. Absent when all did. */
  left_out?: number;
}

export interface Block {
  id: string;
  sender_name: string;
  created_at: string;
}
