import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { flowsOf, itemsOf, minutesFromNow } from '../../../server/test/flows';
import { openStudio } from './studio';

// Shapes that 1.0.0 could store, and that its fixture does not hold.

const { api, pose, member } = await openStudio();

const OLDER_CONTENT = {
  title: 'Week 3',
  type: 'routine',
  description: '',
  cover_key: null,
  music_url: null,
  items: [{ id: randomUUID(), pose_id: pose, cue: 'Hold' }],
};

async function updateWith({ user, phone }, name: string, value: object) {
  const stored = JSON.stringify({ version: 1, value });
  phone.disk.entries.set(`lyrid/user/${user.id}/${name}`, stored);
  await phone.restart();
}

test.each([
  ['no title', { title: '' }],
  ['a long title', { title: 'a'.repeat(LIMITS.flowTitle + 1) }],
  ['a half-typed link', { music_url: 'youtu' }],
])('a draft from 1.0.0 with %s opens as it was typed', async (_, typed) => {
  const owner = await member();
  const draft = { ...OLDER_CONTENT, ...typed, changed: Object.keys(typed) };
  await updateWith(owner, 'flow-drafts/new', draft);
  expect(owner.phone.flowDrafts).toMatchObject({ new: draft });
});

test('a list that 1.0.0 queued replaces an older one', async () => {
  const owner = await member();
  const id = owner.phone.createFlow({ items: itemsOf(api.poses.gazelle) });
  await owner.phone.settled();
  const times = {
    created_at: minutesFromNow(0),
    updated_at: minutesFromNow(1),
  };
  const flow = {
    ...OLDER_CONTENT,
    ...times,
    id,
    music_kind: null,
    share_count: 0,
  };

  await updateWith(owner, 'edits/1', {
    kind: 'changeFlow',
    flow,
    fields: ['items'],
  });
  await owner.phone.sync();
  expect(await flowsOf(owner.user)).toMatchObject([
    { items: OLDER_CONTENT.items },
  ]);
});
