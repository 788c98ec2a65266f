import type { FastifyInstance } from 'fastify';
import { canTrackProgress } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import { progressChangeSchema } from '@/rules/schemas/progress';
import type { Context } from '../context';
import { sendJson } from '../http/answers';
import { changeProgress, listProgress } from './queries';

export async function progressRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  app.get('/progress', async ({ caller }, reply) =>
    sendJson(reply, await listProgress(pool, caller.userId))
  );

  app.put('/progress', async ({ caller, body }, reply) => {
    const change = progressChangeSchema.parse(body);
    if (!canTrackProgress(caller.tier)) throw new Refusal('premium_required');
    return sendJson(reply, await changeProgress(pool, caller.userId, change));
  });
}
