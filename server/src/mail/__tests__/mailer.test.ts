import { beforeAll, expect, it, vi } from 'vitest';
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

it('locks out nobody who kept trying during an outage', async () => {
  const emails = Array.from({ length: STUDIO }, newAddress);
  const everyoneAsks = (api) =>
    atOnce(STUDIO, (index) => askForLink(api, emails[index]));

  const during = await startImpatientApi(database, { mailMs: 1 });
  during.mailProxy.stall();
  for (let tries = 0; tries < RATES.linksPerAddress.times; tries++)
    await everyoneAsks(during);

  const after = await startImpatientApi(database);
  expect(countStatuses(await everyoneAsks(after))).toEqual({ 204: STUDIO });
});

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
