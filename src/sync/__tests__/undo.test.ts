import { expect, test } from 'vitest';
import { entriesOf } from '../../../server/test/log';
import { createClass } from '../../../server/test/sharing';
import { log, shownOn } from './entries';
import { openStudio } from './studio';

const { api, member, phoneOf } = await openStudio();

async function removedEntry() {
  const { user, phone } = await member();
  const entry = log(phone);
  await phone.settled();
  const deletion = phone.actions.log.remove(entry);
  await phone.account.send();
  return { user, phone, entry, deletion };
}

test('a deletion that can be undone shows, but is not sent', async () => {
  const { user, phone } = await removedEntry();
  expect(shownOn(phone)).toEqual([]);
  expect(await entriesOf(user)).toHaveLength(1);
});

test('it holds up no later edit', async () => {
  const { user, phone } = await removedEntry();
  log(phone);
  await phone.account.send();
  expect(await entriesOf(user)).toHaveLength(2);
});

test.each([
  ['it is confirmed', ({ deletion }) => deletion.confirm()],
  ['the app is launched again', ({ phone }) => phone.restart()],
])('it is sent once %s', async (_, goOn) => {
  const removed = await removedEntry();
  await goOn(removed);
  await removed.phone.settled();
  expect(await entriesOf(removed.user)).toEqual([]);
});

test('confirming it after Undo deletes nothing', async () => {
  const { user, phone, deletion } = await removedEntry();
  deletion.undo();
  deletion.confirm();
  await phone.restart();
  await phone.settled();
  expect(await entriesOf(user)).toHaveLength(1);
});

test('Undo keeps a note that this phone had not seen', async () => {
  const { user, phone, entry, deletion } = await removedEntry();
  const other = await phoneOf(user);
  other.actions.log.change(entry, { ...entry, note: 'Slips' });
  await other.settled();

  deletion.undo();
  await phone.sync();
  expect(shownOn(phone)).toMatchObject([{ id: entry.id, note: 'Slips' }]);
});

test('Undo keeps a student whom this phone had not seen', async () => {
  const user = await api.signIn('premium');
  const monday = await createClass(user, { name: 'Monday', emails: [] });
  const [phone, other] = [await phoneOf(user), await phoneOf(user)];
  const emails = ['pia@example.org'];
  other.actions.classes.change(monday, { emails });
  await other.settled();

  phone.actions.classes.remove(monday).undo();
  await phone.sync();
  expect(phone.shown.classes).toMatchObject([{ id: monday.id, emails }]);
});
