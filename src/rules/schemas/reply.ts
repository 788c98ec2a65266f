import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, remark, time } from './fields';

export const replyTextSchema = remark(LIMITS.reply, 'reply_too_long');

export const newReplySchema = z.object({
  id,
  text: replyTextSchema,
  item_id: id.nullish(),
});

/** What a recipient answered to a flow's owner. */
export const replySchema = z.object({
  id,
  share_id: id,
  flow_id: id,
  flow_title: z.string(),
  /** Who wrote the reply. */
  sender_name: z.string(),
  /** Null for the whole flow, and for a step that is no longer in it. */
  item_id: id.nullable(),
  /** Empty means "Got it". */
  text: z.string(),
  created_at: time,
  seen_at: time.nullable(),
});

/** Its writer never learns whether it was seen. */
export const sentReplySchema = replySchema.pick({
  id: true,
  share_id: true,
  item_id: true,
  text: true,
  created_at: true,
});

export type NewReply = z.output<typeof newReplySchema>;
export type Reply = z.output<typeof replySchema>;
export type SentReply = z.output<typeof sentReplySchema>;
