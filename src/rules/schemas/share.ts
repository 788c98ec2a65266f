import * as z from 'zod';
import { email, id, refuse, time } from './fields';
import { newFlowSchema, sharedFlowSchema } from './flow';

const SEEN_AT_ONCE = 10_000;

export const newShareSchema = z.object({ recipient_email: email });

export const seenSharesSchema = z.object({
  ids: z.array(id).max(SEEN_AT_ONCE, refuse('too_large')),
});

/** The new flow's id, and its content as the phone showed it. */
export const shareCopySchema = newFlowSchema.partial().required({ id: true });

/** A share as its sender sees it. Nothing tells whether the address has an account. */
export const sentShareSchema = z.object({
  id,
  recipient_email: z.string(),
  created_at: time,
});

export const flowSharesSchema = z.object({
  shares: z.array(sentShareSchema),
  /** Addresses that the sender last shared any flow with, newest first. */
  recent: z.array(z.string()),
});

export const receivedShareSchema = z.object({
  id,
  sender_name: z.string(),
  created_at: time,
  seen_at: time.nullable(),
  flow: sharedFlowSchema,
});

export const inboxSchema = z.object({
  /** Newest first. */
  shares: z.array(receivedShareSchema),
  /** How many older shares did not fit. Absent when all did. */
  left_out: z.int().positive().optional(),
});

export const blockSchema = z.object({
  id,
  sender_name: z.string(),
  created_at: time,
});

export type ShareCopy = z.output<typeof shareCopySchema>;
export type SentShare = z.output<typeof sentShareSchema>;
export type FlowShares = z.output<typeof flowSharesSchema>;
export type ReceivedShare = z.output<typeof receivedShareSchema>;
export type Inbox = z.output<typeof inboxSchema>;
export type Block = z.output<typeof blockSchema>;
