import { focusManager, onlineManager } from '@tanstack/react-query';
import { describe, expect, test, vi } from 'vitest';
import { flowsOf } from '../../../server/test/flows';
import {
  answerAsApi,
  hang,
  loginPage,
  loseReply,
  pass,
  refuseWith,
} from './network';
import { openStudio, progressOf } from './studio';

const { pose, member, phoneOf } = await openStudio();

test('an edit in flight at a force-quit is sent at the next launch', async () => {
  const { user, phone } = await member();
  const inFlight = phone.network.swallow('PUT /progress');
  phone.actions.progress.change(pose, { note: 'Point the toes' });
  await inFlight;

  await phone.restart();
  expect(phone.shown.progress[pose].note).toBe('Point the toes');
  await phone.settled();
  expect((await progressOf(user))[pose].note).toBe('Point the toes');
});

test('a flow whose reply is lost is sent again and made once', async () => {
  const { user, phone } = await member();
  phone.network.always(loseReply);
  const id = phone.createFlow();
  await phone.settled();
  expect(await flowsOf(user)).toMatchObject([{ id }]);
  expect(phone.waiting).toHaveLength(1);

  await phone.sync();
  expect(phone.shown.flows).toMatchObject([{ id }]);
  expect(phone.waiting).toEqual([]);
});

describe.each([
  ['studio Wi-Fi answers 200 with a login page', loginPage()],
  ['studio Wi-Fi answers 403 with a login page', loginPage(403)],
  ['the server answers 500', refuseWith('server_error')],
  ['the server answers 429', refuseWith('too_many_requests')],
  ['the answer is cut short', answerAsApi(200, '{"progress":[{"pose')],
])('when %s', (_, fate) => {
  test('an edit waits, and arrives later', async () => {
    const { user, phone } = await member();
    phone.network.always(fate);
    phone.actions.progress.change(pose, { status: 'learning' });
    await phone.settled();
    expect(phone.waiting).toHaveLength(1);

    await phone.sync();
    expect((await progressOf(user))[pose].status).toBe('learning');
    expect(phone.refusals).toEqual([]);
  });

  test('a refresh fails and changes nothing', async () => {
    const { phone } = await member();
    const before = phone.shown;
    phone.network.always(fate);
    await expect(phone.account.refresh()).rejects.toThrow();
    expect(phone.shown).toBe(before);
  });
});

test.each([
  ['the connection', (isBack) => onlineManager.setOnline(isBack)],
  ['the user', (isBack) => focusManager.setFocused(isBack)],
])('edits go out as soon as %s is back', async (_, setBack) => {
  const { user, phone } = await member();
  // The queue's own timer never fires.
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  phone.goOffline();
  setBack(false);
  phone.actions.progress.change(pose, { is_favorite: true });
  await phone.settled();
  vi.useRealTimers();

  phone.network.always(pass);
  setBack(true);
  await phone.allSent();
  expect((await progressOf(user))[pose].is_favorite).toBe(true);
});

test('the autosaves of one note wait as one edit', async () => {
  const { phone } = await member();
  phone.goOffline();
  for (const note of ['Po', 'Point', 'Point the toes'])
    phone.actions.progress.change(pose, { note });
  await phone.restart();
  expect(phone.waiting).toMatchObject([{ change: { note: 'Point the toes' } }]);
});

test('more than nine edits keep their order over a restart', async () => {
  const { user, phone } = await member();
  phone.goOffline();
  const ids = Array.from({ length: 12 }, () => phone.createFlow());
  await phone.restart();
  await phone.sync();
  expect((await flowsOf(user)).map(({ id }) => id)).toEqual(ids.reverse());
});

test('a refetch that lands while edits wait hides none of them', async () => {
  const { user, phone } = await member();
  const other = await phoneOf(user);
  other.actions.progress.change(pose, { is_favorite: true });
  await other.settled();

  phone.network.next('PUT /progress', hang);
  phone.actions.progress.change(pose, { note: 'Unsent' });
  await phone.refetch('progress');
  expect(phone.shown.progress[pose]).toMatchObject({
    is_favorite: true,
    note: 'Unsent',
  });
});

test('a stale refetch that lands just after an edit succeeded does not undo it', async () => {
  const { phone } = await member();
  const held = phone.network.holdReply('GET /progress');
  phone.account.refetch('progress');
  const release = await held;

  const notes = new Set();
  phone.account.shown.subscribe(({ progress }) =>
    notes.add(progress[pose]?.note)
  );
  phone.actions.progress.change(pose, { note: 'Sent' });
  await phone.allSent();
  release();
  await phone.settled();
  expect([...notes]).toEqual(['Sent']);
});

test('a slow reply does not leave its row in place of a newer one', async () => {
  const { user, phone } = await member();
  const held = phone.network.holdReply('PUT /progress');
  phone.actions.progress.change(pose, { is_favorite: true });
  const release = await held;
  const other = await phoneOf(user);
  other.actions.progress.change(pose, { note: 'Newer' });
  await other.settled();

  await phone.refetch('progress');
  release();
  await phone.settled();
  expect(phone.shown.progress[pose].note).toBe('Newer');
});
