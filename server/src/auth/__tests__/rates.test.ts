import { beforeAll, beforeEach, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { RATES } from '../../limits';

let api: TestApi;
let proxied: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  proxied = await startTestApi({
    database: api.database,
    env: { TRUST_PROXY: '127.0.0.1' },
  });
  return async () => {
    await proxied.close();
    await api.close();
  };
});
beforeEach(async () => {
  await api.pool.query('TRUNCATE rate_limits');
});

const askForLink = (server, email = newAddress(), client = '192.0.2.1') =>
  server.guest.post(
    '/auth/magic-link',
    { email },
    { 'x-forwarded-for': client }
  );

const useUp = (rate) =>
  api.pool.query(
    'UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)',
    [rate, RATES[rate].times]
  );

it('lets a class of 40 sign in from one network', async () => {
  const answers = await atOnce(40, async () => {
    const email = newAddress();
    await askForLink(api, email);
    return api.guest.post('/auth/verify', { code: api.mailbox.codeFor(email) });
  });
  expect(countStatuses(answers)).toEqual({ 200: 40 });
});

it('ignores X-Forwarded-For unless a proxy is configured', async () => {
  await askForLink(api);
  await useUp('linksPerClient');
  expect(await askForLink(api, newAddress(), '192.0.2.2')).toMatchObject(
    refusal('too_many_requests')
  );
});

it.each([
  ['192.0.2.1', '192.0.2.2', 204],
  ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['192.0.2.1', '192.0.2.1:5000', 429],
  ['192.0.2.1:5000', '192.0.2.2:5000', 204],
  ['2001:db8::1', '[2001:db8::1]:5000', 429],
  ['2001:db8::1', '2001:db8::2', 429],
  ['2001:db8::1', '2001:db8:0:1::1', 204],
])(
  'behind a proxy, when %s has used its share, %s gets %i',
  async (first, second, status) => {
    await askForLink(proxied, newAddress(), first);
    await useUp('linksPerClient');
    expect((await askForLink(proxied, newAddress(), second)).status).toBe(
      status
    );
  }
);

it('limits guesses at a code', async () => {
  const guess = () => api.guest.post('/auth/verify', { code: '000000000000' });
  await guess();
  await useUp('signInsPerClient');
  expect(await guess()).toMatchObject(refusal('too_many_requests'));
});
