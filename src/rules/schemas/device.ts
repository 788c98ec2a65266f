import * as z from 'zod';
import { id, storableText } from './fields';

export const platformSchema = z.enum(['ios', 'android']);

export const deviceTokenSchema = z.object({
  token: storableText.min(1).max(200),
  platform: platformSchema,
});

/** Facts only: the phone words the notification in its own language. */
export const sharePushSchema = z.object({
  id,
  share_id: id,
  sender_name: z.string(),
  flow_title: z.string(),
});

export const replyPushSchema = sharePushSchema.extend({
  reply_id: id,
  flow_id: id,
  /** Empty means "Got it". */
  text: z.string(),
});

export const appVersionSchema = z.object({
  latest: z.string(),
  min_supported: z.string(),
  store_url: z.string(),
});

export type PhonePlatform = z.output<typeof platformSchema>;
export type DeviceToken = z.output<typeof deviceTokenSchema>;
export type SharePush = z.output<typeof sharePushSchema>;
export type ReplyPush = z.output<typeof replyPushSchema>;
export type AppVersion = z.output<typeof appVersionSchema>;
