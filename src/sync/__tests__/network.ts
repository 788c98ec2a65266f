import { once } from 'node:events';
import {
  Agent,
  createServer,
  request as httpRequest,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { REFUSAL_STATUS, type RefusalCode } from '@/rules/refusals';
import { SERVER_TIME_HEADER } from '@/rules/schemas/fields';

interface Reply {
  status: number;
  headers: OutgoingHttpHeaders;
  body: string | Buffer;
}

/** What becomes of a request. `forward` takes it to the API. With no reply, the connection is cut. */
export type Fate = (forward: () => Promise<Reply>) => Promise<Reply | void>;

export const pass: Fate = (forward) => forward();
export const loseRequest: Fate = async () => {};
export const loseReply: Fate = async (forward) => {
  await forward();
};
export const hang: Fate = () => new Promise(() => {});

/** A page from something other than the API. */
export function loginPage(status = 200): Fate {
  return async () => ({
    status,
    headers: { 'content-type': 'text/html' },
    body: '<h1>Log in to Studio Wi-Fi</h1>',
  });
}

export function answerAsApi(status: number, body: string): Fate {
  return async () => ({
    status,
    headers: {
      'content-type': 'application/json',
      [SERVER_TIME_HEADER]: new Date().toISOString(),
    },
    body,
  });
}

export function refuseWith(code: RefusalCode): Fate {
  return answerAsApi(REFUSAL_STATUS[code], JSON.stringify({ code }));
}

/** One phone's way to the API: a loopback proxy. A route reads like "PUT /progress". */
export async function startNetwork(apiUrl: string) {
  const agent = new Agent({ keepAlive: true });
  const requests: string[] = [];
  const planned = new Map<string, Fate>();
  let usual = pass;

  async function forward(
    { url, method, headers }: IncomingMessage,
    body: Buffer
  ): Promise<Reply> {
    const outgoing = httpRequest(apiUrl, { path: url, method, headers, agent });
    const [reply] = await once(outgoing.end(body), 'response');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: await buffer(reply),
    };
  }

  const server = createServer((request, response) => {
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    const fate = planned.get(route) ?? usual;
    planned.delete(route);
    requests.push(route);
    buffer(request)
      .then((body) => fate(() => forward(request, body)))
      .then((reply) =>
        reply
          ? response.writeHead(reply.status, reply.headers).end(reply.body)
          : response.destroy()
      )
      .catch(() => response.destroy());
  });
  // Closing an idle connection could cut a request that no test meant to lose.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The route of every request so far. */
    requests,
    /** Sets the fate of every request from now on. */
    always(fate: Fate) {
      usual = fate;
    },
    /** Sets the fate of the next request on this route. */
    next(route: string, fate: Fate) {
      planned.set(route, fate);
    },
    /** Resolves once the next such request has left the phone. It goes no further. */
    swallow(route: string) {
      return new Promise<void>((swallowed) => {
        planned.set(route, () => new Promise(() => swallowed()));
      });
    },
    /** Resolves once the API has answered the next such request, with a function that lets the reply through. */
    holdReply(route: string) {
      return new Promise<() => void>((held) => {
        planned.set(route, async (forward) => {
          const reply = await forward();
          await new Promise<void>((release) => held(release));
          return reply;
        });
      });
    },
    close() {
      server.close();
      server.closeAllConnections();
      agent.destroy();
    },
  };
}
