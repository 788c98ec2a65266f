import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { TestUser } from '../../server/test/api';
import { addFlow, api, poseRoute } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import {
  answerWith,
  leaveAndReturn,
  network,
  openAs,
  setDisplay,
  setSystem,
  synced,
} from './support/phone';
import { field, find, hear, see, tap, type, visit } from './support/user';

const ADDRESSES = 'One or more email addresses';
const STUDENT = 'student@example.com';
const MONDAY = {
  name: 'Monday',
  emails: ['pia@example.org', 'bo@example.org'],
};

const newCoach = () => api.signIn('premium', { name: 'Coach' });

/** Gives the route of the flow's shares. */
async function openShareSheet(coach: TestUser) {
  const { id } = await addFlow(coach, []);
  await openAs(coach, `/flow/${id}`);
  await tap('Share');
  return `/flows/${id}/shares`;
}

describe('the Share sheet', () => {
  test('offline, says so until the connection is back, and keeps the addresses', async () => {
    const offline = 'You are offline. This needs a connection.';
    await openShareSheet(await newCoach());
    await type(ADDRESSES, STUDENT);
    await setSystem({ online: false });
    await tap('Share with 1 person');
    await see(offline);
    await setSystem({ online: true });
    expect(screen.queryByText(offline)).not.toBeOnTheScreen();
    await find(`Edit: ${STUDENT}`);
  });

  test('goes on sending once closed, and keeps what failed', async () => {
    const coach = await newCoach();
    const shares = await openShareSheet(coach);
    const usual = network.getMockImplementation()!;
    let letThrough = () => {};
    const held = new Promise<void>((resolve) => (letThrough = resolve));
    answerWith(`POST ${shares}/batch`, (request) =>
      held.then(() => usual(request))
    );
    await type(ADDRESSES, `${STUDENT}, ${coach.email}`);
    await tap('Share with 2 people');
    await find('Sharing with 2 people…');

    await tap('Close');
    letThrough();

    await hear('Shared with 1 of 2');
    await tap('Share');
    await see(`${coach.email}: That is your own address.`);
  });

  test('sends to a bad address only once it is mended', async () => {
    await openShareSheet(await newCoach());
    await type(ADDRESSES, `${STUDENT}, dan@school`);
    await find('Share with 1 person');
    await tap('Edit: dan@school');
    await type('Email address', 'dan@example.org');
    await tap('Done');
    await find('Share with 2 people');
  });

  test('with no answer, says that it did not finish and keeps the form', async () => {
    const shares = await openShareSheet(await newCoach());
    answerWith(`POST ${shares}/batch`, () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await type(ADDRESSES, STUDENT);
    await tap('Share with 1 person');
    await see('Sharing did not finish');
    await find(`Edit: ${STUDENT}`);
  });

  test('offers to renew when Premium ends while it is open', async () => {
    const coach = await newCoach();
    await openShareSheet(coach);
    await type(ADDRESSES, STUDENT);
    await api.signIn('lapsed', { email: coach.email });
    await tap('Share with 1 person');
    await find('Renew Premium');
  });

  test('says that whoever has the flow already is not notified again', async () => {
    const coach = await newCoach();
    const shares = await openShareSheet(coach);
    await coach.post(shares, { recipient_email: STUDENT });
    await type(ADDRESSES, STUDENT);
    await tap('Share with 1 person');
    await hear('Those who already had this flow get no new notification.');
  });

  test('offers to correct a likely typo', async () => {
    await openShareSheet(await newCoach());
    await type(ADDRESSES, 'ada@gmial.com');
    await tap('Did you mean ada@gmail.com?');
    await find('Edit: ada@gmail.com');
  });

  test('asks for a name first, which the recipient gets with the message', async () => {
    const student = await api.signIn('free');
    await openShareSheet(await api.signIn('premium'));
    await type(ADDRESSES, student.email);
    await type('Add a message (optional)', 'Both sides');
    await tap('Share with 1 person');
    await type('Display name', 'Coach');
    await tap('Done');
    await see('Shared with 1 person');
    expect(await world.inboxOf(student)).toMatchObject([
      { sender_name: 'Coach', message: 'Both sides' },
    ]);
  });

  test('shares no old version of a flow whose edit cannot be sent', async () => {
    const coach = await newCoach();
    const { id } = await addFlow(coach, []);
    answerWith(`PUT /flows/${id}`, () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await openAs(coach, `${poseRoute('mermaid')}/add`);
    await tap(/Week 3/);

    await visit(`/flow/${id}/share`);
    await type(ADDRESSES, STUDENT);
    await tap('Share with 1 person');
    await hear('This flow is not synced yet');
    expect((await coach.get(`/flows/${id}/shares`)).body.shares).toEqual([]);
  });

  test('fits a small phone at 200% text, with a class and long chips', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    const coach = await newCoach();
    await world.createClass(coach, MONDAY);
    await openShareSheet(coach);
    await tap('Monday · 2', 'checkbox');
    await type(ADDRESSES, `Email\n${STUDENT}\ndan@school\nada@gmial.com`);
    expect(layoutFaults()).toEqual([]);
  });
});

describe('a class', () => {
  const classesOf = async (coach: TestUser) => {
    await synced();
    return (await coach.get('/classes')).body.classes;
  };

  test('is saved straight from a pasted list', async () => {
    const coach = await newCoach();
    await openShareSheet(coach);
    await type(ADDRESSES, 'Name,Email\nPia,pia@example.org\nBo,bo@example.org');
    await tap('New class');
    await type('Name of the class', 'Monday');
    await tap('Save');
    expect(await find('Monday · 2', 'checkbox')).toBeChecked();
    expect(await classesOf(coach)).toMatchObject([MONDAY]);
  });

  test('is not saved with a red chip, and says why above a long list', async () => {
    const coach = await newCoach();
    const good = [...'abcdef'].map((name) => `${name}@example.org`);
    await openAs(coach, '/classes');
    await tap('New class');
    await type('Name of the class', 'Monday');
    await type(ADDRESSES, [...good, 'dan@school'].join('\n'));
    await tap('Save');
    await find('Dismiss: 1 address is not complete. Tap it to edit.');
    expect(await classesOf(coach)).toEqual([]);
  });

  test('is saved anew if another phone deletes it during an edit', async () => {
    const coach = await newCoach();
    const { id } = await world.createClass(coach, MONDAY);
    await openAs(coach, '/classes');
    await tap('Edit: Monday · 2');
    await type(ADDRESSES, STUDENT);
    await coach.delete(`/classes/${id}`);
    await leaveAndReturn();
    await see('No classes yet');

    await tap('Save');

    expect(await classesOf(coach)).toMatchObject([
      { name: 'Monday', emails: [...MONDAY.emails, STUDENT] },
    ]);
  });

  test("shows another phone's change in its open sheet", async () => {
    const coach = await newCoach();
    const { id } = await world.createClass(coach, MONDAY);
    await openAs(coach, '/classes');
    await tap('Edit: Monday · 2');
    await coach.put(`/classes/${id}`, {
      emails: [...MONDAY.emails, STUDENT],
      updated_at: new Date().toISOString(),
    });
    await leaveAndReturn();
    await find(`Remove: ${STUDENT}`);
  });

  test("keeps another phone's change under a half-made edit", async () => {
    const coach = await newCoach();
    const { id } = await world.createClass(coach, MONDAY);
    await openAs(coach, '/classes');
    await tap('Edit: Monday · 2');
    await type(ADDRESSES, STUDENT);
    await tap('Close');
    await coach.put(`/classes/${id}`, {
      emails: ['bo@example.org'],
      updated_at: world.minutesFromNow(-1),
    });
    await leaveAndReturn();

    await tap('Edit: Monday · 1');
    await tap('Save');

    expect(await classesOf(coach)).toMatchObject([
      { emails: ['bo@example.org', STUDENT] },
    ]);
  });

  async function revokeMember(coach: TestUser) {
    const { id } = await addFlow(coach, []);
    await world.createClass(coach, MONDAY);
    await world.shareFlow(coach, id, 'pia@example.org');
    await openAs(coach, `/flow/${id}/share`);
    await tap('Revoke: pia@example.org');
  }

  test('names the revoked member whom it leaves out', async () => {
    await revokeMember(await newCoach());
    await tap('Revoke');
    await tap('Monday · 2', 'checkbox');
    await see(/^Left out, because you revoked this flow: pia@example.org/);
    await find('Share with 1 person');
  });

  test('does not bring back a member whom another phone has just revoked', async () => {
    const coach = await newCoach();
    const { id } = await addFlow(coach, []);
    await world.createClass(coach, MONDAY);
    const share = await world.shareFlow(coach, id, 'pia@example.org');
    await openAs(coach, `/flow/${id}/share`);
    await find('Revoke: pia@example.org');
    await coach.delete(`/shares/${share.id}`);

    await tap('Monday · 2', 'checkbox');
    await tap('Share with 2 people');

    await see('Shared with 1 person');
  });

  test('can lose a member as they are revoked', async () => {
    const coach = await newCoach();
    await revokeMember(coach);
    const remove = await field('Also remove from “Monday”');
    await act(async () => fireEvent(remove, 'valueChange', true));
    await tap('Revoke');
    await find('Monday · 1', 'checkbox');
    expect(await classesOf(coach)).toMatchObject([
      { emails: ['bo@example.org'] },
    ]);
  });

  test('says that an edit which was left halfway is not saved', async () => {
    const coach = await newCoach();
    await world.createClass(coach, MONDAY);
    await openAs(coach, '/classes');
    await tap('Edit: Monday · 2');
    await tap('Remove: pia@example.org');
    await tap('Close');

    await tap('Edit: Monday · 2');
    await see('What you changed here has not been saved.');
    await tap('Discard');
    await find('Remove: pia@example.org');
  });

  test('comes back with Undo', async () => {
    const coach = await newCoach();
    await world.createClass(coach, MONDAY);
    await openAs(coach, '/classes');
    await tap('Edit: Monday · 2');
    await tap('Delete');
    await tap(/Undo/);
    expect(await classesOf(coach)).toMatchObject([MONDAY]);
  });
});

test("Settings' mail switch reaches the server", async () => {
  const user = await openAs('free', '/settings');
  const mail = await field('Email about flows I miss');
  await act(async () => fireEvent(mail, 'valueChange', false));
  await synced();
  expect((await user.get('/me')).body.profile.mail_enabled).toBe(false);
});
