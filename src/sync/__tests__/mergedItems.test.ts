import { expect, test } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { flowsOf, itemsOf } from '../../../server/test/flows';
import { loseReply, pass } from './network';
import type { Phone } from './phone';
import { aMinutePasses, openStudio } from './studio';

const { api, twoPhones } = await openStudio();
const { mermaid, gazelle } = api.poses;

async function withOneStep() {
  const [step, another] = itemsOf(mermaid, gazelle);
  const { user, first, second, flowId } = await twoPhones({ items: [step] });

  async function save(phone: Phone, items: object[]) {
    aMinutePasses();
    phone.changeFlow(flowId, { items });
    await phone.settled();
  }
  const stored = async () => (await flowsOf(user))[0].items;
  return { first, second, step, another, save, stored };
}

test('a pose added on one phone and a cue saved on another both stay', async () => {
  const { first, second, step, another, save, stored } = await withOneStep();
  await save(first, [step, another]);
  await save(second, [{ ...step, cue: 'Hold' }]);
  await first.sync();
  await second.sync();
  expect(await stored()).toMatchObject([{ cue: 'Hold' }, another]);
});

test("a waiting edit does not hide another phone's pose", async () => {
  const { first, second, step, another, save } = await withOneStep();
  await save(first, [step, another]);
  await first.sync();
  await save(second, [{ ...step, cue: 'Hold' }]);
  second.network.next('GET /flows', pass);
  await second.refetch('flows');
  expect(second.shown.flows[0].items).toMatchObject([{ cue: 'Hold' }, another]);
});

test('of two cues the later wins, whatever else was saved since', async () => {
  const { first, second, step, another, save, stored } = await withOneStep();
  await save(first, [{ ...step, cue: 'Older' }]);
  await save(second, [{ ...step, cue: 'Newer' }]);
  await save(first, [{ ...step, cue: 'Older' }, another]);
  await first.sync();
  await second.sync();
  expect(await stored()).toMatchObject([{ cue: 'Newer' }, another]);
});

test('a repeated request brings back no pose that was removed since', async () => {
  const { first, second, step, another, save, stored } = await withOneStep();
  first.network.always(loseReply);
  await save(first, [step, another]);
  await second.sync();
  await save(second, [step]);
  await first.sync();
  expect(await stored()).toMatchObject([step]);
});

test('a pose that is added and removed again stays out, though only the reply was lost', async () => {
  const { first, step, another, save, stored } = await withOneStep();
  first.network.always(loseReply);
  await save(first, [step, another]);
  await save(first, [step]);
  await first.sync();
  expect(await stored()).toMatchObject([step]);
});

test("an edit that supersedes a waiting one keeps the older one's starting list", async () => {
  const { first, step, save } = await withOneStep();
  await save(first, [{ ...step, cue: 'Hold' }]);
  await save(first, [{ ...step, cue: 'Hold longer' }]);
  expect(first.waiting).toMatchObject([
    { base_items: [{ cue: null }], flow: { items: [{ cue: 'Hold longer' }] } },
  ]);
});

test('a merge past the limit is refused and kept', async () => {
  const { first, second, step, another, save } = await withOneStep();
  await save(first, [
    step,
    ...itemsOf(...Array(LIMITS.flowItems - 1).fill(mermaid)),
  ]);
  await save(second, [step, another]);
  await first.sync();
  await second.sync();
  expect(second.notSaved).toMatchObject([
    { reason: 'too_many_items', edits: [{ flow: { items: [step, another] } }] },
  ]);
});
