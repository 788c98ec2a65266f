import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { blankPicture } from '../../../server/test/flows';
import { entriesOf } from '../../../server/test/log';
import { log, shownOn } from './entries';
import { uriOfJpeg } from './memoryPhotos';
import { hang, loseReply } from './network';
import type { Phone } from './phone';
import { MINUTE_MS, openStudio, progressOf } from './studio';

const { pose, member, phoneOf } = await openStudio();
const JPEG = await blankPicture(90, 160).jpeg().toBuffer();

const pickPhoto = (phone: Phone) => phone.photos.add(uriOfJpeg(JPEG));

function change(phone: Phone, fields) {
  const [opened] = shownOn(phone);
  phone.actions.log.change(opened, { ...opened, ...fields });
}

async function twoPhonesWithAnEntry() {
  const { user, phone } = await member();
  log(phone);
  await phone.settled();
  return { user, phone, other: await phoneOf(user) };
}

test('an entry made offline arrives after a restart, on its day and with its photo', async () => {
  const { user, phone } = await member();
  phone.goOffline();
  log(phone, { note: 'Slips', photo_key: await pickPhoto(phone) });
  await phone.restart();
  await phone.sync();

  const [entry] = await entriesOf(user);
  expect(entry).toMatchObject({ day: '2026-03-09', note: 'Slips' });
  expect(shownOn(phone)).toEqual([entry]);
  expect((await user.get(`/media/${entry.photo_key}`)).status).toBe(200);
});

test('a stalled upload holds up no entry', async () => {
  const { user, phone } = await member();
  phone.network.next('POST /media', hang);
  log(phone, { photo_key: await pickPhoto(phone) });
  log(phone);
  await phone.account.send();
  expect(await entriesOf(user)).toHaveLength(2);
});

test('two phones that change different fields both keep their change', async () => {
  const { phone, other } = await twoPhonesWithAnEntry();
  other.goOffline();
  change(other, { day: '2026-02-27' });
  change(phone, { note: 'Slips' });
  await phone.settled();
  await other.sync();
  expect(shownOn(other)).toMatchObject([{ day: '2026-02-27', note: 'Slips' }]);
});

test('a note for an entry that another phone deleted is kept under Not saved', async () => {
  const { phone, other } = await twoPhonesWithAnEntry();
  other.goOffline();
  change(other, { note: 'Slips' });
  phone.actions.log.remove(shownOn(phone)[0]).confirm();
  await phone.settled();
  await other.sync();
  expect(shownOn(other)).toEqual([]);
  expect(other.notSaved).toMatchObject([
    { reason: 'entry_gone', edits: [{ entry: { note: 'Slips' } }] },
  ]);
});

test('a photo on its way to a deleted entry is listed at once, with the note', async () => {
  const { user, phone } = await twoPhonesWithAnEntry();
  await user.delete(`/log/${shownOn(phone)[0].id}`);
  phone.network.next('POST /media', hang);
  change(phone, { note: 'Slips', photo_key: await pickPhoto(phone) });
  await phone.account.send();
  expect(phone.notSaved).toMatchObject([
    { edits: [{ fields: ['note'] }, { fields: ['photo_key'] }] },
  ]);
});

test('a corrected note takes the place of a waiting one', async () => {
  const { phone } = await twoPhonesWithAnEntry();
  phone.goOffline();
  change(phone, { note: 'Slips' });
  change(phone, { note: 'Holds' });
  expect(phone.waiting).toMatchObject([{ entry: { note: 'Holds' } }]);
});

test('a repeat does not bring back an entry that was deleted meanwhile', async () => {
  const { user, phone } = await member();
  phone.network.always(loseReply);
  const { id } = log(phone);
  await phone.settled();
  await user.delete(`/log/${id}`);
  await phone.sync();
  expect([await entriesOf(user), shownOn(phone), phone.notSaved]).toEqual([
    [],
    [],
    [],
  ]);
});

test.each(['online', 'offline'])(
  'a deleted entry is restored to its place, with its photo, %s',
  async (state) => {
    const { user, phone } = await member();
    if (state === 'offline') phone.goOffline();
    log(phone, { note: 'First', photo_key: await pickPhoto(phone) });
    await phone.settled();
    log(phone, { note: 'Second' });
    const [first] = shownOn(phone);
    phone.actions.log.remove(first).confirm();
    await phone.settled();
    phone.actions.log.restore(first, randomUUID());
    await phone.sync();

    expect(await entriesOf(user)).toMatchObject([
      { note: 'First', photo_key: expect.any(String) },
      { note: 'Second' },
    ]);
  }
);

test('waiting statuses show the history that the server then gives', async () => {
  const { user, phone } = await member();
  phone.goOffline();
  for (const [status, minutesKept] of [
    ['learning', 10],
    ['mastered', 0.5],
    ['competent', 9.5],
    ['mastered', 0.1],
    ['competent', 10],
  ]) {
    phone.actions.progress.change(pose, { status });
    vi.setSystemTime(Date.now() + minutesKept * MINUTE_MS);
  }
  const { history } = phone.shown.progress[pose];
  await phone.sync();

  expect(history).toMatchObject([
    { status: 'learning' },
    { status: 'competent' },
  ]);
  expect((await progressOf(user))[pose].history).toEqual(history);
});

test('a whole class changes what is shown once', async () => {
  const { phone } = await member();
  const entry = log(phone);
  const counts = [];
  phone.account.shown.subscribe(() => counts.push(shownOn(phone).length));
  phone.actions.log.add([1, 2, 3].map(() => ({ ...entry, id: randomUUID() })));
  expect(counts).toEqual([4]);
});
