import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createClass } from '../../../../server/test/sharing';
import { loseReply, pass } from '../../__tests__/network';
import { aMinutePasses, DAY_MS, openStudio } from '../../__tests__/studio';
import { describeEdit } from '../../edits';

const { api, member, phoneOf } = await openStudio();

const MONDAY = { name: 'Monday', emails: ['pia@example.org'] };
const ONLY_SERVER_REFUSES = 'bo@xn--a.org';

async function twoPhonesWithClass() {
  const user = await api.signIn('premium');
  const monday = await createClass(user, MONDAY);
  return { monday, one: await phoneOf(user), other: await phoneOf(user) };
}

test('a class made offline survives a restart and reaches the other phone', async () => {
  const { user, phone } = await member();
  phone.goOffline();
  phone.actions.classes.create(randomUUID(), MONDAY);
  await phone.restart();
  expect(phone.shown.classes).toMatchObject([MONDAY]);

  await phone.sync();

  expect((await phoneOf(user)).shown.classes).toMatchObject([MONDAY]);
});

test('a rename on one phone and a new student on another both stay', async () => {
  const { monday, one, other } = await twoPhonesWithClass();
  const emails = [...MONDAY.emails, 'bo@example.org'];
  one.actions.classes.change(monday, { name: 'Tuesday' });
  other.actions.classes.change(monday, { emails });

  await one.sync();
  await other.sync();

  expect(other.shown.classes).toMatchObject([{ name: 'Tuesday', emails }]);
});

test('a student removed on one phone stays out when another phone adds one', async () => {
  const { monday, one, other } = await twoPhonesWithClass();
  one.actions.classes.change(monday, { emails: ['cleo@example.org'] });
  other.actions.classes.change(monday, {
    emails: [...MONDAY.emails, 'bo@example.org'],
  });

  await one.sync();
  await other.sync();

  expect(other.shown.classes[0].emails.toSorted()).toEqual([
    'bo@example.org',
    'cleo@example.org',
  ]);
});

test('a change to a class that was deleted meanwhile keeps its addresses under Not saved', async () => {
  const { monday, one, other } = await twoPhonesWithClass();
  one.actions.classes.remove(monday).confirm();
  await one.sync();

  other.actions.classes.change(monday, { emails: ['bo@example.org'] });
  await other.sync();

  expect(other.shown.classes).toEqual([]);
  expect(other.notSaved[0].edits.map(describeEdit)).toEqual([
    {
      title: 'Class: Monday',
      lines: ['− pia@example.org', '+ bo@example.org'],
    },
  ]);
});

test('deleting a class takes its refused change off Not saved', async () => {
  const { monday, one } = await twoPhonesWithClass();
  one.actions.classes.change(monday, { emails: [ONLY_SERVER_REFUSES] });
  await one.sync();
  one.actions.classes.remove(monday).confirm();
  await one.sync();
  expect([one.refusals, one.notSaved]).toEqual([['invalid_email'], []]);
});

test('an address that was refused does not spoil the edit that mends it', async () => {
  const { monday, one } = await twoPhonesWithClass();
  const emails = [...MONDAY.emails, 'bo@example.org'];
  one.actions.classes.change(monday, {
    emails: [...MONDAY.emails, ONLY_SERVER_REFUSES],
  });
  one.actions.classes.change(one.shown.classes[0], { emails });
  await one.sync();
  expect(one.shown.classes).toMatchObject([{ emails }]);
});

test('a rename wins over its class, though that was made on a fast clock and is sent twice', async () => {
  const { phone } = await member();
  phone.setSkew(DAY_MS);
  phone.network.always(loseReply);
  phone.actions.classes.create(randomUUID(), { name: 'Monday', emails: [] });
  await phone.settled();
  phone.network.next('GET /classes', pass);
  await phone.refetch('classes');

  phone.actions.classes.change(phone.shown.classes[0], { name: 'Friday' });
  aMinutePasses();
  await phone.sync();
  expect(phone.shown.classes).toMatchObject([{ name: 'Friday' }]);
});
