// Answers that wrap a schema of this folder, or add to it. The rest are those schemas as they are.
import * as z from 'zod';
import { isRefusalCode } from '../refusals';
import { classSchema } from './class';
import { replyPushSchema, sharePushSchema } from './device';
import { flowSchema, sharedFlowSchema } from './flow';
import { flowItemSchema } from './flowItem';
import { progressSchema } from './progress';
import { replySchema } from './reply';
import { blockSchema, inboxSchema, receivedShareSchema } from './share';

/** The API numbers the items from 0. The app goes by their order instead. */
const NUMBERED = {
  items: z.array(flowItemSchema.extend({ position: z.int() })),
};

export const flowAnswerSchema = flowSchema.extend(NUMBERED);

export const shareAnswerSchema = receivedShareSchema.extend({
  flow: sharedFlowSchema.extend(NUMBERED),
});

export const inboxAnswerSchema = inboxSchema.extend({
  shares: z.array(shareAnswerSchema),
});

export const flowListSchema = z.object({ flows: z.array(flowAnswerSchema) });

export const progressListSchema = z.object({
  progress: z.array(progressSchema),
});

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });

export const classListSchema = z.object({ classes: z.array(classSchema) });

export const replyListSchema = z.object({ replies: z.array(replySchema) });

export const pushListSchema = z.object({
  pushes: z.array(sharePushSchema),
  /** Absent when there are none. Kept apart, since 1.0.0 words all of `pushes` as shares. */
  replies: z.array(replyPushSchema).optional(),
  /** For a request that sent one: a cursor that changes whenever the inbox does. */
  inbox: z.string().optional(),
});

export const uploadedSchema = z.object({ key: z.string() });

export const refusalSchema = z.object({
  code: z.string().refine(isRefusalCode),
  message: z.string(),
  /** With `email_unconfirmed`: the address that needs a mailed code. */
  email: z.string().optional(),
});

export type FlowList = z.output<typeof flowListSchema>;
export type ProgressList = z.output<typeof progressListSchema>;
export type BlockList = z.output<typeof blockListSchema>;
export type ClassList = z.output<typeof classListSchema>;
export type ReplyList = z.output<typeof replyListSchema>;
export type PushList = z.output<typeof pushListSchema>;
export type Uploaded = z.output<typeof uploadedSchema>;
