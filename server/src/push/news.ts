import type { Pool } from 'pg';
import type { PushList } from '@/rules/schemas/answers';
import type { Caller } from '../auth/sessions';
import { readInboxCursor } from '../sharing/received';
import { collectPushes } from './queries';

/** Triggers send the id of each user whose inbox may have changed. */
export const NEWS_CHANNEL = 'news';

/** `cursor` is the inbox's as the phone last heard it. A 1.0.0 phone sends none. */
export async function lookForNews(
  pool: Pool,
  { userId, sessionId }: Caller,
  cursor: string | undefined
): Promise<PushList> {
  // The cursor first: a change that it shows has its push stored by then.
  const inbox =
    cursor === undefined ? undefined : await readInboxCursor(pool, userId);
  const { pushes, replies } = await collectPushes(pool, sessionId);
  return { pushes, replies: replies.length > 0 ? replies : undefined, inbox };
}

/** A 1.0.0 phone never acknowledges a reply's push, so that must not end its wait. */
export function isNews(
  { pushes, replies, inbox }: PushList,
  cursor: string | undefined
): boolean {
  if (pushes.length > 0) return true;
  return cursor !== undefined && (replies !== undefined || inbox !== cursor);
}
