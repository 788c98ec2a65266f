import { expect, it } from 'vitest';
import { minutesFromNow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { createEntry } from '../../../test/log';
import { beforeEachInStudio } from '../../../test/studio';

let api, user;
beforeEachInStudio((studio) => ({ api, coach: user } = studio));

const digestsOf = async (owner) =>
  (await owner.get('/log/digests')).body.digests;
const monthsOf = async (owner, from, to) =>
  (await owner.get(`/log/months?from=${from}&to=${to}`)).body.months;

it('gives the asked months whole, each in order and with its digest', async () => {
  const logOn = (day) => createEntry(user, { day });
  await logOn('2026-01-31');
  const first = await logOn('2026-02-01');
  const second = await logOn('2026-02-02');
  const last = await logOn('2026-04-30');
  await logOn('2026-05-01');

  const digests = await digestsOf(user);
  expect(await monthsOf(user, '2026-02', '2026-04')).toEqual({
    '2026-02': { digest: digests['2026-02'], entries: [second, first] },
    '2026-04': { digest: digests['2026-04'], entries: [last] },
  });
});

it.each([
  ['a new entry', () => createEntry(user, { day: '2026-03-10' })],
  ['a deletion', (id) => user.delete(`/log/${id}`)],
  [
    'an edit that is older than the entry',
    (id) =>
      user.put(`/log/${id}`, { note: 'Hips', updated_at: minutesFromNow(-90) }),
  ],
  [
    'an edit by staff',
    (id) =>
      api.pool.query(`UPDATE log_entries SET note = 'x' WHERE id = $1`, [id]),
  ],
])('changes only its own month’s digest for %s', async (_what, change) => {
  await createEntry(user, { day: '2026-02-09' });
  await createEntry(user, { day: '2026-03-02' });
  const { id } = await createEntry(user, { day: '2026-03-09' });
  const before = await digestsOf(user);
  await change(id);

  expect(await digestsOf(user)).toEqual({
    '2026-02': before['2026-02'],
    '2026-03': expect.not.stringMatching(before['2026-03']),
  });
});

it('tells nothing of another user’s months', async () => {
  await createEntry(user, { day: '2026-03-09' });
  const stranger = await api.signIn('premium');
  expect([
    await digestsOf(stranger),
    await monthsOf(stranger, '2026-03', '2026-03'),
  ]).toEqual([{}, {}]);
});

it.each(['', '?from=2026-03', '?from=2026-03&to=2026-13'])(
  'refuses the range "%s"',
  async (range) => {
    expect(await user.get(`/log/months${range}`)).toMatchObject(
      refusal('invalid_request')
    );
  }
);
