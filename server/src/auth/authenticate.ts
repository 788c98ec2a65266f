import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import { inTime } from '../http/deadline';
import { resumeSession, type Caller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    caller: Caller;
  }
}

/** Refuses any request to these routes that has no live session, before reading its body. */
export function requireSession(routes: FastifyInstance, pool: Pool): void {
  routes.decorateRequest('caller');
  routes.addHook('preParsing', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? ''
    )?.[1];
    const caller = token && (await inTime(reply, resumeSession(pool, token)));
    if (!caller) throw new Refusal('signed_out');
    request.caller = caller;
  });
}
