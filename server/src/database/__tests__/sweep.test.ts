import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { createFlow, shareFlow } from '../../../test/flows';
import { runWaitingJobs } from '../../../test/jobs';
import { atOnce } from '../../../test/races';
import { sweep } from '../sweep';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  const [coach, student] = await atOnce(2, () => api.signIn('premium'));
  await student.post('/device-token', { token: 'phone', platform: 'ios' });
  await shareFlow(coach, (await createFlow(coach)).id, student.email);
  await api.guest.post('/auth/magic-link', { email: student.email });
  await (await api.signIn('free')).delete('/account');
  await runWaitingJobs(api.pool);
  return api.close;
});

async function rowsAfterSweep(table) {
  await sweep(api.pool);
  return (await api.pool.query(`SELECT FROM ${table}`)).rowCount;
}

it.each([
  ['sign_in_codes', `expires_at = '2020-01-01'`],
  ['rate_limits', 'expire = 0'],
  ['pushes', `created_at = '2020-01-01'`],
  ['share_mails', `created_at = now() - interval '8 days'`],
  ['deleted_sessions', `expires_at = '2020-01-01'`],
  ['sessions', `expires_at = '2020-01-01'`],
])('keeps %s until they expire', async (table, expired) => {
  expect(await rowsAfterSweep(table)).toBeGreaterThan(0);
  await api.pool.query(`UPDATE ${table} SET ${expired}`);
  expect(await rowsAfterSweep(table)).toBe(0);
});

it('keeps a job until it has used up its attempts', async () => {
  const { rows } = await api.pool.query(
    `SELECT id FROM graphile_worker.add_job('unknown')`
  );
  expect(await rowsAfterSweep('graphile_worker.jobs')).toBe(1);
  await api.pool.query('SELECT graphile_worker.permanently_fail_jobs($1)', [
    [rows[0].id],
  ]);
  expect(await rowsAfterSweep('graphile_worker.jobs')).toBe(0);
});
