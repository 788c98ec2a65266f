import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { LANGUAGES } from '@/rules/languages';
import { LIMITS } from '@/rules/limits';
import { THEMES } from '@/rules/schemas/account';
import { FLOW_TYPES } from '@/rules/schemas/flow';
import { DIFFICULTIES } from '@/rules/schemas/pose';
import { STATUSES } from '@/rules/schemas/progress';
import { startTestApi, type TestApi } from '../../../test/api';
import { createBlankDatabase } from '../../../test/database';
import { createFlow, itemsOf, minutesFromNow } from '../../../test/flows';
import { atOnce } from '../../../test/races';
import { mailboxAddress } from '../../auth/address';
import { migrate, requireMigrated } from '../migrate';
import { transaction } from '../query';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  const user = await api.signIn('premium');
  await createFlow(user, {
    items: itemsOf(api.poses.mermaid),
    music_url: 'https://youtu.be/abcdefghijk',
  });
  await user.put('/progress', {
    pose_id: api.poses.mermaid.id,
    note: '',
    updated_at: minutesFromNow(0),
  });
  return api.close;
});

it.each([
  ['profiles', 'display_name', LIMITS.displayName],
  ['profiles', 'email', LIMITS.email],
  ['pose_progress', 'note', LIMITS.note],
  ['flows', 'title', LIMITS.flowTitle],
  ['flows', 'description', LIMITS.flowDescription],
  ['flows', 'music_url', LIMITS.musicLink],
  ['flow_items', 'cue', LIMITS.cue],
])(
  '%s.%s holds %i characters, emoji included, and no more',
  async (table, column, limit) => {
    const write = (length) =>
      api.pool.query(`UPDATE ${table} SET ${column} = $1`, [
        `a@${'🤸'.repeat(length - 2)}`,
      ]);
    expect((await write(limit)).rowCount).toBe(1);
    await expect(write(limit + 1)).rejects.toThrow('check constraint');
  }
);

it('stores an accepted address with any letter that has a case', async () => {
  const addresses = Array.from({ length: 0x20000 }, (_, code) =>
    String.fromCodePoint(code)
  )
    .filter((letter) => /\p{Cased}/u.test(letter))
    .flatMap(
      (letter) => mailboxAddress.safeParse(`a@${letter}.test`).data ?? []
    );
  const { rowCount } = await api.pool.query(
    'SELECT unnest($1::text[])::email_address',
    [addresses]
  );
  expect(addresses).toContain('a@ü.test');
  expect(rowCount).toBe(addresses.length);
});

it('has room for as many items as a flow may hold', async () => {
  const place = (position) =>
    api.pool.query('UPDATE flow_items SET position = $1', [position]);
  expect((await place(LIMITS.flowItems - 1)).rowCount).toBe(1);
  await expect(place(LIMITS.flowItems)).rejects.toThrow('check constraint');
});

it.each([
  ['languages()', LANGUAGES],
  ['enum_range(NULL::theme)', THEMES],
  ['enum_range(NULL::difficulty)', DIFFICULTIES],
  ['enum_range(NULL::pose_status)', STATUSES],
  ['enum_range(NULL::flow_type)', FLOW_TYPES],
])('agrees with the rules on %s', async (expression, values) => {
  const { rows } = await api.pool.query(`SELECT ${expression}::text[] AS list`);
  expect(rows[0].list).toEqual(values);
});

it('is migrated once when two deployments race', async () => {
  const blank = await createBlankDatabase();
  onTestFinished(blank.drop);
  await expect(requireMigrated(blank.url)).rejects.toThrow(
    'npm run db:migrate'
  );

  const runs = await atOnce(2, () => migrate(blank.url));
  expect(runs.filter((applied) => applied.length > 0)).toHaveLength(1);
  await requireMigrated(blank.url);
});

it('undoes a transaction whose connection is cut, and carries on', async () => {
  const cutShort = transaction(api.pool, async (db) => {
    await db.query('DELETE FROM flow_items');
    await db.query('SELECT pg_terminate_backend(pg_backend_pid())');
  });
  await expect(cutShort).rejects.toThrow('terminating connection');
  expect((await api.pool.query('SELECT FROM flow_items')).rowCount).toBe(1);
});
