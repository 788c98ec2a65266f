import { randomUUID } from 'node:crypto';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { holdForPushes } from '../../../test/activity';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { createFlow, inboxOf, shareFlow } from '../../../test/flows';
import { createHttpClient } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let coach: TestUser, student: TestUser, flow, token;
beforeEach(async () => {
  coach = await api.signIn('premium', { name: 'Coach' });
  student = await api.signIn('free');
  flow = await createFlow(coach);
  token = randomUUID();
  await register(student, token);
});

const register = (phone, token) =>
  phone.post('/device-token', { token, platform: 'android' });
const share = () => shareFlow(coach, flow.id, student.email);
const waitingFor = async (phone) =>
  (await phone.get('/pushes?wait=false')).body.pushes;

describe('a push', () => {
  it('says who shared which flow', async () => {
    const { id } = await share();
    expect(await waitingFor(student)).toEqual([
      {
        id: expect.any(String),
        share_id: id,
        sender_name: 'Coach',
        flow_title: flow.title,
      },
    ]);
  });

  it('waits for each device until that device acknowledges it', async () => {
    const tablet = await api.signIn('free', { email: student.email });
    await register(tablet, randomUUID());
    await share();
    const [push] = await waitingFor(student);
    await tablet.delete(`/pushes/${push.id}`);
    expect(await waitingFor(student)).toEqual([push]);

    await student.delete(`/pushes/${push.id}`);
    expect(await waitingFor(student)).toEqual([]);
    expect(await waitingFor(tablet)).toHaveLength(1);
  });

  it('can be acknowledged twice', async () => {
    await share();
    const [push] = await waitingFor(student);
    expect(
      countStatuses(await atOnce(2, () => student.delete(`/pushes/${push.id}`)))
    ).toEqual({ 204: 2 });
  });

  it('is not sent again when the same flow is shared again', async () => {
    await share();
    await student.delete(`/pushes/${(await waitingFor(student))[0].id}`);
    await share();
    expect(await waitingFor(student)).toEqual([]);
  });

  it('survives a restart', async () => {
    await share();
    await api.restart();
    expect(await waitingFor(student)).toHaveLength(1);
  });

  it.each([
    ['the share is revoked', ({ id }) => coach.delete(`/shares/${id}`)],
    [
      'the share is seen',
      ({ id }) => student.post('/inbox/seen', { ids: [id] }),
    ],
    ['the flow is deleted', () => coach.delete(`/flows/${flow.id}`)],
    ['push is turned off', () => student.put('/me', { push_enabled: false })],
  ])('is dropped for good once %s', async (_event, happen) => {
    await happen(await share());
    expect(await waitingFor(student)).toEqual([]);
    expect(
      (
        await api.pool.query('SELECT FROM pushes WHERE device_token = $1', [
          token,
        ])
      ).rowCount
    ).toBe(0);
  });

  it('is not sent with push off, and the inbox still has the share', async () => {
    await student.put('/me', { push_enabled: false });
    await share();
    await student.put('/me', { push_enabled: true });
    expect(await waitingFor(student)).toEqual([]);
    expect(await inboxOf(student)).toHaveLength(1);
  });

  it('is not sent for a blocked sender', async () => {
    await student.post(`/shares/${(await share()).id}/report`);
    await shareFlow(coach, (await createFlow(coach)).id, student.email);
    expect(await waitingFor(student)).toEqual([]);
  });

  it('takes its share with it when it cannot be sent', async () => {
    const push = { send: () => Promise.reject(new Error('No room')) };
    const failing = await startTestApi({
      database: api.database,
      services: { push },
    });
    onTestFinished(failing.close);
    await expect(
      shareFlow(
        createHttpClient(failing.url, coach.token),
        flow.id,
        student.email
      )
    ).rejects.toThrow('server_error');
    expect(await inboxOf(student)).toEqual([]);
  });
});

describe('a device token', () => {
  it('keeps its pushes when it is posted again', async () => {
    await share();
    await register(student, token);
    expect(await waitingFor(student)).toHaveLength(1);
  });

  it('replaces the session’s last one', async () => {
    expect(
      countStatuses(await atOnce(3, () => register(student, randomUUID())))
    ).toEqual({ 204: 3 });
    await share();
    expect(await waitingFor(student)).toHaveLength(1);
  });

  it('goes at sign-out', async () => {
    await student.post('/auth/sign-out');
    expect(
      (
        await api.pool.query('SELECT FROM device_tokens WHERE token = $1', [
          token,
        ])
      ).rowCount
    ).toBe(0);
  });

  it('brings the next account on that phone nothing meant for the last', async () => {
    await share();
    const next = await api.signIn('free');
    await register(next, token);
    await shareFlow(coach, (await createFlow(coach)).id, student.email);
    const own = await shareFlow(coach, flow.id, next.email);
    expect(await waitingFor(next)).toMatchObject([{ share_id: own.id }]);
  });
});

describe('a held request', () => {
  const hold = (phone) => holdForPushes(api.pool, coach, phone, student.email);
  const secondServer = (env?) => startTestApi({ database: api.database, env });

  it('leaves the only pooled connection free', async () => {
    const other = await secondServer({ DATABASE_POOL_SIZE: '1' });
    onTestFinished(other.close);
    const phone = createHttpClient(other.url, student.token);
    await hold(phone);
    expect((await phone.get('/me')).status).toBe(200);
  });

  it('is answered when the server closes', async () => {
    const other = await secondServer();
    const { pushes } = await hold(createHttpClient(other.url, student.token));
    await other.close();
    expect(await pushes).toEqual([]);
  });
});
