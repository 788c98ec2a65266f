import { hash } from 'node:crypto';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type {
  FastifyInstance,
  FastifyReply,
  RouteHandlerMethod,
} from 'fastify';
import { SERVER_TIME_HEADER } from '@/rules/schemas/fields';
import type { JsonRow } from '../database/json';

const WORTH_COMPRESSING_BYTES = 1400;
const NOT_MODIFIED = 304;
const ETAG_CHARACTERS = 16;
const ABOUT_THE_BODY = [
  'content-type',
  'cache-control',
  'x-content-type-options',
];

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

/** Adds a route that phones ask again and again: gzipped, or 304 when they have the answer. */
export async function getWithEtag(
  app: FastifyInstance,
  path: string,
  handler: RouteHandlerMethod
): Promise<void> {
  await app.register(async (route) => {
    // Weak, since the gzipped and the plain answer share it.
    await route.register(etag, { weak: true, hashFn: shortHash });
    route.addHook('onSend', (_request, reply, _payload, done) => {
      if (reply.statusCode !== NOT_MODIFIED) return done();
      trimHeaders(reply);
      // The plugin's empty body would get a Content-Length.
      done(null, null);
    });
    await route.register(compress, {
      encodings: ['gzip'],
      threshold: WORTH_COMPRESSING_BYTES,
      globalDecompression: false,
    });
    route.get(path, handler);
  });
}

export function sendJson(reply: FastifyReply, { json }: JsonRow): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

export function sendNothing(reply: FastifyReply): FastifyReply {
  return reply.code(204).send();
}

/** An idle phone's refresh is nothing but headers. */
function trimHeaders(reply: FastifyReply): void {
  for (const name of ABOUT_THE_BODY) reply.removeHeader(name);
  // Our own time header says the same.
  reply.raw.sendDate = false;
  // This stops Node from saying "keep-alive", which is the default.
  if (!reply.hasHeader('connection')) reply.removeHeader('connection');
}

function shortHash(body: string | Buffer): string {
  return hash('sha256', body, 'base64url').slice(0, ETAG_CHARACTERS);
}
