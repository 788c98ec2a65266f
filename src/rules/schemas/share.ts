import * as z from 'zod';
import { LIMITS } from '../limits';
import { isRefusalCode, type RefusalCode } from '../refusals';
import {
  email,
  id,
  listUpTo,
  remark,
  storableText,
  textOrNull,
  time,
} from './fields';
import { newFlowSchema, sharedFlowSchema } from './flow';
import { replySchema } from './reply';

const SEEN_AT_ONCE = 10_000;

// Room for the spaces and invisible characters around a pasted address.
const LONGEST_TYPED_ADDRESS = 4 * LIMITS.email;

export const shareMessageSchema = remark(
  LIMITS.shareMessage,
  'message_too_long'
);

const message = textOrNull(shareMessageSchema).optional();

export const newShareSchema = z.object({ recipient_email: email, message });

/** A bad address gets its own verdict, and costs the others nothing. */
export const shareBatchSchema = z.object({
  recipient_emails: listUpTo(
    LIMITS.recipientsPerFlow,
    'too_many_recipients',
    storableText.max(LONGEST_TYPED_ADDRESS)
  ),
  message,
});

const seenIds = listUpTo(SEEN_AT_ONCE, 'too_large', id);

/** `ids` are of shares. */
export const seenSharesSchema = z.object({
  ids: seenIds,
  reply_ids: seenIds.optional(),
});

/** The revision that the phone showed, which may no longer be the newest. */
export const openedShareSchema = z.object({ revision: z.int32().min(0) });

/** The new flow's id, and its content as the phone showed it. */
export const shareCopySchema = newFlowSchema
  .extend({ copy_proof: storableText.max(200) })
  .partial()
  .required({ id: true });

/** A share as its sender sees it. Nothing tells whether the address has an account. */
export const sentShareSchema = z.object({
  id,
  recipient_email: z.string(),
  created_at: time,
});

const verdictSchema = z.union([
  z.object({ share: sentShareSchema }),
  z.object({ code: z.custom<RefusalCode>(isRefusalCode) }),
]);

export const shareVerdictsSchema = z.object({
  /** One for each address, in the order sent. */
  verdicts: z.array(verdictSchema),
});

export const flowSharesSchema = z.object({
  shares: z.array(sentShareSchema),
  /** Addresses that the sender last shared any flow with, newest first. */
  recent: z.array(z.string()),
  /** Addresses that this flow was revoked from, and not shared with again. */
  revoked: z.array(z.string()),
});

export const receivedShareSchema = z.object({
  id,
  sender_name: z.string(),
  created_at: time,
  seen_at: time.nullable(),
  message: z.string().nullable(),
  /** Rises with each edit that changes the flow. */
  revision: z.int(),
  /** The flow is "Updated" while this is behind. */
  opened_revision: z.int(),
  /** How many replies this recipient has sent. */
  reply_count: z.int(),
  /** Lets a copy keep these poses after the sender's account is gone. An older cache has none. */
  copy_proof: z.string().optional(),
  flow: sharedFlowSchema,
});

export const inboxSchema = z.object({
  /** Newest first. */
  shares: z.array(receivedShareSchema),
  /** The latest replies to the user's own flows, newest first. */
  replies: z.array(replySchema),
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
export type Verdict = z.output<typeof verdictSchema>;
export type ShareVerdicts = z.output<typeof shareVerdictsSchema>;
export type FlowShares = z.output<typeof flowSharesSchema>;
export type ReceivedShare = z.output<typeof receivedShareSchema>;
export type Inbox = z.output<typeof inboxSchema>;
export type Block = z.output<typeof blockSchema>;
