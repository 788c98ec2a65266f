import { expect, it } from 'vitest';
import { inboxOf, minutesFromNow, shareFlow } from '../../../test/flows';
import { turnLinkOn } from '../../../test/sharing';
import { beforeEachInStudio } from '../../../test/studio';

let coach, student, flow, share;
beforeEachInStudio(async (studio) => {
  ({ coach, student, flow } = studio);
  share = await shareFlow(coach, flow.id, student.email);
});

const edit = (change, minutes = 0) =>
  coach.put(`/flows/${flow.id}`, {
    ...change,
    updated_at: minutesFromNow(minutes),
  });
const open = (revision) =>
  student.post(`/shares/${share.id}/opened`, { revision });
const shown = async () => (await inboxOf(student))[0];

async function isUpdated() {
  const { revision, opened_revision } = await shown();
  return revision > opened_revision;
}

it.each([
  ['a new title', () => edit({ title: 'Week 5' })],
  ['a new order', () => edit({ items: flow.items.toReversed() })],
  [
    'a cue',
    () =>
      edit({ items: flow.items.map((item) => ({ ...item, cue: 'Slowly' })) }),
  ],
])('marks a flow after %s, until it is opened', async (_edit, happen) => {
  await happen();
  expect(await isUpdated()).toBe(true);
  await open((await shown()).revision);
  expect(await isUpdated()).toBe(false);
});

it.each([
  ['saving it as it was', () => edit({ title: flow.title, items: flow.items })],
  ['an edit that lost', () => edit({ title: 'Older' }, -120)],
  ['turning its link on', () => turnLinkOn(coach, flow.id)],
])('does not mark it for %s', async (_event, happen) => {
  await happen();
  expect(await isUpdated()).toBe(false);
});

it('marks it for an edit that was made offline before it was opened', async () => {
  await edit({ title: 'Week 5' });
  await open((await shown()).revision);
  await edit({ description: 'From the studio' }, -30);
  expect(await isUpdated()).toBe(true);
});

it('is not marked again by a phone that reports late', async () => {
  const { revision: older } = await shown();
  await edit({ title: 'Week 5' });
  await open((await shown()).revision);
  await open(older);
  expect(await isUpdated()).toBe(false);
});

it('cannot be opened ahead of its edits', async () => {
  await open(1000);
  await edit({ title: 'Week 5' });
  expect(await isUpdated()).toBe(true);
});
