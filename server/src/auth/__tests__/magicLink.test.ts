import { beforeAll, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { formatSignInCode } from '@/rules/signInCode';
import { startTestApi, type TestApi } from '../../../test/api';
import { createHttpClient, refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { SERVER_LIMITS } from '../../limits';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

async function mailedCode(email = newAddress()) {
  await api.guest.post('/auth/magic-link', { email });
  return api.mailbox.codeFor(email);
}
const verify = (code, language?) =>
  api.guest.post('/auth/verify', { code, language });

describe('a mailed code', () => {
  it('makes a profile at the first sign-in', async () => {
    const { body } = await verify(
      await mailedCode('first.timer@example.com'),
      'pt-BR'
    );
    expect(body.profile).toMatchObject({
      email: 'first.timer@example.com',
      display_name: 'first.timer',
      language: 'pt',
      theme: 'system',
    });
    expect(body.entitlement).toEqual({
      tier: 'free',
      premium: false,
      plan: null,
      expires_at: null,
    });
    const me = await createHttpClient(api.url, body.token).get('/me');
    expect(me.body.profile).toEqual(body.profile);
  });

  it.each(['xx', '\0', '\ud83d'])(
    'starts in English for the language %j',
    async (language) => {
      const { body } = await verify(await mailedCode(), language);
      expect(body.profile.language).toBe('en');
    }
  );

  it('cuts a long address down to a display name', async () => {
    const { body } = await verify(
      await mailedCode(`${'a'.repeat(60)}@example.com`)
    );
    expect(body.profile.display_name).toHaveLength(LIMITS.displayName);
  });

  it('finds the account whatever the case and spacing of the address', async () => {
    const user = await api.signIn('premium');
    await api.guest.post('/auth/magic-link', {
      email: ` ${user.email.toUpperCase()} `,
    });
    const { body } = await verify(api.mailbox.codeFor(user.email), 'de');
    expect(body).toMatchObject({
      profile: { id: user.id, language: 'en' },
      entitlement: { tier: 'premium' },
    });
  });

  it('can be typed in lower case with its dashes', async () => {
    const typed = formatSignInCode(await mailedCode()).toLowerCase();
    expect((await verify(typed)).status).toBe(200);
  });

  it('works once, also when requests race', async () => {
    const code = await mailedCode();
    expect(countStatuses(await atOnce(6, () => verify(code)))).toEqual({
      200: 1,
      400: 5,
    });
  });

  it('makes one account when two codes for a new address race', async () => {
    const email = newAddress();
    const codes = [await mailedCode(email), await mailedCode(email)];
    const [first, second] = await atOnce(2, (index) => verify(codes[index]));
    expect(first.body.profile.id).toBe(second.body.profile.id);
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes is answered with %i', async (minutes, status) => {
    const code = await mailedCode();
    await api.pool.query(
      'UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)',
      [minutes]
    );
    expect((await verify(code)).status).toBe(status);
  });

  it.each(['0000-0000-0000', 'nonsense', ''])('refuses %j', async (code) => {
    expect(await verify(code)).toMatchObject(refusal('invalid_code'));
  });

  it('survives a mail scanner opening its link', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const [, path] = /https:\/\/api\.lyrid\.test(\S+)/.exec(
      api.mailbox.mailsTo(email)[0].text
    );
    expect((await api.guest.get(path)).body).toContain(
      `href="lyrid://sign-in?code=${code}"`
    );
    expect((await verify(code)).status).toBe(200);
  });

  it('is shown for typing in both parts of the mail', async () => {
    const email = newAddress();
    const typed = formatSignInCode(await mailedCode(email));
    const [{ text, html }] = api.mailbox.mailsTo(email);
    expect(text).toContain(typed);
    expect(html).toContain(typed);
  });

  it('is stored only as a hash, as session tokens are', async () => {
    const [code, { token }] = [await mailedCode(), await api.signIn('free')];
    const { rows } = await api.pool.query(
      'SELECT c::text FROM sign_in_codes c UNION SELECT s::text FROM sessions s'
    );
    for (const secret of [code, token]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
      expect(JSON.stringify(rows)).not.toContain(
        Buffer.from(secret).toString('hex')
      );
    }
  });
});

describe('an address', () => {
  const askForLink = (email) => api.guest.post('/auth/magic-link', { email });

  it.each(['a@müller.test', 'a@straße.test', 'a@пример.испытание'])(
    'at an international domain gets its mail and signs in: %s',
    async (email) => {
      const { body } = await verify(await mailedCode(email));
      expect(body.profile.email).toBe(email);
    }
  );

  it.each(['b@MÜLLER.test', 'b@xn--mller-kva.test', 'b@ｍüller.test'])(
    'spelled %s finds the account of its mailbox',
    async (spelling) => {
      const user = await api.signIn('free', { email: 'b@müller.test' });
      await askForLink(spelling);
      const { body } = await verify(api.mailbox.codeFor(user.email));
      expect(body.profile.id).toBe(user.id);
    }
  );

  it('at a domain that cannot exist is refused', async () => {
    expect(await askForLink('a@xn--a.test')).toMatchObject(
      refusal('invalid_email')
    );
  });

  it.each([
    ['5.1.1 No such user', 'invalid_email'],
    ['5.1.2 Domain not found', 'invalid_email'],
    ['5.7.1 Relaying denied', 'mail_unavailable'],
  ])('that the mail server refuses with %j gets %s', async (reason, code) => {
    const email = newAddress();
    api.mailbox.refuse(email, reason);
    expect(await askForLink(email)).toMatchObject(refusal(code));
  });
});

describe('a session', () => {
  const age = (user, interval) =>
    api.pool.query(
      'UPDATE sessions SET expires_at = expires_at - $2::interval WHERE user_id = $1',
      [user.id, interval]
    );
  const expiryOf = async (user) =>
    (
      await api.pool.query(
        'SELECT expires_at FROM sessions WHERE user_id = $1',
        [user.id]
      )
    ).rows[0].expires_at.getTime();

  it('is renewed by use after a month away', async () => {
    const user = await api.signIn('free');
    const fresh = await expiryOf(user);
    await age(user, '31 days');
    expect((await user.get('/me')).status).toBe(200);
    expect(await expiryOf(user)).toBeGreaterThanOrEqual(fresh);
  });

  it('is not written to twice in a day', async () => {
    const user = await api.signIn('free');
    await age(user, '12 hours');
    const before = await expiryOf(user);
    await user.get('/me');
    expect(await expiryOf(user)).toBe(before);
  });

  it('ends when it has long gone unused', async () => {
    const user = await api.signIn('free');
    await age(user, `${SERVER_LIMITS.sessionDays + 1} days`);
    expect(await user.get('/me')).toMatchObject(refusal('signed_out'));
  });

  it('ends at sign-out, on that phone only', async () => {
    const phone = await api.signIn('free');
    const tablet = await api.signIn('free', { email: phone.email });
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phone.get('/me')).toMatchObject(refusal('signed_out'));
    expect((await tablet.get('/me')).status).toBe(200);
  });
});
