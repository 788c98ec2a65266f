import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { addFlow, api, poseRoute } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import {
  answerWith,
  network,
  openAs,
  setDisplay,
  setSystem,
} from './support/phone';
import {
  ADDRESSES,
  MONDAY,
  newCoach,
  openShareSheet,
  STUDENT,
} from './support/sharing';
import { find, hear, see, tap, type, until, visit } from './support/user';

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

  test('says that it shared, though the first answer was lost', async () => {
    const shares = await openShareSheet(await newCoach());
    const usual = network.getMockImplementation()!;
    answerWith(`POST ${shares}/batch`, usual).mockImplementationOnce(
      async (request) => {
        await usual(request);
        throw new AxiosError('No signal');
      }
    );
    await type(ADDRESSES, STUDENT);
    await tap('Share with 1 person');
    await see('Shared with 1 person');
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

  async function revokeSlowly() {
    const coach = await newCoach();
    const { id } = await addFlow(coach, []);
    const share = await world.shareFlow(coach, id, STUDENT);
    let fail = () => {};
    answerWith(
      `DELETE /shares/${share.id}`,
      () =>
        new Promise((_, reject) => {
          fail = () => reject(new AxiosError('Too slow', 'ECONNABORTED'));
        })
    );
    await openAs(coach, `/flow/${id}/share`);
    await tap(`Revoke: ${STUDENT}`);
    await tap('Revoke');
    return () => fail();
  }

  test('lists someone until the server has revoked them', async () => {
    const fail = await revokeSlowly();
    const button = await find(`Revoke: ${STUDENT}`);
    await until(() => expect(button).toBeBusy());
    fail();
    await until(() => expect(button).toBeEnabled());
  });

  test('has Sign out ask first while it is at work', async () => {
    const fail = await revokeSlowly();
    await tap('Close');
    await visit('/settings');
    await tap('Sign out');
    await see(/^Something is still being sent/);
    fail();
  });

  async function openWithUnsentEdit() {
    const coach = await newCoach();
    const { id } = await addFlow(coach, []);
    const share = await world.shareFlow(coach, id, 'pia@example.org');
    answerWith(`PUT /flows/${id}`, () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await openAs(coach, `${poseRoute('mermaid')}/add`);
    await tap(/Week 3/);
    await visit(`/flow/${id}/share`);
    return { coach, id, share };
  }

  test('offers to revoke a flow whose edit cannot be sent', async () => {
    await openWithUnsentEdit();
    await find('Revoke: pia@example.org');
  });

  test('shares no old version of such a flow', async () => {
    const { coach, id, share } = await openWithUnsentEdit();
    await type(ADDRESSES, STUDENT);
    await tap('Share with 1 person');
    await hear('This flow is not synced yet');
    expect((await coach.get(`/flows/${id}/shares`)).body.shares).toEqual([
      share,
    ]);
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
