import { randomUUID } from 'node:crypto';
import { generateKeyPair, jwtVerify, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { createGoogleVerifier } from '../google';
import { claimsOf, ISSUED, openProviders } from './providers';

const { provider, teamKey, signIn, phoneOf } = await openProviders();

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

it.each([
  ['Google’s token', 'google', { name: 'Head Coach' }, {}],
  ['the phone for Apple', 'apple', {}, { name: ' Head\nCoach ' }],
])('takes the name from %s', async (_source, name, claims, fields) => {
  const { body } = await signIn(name, claims, fields);
  expect(body.profile.display_name).toBe('Head Coach');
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
