import * as z from 'zod';
import { i18n } from '@/i18n';
import type { ReplyPush, SharePush } from '@/rules/schemas/device';

export type AnyPush = SharePush | ReplyPush;

/** What a tap on a push opens: a received share, or the replies to one's own flow. */
export const pushTargetSchema = z.union([
  z.object({ shareId: z.string() }),
  z.object({ repliesTo: z.string() }),
]);

export type PushTarget = z.output<typeof pushTargetSchema>;

interface PushMessage {
  title: string;
  body: string;
  target: PushTarget;
}

/** The same words serve the system's notification and the app's own banner. */
export function messageOf(push: AnyPush): PushMessage {
  const { t } = i18n;
  const { sender_name: name, flow_title: title } = push;
  if (!('reply_id' in push))
    return {
      title: t('push.title', { name }),
      body: title,
      target: { shareId: push.share_id },
    };
  return {
    title: t('push.reply', { name, title }),
    body: push.text || t('replies.gotIt'),
    target: { repliesTo: push.flow_id },
  };
}
