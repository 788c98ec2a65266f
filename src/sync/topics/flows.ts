import * as z from 'zod';
import { i18n } from '@/i18n';
import {
  applyDraft,
  changedFlowFields,
  flowFieldSchema,
  pickFlowFields,
} from '@/rules/flows/edits';
import { rewritesAll } from '@/rules/flows/merge';
import { parseMusicLink } from '@/rules/music';
import { flowSchema, type Flow, type FlowContent } from '@/rules/schemas/flow';
import { flowItemSchema } from '@/rules/schemas/flowItem';
import type { ReceivedShare } from '@/rules/schemas/share';
import { isUnsentPhoto } from '@/rules/unsentPhotos';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import { CACHED_FLOWS_UPGRADES, FLOW_EDIT_UPGRADES } from '../flowUpgrades';
import { laterStamp, without, withRow } from '../rows';
import type {
  ActionTools,
  Description,
  Edit,
  SendTools,
  Topic,
} from '../topic';
import { passOverGone } from '../verdicts';

// Each edit carries the whole flow, so that a refused one can still become a new flow.
const createEdit = z.object({
  kind: z.literal('createFlow'),
  flow: flowSchema,
});
const copyEdit = z.object({
  kind: z.literal('copyShare'),
  shareId: z.string(),
  flow: flowSchema,
});
const changeEdit = z.object({
  kind: z.literal('changeFlow'),
  flow: flowSchema,
  fields: z.array(flowFieldSchema),
  /** The list that the edit started from. Without it, the last write wins. */
  base_items: z.array(flowItemSchema).optional(),
});
const deleteEdit = z.object({
  kind: z.literal('deleteFlow'),
  flowId: z.string(),
});

type ChangeEdit = z.output<typeof changeEdit>;
type FlowEdit =
  | ChangeEdit
  | z.output<typeof createEdit | typeof copyEdit | typeof deleteEdit>;

interface FlowActions {
  create: (id: string, content: FlowContent) => void;
  /** Sends only what differs from `opened`, so another phone's changes to the rest stay. */
  change: (opened: Flow, content: FlowContent) => void;
  remove: (flowId: string) => void;
  copyShare: (share: ReceivedShare, flowId: string) => void;
}

export const flows: Topic<Flow[], FlowEdit, FlowActions> = {
  empty: [],
  format: format(z.array(cachedRow<Flow>()), CACHED_FLOWS_UPGRADES),
  fetch: async (api) => (await api.getList<{ flows: Flow[] }>('/flows')).flows,
  edits: {
    formats: {
      createFlow: format(createEdit, FLOW_EDIT_UPGRADES),
      copyShare: format(copyEdit, FLOW_EDIT_UPGRADES),
      changeFlow: format(changeEdit, FLOW_EDIT_UPGRADES),
      deleteFlow: format(deleteEdit),
    },
    show: (rows, waiting) => waiting.reduce(withEdit, rows),
    send,
    subjectOf: flowIdOf,
    describe,
    supersede,
    buildsOn,
    laneOf: (edit) => (unsentCoverOf(edit) ? 'photos' : 'edits'),
  },
  actions,
};

function actions({
  add,
  shown,
  clock,
  drafts,
}: ActionTools<Flow[], FlowEdit>): FlowActions {
  function newFlow(id: string, content: FlowContent): Flow {
    const now = clock.stampAfter(undefined);
    const times = { created_at: now, updated_at: now };
    const unshared = { share_count: 0, link_token: null };
    return withMusicKind({ ...content, ...times, ...unshared, id });
  }

  function addChange(opened: Flow, content: FlowContent): void {
    const fields = changedFlowFields(opened, content);
    if (fields.length === 0) return;
    const current = shown().find(({ id }) => id === opened.id) ?? opened;
    const updated_at = clock.stampAfter(current.updated_at);
    const flow = { ...current, ...pickFlowFields(content, fields), updated_at };
    const base_items = fields.includes('items') ? opened.items : undefined;
    add({ kind: 'changeFlow', flow, fields, base_items });
  }

  // The cover is an edit of its own, so that a slow or refused photo costs nothing else.
  return {
    create(id, { cover_key, ...content }) {
      const flow = newFlow(id, { ...content, cover_key: null });
      add({ kind: 'createFlow', flow });
      addChange(flow, { ...flow, cover_key });
    },
    change(opened, { cover_key, ...content }) {
      addChange(opened, { ...opened, ...content });
      addChange(opened, { ...opened, cover_key });
    },
    remove(flowId) {
      drafts.flows.discard(flowId);
      add({ kind: 'deleteFlow', flowId });
    },
    copyShare: ({ id, flow }, flowId) =>
      add({ kind: 'copyShare', shareId: id, flow: newFlow(flowId, flow) }),
  };
}

/**
 * One flow with all of these edits, on top of `saved` if there is one. An edit
 * that was made after a refusal does not carry the refused one.
 */
export function flowAfter(edits: Edit[], saved?: Flow): Flow | undefined {
  const own = edits.filter(carriesFlow);
  const last = own.at(-1);
  return last && own.reduce(withEdit, [saved ?? last.flow])[0];
}

function carriesFlow(edit: Edit): edit is Extract<FlowEdit, { flow: Flow }> {
  return ['createFlow', 'copyShare', 'changeFlow'].includes(edit.kind);
}

function withEdit(rows: Flow[], edit: FlowEdit): Flow[] {
  if (edit.kind === 'deleteFlow') return without(rows, edit.flowId);
  const flow = rows.find(({ id }) => id === edit.flow.id);
  // The server has a new flow already when only its reply was lost.
  if (edit.kind !== 'changeFlow') return flow ? rows : withRow(rows, edit.flow);
  if (!flow) return rows;

  const { fields: changed, base_items } = edit;
  const edited = applyDraft(flow, { ...edit.flow, changed, base_items });
  const updated_at = laterStamp(flow.updated_at, edit.flow.updated_at);
  return withRow(rows, withMusicKind({ ...edited, updated_at }));
}

async function send(
  edit: FlowEdit,
  { api, keep, upload, forgetRefused }: SendTools<Flow[]>
): Promise<FlowEdit | void> {
  switch (edit.kind) {
    case 'createFlow':
      return keep(api.post<Flow>('/flows', edit.flow), withRow);
    case 'copyShare': {
      const copying = api.post<Flow>(`/shares/${edit.shareId}/copy`, edit.flow);
      // A share goes with its sender's account. The copy is then an ordinary new flow.
      return keep(copying, withRow).catch((error: unknown): FlowEdit => {
        passOverGone(error);
        return { kind: 'createFlow', flow: edit.flow };
      });
    }
    case 'changeFlow': {
      const { flow, fields, base_items } = edit;
      const photo = unsentCoverOf(edit);
      if (photo)
        return { ...edit, flow: { ...flow, cover_key: await upload(photo) } };
      const { id, updated_at } = flow;
      const change = {
        ...pickFlowFields(flow, fields),
        base_items,
        updated_at,
      };
      return keep(api.put<Flow>(`/flows/${id}`, change), withRow);
    }
    case 'deleteFlow': {
      const deleting = api.remove(`/flows/${edit.flowId}`).catch(passOverGone);
      await keep(deleting, (rows) => without(rows, edit.flowId));
      return forgetRefused(edit.flowId);
    }
  }
}

function supersede(newer: FlowEdit, older: FlowEdit): FlowEdit | undefined {
  if (older.kind !== 'changeFlow' || older.flow.id !== flowIdOf(newer))
    return undefined;
  if (newer.kind === 'deleteFlow') return newer;
  if (newer.kind !== 'changeFlow') return undefined;
  if (!older.fields.every((field) => newer.fields.includes(field)))
    return undefined;
  if (!changesItems(older)) return newer;

  const rewritten =
    older.base_items &&
    newer.base_items &&
    rewritesAll(
      { base: newer.base_items, items: newer.flow.items },
      { base: older.base_items, items: older.flow.items }
    );
  return rewritten ? { ...newer, base_items: older.base_items } : undefined;
}

function buildsOn(later: FlowEdit, earlier: FlowEdit): boolean {
  if (later.kind !== 'changeFlow' || later.flow.id !== flowIdOf(earlier))
    return false;
  return (
    earlier.kind !== 'changeFlow' ||
    (changesItems(earlier) && changesItems(later))
  );
}

function describe(edit: FlowEdit): Description {
  const { t } = i18n;
  if (edit.kind === 'deleteFlow')
    return { title: t('notSaved.deletion'), lines: [] };
  const lines =
    edit.kind === 'changeFlow'
      ? edit.fields.map((field) => t(`notSaved.flow.${field}`))
      : [t('editor.newTitle')];
  return { title: edit.flow.title, lines };
}

function flowIdOf(edit: FlowEdit): string {
  return edit.kind === 'deleteFlow' ? edit.flowId : edit.flow.id;
}

function changesItems({ fields }: ChangeEdit): boolean {
  return fields.includes('items');
}

function unsentCoverOf(edit: FlowEdit): string | undefined {
  const setsCover =
    edit.kind === 'changeFlow' && edit.fields.includes('cover_key');
  const key = setsCover ? edit.flow.cover_key : null;
  return key && isUnsentPhoto(key) ? key : undefined;
}

function withMusicKind(flow: Omit<Flow, 'music_kind'>): Flow {
  const music_kind = parseMusicLink(flow.music_url ?? '')?.kind ?? null;
  return { ...flow, music_kind };
}
