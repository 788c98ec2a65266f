import * as z from 'zod';
import { i18n } from '@/i18n';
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
});

const leaveEdit = z.object({
  kind: z.literal('leaveShare'),
  shareId: z.string(),
});

type InboxEdit = z.output<typeof seeEdit | typeof leaveEdit>;

interface InboxActions {
  see: (shareIds: string[]) => void;
  leave: (shareId: string) => void;
}

/** Version 1 was the bare list, of flows with no timing. */
function wrapShares(shares: { flow: OlderFlow }[]): object {
  return {
    shares: shares.map((share) => ({ ...share, flow: addTiming(share.flow) })),
  };
}

function withEdit(inbox: Inbox, edit: InboxEdit): Inbox {
  if (edit.kind === 'leaveShare')
    return { ...inbox, shares: without(inbox.shares, edit.shareId) };

  // The share's own time stands in until the server tells when it was seen.
  const shares = inbox.shares.map((share) =>
    !share.seen_at && edit.shareIds.includes(share.id)
      ? { ...share, seen_at: share.created_at }
      : share
  );
  return { ...inbox, shares };
}

const edits: EditRules<Inbox, InboxEdit> = {
  formats: { seeShares: format(seeEdit), leaveShare: format(leaveEdit) },
  show: (inbox, waiting) => waiting.reduce(withEdit, inbox),
  send(edit, { api, keep }) {
    const request =
      edit.kind === 'seeShares'
        ? api.post('/inbox/seen', { ids: edit.shareIds })
        : api.endShare(edit.shareId).catch(passOverGone);
    return keep(request, (inbox) => withEdit(inbox, edit));
  },
  subjectOf: () => 'inbox',
  describe: () => ({ title: i18n.t('tabs.inbox'), lines: [] }),
};

export const inbox: Topic<Inbox, InboxEdit, InboxActions> = {
  empty: { shares: [] },
  format: format(z.object({ shares: z.array(cachedRow<ReceivedShare>()) }), [
    wrapShares,
  ]),
  fetch: (api) => api.inbox(),
  edits,
  actions: ({ add }) => ({
    see: (shareIds) => add({ kind: 'seeShares', shareIds }),
    leave: (shareId) => add({ kind: 'leaveShare', shareId }),
  }),
};
