import { hash, randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  insertFlows,
  minutesFromNow,
  newFlow,
  shareFlow,
  textStep,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { RATES, SERVER_LIMITS } from '../../limits';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const items = ['Intro', 'Drop'].map(textStep);

let user: TestUser, flow;
beforeEach(async () => {
  user = await api.signIn('premium');
  flow = await createFlow(user, { items });
});

const create = (fields?) => user.post('/flows', newFlow(fields));
const setItems = (list) =>
  user.put(`/flows/${flow.id}/items`, {
    items: list,
    updated_at: minutesFromNow(0),
  });

async function copy() {
  const coach = await api.signIn('premium');
  const share = await shareFlow(
    coach,
    (await createFlow(coach, { items })).id,
    user.email
  );
  return user.post(`/shares/${share.id}/copy`, { id: randomUUID() });
}

describe('an account with room for one more flow', () => {
  beforeEach(() =>
    insertFlows(api.pool, user.id, SERVER_LIMITS.flowsPerAccount - 2, 0)
  );

  it('gets one when creates race', async () => {
    expect(countStatuses(await atOnce(4, () => create()))).toEqual({
      200: 1,
      409: 3,
    });
  });

  it('gets no copy after that', async () => {
    await create();
    expect(await copy()).toMatchObject(refusal('too_many_flows'));
  });

  it('has room again after a deletion', async () => {
    await create();
    await user.delete(`/flows/${flow.id}`);
    expect((await create()).status).toBe(200);
  });
});

describe('an account two items past its limit', () => {
  const fullFlows = SERVER_LIMITS.itemsPerAccount / LIMITS.flowItems;
  beforeEach(() => insertFlows(api.pool, user.id, fullFlows, LIMITS.flowItems));

  it('cannot add an item in any way', async () => {
    const answers = [
      await setItems([...items, textStep('Bow')]),
      await create({ items }),
      await copy(),
    ];
    expect(answers).toMatchObject(answers.map(() => refusal('too_many_steps')));
  });

  it('can still edit, short of adding', async () => {
    expect((await setItems(items.toReversed())).status).toBe(200);
    expect((await setItems(items.slice(1))).status).toBe(200);
  });

  it('can fill exactly the room that a deletion makes', async () => {
    const [full] = (
      await api.pool.query(
        'SELECT id FROM flows WHERE owner_id = $1 AND id <> $2',
        [user.id, flow.id]
      )
    ).rows;
    await user.delete(`/flows/${full.id}`);
    const steps = Array.from({ length: LIMITS.flowItems }, () =>
      textStep('Step')
    );
    expect((await setItems(steps)).status).toBe(200);
  });
});

describe('a user whose rate allows one more flow', () => {
  beforeEach(async () => {
    await api.pool.query('UPDATE rate_limits SET points = $1 WHERE key = $2', [
      RATES.newFlowsPerUser.times - 1,
      `newFlowsPerUser:${hash('sha256', user.id)}`,
    ]);
  });

  it('must wait after creating one', async () => {
    await createFlow(user);
    expect(await copy()).toMatchObject(refusal('too_many_requests'));
  });

  it.each([
    ['repeated', () => ({ id: flow.id })],
    ['refused', () => ({ items: [textStep('')] })],
  ])('spends none of it on a %s request', async (_kind, fields) => {
    await create(fields());
    expect((await create()).status).toBe(200);
  });
});
