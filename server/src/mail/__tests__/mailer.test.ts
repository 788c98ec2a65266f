import { beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../../../test/database';
import { refusal } from '../../../test/http';
import { startImpatientApi } from '../../../test/impatientApi';
import { atOnce, countStatuses, PATIENCE } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { RATES } from '../../limits';

const STUDIO = 60;

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
  return database.drop;
});

beforeEach(async () => {
  await database.pool.query('DELETE FROM rate_limits');
});

const askForLink = (api, email = newAddress()) =>
  api.guest.post('/auth/magic-link', { email });

it('mails a whole studio over five connections', async () => {
  const api = await startImpatientApi(database);
  const answers = await atOnce(STUDIO, () => askForLink(api));

  expect(countStatuses(answers)).toEqual({ 204: STUDIO });
  expect(api.mailProxy.opened()).toBeLessThanOrEqual(5);
});

it.each([
  ['drops connections', 'cut'],
  ['goes silent', 'stall'],
])('tells everyone who waits when the mail server %s', async (_, fault) => {
  const api = await startImpatientApi(database, { mailMs: 200 });
  api.mailProxy[fault]();
  for (const answer of await atOnce(20, () => askForLink(api)))
    expect(answer).toMatchObject(refusal('mail_unavailable'));
});

it.each(['linksPerAddress', 'linksPerClient'])(
  'does not count a try during an outage towards %s',
  async (rate) => {
    const api = await startImpatientApi(database);
    const during = await startImpatientApi(database, { mailMs: 1 });
    const email = newAddress();
    await askForLink(api, email);
    await database.pool.query(
      'UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)',
      [rate, RATES[rate].times - 1]
    );

    during.mailProxy.stall();
    await askForLink(during, email);

    expect((await askForLink(api, email)).status).toBe(204);
  }
);

it('sends again once the mail server is back, but not what had failed', async () => {
  const api = await startImpatientApi(database);
  const email = newAddress();
  await askForLink(api);
  api.mailProxy.cut();
  await askForLink(api, email);
  api.mailProxy.mend();

  expect((await askForLink(api, email)).status).toBe(204);
  expect(api.mailbox.mailsTo(email)).toHaveLength(1);
});

it('answers a running sign-in before the server stops', async () => {
  const api = await startImpatientApi(database, { mailMs: 1500 });
  api.mailProxy.stall();
  const answer = askForLink(api);
  await vi.waitUntil(api.mailProxy.opened, PATIENCE);
  await api.stop();

  expect(await answer).toMatchObject(refusal('mail_unavailable'));
});
