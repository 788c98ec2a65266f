import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { SERVER_TIME_HEADER } from '@/rules/schemas/fields';
import type { JsonRow } from '../database/json';

const WORTH_COMPRESSING_BYTES = 1400;

export function addCommonHeaders(app: FastifyInstance): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    setCommonHeaders(reply);
    done();
  });
}

export function setCommonHeaders(reply: FastifyReply): void {
  reply.header(SERVER_TIME_HEADER, new Date().toISOString());
  reply.header('x-content-type-options', 'nosniff');
  // Only media asks to be cached, and a failure halfway must not inherit that.
  if (reply.statusCode >= 400 || !reply.hasHeader('cache-control'))
    reply.header('cache-control', 'no-store');
}

/** Applies to this group of routes only, and not to answers that fit one packet. */
export async function gzipLargeAnswers(routes: FastifyInstance): Promise<void> {
  await routes.register(compress, {
    encodings: ['gzip'],
    threshold: WORTH_COMPRESSING_BYTES,
    globalDecompression: false,
  });
}

export function sendJson(reply: FastifyReply, { json }: JsonRow): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

export function sendNothing(reply: FastifyReply): FastifyReply {
  return reply.code(204).send();
}
