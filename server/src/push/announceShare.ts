import type { ClientBase } from 'pg';
import type { DeviceToken } from '@/rules/schemas/device';
import { query } from '../database/query';
import type { PushSender } from './sender';

interface Target extends DeviceToken {
  sender_name: string;
  flow_title: string;
}

// The lock keeps each token with this recipient until the share has committed.
const FIND_TARGETS = `
  SELECT d.token, d.platform, sender.display_name AS sender_name, f.title AS flow_title
  FROM received_shares s
  JOIN profiles recipient ON recipient.id = s.recipient_id AND recipient.push_enabled
  JOIN device_tokens d ON d.user_id = s.recipient_id
  JOIN profiles sender ON sender.id = s.sender_id
  JOIN flows f ON f.id = s.flow_id
  WHERE s.id = $1
  FOR KEY SHARE OF d`;

/** Pushes a share to its recipient's phones, if it reached someone who wants pushes. */
export async function announceShare(
  db: ClientBase,
  sender: PushSender,
  shareId: string
): Promise<void> {
  const targets = await query<Target>(db, FIND_TARGETS, [shareId]);
  if (!targets[0]) return;

  const { sender_name, flow_title } = targets[0];
  const devices = targets.map(({ token, platform }) => ({ token, platform }));
  await sender.send(db, devices, {
    share_id: shareId,
    sender_name,
    flow_title,
  });
}
