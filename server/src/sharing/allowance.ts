import type { ClientBase } from 'pg';
import { LIMITS } from '@/rules/limits';
import type { RefusalCode } from '@/rules/refusals';
import { queryOne } from '../database/query';
import { SERVER_LIMITS } from '../limits';

/** Only what the sender did counts, so no limit tells them anything about an address. */
interface Standing {
  email: string;
  recipients: string[];
  /** An address for each share of the last day. */
  shared_today: string[];
}

interface SortedAddresses {
  fresh: string[];
  /** The flow is shared with these already. */
  repeated: string[];
  refused: Map<string, RefusalCode>;
}

const READ_STANDING = `
  SELECT email,
    ARRAY(SELECT recipient_email::text FROM flow_shares
      WHERE flow_id = $2 AND revoked_at IS NULL) AS recipients,
    ARRAY(SELECT recipient_email::text FROM flow_shares
      WHERE sender_id = $1 AND created_at > now() - interval '1 day') AS shared_today
  FROM profiles WHERE id = $1`;

/** Takes the addresses in order, so the first ones get whatever room is left. */
export async function sortAddresses(
  db: ClientBase,
  senderId: string,
  flowId: string,
  emails: string[]
): Promise<SortedAddresses> {
  const sender = await queryOne<Standing>(db, READ_STANDING, [
    senderId,
    flowId,
  ]);
  const sorted: SortedAddresses = {
    fresh: [],
    repeated: [],
    refused: new Map(),
  };
  for (const email of new Set(emails)) {
    const code = refusalOf(email, sender, sorted.fresh.length);
    if (sender.recipients.includes(email)) sorted.repeated.push(email);
    else if (code) sorted.refused.set(email, code);
    else sorted.fresh.push(email);
  }
  return sorted;
}

function refusalOf(
  email: string,
  sender: Standing,
  justAdded: number
): RefusalCode | null {
  if (sender.email === email) return 'own_address';
  if (sender.recipients.length + justAdded >= LIMITS.recipientsPerFlow)
    return 'too_many_recipients';
  if (sender.shared_today.length + justAdded >= SERVER_LIMITS.sharesPerDay)
    return 'too_many_shares';
  const toAddress = sender.shared_today.filter((other) => other === email);
  if (toAddress.length >= SERVER_LIMITS.sharesToOneAddressPerDay)
    return 'too_many_shares_to_address';
  return null;
}
