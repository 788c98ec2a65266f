import { BEFORE_ANY_EDIT, pickFlowFields } from '@/rules/flows/edits';
import { withoutSteps } from '@/rules/flows/merge';
import { withoutOldSong } from '@/rules/music/song';
import type { Flow } from '@/rules/schemas/flow';
import { without, withRow } from '../../rows';
import type { SendTools } from '../../topic';
import { passOverGone } from '../../verdicts';
import {
  editOfLostSteps,
  unsentCoverOf,
  type ChangeEdit,
  type CopyEdit,
  type FlowEdit,
} from './edits';

type Tools = SendTools<Flow[]>;

export async function send(
  edit: FlowEdit,
  tools: Tools
): Promise<FlowEdit | void> {
  const { api, keep, upload, forgetRefused } = tools;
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
      await keep(deleting, (rows) => without(rows, edit.flowId));
      return forgetRefused(edit.flowId);
    }
  }
}

async function sendCopy(
  { shareId, flow, copy_proof, spareCover }: CopyEdit,
  { api, keep }: Tools
): Promise<ChangeEdit | void> {
  const copying = api
    .post<Flow>(`/shares/${shareId}/copy`, { ...flow, copy_proof })
    .catch((error: unknown) => {
      // With no proof, a copy whose sender's account is gone is an ordinary new flow.
      passOverGone(error);
      return api.post<Flow>('/flows', flow);
    });
  await keep(copying, withAnswer);
  if (!spareCover || (await copying).cover_key) return;

  const covered = {
    ...flow,
    cover_key: spareCover,
    updated_at: BEFORE_ANY_EDIT,
  };
  return { kind: 'changeFlow', flow: covered, fields: ['cover_key'] };
}

/** When one phone writes on a step and another removes it, the later to send keeps the words. */
async function sendChange(
  { flow, fields, base_items }: ChangeEdit,
  { api, keep, keepUnsaved }: Tools
): Promise<void> {
  const url = `/flows/${flow.id}`;
  const base = base_items ?? [];

  async function keepLostSteps(written: Flow, remaining: Flow): Promise<void> {
    const lost = editOfLostSteps(base, written, remaining.items);
    if (lost) await keepUnsaved(lost, 'step_gone');
  }

  // Beforehand, since the server forgets a removed step and its reply may be lost.
  const removesSteps = withoutSteps(base, flow.items).length > 0;
  if (removesSteps) await keepLostSteps(await api.get<Flow>(url), flow);

  const saving = api.put<Flow>(url, {
    ...pickFlowFields(flow, fields),
    base_items,
    music_for: flow.music_url,
    updated_at: flow.updated_at,
  });
  await keep(saving, withAnswer);
  await keepLostSteps(flow, await saving);
}

function withAnswer(rows: Flow[], answer: Flow): Flow[] {
  return withRow(rows, withoutOldSong(answer));
}
