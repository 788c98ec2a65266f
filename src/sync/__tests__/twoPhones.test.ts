import { describe, expect, test } from 'vitest';
import { flowsOf, itemsOf } from '../../../server/test/flows';
import { aMinutePasses, DAY_MS, openStudio, progressOf } from './studio';

const { api, pose, member, twoPhones } = await openStudio();

test.each(['note', 'heart'])(
  'a note on one phone and a heart on another both stay when the %s syncs first',
  async (early) => {
    const { first, second } = await twoPhones();
    first.actions.progress.change(pose, { note: 'Hips up' });
    second.actions.progress.change(pose, { is_favorite: true });

    const order = early === 'note' ? [first, second] : [second, first];
    for (const phone of [...order, order[0]]) await phone.sync();
    for (const { shown } of order)
      expect(shown.progress[pose]).toMatchObject({
        note: 'Hips up',
        is_favorite: true,
      });
  }
);

describe.each([
  ['right', 0],
  ['a day fast', DAY_MS],
  ['a day slow', -DAY_MS],
])('on a phone whose clock is %s', (_, skewMs) => {
  test('the older of two edits loses, though it arrives last', async () => {
    const { first, second } = await twoPhones({}, { skewMs });
    await first.restart();
    first.actions.progress.change(pose, { note: 'Older' });
    aMinutePasses();
    second.actions.progress.change(pose, { note: 'Newer' });
    aMinutePasses();

    await second.sync();
    await first.sync();
    expect(first.shown.progress[pose].note).toBe('Newer');
  });

  test('the newer of two edits wins, though it arrives first', async () => {
    const { first, second } = await twoPhones({}, { skewMs });
    await first.restart();
    second.actions.progress.change(pose, { note: 'Older' });
    aMinutePasses();
    first.actions.progress.change(pose, { note: 'Newer' });

    await first.sync();
    await second.sync();
    expect(second.shown.progress[pose].note).toBe('Newer');
  });
});

test('an edit replaces what it edited, though the clock was set back a day offline', async () => {
  const { user, phone } = await member();
  phone.actions.progress.change(pose, { note: 'Before' });
  await phone.settled();

  phone.setSkew(-DAY_MS);
  phone.actions.progress.change(pose, { note: 'After' });
  await phone.settled();
  expect((await progressOf(user))[pose].note).toBe('After');
});

test("an edit wins over another phone's older one, though the clock was set back offline", async () => {
  const { first, second } = await twoPhones();
  second.actions.progress.change(pose, { note: 'Older' });
  await second.sync();

  first.setSkew(-DAY_MS);
  first.actions.progress.change(pose, { note: 'Newer' });
  await first.sync();
  expect(first.shown.progress[pose].note).toBe('Newer');
});

test('a clock set ahead a day offline does not shut out later edits', async () => {
  const { first, second } = await twoPhones();
  first.setSkew(DAY_MS);
  first.actions.progress.change(pose, { note: 'From tomorrow' });
  await first.sync();

  aMinutePasses();
  second.actions.progress.change(pose, { note: 'Later today' });
  await second.sync();
  expect(second.shown.progress[pose].note).toBe('Later today');
});

test('a flow renamed on one phone and filled on another keeps both', async () => {
  const { first, second, flowId } = await twoPhones();
  const items = itemsOf(api.poses.gazelle);
  first.changeFlow(flowId, { title: 'Showcase' });
  second.changeFlow(flowId, { items });
  await first.sync();
  await second.sync();
  expect(second.shown.flows).toMatchObject([{ title: 'Showcase', items }]);
});

test('a flow deleted on one phone stays deleted, and its edit on another is kept', async () => {
  const { user, first, second, flowId } = await twoPhones();
  first.actions.flows.remove(flowId);
  aMinutePasses();
  second.changeFlow(flowId, { title: 'Showcase' });
  await first.sync();
  await second.sync();

  expect([await flowsOf(user), second.shown.flows]).toEqual([[], []]);
  expect(second.notSaved).toMatchObject([
    { reason: 'flow_gone', edits: [{ flow: { title: 'Showcase' } }] },
  ]);
});

test('a deletion that arrives after an edit still deletes the flow', async () => {
  const { first, second, flowId } = await twoPhones();
  first.actions.flows.remove(flowId);
  second.changeFlow(flowId, { title: 'Showcase' });
  for (const phone of [second, first, second]) await phone.sync();
  expect([first.shown.flows, second.shown.flows]).toEqual([[], []]);
});
