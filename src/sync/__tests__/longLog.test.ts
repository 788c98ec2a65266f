import { expect, test } from 'vitest';
import { minutesFromNow } from '../../../server/test/flows';
import {
  createEntry,
  entriesOf,
  insertEntries,
} from '../../../server/test/log';
import { log, shownOn } from './entries';
import { hang } from './network';
import { openStudio } from './studio';

const { api, phoneOf } = await openStudio();

/** A phone with five years of entries. */
async function veteran() {
  const user = await api.signIn('premium');
  await insertEntries(api.pool, user.id, 300);
  return { user, phone: await phoneOf(user) };
}

test('a new entry rewrites only its month', async () => {
  const { phone } = await veteran();
  phone.disk.writes.length = 0;
  log(phone);
  await phone.sync();
  const written = phone.disk.writes.filter((key) =>
    key.includes('/cache/log/')
  );
  expect([...new Set(written)]).toEqual([expect.stringMatching(/2026-03$/)]);
});

test('the log is read from the disk after the account has opened', async () => {
  const { phone } = await veteran();
  phone.goOffline();
  await phone.restart();
  expect(phone.account.loads.getState().log.isKnown).toBe(false);
  await phone.settled();
  expect(shownOn(phone)).toHaveLength(300);
});

test('an entry that is accepted while the log is still being read is kept', async () => {
  const { phone } = await veteran();
  phone.network.next('GET /log/digests', hang);
  await phone.restart();
  log(phone);
  await phone.account.send();
  expect([phone.waiting.length, shownOn(phone).length]).toEqual([0, 301]);
});

test('a log that has lost a month from the disk counts as unknown, not as shorter', async () => {
  const { phone } = await veteran();
  phone.disk.entries.delete(phone.disk.keysWith('/cache/log/')[3]);
  phone.goOffline();
  await phone.restart();
  await phone.settled();
  expect(phone.account.loads.getState().log.isKnown).toBe(false);
  await phone.sync();
  expect(shownOn(phone)).toHaveLength(300);
});

test('a launch downloads no entry of an unchanged log', async () => {
  const { phone } = await veteran();
  phone.network.requests.length = 0;
  await phone.restart();
  await phone.settled();
  expect(
    phone.network.requests.filter((route) => route.includes('/log'))
  ).toEqual(['GET /log/digests']);
});

test('an entry from another phone replaces only its month', async () => {
  const { user, phone } = await veteran();
  const before = phone.shown.log;
  await createEntry(user, { day: '2026-03-09' });
  await phone.sync();
  const after = phone.shown.log;
  expect(
    Object.keys(after).filter((month) => after[month] !== before[month])
  ).toEqual(['2026-03']);
});

test('an entry that another phone deletes before any fetch goes from the phone that made it', async () => {
  const { user, phone } = await veteran();
  const { id } = log(phone);
  await phone.settled();
  await user.delete(`/log/${id}`);
  await phone.sync();
  expect(shownOn(phone)).toEqual(await entriesOf(user));
});

test('an entry that moves to another month during a fetch shows once', async () => {
  const { user, phone } = await veteran();
  const [{ id }] = shownOn(phone);
  const { day } = await createEntry(user, { day: '2001-03-09' });
  const holding = phone.network.holdReply('GET /log/digests');
  const fetching = phone.refetch('log');
  const release = await holding;
  await user.put(`/log/${id}`, { day, updated_at: minutesFromNow(0) });
  release();
  await fetching;
  expect(shownOn(phone)).toEqual(await entriesOf(user));
});
