import { expect, test } from 'vitest';
import { flowContent } from './phone';
import { openStudio } from './studio';

const { api, pose, member, shareWith } = await openStudio();
const otherPose = api.poses.gazelle.id;

async function phoneInUse() {
  const { user, phone } = await member();
  await shareWith(user);
  phone.createFlow();
  for (const id of [pose, otherPose])
    phone.actions.progress.change(id, { status: 'learning' });
  await phone.sync();
  return phone;
}

test('a catalog change by plain SQL reaches the phone, and is there offline', async () => {
  const { phone } = await member();
  const before = phone.shown.catalog.poses;
  await api.pool.query(
    `UPDATE poses SET names = '{"en": "Siren"}' WHERE slug = 'delilah'`
  );
  await phone.sync();
  phone.goOffline();
  await phone.restart();

  const { id } = api.poses.delilah;
  expect(phone.shown.catalog.poses).toEqual({
    ...before,
    [id]: { ...before[id], names: { en: 'Siren' } },
  });
});

test('a refresh that finds no change writes nothing to the cache', async () => {
  const phone = await phoneInUse();
  phone.disk.writes.length = 0;
  await phone.restart();
  await phone.sync();
  expect(phone.disk.writes.filter((key) => key.includes('/cache/'))).toEqual(
    []
  );
});

test('a heart keeps the identity of every other row, from tap to refresh', async () => {
  const phone = await phoneInUse();
  const rowsOf = ({ me, catalog, flows, inbox, progress }) => [
    me,
    catalog,
    flows,
    inbox,
    progress[otherPose],
  ];
  const before = rowsOf(phone.shown);
  const seen = [];
  phone.account.shown.subscribe((shown) => seen.push(...rowsOf(shown)));

  phone.actions.progress.change(pose, { is_favorite: true });
  expect(phone.shown.progress[pose].is_favorite).toBe(true);
  await phone.sync();
  expect(seen.filter((row) => !before.includes(row))).toEqual([]);
});

test('a waiting note or heart does not move the time of the last status change', async () => {
  const phone = await phoneInUse();
  const { status_changed_at } = phone.shown.progress[pose];
  phone.goOffline();
  phone.actions.progress.change(pose, { note: 'Hips up', is_favorite: true });
  expect(phone.shown.progress[pose].status_changed_at).toBe(status_changed_at);
});

test('a closed account cannot be connected again', async () => {
  const { phone } = await member();
  phone.account.close();
  phone.account.connect();
  expect(phone.account.loads.getState().me.isFetching).toBe(false);
});

test('an unchanged list is not sent a second time', async () => {
  const phone = await phoneInUse();
  const { flows } = phone.shown;
  let status;
  phone.network.next('GET /flows', async (forward) => {
    const reply = await forward();
    status = reply.status;
    return reply;
  });
  await phone.account.refresh(['flows']);
  expect(status).toBe(304);
  expect(phone.shown.flows).toBe(flows);
});

test('deleting a flow discards its draft', async () => {
  const phone = await phoneInUse();
  const [{ id }] = phone.shown.flows;
  await phone.account.drafts.flows.keep(id, {
    ...flowContent(),
    changed: ['title'],
  });
  phone.actions.flows.remove(id);
  await phone.restart();
  expect(phone.flowDrafts).toEqual({});
});
