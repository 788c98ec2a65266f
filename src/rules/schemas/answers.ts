// Answers that wrap a schema of this folder, or add to it. The rest are those schemas as they are.
import * as z from 'zod';
import { isRefusalCode } from '../refusals';
import { sharePushSchema } from './device';
import { flowSchema, sharedFlowSchema } from './flow';
import { flowItemSchema } from './flowItem';
import { progressSchema } from './progress';
import { blockSchema, inboxSchema, receivedShareSchema } from './share';

/** The API numbers the items from 0. The app goes by their order instead. */
const NUMBERED = {
  items: z.array(flowItemSchema.extend({ position: z.int() })),
};

export const flowAnswerSchema = flowSchema.extend(NUMBERED);

export const inboxAnswerSchema = inboxSchema.extend({
  shares: z.array(
    receivedShareSchema.extend({ flow: sharedFlowSchema.extend(NUMBERED) })
  ),
});

export const flowListSchema = z.object({ flows: z.array(flowAnswerSchema) });

export const progressListSchema = z.object({
  progress: z.array(progressSchema),
});

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });

export const pushListSchema = z.object({ pushes: z.array(sharePushSchema) });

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
export type PushList = z.output<typeof pushListSchema>;
export type Uploaded = z.output<typeof uploadedSchema>;
