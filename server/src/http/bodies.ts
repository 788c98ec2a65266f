import type { FastifyInstance } from 'fastify';
import { Refusal } from '@/rules/refusals';
import { SERVER_LIMITS } from '../limits';

/** Reads every body as JSON, and an empty one as none, whatever its Content-Type. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    ['application/json', '*'],
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    }
  );
  app.addHook('preValidation', ({ body }, _reply, done) => {
    if (isDeeperThan(SERVER_LIMITS.bodyDepth, body))
      done(new Refusal('invalid_request'));
    else done();
  });
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    levels === 0 ||
    Object.values(value).some((inner) => isDeeperThan(levels - 1, inner))
  );
}
