import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NoAnswer } from '@/rules/refusals';
import { SERVER_TIME_HEADER } from '@/rules/schemas/fields';
import { createApi } from '../client';
import { createTransport } from '../transport';

const FROM_THE_API = { [SERVER_TIME_HEADER]: '2027-01-01T12:00:00.000Z' };

async function serve(answer: RequestListener) {
  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Sends one request to a server that gives this answer. */
async function hear(
  status: number,
  headers: Record<string, string>,
  body: object
) {
  const apiUrl = await serve((_, response) =>
    response.writeHead(status, headers).end(JSON.stringify(body))
  );
  const onSignedOut = vi.fn();
  const { send } = createTransport({ apiUrl, onSignedOut });
  const outcome = await send({ url: '/me' }).catch((error: unknown) => error);
  return { outcome, onSignedOut };
}

test.each([
  [403, 'invalid_request'],
  [408, 'server_error'],
  [429, 'server_error'],
  [503, 'server_error'],
])(
  'a %i with a code from a newer server counts as %s',
  async (status, code) => {
    const { outcome } = await hear(status, FROM_THE_API, { code: 'brand_new' });
    expect(outcome).toMatchObject({ code });
  }
);

test.each([200, 404])(
  'a %i from anything but the API is neither answer nor refusal',
  async (status) => {
    const { outcome } = await hear(status, {}, { code: 'not_found' });
    expect(outcome).toBeInstanceOf(NoAnswer);
  }
);

test('a 401 from anything but the API signs nobody out', async () => {
  const { onSignedOut } = await hear(401, {}, { code: 'signed_out' });
  expect(onSignedOut).not.toHaveBeenCalled();
});

test('a request to a server that hangs is given up', async () => {
  const apiUrl = await serve(() => {});
  const { send } = createTransport({ apiUrl, timeoutMs: 20 });
  await expect(send({ url: '/me' })).rejects.toThrow(NoAnswer);
});

test('a revoke that has timed out is not sent again', async () => {
  const hang = vi.fn();
  const api = createApi({ apiUrl: await serve(hang), timeoutMs: 300 });
  await expect(api.endShare('share')).rejects.toThrow(NoAnswer);
  expect(hang.mock.calls.length).toBeLessThan(2);
});
