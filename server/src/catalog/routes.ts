import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { cursorSchema } from './changes';
import { keepAnswers } from './keptAnswers';

const posesQuerySchema = z.object({ since: cursorSchema.default('') });

export async function catalogRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  const answerFor = keepAnswers(pool);

  app.get('/poses', async ({ query, caller, headers }, reply) => {
    const { since } = posesQuerySchema.parse(query);
    const { plain, gzipped } = await answerFor(since, caller.tier);
    const takesGzip = negotiate(headers['accept-encoding'] ?? '', ['gzip']);

    reply.type('application/json; charset=utf-8');
    return takesGzip && gzipped.length < plain.length
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : reply.send(plain);
  });
}
