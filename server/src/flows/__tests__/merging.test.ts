import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  itemsOf,
  minutesFromNow,
  textStep,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

const [FIRST, SECOND, THIRD] = [-30, -20, -10].map(minutesFromNow);
const [a, b, c, x, y] = ['a', 'b', 'c', 'x', 'y'].map(textStep);
const START = [a, b, c];

let user: TestUser, flow;
beforeEach(async () => {
  user = await api.signIn('premium');
  flow = await createFlow(user, { items: START });
});

const send = (body) => user.put(`/flows/${flow.id}`, body);
const merge = async (updated_at, items, base_items = START) =>
  (await send({ updated_at, items, base_items })).body;
const replace = async (updated_at, items) =>
  (await send({ updated_at, items })).body;
const labels = ({ items }) => items.map(({ label }) => label).join('');
const cued = (cue) => [{ ...a, cue }, b, c];

describe('edits of different things', () => {
  it('both stay, also when the older arrives last', async () => {
    await merge(SECOND, cued('Slowly'));
    expect(await merge(FIRST, [...START, x])).toMatchObject({
      items: [...cued('Slowly'), x],
      updated_at: SECOND,
    });
  });

  it('are merged on the route for items too', async () => {
    await merge(FIRST, [...START, x]);
    const { body } = await user.put(`/flows/${flow.id}/items`, {
      base_items: START,
      items: [c, b],
      updated_at: SECOND,
    });
    expect(labels(body)).toBe('cbx');
  });

  it('both stay within one item', async () => {
    await merge(SECOND, cued('Slowly'));
    const { items } = await merge(FIRST, [{ ...a, seconds: 8 }, b, c]);
    expect(items[0]).toMatchObject({ cue: 'Slowly', seconds: 8 });
  });

  it('all stay when they race', async () => {
    await atOnce(8, () => merge(FIRST, [...START, textStep('+')]));
    expect(labels((await flowsOf(user))[0])).toBe('abc++++++++');
  });

  it('leave alone a field that the edited item leaves out', async () => {
    await merge(FIRST, cued('Slowly'));
    const { items } = await merge(
      SECOND,
      [{ id: a.id, pose_id: null }],
      cued('Slowly')
    );
    expect(items).toMatchObject([{ label: 'a', cue: 'Slowly' }]);
  });
});

describe('in a clash', () => {
  it('the later cue wins when it arrives first', async () => {
    const later = await merge(SECOND, cued('Later'));
    expect(await merge(FIRST, cued('Earlier'))).toEqual(later);
  });

  it('the later cue wins, whatever else was edited since', async () => {
    await merge(FIRST, cued('Earlier'));
    await merge(THIRD, [c, b, { ...a, side: 'left' }]);
    expect((await merge(SECOND, cued('Later'))).items[2].cue).toBe('Later');
  });

  it('the later order wins when it arrives first', async () => {
    await merge(SECOND, [c, b, a]);
    expect(labels(await merge(FIRST, [b, a, c]))).toBe('cba');
  });

  it('the later order wins, whatever else was edited since', async () => {
    await merge(FIRST, [b, a, c]);
    await merge(THIRD, cued('Slowly'));
    expect(labels(await merge(SECOND, [c, b, a]))).toBe('cba');
  });

  it('an edit without a base counts too', async () => {
    const later = await replace(SECOND, cued('Later'));
    expect(await merge(FIRST, cued('Earlier'))).toEqual(later);
  });
});

describe('a removed item', () => {
  it('stays away when its addition is repeated with a later stamp', async () => {
    await merge(THIRD, [...START, x]);
    await merge(FIRST, START, [...START, x]);
    expect(labels(await merge(THIRD, [...START, x]))).toBe('abc');
  });

  it('stays away when an edit without a base removed it', async () => {
    await merge(FIRST, [...START, x]);
    await replace(SECOND, START);
    expect(labels(await merge(FIRST, [...START, x]))).toBe('abc');
  });

  it('stays away when a later edit gives it a cue', async () => {
    await merge(FIRST, [b, c]);
    expect(labels(await merge(SECOND, cued('Slowly')))).toBe('bc');
  });

  it('returns in a later list that has no base', async () => {
    await merge(FIRST, [b, c]);
    expect(labels(await replace(SECOND, START))).toBe('abc');
  });
});

it('changes nothing for a late repeat', async () => {
  const items = [c, { ...a, cue: 'First' }, x];
  await merge(FIRST, items);
  const latest = await merge(
    SECOND,
    [{ ...a, cue: 'Second' }, y, { ...x, seconds: 5 }, c],
    items
  );
  expect(await merge(FIRST, items)).toEqual(latest);
});

describe('a merge past the limit of items', () => {
  const filling = Array.from({ length: LIMITS.flowItems - START.length }, () =>
    textStep('.')
  );
  const full = [...START, ...filling];
  const oneMore = {
    title: 'Longer',
    base_items: START,
    items: [...START, x],
    updated_at: SECOND,
  };

  it('is refused, and changes nothing', async () => {
    const before = await merge(FIRST, full);
    expect(await send(oneMore)).toMatchObject(refusal('too_many_items'));
    expect(await flowsOf(user)).toEqual([before]);
  });

  it('is taken once there is room', async () => {
    await merge(FIRST, full);
    await send(oneMore);
    await merge(THIRD, START, full);
    expect(labels((await send(oneMore)).body)).toBe('abcx');
  });
});

describe('after Premium has lapsed', () => {
  let withGazelle;
  beforeEach(async () => {
    withGazelle = [...START, ...itemsOf(api.poses.gazelle)];
    await merge(FIRST, withGazelle);
    await api.setTier(user.id, 'lapsed');
  });

  it('an edit may still name a locked pose that was removed since', async () => {
    await merge(SECOND, START, withGazelle);
    expect(labels(await merge(THIRD, [...withGazelle, x], withGazelle))).toBe(
      'abcx'
    );
  });

  it('a merge cannot add a second one of a locked pose', async () => {
    const items = [...START, ...itemsOf(api.poses.gazelle)];
    expect(await merge(SECOND, items)).toMatchObject({ code: 'premium_pose' });
  });
});
