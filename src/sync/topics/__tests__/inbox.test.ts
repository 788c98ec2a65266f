import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { isUpdated } from '@/rules/sharing/inbox';
import { loseReply } from '../../__tests__/network';
import { openStudio } from '../../__tests__/studio';
import { describeEdit } from '../../edits';

const { api, phoneOf, shareWith } = await openStudio();

async function studentWithShare() {
  const student = await api.signIn('free');
  const { coach } = await shareWith(student);
  const phone = await phoneOf(student);
  const share = () => phone.shown.inbox.shares[0];
  return {
    coach,
    phone,
    share,
    reply: (text: string) =>
      phone.actions.inbox.reply(share(), { id: randomUUID(), text }),
    retitle: (title: string) =>
      coach.put(`/flows/${share().flow.id}`, {
        title,
        updated_at: new Date().toISOString(),
      }),
  };
}

test('a reply written offline survives a restart and reaches the owner', async () => {
  const { coach, phone, reply } = await studentWithShare();
  phone.goOffline();
  reply('Hard on the left');
  await phone.restart();

  await phone.sync();

  expect((await coach.get('/inbox')).body.replies).toMatchObject([
    { text: 'Hard on the left' },
  ]);
});

test('a reply whose answer was lost counts once', async () => {
  const { phone, share, reply } = await studentWithShare();
  phone.network.always(loseReply);
  reply('');

  await phone.sync();

  expect(share().reply_count).toBe(1);
});

test('a reply to a share that was revoked meanwhile keeps its words under Not saved', async () => {
  const { coach, phone, share, reply } = await studentWithShare();
  await coach.delete(`/shares/${share().id}`);
  reply('Hard on the left');

  await phone.sync();

  expect(phone.notSaved[0].edits.map(describeEdit)).toEqual([
    { title: 'Reply to “Homework”', lines: ['Hard on the left'] },
  ]);
});

test('an edited flow is Updated until it is opened', async () => {
  const { phone, share, retitle } = await studentWithShare();
  await retitle('Homework 2');
  await phone.sync();
  expect(isUpdated(share())).toBe(true);

  phone.actions.inbox.open(share().id, share().revision);
  await phone.sync();

  expect(isUpdated(share())).toBe(false);
});

test('opening an older version offline leaves the newer one Updated', async () => {
  const { phone, share, retitle } = await studentWithShare();
  phone.goOffline();
  await retitle('Homework 2');
  phone.actions.inbox.open(share().id, share().revision);

  await phone.sync();

  expect(isUpdated(share())).toBe(true);
});
