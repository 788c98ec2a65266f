import * as z from 'zod';
import { storableText } from './fields';

export const platformSchema = z.enum(['ios', 'android']);

export const deviceTokenSchema = z.object({
  token: storableText.min(1).max(200),
  platform: platformSchema,
});

export type PhonePlatform = z.output<typeof platformSchema>;
export type DeviceToken = z.output<typeof deviceTokenSchema>;

/** Facts only: the phone words the notification in its own language. */
export interface SharePush {
  id: string;
  share_id: string;
  sender_name: string;
  flow_title: string;
}

export interface AppVersion {
  latest: string;
  min_supported: string;
  store_url: string;
}
