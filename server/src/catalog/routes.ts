import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { gzipLargeAnswers, sendJson } from '../http/answers';
import {
  cursorSchema,
  newestRevision,
  readChanges,
  revisionHeld,
} from './changes';

const posesQuerySchema = z.object({ since: cursorSchema.default('') });

export async function catalogRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  await gzipLargeAnswers(app);

  app.get('/poses', async (request, reply) => {
    const { since } = posesQuerySchema.parse(request.query);
    const { tier } = request.caller;
    const held = revisionHeld(since, tier, await newestRevision(pool));
    return sendJson(reply, await readChanges(pool, held, tier));
  });
}
