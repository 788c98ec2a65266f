import { describe, expect, test } from '@jest/globals';
import { act, fireEvent } from '@testing-library/react-native';
import type { TestUser } from '../../server/test/api';
import { addFlow } from './support/data';
import { leaveAndReturn, openAs, synced } from './support/phone';
import {
  ADDRESSES,
  MONDAY,
  newCoach,
  openShareSheet,
  STUDENT,
} from './support/sharing';
import { field, find, hear, see, tap, type } from './support/user';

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
    const good = 'abcdef'.split('').map((name) => `${name}@example.org`);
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

  test('is sent to as another phone has just changed it', async () => {
    const coach = await newCoach();
    const { id } = await world.createClass(coach, MONDAY);
    const shares = await openShareSheet(coach);
    await tap('Monday · 2', 'checkbox');
    await coach.put(`/classes/${id}`, {
      emails: [STUDENT],
      updated_at: new Date().toISOString(),
    });

    await tap(/^Share with \d/);

    await see('Shared with 1 person');
    expect((await coach.get(shares)).body.shares).toMatchObject([
      { recipient_email: STUDENT },
    ]);
  });

  test('is not sent to in silence once another phone has deleted it', async () => {
    const coach = await newCoach();
    const { id } = await world.createClass(coach, MONDAY);
    await openShareSheet(coach);
    await tap('Monday · 2', 'checkbox');
    await coach.delete(`/classes/${id}`);
    await tap('Share with 2 people');
    await hear('That class has been deleted');
  });

  test('whose only member was just revoked keeps the message, and says why', async () => {
    const coach = await newCoach();
    const { id } = await addFlow(coach, []);
    await world.createClass(coach, { name: 'Solo', emails: [STUDENT] });
    const share = await world.shareFlow(coach, id, STUDENT);
    await openAs(coach, `/flow/${id}/share`);
    await find(`Revoke: ${STUDENT}`);
    await coach.delete(`/shares/${share.id}`);

    await tap('Solo · 1', 'checkbox');
    const message = await type('Add a message (optional)', 'Slowly');
    await tap('Share with 1 person');

    await hear('Shared with 0 people\nLeft out');
    expect(message).toHaveDisplayValue('Slowly');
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
