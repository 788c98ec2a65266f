import { beforeAll, describe, expect, it } from 'vitest';
import english from '@/i18n/locales/en.json';
import { LANGUAGES } from '@/rules/languages';
import { SERVER_TIME_HEADER } from '@/rules/schemas/fields';
import { startTestApi, type TestApi, type TestUser } from '../../test/api';
import { newFlow } from '../../test/flows';
import { createHttpClient, refusal } from '../../test/http';
import { newAddress } from '../../test/users';
import { SERVER_LIMITS } from '../limits';
import { wordsIn } from '../pages/words';

let api: TestApi;
let user: TestUser;
beforeAll(async () => {
  api = await startTestApi({ env: { LOG_LEVEL: 'debug' } });
  user = await api.signIn('premium');
  return api.close;
});

describe('every answer', () => {
  it.each([
    ['/health', 204],
    ['/flows', 200],
    ['/terms', 200],
    ['/nowhere', 404],
    ['/media/unknown', 404],
    ['/media/%00', 400],
    ['/media/%zz', 400],
    ['/flows/not-an-id/shares', 400],
  ])('has the server’s time and is not cached: %s', async (path, expected) => {
    const { status, headers } = await user.get(path);
    expect(status).toBe(expected);
    expect(headers.get(SERVER_TIME_HEADER)).toMatch(
      /^[\d-]{10}T[\d:]{8}\.\d{3}Z$/
    );
    expect(headers.get('cache-control')).toBe('no-store');
  });

  it('that refuses has a code and its English words', async () => {
    expect((await api.guest.get('/me')).body).toEqual({
      code: 'signed_out',
      message: english.refusals.signed_out,
    });
  });
});

describe('a body', () => {
  it.each([
    ['missing', 'invalid_request', undefined],
    [
      'a flood of empty items',
      'too_many_items',
      newFlow({ items: Array.from({ length: 300_000 }, () => ({})) }),
    ],
    [
      'too large',
      'too_large',
      newFlow({ description: 'a'.repeat(SERVER_LIMITS.bodyBytes) }),
    ],
  ])('that is %s is refused with %s', async (_kind, code, body) => {
    expect(await user.post('/flows', body)).toMatchObject(refusal(code));
  });

  it.each([
    ['/auth/magic-link', 'email', 'invalid_email'],
    ['/flows', 'title', 'title_too_long'],
  ])(
    'for %s with a flood of accents in its %s does not hang the server',
    async (path, field, code) => {
      const flood = `a${'\u0301\u0323'.repeat(260_000)}`;
      expect(await user.post(path, newFlow({ [field]: flood }))).toMatchObject(
        refusal(code)
      );
    }
  );

  it('that is a flood of wrong ids is refused', async () => {
    const ids = Array.from({ length: 500_000 }, () => 1);
    expect(await user.post('/inbox/seen', { ids })).toMatchObject(
      refusal('too_large')
    );
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'may be empty as %s where none is needed',
    async (type) => {
      const phone = await api.signIn('free');
      expect(
        (await phone.post('/auth/sign-out', '', { 'content-type': type }))
          .status
      ).toBe(204);
    }
  );
});

describe('the log', () => {
  it('holds no token, code or address', async () => {
    const email = newAddress();
    await api.guest.post('/auth/magic-link', { email });
    const code = api.mailbox.codeFor(email);
    for (const path of ['/sign-in', '/sign-in/unknown', '/%zz'])
      await api.guest.get(`${path}?code=${code}`);
    const { token } = (await api.guest.post('/auth/verify', { code })).body;
    await createHttpClient(api.url, token).get('/me');

    const log = api.logs.join('');
    expect(log).toContain('/auth/verify');
    for (const secret of [code, token, email])
      expect(log).not.toContain(secret);
  });

  it('has the cause of a failure, without the row, and the answer has neither', async () => {
    await api.pool.query(
      `ALTER TABLE flows ADD CONSTRAINT surprise CHECK (type <> 'routine')`
    );
    const { body } = await user.post(
      '/flows',
      newFlow({ type: 'routine', title: 'Private words' })
    );
    expect(body).toEqual({
      code: 'server_error',
      message: english.refusals.server_error,
    });
    expect(api.logs.join('')).toContain('surprise');
    expect(api.logs.join('')).not.toContain('Private words');
  });
});

describe('the version', () => {
  it('is what staff set for each platform', async () => {
    await api.pool.query(
      `UPDATE app_versions SET latest = '1.10.0' WHERE platform = 'android'`
    );
    expect((await api.guest.get('/version?platform=android')).body).toEqual({
      latest: '1.10.0',
      min_supported: '1.0.0',
      store_url: 'https://play.google.com/store/apps/details?id=app.lyrid',
    });
    expect((await api.guest.get('/version?platform=ios')).body.latest).toBe(
      '1.0.0'
    );
  });

  it('must have three numbers', async () => {
    await expect(
      api.pool.query(`UPDATE app_versions SET latest = '1.2'`)
    ).rejects.toThrow('semver');
  });

  it('cannot require a version that is not out', async () => {
    await expect(
      api.pool.query(`UPDATE app_versions SET min_supported = '2.0.0'`)
    ).rejects.toThrow('latest_is_at_least_min_supported');
  });

  it('is refused for an unknown platform', async () => {
    expect(await api.guest.get('/version?platform=web')).toMatchObject(
      refusal('invalid_request')
    );
  });
});

describe('the pages', () => {
  it.each(LANGUAGES)('are whole in %s', async (language) => {
    for (const path of ['/terms', '/privacy', '/delete-account']) {
      const { body } = await api.guest.get(`${path}?lang=${language}`);
      expect(body).toContain('href="mailto:hello@lyrid.test"');
      expect(body).not.toContain('undefined');
    }
  });

  it.each(LANGUAGES)('are led to by a sign-in mail in %s', async (language) => {
    const email = newAddress();
    await api.guest.post('/auth/magic-link', { email, language });
    expect(api.mailbox.mailsTo(email)).toMatchObject([
      {
        subject: wordsIn(language)('mail.subject'),
        text: expect.stringContaining(`&lang=${language}`),
      },
    ]);
  });

  it.each([
    ['?lang=el', 'de', 'el'],
    ['', 'ja,pt-BR;q=0.9,en;q=0.8', 'pt'],
    ['?lang=xx&lang=yy', '*', 'en'],
  ])(
    'with %j and Accept-Language %s are in %s',
    async (query, accepted, language) => {
      const { body } = await api.guest.get(`/sign-in${query}`, {
        'accept-language': accepted,
      });
      expect(body).toContain(`<html lang="${language}">`);
    }
  );

  it('show the code for typing', async () => {
    expect((await api.guest.get('/sign-in?code=7k2m9xq4b8td')).body).toContain(
      '7K2M-9XQ4-B8TD'
    );
  });

  it('say that a mangled link is incomplete, and never repeat it', async () => {
    const { body } = await api.guest.get('/sign-in?code="><script>');
    expect(body).toContain(english.signInPage.broken);
    expect(body).not.toContain('script');
  });
});
