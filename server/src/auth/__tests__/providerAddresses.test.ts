import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFlow, inboxOf, shareFlow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { newAddress } from '../../../test/users';
import { mailedCode } from './mailedCode';
import { openProviders } from './providers';

const { api, signIn, phoneOf } = await openProviders();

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
