import { randomUUID } from 'node:crypto';
import { exportPKCS8, generateKeyPair, jwtVerify, UnsecuredJWT } from 'jose';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { createFlow, inboxOf, shareFlow } from '../../../test/flows';
import { createHttpClient, refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { createAppleVerifier } from '../apple';
import { createGoogleVerifier } from '../google';
import { mailedCode } from './mailedCode';
import { startProviderServer } from './providerServer';

const ISSUED = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.lyrid' },
  google: {
    iss: 'accounts.google.com',
    aud: 'android-client',
    hd: 'example.com',
  },
};
const teamKey = await generateKeyPair('ES256', { extractable: true });

let api: TestApi;
let provider;
beforeAll(async () => {
  provider = await startProviderServer();
  const privateKey = await exportPKCS8(teamKey.privateKey);
  const apple = createAppleVerifier(
    { clientId: 'app.lyrid', teamId: 'TEAM', keyId: 'KEY', privateKey },
    provider.url
  );
  const google = createGoogleVerifier(
    ['ios-client', 'android-client'],
    `${provider.url}/certs`
  );
  api = await startTestApi({ services: { identities: { apple, google } } });
  return async () => {
    await api.close();
    provider.close();
  };
});
beforeEach(() => provider.failing.clear());

const claimsOf = (name, claims = {}) => ({
  ...ISSUED[name],
  sub: randomUUID(),
  exp: Date.now() / 1000 + 600,
  email: newAddress(),
  email_verified: true,
  ...claims,
});

async function signIn(name, claims = {}, fields = {}) {
  const identity_token = await provider.sign(claimsOf(name, claims));
  return api.guest.post(`/auth/${name}`, { identity_token, ...fields });
}
const phoneOf = ({ body }) => createHttpClient(api.url, body.token);

describe.each(['apple', 'google'])('%s', (name) => {
  it('keys the account on the subject, even when the address changes', async () => {
    const sub = randomUUID();
    const [first, second] = [
      await signIn(name, { sub }),
      await signIn(name, { sub }),
    ];
    expect(second.body.profile).toEqual(first.body.profile);
    expect((await phoneOf(second).get('/me')).status).toBe(200);
  });

  it('makes one account when first sign-ins race', async () => {
    const claims = { sub: randomUUID(), email: newAddress() };
    const answers = await atOnce(4, () => signIn(name, claims));
    expect(new Set(answers.map(({ body }) => body.profile.id)).size).toBe(1);
  });

  it.each([
    ['another issuer', { iss: 'https://example.test' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['a nonce that the phone did not send', { nonce: 'other' }],
  ])('refuses a token with %s', async (_flaw, claims) => {
    expect(await signIn(name, claims)).toMatchObject(
      refusal('invalid_identity')
    );
  });

  it('refuses a token that the provider did not sign', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const forged = [
      await provider.sign(claimsOf(name), privateKey),
      new UnsecuredJWT(claimsOf(name)).encode(),
      'a.b.c',
      'é.é.é',
    ];
    for (const identity_token of forged)
      expect(await signIn(name, {}, { identity_token })).toMatchObject(
        refusal('invalid_identity')
      );
  });

  it('accepts a nonce once', async () => {
    const claims = { sub: randomUUID(), nonce: randomUUID() };
    const attempt = () => signIn(name, claims, { nonce: claims.nonce });
    expect((await attempt()).status).toBe(200);
    expect(await attempt()).toMatchObject(refusal('invalid_identity'));
  });
});

it('takes the name from Google’s token, and from the phone for Apple', async () => {
  expect(
    (await signIn('google', { name: 'Coach' })).body.profile.display_name
  ).toBe('Coach');
  expect(
    (await signIn('apple', {}, { name: ' Studio\nOwner ' })).body.profile
      .display_name
  ).toBe('Studio Owner');
});

it('does not blame the token when the key server is down', async () => {
  provider.failing.add('/down');
  const google = createGoogleVerifier(
    ['android-client'],
    `${provider.url}/down`
  );
  const identity_token = await provider.sign(claimsOf('google'));
  await expect(google.verify({ identity_token })).rejects.toThrow('200 OK');
});

describe('an address', () => {
  it.each([
    ['apple', { email: newAddress(), email_verified: 'true' }],
    ['google', { email: 'Lyrid.Test.Trainee@Gmail.com', hd: undefined }],
    ['google', { email: newAddress(), hd: 'example.com' }],
  ])('that %s vouches for joins its account', async (name, claims) => {
    const user = await api.signIn('free', {
      email: claims.email.toLowerCase(),
    });
    expect((await signIn(name, claims)).body.profile.id).toBe(user.id);
  });

  it.each([
    ['apple', { email_verified: 'false' }],
    ['google', { hd: undefined }],
    ['google', { email_verified: false, hd: 'example.com' }],
  ])('that %s does not vouch for needs a mailed code', async (name, claims) => {
    const email = newAddress();
    expect(await signIn(name, { email, ...claims })).toMatchObject({
      status: 400,
      body: { code: 'email_unconfirmed', email },
    });
  });

  it('that a provider spells in ASCII joins the account at that international domain', async () => {
    const user = await api.signIn('free', { email: 'coach@müller.test' });
    const { body } = await signIn('apple', {
      email: 'coach@xn--mller-kva.test',
    });
    expect(body.profile.id).toBe(user.id);
  });
});

describe('an address that Google does not vouch for', () => {
  let email, sub;
  beforeEach(() => {
    [email, sub] = [newAddress(), randomUUID()];
  });

  const withGoogle = ({ nonce = randomUUID(), code } = {}) =>
    signIn('google', { sub, email, nonce, hd: undefined }, { nonce, code });
  const byMail = async () =>
    api.guest.post('/auth/verify', { code: await mailedCode(api, email) });

  it('starts an account with a code, and then both ways in work', async () => {
    const first = await withGoogle({ code: await mailedCode(api, email) });

    expect((await byMail()).body.profile).toEqual(first.body.profile);
    expect((await withGoogle()).body.profile).toEqual(first.body.profile);
    expect((await phoneOf(first).get('/me')).status).toBe(200);
  });

  it('joins its account with a code', async () => {
    const user = await api.signIn('free', { email });
    const { body } = await withGoogle({ code: await mailedCode(api, email) });
    expect(body.profile.id).toBe(user.id);
  });

  it('receives the shares that waited for it', async () => {
    const coach = await api.signIn('premium');
    await shareFlow(coach, (await createFlow(coach)).id, email);
    const answer = await withGoogle({ code: await mailedCode(api, email) });
    expect(await inboxOf(phoneOf(answer))).toHaveLength(1);
  });

  it('keeps its token good until the right code comes', async () => {
    const nonce = randomUUID();
    await withGoogle({ nonce });
    const code = await mailedCode(api, email);

    expect(await withGoogle({ nonce, code: '0000-0000-0000' })).toMatchObject(
      refusal('invalid_code')
    );
    expect((await withGoogle({ nonce, code })).status).toBe(200);
  });

  it('uses the code up', async () => {
    const code = await mailedCode(api, email);
    await withGoogle({ code });
    expect(await api.guest.post('/auth/verify', { code })).toMatchObject(
      refusal('invalid_code')
    );
  });

  it('is not proved by another address’s code', async () => {
    expect(await withGoogle({ code: await mailedCode(api) })).toMatchObject(
      refusal('invalid_code')
    );
  });

  it('is not proved by the mailbox’s owner opening the link', async () => {
    await withGoogle();
    await byMail();
    expect(await withGoogle()).toMatchObject(refusal('email_unconfirmed'));
  });

  describe('with an account that 1.0.0 started without a code', () => {
    beforeEach(async () => {
      await withGoogle({ code: await mailedCode(api, email) });
      await api.pool.query(
        'UPDATE profiles SET email_confirmed = false WHERE email = $1',
        [email]
      );
    });

    it('signs in, and receives shares only once it is confirmed', async () => {
      const coach = await api.signIn('premium');
      await shareFlow(coach, (await createFlow(coach)).id, email);

      expect(await inboxOf(phoneOf(await withGoogle()))).toEqual([]);
      expect(await inboxOf(phoneOf(await byMail()))).toHaveLength(1);
    });

    it('is shut out by a sign-in by mail, until it brings a code', async () => {
      const claimant = await withGoogle();
      await byMail();
      expect(await phoneOf(claimant).get('/me')).toMatchObject(
        refusal('signed_out')
      );
      expect(await withGoogle()).toMatchObject(refusal('email_unconfirmed'));

      const back = await withGoogle({ code: await mailedCode(api, email) });
      expect(back.body.profile.id).toBe(claimant.body.profile.id);
    });
  });
});

describe('Apple’s refresh token', () => {
  it('is revoked when the account is deleted', async () => {
    const sub = randomUUID();
    await signIn('apple', { sub }, { authorization_code: 'abc' });
    await phoneOf(await signIn('apple', { sub })).delete('/account');

    const revocation = provider.posts.at(-1);
    expect(revocation).toMatchObject({
      path: '/auth/revoke',
      client_id: 'app.lyrid',
      token: 'refresh-abc',
    });
    const { payload } = await jwtVerify(
      revocation.client_secret,
      teamKey.publicKey
    );
    expect(payload).toMatchObject({
      iss: 'TEAM',
      sub: 'app.lyrid',
      aud: ISSUED.apple.iss,
    });
  });

  it.each(['/auth/token', '/auth/revoke'])(
    'stops neither sign-in nor deletion when %s fails',
    async (path) => {
      provider.failing.add(path);
      const phone = phoneOf(
        await signIn('apple', {}, { authorization_code: 'abc' })
      );
      expect((await phone.delete('/account')).status).toBe(204);
    }
  );
});
