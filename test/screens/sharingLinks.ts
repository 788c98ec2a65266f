import { describe, expect, jest, test } from '@jest/globals';
import { AxiosError } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import type { Printer } from '@/services/types';
import { addFlow, api } from './support/data';
import { answerWith, launch, openAs, quit, setSystem } from './support/phone';
import { field, find, see, tap, type, until, visit } from './support/user';

async function linkedFlow() {
  const coach = await api.signIn('premium', { name: 'Coach' });
  const { id } = await addFlow(coach, ['gazelle']);
  const token = await world.turnLinkOn(coach, id);
  const url = async () => (await coach.get(`/flows/${id}/link`)).body.url;
  return { coach, id, token, url };
}

describe("a flow's link", () => {
  test('is a new one after being turned off and on', async () => {
    const { coach, id, token, url } = await linkedFlow();
    await openAs(coach, `/flow/${id}/share`);
    await tap('Link and print', 'radio');
    await tap('Turn the link off');
    await tap('Turn the link off');
    await tap('Turn the link on');
    await tap('Copy the link');
    expect(await url()).not.toContain(token);
    expect(setStringAsync).toHaveBeenCalledWith(await url());
  });

  test('that is made anew on revoking is the one copied, with no fetch', async () => {
    const { coach, id, token, url } = await linkedFlow();
    await world.shareFlow(coach, id, 'pia@example.org');
    await openAs(coach, `/flow/${id}/share`);
    await tap('Revoke: pia@example.org');
    for (const route of ['GET /flows', `GET /flows/${id}/link`])
      answerWith(route, () => Promise.reject(new AxiosError('No signal')));
    await tap('Revoke and make a new link');
    await see('The flow has a new link');

    await tap('Close');
    await visit(`/flow/${id}/share`);
    await tap('Link and print', 'radio');
    await tap('Copy the link');

    const newToken = (await url()).split('/').at(-1);
    expect(newToken).not.toBe(token);
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining(newToken)
    );
  });

  test('adds whoever joins to the open list of people', async () => {
    const { coach, id, token } = await linkedFlow();
    const student = await api.signIn('free');
    await openAs(coach, `/flow/${id}/share`);
    await see('Shared with 0 of 50');
    await student.post(`/links/${token}/join`);
    await find(`Revoke: ${student.email}`);
  });

  test('is not taken for off on revoking, when the server does not say', async () => {
    const { coach, id } = await linkedFlow();
    await world.shareFlow(coach, id, 'pia@example.org');
    answerWith(`GET /flows/${id}/link`, () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await openAs(coach, `/flow/${id}/share`);
    await tap('Revoke: pia@example.org');
    await find('Revoke and make a new link');
  });

  test('stays at hand when the connection drops', async () => {
    const { coach, id, token } = await linkedFlow();
    await openAs(coach, `/flow/${id}`);
    await tap('Share');
    await setSystem({ online: false });
    await tap('Link and print', 'radio');
    await tap('Copy the link');
    expect(setStringAsync).toHaveBeenLastCalledWith(
      expect.stringContaining(token)
    );
  });

  test('tells an owner whose Premium has ended that nobody can join', async () => {
    const { coach, id } = await linkedFlow();
    await openAs(
      await api.signIn('lapsed', { email: coach.email }),
      `/flow/${id}/share`
    );
    await tap('Link and print', 'radio');
    await see(/nobody can add the flow until you renew/);
  });

  test('says who will see the address, and then joins', async () => {
    const { token } = await linkedFlow();
    const student = await openAs('free', `/f/${token}`);
    await see(`If you add it, Coach will see your address, ${student.email}.`);
    expect(await world.inboxOf(student)).toEqual([]);
    await tap('Add to “Shared with me”');
    await find('Save a copy');
  });

  test('waits through a restart and a sign-in', async () => {
    const { token } = await linkedFlow();
    const { email } = await api.signIn('free');
    await launch();
    await visit(`/f/${token}`);
    await type('Email address', email);
    await tap('Email me a sign-in link');
    await field('Code from the email');
    await quit();

    await launch();
    await visit(`/sign-in?code=${api.mailbox.codeFor(email)}`);

    await find('Add to “Shared with me”');
  });

  test('says so when it is dead', async () => {
    await openAs('free', `/f/${'0'.repeat(32)}`);
    await see('This link does not work any more. Ask for a new one.');
  });
});

describe('a print made offline', () => {
  async function printAs(...[user, route]: Parameters<typeof openAs>) {
    const print = jest.fn<Printer['print']>(async () => {});
    const address = async () => 'data:,';
    const printer = {
      print,
      savePdf: print,
      pictureAddress: address,
      fontAddress: address,
    };
    await openAs(user, route, { printer });
    await setSystem({ online: false });
    await tap('More');
    await tap('Print or save as PDF');
    await tap('Letter', 'radio');
    await tap('Print');
    await until(() => expect(print).toHaveBeenCalled());
    return print.mock.calls[0][0];
  }

  test("has the link's QR code for the owner", async () => {
    const { coach, id } = await linkedFlow();
    expect(await printAs(coach, `/flow/${id}`)).toMatchObject({
      html: expect.stringContaining('class="qr"'),
      paper: 'letter',
    });
  });

  test('has the steps and no QR code for a free recipient', async () => {
    const { coach, id } = await linkedFlow();
    const student = await api.signIn('free');
    const share = await world.shareFlow(coach, id, student.email);
    const { html } = await printAs(student, `/shared/${share.id}`);
    expect(html).toContain('Gazelle');
    expect(html).not.toContain('class="qr"');
  });
});
