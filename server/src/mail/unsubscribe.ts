import { createHmac, timingSafeEqual } from 'node:crypto';
import { editStamp } from '../database/lastWriteWins';
import { query, queryOne, type Database } from '../database/query';

/** The hash of an address, then our signature of that. */
const TOKEN = /^([\da-f]{32})[\da-f]{32}$/;

/** Names no address, and never expires, though nothing is stored for it. */
export async function unsubscribeToken(
  db: Database,
  addressHash: string
): Promise<string> {
  const { secret } = await queryOne<{ secret: string }>(
    db,
    'SELECT secret FROM mail_secret',
    []
  );
  const signature = createHmac('sha256', secret)
    .update(addressHash)
    .digest('hex');
  return addressHash + signature.slice(0, addressHash.length);
}

/** The hash in a token that we made, else null. */
export async function readUnsubscribeToken(
  db: Database,
  token: string
): Promise<string | null> {
  const addressHash = TOKEN.exec(token)?.[1];
  if (!addressHash) return null;
  const genuine = await unsubscribeToken(db, addressHash);
  return timingSafeEqual(Buffer.from(token), Buffer.from(genuine))
    ? addressHash
    : null;
}

/** It is stamped like an edit, so that the later of this and the switch in Settings wins. */
export async function unsubscribe(
  db: Database,
  addressHash: string
): Promise<void> {
  await query(
    db,
    `INSERT INTO unsubscribes (address_hash, created_at) VALUES ($1, $2)
     ON CONFLICT (address_hash) DO UPDATE SET created_at = $2`,
    [addressHash, editStamp()]
  );
}
