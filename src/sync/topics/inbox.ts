import * as z from 'zod';
import type { Api } from '@/api/client';
import { i18n } from '@/i18n';
import { withoutOldSong } from '@/rules/music/song';
import {
  newReplySchema,
  type NewReply,
  type Reply,
} from '@/rules/schemas/reply';
import type { Inbox, ReceivedShare } from '@/rules/schemas/share';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import { addTiming, type OlderFlow } from '../flowUpgrades';
import { without } from '../rows';
import type { EditRules, Topic } from '../topic';
import { passOverGone } from '../verdicts';

const seeEdit = z.object({
  kind: z.literal('seeShares'),
  shareIds: z.array(z.string()),
  replyIds: z.array(z.string()).optional(),
});
const openEdit = z.object({
  kind: z.literal('openShare'),
  shareId: z.string(),
  revision: z.int(),
});
const replyEdit = z.object({
  kind: z.literal('reply'),
  shareId: z.string(),
  flowTitle: z.string(),
  reply: newReplySchema,
  /** How many replies the share has, with this one. */
  count: z.int(),
});
const leaveEdit = z.object({
  kind: z.literal('leaveShare'),
  shareId: z.string(),
});

type InboxEdit = z.output<
  typeof seeEdit | typeof openEdit | typeof replyEdit | typeof leaveEdit
>;

interface InboxActions {
  see: (shareIds: string[], replyIds?: string[]) => void;
  /** The flow is no longer "Updated", until it is edited again. */
  open: (shareId: string, revision: number) => void;
  reply: (share: ReceivedShare, reply: NewReply) => void;
  leave: (shareId: string) => void;
}

/** Version 1 was the bare list, of flows with no timing. */
function wrapShares(shares: { flow: OlderFlow }[]): object {
  return {
    shares: shares.map((share) => ({ ...share, flow: addTiming(share.flow) })),
  };
}

/** Version 3 has messages, revisions and replies. */
function addReplies(older: { shares: object[] }): object {
  const blank = {
    message: null,
    revision: 0,
    opened_revision: 0,
    reply_count: 0,
  };
  const shares = older.shares.map((share) => ({ ...blank, ...share }));
  return { ...older, shares, replies: [] };
}

/** A row's own time stands in until the server tells when it was seen. */
function seen<Row extends ReceivedShare | Reply>(
  rows: Row[],
  ids: string[] = []
): Row[] {
  return rows.map((row) =>
    !row.seen_at && ids.includes(row.id)
      ? { ...row, seen_at: row.created_at }
      : row
  );
}

function withEdit(inbox: Inbox, edit: InboxEdit): Inbox {
  function raise(
    shareId: string,
    field: 'opened_revision' | 'reply_count',
    to: number
  ): Inbox {
    const shares = inbox.shares.map((share) =>
      share.id === shareId && share[field] < to
        ? { ...share, [field]: to }
        : share
    );
    return { ...inbox, shares };
  }

  switch (edit.kind) {
    case 'seeShares':
      return {
        ...inbox,
        shares: seen(inbox.shares, edit.shareIds),
        replies: seen(inbox.replies, edit.replyIds),
      };
    case 'openShare':
      return raise(edit.shareId, 'opened_revision', edit.revision);
    case 'reply':
      return raise(edit.shareId, 'reply_count', edit.count);
    case 'leaveShare':
      return { ...inbox, shares: without(inbox.shares, edit.shareId) };
  }
}

function request(edit: InboxEdit, api: Api): Promise<void> {
  switch (edit.kind) {
    case 'seeShares':
      return api.post('/inbox/seen', {
        ids: edit.shareIds,
        reply_ids: edit.replyIds,
      });
    case 'openShare':
      return api
        .post(`/shares/${edit.shareId}/opened`, { revision: edit.revision })
        .catch(passOverGone);
    case 'reply':
      return api.post(`/shares/${edit.shareId}/replies`, edit.reply);
    case 'leaveShare':
      return api.endShare(edit.shareId).catch(passOverGone);
  }
}

const edits: EditRules<Inbox, InboxEdit> = {
  formats: {
    seeShares: format(seeEdit),
    openShare: format(openEdit),
    reply: format(replyEdit),
    leaveShare: format(leaveEdit),
  },
  show: (inbox, waiting) => waiting.reduce(withEdit, inbox),
  send: (edit, { api, keep }) =>
    keep(request(edit, api), (inbox) => withEdit(inbox, edit)),
  subjectOf: (edit) =>
    edit.kind === 'reply' || edit.kind === 'leaveShare'
      ? edit.shareId
      : 'inbox',
  describe(edit) {
    const { t } = i18n;
    if (edit.kind !== 'reply') return { title: t('tabs.inbox'), lines: [] };
    return {
      title: t('replies.toFlow', { title: edit.flowTitle }),
      lines: [edit.reply.text || t('replies.gotIt')],
    };
  },
};

export const inbox: Topic<Inbox, InboxEdit, InboxActions> = {
  empty: { shares: [], replies: [] },
  format: format(
    z.object({
      shares: z.array(cachedRow<ReceivedShare>()),
      replies: z.array(cachedRow<Reply>()),
    }),
    [wrapShares, addReplies]
  ),
  async fetch(api) {
    const answer = await api.inbox();
    const shares = answer.shares.map((share) => ({
      ...share,
      flow: withoutOldSong(share.flow),
    }));
    return { ...answer, shares };
  },
  edits,
  actions: ({ add }) => ({
    see: (shareIds, replyIds) => add({ kind: 'seeShares', shareIds, replyIds }),
    open: (shareId, revision) => add({ kind: 'openShare', shareId, revision }),
    reply: ({ id, flow, reply_count }, reply) =>
      add({
        kind: 'reply',
        shareId: id,
        flowTitle: flow.title,
        reply,
        count: reply_count + 1,
      }),
    leave: (shareId) => add({ kind: 'leaveShare', shareId }),
  }),
};
