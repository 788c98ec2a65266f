import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { flowsOf, itemsOf } from '../../../server/test/flows';
import { describeEdit } from '../edits';
import { loseReply, loseRequest, pass, type Fate } from './network';
import { startPhone, type Phone } from './phone';
import {
  anyStep,
  createFlow,
  cuesOf,
  edit,
  type Newest,
  type Step,
} from './randomEdits';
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
const anySkew = fc.constantFrom(0, DAY_MS, -DAY_MS);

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
    else edit(phone, step, `Step ${index} 🌙`, poses, newest);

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
