import fc from 'fast-check';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { STATUSES, type Progress } from '@/rules/schemas/progress';
import { historyOf } from '@/rules/training/history';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

const START = Date.parse('2026-03-09T18:00:00Z');
const edit = (status, second) => ({
  status,
  at: new Date(START + second * 1000).toISOString(),
});
const seesaw = (count, secondOf) =>
  Array.from({ length: count }, (_, n) => edit(STATUSES[n % 2], secondOf(n)));

async function historyAfter(edits) {
  let history;
  for (const { status, at } of edits) {
    const change = { pose_id: api.poses.gazelle.id, status, updated_at: at };
    ({ history } = (await user.put<Progress>('/progress', change)).body);
  }
  return history;
}

it('keeps each change, oldest first, a cleared status too', async () => {
  const edits = [edit('learning', 0), edit('competent', 60), edit(null, 500)];
  expect(await historyAfter(edits)).toEqual(edits);
});

it('counts a status corrected within a minute once', async () => {
  expect(
    await historyAfter([edit('mastered', 0), edit('competent', 59)])
  ).toEqual([edit('competent', 59)]);
});

it('does not count a slip that was taken back', async () => {
  expect(
    await historyAfter([
      edit('learning', 0),
      edit('mastered', 500),
      edit('learning', 505),
    ])
  ).toEqual([edit('learning', 0)]);
});

it('puts a late edit in its place, where it makes a change of the next one', async () => {
  const [first, late, last] = [
    edit('learning', 0),
    edit('competent', 100),
    edit('learning', 200),
  ];
  expect(await historyAfter([first, last, late])).toEqual([first, late, last]);
});

it('keeps the last 50', async () => {
  const edits = seesaw(53, (n) => n * 100);
  expect(await historyAfter(edits)).toEqual(edits.slice(3));
  expect(historyOf(edits)).toEqual(edits.slice(3));
});

it('loses no history to a flood of taps, and does not store them all', async () => {
  const old = [edit('learning', 0), edit('mastered', 100)];
  const flood = seesaw(160, (n) => 1000 + n);
  expect(await historyAfter([...old, ...flood])).toEqual([
    ...old,
    flood.at(-1),
  ]);

  const { rowCount } = await api.pool.query(
    'SELECT jsonb_object_keys(status_edits) FROM pose_progress WHERE user_id = $1',
    [user.id]
  );
  expect(rowCount).toBeLessThan(100);
});

it('gives the phone’s history, in whatever order and however often edits arrive', async () => {
  const edits = fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(null, ...STATUSES), fc.nat(15))
      .map(([status, n]) => edit(status, n * 20)),
    { minLength: 1, maxLength: 7, selector: ({ at }) => at }
  );
  const deliveries = edits.chain((made) =>
    fc.tuple(
      fc.constant(made),
      fc.shuffledSubarray([...made, ...made], { minLength: made.length * 2 })
    )
  );
  await fc.assert(
    fc.asyncProperty(deliveries, async ([made, arrived]) => {
      await api.pool.query('DELETE FROM pose_progress WHERE user_id = $1', [
        user.id,
      ]);
      expect(await historyAfter(arrived)).toEqual(historyOf(made));
    }),
    { seed: 20, numRuns: 25 }
  );
});

it('takes a weaker side without touching the history, which no request can write', async () => {
  const history = await historyAfter([edit('learning', 0)]);
  const { body } = await user.put('/progress', {
    pose_id: api.poses.gazelle.id,
    weak_side: 'left',
    history: [],
    updated_at: edit(null, 100).at,
  });
  expect(body).toMatchObject({
    weak_side: 'left',
    status: 'learning',
    history,
  });
});
