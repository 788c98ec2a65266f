import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import { ACCOUNT_HEADER } from '@/rules/schemas/fields';
import { inTime } from '../http/deadline';
import { refusalFor } from '../http/refusals';
import {
  createCallerLookup,
  isTokenOfDeletedAccount,
  type Caller,
} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    caller: Caller;
  }
}

/** Refuses any request to these routes that has no live session, before reading its body. */
export function requireSession(routes: FastifyInstance, pool: Pool): void {
  const findCaller = createCallerLookup(pool);
  routes.decorateRequest('caller');
  routes.addHook('preParsing', async (request, reply) => {
    const token = tokenOf(request);
    const caller = token && (await inTime(reply, findCaller(token)));
    if (!caller) throw new Refusal('signed_out');
    request.caller = caller;
  });

  // Here, since the account can also go while a request of its own is running.
  routes.setErrorHandler(async (error: FastifyError, request, reply) => {
    const token = tokenOf(request);
    if (
      token &&
      refusalFor(error) === 'signed_out' &&
      (await inTime(reply, isTokenOfDeletedAccount(pool, token)))
    )
      reply.header(ACCOUNT_HEADER, 'deleted');
    throw error;
  });
}

function tokenOf({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}
