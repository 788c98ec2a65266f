import { describe, expect, test } from 'vitest';
import { openStudio, progressOf } from './studio';

const { api, pose, member, offlineWithNote } = await openStudio();

test('on a full disk, an edit still reaches the server', async () => {
  const { user, phone } = await member();
  phone.disk.fill();
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await phone.settled();
  expect((await progressOf(user))[pose].note).toBe('Hips up');
});

test.each(['waiting', 'sent'])(
  'a %s edit that a full disk turned away is stored once there is room',
  async (state) => {
    const { phone } = await member();
    if (state === 'waiting') phone.goOffline();
    phone.disk.fill();
    phone.actions.progress.change(pose, { note: 'Hips up' });
    await phone.settled();

    phone.goOffline();
    phone.disk.makeRoom();
    await phone.settled();
    await phone.restart();
    expect(phone.shown.progress[pose].note).toBe('Hips up');
  }
);

test('on a full disk, the last autosave that fitted outlasts a restart', async () => {
  const { phone } = await offlineWithNote('Hips');
  phone.disk.fill();
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await phone.restart();
  expect(phone.shown.progress[pose].note).toBe('Hips');
});

test('on a full disk, an old autosave does not come back once a newer one is sent', async () => {
  const { phone } = await offlineWithNote('Hips');
  phone.disk.fill();
  phone.actions.progress.change(pose, { note: 'Hips up' });
  await phone.sync();
  await phone.restart();
  expect(phone.waiting).toEqual([]);
});

test('on a full disk, a refused note is still kept', async () => {
  const { user, phone } = await offlineWithNote('Hips up');
  await api.setTier(user.id, 'lapsed');
  phone.disk.fill();
  await phone.sync();
  await phone.restart();
  await phone.settled();
  expect(phone.notSaved).toMatchObject([
    { edits: [{ change: { note: 'Hips up' } }] },
  ]);
});

describe('a draft that is saved on a full disk', () => {
  async function savedOffline() {
    const { phone } = await member();
    const { notes } = phone.account.drafts;
    await notes.keep(pose, 'Hips up');
    phone.goOffline();
    phone.disk.fill();
    phone.actions.progress.change(pose, { note: 'Hips up' });
    notes.discard(pose);
    await phone.settled();
    return phone;
  }

  test('outlasts a restart while its edit is nowhere else', async () => {
    const phone = await savedOffline();
    await phone.restart();
    expect(phone.account.drafts.notes.state.getState()).toEqual({
      [pose]: 'Hips up',
    });
  });

  test('goes once the server has its edit', async () => {
    const phone = await savedOffline();
    await phone.sync();
    await phone.restart();
    expect(phone.account.drafts.notes.state.getState()).toEqual({});
  });

  test('does not take the next draft with it', async () => {
    const phone = await savedOffline();
    phone.disk.makeRoom();
    await phone.account.drafts.notes.keep(pose, 'Hips up, toes');
    await phone.sync();
    await phone.restart();
    expect(phone.account.drafts.notes.state.getState()).toEqual({
      [pose]: 'Hips up, toes',
    });
  });
});
