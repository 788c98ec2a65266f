import { beforeAll, describe, expect, it } from 'vitest';
import { checkAnswer } from '../../test/answers';
import { startTestApi, type TestApi, type TestUser } from '../../test/api';
import {
  createFlow,
  itemsOf,
  minutesFromNow,
  shareFlow,
} from '../../test/flows';
import { refusal } from '../../test/http';
import { createClass } from '../../test/sharing';
import { newAddresses } from '../../test/users';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const LONG_TEXT = '🤸'.repeat(500);

let user: TestUser, coach: TestUser;
beforeAll(async () => {
  [user, coach] = [await api.signIn('premium'), await api.signIn('premium')];
});

const addFlow = (owner) =>
  createFlow(owner, {
    description: LONG_TEXT,
    items: itemsOf(api.poses.mermaid),
  });

describe.each([
  ['/flows', () => addFlow(user)],
  ['/classes', () => createClass(user, { emails: newAddresses(50) })],
  [
    '/inbox',
    async () => shareFlow(coach, (await addFlow(coach)).id, user.email),
  ],
  [
    '/progress',
    () =>
      user.put('/progress', {
        pose_id: api.poses.mermaid.id,
        note: LONG_TEXT,
        updated_at: minutesFromNow(0),
      }),
  ],
])('GET %s', (path, change) => {
  const known = async () => ({
    'if-none-match': (await user.get(path)).headers.get('etag'),
  });
  beforeAll(() => change());

  it('is gzipped', async () => {
    const { headers } = await user.get(path);
    expect(headers.get('content-encoding')).toBe('gzip');
  });

  it('answers 304 while nothing has changed', async () => {
    expect((await user.get(path, await known())).status).toBe(304);
  });

  it('says no more in a 304 than the phone needs', async () => {
    const { headers } = await user.get(path, await known());
    expect([...headers.keys()]).toEqual(['etag', 'lyrid-time']);
  });

  it('answers in full after a change', async () => {
    const before = await known();
    await change();
    expect((await user.get(path, before)).status).toBe(200);
  });

  it('still needs a session', async () => {
    expect(await api.guest.get(path, await known())).toMatchObject(
      refusal('signed_out')
    );
  });
});

it.each([
  ['an unknown key', (item) => ({ ...item, owner_id: user.id }), 'owner_id'],
  ['a missing key', ({ cue: _cue, ...item }) => item, 'cue'],
])(
  'fails a test whose answer has %s deep inside',
  async (_fault, spoil, key) => {
    const flow = await addFlow(user);
    const body = { flows: [{ ...flow, items: flow.items.map(spoil) }] };
    expect(() => checkAnswer('GET /flows', { status: 200, body })).toThrow(key);
  }
);
