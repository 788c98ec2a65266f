import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import german from '@/i18n/locales/de.json';
import english from '@/i18n/locales/en.json';
import type { IdentityProvider } from '@/services/types';
import { fakeIdentityToken } from '../../dev/fakeProofs';
import { api, poseRoute } from './support/data';
import {
  launch,
  leaveAndReturn,
  network,
  openAs,
  setSystem,
  switches,
} from './support/phone';
import { takeNextReport } from './support/reports';
import { field, find, gone, see, tap, type, visit } from './support/user';

const SEND = 'Email me a sign-in link';
const CODE = 'Code from the email';
const DEAD_LINK = '/sign-in?code=AAAABBBBCCCC';
const { unreachable } = english.problems;

const newAddress = () => `${randomUUID()}@example.com`;
const linkFor = (address: string) =>
  `/sign-in?code=${api.mailbox.codeFor(address)}`;
const isHome = () => find(/^Hello, /, 'heading');

async function askForLink(address = newAddress()) {
  await type('Email address', address);
  await tap(SEND);
  await field(CODE);
  return address;
}

async function enterCode(code: string) {
  await type(CODE, code);
  await tap('Sign in');
}

/** The phone thinks that it is online, and the next request to this route is lost. */
function loseNext(route: string) {
  const send = network.getMockImplementation()!;
  network.mockImplementation(async (request) => {
    if (request.url !== route) return send(request);
    network.mockImplementation(send);
    throw new AxiosError('The request was lost');
  });
}

describe('Welcome', () => {
  async function failToSend() {
    await launch();
    loseNext('/auth/magic-link');
    await type('Email address', newAddress());
    await tap(SEND);
    await see(unreachable);
  }

  test('keeps the address after "Use another address"', async () => {
    await launch();
    const address = await askForLink();
    await tap('Use another address');
    expect(await field('Email address')).toHaveDisplayValue(address);
  });

  test('keeps a half-typed address through "I have a code"', async () => {
    await launch();
    await type('Email address', 'trainee@');
    await tap('I have a code');
    await tap('Back');
    expect(await field('Email address')).toHaveDisplayValue('trainee@');
  });

  test('drops an error when the address changes', async () => {
    await failToSend();
    await type('Email address', newAddress());
    await gone(unreachable);
  });

  test('drops an error about the network when the signal is back', async () => {
    await failToSend();
    await setSystem({ online: false });
    await setSystem({ online: true });
    await gone(unreachable);
  });

  test("drops a code's error when a new code is sent", async () => {
    await launch();
    await askForLink();
    await enterCode('AAAA-BBBB-CCCC');
    await see(english.refusals.invalid_code);
    await tap('Send it again');
    await gone(english.refusals.invalid_code);
  });

  test("and the next person's mail are in the phone's language after a sign-out", async () => {
    const user = await api.signIn('free');
    const updated_at = new Date().toISOString();
    await user.put('/me', { language: 'de', updated_at });
    await openAs(user, '/settings');
    await tap(german.settings.signOut);
    const [mail] = api.mailbox.mailsTo(await askForLink());
    expect(mail.subject).toBe('Sign in to Lyrid');
  });

  test("reports a provider's sheet that fails", async () => {
    const report = takeNextReport();
    switches.setState({ providerSignIn: 'fails' });
    await launch();
    await tap('Continue with Google');
    await see(english.refusals.invalid_identity);
    expect(report()?.during).toMatch(/Google/);
  });
});

describe('an address that Google does not vouch for', () => {
  async function askedForCode() {
    const email = newAddress();
    const identity_token = `${fakeIdentityToken('google')} ${email}`;
    const signIn = jest.fn<IdentityProvider['signIn']>(async () => ({
      proof: { identity_token },
      email,
    }));
    await launch({ identityProviders: { google: { signIn } } });
    await tap('Continue with Google');
    await see(english.welcome.confirmOnce);
    return { email, signIn };
  }

  test.each([
    ['a typed code', (email: string) => enterCode(api.mailbox.codeFor(email))],
    ['the mailed link', (email: string) => visit(linkFor(email))],
  ])('is confirmed once, by %s', async (_, confirm) => {
    const { email } = await askedForCode();
    await confirm(email);
    await isHome();
    await visit('/settings');
    await tap('Sign out');

    await tap('Continue with Google');

    await isHome();
    expect(api.mailbox.mailsTo(email)).toHaveLength(1);
  });

  test('can be confirmed after a wrong code', async () => {
    const { email } = await askedForCode();
    await enterCode('AAAA-BBBB-CCCC');
    await see(english.refusals.invalid_code);
    await enterCode(api.mailbox.codeFor(email));
    await isHome();
  });

  test('has Google asked again when its proof has expired', async () => {
    const { email, signIn } = await askedForCode();
    // This is the very proof that the app is holding.
    const waiting = await signIn.mock.results[0].value;
    waiting.proof.identity_token = 'expired';
    await enterCode(api.mailbox.codeFor(email));
    await isHome();
    expect(signIn).toHaveBeenCalledTimes(2);
  });

  test('can be left for another address', async () => {
    await askedForCode();
    await tap('Use another address');
    await enterCode(api.mailbox.codeFor(await askForLink()));
    await isHome();
  });
});

describe('a sign-in link', () => {
  test('that is dead has no "Try again"', async () => {
    await launch();
    await visit(DEAD_LINK);
    await see(english.signIn.dead);
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  test('that is dead offers a new one to the same address', async () => {
    await launch();
    const address = await askForLink();
    await visit(DEAD_LINK);
    await tap(SEND);
    await field(CODE);
    expect(api.mailbox.mailsTo(address)).toHaveLength(2);
  });

  test('that is dead offers a new one to someone who is switching', async () => {
    const address = newAddress();
    await openAs('free', DEAD_LINK);
    await tap('Switch account');
    await type('Email address', address);
    await tap(SEND);
    await see('We sent a new link.');
    expect(api.mailbox.mailsTo(address)).toHaveLength(1);
  });

  test('can be tried again when the network failed', async () => {
    await launch();
    const address = await askForLink();
    loseNext('/auth/verify');
    await visit(linkFor(address));
    await tap('Try again');
    await isHome();
  });

  test('warns of unsent edits before it switches accounts', async () => {
    await openAs('premium', poseRoute('gazelle'));
    await setSystem({ online: false });
    await tap('Learning', 'radio');
    await visit(DEAD_LINK);
    await see('1 change is not synced yet');
  });
});

describe('a code', () => {
  test('typed in lower case signs in, after a wrong one is refused', async () => {
    await launch();
    const address = await askForLink();
    await enterCode('AAAA-BBBB-CCCC');
    await see(/^That code is wrong/);

    await enterCode(api.mailbox.codeFor(address).toLowerCase());
    expect(await isHome()).toBeOnTheScreen();
  });

  test('can be typed after the app was closed', async () => {
    const email = newAddress();
    await api.guest.post('/auth/magic-link', { email });
    await launch();
    await tap('I have a code');
    await enterCode(api.mailbox.codeFor(email));
    expect(await isHome()).toBeOnTheScreen();
  });
});

test('a session that the server has ended leads to Welcome', async () => {
  const user = await openAs('premium');
  await user.post('/auth/sign-out');
  await leaveAndReturn();
  expect(await find(SEND)).toBeOnTheScreen();
});
