import { beforeAll, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { formatSignInCode } from '@/rules/signInCode';
import { startTestApi, type TestApi } from '../../../test/api';
import { createHttpClient, refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { mailedCode } from './mailedCode';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const verify = (code, language?) =>
  api.guest.post('/auth/verify', { code, language });

describe('a mailed code', () => {
  it('makes a profile at the first sign-in', async () => {
    const { body } = await verify(
      await mailedCode(api, 'first.timer@example.com'),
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
      const { body } = await verify(await mailedCode(api), language);
      expect(body.profile.language).toBe('en');
    }
  );

  it('cuts a long address down to a display name', async () => {
    const { body } = await verify(
      await mailedCode(api, `${'a'.repeat(60)}@example.com`)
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
    const typed = formatSignInCode(await mailedCode(api)).toLowerCase();
    expect((await verify(typed)).status).toBe(200);
  });

  it('works once, also when requests race', async () => {
    const code = await mailedCode(api);
    expect(countStatuses(await atOnce(6, () => verify(code)))).toEqual({
      200: 1,
      400: 5,
    });
  });

  it('stops working once a newer one was used', async () => {
    const email = newAddress();
    const [earlier, newer] = [
      await mailedCode(api, email),
      await mailedCode(api, email),
    ];
    await verify(newer);
    expect(await verify(earlier)).toMatchObject(refusal('invalid_code'));
  });

  it('outlives the use of an earlier one, and of another address’s', async () => {
    const email = newAddress();
    const [earlier, newer] = [
      await mailedCode(api, email),
      await mailedCode(api, email),
    ];
    const first = await verify(earlier);
    await verify(await mailedCode(api));
    expect((await verify(newer)).body.profile.id).toBe(first.body.profile.id);
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes is answered with %i', async (minutes, status) => {
    const code = await mailedCode(api);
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
    const code = await mailedCode(api, email);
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
    const typed = formatSignInCode(await mailedCode(api, email));
    const [{ text, html }] = api.mailbox.mailsTo(email);
    expect(text).toContain(typed);
    expect(html).toContain(typed);
  });

  it('is stored only as a hash, as session tokens are', async () => {
    const [code, { token }] = [await mailedCode(api), await api.signIn('free')];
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
      const { body } = await verify(await mailedCode(api, email));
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
