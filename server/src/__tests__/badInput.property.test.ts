import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import english from '@/i18n/locales/en.json';
import { ANSWERS } from '../../test/answers';
import { startTestApi, type TestApi } from '../../test/api';
import { fileForm, minutesFromNow } from '../../test/flows';
import { untilJobsDone } from '../../test/jobs';
import { everythingStored } from '../../test/stored';
import { newAddress } from '../../test/users';
import { issueCode } from '../auth/codes';
import { unsubscribeToken } from '../mail/unsubscribe';
import { GOOD_REQUESTS } from './goodRequests';
import { memberOn } from './member';
import { spoilersOf } from './spoilers';

// Each run tries every kind of fault in every part of the request.
const SEEDED = { seed: 10, numRuns: 3, endOnFailure: true };

const ROUTES = Object.keys(GOOD_REQUESTS);
const NEVER_REFUSING = [
  'GET /health',
  'GET /sign-in',
  'GET /terms',
  'GET /privacy',
  'GET /delete-account',
  'GET /open',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
];
const REFUSING_ON_A_PAGE = [
  'GET /f/:token',
  'GET /unsubscribe/:token',
  'POST /unsubscribe/:token',
];
const REFUSING_IN_JSON = ROUTES.filter(
  (route) => ![...NEVER_REFUSING, ...REFUSING_ON_A_PAGE].includes(route)
);

// These believe anything, so that only the API's own checks can refuse.
const provider = {
  verify: async () => ({
    subject: 'coach',
    email: newAddress(),
    vouched: true,
  }),
};
const receipts = {
  readNotification: async () => [],
  verify: async () => ({
    purchaseId: 'first',
    plan: 'monthly',
    expiresAt: new Date(minutesFromNow(60)),
  }),
};

const served = [];
function noteRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat())
      if (verb !== 'HEAD') served.push(`${verb} ${url}`);
  });
}

let api: TestApi;
let member, stranger;
beforeAll(async () => {
  subscribe('fastify.initialization', noteRoutes);
  api = await startTestApi({
    services: { receipts, identities: { apple: provider, google: provider } },
  });
  unsubscribe('fastify.initialization', noteRoutes);
  [member, stranger] = [await newMember(), await newMember()];
  return api.close;
});

async function newMember() {
  const { user, ids } = await memberOn(api, 'premium');
  const code = await issueCode(api.pool, user.email);
  return {
    ...user,
    ids: {
      ...ids,
      code,
      unsubscribe: await unsubscribeToken(api.pool, 'a'.repeat(32)),
      pose: api.poses.mermaid.id,
    },
  };
}

const goodRequest = (route, { token, ids } = member) => ({
  token,
  ...GOOD_REQUESTS[route](ids),
});

async function send(route, request) {
  const { token, param, secondParam, query = {}, body, file, json } = request;
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(/:\w+/, () => param)
    .replace('/:key', () => `/${secondParam}`);
  const search = Object.entries(query).map((pair) => pair.join('='));
  const answer = await fetch(`${api.url}${path}?${search.join('&')}`, {
    method,
    headers: { authorization: `Bearer ${token}` },
    body: json ?? (file ? fileForm(file) : JSON.stringify(body)),
  });
  return { status: answer.status, text: await answer.text() };
}

async function expectNoChange(act) {
  await untilJobsDone(api.pool);
  const before = await everythingStored(api.pool);
  await act();
  expect(await everythingStored(api.pool)).toEqual(before);
}

function forEachSpoiled(route, check) {
  const good = goodRequest(route);
  const property = fc.asyncProperty(
    fc.tuple(...spoilersOf(route, good)),
    async (parts) => {
      for (const part of parts)
        check(
          await send(route, { ...good, ...part }),
          JSON.stringify(part).slice(0, 500)
        );
    }
  );
  return expectNoChange(async () => {
    // fc.assert would print megabytes of bodies. The check names the one at fault.
    const { errorInstance } = await fc.check(property, SEEDED);
    if (errorInstance) throw errorInstance;
  });
}

it('has a request for every route that the API serves', () => {
  expect(new Set(ROUTES)).toEqual(new Set(served));
});

it('has a schema for the answer of every route', () => {
  expect(new Set(Object.keys(ANSWERS))).toEqual(new Set(served));
});

it('starts from requests that the API accepts', async () => {
  const { email, ids } = await newMember();
  for (const route of ROUTES) {
    const { token } = await api.signIn('premium', { email });
    const { status } = await send(route, goodRequest(route, { token, ids }));
    expect(status, route).toBeOneOf([200, 204]);
  }
});

describe('bad input', () => {
  it.each(REFUSING_IN_JSON)(
    'to %s is clearly refused and changes nothing',
    (route) =>
      forEachSpoiled(route, ({ status, text }, sent) => {
        expect(status, sent).toBeOneOf([400, 401, 404, 413]);
        const { code, message } = JSON.parse(text);
        expect(english.refusals, sent).toHaveProperty([code], message);
      })
  );

  it.each(REFUSING_ON_A_PAGE)('in the token of %s finds nothing', (route) =>
    forEachSpoiled(route, ({ status }, sent) =>
      expect(status, sent).toBeOneOf([400, 404])
    )
  );

  it.each(NEVER_REFUSING)('in a link to %s is passed over', (route) =>
    forEachSpoiled(route, ({ status }, sent) =>
      expect(status, sent).toBeOneOf([200, 204])
    )
  );
});

describe('another user’s id', () => {
  const expectAnswer = (route, request, status) =>
    expectNoChange(async () =>
      expect(await send(route, request)).toMatchObject({ status })
    );

  // A token, unlike an id, is meant to work for whoever has it.
  it.each(
    ROUTES.filter(
      (route) => /:(id|key)/.test(route) && !route.includes(':token')
    )
  )('in the path of %s finds nothing', (route) => {
    const { param } = goodRequest(route, stranger);
    // To this phone the push is gone, which is all that acknowledging asks for.
    const status = route === 'DELETE /pushes/:id' ? 204 : 404;
    return expectAnswer(route, { ...goodRequest(route), param }, status);
  });

  it.each(['POST /flows', 'POST /shares/:id/copy'])(
    'cannot be given to a new flow by %s',
    (route) => {
      const request = goodRequest(route);
      request.body.id = stranger.ids.flow;
      return expectAnswer(route, request, 404);
    }
  );

  it('cannot be given to a new reply', () => {
    const request = goodRequest('POST /shares/:id/replies');
    request.body.id = stranger.ids.reply;
    return expectAnswer('POST /shares/:id/replies', request, 404);
  });

  it('among the shares and replies to mark seen is passed over', () => {
    const { received, sent, reply } = stranger.ids;
    const body = { ids: [received, sent], reply_ids: [reply] };
    return expectAnswer('POST /inbox/seen', { token: member.token, body }, 204);
  });
});
