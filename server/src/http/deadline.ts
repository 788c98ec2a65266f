import type { FastifyInstance, FastifyReply } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** How much longer we may keep this request waiting. */
    msLeft: number;
  }
}

// These wait for a photo or for a push, so they choose which steps go through `inTime`.
const TIMING_THEMSELVES = ['/media', '/pushes'];

/**
 * Fails any request that the server keeps waiting for `answerMs`. Fastify's own
 * `handlerTimeout` would also count a slow phone's sending and reading.
 */
export function answerInTime(app: FastifyInstance, answerMs: number): void {
  app.decorateRequest('msLeft', answerMs);
  app.addHook('onRoute', (route) => {
    if (TIMING_THEMSELVES.includes(route.url)) return;
    const { handler } = route;
    route.handler = function (request, reply) {
      return inTime(reply, handler.call(this, request, reply));
    };
  });
}

/** Rejects if the request's time runs out first. The work itself ends at its own limits. */
export async function inTime<Result>(
  { request, raw }: FastifyReply,
  work: Result | Promise<Result>
): Promise<Result> {
  const startedAt = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      // An answer that has begun is waiting for the phone, not for us.
      if (!raw.headersSent) reject(new Error('No answer was ready in time'));
    }, request.msLeft);
  });
  try {
    return await Promise.race([work, timeUp]);
  } finally {
    clearTimeout(timer);
    request.msLeft -= performance.now() - startedAt;
  }
}
