import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApi } from '@/api/client';
import { STATUSES } from '@/rules/schemas/progress';
import { readSignInCode } from '@/rules/signInCode';
import { createBlankDatabase } from '../../server/test/database';
import { newAddress } from '../../server/test/users';
import { createFakeProviders } from '../fakeIdentity';
import { startDevBackend } from '../server/backend';
import { SAMPLE_FLOWS } from '../server/samples/flows';
import { createSwitches } from '../switches';

let neighbour, databaseName, databaseUrl, backend;

beforeAll(async () => {
  // The backend has to create its own database, beside this one.
  neighbour = await createBlankDatabase();
  const url = new URL(neighbour.url);
  url.pathname += '_dev';
  databaseName = url.pathname.slice(1);
  databaseUrl = url.href;
  backend = await startDevBackend({ databaseUrl });
});

afterAll(async () => {
  await backend?.close();
  await neighbour.pool.query(
    `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`
  );
  await neighbour.drop();
});

const apiAs = (token?) => createApi({ apiUrl: backend.apiUrl, token });

/** Follows redirects and each page's first link until one leads to the app. */
async function followToApp(url) {
  if (url.startsWith(`${backend.previewUrl}/sign-in?`))
    return readSignInCode(url);
  const response = await fetch(url, { redirect: 'manual' });
  const next =
    response.headers.get('location') ??
    /href="(.*?)"/.exec(await response.text())[1];
  return followToApp(new URL(next.replaceAll('&amp;', '&'), url).href);
}

async function signIn(login) {
  const code = await followToApp(backend.loginUrl(login));
  return apiAs((await apiAs().signInWithCode(code, 'en')).token);
}

test.each([
  ['free', 'free'],
  ['premium', 'premium'],
  ['coach', 'premium'],
  ['lapsed', 'lapsed'],
  ['empty-free', 'free'],
  ['empty-premium', 'premium'],
])(
  'the %s login is on the %s tier, with every pose of its sample flows',
  async (login, tier) => {
    const api = await signIn(login);
    const sizes = (flows) =>
      new Map(flows.map(({ title, items }) => [title, items.length]));

    expect((await api.getList('/me')).entitlement.tier).toBe(tier);
    expect(sizes((await api.getList('/flows')).flows)).toEqual(
      sizes(SAMPLE_FLOWS[login] ?? [])
    );
  }
);

test('the premium trainee has every status, notes, favorites, music and a half-read inbox', async () => {
  const api = await signIn('premium');
  const { progress } = await api.getList('/progress');
  const { flows } = await api.getList('/flows');
  const { shares } = await api.inbox();

  expect(progress.map((row) => row.status)).toEqual(
    expect.arrayContaining([...STATUSES])
  );
  expect(progress.some((row) => row.note && row.is_favorite)).toBe(true);
  expect(new Set(flows.map((flow) => flow.music_kind))).toEqual(
    new Set(['spotify', 'youtube', null])
  );
  expect(shares.map((share) => share.seen_at === null)).toEqual([
    true,
    true,
    false,
  ]);
});

test.each(['empty-free', 'empty-premium'])(
  'the %s login has nothing',
  async (login) => {
    const api = await signIn(login);

    expect(await api.getList('/progress')).toEqual({ progress: [] });
    expect(await api.inbox()).toEqual({ shares: [], replies: [] });
  }
);

test('an edit to the sample data survives a restart', async () => {
  const before = await signIn('coach');
  const [flow] = (await before.getList('/flows')).flows;
  await before.put(`/flows/${flow.id}`, {
    description: 'Edited',
    updated_at: new Date().toISOString(),
  });
  const edited = await before.getList('/flows');

  await backend.close();
  backend = await startDevBackend({ databaseUrl });

  expect(edited.flows[0].description).toBe('Edited');
  expect(await (await signIn('coach')).getList('/flows')).toEqual(edited);
});

test('the top mail on the mailbox page signs in whoever asked last', async () => {
  const email = newAddress();
  await apiAs().requestMagicLink(newAddress(), 'en');
  await apiAs().requestMagicLink(` ${email.toUpperCase()}`, 'en');

  const code = await followToApp(backend.mailboxUrl);

  expect((await apiAs().signInWithCode(code, 'en')).profile.email).toBe(email);
});

test('on a phone a sign-in link offers Expo Go and the debug build', async () => {
  const response = await fetch(backend.loginUrl('free'), {
    headers: { 'user-agent': 'Mozilla/5.0 (iPhone)' },
  });
  const page = await response.text();

  expect(page).toMatch(/"exp:\/\/127\.0\.0\.1:\d+\/--\/sign-in\?code=\w{12}"/);
  expect(page).toMatch(/"lyrid:\/\/sign-in\?code=\w{12}"/);
});

test.each(['apple', 'google'])(
  'the %s stand-in returns to one account',
  async (name) => {
    const provider = createFakeProviders(createSwitches())[name];

    const first = await apiAs().signInWithProvider(
      name,
      (await provider.signIn()).proof
    );
    const second = await apiAs().signInWithProvider(
      name,
      (await provider.signIn()).proof
    );

    expect(second.profile).toEqual(first.profile);
  }
);

test('the preview may send and read the headers that a phone does', async () => {
  const { headers } = await fetch(`${backend.apiUrl}/flows`, {
    method: 'OPTIONS',
    headers: {
      origin: backend.previewUrl,
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'authorization,if-none-match',
    },
  });

  expect(headers.get('access-control-allow-headers')).toContain(
    'if-none-match'
  );
  expect(headers.get('access-control-expose-headers')).toBe(
    'lyrid-time, lyrid-account, etag'
  );
});
