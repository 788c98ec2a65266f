import fc from 'fast-check';
import { THEMES } from '@/rules/schemas/account';
import type { Pose } from '@/rules/schemas/pose';
import { STATUSES } from '@/rules/schemas/progress';
import { itemsOf } from '../../../server/test/flows';
import type { Phone } from './phone';

const oneOfTwo = fc.nat(1);

export const anyStep = fc.record({
  phone: oneOfTwo,
  row: oneOfTwo,
  choice: fc.nat(11),
  action: fc.constantFrom(
    'note',
    'heart',
    'status',
    'name',
    'theme',
    'createFlow',
    'title',
    'addStep',
    'removeStep',
    'cue',
    'cue',
    'reorder',
    'wholeFlow',
    'deleteFlow',
    'refresh',
    'lateRequests'
  ),
  network: fc.constantFrom('pass', 'loseRequest', 'loseReply', 'delay'),
  restart: fc.constantFrom('no', 'no', 'no', 'no', 'atOnce', 'afterwards'),
});
export type Step =
  typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

/** Each field's last value, in the order that things really happened. It knows nothing of stamps. */
export interface Newest {
  profile: object;
  progress: Record<string, object>;
  flows: Record<string, object>;
  /** By flow, the cue of each step that nobody has removed. */
  cues: Record<string, Record<string, string | null>>;
  /** By flow, each step's last cue, unless someone removed the step with that cue in sight. */
  written: Record<string, Record<string, string>>;
}

export function edit(
  phone: Phone,
  step: Step,
  text: string,
  poses: Pose[],
  newest: Newest
) {
  const { action, row, choice } = step;
  const poseId = poses[row].id;
  const flow = phone.shown.flows.at(-1 - (row % phone.shown.flows.length));
  const flowId = flow?.id;
  const items = itemsOf(...poses.slice(choice % 2));

  function changeProgress(fields: object) {
    phone.actions.progress.change(poseId, fields);
    newest.progress[poseId] = { ...newest.progress[poseId], ...fields };
  }
  function changeSettings(fields: object) {
    phone.actions.me.changeSettings(fields);
    Object.assign(newest.profile, fields);
  }
  function changeFlow(fields: object) {
    phone.changeFlow(flowId, fields);
    // A flow that the other phone has deleted stays deleted.
    if (newest.flows[flowId]) Object.assign(newest.flows[flowId], fields);
  }

  if (action === 'note') changeProgress({ note: text });
  if (action === 'heart') changeProgress({ is_favorite: choice % 2 === 0 });
  if (action === 'status')
    changeProgress({ status: STATUSES[choice % 4] ?? null });
  if (action === 'name') changeSettings({ display_name: text });
  if (action === 'theme') changeSettings({ theme: THEMES[choice % 3] });
  if (action === 'createFlow') {
    createFlow(phone, text, items, newest);
  }
  if (!flowId) return;
  if (action === 'title') changeFlow({ title: text });
  if (action === 'wholeFlow') changeFlow({ title: text, description: text });
  editSteps(phone, step, { flow, text, added: items[0] }, newest);
  if (action === 'deleteFlow') {
    phone.actions.flows.remove(flowId);
    delete newest.flows[flowId];
  }
}

export function createFlow(phone: Phone, title: string, items, newest: Newest) {
  const id = phone.createFlow({ title, items });
  newest.flows[id] = { title };
  newest.cues[id] = cuesOf(items);
  newest.written[id] = {};
}

export function cuesOf(items) {
  return Object.fromEntries(items.map(({ id, cue }) => [id, cue]));
}

function editSteps(
  phone: Phone,
  { action, choice }: Step,
  { flow, text, added },
  newest
) {
  const cues = newest.cues[flow.id];
  const written = newest.written[flow.id];
  const save = (items) => phone.changeFlow(flow.id, { items });
  const at = choice % flow.items.length;
  const chosen = flow.items[at];

  if (action === 'addStep') {
    save(flow.items.toSpliced(choice % 4, 0, added));
    cues[added.id] = null;
  }
  if (action === 'reorder') save(flow.items.toReversed());
  if (action === 'removeStep' && chosen) {
    save(flow.items.toSpliced(at, 1));
    delete cues[chosen.id];
    if (written[chosen.id] === chosen.cue) delete written[chosen.id];
  }
  if (action === 'cue' && chosen) {
    save(flow.items.with(at, { ...chosen, cue: text }));
    written[chosen.id] = text;
    // A step that the other phone has removed stays removed.
    if (chosen.id in cues) cues[chosen.id] = text;
  }
}
