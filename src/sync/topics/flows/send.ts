import type { Api } from '@/api/client';
import {
  BEFORE_ANY_EDIT,
  MUSIC_FIELDS,
  pickFlowFields,
} from '@/rules/flows/edits';
import { withoutSteps } from '@/rules/flows/merge';
import { withoutOldSong } from '@/rules/music/song';
import type { Flow } from '@/rules/schemas/flow';
import { without, withRow } from '../../rows';
import type { SendTools } from '../../topic';
import { isFinal, passOverGone } from '../../verdicts';
import {
  editOfLostSteps,
  unsentCoverOf,
  type ChangeEdit,
  type CopyEdit,
  type FlowEdit,
} from './edits';
import { findFlow } from './show';

type Tools = SendTools<Flow[], FlowEdit>;

export async function send(
  edit: FlowEdit,
  tools: Tools
): Promise<FlowEdit | void> {
  const { api, keep, upload } = tools;
  switch (edit.kind) {
    case 'createFlow':
      return keep(api.post<Flow>('/flows', edit.flow), withAnswer);
    case 'copyShare':
      return sendCopy(edit, tools);
    case 'changeFlow': {
      const photo = unsentCoverOf(edit);
      if (!photo) return sendChange(edit, tools);
      return {
        ...edit,
        flow: { ...edit.flow, cover_key: await upload(photo) },
      };
    }
    case 'deleteFlow': {
      const deleting = api.remove(`/flows/${edit.flowId}`).catch(passOverGone);
      return keep(deleting, (rows) => without(rows, edit.flowId));
    }
  }
}

async function sendCopy(
  { shareId, flow, copy_proof, spareCover }: CopyEdit,
  { api, keep, add, withWaiting }: Tools
): Promise<void> {
  const copying = api
    .post<Flow>(`/shares/${shareId}/copy`, { ...flow, copy_proof })
    .catch((error: unknown) => {
      // With no proof, a copy whose sender's account is gone is an ordinary new flow.
      passOverGone(error);
      return api.post<Flow>('/flows', flow);
    });
  await keep(copying, withAnswer);
  if (!spareCover || (await copying).cover_key) return;
  const latest = findFlow(withWaiting([flow]), flow.id);
  if (latest?.cover_key !== flow.cover_key) return;

  const covered = {
    ...flow,
    cover_key: spareCover,
    updated_at: BEFORE_ANY_EDIT,
  };
  await add({ kind: 'changeFlow', flow: covered, fields: ['cover_key'] });
}

/** When one phone writes on a step and another removes it, the later to send keeps the words. */
async function sendChange(
  edit: ChangeEdit,
  { api, keep, keepLostWords, dropLostWords, withWaiting }: Tools
): Promise<void> {
  const { flow, fields, base_items } = edit;

  // Beforehand, since the server forgets a removed step and its reply may be lost.
  const theirs = await wordsRemovedBy(edit, api);
  if (theirs) await keepLostWords(theirs);

  const saving = api.put<Flow>(`/flows/${flow.id}`, {
    ...pickFlowFields(flow, fields),
    base_items,
    song: pickFlowFields(flow, MUSIC_FIELDS),
    updated_at: flow.updated_at,
  });
  try {
    await keep(saving, withAnswer);
  } catch (error) {
    if (theirs && isFinal(error)) dropLostWords(theirs);
    throw error;
  }

  const saved = await saving;
  const latest = findFlow(withWaiting([flow]), flow.id);
  const ours = latest && editOfLostSteps(base_items ?? [], latest, saved.items);
  if (ours) await keepLostWords(ours);
}

/** What another phone has written on the steps that this edit removes. */
async function wordsRemovedBy(
  { flow, base_items = [] }: ChangeEdit,
  api: Api
): Promise<ChangeEdit | undefined> {
  if (withoutSteps(base_items, flow.items).length === 0) return undefined;
  const stored = await api.get<Flow>(`/flows/${flow.id}`);
  return editOfLostSteps(base_items, withoutOldSong(stored), flow.items);
}

function withAnswer(rows: Flow[], answer: Flow): Flow[] {
  return withRow(rows, withoutOldSong(answer));
}
