import { describe, expect, test } from 'vitest';
import { errorLog } from '@/services/reportError';
import { pass } from './network';
import { openStudio, progressOf } from './studio';

const { pose, member, offlineWithNote } = await openStudio();

test('a damaged cache is reported', async () => {
  const { phone } = await member();
  phone.disk.garble('/cache/flows');
  await phone.restart();
  expect(errorLog.getState()).toMatchObject([{ during: 'reading the cache' }]);
});

test('a damaged cache spares the queue', async () => {
  const { user, phone } = await offlineWithNote('Hips up');
  phone.disk.garble('/cache/');
  await phone.restart();
  await phone.sync();
  expect((await progressOf(user))[pose].note).toBe('Hips up');
});

test('a damaged cache is whole again after the next sync', async () => {
  const { phone } = await member();
  const before = phone.shown;
  phone.disk.garble('/cache/');
  await phone.restart();
  await phone.sync();
  phone.goOffline();
  await phone.restart();
  expect(phone.shown).toEqual(before);
});

test('the answer to one edit does not pass for a topic that has yet to load', async () => {
  const { phone } = await offlineWithNote('Hips up');
  phone.disk.garble('/cache/progress');
  await phone.restart();
  await phone.settled();
  phone.network.next('PUT /progress', pass);
  await phone.settled();

  expect(phone.waiting).toEqual([]);
  expect(phone.account.loads.getState().progress.isKnown).toBe(false);
});

describe.each([
  [
    'an edit that is cut short',
    'edits/7',
    '{"version":1,"value":{"kind":"prog',
  ],
  [
    'an edit of the wrong shape',
    'edits/7',
    '{"version":1,"value":{"kind":"progress"}}',
  ],
  [
    'an edit of an unknown kind',
    'edits/7',
    '{"version":1,"value":{"kind":"juggle"}}',
  ],
  ["a later version's draft", 'flow-drafts/new', '{"version":999,"value":{}}'],
  [
    'a draft of the wrong shape',
    'flow-drafts/new',
    '{"version":1,"value":null}',
  ],
])('%s', (_, name, text) => {
  async function openWithIt() {
    const { user, phone } = await offlineWithNote('Hips up');
    const key = `lyrid/user/${user.id}/${name}`;
    phone.disk.entries.set(key, text);
    await phone.restart();
    await phone.sync();
    return { user, phone, key };
  }

  test('spares the other edits', async () => {
    const { user } = await openWithIt();
    expect((await progressOf(user))[pose].note).toBe('Hips up');
  });

  test('stays on the disk as not saved', async () => {
    const { phone, key } = await openWithIt();
    expect(phone.notSaved).toMatchObject([{ reason: 'unreadable' }]);
    expect(phone.disk.entries.get(key)).toBe(text);
  });

  test('can be discarded', async () => {
    const { phone } = await openWithIt();
    phone.account.outbox.discard(phone.notSaved[0]);
    await phone.restart();
    expect(phone.notSaved).toEqual([]);
  });
});

test('an unreadable edit is there once the disk reads it again', async () => {
  const { phone } = await offlineWithNote('Hips up');
  phone.disk.unreadable.add(phone.disk.keysWith('/edits/')[0]);
  await phone.restart();
  expect(phone.waiting).toEqual([]);

  phone.createFlow();
  phone.disk.unreadable.clear();
  await phone.restart();
  expect(phone.waiting.map(({ kind }) => kind)).toEqual([
    'progress',
    'createFlow',
  ]);
});

test('a new draft and an unreadable one for the same pose are both kept', async () => {
  const { phone } = await member();
  await phone.account.drafts.notes.keep(pose, 'First');
  phone.disk.garble('/note-drafts/');
  await phone.restart();
  await phone.account.drafts.notes.keep(pose, 'Second');

  await phone.restart();
  expect(phone.account.drafts.notes.state.getState()).toEqual({
    [pose]: 'Second',
  });
  expect(phone.notSaved).toMatchObject([{ reason: 'unreadable' }]);
});
