import { beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { RATES } from '../../limits';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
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

it.each(['none', '10.0.0.0/8'])(
  'ignores X-Forwarded-For from loopback when TRUST_PROXY is %s',
  async (TRUST_PROXY) => {
    const wary = await startTestApi({
      database: api.database,
      env: { TRUST_PROXY },
    });
    onTestFinished(wary.close);
    await askForLink(wary);
    await useUp('linksPerClient');
    expect(await askForLink(wary, newAddress(), '192.0.2.2')).toMatchObject(
      refusal('too_many_requests')
    );
  }
);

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
  'behind a proxy on this machine, when %s has used its share, %s gets %i',
  async (first, second, status) => {
    await askForLink(api, newAddress(), first);
    await useUp('linksPerClient');
    expect((await askForLink(api, newAddress(), second)).status).toBe(status);
  }
);

it('limits guesses at a code', async () => {
  const guess = () => api.guest.post('/auth/verify', { code: '000000000000' });
  await guess();
  await useUp('signInsPerClient');
  expect(await guess()).toMatchObject(refusal('too_many_requests'));
});
