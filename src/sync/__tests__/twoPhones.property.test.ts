import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { THEMES } from '@/rules/schemas/account';
import { STATUSES } from '@/rules/schemas/progress';
import { flowsOf, itemsOf } from '../../../server/test/flows';
import { describeEdit } from '../edits';
import { loseReply, loseRequest, pass, type Fate } from './network';
import { startPhone, type Phone } from './phone';
import {
  aMinutePasses,
  DAY_MS,
  MINUTE_MS,
  openStudio,
  progressOf,
} from './studio';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES || 12);
const SEED = Number(process.env.SYNC_SEED || 1);

const { api } = await openStudio();

// Few poses and flows, so that the phones often edit the same one.
const poses = [api.poses.mermaid, api.poses.gazelle];
const oneOfTwo = fc.nat(1);

const anyStep = fc.record({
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
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

const anySkew = fc.constantFrom(0, DAY_MS, -DAY_MS);

/** Each field's last value, in the order that things really happened. It knows nothing of stamps. */
interface Newest {
  profile: object;
  progress: Record<string, object>;
  flows: Record<string, object>;
  /** By flow, the cue of each step that nobody has removed. */
  cues: Record<string, Record<string, string | null>>;
  /** By flow, each step's last cue, unless someone removed the step with that cue in sight. */
  written: Record<string, Record<string, string>>;
}

function edit(phone: Phone, step: Step, text: string, newest: Newest) {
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
  editSteps(phone, step, flow, text, newest);
  if (action === 'deleteFlow') {
    phone.actions.flows.remove(flowId);
    delete newest.flows[flowId];
  }
}

function createFlow(phone: Phone, title: string, items, newest: Newest) {
  const id = phone.createFlow({ title, items });
  newest.flows[id] = { title };
  newest.cues[id] = cuesOf(items);
  newest.written[id] = {};
}

function cuesOf(items) {
  return Object.fromEntries(items.map(({ id, cue }) => [id, cue]));
}

function editSteps(phone: Phone, { action, choice }: Step, flow, text, newest) {
  const cues = newest.cues[flow.id];
  const written = newest.written[flow.id];
  const save = (items) => phone.changeFlow(flow.id, { items });
  const at = choice % flow.items.length;
  const chosen = flow.items[at];

  if (action === 'addStep') {
    const [added] = itemsOf(poses[0]);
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

async function play(phones: Phone[], steps: Step[]): Promise<Newest> {
  const newest = {
    profile: {},
    progress: {},
    flows: {},
    cues: {},
    written: {},
  };
  createFlow(phones[0], 'Warm-up', itemsOf(...poses), newest);
  for (const { account } of phones) await account.refresh(['flows']);

  // The phone gives these up for lost, and they reach the server after newer ones.
  const late: (() => Promise<unknown>)[] = [];
  const delay: Fate = async (forward) => void late.push(forward);
  const fates = { pass, loseRequest, loseReply, delay };
  async function deliverLate() {
    for (const forward of late.splice(0).reverse()) await forward();
  }

  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phone];
    aMinutePasses();
    phone.network.always(fates[step.network]);

    if (step.action === 'refresh')
      await phone.account.refresh().catch(() => {});
    else if (step.action === 'lateRequests') await deliverLate();
    else edit(phone, step, `Step ${index} 🌙`, newest);

    if (step.restart === 'afterwards') await phone.settled();
    if (step.restart !== 'no') await phone.restart();
    await phone.settled();
  }

  for (const phone of phones) await phone.sync();
  await deliverLate();
  await phones[0].sync();
  return newest;
}

/** In the flow, or under Not saved on either phone. */
function cuesKept(flow, phones: Phone[]) {
  const unsaved = phones
    .flatMap(({ notSaved }) => notSaved)
    .flatMap(({ edits }) => edits)
    .flatMap((each) => describeEdit(each).steps ?? []);
  return [...flow.items, ...unsaved].map(({ cue }) => cue);
}

async function checkSchedule(skews: number[], steps: Step[]) {
  const user = await api.signIn('premium');
  vi.setSystemTime(user.profile.updated_at);
  const phones = await Promise.all(
    skews.map((skewMs) => startPhone(api.url, user, { skewMs }))
  );
  try {
    const newest = await play(phones, steps);
    const me = (await user.get('/me')).body;
    const progress = await progressOf(user);
    const flows = await flowsOf(user);

    for (const { shown, waiting, refusals, storageFaults } of phones) {
      expect([shown.me, shown.progress, shown.flows]).toEqual([
        me,
        progress,
        flows,
      ]);
      expect([...waiting, ...storageFaults]).toEqual([]);
      expect(refusals.filter((code) => !code.endsWith('_gone'))).toEqual([]);
    }
    expect(me).toMatchObject({ profile: newest.profile });
    expect(progress).toMatchObject(newest.progress);
    expect(flows).toHaveLength(Object.keys(newest.flows).length);
    for (const flow of flows) {
      expect(flow).toMatchObject(newest.flows[flow.id]);
      expect(cuesOf(flow.items)).toEqual(newest.cues[flow.id]);
      expect(cuesKept(flow, phones)).toEqual(
        expect.arrayContaining(Object.values(newest.written[flow.id]))
      );
    }
  } finally {
    for (const phone of phones) phone.close();
  }
}

test(
  'two phones end equal to the server, each field and cue holding its newest edit',
  { timeout: MINUTE_MS + SCHEDULES * 5000 },
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(anySkew, anySkew),
        fc.array(anyStep, { minLength: 2, maxLength: 20, size: 'max' }),
        checkSchedule
      ),
      { numRuns: SCHEDULES, seed: SEED }
    )
);
