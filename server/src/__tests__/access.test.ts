import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../test/api';
import { itemsOf, minutesFromNow, newFlow } from '../../test/flows';
import { createHttpClient, refusal } from '../../test/http';
import { newAddress } from '../../test/users';
import { GOOD_REQUESTS } from './goodRequests';
import { memberOn } from './member';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

// One body that suits every route, since each reads only its own fields.
function call(client, route, ids) {
  const [method, pattern] = route.toLowerCase().split(' ');
  const path = pattern.replace(/:(\w+)/, (_, name) => ids[name]);
  if (method === 'get' || method === 'delete') return client[method](path);
  return client[method](path, {
    ...newFlow({
      title: 'Changed',
      items: itemsOf(api.poses.mermaid),
      updated_at: minutesFromNow(0),
    }),
    theme: 'dark',
    receipt: 'any',
    pose_id: api.poses.mermaid.id,
    status: 'learning',
    recipient_email: newAddress(),
    recipient_emails: [newAddress()],
    ids: [ids.received],
    reply_ids: [ids.reply],
    revision: 1,
    text: 'Lovely',
    name: 'Changed',
    token: randomUUID(),
    platform: 'ios',
  });
}

// A route, then its answer to a free or lapsed owner, then to a premium stranger.
// Routes that delete come last.
const ROUTES = [
  ['GET /me', 200, 200],
  ['PUT /me', 200, 200],
  ['POST /entitlement', 'invalid_receipt', 'invalid_receipt'],
  ['GET /poses', 200, 200],
  ['GET /progress', 200, 200],
  ['PUT /progress', 'premium_required', 200],
  ['GET /log', 200, 200],
  ['GET /log/digests', 200, 200],
  ['GET /log/months?from=2026-03&to=2026-03', 200, 200],
  ['PUT /log/:entry', 'premium_required', 'entry_gone'],
  ['GET /media/:snapshot', 200, 'not_found'],
  ['GET /account/export', 200, 200],
  ['GET /flows', 200, 200],
  ['POST /flows', 'flow_limit', 200],
  ['PUT /flows/:flow', 200, 'flow_gone'],
  ['PUT /flows/:flow/items', 200, 'flow_gone'],
  ['GET /flows/:flow', 200, 'flow_gone'],
  ['GET /flows/:flow/shares', 200, 'flow_gone'],
  ['POST /flows/:flow/shares', 'premium_required', 'flow_gone'],
  ['POST /flows/:flow/shares/batch', 'premium_required', 'flow_gone'],
  ['GET /flows/:flow/link', 200, 'flow_gone'],
  ['PUT /flows/:flow/link', 'premium_required', 'flow_gone'],
  ['GET /links/:joinable', 200, 200],
  ['POST /links/:joinable/join', 200, 200],
  ['GET /flows/:flow/replies', 200, 'flow_gone'],
  ['POST /shares/:received/replies', 200, 'share_gone'],
  ['POST /shares/:sent/replies', 'share_gone', 'share_gone'],
  ['POST /shares/:received/opened', 204, 'share_gone'],
  ['GET /classes', 200, 200],
  ['PUT /classes/:class', 200, 'class_gone'],
  ['GET /inbox', 200, 200],
  ['POST /inbox/seen', 204, 204],
  ['POST /shares/:received/copy', 'flow_limit', 'share_gone'],
  ['GET /blocks', 200, 200],
  ['GET /pushes?wait=false', 200, 200],
  ['POST /device-token', 204, 204],
  ['POST /media', 'invalid_image', 'invalid_image'],
  ['GET /media/:cover', 200, 'not_found'],
  ['POST /shares/:received/report', 204, 'share_gone'],
  ['POST /replies/:reply/report', 204, 'not_found'],
  ['DELETE /log/:entry', 'premium_required', 'entry_gone'],
  ['DELETE /classes/:class', 204, 'class_gone'],
  ['DELETE /flows/:flow/link', 204, 'flow_gone'],
  ['DELETE /pushes/:push', 204, 204],
  ['DELETE /blocks/:block', 204, 'not_found'],
  ['DELETE /shares/:sent', 204, 'share_gone'],
  ['DELETE /shares/:received', 204, 'share_gone'],
  ['DELETE /flows/:flow', 204, 'flow_gone'],
  ['POST /auth/sign-out', 204, 204],
  ['DELETE /account', 204, 204],
];

async function outcomes(newClient, ids) {
  const seen = [];
  for (const [route] of ROUTES) {
    const { status, body } = await call(await newClient(), route, ids);
    seen.push([route, body.code ?? status]);
  }
  return seen;
}

it('covers every route that takes a token', () => {
  const shapeOf = (route) => route.replace(/:\w+|\?.*/g, '');
  const signedIn = Object.keys(GOOD_REQUESTS).filter(
    (route) => !GOOD_REQUESTS[route]({}).open
  );
  expect(new Set(ROUTES.map(([route]) => shapeOf(route)))).toEqual(
    new Set(signedIn.map(shapeOf))
  );
});

it.each([undefined, 'made-up'])(
  'refuses every route with the token %s',
  async (token) => {
    const { ids } = await memberOn(api, 'premium');
    expect(await outcomes(() => createHttpClient(api.url, token), ids)).toEqual(
      ROUTES.map(([route]) => [route, 'signed_out'])
    );
  }
);

it.each(['free', 'lapsed'])(
  'holds a %s user to the plan on every route',
  async (tier) => {
    const { user, ids } = await memberOn(api, tier);
    expect(
      await outcomes(() => api.signIn(tier, { email: user.email }), ids)
    ).toEqual(ROUTES.map(([route, owner]) => [route, owner]));
  }
);

it('lets another user change nothing on any route', async () => {
  const { user, ids } = await memberOn(api, 'premium');
  const paths = [
    '/me',
    '/progress',
    '/log',
    '/flows',
    '/inbox',
    '/blocks',
    '/classes',
    '/pushes?wait=false',
  ];
  const everything = () =>
    Promise.all(paths.map(async (path) => (await user.get(path)).body));
  const before = await everything();

  expect(await outcomes(() => api.signIn('premium'), ids)).toEqual(
    ROUTES.map(([route, , stranger]) => [route, stranger])
  );
  expect(await everything()).toEqual(before);
});

it('lists nothing of one user’s for another', async () => {
  await memberOn(api, 'premium');
  const stranger = await api.signIn('premium');
  for (const path of [
    '/log',
    '/flows',
    '/inbox',
    '/blocks',
    '/classes',
    '/pushes?wait=false',
  ])
    expect(Object.values((await stranger.get(path)).body).flat()).toEqual([]);
});

it.each(['apple', 'google'])(
  'refuses %s sign-in until it is configured',
  async (provider) => {
    expect(
      await api.guest.post(`/auth/${provider}`, { identity_token: 'any' })
    ).toMatchObject(refusal('invalid_identity'));
  }
);
