import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NoAnswer, Refusal } from '@/rules/refusals';
import { phoneShelf } from '@/storage/shelf';
import { errorLog } from '../../reportError';
import { createReceiver } from '../receiver';
import { disk, moveApp, resetPhone } from './fakePhone';

vi.mock('react-native', async () => (await import('./fakePhone')).reactNative);
vi.mock('expo-crypto', () => import('node:crypto'));

// A scripted API, to order failures exactly. push.test.ts uses the real server.
let waiting, api, receiver, show;

const launch = () => createReceiver(phoneShelf(disk), async () => api);
const shownIds = () => show.mock.calls.map(([push]) => push.id);

beforeEach(async () => {
  vi.useFakeTimers();
  waiting = new Set(['first', 'second']);
  api = {
    pushes: vi.fn(async (wait, signal) => {
      if (wait && waiting.size === 0)
        await new Promise((_, fail) =>
          signal.addEventListener('abort', () => fail(new NoAnswer()))
        );
      return { pushes: [...waiting].map((id) => ({ id })) };
    }),
    acknowledgePush: vi.fn(async (id) => waiting.delete(id)),
  };
  show = vi.fn();
  receiver = launch();
  await receiver.token();
});

afterEach(() => {
  resetPhone();
  vi.useRealTimers();
});

test('pushes are shown in order, each before it is acknowledged', async () => {
  show.mockImplementation(({ id }) => expect(waiting).toContain(id));

  await receiver.check(show);

  expect(shownIds()).toEqual(['first', 'second']);
  expect(waiting.size).toBe(0);
});

test('a lost acknowledgement is repeated after a restart, and the push is not', async () => {
  api.acknowledgePush.mockRejectedValueOnce(new NoAnswer('offline'));
  await expect(receiver.check(show)).rejects.toThrow('offline');

  await launch().check(show);

  expect(shownIds()).toEqual(['first', 'second']);
  expect(waiting.size).toBe(0);
});

test('a push that could not be shown is shown at the next check', async () => {
  const broken = () => Promise.reject(new Error('no tray'));
  await expect(receiver.check(broken)).rejects.toThrow('no tray');

  await receiver.check(show);

  expect(shownIds()).toEqual(['first', 'second']);
});

test('opening the app during a background check shows each push once', async () => {
  const check = receiver.check(show);
  receiver.onReceive(show);
  await check;
  await vi.runAllTimersAsync();

  expect(shownIds()).toEqual(['first', 'second']);
});

test('an answer that arrives after sign-out is not shown', async () => {
  api.pushes.mockImplementationOnce(async () => {
    await receiver.forget();
    return { pushes: [{ id: 'first' }] };
  });

  await receiver.check(show);

  expect(show).not.toHaveBeenCalled();
  expect(api.acknowledgePush).not.toHaveBeenCalled();
});

test('without a token the server is not asked', async () => {
  await receiver.forget();

  await launch().check(show);

  expect(api.pushes).not.toHaveBeenCalled();
});

test('the token survives a restart', async () => {
  expect(await launch().token()).toBe(await receiver.token());
});

test('the next person gets one new token, however many ask at once', async () => {
  const old = await receiver.token();
  await receiver.forget();

  const [one, other] = await Promise.all([receiver.token(), receiver.token()]);

  expect(one).toBe(other);
  expect(one).not.toBe(old);
});

test('every subscriber hears each push', async () => {
  const other = vi.fn();
  receiver.onReceive(show);
  receiver.onReceive(other);
  await vi.runAllTimersAsync();

  expect(shownIds()).toEqual(['first', 'second']);
  expect(other.mock.calls).toEqual(show.mock.calls);
});

test.each([
  ['the app goes to the background', () => moveApp('background')],
  ['the last subscriber leaves', (unsubscribe) => unsubscribe()],
  ['the user signs out', () => receiver.forget()],
])('the held request ends for good when %s', async (_, stop) => {
  waiting.clear();
  const unsubscribe = receiver.onReceive(show);
  await vi.runAllTimersAsync();

  await stop(unsubscribe);
  await vi.runAllTimersAsync();

  expect(api.pushes.mock.calls.map(([, signal]) => signal.aborted)).toEqual([
    true,
  ]);
});

test('an app launched in the background listens only once it is in front', async () => {
  moveApp('background');
  receiver.onReceive(show);
  await vi.runAllTimersAsync();
  expect(api.pushes).not.toHaveBeenCalled();

  moveApp('active');
  await vi.runAllTimersAsync();

  expect(shownIds()).toEqual(['first', 'second']);
});

test.each([
  ['fails', () => Promise.reject(new NoAnswer('offline'))],
  ['answers at once with nothing', async () => ({ pushes: [] })],
])('a server that %s is asked less and less often', async (_, answer) => {
  api.pushes.mockImplementation(answer);
  receiver.onReceive(show);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(api.pushes.mock.calls.length).toBeGreaterThan(4);
  expect(api.pushes.mock.calls.length).toBeLessThan(10);
});

test('a change to the inbox is told again until it has been fetched', async () => {
  api.pushes.mockImplementation((_wait, _signal, cursor) =>
    cursor === 'new'
      ? new Promise(() => {})
      : Promise.resolve({ pushes: [], inbox: 'new' })
  );
  const fetchInbox = vi.fn().mockRejectedValueOnce(new NoAnswer());

  receiver.onInboxChange(fetchInbox);
  await vi.runAllTimersAsync();

  expect(fetchInbox).toHaveBeenCalledTimes(2);
});

test('an ended session has the account ask the server too', async () => {
  api.pushes.mockRejectedValueOnce(new Refusal('signed_out'));
  const fetchInbox = vi.fn();

  receiver.onInboxChange(fetchInbox);
  await vi.runAllTimersAsync();

  expect(fetchInbox).toHaveBeenCalledTimes(1);
});

test('neither having no signal nor leaving the app is reported as an error', async () => {
  api.pushes.mockRejectedValueOnce(new NoAnswer('offline'));
  receiver.onReceive(show);
  await vi.runAllTimersAsync();

  moveApp('background');
  await vi.runAllTimersAsync();

  expect(errorLog.getState()).toEqual([]);
});

test('pushes arrive within half a minute of a long outage ending', async () => {
  api.pushes.mockRejectedValue(new NoAnswer('offline'));
  receiver.onReceive(show);
  await vi.advanceTimersByTimeAsync(3_600_000);

  api.pushes.mockReset();
  await vi.advanceTimersByTimeAsync(30_000);

  expect(shownIds()).toEqual(['first', 'second']);
});
