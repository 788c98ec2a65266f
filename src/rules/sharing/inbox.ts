import type { Flow } from '../schemas/flow';
import type { Reply } from '../schemas/reply';
import type { Inbox, ReceivedShare } from '../schemas/share';

export type InboxEntry = ReceivedShare | Reply;

/** Shares and replies as one list, newest first. */
export function inboxEntries({ shares, replies }: Inbox): InboxEntry[] {
  return [...shares, ...replies].sort(
    (a, b) => Date.parse(b.created_at) - Date.parse(a.created_at)
  );
}

export function unreadIds(entries: readonly InboxEntry[]): string[] {
  return entries.filter(({ seen_at }) => !seen_at).map(({ id }) => id);
}

export function unreadCount({ shares, replies }: Inbox): number {
  return unreadIds(shares).length + unreadIds(replies).length;
}

/** The flow was edited since its recipient last had it on screen. */
export function isUpdated(share: ReceivedShare): boolean {
  return share.revision > share.opened_revision;
}

/** How many of the flow's recipients have answered. */
export function answered(
  { share_count }: Flow,
  replies: readonly Reply[]
): { number: number; total: number } {
  const number = new Set(replies.map(({ share_id }) => share_id)).size;
  // Someone may have joined by the link and answered since the flow was fetched.
  return { number, total: Math.max(share_count, number) };
}
