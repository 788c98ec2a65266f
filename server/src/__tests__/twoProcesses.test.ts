import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { holdForPushes } from '../../test/activity';
import { createTestDatabase } from '../../test/database';
import { createFlow, newFlow, shareFlow } from '../../test/flows';
import { createHttpClient, refusal } from '../../test/http';
import { untilJobsDone } from '../../test/jobs';
import { startMailbox } from '../../test/mailbox';
import { startServerProcess } from '../../test/process';
import { atOnce, countStatuses } from '../../test/races';
import { shareWithMany } from '../../test/sharing';
import { newAddress, newAddresses, signInDirectly } from '../../test/users';
import { RATES } from '../limits';

let database, mailbox, servers;
beforeAll(async () => {
  database = await createTestDatabase();
  mailbox = await startMailbox();
  servers = await atOnce(2, () =>
    startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
    })
  );
  return async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await mailbox.close();
    await database.drop();
  };
});

/** Like a load balancer, gives the processes turns. */
const clientOn = (turn, token?) =>
  createHttpClient(servers[turn % 2].url, token);

async function signIn(tier) {
  const { token, profile } = await signInDirectly(database.pool, tier);
  return { email: profile.email, on: (turn) => clientOn(turn, token) };
}

const askForLink = (turn, email, client = '192.0.2.1') =>
  clientOn(turn).post(
    '/auth/magic-link',
    { email },
    { 'x-forwarded-for': client }
  );

it('give a free user one flow between them', async () => {
  const user = await signIn('free');
  const answers = await atOnce(8, (turn) =>
    user.on(turn).post('/flows', newFlow())
  );
  expect(countStatuses(answers)).toEqual({ 200: 1, 403: 7 });
});

it('stop together at a flow’s recipient limit', async () => {
  const coach = await signIn('premium');
  const flow = await createFlow(coach.on(0));
  const answers = await atOnce(LIMITS.recipientsPerFlow + 5, (turn) =>
    coach
      .on(turn)
      .post(`/flows/${flow.id}/shares`, { recipient_email: newAddress() })
  );
  expect(countStatuses(answers)).toEqual({
    200: LIMITS.recipientsPerFlow,
    409: 5,
  });
});

it('count the mails to one address together', async () => {
  const email = newAddress();
  const { times } = RATES.linksPerAddress;
  const answers = await atOnce(times + 3, (turn) => askForLink(turn, email));
  expect(countStatuses(answers)).toEqual({ 204: times, 429: 3 });
});

it('limit the client behind their proxy, and not the proxy', async () => {
  await askForLink(0, newAddress(), '192.0.2.7');
  await database.pool.query(
    `UPDATE rate_limits SET points = $1 WHERE starts_with(key, 'linksPerClient')`,
    [RATES.linksPerClient.times]
  );
  expect(await askForLink(1, newAddress(), '192.0.2.7')).toMatchObject(
    refusal('too_many_requests')
  );
  expect((await askForLink(1, newAddress(), '192.0.2.8')).status).toBe(204);
});

it('wake a phone that waits on one for a share made on the other', async () => {
  const [coach, student] = await atOnce(2, () => signIn('premium'));
  const flow = await createFlow(coach.on(0));
  await student
    .on(0)
    .post('/device-token', { token: randomUUID(), platform: 'ios' });
  const { pushes } = await holdForPushes(
    database.pool,
    coach.on(0),
    student.on(1),
    student.email
  );

  const share = await shareFlow(coach.on(0), flow.id, student.email);
  expect(await pushes).toMatchObject([{ share_id: share.id }]);
});

it('send one push for a share that both are asked to make', async () => {
  const [coach, student] = await atOnce(2, () => signIn('premium'));
  const flow = await createFlow(coach.on(0));
  await student
    .on(0)
    .post('/device-token', { token: randomUUID(), platform: 'ios' });

  await atOnce(4, (turn) => shareFlow(coach.on(turn), flow.id, student.email));
  expect((await student.on(1).get('/pushes')).body.pushes).toHaveLength(1);
});

it('send each invitation once', async () => {
  const coach = await signIn('premium');
  const flow = await createFlow(coach.on(0));
  const emails = newAddresses(12);

  await atOnce(2, (turn) => shareWithMany(coach.on(turn), flow.id, emails));
  await untilJobsDone(database.pool);
  expect(emails.flatMap(mailbox.mailsTo).map(({ to }) => to)).toEqual(emails);
});

it('stop cleanly on SIGTERM', async () => {
  const stopped = servers.map((server) => server.stop('SIGTERM'));
  expect(await Promise.all(stopped)).toEqual([0, 0]);
});
