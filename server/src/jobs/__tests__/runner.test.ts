import { beforeAll, expect, it, vi } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../../../test/database';
import { createFlow, shareFlow } from '../../../test/flows';
import { NEVER_MS, startImpatientApi } from '../../../test/impatientApi';
import { runWaitingJobs, untilJobsDone } from '../../../test/jobs';
import { PATIENCE } from '../../../test/races';
import { newAddress } from '../../../test/users';

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
  return database.drop;
});

const jobsWhere = async (condition) =>
  (
    await database.pool.query(
      `SELECT * FROM graphile_worker.jobs WHERE ${condition}`
    )
  ).rows;
const untilJob = (condition) =>
  vi.waitUntil(async () => (await jobsWhere(condition))[0], PATIENCE);

async function invite({ user }, email = newAddress()) {
  await untilJobsDone(database.pool);
  return shareFlow(user, (await createFlow(user)).id, email);
}

it('only delays mail while the mail server is away', async () => {
  const api = await startImpatientApi(database);
  api.mailProxy.cut();
  const { recipient_email } = await invite(api);
  await untilJob('last_error IS NOT NULL');

  api.mailProxy.mend();
  await runWaitingJobs(database.pool);
  expect(api.mailbox.mailsTo(recipient_email)).toHaveLength(1);
});

it('sends nothing for a share that was revoked during the outage', async () => {
  const during = await startImpatientApi(database, { mailMs: 1 });
  during.mailProxy.stall();
  const { id } = await invite(during);
  await untilJob('last_error IS NOT NULL');
  await during.user.delete(`/shares/${id}`);
  await during.stop();

  const after = await startImpatientApi(database);
  await runWaitingJobs(database.pool);
  expect(after.mailbox.mails).toEqual([]);
});

it('hands a stalled mail on to the next process when it stops', async () => {
  const api = await startImpatientApi(database, { mailMs: NEVER_MS });
  api.mailProxy.stall();
  const { recipient_email } = await invite(api);
  await untilJob('locked_at IS NOT NULL');
  const stopped = api.stop();
  api.mailProxy.cut();
  await stopped;

  const next = await startImpatientApi(database);
  await runWaitingJobs(database.pool);
  expect(next.mailbox.mailsTo(recipient_email)).toHaveLength(1);
});

it('goes on after its database connections were cut', async () => {
  const api = await startImpatientApi(database);
  await invite(api);
  await untilJobsDone(database.pool);
  api.databaseProxy.cut();
  api.databaseProxy.mend();
  await vi.waitUntil(
    async () => (await api.guest.get('/health')).status === 204,
    PATIENCE
  );

  const { recipient_email } = await invite(api);
  await untilJobsDone(database.pool);
  expect(api.mailbox.mailsTo(recipient_email)).toHaveLength(1);
});

it('sweeps when it starts', async () => {
  await database.pool.query(`INSERT INTO rate_limits VALUES ('old', 1, 0)`);
  await startImpatientApi(database);
  await vi.waitFor(async () => {
    const left = await database.pool.query(
      `SELECT FROM rate_limits WHERE key = 'old'`
    );
    expect(left.rowCount).toBe(0);
  }, PATIENCE);
});

it('says why a mail failed, without its address', async () => {
  const api = await startImpatientApi(database);
  const email = newAddress();
  api.mailbox.refuse(email, `5.7.1 <${email}>: Relay access denied`);
  await invite(api, email);
  const { last_error } = await untilJob('last_error IS NOT NULL');

  for (const text of [last_error, api.logs.join()]) {
    expect(text).toContain('Relay access denied');
    expect(text).not.toContain(email);
  }
});
