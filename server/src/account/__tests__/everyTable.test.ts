import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { createFlow, itemsOf, minutesFromNow } from '../../../test/flows';
import { runWaitingJobs } from '../../../test/jobs';
import { everythingStored } from '../../../test/stored';
import { memberOn } from '../../__tests__/member';

// A new table belongs here only if it holds nothing that names a user. Otherwise, have memberOn fill it.
const OUTLASTING_ACCOUNTS = [
  'app_versions',
  'deleted_sessions',
  'loaded_poses',
  'copy_secret',
  'mail_secret',
  'media',
  'migrations',
  'poses',
  'purchases',
  'rate_limits',
  'share_mails',
  'unsubscribes',
  'withdrawals',
];

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

async function tablesThatAre(state) {
  const { rows } = await api.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [OUTLASTING_ACCOUNTS]
  );
  const tables = [];
  for (const { tablename } of rows) {
    const { rowCount } = await api.pool.query(`SELECT FROM ${tablename}`);
    if (state === (rowCount ? 'filled' : 'empty')) tables.push(tablename);
  }
  return tables;
}

async function useEverything() {
  const { user } = await memberOn(api, 'premium');
  const { mermaid } = api.poses;
  await createFlow(user, { items: itemsOf(mermaid) });
  await user.put('/progress', {
    pose_id: mermaid.id,
    status: 'learning',
    updated_at: minutesFromNow(0),
  });
  await api.guest.post('/auth/magic-link', { email: user.email });
  await api.pool.query(
    `INSERT INTO identities VALUES ('google', 'subject', $1)`,
    [user.id]
  );
  await api.pool.query(
    `WITH waiting AS (INSERT INTO unconfirmed_receipts VALUES ($1, 'receipt'))
     INSERT INTO purchases (id, plan, paid_at, user_id) VALUES ('bought', 'yearly', now(), $1)`,
    [user.id]
  );
  await runWaitingJobs(api.pool);
}

it('deleting accounts forgets no table', async () => {
  await useEverything();
  expect(await tablesThatAre('empty')).toEqual([]);

  const { rows: users } = await api.pool.query(
    'SELECT id, email FROM profiles'
  );
  for (const { id, email } of users) {
    await (await api.signIn('premium', { email })).delete('/account');
    const stored = await everythingStored(api.pool);
    expect(stored).not.toContain(id);
    expect(stored).not.toContain(email);
  }
  expect(await tablesThatAre('filled')).toEqual([]);
});
