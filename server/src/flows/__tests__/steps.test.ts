import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  inboxOf,
  itemsOf,
  minutesFromNow,
  shareFlow,
  textStep,
} from '../../../test/flows';
import { refusal } from '../../../test/http';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser, content, flow;
beforeEach(async () => {
  user = await api.signIn('premium');
  content = {
    music_title: '🎵'.repeat(LIMITS.musicTitle),
    music_seconds: LIMITS.musicSeconds,
    items: [
      { ...textStep('🤸'.repeat(LIMITS.stepLabel)), side: 'right', seconds: 1 },
      {
        ...itemsOf(api.poses.gazelle)[0],
        side: 'left',
        seconds: LIMITS.holdSeconds,
        cue: 'Slowly',
      },
    ],
  };
  flow = await createFlow(user, content);
});

const edit = (fields, minutes = 0) =>
  user.put(`/flows/${flow.id}`, {
    ...fields,
    updated_at: minutesFromNow(minutes),
  });
const step = (fields) => ({ items: [{ ...textStep('Drop'), ...fields }] });

it('stores the music and the steps, each at its limit', async () => {
  expect(await flowsOf(user)).toMatchObject([content]);
});

it('shows them to a recipient', async () => {
  const student = await api.signIn('free');
  await shareFlow(user, flow.id, student.email);
  expect(await inboxOf(student)).toMatchObject([{ flow: content }]);
});

it('carries them into a recipient’s copy', async () => {
  const student = await api.signIn('free');
  const share = await shareFlow(user, flow.id, student.email);
  const { body } = await student.post(`/shares/${share.id}/copy`, {
    id: randomUUID(),
  });
  expect(body).toMatchObject(content);
});

it('loses none of them to a phone that does not know them', async () => {
  const items = content.items.toReversed();
  const { body } = await edit({
    title: 'Reversed',
    items: items.map(({ id, pose_id, cue }) => ({ id, pose_id, cue })),
  });
  expect(body).toMatchObject({ ...content, items });
});

it('clears those that are sent as null or empty', async () => {
  const items = content.items.map((item) => ({
    ...item,
    side: null,
    seconds: null,
  }));
  const { body } = await edit({ music_title: ' ', music_seconds: null, items });
  expect(body).toMatchObject({ music_title: null, music_seconds: null, items });
});

it('keeps the newer edit of the music’s name, and of its length', async () => {
  await edit({ music_title: 'Newer' }, -1);
  const { body } = await edit({ music_title: 'Older', music_seconds: 90 }, -2);
  expect(body).toMatchObject({ music_title: 'Newer', music_seconds: 90 });
});

it.each([
  ['label_required', step({ label: undefined })],
  ['label_required', step({ label: ' ' })],
  ['label_too_long', step({ label: 'a'.repeat(LIMITS.stepLabel + 1) })],
  ['invalid_hold', step({ seconds: 0 })],
  ['invalid_hold', step({ seconds: 1.5 })],
  ['invalid_hold', step({ seconds: LIMITS.holdSeconds + 1 })],
  ['invalid_request', step({ side: 'both' })],
  ['music_title_too_long', { music_title: 'a'.repeat(LIMITS.musicTitle + 1) }],
  ['invalid_music_length', { music_seconds: LIMITS.musicSeconds + 1 }],
])('refuses with %s and changes nothing', async (code, fields) => {
  expect(await edit(fields)).toMatchObject(refusal(code));
  expect(await flowsOf(user)).toEqual([flow]);
});
